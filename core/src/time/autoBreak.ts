import type { PaySettings } from '../orgs/paySettings.ts';
import { sumMinutes } from './entries.ts';
import type { TimeEntry } from './schemas.ts';

/** Entries that follow each other with no minute between. */
function runsOf(entries: readonly TimeEntry[]): TimeEntry[][] {
  const runs: TimeEntry[][] = [];
  let run: TimeEntry[] = [];
  for (const entry of [...entries].sort((a, b) => (a.start < b.start ? -1 : 1))) {
    if (run[run.length - 1]?.end !== entry.start) runs.push((run = []));
    run.push(entry);
  }
  return runs;
}

/** From where the run passes the threshold, so that the day's later records do not move the break. Travel comes last. */
function inOrderOfTaking(run: readonly TimeEntry[], afterMin: number): TimeEntry[] {
  let worked = 0;
  const passing = run.findIndex(({ minutes }) => (worked += minutes) > afterMin);
  const outwards = [...run.slice(passing), ...run.slice(0, passing).reverse()];
  return [...outwards.filter(({ travel }) => !travel), ...outwards.filter(({ travel }) => travel)];
}

/** Takes the break off the drafts of each run that is too long and has none. The other entries stay as they are. */
export function withAutoBreak(
  drafts: readonly TimeEntry[],
  others: readonly TimeEntry[],
  { afterMin, breakMin }: NonNullable<PaySettings['autoBreak']>,
): TimeEntry[] {
  const isDraft = new Set(drafts);
  const taken = new Map<TimeEntry, number>();
  for (const run of runsOf([...drafts, ...others])) {
    if (sumMinutes(run) <= afterMin || run.some((entry) => entry.breakMin > 0)) continue;
    const candidates = inOrderOfTaking(run, afterMin).filter((entry) => isDraft.has(entry) || entry.edited);
    const bearer = candidates.find(({ minutes }) => minutes > breakMin);
    // Somebody took the break out, as they worked through it.
    if (bearer?.edited) continue;
    let left = breakMin;
    for (const draft of bearer ? [bearer] : candidates.filter(({ edited }) => !edited)) {
      const share = Math.min(left, draft.minutes - 1);
      taken.set(draft, share);
      left -= share;
    }
  }
  return drafts.map((draft) => {
    const share = taken.get(draft);
    return share ? { ...draft, breakMin: share, minutes: draft.minutes - share } : draft;
  });
}
