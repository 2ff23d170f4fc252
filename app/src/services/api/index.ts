import { Refusal } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { hasRole } from '@gig/core/permissions';
import type { Answer, Route, Sent } from '@gig/core/route';
import { msBetween, type Instant } from '@gig/core/zone';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';
import { useMembership } from '../../stores/session';
import { refreshAccount } from '../session/session';
import { KEPT_OFFLINE_MS, refresh, type CacheMeta } from './cache';
import { now } from '../clock';
import { callOnce, send } from './http';
import type { QueuedWrite } from '../queue/queuedWrite';
import { latestReceipt, useUnseenWrites } from '../queue/writes';
import { whenStreamSettled } from '../stream/stream';

export interface Loadable<Data> {
  /** Undefined until there is an answer, fresh or cached. */
  data: Data | undefined;
  error: Error | null;
  retry: () => void;
  /** The person's own queued writes that `data` may not show yet, oldest first, to lay over it. */
  unseen: readonly QueuedWrite[];
  /** For a `timed` read that was answered promptly: this device's clock at that moment. */
  answeredAt?: Instant;
}

export interface LoadableList<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the answer on the device, for use with no network. */
  offline?: boolean;
  /** Shows the last answer while that for new input loads, as a search or filter should. */
  keepPrevious?: boolean;
  timed?: boolean;
}

interface Stamped<Data> {
  answer: Data;
  /** The last queued write that had been delivered when this was asked for. */
  receipt: number;
  launch: number;
  answeredAt?: Instant;
}

interface Read<Data> {
  ask: (input: object) => Promise<Stamped<Data>>;
  options: {
    queryKey: unknown[];
    enabled: boolean;
    subscribed: boolean;
    gcTime: number;
    refetchInterval: (query: { state: { isInvalidated: boolean } }) => number | false;
    meta: CacheMeta;
  };
}

const UNUSED_MS = 5 * 60_000;
/** Events keep answers fresh. This catches what only the clock changes, such as a task falling overdue. */
const REREAD_MS = 60_000;
const PREFETCH_REFRESH_MS = 10_000;
/** A read that took longer spent that time in an app that was asleep. */
const PROMPT_MS = 60_000;
const THIS_LAUNCH = Math.random();

/** True around reads that no screen shows, which are made only to be there offline. */
export const Prefetching = createContext(false);

function useRead<Data>(
  route: Route,
  input: unknown,
  { enabled = true, offline = false, timed }: ReadOptions,
): Read<Data> {
  const membership = useMembership();
  const { member, organisation } = membership;
  const isFocused = useIsFocused();
  const isPrefetch = use(Prefetching);
  // A manager hears of everybody's punches and tasks, of which few touch what they keep for offline.
  const refreshesByTimer = isPrefetch && hasRole(membership, 'manager');
  return {
    async ask(request: { params?: object }) {
      await whenStreamSettled();
      const receipt = await latestReceipt(member);
      const params = { ...request.params, org: organisation.id };
      const askedAt = now();
      const answer = (await send({ ...request, route, params })) as Data;
      const answeredAt = timed && Math.abs(msBetween(askedAt, now())) < PROMPT_MS ? now() : undefined;
      return { receipt, launch: THIS_LAUNCH, answer, answeredAt };
    },
    options: {
      queryKey: [member.id, route.path, input],
      enabled: enabled && (!route.module || organisation.modules[route.module]),
      // One that is switched off gives what the cache holds, and draws nothing again when that changes.
      subscribed: isFocused && enabled,
      gcTime: offline ? KEPT_OFFLINE_MS : UNUSED_MS,
      refetchInterval: ({ state }) =>
        isPrefetch ? refreshesByTimer && state.isInvalidated && PREFETCH_REFRESH_MS : REREAD_MS,
      meta: { events: route.events ?? [], offline, refreshesByTimer },
    },
  };
}

/** A cached answer stands in for one that did not come, never for one that was refused. */
function unlessRefused<Data>(data: Data | undefined, error: Error | null): Data | undefined {
  return error instanceof Refusal && error.code !== 'rate_limited' ? undefined : data;
}

const checked = new WeakMap<Stamped<unknown>, boolean>();

/** A stored answer may come from an earlier release. It is used only if it has the shape that this one reads. */
function isReadable(route: Route, stamped: Stamped<unknown>): boolean {
  if (stamped.launch === THIS_LAUNCH || !route.response) return true;
  if (!checked.has(stamped)) checked.set(stamped, route.response.safeParse(stamped.answer).success);
  return checked.get(stamped) === true;
}

/** Reads a route, and reads it again whenever one of its events arrives. */
export function useApi<R extends Route>(
  route: R,
  input: Sent<R>,
  options: ReadOptions = {},
): Loadable<Answer<R>> {
  const read = useRead<Answer<R>>(route, input, options);
  const { data, error, refetch } = useQuery({
    ...read.options,
    queryFn: () => read.ask(input as object),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  const unseen = useUnseenWrites(data?.receipt);
  const answer = data && isReadable(route, data) ? data.answer : undefined;
  return {
    data: unlessRefused(answer, error),
    error,
    retry: () => void refetch(),
    unseen,
    answeredAt: data?.answeredAt,
  };
}

type ItemOf<R extends Route> = Answer<R> extends Page<infer Item> ? Item : never;

/** As `useApi`, for a paged list. With `all`, it goes on to the last page by itself. */
export function useApiList<R extends Route>(
  route: R,
  input: Sent<R>,
  options: ReadOptions & { all?: boolean } = {},
): LoadableList<ItemOf<R>> {
  const read = useRead<Page<ItemOf<R>>>(route, { pages: input }, options);
  const request = input as { query?: object };
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching } = useInfiniteQuery({
    ...read.options,
    queryFn: ({ pageParam }) =>
      read.ask({ ...request, query: { ...request.query, cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.answer.nextCursor,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  const wantsMore = !!options.all && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (wantsMore) void fetchNextPage({ cancelRefetch: false });
  }, [wantsMore, fetchNextPage, data]);

  const unseen = useUnseenWrites(data?.pages[0]?.receipt);
  const pages = data?.pages.every((page) => isReadable(route, page)) ? data.pages : undefined;
  return {
    data: unlessRefused(pages, error)?.flatMap((page) => page.answer.items),
    error,
    retry: () => void refetch(),
    unseen,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

/** A write that needs a connection. What it changes is read again, also when somebody else got there first. */
export async function perform<R extends Route>(route: R, input: Sent<R>): Promise<Answer<R>> {
  try {
    const answer = await callOnce(route, input);
    if (route.events?.includes('org.changed')) await refreshAccount();
    return answer;
  } finally {
    refresh(route.events ?? []);
  }
}
