import { reportRoutes } from '@gig/core/reports/routes';
import type { ReportQuery, TimeReport } from '@gig/core/reports/schemas';
import type { Route } from '@gig/core/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { GroupedList, ListRow } from '../../components/GroupedList';
import type { IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { formatDayRange } from '../../locales/format';
import { isShownTo } from '../../navigation/section';
import { useAttempt } from '../../services/api/useAttempt';
import { useManagedBranches } from '../../services/branches/branches';
import { exportCsv, type CsvKind } from '../../services/reports/reports';
import { useMembership } from '../../stores/session';

const files: { kind: CsvKind; icon: IconName }[] = [
  { kind: 'csv', icon: 'bar-chart-outline' },
  { kind: 'timeEntriesCsv', icon: 'time-outline' },
  { kind: 'attendanceCsv', icon: 'location-outline' },
];

interface Props {
  query: ReportQuery;
  /** The period's hours, once the report has them. */
  time: TimeReport | undefined;
  onStatement: () => void;
  onClose: () => void;
}

export function ExportSheet({ query, time, onStatement, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { modules } = membership.organisation;
  const hasBranches = useManagedBranches().length > 0;
  const { attempt, busy, error } = useAttempt();
  const openWeeks = time ? time.unsubmittedWeeks + time.unapprovedWeeks : 0;
  return (
    <Sheet
      title={t('reports.export.title')}
      subtitle={formatDayRange(query.from, query.to)}
      onClose={onClose}
    >
      {openWeeks > 0 && <Callout tone="warning" message={t('reports.export.notApproved')} />}
      <GroupedList>
        {files
          .filter(({ kind }) => isShownTo(membership, reportRoutes[kind] as Route))
          .map(({ kind, icon }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`reports.export.${kind}.title`)}
              subtitle={t(`reports.export.${kind}.help`)}
              onPress={() => void attempt(() => exportCsv(kind, query))}
            />
          ))}
        {hasBranches && (modules.attendance || modules.tasks) && (
          <ListRow
            icon="document-text-outline"
            title={t('reports.statement.title')}
            subtitle={t('reports.statement.help')}
            onPress={onStatement}
          />
        )}
      </GroupedList>
      {busy && <Callout tone="info" message={t('reports.export.preparing')} />}
      {!!error && <Callout tone="danger" message={error} />}
    </Sheet>
  );
}
