import * as Iap from 'expo-iap';
import {Platform} from 'react-native';

import {createBilling} from '../../tools/services/account/billing';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('expo-iap', () => ({
  ErrorCode: {
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const transaction = {
  store: 'apple',
  productId: 'credits_100',
  purchaseState: 'purchased',
  purchaseToken: 'signed-transaction',
};

const emitTransaction = changes =>
  Iap.purchaseUpdatedListener.mock.lastCall[0]({...transaction, ...changes});
const emitError = code => Iap.purchaseErrorListener.mock.lastCall[0]({code});

/** Buys a pack from a store that answers by calling `respond`. */
const buyPack = respond => {
  Iap.requestPurchase.mockImplementation(async () => respond());
  return createBilling().purchase('credits_100', 'user-id');
};

beforeEach(() => {
  jest.resetAllMocks();
});

describe('purchase', () => {
  it('resolves to the receipt, and leaves the transaction unfinished', async () => {
    const {purchase} = await buyPack(emitTransaction);

    expect(purchase.receipt).toBe('signed-transaction');
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('resolves to a transaction that iOS returns without an event', async () => {
    const {status} = await buyPack(() => transaction);

    expect(status).toBe('purchased');
  });

  it('binds the transaction to the user in both stores', async () => {
    await buyPack(emitTransaction);

    expect(Iap.requestPurchase.mock.lastCall[0].request).toEqual({
      apple: {sku: 'credits_100', appAccountToken: 'user-id'},
      google: {skus: ['credits_100'], obfuscatedAccountId: 'user-id'},
    });
  });

  it.each([
    ['cancelled', () => emitError('user-cancelled')],
    ['cancelled', () => Promise.reject({code: 'user-cancelled'})],
    ['pending', () => emitError('deferred-payment')],
    ['pending', () => emitTransaction({purchaseState: 'pending'})],
  ])('resolves to %s (case %#)', async (status, respond) => {
    expect(await buyPack(respond)).toEqual({status});
  });

  it('rejects with purchase_failed on any other store error', async () => {
    await expect(
      buyPack(() => emitError('network-error')),
    ).rejects.toMatchObject({
      code: 'purchase_failed',
    });
  });
});

it('tells subscribers of a payment that completes outside a purchase', () => {
  const listener = jest.fn();
  createBilling().subscribe(listener);

  emitTransaction();

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['ios', Iap.getPendingTransactionsIOS],
  ['android', Iap.getAvailablePurchases],
])(
  'lists only paid unfinished purchases on %s',
  async (platform, listTransactions) => {
    Platform.OS = platform;
    listTransactions.mockResolvedValue([
      transaction,
      {...transaction, purchaseState: 'pending', purchaseToken: 'unpaid'},
    ]);

    const purchases = await createBilling().getUnfinishedPurchases();

    expect(purchases.map(({receipt}) => receipt)).toEqual([
      'signed-transaction',
    ]);
  },
);

it('finishes a purchase as a consumable', async () => {
  await createBilling().finish({transaction});

  expect(Iap.finishTransaction).toHaveBeenCalledWith({
    purchase: transaction,
    isConsumable: true,
  });
});

it('rejects with store_unavailable when it cannot connect', async () => {
  Iap.initConnection.mockRejectedValue(new Error('Billing is unavailable'));

  await expect(
    createBilling().fetchProducts(['credits_100']),
  ).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});
