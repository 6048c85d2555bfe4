import * as store from 'expo-iap';

const { billing } = jest.requireActual('@/services/billing');

// Built from expo-iap's types. It shows how each outcome is handled, not that StoreKit gives it so.
jest.mock('expo-iap', () => {
  const listeners = { purchase: new Set(), error: new Set() };
  const listen = (kind) => (listener) => {
    listeners[kind].add(listener);
    return { remove: () => listeners[kind].delete(listener) };
  };
  return {
    emit: (kind, value) => [...listeners[kind]].forEach((listener) => listener(value)),
    ErrorCode: { UserCancelled: 'user-cancelled', DeferredPayment: 'deferred-payment' },
    purchaseUpdatedListener: listen('purchase'),
    purchaseErrorListener: listen('error'),
    initConnection: async () => true,
    restorePurchases: jest.fn(),
    fetchProducts: jest.fn(),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(async () => undefined),
    getAvailablePurchases: jest.fn(),
  };
});

const { emit } = jest.requireMock('expo-iap');
const NOW = Date.parse('2027-01-06T14:22Z');
const sku = (product) => `${require('@/constants/appleIds.json').bundleId}.pro.${product}`;
const bought = (product, fields) => ({ productId: sku(product), purchaseState: 'purchased', ...fields });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  store.getAvailablePurchases.mockResolvedValue([]);
});

test('the products come in the paywall’s order at the store’s prices, and none is an error', async () => {
  store.fetchProducts.mockResolvedValueOnce(
    ['annual', 'lifetime'].map((id) => ({ id: sku(id), title: id, displayPrice: '9,99 €' })),
  );
  expect(await billing.products()).toMatchObject([{ id: 'lifetime', price: '9,99 €' }, { id: 'annual' }]);
  store.fetchProducts.mockResolvedValueOnce([]);
  await expect(billing.products()).rejects.toThrow('noProducts');
});

test('a purchase grants Pro whether it comes by the listener or the promise, and is finished', async () => {
  const purchase = bought('monthly', { expirationDateIOS: NOW + 5000.4 });
  const stop = billing.watch(() => undefined);
  store.requestPurchase.mockImplementationOnce(async () => void setTimeout(() => emit('purchase', purchase)));
  const outcome = billing.purchase('monthly');
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({ isPro: true, product: 'monthly', expiresAt: NOW + 5000 });
  expect(store.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  stop();

  store.requestPurchase.mockResolvedValueOnce(bought('lifetime'));
  expect(await billing.purchase('lifetime')).toMatchObject({ isPro: true, product: 'lifetime' });
  expect(store.requestPurchase.mock.calls.map(([{ type }]) => type)).toEqual(['subs', 'in-app']);
});

test('a cancelled or pending purchase is no error, and any other is', async () => {
  store.requestPurchase.mockRejectedValueOnce({ code: 'user-cancelled' });
  expect(await billing.purchase('annual')).toBe('cancelled');
  store.requestPurchase.mockImplementationOnce(async () => emit('error', { code: 'deferred-payment' }));
  expect(await billing.purchase('annual')).toBe('pending');
  store.requestPurchase.mockRejectedValueOnce({ code: 'network-error', message: 'No connection' });
  await expect(billing.purchase('annual')).rejects.toMatchObject({ message: 'No connection' });
});

test.each([
  ['nothing', [], { isPro: false }],
  ['a refunded purchase', [bought('lifetime', { revocationDateIOS: NOW })], { isPro: false }],
  [
    'lifetime beside a subscription',
    [bought('annual', { expirationDateIOS: NOW + 1 }), bought('lifetime')],
    { product: 'lifetime' },
  ],
  [
    'a subscription in its grace period',
    [bought('annual', { expirationDateIOS: NOW - 1 })],
    { expiresAt: NOW + 86_400_000 },
  ],
])('restoring %s', async (_name, purchases, entitlement) => {
  store.getAvailablePurchases.mockResolvedValue(purchases);
  expect(await billing.restore()).toMatchObject(entitlement);
});
