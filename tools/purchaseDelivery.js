// The store offers an unfinished purchase again, and the server grants it once.
const finishPurchase = (billing, purchase) =>
  billing.finish(purchase).catch(() => {});

/**
 * Has the server grant `purchase`, and only then finishes it with the store.
 * Resolves to the credits added, which is 0 if they were granted before.
 */
export const deliverPurchase = async ({api, billing}, purchase) => {
  const {store, productId, receipt} = purchase;
  try {
    const grant = await api.post('/credits/purchases', {
      store,
      productId,
      receipt,
    });
    await finishPurchase(billing, purchase);
    return grant.credits;
  } catch (error) {
    if (error.code === 'purchase_revoked') {
      await finishPurchase(billing, purchase);
    }
    throw error;
  }
};

// Another user's purchase stays with the store until that user signs in here.
const CODES_WITH_NOTHING_OWED = [
  'purchase_of_another_user',
  'purchase_revoked',
];

/** `undeliveredCount` is how many paid purchases still owe this user credits. */
export const deliverUnfinishedPurchases = async ({api, billing}) => {
  const result = {credits: 0, deliveredCount: 0, undeliveredCount: 0};
  for (const purchase of await billing.getUnfinishedPurchases()) {
    try {
      result.credits += await deliverPurchase({api, billing}, purchase);
      result.deliveredCount += 1;
    } catch (error) {
      if (!CODES_WITH_NOTHING_OWED.includes(error.code)) {
        result.undeliveredCount += 1;
      }
    }
  }
  return result;
};
