import { daysBetween } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import { option, type Findings } from '@gig/core/imports/findings';
import { MAX_ROWS } from '@gig/core/imports/kinds';
import { nameKey } from '@gig/core/imports/matching';
import { importsMessages } from '@gig/core/imports/messages';
import { compareShifts, holderOf, toRow, type Verdict } from '@gig/core/imports/shifts/comparing';
import { shiftHeadings } from '@gig/core/imports/shifts/list';
import { rotaMessages as say } from '@gig/core/imports/shifts/messages';
import { PersonFinder } from '@gig/core/imports/shifts/people';
import { readSheet } from '@gig/core/imports/shifts/sheet';
import { readWishes, type Firm, type Wish } from '@gig/core/imports/shifts/wishes';
import { mayPlanPerson } from '@gig/core/schedule/permissions';
import type { Member } from '@gig/core/people/schemas';
import { dayIn } from '@gig/core/zone';
import type { Reading } from '../../../platform/http/context.ts';
import { listOpenBranchRows, readMembersInFull } from '../../people/index.ts';
import { listVisibleTemplates, readPlaces, sumUpChanges, type PlanChange } from '../../schedule/index.ts';
import type { Plan, Source } from '../importer.ts';
import type { Step } from './importer.ts';
import { checkRoom, readStanding } from './standing.ts';

const MAX_DAYS = 400;
/** Each may have a pattern over all the dates, so they are not read all at once. */
const PEOPLE_PER_READ = 100;
const FIELDS = ['name', 'date', 'times', 'was', 'break', 'branch'];

async function readFirm(reading: Reading, people: ReadonlyMap<string, Member>): Promise<Firm> {
  const { db, caller, now } = reading;
  const { id: orgId, timeZone, modules } = caller.organisation;
  const placeAt = await readPlaces(reading);
  const sites = new Map<string, ReturnType<Firm['siteOf']>>();
  return {
    today: dayIn(now, timeZone),
    branches: modules.branches ? await listOpenBranchRows(db, orgId) : [],
    templates: await listVisibleTemplates(reading),
    codes: await db
      .selectFrom('shiftCodes')
      .select(['branchId', 'code', 'meaning'])
      .where('orgId', '=', orgId)
      .execute(),
    siteOf(branchId, memberId) {
      const key = branchId ?? memberId ?? '';
      const site =
        sites.get(key) ?? placeAt(modules.branches ? branchId : null, people.get(memberId ?? '') ?? null);
      sites.set(key, site);
      return site;
    },
  };
}

function requireCount(count: number): void {
  if (count > MAX_ROWS) throw new Refusal('too_large', say.tooManyShifts({ count: MAX_ROWS }));
}

async function judgeWishes(
  reading: Reading,
  wishes: readonly Wish[],
  people: ReadonlyMap<string, Member>,
  nameOfBranch: (branchId: string | null) => string,
  findings: Findings,
): Promise<Verdict[]> {
  requireCount(wishes.filter(({ times }) => times).length);
  const days = [...new Set(wishes.map(({ day }) => day))].sort();
  const [from, to] = [days[0], days.at(-1)];
  if (!from || !to) return [];
  if (daysBetween(from, to) >= MAX_DAYS) {
    findings.problem(null, say.tooManyDays({ count: MAX_DAYS }));
    return [];
  }
  const branchIds = new Set(wishes.map(({ branchId }) => branchId));
  const holders = [...Map.groupBy(wishes, holderOf).values()];
  const verdicts: Verdict[] = [];
  while (holders.length > 0) {
    const some = holders.splice(0, PEOPLE_PER_READ).flat();
    const standing = {
      ...(await readStanding(reading, some, { from, to }, people)),
      branchIds,
      nameOfBranch,
    };
    const judged = compareShifts(some, standing, findings);
    checkRoom(judged, standing.shifts, findings);
    requireCount(verdicts.length + judged.length);
    verdicts.push(...judged);
  }
  return verdicts.sort(({ wish: one }, { wish: other }) => one.place.row - other.place.row);
}

/** A firm that moves in during a month brings the days before too, and nobody checked in on those. */
function withoutUnwantedPast({ now }: Reading, verdicts: Verdict[], findings: Findings): Verdict[] {
  const isPast = ({ before, after }: Verdict): boolean => !before && !!after?.published && after.end <= now;
  const count = verdicts.filter(isPast).length;
  if (count === 0) return verdicts;
  const options = [option('import', say.importEnded), option('leaveOut', say.leaveOut)];
  const answer = findings.ask({ id: 'past', said: say.askEnded({ count }), options, remembered: 'import' });
  return answer === 'leaveOut' ? verdicts.filter((verdict) => !isPast(verdict)) : verdicts;
}

export async function planShifts(
  reading: Reading,
  source: Source,
  findings: Findings,
): Promise<Plan<Step, PlanChange[]>> {
  const { db, caller, now } = reading;
  const cells = await source.readCells(shiftHeadings);
  const members = await readMembersInFull(db, caller.organisation.id);
  const plannable = members.filter((person) => person.status === 'active' && mayPlanPerson(caller, person));
  const people = new Map(plannable.map((person) => [person.id, person]));
  const firm = await readFirm(reading, people);
  const branchNames = new Map<string | null, string>(firm.branches.map(({ id, name }) => [id, name]));
  const nameOfBranch = (branchId: string | null): string => branchNames.get(branchId) ?? '';
  const branchKeys = new Set([...branchNames.values()].map(nameKey));
  const finder = new PersonFinder(
    plannable.map((person) => ({
      ...person,
      facts: [person.payrollNumber ?? '', nameOfBranch(person.homeBranchId)].filter(Boolean),
    })),
    findings,
  );

  const isBranch = (text: string): boolean => !!text && branchKeys.has(nameKey(text));
  const sheet = readSheet(cells, { today: firm.today, isPerson: finder.isPerson, isBranch }, findings);
  const { wishes, unsettled, learnt } = readWishes(sheet, finder, firm, findings);
  const verdicts = withoutUnwantedPast(
    reading,
    await judgeWishes(reading, wishes, people, nameOfBranch, findings),
    findings,
  );
  if (sheet.entries.length === 0 && findings.isReady) findings.problem(null, importsMessages.noRows);

  const rows = [...unsettled, ...verdicts.map((verdict) => toRow(verdict, nameOfBranch))];
  const changes = verdicts
    .filter(({ before, after }) => before !== after)
    .map(({ before, after }) => ({ before, after }));
  const removals = changes.filter(({ after }) => !after).length;
  if (removals > 0) findings.notes.unshift(say.removes({ count: removals }));
  return {
    table: sheet.table,
    fields: FIELDS.filter((field, index) => index < 3 || rows.some(({ values }) => values[field])),
    rows,
    steps: [...learnt, ...changes],
    closing: sumUpChanges(changes, now),
  };
}
