import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, partialMatchKey, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/lib/core/services/storage';

import { getRetryDelayMs, hasErrorCode, isTransientError } from './errors';
import type { PostPages } from './postPages';

/** Outside the record store's key prefix. */
const STORAGE_KEY = 'community/cache';
/** A cache stored under another version is discarded. Change it with the shape of `Post`. */
const CACHE_VERSION = '1';
const STORED_PAGE_COUNT = 2;
const STORED_THREAD_COUNT = 20;
const THREAD_GC_TIME_MS = 24 * 60 * 60_000;
const RETRY_COUNT = 2;
const FAILED_QUERY_REFETCH_INTERVAL_MS = 30_000;

export const queryKeys = {
  handle: ['handle'],
  identityDeletion: ['identityDeletion'],
  mutes: ['mutes'],
  /** The prefix of every query whose data is `PostPages`. */
  posts: ['posts'],
  feed: ['posts', 'feed'],
  threads: ['posts', 'thread'],
  thread: (postId: string) => ['posts', 'thread', postId],
};

const PERMANENT_QUERY_KEYS = [queryKeys.feed, queryKeys.mutes];
const STORED_QUERY_KEYS = [...PERMANENT_QUERY_KEYS, queryKeys.threads];

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // A read that got 401 succeeds without the dropped token.
        retry: (failureCount, error) =>
          failureCount < RETRY_COUNT &&
          (isTransientError(error) || hasErrorCode(error, 'not_authenticated')),
        retryDelay: getRetryDelayMs,
        refetchInterval: ({ state }) =>
          state.status === 'error' && FAILED_QUERY_REFETCH_INTERVAL_MS,
      },
      // A write fails while offline, and is not sent later without the user.
      mutations: { networkMode: 'always' },
    },
  });
  for (const key of PERMANENT_QUERY_KEYS) queryClient.setQueryDefaults(key, { gcTime: Infinity });
  queryClient.setQueryDefaults(queryKeys.threads, { gcTime: THREAD_GC_TIME_MS });
  return queryClient;
}

function keepFirstPages({ pages, pageParams }: PostPages): PostPages {
  return {
    pages: pages.slice(0, STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, STORED_PAGE_COUNT),
  };
}

function omitOldThreads(queries: DehydratedState['queries']): DehydratedState['queries'] {
  const oldThreads = queries
    .filter(({ queryKey }) => partialMatchKey(queryKey, queryKeys.threads))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(STORED_THREAD_COUNT);
  return queries.filter((query) => !oldThreads.includes(query));
}

/** Stores the last data of each query, without a later failure. An empty cache gives ''. */
function serializeCache(cache: PersistedClient): string {
  const queries = omitOldThreads(cache.clientState.queries).map((query) => {
    const { data } = query.state;
    const storedData = Array.isArray(data) ? data : keepFirstPages(data as PostPages);
    return {
      ...query,
      state: { ...query.state, data: storedData, status: 'success', error: null },
    };
  });
  if (queries.length === 0) return '';
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      serialize: serializeCache,
      storage: {
        getItem: (key) => storage.getItem(key),
        setItem: (key, text) => (text ? storage.setItem(key, text) : storage.removeItem(key)),
        removeItem: (key) => storage.removeItem(key),
      },
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined &&
        STORED_QUERY_KEYS.some((queryKey) => partialMatchKey(query.queryKey, queryKey)),
    },
  };
}
