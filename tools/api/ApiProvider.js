import {focusManager, onlineManager} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {createRequiredContext} from '../createRequiredContext';
import {useServices} from '../services/ServicesProvider';
import {useAuthStore, useSignOutListener} from '../stores/AuthProvider';
import {createApiClient} from './client';
import {
  createPersistOptions,
  createQueryClient,
  getCacheKey,
} from './queryCache';

const [ApiContext, useApi] = createRequiredContext('ApiProvider');

const subscribeToFocus = setFocused => {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
};

/** Provides the API client and query cache of `userId`; key it by that id. */
const ApiProvider = ({userId, children}) => {
  const {apiBaseUrl, imageCache, network, storage} = useServices();
  const authStore = useAuthStore();
  const [api] = useState(() =>
    createApiClient({baseUrl: apiBaseUrl, authStore, userId}),
  );
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions({
      storage,
      userId,
      isSignedIn: () => api.getHeaders().Authorization !== undefined,
    }),
  );

  useEffect(() => {
    focusManager.setEventListener(subscribeToFocus);
    onlineManager.setOnline(network.isOnline());
    onlineManager.setEventListener(network.subscribe);
  }, [network]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  useSignOutListener(() => storage.removeItem(getCacheKey(userId)));
  useSignOutListener(() => imageCache.clear());

  return (
    <ApiContext value={api}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </ApiContext>
  );
};

export {useApi};
export default ApiProvider;
