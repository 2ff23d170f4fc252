import { dayRange } from '@gig/core/fields';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { go, useScreenParams } from '../../navigation/go';
import { useToday } from '../../services/clock';
import { useReport } from '../../services/reports/reports';
import { useMembership } from '../../stores/session';
import { ExportSheet } from './ExportSheet';
import { TimeSection } from './sections/TimeSection';
import { periodsAround } from './periods';
import { RangeCard } from './RangeCard';
import { StatementSheet } from './StatementSheet';
import { AttendanceSection } from './sections/AttendanceSection';
import { LeaveSection } from './sections/LeaveSection';
import { TaskSection } from './sections/TaskSection';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { modules } = membership.organisation;
  const [params, setParams] = useScreenParams<'reports.main'>();
  const [sheet, setSheet] = useState<'export' | 'statement'>();
  const close = (): void => setSheet(undefined);
  const { thisMonth } = periodsAround(membership.organisation, useToday());
  const range = dayRange.safeParse(params).data ?? thisMonth;
  const query = { ...range, branchId: modules.branches ? params.branch : undefined };
  const report = useReport(query);

  if (!(modules.tasks || modules.attendance || modules.time || modules.leave)) {
    const choose = { label: t('reports.chooseModules'), onPress: () => go('settings.modules') };
    return (
      <Screen title={t('reports.title')}>
        <EmptyState
          icon="bar-chart-outline"
          tone="pink"
          hint={t('reports.noModules')}
          action={hasRole(membership, 'owner') ? choose : undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('reports.title')}
      subtitle={t('reports.subtitle')}
      action={{
        label: t('reports.export.action'),
        icon: 'download-outline',
        onPress: () => setSheet('export'),
      }}
    >
      <RangeCard
        range={range}
        onRange={setParams}
        branchId={query.branchId}
        onBranch={(branch) => setParams({ branch })}
      />
      <Loaded from={report}>
        {({ tasks, attendance, time, leave }) => (
          <>
            {tasks && <TaskSection tasks={tasks} />}
            {attendance && <AttendanceSection attendance={attendance} />}
            {time && <TimeSection time={time} query={query} attendance={attendance} />}
            {leave && <LeaveSection leave={leave} />}
          </>
        )}
      </Loaded>
      {sheet === 'export' && (
        <ExportSheet
          query={query}
          time={report.data?.time}
          onStatement={() => setSheet('statement')}
          onClose={close}
        />
      )}
      {sheet === 'statement' && <StatementSheet query={query} onClose={close} />}
    </Screen>
  );
}
