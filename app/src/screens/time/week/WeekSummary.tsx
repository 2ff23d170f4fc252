import type { Day } from '@gig/core/days';
import { plusWeeks } from '@gig/core/orgs/weeks';
import { sumMinutes } from '@gig/core/time/entries';
import { statusOfWeek, totalsOf } from '@gig/core/time/weeks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/layout';
import { Stepper } from '../../../components/Stepper';
import { SyncMark } from '../../../components/SyncMark';
import { Text } from '../../../components/Text';
import { formatHours } from '../../../locales/format';
import type { Week } from '../../../services/time/queries';
import { weekSubject } from '../../../services/time/timesheets';
import { useMembership } from '../../../stores/session';
import { toneOf } from '../../../theme/tones';
import { formatWeek, useWeekStart } from '../weeks';

interface Props {
  memberId: string;
  weekStart: Day;
  week: Week | undefined;
  onChange: (weekStart: Day | undefined) => void;
  /** Offers the way back to this week from any other. */
  leadsBack?: boolean;
}

export function WeekSummary({ memberId, weekStart, week, onChange, leadsBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const isCurrent = useWeekStart() === weekStart;
  const { minutes, approvedMinutes } = totalsOf(week?.entries ?? []);
  const status = statusOfWeek(week?.entries ?? []);
  return (
    <Card shape="hero" style={{ flexGrow: 1 }} testID="week-summary">
      <Stepper
        title={formatWeek(weekStart)}
        previousLabel={t('time.week.previous')}
        nextLabel={t('time.week.next')}
        onStep={(direction) => onChange(plusWeeks(organisation, weekStart, direction))}
      >
        {isCurrent && <Text variant="secondary">{t('time.week.current')}</Text>}
      </Stepper>
      <Row wrap gap="sm">
        <Column gap="none" style={{ flexGrow: 1 }}>
          <Text variant="heroFigure" testID="week-total">
            {week ? formatHours(minutes) : '–'}
          </Text>
          <Text variant="secondary">
            {week ? t('time.week.approved', { hours: formatHours(approvedMinutes) }) : ' '}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          {status && <Chip label={t(`time.status.${status}`)} tone={toneOf.time[status]} />}
          <SyncMark subject={weekSubject(memberId, weekStart)} />
        </Column>
      </Row>
      {leadsBack && !isCurrent && (
        <Button
          kind="soft"
          size="small"
          label={t('time.week.backToCurrent')}
          onPress={() => onChange(undefined)}
        />
      )}
    </Card>
  );
}

/** Why the total may be less than expected. */
export function WeekNotices({
  week: { entries, isPartial },
  isOwn,
}: {
  week: Week;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const rejected = entries.filter(({ status }) => status === 'rejected');
  const toMend = entries.filter(({ status }) => status === 'rejected' || status === 'draft');
  const comments = [...new Set(toMend.map(({ comment }) => comment).filter(Boolean))].join('\n');
  return (
    <>
      {isPartial && <Callout tone="warning" icon="cloud-offline-outline" message={t('time.partial')} />}
      {rejected.length > 0 && (
        <Callout
          tone="danger"
          title={t('time.week.rejected', { hours: formatHours(sumMinutes(rejected)) })}
          message={comments || t(isOwn ? 'time.week.rejectedHelp' : 'time.review.reject.message')}
        />
      )}
      {rejected.length === 0 && !!comments && (
        <Callout tone="info" title={t('time.week.comment')} message={comments} />
      )}
      {entries.some(({ held }) => held) && (
        <Callout tone="warning" title={t('time.week.held')} message={t('time.week.heldHelp')} />
      )}
    </>
  );
}
