import { byStart, type PlannedShift } from '@gig/core/calendar/shifts';
import { shiftRoutes } from '@gig/core/schedule/routes';
import type {
  CopyCount,
  DraftCount,
  NewShift,
  PlanRange,
  ShiftChanges,
  WeekCopy,
} from '@gig/core/schedule/schemas';
import { create } from 'zustand';
import { t } from '../../locales/i18n';
import { perform } from '../api';
import { call } from '../api/http';
import { saveFile } from '../device/saveFile';
import { reread } from './reread';

/** What the server has stored and the grid's last answer may lack, by id. A shift with no value was deleted. */
const useJustSaved = create<Record<string, { shift?: PlannedShift }>>(() => ({}));

/** Shows a change at once, so that nobody places a shift twice, and until an answer that was asked for later has come. */
async function showUntilRead(id: string, shift?: PlannedShift): Promise<void> {
  const entry = { shift };
  useJustSaved.setState({ [id]: entry });
  await reread(shiftRoutes.grid);
  const { [id]: latest, ...others } = useJustSaved.getState();
  if (latest === entry) useJustSaved.setState(others, true);
}

export function useWithJustSaved(shifts: PlannedShift[] | undefined): PlannedShift[] | undefined {
  const saved = useJustSaved();
  const entries = Object.values(saved);
  if (!shifts || entries.length === 0) return shifts;
  const kept = shifts.filter(({ id }) => !(id in saved));
  return [...kept, ...entries.flatMap(({ shift }) => shift ?? [])].sort(byStart);
}

export async function addShift(body: NewShift): Promise<PlannedShift> {
  const shift = await perform(shiftRoutes.add, { body });
  void showUntilRead(shift.id, shift);
  return shift;
}

export async function changeShift(id: string, body: ShiftChanges): Promise<PlannedShift> {
  const shift = await perform(shiftRoutes.change, { params: { id }, body });
  void showUntilRead(id, shift);
  return shift;
}

/** Refused if it is no longer as it was shown. */
export async function removeShift({ id, start, end, memberId, published }: PlannedShift): Promise<void> {
  await perform(shiftRoutes.remove, { params: { id }, body: { seen: { start, end, memberId, published } } });
  void showUntilRead(id);
}

export function copyLastWeek(body: WeekCopy): Promise<CopyCount> {
  return perform(shiftRoutes.copyWeek, { body });
}

export function publishDrafts(body: PlanRange): Promise<DraftCount> {
  return perform(shiftRoutes.publish, { body });
}

export function discardDrafts(body: PlanRange): Promise<DraftCount> {
  return perform(shiftRoutes.discard, { body });
}

export async function exportOwnShifts(): Promise<void> {
  await saveFile(`${t('schedule.own.file')}.ics`, 'text/calendar', await call(shiftRoutes.file, {}));
}
