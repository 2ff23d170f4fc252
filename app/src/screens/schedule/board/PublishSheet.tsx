import type { PlannedShift } from '@gig/core/calendar/shifts';
import { eachDay } from '@gig/core/days';
import type { PlanRange } from '@gig/core/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatDay, formatDayRange, joinFacts } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import type { Plan, PlanBranch } from '../../../services/schedule/plan';
import { discardDrafts, publishDrafts } from '../../../services/schedule/shifts';
import { describeWarning, nameOfHolder } from '../describe';

const MAX_WARNINGS = 6;

interface Props {
  plan: Plan;
  branches: readonly PlanBranch[];
  range: PlanRange;
  drafts: readonly PlannedShift[];
  onClose: () => void;
}

/** The first few, and one more if there are others. */
function firstWarnings(plan: Plan, drafts: readonly PlannedShift[]): string[] {
  const lines: string[] = [];
  for (const draft of drafts) {
    const warnings = plan.warningsOf(draft).map(describeWarning);
    if (warnings.length === 0) continue;
    lines.push(`${nameOfHolder(plan, draft.memberId)}, ${formatDay(draft.day)}: ${joinFacts(...warnings)}`);
    if (lines.length > MAX_WARNINGS) break;
  }
  return lines;
}

export function PublishSheet({ plan, branches, range, drafts, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isDiscarding, setDiscarding] = useState(false);
  const people = new Set(drafts.flatMap(({ memberId }) => memberId ?? [])).size;
  const warnings = firstWarnings(plan, drafts);
  const short = eachDay(today > range.from ? today : range.from, range.to)
    .flatMap((day) => branches.flatMap((branch) => plan.coverOf(branch, day)))
    .reduce((sum, cover) => sum + cover.short, 0);
  const past = drafts.filter(({ day, memberId }) => memberId && day < today).length;
  const what = t('schedule.publish.drafts', {
    count: drafts.length,
    dates: formatDayRange(range.from, range.to),
  });

  async function publish(): Promise<void> {
    const { shifts } = await publishDrafts(range);
    showToast({ title: t('schedule.publish.done', { count: shifts }) });
  }

  return (
    <ConfirmSheet
      title={t('schedule.publish.heading')}
      message={people > 0 ? `${what} ${t('schedule.publish.told', { count: people })}` : what}
      confirmLabel={t('schedule.publish.confirm')}
      onConfirm={publish}
      onClose={onClose}
    >
      {warnings.length > 0 && (
        <Callout tone="warning" message={t('schedule.publish.warnings')}>
          {warnings.map((line, index) => (
            <Text key={index} variant="secondary" ink="text">
              {index < MAX_WARNINGS ? line : t('schedule.publish.moreWarnings')}
            </Text>
          ))}
        </Callout>
      )}
      {past > 0 && <Callout tone="warning" message={t('schedule.publish.past', { count: past })} />}
      {short > 0 && <Callout tone="info" message={t('schedule.publish.short', { count: short })} />}
      <Button
        kind="plain"
        size="small"
        label={t('schedule.publish.discard')}
        onPress={() => setDiscarding(true)}
      />
      {isDiscarding && (
        <ConfirmSheet
          danger
          title={t('schedule.publish.discard')}
          message={`${what} ${t('schedule.publish.discardNote')}`}
          confirmLabel={t('schedule.delete')}
          onConfirm={() => discardDrafts(range).then(onClose)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </ConfirmSheet>
  );
}
