import { hasRole } from '@gig/core/permissions';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTabs } from '../../components/Capsules';
import { ListScreen } from '../../components/ListScreen';
import { Slot } from '../../components/Slot';
import { EmptyState } from '../../components/states';
import { useScreenParams } from '../../navigation/go';
import { useOwnHistory } from '../../services/attendance/punches';
import { useMembership } from '../../stores/session';
import { PunchCard } from './punch/PunchCard';
import { RecordRow } from './RecordRow';
import { OwnRequests } from './requests/OwnRequests';
import { TeamLog } from './teamLog/TeamLog';

function OwnLog({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      narrow={!children}
      title={t('attendance.title')}
      list={useOwnHistory()}
      renderItem={(record) => <RecordRow record={record} by="day" />}
      empty={<EmptyState icon="location-outline" tone="violet" hint={t('attendance.history.empty')} />}
    >
      {children}
      <PunchCard />
      <Slot name="attendance.overHistory" props={{}} />
      <OwnRequests />
    </ListScreen>
  );
}

export function AttendanceScreen(): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams<'attendance.main'>();
  if (!hasRole(useMembership(), 'manager')) return <OwnLog />;

  const view = params.view === 'mine' ? 'mine' : 'team';
  const tabs = (
    <StatusTabs
      label={t('attendance.views.label')}
      choices={(['team', 'mine'] as const).map((value) => ({ value, label: t(`attendance.views.${value}`) }))}
      value={view}
      onChange={(chosen) => setParams({ view: chosen === 'mine' ? chosen : undefined })}
    />
  );
  return view === 'mine' ? <OwnLog>{tabs}</OwnLog> : <TeamLog>{tabs}</TeamLog>;
}
