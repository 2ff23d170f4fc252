import { Refusal } from '@gig/core/errors';
import { weekEndOf, weekStartOf } from '@gig/core/orgs/weeks';
import type {
  BulkApproval,
  BulkDrafting,
  ExceptionKind,
  Selection,
  Settling,
  Waiver,
} from '@gig/core/pay/schemas';
import { payServerMessages } from '@gig/core/pay/serverMessages';
import { stretchOf } from '@gig/core/time/punched';
import { minutesOf } from '@gig/core/minutes';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { byMemberId, readMember } from '../people/index.ts';
import { approveWeeks, draftRecords, recordExcuse, type Excuse } from '../time/index.ts';
import { earliest } from './closings.ts';
import { findExceptions, mayDecideOn } from './exceptions.ts';
import type { Finding } from './findings.ts';
import { DAYS_PER_BATCH, idsOf, inBatches, listPayees, type Payee } from './people.ts';
import type { Steps } from './steps.ts';
import { statusOfKind, weekKeysOf } from './weekExceptions.ts';

// Each of these finds the exceptions afresh, a few people at a time, and acts on those that were named and still stand.

const RECORDS_PER_WRITE = 10;
const PIECES_PER_WRITE = 160;
const WAIVABLE: readonly ExceptionKind[] = ['no_hours', 'no_checkout', 'differs'];

interface Search extends Selection {
  isWanted: (finding: Finding) => boolean;
  /** Leaves somebody out, or says from when to look at them. */
  narrow?: (person: Payee) => Payee | undefined;
}

async function listConcerned(
  writing: Writing,
  { branchId, narrow = (person) => person }: Search,
  memberIds?: string[],
): Promise<Payee[]> {
  const people = await listPayees(writing, { branchId, memberIds });
  return people.filter((person) => mayDecideOn(writing, person)).flatMap((person) => narrow(person) ?? []);
}

async function listBatches(writing: Writing, search: Search): Promise<string[][]> {
  const named = search.exceptions && [...new Set(idsOf(search.exceptions))];
  return inBatches(await listConcerned(writing, search, named), search, DAYS_PER_BATCH.write).map(idsOf);
}

async function findWanted(writing: Writing, search: Search, memberIds: string[]): Promise<Finding[]> {
  const named = search.exceptions && new Set(search.exceptions.map(({ id }) => id));
  const findings = await findExceptions(writing, await listConcerned(writing, search, memberIds), search.to);
  return findings.filter((finding) => search.isWanted(finding) && (!named || named.has(finding.id)));
}

function outcomeOf({ exceptions = [] }: Selection, settled: number): Settling {
  return { settled, skipped: Math.max(0, new Set(exceptions.map(({ id }) => id)).size - settled) };
}

/** As many as one write can approve, and at least one. */
function takeWeeks(found: readonly Finding[]): Finding[] {
  let pieces = 0;
  return found.filter(
    ({ pieceCount = 1 }, index) => (pieces += pieceCount) <= PIECES_PER_WRITE || index === 0,
  );
}

