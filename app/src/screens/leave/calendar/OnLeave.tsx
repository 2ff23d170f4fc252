import type { Day } from '@gig/core/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout';
import { useAbsences } from '../../../services/leave/requests';
import { useMembership } from '../../../stores/session';
import { AbsenceList } from './AbsenceList';
import { openRequest } from '../openRequest';

/** Who is on approved leave on a day. Draws nothing when nobody is, or with the module off. */
export function OnLeave({ day, branchId }: { day: Day; branchId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const absences = useAbsences({ from: day, to: day, branchId }).data?.items ?? [];
  if (!modules.leave || absences.length === 0) return null;
  return (
    <Section title={t('leave.calendar.onLeave')}>
      <AbsenceList absences={absences} onOpen={openRequest} />
    </Section>
  );
}
