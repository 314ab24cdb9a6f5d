import {createHash} from 'node:crypto';
import {AppState, Linking, Platform} from 'react-native';

import {createBilling} from '../../tools/services/account/billing';
import {createSocialSignIn} from '../../tools/services/account/socialSignIn';
import {expoModules} from './nativeModules';

const {ExpoIap, ExpoWebBrowser} = expoModules;

describe('billing', () => {
  const store = Platform.select({android: 'google', ios: 'apple'});
  const transaction = {
    id: 'transaction-1',
    isAutoRenewing: false,
    productId: 'credits_100',
    purchaseState: 'purchased',
    purchaseToken: 'receipt',
    quantity: 1,
    store,
    transactionDate: 1,
    transactionId: 'transaction-1',
  };

  const buyPack = (eventName, body) => {
    ExpoIap.requestPurchase.mockImplementation(async () =>
      ExpoIap.emit(eventName, body),
    );
    return createBilling().purchase('credits_100', 'user-id');
  };

  it('lists products with the prices of the store', async () => {
    ExpoIap.fetchProducts.mockResolvedValue([
      {
        id: 'credits_100',
        platform: Platform.OS,
        price: 4.99,
        displayPrice: '$4.99',
      },
    ]);

    expect(await createBilling().fetchProducts(['credits_100'])).toEqual([
      {productId: 'credits_100', price: 4.99, displayPrice: '$4.99'},
    ]);
  });

  it('resolves a purchase to its receipt', async () => {
    const {purchase} = await buyPack('purchase-updated', transaction);

    expect(purchase).toMatchObject({store, receipt: 'receipt'});
  });

  it('reports that the user closed the payment sheet', async () => {
    expect(await buyPack('purchase-error', {code: 'user-cancelled'})).toEqual({
      status: 'cancelled',
    });
  });

  it('finishes a recovered purchase as a consumable', async () => {
    const [listTransactions, finishTransaction, ...expectedArguments] =
      Platform.select({
        android: [
          ExpoIap.getAvailableItems,
          ExpoIap.consumePurchaseAndroid,
          'receipt',
        ],
        ios: [
          ExpoIap.getPendingTransactionsIOS,
          ExpoIap.finishTransaction,
          transaction,
          true,
        ],
      });
    listTransactions.mockResolvedValue([transaction]);
    const billing = createBilling();

    const [purchase] = await billing.getUnfinishedPurchases();
    await billing.finish(purchase);

    expect(finishTransaction).toHaveBeenCalledWith(...expectedArguments);
  });
});

describe('social sign-in', () => {
  /** iOS returns the redirect from its session; Android receives it as a deep link. */
  const signIn = async redirectQuery => {
    let requestParameters;
    const createRedirect = authorizationUrl => {
      requestParameters = new URL(authorizationUrl).searchParams;
      return {
        url: `shutterbeam://sign-in?${redirectQuery}&state=${requestParameters.get('state')}`,
      };
    };
    ExpoWebBrowser.openAuthSessionAsync.mockImplementation(async url => ({
      type: 'success',
      ...createRedirect(url),
    }));
    ExpoWebBrowser.openBrowserAsync.mockImplementation(async url => {
      await new Promise(setImmediate);
      const [, handleDeepLink] = Linking.addEventListener.mock.lastCall;
      handleDeepLink(createRedirect(url));
      const [, handleAppState] = AppState.addEventListener.mock.lastCall;
      setImmediate(handleAppState, 'active');
      return {type: 'opened'};
    });
    const result = await createSocialSignIn(
      'https://api.example.com',
    ).authorize('google');
    await new Promise(setImmediate);
    return {result, requestParameters};
  };

  it('returns the code with the verifier of its challenge', async () => {
    const {result, requestParameters} = await signIn('code=abc');

    expect(result.code).toBe('abc');
    expect(requestParameters.get('code_challenge')).toBe(
      createHash('sha256').update(result.codeVerifier).digest('base64url'),
    );
  });

  it('returns null when the user declines at the provider', async () => {
    expect((await signIn('error=access_denied')).result).toBeNull();
  });
});
