/**
 * One user's FTP passwords, in secure storage. Secure storage cannot list its
 * keys, so each also exists in `storage`, without its value.
 */
export const createPasswordStore = ({secureStorage, storage, userId}) => {
  const keyPrefix = `ftpPassword.${userId}.`;

  const listEventIds = async () =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));

  const removePassword = async eventId => {
    await secureStorage.removeItem(keyPrefix + eventId);
    await storage.removeItem(keyPrefix + eventId);
  };

  const removePasswords = eventIds => Promise.all(eventIds.map(removePassword));

  return {
    listEventIds,
    removePassword,
    removePasswords,
    removeAllPasswords: async () => removePasswords(await listEventIds()),

    savePassword: async ({eventId, id, passwordVersion, password}) => {
      await storage.setItem(keyPrefix + eventId, 'stored');
      await secureStorage.setItem(
        keyPrefix + eventId,
        JSON.stringify({id, passwordVersion, password}),
      );
    },

    /** Resolves to null if the stored password is not `credential`'s current one. */
    readPassword: async ({eventId, id, passwordVersion}) => {
      const stored = JSON.parse(
        await secureStorage.getItem(keyPrefix + eventId),
      );
      const isCurrent =
        stored?.id === id && stored.passwordVersion === passwordVersion;
      return isCurrent ? stored.password : null;
    },
  };
};
