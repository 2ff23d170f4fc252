import type { ShiftRecord } from '../attendance/shiftStates.ts';
import { compareText } from '../names.ts';
import type { Instant } from '../zone.ts';
import { isPastGrace, leftAt, type Moment, type Post } from './posts.ts';
import type { Absentee, BranchCover, Overstayer } from './schemas.ts';

/** A record that is open now. */
export interface Visit {
  id: string;
  memberId: string;
  dueUntil: Instant | null;
}

export interface BranchDay {
  branchId: string | null;
  /** From yesterday to tomorrow. */
  posts: readonly Post[];
  visits: readonly Visit[];
}

/** Without the names, which are looked up for the few that are shown. */
export type Standing = Omit<
  BranchCover,
  'name' | 'timeZone' | 'absent' | 'overstaying' | 'absentCount' | 'overstayCount'
> & { absent: Omit<Absentee, 'displayName'>[]; overstaying: Omit<Overstayer, 'displayName'>[] };

const bySince = (one: { since: Instant }, other: { since: Instant }): number =>
  compareText(one.since, other.since);
const earliest = (instants: Instant[]): Instant | null => instants.sort()[0] ?? null;

/** A check-in that found no branch is taken to be where the person is due. */
export function isHeld({ records, branchId }: Post): boolean {
  const isHere = (record: ShiftRecord): boolean =>
    !record.branchId || !branchId || record.branchId === branchId;
  return records.some((record) => record.status === 'open' && isHere(record));
}

/** The posts to fill now. A stand-in's takes the place of the one that it covers, once it begins or they are in. */
function postsNow(posts: readonly Post[], { now, graceMin }: Moment): Post[] {
  const underWay = posts.filter(
    (post) => post.end > now && (post.start <= now || (post.coversId && isHeld(post))),
  );
  const replaced = new Set(underWay.map(({ coversId }) => coversId));
  // A work week names no end, so whoever checks out has done their day.
  const isDone = (post: Post): boolean =>
    post.state === 'worked' && (!post.shiftId || !leftAt(post, graceMin));
  return underWay.filter(
    (post) => isHeld(post) || !(isDone(post) || (post.shiftId && replaced.has(post.shiftId))),
  );
}

function isUnfilled({ state, start, dueAt, dueUntil }: Post, now: Instant): boolean {
  return state === 'open' || state === 'on_leave' || (start < dueAt && now < dueAt) || now >= dueUntil;
}

function absenceOf(post: Post, moment: Moment): Pick<Absentee, 'cause' | 'since'> | undefined {
  if (post.state === 'missing') return { cause: 'missing', since: post.dueAt };
  if (post.state === 'on_site') return { cause: 'elsewhere', since: post.dueAt };
  const left = leftAt(post, moment.graceMin);
  return left ? { cause: 'left', since: left } : undefined;
}

/** Goes back through the posts before these that nobody came for, as an empty night leaves the morning empty since dusk. */
function unmannedSince(posts: readonly Post[], since: Instant): Instant {
  const before = posts.filter(
    ({ records, start, end }) => records.length === 0 && start < since && since <= end,
  );
  const start = earliest(before.map((post) => post.start));
  return start ? unmannedSince(posts, start) : since;
}

/** `emptySince` knows only the posts. Whoever calls moves it up to the branch's last check-out. */
export function standingOf({ branchId, posts, visits }: BranchDay, moment: Moment): Standing {
  const due = postsNow(posts, moment);
  const holders = new Set(due.filter(isHeld).map(({ memberId }) => memberId));
  const vacant = due.filter((post) => !isHeld(post));
  const unfilled = vacant.filter((post) => isUnfilled(post, moment.now));
  const coverAt = new Map(posts.map(({ coversId, start }) => [coversId, start]));
  const absent = vacant.flatMap((post) => {
    const { memberId, shiftId } = post;
    const absence = !isUnfilled(post, moment.now) && absenceOf(post, moment);
    if (!absence || !memberId) return [];
    return { ...absence, memberId, shiftId, coverAt: (shiftId && coverAt.get(shiftId)) || null };
  });
  const others = visits.filter(({ memberId }) => !holders.has(memberId));
  const overstaying = others.flatMap(({ id, memberId, dueUntil }) =>
    dueUntil && isPastGrace(dueUntil, moment) ? { memberId, recordId: id, since: dueUntil } : [],
  );
  // Within the grace nobody is absent, so the branch is not called empty either. A stand-in's post was vacant before.
  const isLacking = absent.length + unfilled.length > 0 || vacant.some(({ coversId }) => coversId);
  const since = isLacking && holders.size + others.length === 0 && earliest(vacant.map(({ start }) => start));
  return {
    branchId,
    due: due.length,
    in: due.length - vacant.length,
    others: others.length,
    unfilled: unfilled.length,
    emptySince: since ? unmannedSince(posts, since) : null,
    absent: absent.sort(bySince),
    overstaying: overstaying.sort(bySince),
    nextStart: earliest(posts.map(({ start }) => start).filter((start) => start > moment.now)),
  };
}

function lackingShare({ due, absentCount, unfilled }: BranchCover): number {
  return due && (absentCount + unfilled) / due;
}

/** Empty for longest, then lacking the largest share, then with people past their end, then with anybody due. */
export function worstFirst(one: BranchCover, other: BranchCover): number {
  return (
    Number(!one.emptySince) - Number(!other.emptySince) ||
    compareText(one.emptySince ?? '', other.emptySince ?? '') ||
    lackingShare(other) - lackingShare(one) ||
    other.overstayCount - one.overstayCount ||
    Number(!one.due) - Number(!other.due)
  );
}
