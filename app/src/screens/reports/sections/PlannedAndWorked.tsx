import { MINUTE_MS } from '@gig/core/days';
import type { AttendanceReport } from '@gig/core/reports/schemas';
import type { ReactElement } from 'react';
import { Heading, Text } from '../../../components/Text';
import { formatElapsed, joinFacts } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { useMembership } from '../../../stores/session';
import { useLayout } from '../../../theme/useLayout';
import { Table } from '../Table';

export function describeShifts({
  noShows,
  leftEarly,
}: Pick<AttendanceReport, 'noShows' | 'leftEarly'>): string {
  return joinFacts(
    noShows > 0 && t('reports.attendance.noShowsNote', { count: noShows }),
    leftEarly > 0 && t('reports.attendance.leftEarlyNote', { count: leftEarly }),
  );
}

const lengthOf = (minutes: number): string => formatElapsed(minutes * MINUTE_MS);

function formatDifference(minutes: number): string {
  if (minutes === 0) return t('reports.dash');
  return t(`reports.attendance.${minutes > 0 ? 'more' : 'less'}`, { length: lengthOf(Math.abs(minutes)) });
}

export function PlannedAndWorked({ branches }: { branches: AttendanceReport['byBranch'] }): ReactElement {
  const { modules } = useMembership().organisation;
  // A phone has no room for the difference.
  const shown = useLayout().isPhone ? 2 : 3;
  const title = t('reports.attendance.plannedTitle');
  const columns = ['branch', 'plannedColumn', 'workedColumn', 'differenceColumn'] as const;
  const rows = branches.map(({ plannedMinutes, workedMinutes, ...row }) => () => ({
    id: row.branchId ?? 'none',
    name: row.name ?? t(modules.branches ? 'attendance.where.noBranch' : 'reports.attendance.allShifts'),
    note: describeShifts(row),
    cells: [
      lengthOf(plannedMinutes),
      lengthOf(workedMinutes),
      formatDifference(workedMinutes - plannedMinutes),
    ].slice(0, shown),
  }));
  return (
    <>
      <Heading level={3} variant="rowTitle">
        {title}
      </Heading>
      <Text variant="secondary">{t('reports.attendance.plannedMethod')}</Text>
      <Table
        label={title}
        headers={columns.slice(0, 1 + shown).map((column) => t(`reports.attendance.${column}`))}
        rows={rows}
      />
    </>
  );
}
