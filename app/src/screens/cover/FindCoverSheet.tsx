import {
  DEFAULT_ARRIVAL_MIN,
  type Candidate,
  type Candidates,
  type CoverTarget,
} from '@gig/core/cover/schemas';
import { MINUTE_MS } from '@gig/core/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ChoiceChips } from '../../components/Capsules';
import { Chip } from '../../components/Chip';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Column, Row } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { EmptyState, Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatElapsed, joinFacts } from '../../locales/format';
import { useAttempt } from '../../services/api/useAttempt';
import { giveCover, useCandidates } from '../../services/cover/finding';
import { CallButton } from '../people';
import { describeCause, useDescribeTimes } from './describe';

const ARRIVALS_MIN = [0, 15, 30, 60];

function CandidateRow({
  person,
  busy,
  onGive,
}: {
  person: Candidate;
  busy: boolean;
  onGive: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { displayName: name, weekMinutes, knowsBranch, asked, overtime, onWorkWeek } = person;
  const hours =
    weekMinutes === 0
      ? t('cover.finding.noHours')
      : t('cover.finding.hours', { length: formatElapsed(weekMinutes * MINUTE_MS) });
  return (
    <ListRow
      title={name}
      subtitle={joinFacts(knowsBranch && t('cover.finding.knows'), !onWorkWeek && hours)}
      trailing={
        <Row gap="sm">
          <CallButton memberId={person.memberId} />
          <Button
            guarded
            size="small"
            label={t('cover.finding.give')}
            spokenLabel={t('cover.finding.giveTo', { name })}
            disabled={busy}
            onPress={onGive}
          />
        </Row>
      }
    >
      {onWorkWeek && <Text variant="secondary">{t('cover.finding.onWorkWeek')}</Text>}
      {(asked || overtime) && (
        <Row wrap gap="xs">
          {asked && <Chip tone="info" label={t('cover.finding.asked')} />}
          {overtime && <Chip tone="warning" label={t('cover.finding.overtime')} />}
        </Row>
      )}
    </ListRow>
  );
}

function LeftOut({ leftOut }: Pick<Candidates, 'leftOut'>): ReactElement | null {
  const { t } = useTranslation();
  const reasons = (['working', 'resting', 'onLeave'] as const)
    .filter((reason) => leftOut[reason] > 0)
    .map((reason) => t(`cover.finding.${reason}`, { count: leftOut[reason] }))
    .join(', ');
  return reasons ? <Text variant="secondary">{t('cover.finding.leftOut', { reasons })}</Text> : null;
}

interface Props {
  target: CoverTarget;
  onClose: () => void;
  onGiven?: () => void;
}

export function FindCoverSheet({ target, onClose, onGiven = onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const read = useCandidates(target);
  const describeTimes = useDescribeTimes();
  const { attempt, busy, error } = useAttempt();
  const [arrivesInMin, setArrivesInMin] = useState(DEFAULT_ARRIVAL_MIN);
  const need = read.data?.need;

  function give({ memberId, displayName: name }: Candidate): void {
    void attempt(async () => {
      const shift = await giveCover({ ...target, memberId, arrivesInMin });
      onGiven();
      showToast({ title: t('cover.finding.given', { name }), message: describeTimes(shift) });
    });
  }

  const arrivals = ARRIVALS_MIN.map((value) => ({
    value,
    label: value ? t('common.minutes', { minutes: value }) : t('cover.now'),
  }));
  return (
    <Sheet
      title={t('cover.find')}
      subtitle={need ? joinFacts(need.branchName, describeTimes(need)) : undefined}
      footer={!!error && <Callout tone="danger" message={error} />}
      onClose={onClose}
    >
      <Loaded from={read}>
        {({ need, hasBegun, items, leftOut }) =>
          need ? (
            <>
              <Column gap="none">
                <Text variant="rowTitle">{describeCause(need)}</Text>
                {['missing', 'left', 'on_leave'].includes(need.cause) && (
                  <Text variant="secondary">{t('cover.finding.keepsShift', { name: need.name ?? '' })}</Text>
                )}
              </Column>
              {hasBegun && items.length > 0 && (
                <Column gap="sm">
                  <Text variant="label">{t('cover.finding.arrives')}</Text>
                  <ChoiceChips
                    label={t('cover.finding.arrives')}
                    choices={arrivals}
                    value={arrivesInMin}
                    onChange={setArrivesInMin}
                  />
                </Column>
              )}
              {items.length === 0 ? (
                <EmptyState icon="people-outline" hint={t('cover.finding.nobody')} />
              ) : (
                <GroupedList>
                  {items.map((person) => (
                    <CandidateRow
                      key={person.memberId}
                      person={person}
                      busy={busy}
                      onGive={() => give(person)}
                    />
                  ))}
                </GroupedList>
              )}
              <LeftOut leftOut={leftOut} />
            </>
          ) : (
            <EmptyState
              icon="checkmark-circle-outline"
              tone="success"
              hint={t('cover.finding.coveredAlready')}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
