/** @returns {import('../../modules/camera-link/src/platformTypes').KeyValueStorage} */
export const createMemoryStorage = () => {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
  };
};
