import type { PlannedShift } from '@gig/core/calendar/shifts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { FrameProps } from '../../../components/Screen';
import { Slot } from '../../../components/Slot';
import { useScreenParams } from '../../../navigation/go';
import { within } from '../../../services/schedule/plan';
import { usePlan, usePlanBranches } from '../../../services/schedule/usePlan';
import { useLayout } from '../../../theme/useLayout';
import { DayPage } from '../day/DayPage';
import { GridPage } from '../grid/GridPage';
import { blankShift, type TypedShift } from '../shift/shiftForm';
import { NewShiftSheet, ShiftSheet } from '../shift/ShiftSheet';
import { FirstSteps } from './FirstSteps';
import { usePeriod } from './Period';
import { PublishSheet } from './PublishSheet';
import { Tools } from './Tools';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const Page = useLayout().isPhone ? DayPage : GridPage;
  const [params, setParams] = useScreenParams<'schedule.main'>();
  const { day, range, isMonth } = usePeriod();
  const [opened, setOpened] = useState<PlannedShift>();
  const [added, setAdded] = useState<TypedShift>();
  const [isPublishing, setPublishing] = useState(false);

  const branchesRead = usePlanBranches();
  const all = branchesRead.data;
  const chosen = all?.find(({ id }) => id === params.branch);
  const branchId = chosen?.id ?? undefined;
  const planRead = usePlan({ ...range, branchId }, !!all || !params.branch);
  const plan = all && planRead.data;
  const branches = chosen ? [chosen] : (all ?? []);
  const places = new Set(branches.map(({ id }) => id));
  const shifts = plan ? within(plan.shifts, range).filter((shift) => places.has(plan.placeOf(shift))) : [];
  const drafts = shifts.filter(({ published }) => !published);

  // The sheet follows what others change, and keeps what was typed if they delete or move the shift.
  const shownId = opened?.id ?? params.shift;
  const shown = (shownId && plan?.shifts.find(({ id }) => id === shownId)) || opened;

  function closeShift(): void {
    setOpened(undefined);
    if (params.shift) setParams({ shift: undefined });
  }

  const [branch] = branches;
  const frame: FrameProps = {
    title: t('schedule.title'),
    trailing: <Tools week={isMonth ? undefined : { weekStart: range.from, branchId }} />,
    action: branch && {
      label: t('schedule.addShift'),
      onPress: () => setAdded(blankShift({ branch, day, memberId: null })),
    },
  };
  const publish = drafts.length > 0 && (
    <Button
      size="small"
      icon="paper-plane-outline"
      label={t('schedule.publish.action', { count: drafts.length })}
      onPress={() => setPublishing(true)}
    />
  );
  const view = plan && { plan, branches, range, isMonth, onOpen: setOpened, onAdd: setAdded };

  return (
    <>
      <Page
        frame={frame}
        publish={publish}
        firstSteps={plan && shifts.length === 0 && <FirstSteps branches={branches} />}
        view={{ ...(all ? planRead : branchesRead), data: view }}
      >
        <Slot name="schedule.aboveShifts" props={{}} />
      </Page>
      {plan && shown && (
        <ShiftSheet key={shown.id} plan={plan} branches={all} shift={shown} onClose={closeShift} />
      )}
      {plan && added && (
        <NewShiftSheet plan={plan} branches={all} initial={added} onClose={() => setAdded(undefined)} />
      )}
      {plan && isPublishing && (
        <PublishSheet
          plan={plan}
          branches={branches}
          range={{ ...range, branchId }}
          drafts={drafts}
          onClose={() => setPublishing(false)}
        />
      )}
    </>
  );
}
