import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useServices} from '../services/ServicesProvider';
import {useApi} from './ApiProvider';
import {memoryOnly} from './queryCache';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

const LEDGER_PAGE_SIZE = 20;

export const creditKeys = {
  /** Invalidate this after anything that changes the balance. */
  all: ['credits'],
  balance: queryKeys.balance,
  ledger: ['credits', 'ledger'],
  packs: ['creditPacks'],
  unfinishedPurchases: ['unfinishedPurchases'],
};

/** `data` is {@link import('./schema').components['schemas']['CreditBalance']}. */
export const useBalance = () => {
  const api = useApi();
  return useQuery({
    queryKey: creditKeys.balance,
    queryFn: ({signal}) => api.get('/credits', {signal}),
  });
};

export const useRefreshCredits = () => {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({queryKey: creditKeys.all}),
    [queryClient],
  );
};

export const useLedger = options =>
  usePagedQuery({
    queryKey: creditKeys.ledger,
    path: '/credits/ledger',
    params: {
      limit: LEDGER_PAGE_SIZE,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    ...options,
  });

/** The server's packs that the store sells here, with the store's prices. */
export const usePacks = () => {
  const api = useApi();
  const {billing} = useServices();
  return useQuery({
    ...memoryOnly,
    queryKey: creditKeys.packs,
    queryFn: async ({signal}) => {
      const {packs} = await api.get('/credits/packs', {signal});
      const products = await billing.fetchProducts(
        packs.map(pack => pack.productId),
      );
      return packs.flatMap(pack => {
        const product = products.find(
          item => item.productId === pack.productId,
        );
        return product ? [{...pack, ...product}] : [];
      });
    },
  });
};

export const useRedeemCode = () => {
  const api = useApi();
  const refreshCredits = useRefreshCredits();
  return useMutation({
    mutationFn: code => api.post('/credits/redeem', {code}),
    // A redemption whose response was lost can still have changed the balance.
    onSettled: () => {
      refreshCredits();
    },
  });
};
