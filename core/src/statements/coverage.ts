import type { PlannedShift } from '../calendar/shifts.ts';
import { meet, minutesOf, type Stretch } from '../minutes.ts';
import { compareText } from '../names.ts';
import type { Instant } from '../zone.ts';

// How much of a branch's planned time had somebody there. It does not matter who, or why not.

export type PostShift = Pick<
  PlannedShift,
  'id' | 'memberId' | 'day' | 'start' | 'end' | 'breakMin' | 'coversId'
>;

/** A place to fill: a shift, together with those that stand in for it. */
export interface Post extends Stretch, Pick<PlannedShift, 'day' | 'breakMin'> {
  memberIds: string[];
}

export interface Stay extends Stretch {
  memberId: string;
}

export interface Gap extends Stretch {
  /** Less than its length when the post's unpaid break falls within it. */
  minutes: number;
}

export interface PostCoverage {
  post: Post;
  plannedMinutes: number;
  gaps: Gap[];
}

export function toPosts(shifts: readonly PostShift[]): Post[] {
  const byId = new Map(shifts.map((shift) => [shift.id, shift]));
  const firstOf = (shift: PostShift): PostShift => {
    const covered = byId.get(shift.coversId ?? '');
    return covered && meet(shift, covered) ? firstOf(covered) : shift;
  };
  const posts = new Map<PostShift, Post>();
  for (const shift of shifts) {
    const first = firstOf(shift);
    const { day, start, end, breakMin } = first;
    const post = posts.get(first) ?? { day, start, end, breakMin, memberIds: [] };
    posts.set(first, post);
    if (shift.start < post.start) post.start = shift.start;
    if (shift.end > post.end) post.end = shift.end;
    if (shift.memberId) post.memberIds.push(shift.memberId);
  }
  return [...posts.values()].sort((one, other) => compareText(one.start, other.start));
}

/** Gives those of the stretches that hold a moment, for moments in rising order. */
function walk<Item extends Stretch>(items: readonly Item[]): (at: Instant) => Item[] {
  const ahead = [...items].sort((one, other) => compareText(one.start, other.start));
  let [next, held]: [number, Item[]] = [0, []];
  return (at) => {
    for (let item = ahead[next]; item && item.start <= at; item = ahead[++next]) held.push(item);
    return (held = held.filter(({ end }) => end > at));
  };
}

/** People fill their own posts first. Whoever else is there fills the rest, the longest open first. */
function findEmpty(posts: readonly Post[], stays: readonly Stay[]): Post[] {
  const free = new Set(stays.map(({ memberId }) => memberId));
  return posts.filter(({ memberIds }) => !memberIds.some((id) => free.delete(id))).slice(free.size);
}

/** Somebody who checks out for their unpaid break, and back in, leaves no gap. */
function toGaps(post: Post, empty: readonly Stretch[], plannedMinutes: number): Gap[] {
  let [breakLeft, plannedLeft] = [post.breakMin, plannedMinutes];
  return empty.flatMap((stretch) => {
    const isWithin = post.start < stretch.start && stretch.end < post.end;
    const ofBreak = isWithin ? Math.min(breakLeft, minutesOf(stretch)) : 0;
    const minutes = Math.min(minutesOf(stretch) - ofBreak, plannedLeft);
    breakLeft -= ofBreak;
    plannedLeft -= minutes;
    return minutes > 0 ? { ...stretch, minutes } : [];
  });
}

/** Up to `now`. A post's planned minutes less its gaps' are what was covered. */
export function findCoverage(posts: readonly Post[], stays: readonly Stay[], now: Instant): PostCoverage[] {
  const emptyOf = new Map(posts.filter(({ start }) => start < now).map((post) => [post, [] as Stretch[]]));
  const edges = new Set([...posts, ...stays].flatMap(({ start, end }) => [start, end]));
  const moments = [...[...edges].filter((at) => at < now).sort(), now];
  const [postsAt, staysAt] = [walk(posts), walk(stays)];
  for (const [index, end] of moments.slice(1).entries()) {
    const start = moments[index] as Instant;
    for (const post of findEmpty(postsAt(start), staysAt(start))) {
      const empty = emptyOf.get(post) ?? [];
      const last = empty[empty.length - 1];
      if (last?.end === start) last.end = end;
      else empty.push({ start, end });
    }
  }
  return [...emptyOf].map(([post, empty]) => {
    const plannedMinutes = Math.min(minutesOf(post) - post.breakMin, minutesOf({ ...post, end: now }));
    return { post, plannedMinutes, gaps: toGaps(post, empty, plannedMinutes) };
  });
}
