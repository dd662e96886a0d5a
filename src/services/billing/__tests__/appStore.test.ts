import { createFakeNativeModule, rejectWithCode } from '../../../../test/createFakeNativeModule';
import { createAppStoreClient } from '../createAppStoreClient';
import { createStoreBilling } from '../createStoreBilling';
import { PRODUCT_IDS } from '../StoreClient';

beforeEach(() => jest.useFakeTimers());

const NOW_MS = Date.parse('2027-01-10T00:00:00Z');
const YEARLY = { productId: PRODUCT_IDS.yearly, displayPrice: '19,99 €' };
const TRANSACTION = {
  transactionId: '1',
  productId: PRODUCT_IDS.yearly,
  isCurrentEntitlement: true,
  isFinished: true,
  isIntroOffer: false,
};

function setUp(functions) {
  const module = createFakeNativeModule({
    queryProducts: async () => [YEARLY],
    queryPurchases: async () => [],
    finishPurchase: jest.fn(async () => undefined),
    ...functions,
  });
  return {
    module,
    billing: createStoreBilling(createAppStoreClient(module), { now: () => NOW_MS }),
  };
}

test.each([
  [true, 'P1W', { count: 7, unit: 'day' }],
  [true, 'P1M', { count: 1, unit: 'month' }],
  [false, 'P1W', null],
  [true, undefined, null],
])(
  'eligibility %s and trial %s give %j',
  async (isEligibleForIntroOffer, freeTrialPeriod, trial) => {
    const product = { ...YEARLY, isEligibleForIntroOffer, freeTrialPeriod };
    const { billing } = setUp({ queryProducts: async () => [product] });
    expect(await billing.getProducts()).toEqual([
      { id: PRODUCT_IDS.yearly, kind: 'yearly', displayPrice: '19,99 €', trial },
    ]);
  },
);

test('a subscription in its grace period is Pro although its expiry date has passed', async () => {
  const transaction = { ...TRANSACTION, expiresAtMs: NOW_MS - 1000 };
  const { billing } = setUp({ queryPurchases: async () => [transaction] });
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'pro', kind: 'yearly' });
});

test('lifetime takes precedence over a subscription', async () => {
  const lifetime = { ...TRANSACTION, transactionId: '2', productId: PRODUCT_IDS.lifetime };
  const { billing } = setUp({ queryPurchases: async () => [TRANSACTION, lifetime] });
  expect(await billing.currentEntitlement()).toMatchObject({ kind: 'lifetime', expiresAt: null });
});

test('a refunded transaction grants nothing and is finished', async () => {
  const refunded = { ...TRANSACTION, isCurrentEntitlement: false, isFinished: false };
  const { module, billing } = setUp({ queryPurchases: async () => [refunded] });
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'free' });
  expect(module.finishPurchase).toHaveBeenCalledWith('1');
});

test('an empty cache on an offline device is not an answer', async () => {
  const { billing } = setUp({ queryProducts: rejectWithCode('networkError') });
  await expect(billing.currentEntitlement()).rejects.toMatchObject({ failure: 'offline' });
});

test('restoring offline fails as offline, although StoreKit would report a cancellation', async () => {
  const { billing } = setUp({
    queryProducts: rejectWithCode('networkError'),
    syncPurchases: rejectWithCode('userCancelled'),
  });
  await expect(billing.restore()).rejects.toMatchObject({ failure: 'offline' });
});

test('an empty product list is a refusal', async () => {
  const { billing } = setUp({ queryProducts: async () => [] });
  await expect(billing.getProducts()).rejects.toMatchObject({ failure: 'refused' });
});

test.each([
  ['pending', 'pending'],
  ['cancelled', 'cancelled'],
  ['unverified', 'refused'],
])('the purchase result %s fails as %s', async (result, failure) => {
  const { billing } = setUp({ launchPurchase: async () => result });
  await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toMatchObject({ failure });
});
