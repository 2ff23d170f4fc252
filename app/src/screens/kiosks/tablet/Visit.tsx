import { invalidField } from '@gig/core/errors';
import { kiosksMessages } from '@gig/core/kiosks/messages';
import { isEasyPin, type KioskPerson } from '@gig/core/kiosks/schemas';
import { actionsFor, runsLong, type KioskAction } from '@gig/core/kiosks/standing';
import { timeIn } from '@gig/core/zone';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { IconSquare, type IconName } from '../../../components/Icon';
import { Column, Halves } from '../../../components/layout';
import { raiseTapGuard } from '../../../components/tapGuard';
import { Heading, Text } from '../../../components/Text';
import { useAttempt } from '../../../services/api/useAttempt';
import type { LocationProblem } from '../../../services/device/locationResult';
import { changePin, enterPin, press, type Admitted } from '../../../services/kiosks/presses';
import { describeStanding, nameOf } from './describe';
import { Panel } from './Panel';
import { PinPad } from './PinPad';
import { IDLE_MS, useIdle } from './useIdle';

const RESULT_MS = 2500;

const iconOf: Record<KioskAction, IconName> = {
  in: 'log-in-outline',
  out: 'log-out-outline',
  start: 'cafe-outline',
  end: 'play-outline',
};

interface ChoiceProps {
  person: Admitted;
  zone: string;
  onDone: (result: string) => void;
  onChangePin: () => void;
  onClose: () => void;
}

function Choice({ person, zone, onDone, onChangePin, onClose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy, error } = useAttempt();
  const [pressed, setPressed] = useState<KioskAction>();
  const [problem, setProblem] = useState<LocationProblem>();
  useIdle(busy ? null : IDLE_MS, pressed, onClose);
  const likely = actionsFor(person, person.at);
  // A check-in may be forgotten, or wait on another device. Offline, the kiosk has not heard of a check-out either.
  const possible: KioskAction[] = person.isChecked ? ['out'] : ['in', 'out'];
  const unlikely = possible.filter((each) => !likely.includes(each));

  async function carryOut(action: KioskAction): Promise<void> {
    setPressed(action);
    const outcome = await press(person, action);
    if ('problem' in outcome) setProblem(outcome.problem);
    else onDone(t(`kiosks.tablet.done.${action}`, { time: timeIn(outcome.at, zone) }));
  }

  const notes = (
    <>
      {runsLong(person, person.at) && <Callout tone="warning" message={t('kiosks.tablet.runsLong')} />}
      {!person.isChecked && (
        <Callout tone="info" icon="cloud-offline-outline" message={t('kiosks.tablet.unchecked')} />
      )}
      {problem && (
        <Callout
          tone="danger"
          icon="location-outline"
          title={t(`attendance.location.${problem}.title`)}
          message={t('kiosks.tablet.notLocated')}
        />
      )}
      {!!error && <Callout tone="danger" message={error} />}
    </>
  );
  return (
    <Panel title={nameOf(person)} subtitle={describeStanding(person, zone)} notes={notes}>
      {[...likely, ...unlikely].map((action, place) => (
        <Button
          key={action}
          guarded
          size={likely.includes(action) ? 'hero' : 'normal'}
          kind={place === 0 ? 'primary' : 'soft'}
          icon={iconOf[action]}
          label={t(`kiosks.tablet.actions.${action}`)}
          onPress={() => void attempt(() => carryOut(action))}
          busy={busy && pressed === action}
        />
      ))}
      <Halves>
        <Button guarded kind="secondary" label={t('common.cancel')} onPress={onClose} disabled={busy} />
        {person.isChecked && (
          <Button
            guarded
            kind="secondary"
            label={t('kiosks.tablet.changePin')}
            onPress={onChangePin}
            disabled={busy}
          />
        )}
      </Halves>
    </Panel>
  );
}

function NewPin({
  title,
  onChosen,
  onClose,
}: {
  title: string;
  onChosen: (pin: string) => Promise<void>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);

  async function enter(pin: string): Promise<void> {
    if (!first && isEasyPin(pin)) throw invalidField('pin', kiosksMessages.pinTooEasy);
    setFirst(first ? null : pin);
    if (first && first !== pin) throw invalidField('pin', kiosksMessages.pinsDiffer);
    if (first) await onChosen(pin);
  }

  const prompt = t(first ? 'kiosks.tablet.repeatPin' : 'kiosks.tablet.choosePin');
  return <PinPad title={title} prompt={prompt} onEnter={enter} onClose={onClose} />;
}

function Result({ name, text, onClose }: { name: string; text: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  useIdle(RESULT_MS, text, onClose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Column grow role="status" gap="lg" align="center" style={{ justifyContent: 'center' }}>
      <IconSquare round name="checkmark" tone="success" size={140} />
      <Heading level={2} variant="heroFigure" ink="success" center>
        {text}
      </Heading>
      <Text variant="pageTitle" center>
        {name}
      </Text>
      <Button guarded kind="soft" label={t('kiosks.tablet.next')} onPress={onClose} />
    </Column>
  );
}

/** One person's turn: their PIN, what they want, and the result. The PIN lives only in this component's state. */
export function Visit({
  person,
  zone,
  onClose,
}: {
  person: KioskPerson;
  zone: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [entered, setEntered] = useState<{ admitted: Admitted; pin: string }>();
  const [isChangingPin, setChangingPin] = useState(false);
  const [result, setResult] = useState<string>();
  const name = nameOf(person);

  async function admit(pin: string): Promise<void> {
    const admitted = await enterPin(person, pin);
    // A fifth digit would land on a button.
    raiseTapGuard();
    setEntered({ admitted, pin });
  }

  if (result) return <Result name={name} text={result} onClose={onClose} />;
  if (!entered) {
    const [prompt, hint] = [t('kiosks.tablet.enterPin'), t('kiosks.tablet.forgot')];
    return <PinPad title={name} prompt={prompt} hint={hint} onEnter={admit} onClose={onClose} />;
  }
  if (isChangingPin) {
    const change = (newPin: string): Promise<void> =>
      changePin({ memberId: person.id, pin: entered.pin, newPin }).then(() =>
        setResult(t('kiosks.ownPin.saved')),
      );
    return <NewPin title={name} onChosen={change} onClose={onClose} />;
  }
  return (
    <Choice
      person={entered.admitted}
      zone={zone}
      onDone={setResult}
      onChangePin={() => setChangingPin(true)}
      onClose={onClose}
    />
  );
}
