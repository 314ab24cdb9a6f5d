import {createContext, useContext} from 'react';

/** Returns a context and a hook that throws when `providerName` is not above it. */
export const createRequiredContext = providerName => {
  const Context = createContext(null);
  const useRequiredContext = () => {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`This hook must be called below ${providerName}.`);
    }
    return value;
  };
  return [Context, useRequiredContext];
};
