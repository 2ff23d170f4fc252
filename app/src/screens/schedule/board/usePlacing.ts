import { placeTimes } from '@gig/core/calendar/patterns';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import { editBetween } from '@gig/core/edits';
import type { ShiftFields, ShiftTemplate } from '@gig/core/schedule/schemas';
import { movedTo } from '@gig/core/schedule/times';
import { useRef, useState } from 'react';
import { formatDay, joinFacts } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { explain } from '../../../services/api/http';
import { now } from '../../../services/clock';
import type { Plan } from '../../../services/schedule/plan';
import { addShift, changeShift, removeShift } from '../../../services/schedule/shifts';
import { describeWarning, nameOfHolder, templateOf, timesOf } from '../describe';
import type { Spot } from '../shift/shiftForm';

/** What became of the last change that was made with no form. */
export interface Outcome {
  tone: 'success' | 'warning' | 'danger';
  message: string;
  undo?: () => void;
}

export interface Placing {
  outcome: Outcome | undefined;
  dismiss: () => void;
  place: (template: ShiftTemplate, spot: Spot) => void;
  move: (shift: PlannedShift, spot: Spot) => void;
  copy: (shift: PlannedShift, spot: Spot) => void;
  deleteDraft: (shift: PlannedShift) => void;
}

function fieldsOf({
  start,
  end,
  memberId,
  branchId,
  breakMin,
  published,
  templateId,
}: PlannedShift): ShiftFields {
  return { start, end, memberId, branchId, breakMin, published, templateId };
}

/** The same times on the clock, whatever the zone of the branch that it goes to. */
function fieldsAt(plan: Plan | undefined, shift: PlannedShift, { branch, day, memberId }: Spot): ShiftFields {
  const kept = { ...fieldsOf(shift), memberId };
  if (plan?.placeOf(shift) === branch.id)
    return day === shift.day ? kept : { ...kept, ...movedTo(shift, day) };
  const templateId = templateOf(timesOf(shift), branch.templates)?.id ?? null;
  return { ...kept, ...movedTo(shift, day, branch.zone), branchId: branch.id, templateId };
}

/** Changes that take one tap or one drag. Each says what it did and what speaks against it, and can be undone. */
export function usePlacing(plan: Plan | undefined): Placing {
  const [outcome, setOutcome] = useState<Outcome>();
  const underWay = useRef(new Set<string>());

  /** A second press for the same thing does nothing until the first is answered. */
  function run(key: string, work: () => Promise<Outcome>): void {
    if (underWay.current.has(key)) return;
    underWay.current.add(key);
    void work()
      .catch((error: unknown): Outcome => ({ tone: 'danger', message: explain(error) }))
      .then(setOutcome)
      .finally(() => underWay.current.delete(key));
  }

  function done(
    deed: 'added' | 'moved' | 'deleted',
    shift: PlannedShift,
    undo: () => Promise<unknown>,
  ): Outcome {
    const warnings = deed === 'deleted' || !plan ? [] : plan.warningsOf(shift).map(describeWarning);
    const said = t(`schedule.done.${deed}`, {
      name: nameOfHolder(plan, shift.memberId),
      day: formatDay(shift.day),
    });
    return {
      tone: warnings.length > 0 ? 'warning' : 'success',
      message: joinFacts(said, ...warnings),
      undo: () =>
        run(shift.id, () => undo().then(() => ({ tone: 'success', message: t('schedule.done.undone') }))),
    };
  }

  function add(fields: ShiftFields): void {
    run(JSON.stringify(fields), async () => {
      const added = await addShift({ ...fields, published: false });
      return done('added', added, () => removeShift(added));
    });
  }

  function move(shift: PlannedShift, spot: Spot): void {
    const changes = editBetween(fieldsOf(shift), fieldsAt(plan, shift, spot));
    if (Object.keys(changes.seen ?? {}).length === 0) return;
    // Lateness and absence are judged by it, which a slip of the hand must not rewrite.
    const touchesPast = shift.published && [shift, changes].some(({ start }) => start && start <= now());
    if (touchesPast && (shift.memberId || spot.memberId)) {
      setOutcome({ tone: 'warning', message: t('schedule.done.inThePast') });
      return;
    }
    run(shift.id, async () => {
      const moved = await changeShift(shift.id, changes);
      return done('moved', moved, () => changeShift(moved.id, editBetween(fieldsOf(moved), fieldsOf(shift))));
    });
  }

  return {
    outcome,
    dismiss: () => setOutcome(undefined),
    move,
    copy: (shift, spot) => add(fieldsAt(plan, shift, spot)),
    place(template, { branch, day, memberId }) {
      const { id: templateId, breakMin } = template;
      add({
        ...placeTimes(template, day, branch.zone),
        memberId,
        branchId: branch.id,
        breakMin,
        templateId,
        published: false,
      });
    },
    deleteDraft: (shift) =>
      run(shift.id, () =>
        removeShift(shift).then(() => done('deleted', shift, () => addShift(fieldsOf(shift)))),
      ),
  };
}
