import {createStore} from 'zustand/vanilla';

export const TOKEN_KEY = 'auth.token';
export const USER_KEY = 'auth.user';

const SIGNED_OUT = {status: 'signedOut', token: null, user: null};

/**
 * Holds the sign-in state. The user is stored beside the token, so the app
 * opens signed in without a network.
 */
export const createAuthStore = ({secureStorage, storage}) => {
  const signOutListeners = new Set();

  return createStore((set, get) => {
    const endSession = async reason => {
      const {user} = get();
      const results = [...signOutListeners].map(async listener =>
        listener({user, reason}),
      );
      set({...SIGNED_OUT, signOutReason: reason});
      await Promise.allSettled([
        ...results,
        secureStorage.removeItem(TOKEN_KEY),
        storage.removeItem(USER_KEY),
      ]);
    };

    return {
      /** @type {'loading' | 'signedOut' | 'signedIn'} */
      status: 'loading',
      token: null,
      user: null,
      /** @type {null | 'requested' | 'expired' | 'deleted'} */
      signOutReason: null,

      restoreSession: async () => {
        try {
          const token = await secureStorage.getItem(TOKEN_KEY);
          const user = JSON.parse(await storage.getItem(USER_KEY));
          set(token && user ? {status: 'signedIn', token, user} : SIGNED_OUT);
        } catch {
          // Android cannot decrypt secure storage that a backup restored.
          set(SIGNED_OUT);
        }
      },

      signIn: async ({token, user}) => {
        await secureStorage.setItem(TOKEN_KEY, token);
        await storage.setItem(USER_KEY, JSON.stringify(user));
        set({status: 'signedIn', token, user, signOutReason: null});
      },

      signOut: ({reason = 'requested'} = {}) => endSession(reason),

      expireSession: () => endSession('expired'),

      replaceToken: async token => {
        set({token});
        await secureStorage.setItem(TOKEN_KEY, token);
      },

      updateUser: async user => {
        if (get().user?.id === user.id) {
          set({user});
          await storage.setItem(USER_KEY, JSON.stringify(user));
        }
      },

      addSignOutListener: listener => {
        signOutListeners.add(listener);
        return () => signOutListeners.delete(listener);
      },
    };
  });
};
