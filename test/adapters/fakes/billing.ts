import { addSystemListener, IS_IOS, systemEvents } from './system';

export const appStore = {};

export function resetAppStore() {
  /** `paymentOutcome` is `purchased`, `pending` or `cancelled`. */
  Object.assign(appStore, { paymentOutcome: 'purchased', orders: [] });
}

function createPurchase({ token, productId, state, isFinished }) {
  const purchase = {
    id: token,
    productId,
    purchaseToken: token,
    purchaseState: state,
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: false,
  };
  return IS_IOS
    ? { ...purchase, store: 'apple', transactionId: token }
    : { ...purchase, store: 'google', isAcknowledgedAndroid: isFinished };
}

/** StoreKit has no transaction for a payment that awaits approval. */
const listOrders = () => appStore.orders.filter(({ state }) => !IS_IOS || state === 'purchased');
const finishOrder = async (token) => void (appStore.orders.find((order) => order.token === token).isFinished = true);

/** expo-iap reports a failure both as an event and as a rejection. */
function failPayment(code) {
  systemEvents.emit('purchase-error', { code, message: code });
  throw Object.assign(new Error(code), { code });
}

export function approveOrder(order) {
  order.state = 'purchased';
  systemEvents.emit('purchase-updated', createPurchase(order));
}

export const billingModule = {
  addListener: addSystemListener,
  initConnection: async () => true,
  syncIOS: async () => true,
  fetchProducts: async (request, androidSkus) =>
    (androidSkus ?? request.skus).map((id) => ({
      id,
      platform: IS_IOS ? 'ios' : 'android',
      type: 'in-app',
      displayPrice: '2,29 €',
    })),
  getAvailableItems: async () => listOrders().map(createPurchase),
  getPendingTransactionsIOS: async () =>
    listOrders()
      .filter((order) => !order.isFinished)
      .map(createPurchase),
  finishTransaction: ({ id }) => finishOrder(id),
  acknowledgePurchaseAndroid: finishOrder,

  async requestPurchase(parameters) {
    const apple = parameters.request?.apple;
    const [productId, accountId] = IS_IOS
      ? [apple.sku, apple.appAccountToken]
      : [parameters.skus[0], parameters.obfuscatedAccountId];
    const state = appStore.paymentOutcome;
    if (state === 'cancelled') failPayment('user-cancelled');
    const order = { token: crypto.randomUUID(), productId, accountId, state, isFinished: false };
    appStore.orders.push(order);
    if (IS_IOS && state === 'pending') failPayment('deferred-payment');
    systemEvents.emit('purchase-updated', createPurchase(order));
    return IS_IOS ? createPurchase(order) : [createPurchase(order)];
  },
};
