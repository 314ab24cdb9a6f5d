import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';

/** Query options for data that must not be written to storage, as photo pages. */
export const memoryOnly = {meta: {isMemoryOnly: true}, gcTime: 5 * 60_000};

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // A call fails at once while offline, so that the screen can offer Retry.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

// The data of a query whose refetch failed is stored without the failure.
const serializeCache = cache =>
  JSON.stringify({
    ...cache,
    clientState: {
      mutations: [],
      queries: cache.clientState.queries.map(query => ({
        ...query,
        state: {
          ...query.state,
          status: 'success',
          error: null,
          fetchFailureReason: null,
        },
      })),
    },
  });

export const getCacheKey = userId => `queryCache.${userId}`;

export const createPersistOptions = ({storage, userId, isSignedIn}) => ({
  persister: createAsyncStoragePersister({
    key: getCacheKey(userId),
    serialize: serializeCache,
    storage: {
      getItem: key => storage.getItem(key),
      // Writes are throttled, so one can be due after sign-out erased the cache.
      setItem: async (key, value) => {
        if (isSignedIn()) {
          await storage.setItem(key, value);
        }
      },
      removeItem: key => storage.removeItem(key),
    },
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: query =>
      query.state.data !== undefined && !query.meta?.isMemoryOnly,
  },
});
