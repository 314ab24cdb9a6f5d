/**
 * @typedef {object} Product
 * @property {string} productId
 * @property {string} displayPrice Formatted by the store, in its currency.
 * @property {number | null} price
 *
 * @typedef {object} Purchase A paid transaction.
 * @property {'apple' | 'google'} store
 * @property {string} productId
 * @property {string} receipt What the server verifies.
 *
 * @typedef {{status: 'purchased', purchase: Purchase}
 *   | {status: 'pending' | 'cancelled'}} PurchaseResult
 *
 * @typedef {object} Billing Its methods reject with an AccountServiceError
 *   whose code is `store_unavailable` or `purchase_failed`.
 * @property {(productIds: string[]) => Promise<Product[]>} fetchProducts
 * @property {(productId: string, accountId: string) => Promise<PurchaseResult>}
 *   purchase Shows the payment sheet. `accountId` binds the receipt to a user.
 * @property {() => Promise<Purchase[]>} getUnfinishedPurchases
 * @property {(purchase: Purchase) => Promise<void>} finish Call it only after
 *   the server granted the credits: until then the store keeps the purchase.
 * @property {(listener: () => void) => () => void} subscribe Reports that a
 *   payment completed outside `purchase`, as a pending one does.
 *
 * @typedef {object} SocialSignIn
 * @property {(provider: string) => Promise<{code: string, codeVerifier: string}
 *   | null>} authorize Resolves to null when the user cancels.
 *
 * @typedef {object} CrashReporter
 * @property {(userId?: string) => void} setUser
 * @property {(error: Error) => void} report
 */

export {};
