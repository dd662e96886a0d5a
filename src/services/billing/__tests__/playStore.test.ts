import { createFakeNativeModule, rejectWithCode } from '../../../../test/createFakeNativeModule';
import { createPlayStoreClient } from '../createPlayStoreClient';
import { createStoreBilling } from '../createStoreBilling';
import { PRODUCT_IDS } from '../StoreClient';

beforeEach(() => jest.useFakeTimers());

const YEAR = { formattedPrice: '$19.99', priceAmountMicros: 19_990_000, billingPeriod: 'P1Y' };
const FREE = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P4W2D' };
const DISCOUNT = { formattedPrice: '$4.99', priceAmountMicros: 4_990_000, billingPeriod: 'P1Y' };
const BASE_PLAN = { offerToken: 'base', pricingPhases: [YEAR] };
const PURCHASE = {
  purchaseToken: 'token',
  productIds: [PRODUCT_IDS.yearly],
  purchaseState: 1,
  isAcknowledged: false,
};

function setUp({ offers = [BASE_PLAN], purchases = [], ...functions } = {}) {
  const module = createFakeNativeModule({
    queryProducts: async (productType, [productId]) => [
      productType === 'subs'
        ? { productId, oneTimePrice: null, subscriptionOffers: offers }
        : { productId, oneTimePrice: '$49.99', subscriptionOffers: [] },
    ],
    queryPurchases: async (productType) => (productType === 'subs' ? purchases : []),
    launchPurchase: jest.fn(async () => purchases),
    finishPurchase: jest.fn(async () => undefined),
    ...functions,
  });
  return { module, billing: createStoreBilling(createPlayStoreClient(module), Date) };
}

test('offers the free trial at the recurring price, and buys it with its token', async () => {
  const trialOffer = { offerToken: 'trial', pricingPhases: [FREE, YEAR] };
  const { module, billing } = setUp({ offers: [BASE_PLAN, trialOffer] });
  expect(await billing.getProducts()).toMatchObject([
    { kind: 'yearly', displayPrice: '$19.99', trial: { count: 30, unit: 'day' } },
    { kind: 'lifetime', displayPrice: '$49.99', trial: null },
  ]);
  await billing.purchase(PRODUCT_IDS.yearly);
  expect(module.launchPurchase).toHaveBeenCalledWith(PRODUCT_IDS.yearly, 'trial');
});

test('buys the base plan, and not an offer whose price the Paywall does not show', async () => {
  const discountOffer = { offerToken: 'discount', pricingPhases: [DISCOUNT, YEAR] };
  const { module, billing } = setUp({ offers: [discountOffer, BASE_PLAN] });
  await billing.purchase(PRODUCT_IDS.yearly);
  expect(module.launchPurchase).toHaveBeenCalledWith(PRODUCT_IDS.yearly, 'base');
});

test('a failed acknowledgement grants Pro and is retried at the next reconciliation', async () => {
  const finishPurchase = jest.fn(rejectWithCode('12'));
  const { billing } = setUp({ purchases: [PURCHASE], finishPurchase });
  expect(await billing.purchase(PRODUCT_IDS.yearly)).toMatchObject({ tier: 'pro' });
  await billing.currentEntitlement();
  expect(finishPurchase.mock.calls).toEqual([['token'], ['token']]);
});

test('an acknowledged purchase is not acknowledged again', async () => {
  const { module, billing } = setUp({ purchases: [{ ...PURCHASE, isAcknowledged: true }] });
  await billing.currentEntitlement();
  expect(module.finishPurchase).not.toHaveBeenCalled();
});

test('a pending purchase grants nothing and is not acknowledged', async () => {
  const { module, billing } = setUp({ purchases: [{ ...PURCHASE, purchaseState: 2 }] });
  await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toMatchObject({ failure: 'pending' });
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'free' });
  expect(module.finishPurchase).not.toHaveBeenCalled();
});

test('buying a product that the account already owns grants Pro', async () => {
  const { billing } = setUp({ purchases: [PURCHASE], launchPurchase: rejectWithCode('7') });
  expect(await billing.purchase(PRODUCT_IDS.yearly)).toMatchObject({ tier: 'pro' });
});

test.each([
  ['1', 'cancelled'],
  ['2', 'offline'],
  ['12', 'offline'],
  ['-1', 'offline'],
  ['3', 'refused'],
  ['6', 'refused'],
])('response code %s fails as %s', async (code, failure) => {
  const { billing } = setUp({ launchPurchase: rejectWithCode(code) });
  await expect(billing.purchase(PRODUCT_IDS.lifetime)).rejects.toMatchObject({ failure });
});

test('a store event reconciles and reports the entitlement', async () => {
  const { module, billing } = setUp({ purchases: [PURCHASE] });
  const entitlement = new Promise((resolve) => billing.subscribe(resolve));
  module.emit('onStorePurchasesChanged');
  expect(await entitlement).toMatchObject({ tier: 'pro' });
});
