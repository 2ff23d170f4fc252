import { DAY_MS } from '@gig/core/days';
import type { EventType } from '@gig/core/events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

/** Android gives AsyncStorage 6 MB in all and a browser about 5, and the queue must always fit. */
const MAX_STORED_CHARACTERS = 600_000;
/** Events that arrive within this time cause one refetch. */
const BURST_MS = 120;
/** While events keep coming, as when a crew checks in, a read is repeated no more often than this. */
const LEAST_GAP_MS = 700;
/** A slow read rests for twice as long as it took, so that a busy server or a slow phone can keep up. */
const LONGEST_GAP_MS = 3000;
export const KEPT_OFFLINE_MS = 14 * DAY_MS;

export interface CacheMeta extends Record<string, unknown> {
  events: readonly EventType[];
  offline: boolean;
  /** It catches up with events by a timer of its own. */
  refreshesByTimer?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: CacheMeta;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 30_000, refetchOnWindowFocus: false },
    hydrate: { queries: { gcTime: KEPT_OFFLINE_MS } },
  },
});

type StoredQuery = PersistedClient['clientState']['queries'][number];

const storedTexts = new WeakMap<object, string>();

/** The cache is stored at every change, so the text of each answer is made only once. */
function textOf(query: StoredQuery): string {
  const answer = query.state.data as object;
  // The last good answer is kept, not the failure that followed it.
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  const text = storedTexts.get(answer) ?? JSON.stringify({ ...query, state });
  storedTexts.set(answer, text);
  return text;
}

function serializeNewest({ clientState, ...stored }: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(textOf)
    .filter((text) => {
      if (text.length > room) return false;
      room -= text.length;
      return true;
    });
  return `${JSON.stringify(stored).slice(0, -1)},"clientState":{"mutations":[],"queries":[${queries.join()}]}}`;
}

/** The persister makes its text a moment before it writes. If the cache is dropped in between, that text is void. */
let isTextVoid = false;

const persister = createAsyncStoragePersister({
  key: 'cache',
  serialize(client) {
    isTextVoid = false;
    return serializeNewest(client);
  },
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, text) => (isTextVoid ? undefined : AsyncStorage.setItem(key, text)),
    removeItem: (key) => AsyncStorage.removeItem(key),
  },
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  maxAge: KEPT_OFFLINE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => !!meta?.offline && state.data !== undefined,
  },
};

const awaitingRefresh = new WeakSet<Query>();
const refreshes = new WeakMap<Query, { at: number; gapMs: number }>();

/** A read that is under way may predate the change, so it is left to finish and then repeated. */
async function refreshSoon(query: Query): Promise<void> {
  if (awaitingRefresh.has(query)) return;
  awaitingRefresh.add(query);
  const { at, gapMs } = refreshes.get(query) ?? { at: 0, gapMs: LEAST_GAP_MS };
  await new Promise((resolve) => setTimeout(resolve, Math.max(BURST_MS, gapMs - Math.abs(Date.now() - at))));
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
  awaitingRefresh.delete(query);
  const begun = { at: Date.now(), gapMs };
  refreshes.set(query, begun);
  const isAwaited = query.observers.some(({ options }) => !options.meta?.refreshesByTimer);
  await queryClient.invalidateQueries({
    queryKey: query.queryKey,
    exact: true,
    refetchType: isAwaited ? 'active' : 'none',
  });
  begun.gapMs = Math.min(LONGEST_GAP_MS, Math.max(LEAST_GAP_MS, 3 * (Date.now() - begun.at)));
}

/** Reads again what these events outdate. A change to the organisation can alter what anybody may see. */
export function refresh(events: readonly EventType[]): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const isOutdated = events.some((event) => event === 'org.changed' || query.meta?.events.includes(event));
    if (isOutdated) void refreshSoon(query);
  }
}

export function refreshAll(): void {
  refresh(['org.changed']);
}

export async function dropStoredCache(): Promise<void> {
  isTextVoid = true;
  await persister.removeClient();
}

export function clearCache(): Promise<void> {
  queryClient.clear();
  return dropStoredCache();
}

/** A query's key begins with the id of the member or user who asked. What is left is stored again by itself. */
export async function keepOnlyAnswersTo(askerIds: readonly string[]): Promise<void> {
  const cache = queryClient.getQueryCache();
  const others = cache.findAll({ predicate: ({ queryKey }) => !askerIds.includes(String(queryKey[0])) });
  if (others.length === 0) return;
  for (const query of others) cache.remove(query);
  await dropStoredCache();
}

/** However young an answer is, events were missed while the app was closed or in another organisation. */
export function markCacheStale(): Promise<void> {
  return queryClient.invalidateQueries({ refetchType: 'none' });
}
