import {useMutation, useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useApi} from '../api/ApiProvider';
import {creditKeys, useRefreshCredits} from '../api/credits';
import {memoryOnly} from '../api/queryCache';
import {createRequiredContext} from '../createRequiredContext';
import {deliverPurchase, deliverUnfinishedPurchases} from '../purchaseDelivery';
import {useServices} from '../services/ServicesProvider';
import {useAuth} from './AuthProvider';
import {useToast} from './FeedbackProvider';

const DELIVERY_RETRY_MS = 30_000;

const [PurchasesContext, usePurchases] =
  createRequiredContext('PurchasesProvider');

/**
 * Buys credit packs, and delivers the purchases that the store still holds: at
 * start, on returning to the app, on reconnecting and when the store reports one.
 */
const PurchasesProvider = ({children}) => {
  const {t} = useTranslation('account');
  const {billing, haptics} = useServices();
  const api = useApi();
  const userId = useAuth(state => state.user?.id);
  const refreshCredits = useRefreshCredits();
  const showToast = useToast();
  const [isPaymentPending, setIsPaymentPending] = useState(false);
  const [purchaseError, setPurchaseError] = useState(null);
  const clearPurchaseError = useCallback(() => setPurchaseError(null), []);

  const announceDelivery = credits => {
    setIsPaymentPending(false);
    clearPurchaseError();
    refreshCredits();
    if (credits > 0) {
      haptics.notify('success');
      showToast(t('credits.added', {count: credits}));
    }
  };

  const {data, isFetching, refetch} = useQuery({
    ...memoryOnly,
    queryKey: creditKeys.unfinishedPurchases,
    queryFn: async () => {
      const result = await deliverUnfinishedPurchases({api, billing});
      if (result.deliveredCount > 0) {
        announceDelivery(result.credits);
      }
      return result;
    },
    refetchInterval: query =>
      query.state.data?.undeliveredCount > 0 && DELIVERY_RETRY_MS,
  });

  useEffect(() => billing.subscribe(refetch), [billing, refetch]);

  const purchasing = useMutation({
    mutationFn: async pack => {
      setIsPaymentPending(false);
      clearPurchaseError();
      const {status, purchase} = await billing.purchase(pack.productId, userId);
      if (status === 'pending') {
        setIsPaymentPending(true);
      } else if (status === 'purchased') {
        const credits = await deliverPurchase({api, billing}, purchase);
        // The store's own notification can reach the server before the app does.
        announceDelivery(credits || pack.credits);
      }
    },
    onError: error => {
      setPurchaseError(error);
      return refetch();
    },
  });

  const value = {
    buyPack: purchasing.mutate,
    activeProductId: purchasing.isPending
      ? purchasing.variables.productId
      : null,
    purchaseError,
    clearPurchaseError,
    isPaymentPending,
    hasUndeliveredPurchase: data?.undeliveredCount > 0,
    isDelivering: isFetching,
    retryDelivery: refetch,
  };
  return <PurchasesContext value={value}>{children}</PurchasesContext>;
};

export {usePurchases};
export default PurchasesProvider;
