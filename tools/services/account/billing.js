import * as Iap from 'expo-iap';
import {Platform} from 'react-native';

import {AccountServiceError} from './AccountServiceError';

const OUTCOMES_BY_ERROR_CODE = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
};

const isPaid = transaction => transaction.purchaseState === 'purchased';

// `purchaseToken` is the signed transaction on iOS and the token on Android.
const createPurchase = transaction => ({
  store: transaction.store,
  productId: transaction.productId,
  receipt: transaction.purchaseToken,
  transaction,
});

const createResult = transaction =>
  isPaid(transaction)
    ? {status: 'purchased', purchase: createPurchase(transaction)}
    : {status: 'pending'};

/** @returns {import('./types').Billing} The App Store or Google Play. */
export const createBilling = () => {
  // The store reports the outcome of a request through events.
  let activeRequest = null;
  const listeners = new Set();

  const handleTransaction = transaction => {
    if (activeRequest?.productId === transaction.productId) {
      activeRequest.resolve(createResult(transaction));
    } else if (isPaid(transaction)) {
      listeners.forEach(listener => listener());
    }
  };

  const handleError = error => {
    const status = OUTCOMES_BY_ERROR_CODE[error.code];
    if (status) {
      activeRequest?.resolve({status});
    } else {
      activeRequest?.reject(new AccountServiceError('purchase_failed', error));
    }
  };

  Iap.purchaseUpdatedListener(handleTransaction);
  Iap.purchaseErrorListener(handleError);

  // initConnection returns at once when connected, and reconnects otherwise.
  const callStore = async operation => {
    try {
      await Iap.initConnection();
      return await operation();
    } catch (error) {
      throw new AccountServiceError('store_unavailable', error);
    }
  };

  const requestPurchase = (productId, accountId) =>
    new Promise((resolve, reject) => {
      activeRequest = {productId, resolve, reject};
      Iap.requestPurchase({
        type: 'in-app',
        request: {
          apple: {sku: productId, appAccountToken: accountId},
          google: {skus: [productId], obfuscatedAccountId: accountId},
        },
      }).then(result => {
        // iOS returns an unfinished transaction again, without a second event.
        if (result?.productId === productId) {
          resolve(createResult(result));
        }
      }, handleError);
    });

  return {
    fetchProducts: productIds =>
      callStore(async () => {
        const products = await Iap.fetchProducts({
          skus: productIds,
          type: 'in-app',
        });
        return products.map(({id, price, displayPrice}) => ({
          productId: id,
          price,
          displayPrice,
        }));
      }),

    purchase: async (productId, accountId) => {
      await callStore(() => {});
      return requestPurchase(productId, accountId).finally(() => {
        activeRequest = null;
      });
    },

    getUnfinishedPurchases: () =>
      callStore(async () => {
        // StoreKit leaves consumables out of the available purchases.
        const transactions = await (Platform.OS === 'ios'
          ? Iap.getPendingTransactionsIOS()
          : Iap.getAvailablePurchases());
        return transactions.filter(isPaid).map(createPurchase);
      }),

    finish: ({transaction}) =>
      callStore(() =>
        Iap.finishTransaction({purchase: transaction, isConsumable: true}),
      ),

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
