import { createOnlineBilling } from "@/services/billing/online-billing"
import { createPlayBilling } from "@/services/billing/play-billing"
import { createStoreKitBilling } from "@/services/billing/storekit-billing"

// Fakes of modules/store-billing. They follow its types.ts and were not recorded from a store.

const MONTHLY_ID = "bakhiya_pro_monthly"
const YEARLY_ID = "bakhiya_pro_yearly"

function createEmitter() {
  const listeners = new Set()
  return {
    addListener(_eventName, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitEvent: (payload) => listeners.forEach((listener) => listener(payload)),
  }
}

function createFakeNetwork() {
  const { addListener, emitEvent } = createEmitter()
  let state = { isInternetReachable: true }
  return {
    getNetworkStateAsync: async () => state,
    addNetworkStateListener: (listener) => addListener("change", listener),
    setReachable(isInternetReachable) {
      state = { isInternetReachable }
      emitEvent(state)
    },
  }
}

export function buildPlayResult(overrides = {}) {
  return { responseCode: 0, debugMessage: "", products: [], purchases: [], ...overrides }
}

export function buildPlayOffer({ price = 600, ...overrides } = {}) {
  const phase = {
    formattedPrice: `Rs ${price}`,
    priceAmountMicros: price * 1e6,
    isInfiniteRecurring: true,
  }
  return { offerId: null, offerToken: `offer-${price}`, phases: [phase], ...overrides }
}

/** A monthly subscription that next renews on 1 February 2027. */
export function buildPlayPurchase(overrides = {}) {
  return {
    productIds: [MONTHLY_ID],
    purchaseToken: "token-1",
    purchaseTime: Date.parse("2026-11-01T06:00:00.000Z"),
    state: "purchased",
    isAcknowledged: true,
    isSuspended: false,
    ...overrides,
  }
}

/** Returns the real Android adapter over a fake module whose account owns `purchases`. */
export function createPlayFixture(purchases = []) {
  const products = [
    { productId: MONTHLY_ID, offers: [buildPlayOffer({ price: 600 })] },
    { productId: YEARLY_ID, offers: [buildPlayOffer({ price: 4800 })] },
  ]
  const play = {
    ...createEmitter(),
    purchases,
    startConnection: jest.fn(async () => buildPlayResult()),
    queryProducts: jest.fn(async (productIds) =>
      buildPlayResult({
        products: products.filter(({ productId }) => productIds.includes(productId)),
      }),
    ),
    queryPurchases: jest.fn(async () => buildPlayResult({ purchases: play.purchases })),
    launchPurchase: jest.fn(async (productId) => {
      play.purchases = [
        buildPlayPurchase({
          productIds: [productId],
          purchaseTime: Date.now(),
          isAcknowledged: false,
        }),
      ]
      return buildPlayResult({ purchases: play.purchases, isLaunched: true })
    }),
    acknowledgePurchase: jest.fn(async (token) => {
      play.purchases = play.purchases.map((purchase) =>
        purchase.purchaseToken === token ? { ...purchase, isAcknowledged: true } : purchase,
      )
      return buildPlayResult()
    }),
  }
  const network = createFakeNetwork()
  return { play, network, billing: createOnlineBilling(createPlayBilling(play), network) }
}

/** A monthly subscription that expires on 1 February 2027. */
export function buildTransaction(overrides = {}) {
  return {
    productId: MONTHLY_ID,
    isVerified: true,
    isUpgraded: false,
    groupId: "group-1",
    expirationTime: Date.parse("2027-02-01T06:00:00.000Z"),
    ...overrides,
  }
}

/** Returns the real iOS adapter over a fake module whose account is entitled to `transactions`. */
export function createStoreKitFixture(transactions = []) {
  const storeKit = {
    ...createEmitter(),
    transactions,
    canMakePayments: jest.fn(async () => true),
    getProducts: jest.fn(async () => [
      { productId: MONTHLY_ID, displayPrice: "$2.01", price: 2.01 },
      { productId: YEARLY_ID, displayPrice: "$19.99", price: 19.99 },
    ]),
    purchaseProduct: jest.fn(async (productId) => {
      const transaction = buildTransaction({ productId })
      storeKit.transactions = [transaction]
      return { status: "success", transaction }
    }),
    finishTransactions: jest.fn(async () => {}),
    getCurrentEntitlements: jest.fn(async () => storeKit.transactions),
    getLatestTransactions: jest.fn(async () => storeKit.transactions),
    getSubscriptionStatuses: jest.fn(async () => []),
    syncTransactions: jest.fn(async () => {}),
  }
  const network = createFakeNetwork()
  return {
    storeKit,
    network,
    billing: createOnlineBilling(createStoreKitBilling(storeKit), network),
  }
}
