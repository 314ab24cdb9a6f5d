import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useServices} from '../services/ServicesProvider';
import {useAuth} from '../stores/AuthProvider';
import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';

/** The social sign-in providers that the server is configured for. */
export const useProviders = () => {
  const api = useApi();
  return useQuery({
    ...memoryOnly,
    queryKey: ['signInProviders'],
    queryFn: ({signal}) => api.get('/auth/providers', {signal}),
    select: data => data.providers,
  });
};

const useAuthenticate = () => {
  const api = useApi();
  const signIn = useAuth(state => state.signIn);
  const {i18n} = useTranslation();
  return async (path, body) =>
    signIn(await api.post(path, {...body, language: i18n.language}));
};

export const useEmailSignIn = () => {
  const authenticate = useAuthenticate();
  return useMutation({
    mutationFn: ({isNewAccount, ...fields}) =>
      authenticate(isNewAccount ? '/auth/register' : '/auth/login', fields),
  });
};

export const useSocialSignIn = () => {
  const {socialSignIn} = useServices();
  const authenticate = useAuthenticate();
  return useMutation({
    mutationFn: async provider => {
      const authorization = await socialSignIn.authorize(provider);
      if (authorization) {
        await authenticate('/auth/login', authorization);
      }
    },
  });
};

export const useRequestPasswordReset = () => {
  const api = useApi();
  return useMutation({
    mutationFn: email => api.post('/auth/password-reset', {email}),
  });
};

/** Returns a function that signs out at once, also with no network. */
export const useSignOut = () => {
  const api = useApi();
  const signOut = useAuth(state => state.signOut);
  return () => {
    // If this fails, the token is still erased here and expires on the server.
    api.post('/auth/logout').catch(() => {});
    return signOut();
  };
};

/** Refreshes the user in the auth store, which is where screens read it. */
export const useProfileRefresh = () => {
  const api = useApi();
  const updateUser = useAuth(state => state.updateUser);
  return useQuery({
    ...memoryOnly,
    queryKey: ['profile'],
    queryFn: async ({signal}) => {
      const user = await api.get('/users/me', {signal});
      await updateUser(user);
      return user;
    },
  });
};

export const useUpdateProfile = () => {
  const api = useApi();
  const updateUser = useAuth(state => state.updateUser);
  return useMutation({
    mutationFn: changes => api.put('/users/me', changes),
    onSuccess: updateUser,
  });
};

export const useResendVerification = () => {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post('/users/me/verification-mail'),
  });
};

export const useChangePassword = () => {
  const api = useApi();
  const signIn = useAuth(state => state.signIn);
  return useMutation({
    mutationFn: passwords => api.put('/users/me/password', passwords),
    // The change revokes every token and returns a new one for this device.
    onSuccess: signIn,
  });
};

export const useDeleteAccount = () => {
  const api = useApi();
  const signOut = useAuth(state => state.signOut);
  return useMutation({
    mutationFn: fields => api.post('/users/me/delete', fields),
    onSuccess: () => signOut({reason: 'deleted'}),
  });
};
