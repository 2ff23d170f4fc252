import { firstOfMonth, lastOfMonth } from '@gig/core/days';
import { day } from '@gig/core/fields';
import { asColleague, hasRole, oversees } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../../components/Button';
import { Filter } from '../../../components/Filter';
import { Row } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { showFailure } from '../../../components/Toast';
import { useScreenParams } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { useBranches } from '../../../services/branches/branches';
import { useToday } from '../../../services/clock';
import { exportCalendar, useAbsences } from '../../../services/leave/requests';
import { useMembership } from '../../../stores/session';
import { useLayout } from '../../../theme/useLayout';
import { LinkedRequest } from '../request/LinkedRequest';
import { TeamChart } from './TeamChart';
import { TeamMonth } from './TeamMonth';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { isDesktop } = useLayout();
  const today = useToday();
  const { attempt, busy } = useAttempt(showFailure);
  const [params, setParams] = useScreenParams<'leave.calendar'>();
  const hasBranches = membership.organisation.modules.branches;
  const branches = (useBranches().data ?? []).filter(
    ({ id }) => hasBranches && oversees(asColleague(membership), [id]),
  );
  const month = firstOfMonth(day.safeParse(params.month).data ?? today);
  const branchId = hasBranches ? params.branch : undefined;
  const withPending = hasRole(membership, 'manager');
  const absences = useAbsences({
    from: month,
    to: lastOfMonth(month),
    branchId,
    pending: withPending ? 'include' : undefined,
  });
  const TeamView = isDesktop ? TeamChart : TeamMonth;

  const download = (
    <HeaderButton
      icon="download-outline"
      label={t('leave.calendar.export')}
      disabled={busy}
      onPress={() => void attempt(() => exportCalendar(month, branchId))}
    />
  );

  return (
    <Screen title={t('leave.calendar.title')} trailing={download} fill={isDesktop}>
      {branches.length > 0 && (
        <Row>
          <Filter
            title={t('common.branch')}
            anyLabel={t('common.allBranches')}
            icon="business-outline"
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
            value={branchId}
            onChange={(branch) => setParams({ branch })}
          />
        </Row>
      )}
      <TeamView
        month={month}
        onMonth={(next) => setParams({ month: next })}
        absences={absences}
        withPending={withPending}
        onOpen={(request) => setParams({ request })}
      />
      <LinkedRequest />
    </Screen>
  );
}
