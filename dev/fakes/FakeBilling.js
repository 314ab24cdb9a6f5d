import axios from 'axios';

import {AccountServiceError} from '../../tools/services/account/AccountServiceError';

const STORAGE_KEY = 'dev.unfinishedPurchases';

const PRICES = {
  credits_100: 4.99,
  credits_500: 19.99,
  credits_2000: 59.99,
  credits_10000: 199.99,
};

/**
 * Billing without a store. The stand-in server issues its receipts, so they
 * pass through the server's production verifiers.
 */
export class FakeBilling {
  /** @type {'purchased' | 'cancelled' | 'pending' | 'failed'} */
  nextOutcome = 'purchased';
  /** @type {'apple' | 'google'} */
  store = 'apple';
  isAvailable = true;
  pendingOrders = [];
  listeners = new Set();

  constructor({standInsUrl, storage}) {
    this.standInsUrl = standInsUrl;
    this.storage = storage;
  }

  fetchProducts = async productIds => {
    if (!this.isAvailable) {
      throw new AccountServiceError('store_unavailable');
    }
    return productIds.map(productId => ({
      productId,
      price: PRICES[productId],
      displayPrice: `$${PRICES[productId]}`,
    }));
  };

  purchase = async (productId, accountId) => {
    const status = this.nextOutcome;
    if (status === 'failed') {
      throw new AccountServiceError('purchase_failed');
    }
    if (status === 'purchased') {
      return {status, purchase: await this.payOrder({productId, accountId})};
    }
    if (status === 'pending') {
      this.pendingOrders.push({productId, accountId});
    }
    return {status};
  };

  getUnfinishedPurchases = async () =>
    JSON.parse(await this.storage.getItem(STORAGE_KEY)) ?? [];

  finish = async ({receipt}) => {
    const purchases = await this.getUnfinishedPurchases();
    await this.savePurchases(
      purchases.filter(item => item.receipt !== receipt),
    );
  };

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Completes the pending payments, as a parent's approval does. */
  async approvePendingOrders() {
    for (const order of this.pendingOrders.splice(0)) {
      await this.payOrder(order);
    }
    this.listeners.forEach(listener => listener());
  }

  async payOrder({productId, accountId}) {
    const {store} = this;
    const standIn = store === 'apple' ? 'app_store' : 'google_play';
    const {data} = await axios.post(`${this.standInsUrl}/${standIn}/orders`, {
      productId,
      accountId,
    });
    const purchase = {store, productId, receipt: data.receipt};
    await this.savePurchases([
      ...(await this.getUnfinishedPurchases()),
      purchase,
    ]);
    return purchase;
  }

  savePurchases(purchases) {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(purchases));
  }
}