export async function* approveAll(
  writing: Writing,
  approval: BulkApproval,
  modules: Modules,
): Steps<Settling> {
  const { to, exceptions, comment } = approval;
  const search: Search = {
    ...approval,
    isWanted: ({ kind, week }) => (exceptions ? kind in statusOfKind : week === 'matches'),
    narrow(person) {
      const { firstOpenDay, lookFrom } = person;
      if (!firstOpenDay || firstOpenDay > to) return undefined;
      const weekStart = weekStartOf(writing.caller.organisation, firstOpenDay);
      return { ...person, lookFrom: lookFrom && lookFrom < weekStart ? weekStart : lookFrom };
    },
  };
  // Named ones are counted as they were named. Of all that match, a week with drafts and submitted hours is one.
  const keyOf = exceptions ? ({ id }: Finding) => id : weekKeysOf(writing);
  const settled = new Set<string>();
  for (const memberIds of await listBatches(writing, search)) {
    // A week is approved in the write that found it, so that what is approved is what was compared.
    for (let hasMore = true; hasMore;) {
      writing = yield;
      const { organisation } = writing.caller;
      const found = await findWanted(writing, search, memberIds);
      const taken = takeWeeks(found);
      const weeks = taken.map(({ memberId, day, kind }) => ({
        memberId,
        status: statusOfKind[kind] ?? 'submitted',
        from: day,
        to: earliest([weekEndOf(organisation, day), to]) ?? to,
      }));
      await approveWeeks(writing, weeks, { kind: exceptions ? 'approved' : 'matched', comment }, modules);
      for (const finding of taken) settled.add(keyOf(finding));
      hasMore = weeks.length < found.length;
    }
  }
  return outcomeOf(approval, settled.size);
}

/** Drafting and waiving bear a record that has changed since it was found, so they may take several writes. */
async function* settleEach(
  writing: Writing,
  search: Search,
  settle: (writing: Writing, findings: Finding[]) => Promise<void>,
): Steps<Settling> {
  let settled = 0;
  for (const memberIds of await listBatches(writing, search)) {
    const found = await findWanted((writing = yield), search, memberIds);
    settled += found.length;
    while (found.length > 0) await settle((writing = yield), found.splice(0, RECORDS_PER_WRITE));
  }
  return outcomeOf(search, settled);
}

export function draftAll(writing: Writing, drafting: BulkDrafting): Steps<Settling> {
  const kinds = drafting.exceptions ? ['no_hours', 'differs'] : ['no_hours'];
  return settleEach(
    writing,
    { ...drafting, isWanted: ({ kind }) => kinds.includes(kind) },
    async (part, findings) => {
      for (const [memberId, theirs] of byMemberId(findings)) {
        const recordIds = theirs.flatMap(({ records = [] }) => records.map(({ id }) => id));
        await draftRecords(part, await readMember(part.db, memberId), recordIds);
      }
    },
  );
}

function toExcuse(
  { kind, day, minutes = 0, records: [record] = [], entries = [] }: Finding,
  reason: string,
): Excuse {
  const [first] = entries;
  if (kind === 'differs' || !record) {
    const times = first && {
      start: first.start,
      end: entries.at(-1)?.end ?? null,
      breakMin: 0,
      timeZone: first.timeZone,
    };
    return { kind: 'accepted', day, minutes, reason, times: times ?? null };
  }
  const stretch = stretchOf(record);
  const times = {
    start: stretch.start,
    end: record.outAt && stretch.end,
    breakMin: 0,
    timeZone: record.timeZone,
  };
  return { kind: 'waived', day, minutes: minutesOf(stretch), reason, times };
}

async function waive(writing: Writing, finding: Finding, reason: string): Promise<void> {
  const { id, memberId, day } = finding;
  const stored = await writing.db
    .insertInto('payWaivers')
    .values({ id, orgId: writing.caller.organisation.id, memberId, day })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  if (stored.length === 0) return;
  await recordExcuse(writing, await readMember(writing.db, memberId), toExcuse(finding, reason));
}

export async function* waiveAll(writing: Writing, waiver: Waiver): Steps<Settling> {
  const { exceptions, count = 0, reason } = waiver;
  const search: Search = {
    ...waiver,
    isWanted: ({ kind }) => (exceptions ? WAIVABLE.includes(kind) : kind === 'no_hours'),
  };
  if (!exceptions) {
    let found = 0;
    for (const memberIds of await listBatches(writing, search))
      found += (await findWanted((writing = yield), search, memberIds)).length;
    if (found > count) throw new Refusal('version_conflict', payServerMessages.moreThanShown);
  }
  return yield* settleEach(writing, search, async (part, findings) => {
    for (const finding of findings) await waive(part, finding, reason);
  });
}
