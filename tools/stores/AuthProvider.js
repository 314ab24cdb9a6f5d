import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';

import {createRequiredContext} from '../createRequiredContext';
import {useServices} from '../services/ServicesProvider';
import {createAuthStore} from './authStore';

const [AuthContext, useAuthStore] = createRequiredContext('AuthProvider');

/** Renders its children once the stored session has been read. */
const AuthProvider = ({children}) => {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services));
  const isLoading = useStore(store, state => state.status === 'loading');

  useEffect(() => {
    store.getState().restoreSession();
  }, [store]);

  return <AuthContext value={store}>{!isLoading && children}</AuthContext>;
};

export const useAuth = selector => useStore(useAuthStore(), selector);

/** Calls `listener({user, reason})` just before the token is dropped. */
export const useSignOutListener = listener => {
  const addSignOutListener = useAuth(state => state.addSignOutListener);
  const handleSignOut = useEffectEvent(listener);
  useEffect(
    () => addSignOutListener(details => handleSignOut(details)),
    [addSignOutListener],
  );
};

export {useAuthStore};
export default AuthProvider;
