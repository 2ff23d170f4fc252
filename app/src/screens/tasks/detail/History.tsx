import type { FieldChange, NamedTaskEvent, Names, Priority, TaskStatus } from '@gig/core/tasks/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { TimelineStep } from '../../../components/TimelineStep';
import { formatMoment } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { useZone } from '../../../services/clock';
import { useTaskHistory } from '../../../services/tasks/queries';
import { useMembership } from '../../../stores/session';
import type { Tone } from '../../../theme/palette';
import { radius, space } from '../../../theme/tokens';
import { toneOf } from '../../../theme/tones';
import { useTheme } from '../../../theme/useTheme';
import { iconOfStatus } from '../describe';
import { windowLabel } from '../editor/describeDemands';

const lookOfKind: Record<Exclude<NamedTaskEvent['kind'], 'note'>, { icon: IconName; tone: Tone }> = {
  created: { icon: 'add-outline', tone: 'info' },
  status: { icon: 'swap-horizontal-outline', tone: 'accent' },
  reassigned: { icon: 'person-outline', tone: 'violet' },
  edited: { icon: 'create-outline', tone: 'violet' },
  ticked: { icon: 'checkmark-outline', tone: 'success' },
  unticked: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

function valueInWords(field: FieldChange['field'], value: string, names: Names, zone: string): string {
  if (field === 'status') return t(`tasks.status.${value as TaskStatus}`);
  if (field === 'priority') return t(`tasks.priority.${value as Priority}`);
  if (field === 'windowMin') return windowLabel(Number(value));
  if (field === 'dueAt') return formatMoment(value, zone);
  return field === 'assigneeIds' || field === 'branchId' ? (names[value] ?? '') : value;
}

function changeInWords({ field, from, to }: FieldChange, names: Names, zone: string): string {
  const inWords = (value: FieldChange['to']): string =>
    [value ?? []]
      .flat()
      .map((part) => valueInWords(field, part, names, zone))
      .join(', ') || t('tasks.history.nothing');
  return t('tasks.history.change', {
    field: t(`tasks.fields.${field}`),
    from: inWords(from),
    to: inWords(to),
  });
}

interface Props extends PropsWithChildren {
  event: NamedTaskEvent;
  isProblem?: boolean;
}

/** Its children go under a note. */
export function HistoryEntry({ event, isProblem, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const zone = useZone();
  const { member } = useMembership();
  const { kind, text, changes, names } = event;
  const [name, when] = [names[event.memberId] ?? '', formatMoment(event.at, zone)];

  if (kind === 'note') {
    const isOwn = event.memberId === member.id;
    const bubble = {
      maxWidth: '85%',
      padding: space.md,
      borderRadius: radius.listCard,
      backgroundColor: isOwn ? colors.accent : colors.card,
      borderWidth: 1,
      borderColor: isOwn ? colors.accent : colors.hairline,
    } as const;
    return (
      <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
        <Column style={bubble}>
          <Text selectable ink={isOwn ? 'onFill' : 'text'}>
            {text || t('tasks.history.erased')}
          </Text>
        </Column>
        <Column style={{ maxWidth: '85%' }}>{children}</Column>
        <Text variant="secondary">{t('tasks.history.byAt', { name, when })}</Text>
      </Column>
    );
  }
  const moved = changes.find(({ field }) => field === 'status')?.to as TaskStatus | undefined;
  const look = moved ? { icon: iconOfStatus[moved], tone: toneOf.task[moved] } : lookOfKind[kind];
  const deed = isProblem && kind === 'created' ? 'reported' : kind;
  return (
    <TimelineStep {...look} title={t(`tasks.history.${deed}`, { name, text })} when={when}>
      {changes.map((change) => (
        <Text key={change.field}>{changeInWords(change, names, zone)}</Text>
      ))}
      {kind === 'status' && !!text && <Text selectable>{t('tasks.history.quoted', { text })}</Text>}
    </TimelineStep>
  );
}

/** What has happened to a task's fields after the version that the person was looking at. */
export function ChangesSince({ taskId, version }: { taskId: string; version: number }): ReactElement {
  const { data = [] } = useTaskHistory(taskId);
  const missed = data.filter((event) => event.version > version && event.changes.length > 0);
  return (
    <>
      {missed.map((event) => (
        <HistoryEntry key={event.id} event={event} />
      ))}
    </>
  );
}
