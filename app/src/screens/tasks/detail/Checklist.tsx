import { isFinished, mayWorkOnTask } from '@gig/core/tasks/rules';
import type { ChecklistItem, NamedTask } from '@gig/core/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row, Section } from '../../../components/layout';
import { Meter } from '../../../components/Meter';
import { useTapGuard } from '../../../components/tapGuard';
import { Text } from '../../../components/Text';
import { showFailure } from '../../../components/Toast';
import { TouchableBlock } from '../../../components/Touchable';
import { formatMoment, joinFacts } from '../../../locales/format';
import { useAttempt } from '../../../services/api/useAttempt';
import { useZone } from '../../../services/clock';
import { toggleStep } from '../../../services/tasks/writes';
import { useMembership } from '../../../stores/session';
import { radius, space } from '../../../theme/tokens';
import { AddPhotoButton, PhotoStrip } from '../../photos';
import type { NameOf } from '../describe';
import { demandLabels } from '../editor/describeDemands';
import type { TaskPhotos } from './useTaskPhotos';

const BOX_SIZE = 24;

interface Props {
  task: NamedTask;
  nameOf: NameOf;
  photos: TaskPhotos;
}

function Step({ task, step, nameOf, photos }: Props & { step: ChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const { attempt } = useAttempt(showFailure);
  const isOpen = mayWorkOnTask(useMembership(), task) && !isFinished(task.status);
  const { text, doneBy, doneAt } = step;
  const shown = photos.at(step.id);
  const demands = joinFacts(...demandLabels(step));
  const lacksPhoto = !!step.needsPhoto && !task.photoStepIds?.includes(step.id);
  const isOwed = lacksPhoto || (step.required && !doneAt);
  return (
    <Column gap="xs">
      <Row>
        <TouchableBlock
          role="checkbox"
          label={text}
          hint={demands || undefined}
          aria-checked={!!doneAt}
          disabled={!isOpen}
          onPress={() => void attempt(() => toggleStep(task, step))}
          style={{
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.md,
            borderRadius: radius.row,
          }}
        >
          <Icon
            name={doneAt ? 'checkbox' : 'square-outline'}
            size={BOX_SIZE}
            ink={doneAt ? 'success' : 'secondary'}
          />
          <Column grow gap="none">
            <Text>{text}</Text>
            {!!demands && (
              <Text variant="secondary" ink={isOwed ? 'warning' : 'secondary'}>
                {demands}
              </Text>
            )}
            {doneBy && doneAt && (
              <Text variant="secondary">
                {t('tasks.history.byAt', {
                  name: nameOf(doneBy, task.names),
                  when: formatMoment(doneAt, zone),
                })}
              </Text>
            )}
          </Column>
        </TouchableBlock>
        {isOpen && (
          <AddPhotoButton
            label={t('photos.addToStep', { step: text })}
            isWanted={lacksPhoto}
            room={photos.room}
            onPicked={(pictures) => photos.add(pictures, step)}
          />
        )}
      </Row>
      {shown.length > 0 && (
        <Column style={{ paddingLeft: BOX_SIZE + space.md }}>
          <PhotoStrip photos={shown} size={64} />
        </Column>
      )}
    </Column>
  );
}

export function Checklist(props: Props): ReactElement {
  const { t } = useTranslation();
  const { checklist } = props.task;
  // A move changes the height of what is above, so a step may slide under its second tap.
  const guard = useTapGuard();
  const [done, total] = [checklist.filter(({ doneAt }) => doneAt).length, checklist.length];
  const progress = (
    <Text variant="label" ink="secondary">
      {t('tasks.progress', { done, total })}
    </Text>
  );
  return (
    <Section title={t('tasks.fields.checklist')} trailing={progress}>
      <Card style={[{ gap: space.sm, paddingBottom: space.md }, guard]}>
        <Meter share={done / total} tone="success" />
        {checklist.map((step) => (
          <Step key={step.id} {...props} step={step} />
        ))}
      </Card>
    </Section>
  );
}
