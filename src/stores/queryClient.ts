import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';

import { isApiError } from '@/api/errors';
import type { KeyValueStorage } from '@/services/types';

/** Increment when cached data keeps its schema but changes its meaning. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 60 * 24 * 60 * 60 * 1000;
const CACHE_KEY_PREFIX = 'query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Persists the query's data on the device, and validates it on read. */
      cacheSchema?: ZodType;
    };
  }
}

function createPersister(storage: KeyValueStorage, schema: ZodType = z.unknown()) {
  return createQueryPersister({
    storage: {
      ...storage,
      entries: async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_KEY_PREFIX));
        return Promise.all(keys.map(async (key) => [key, (await storage.getItem(key)) ?? '']));
      },
    },
    prefix: CACHE_KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    refetchOnRestore: 'always',
    deserialize: (text) => {
      const query: PersistedQuery = JSON.parse(text);
      schema.parse(query.state.data);
      return query;
    },
  });
}

/** Creates a query client whose cache is persisted in `storage`, one key per query. */
export function createQueryClient(storage: KeyValueStorage): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // A request without a connection fails at once instead of pausing, so screens can say so.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        persister: (queryFn, context, query) => {
          const schema = query.meta?.cacheSchema;
          return schema
            ? createPersister(storage, schema).persisterFn(queryFn, context, query)
            : queryFn(context);
        },
      },
      mutations: { networkMode: 'always' },
    },
  });

  const persister = createPersister(storage);
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') {
      return;
    }
    const { action, query } = event;
    // A failed cache write loses nothing: the server holds the data.
    if (action.type === 'success' && action.manual) {
      persister.persistQuery(query).catch(console.warn);
    } else if (action.type === 'error' && isApiError(action.error, 'notFound')) {
      storage.removeItem(`${CACHE_KEY_PREFIX}-${query.queryHash}`).catch(console.warn);
    }
  });
  return queryClient;
}

export function removeExpiredQueries(storage: KeyValueStorage): Promise<void> {
  return createPersister(storage).persisterGc();
}
