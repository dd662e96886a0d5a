import { createFakeBilling } from '../../../dev/billing/createFakeBilling';
import { PRODUCT_IDS } from '../../services/billing/StoreClient';
import { createEmitter } from '../../services/createEmitter';
import { createEntitlementStore } from '../entitlementStore';

const DAY_MS = 24 * 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-01T00:00:00Z') }));

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function launchApp(billing = createFakeBilling(), cache = new Map()) {
  const appLifecycle = createEmitter();
  const preferences = {
    getItem: async (key) => cache.get(key) ?? null,
    setItem: async (key, value) => void cache.set(key, value),
  };
  const store = createEntitlementStore({ billing, preferences, clock: Date, appLifecycle });
  await store.getState().initialize();
  await advanceTime();

  async function returnToForeground() {
    appLifecycle.emit(true);
    await advanceTime();
  }
  return { billing, cache, getState: store.getState, returnToForeground };
}

const launchAsSubscriber = () => launchApp(createFakeBilling({ ownedPlan: 'yearly' }));

describe('cache', () => {
  test.each([
    [29, true],
    [31, false],
  ])('an offline launch on day %i has isPro=%s', async (dayCount, isPro) => {
    const { cache } = await launchAsSubscriber();
    await advanceTime(dayCount * DAY_MS);
    const offlineBilling = createFakeBilling();
    offlineBilling.setOutcome('offline');
    expect((await launchApp(offlineBilling, cache)).getState().isPro).toBe(isPro);
  });

  test('Pro ends on day 31 without a restart, and returns with the network', async () => {
    const { billing, getState, returnToForeground } = await launchAsSubscriber();
    billing.setOutcome('offline');
    await advanceTime(31 * DAY_MS);
    await returnToForeground();
    expect(getState().isPro).toBe(false);

    billing.setOutcome('succeed');
    await returnToForeground();
    expect(getState().isPro).toBe(true);
  });

  test('launch uses the cache without waiting for a slow store', async () => {
    const { cache } = await launchAsSubscriber();
    const slowBilling = createFakeBilling();
    slowBilling.setOutcome('timeout');
    expect((await launchApp(slowBilling, cache)).getState().isPro).toBe(true);
  });

  test.each(['{', '{"tier":"pro"}'])("the store's answer replaces the cache %s", async (text) => {
    const { cache, getState } = await launchApp(undefined, new Map([['entitlement', text]]));
    expect(getState().isPro).toBe(false);
    expect(JSON.parse(cache.get('entitlement'))).toMatchObject({ tier: 'free' });
  });
});

describe('changes in the store', () => {
  test('a trial that is not renewed ends Pro, but only once the store says so', async () => {
    const { billing, getState, returnToForeground } = await launchApp();
    await getState().purchase(PRODUCT_IDS.yearly);
    expect(getState().entitlement.trialEndsAt).toBe('2027-01-08T00:00:00.000Z');

    await advanceTime(8 * DAY_MS);
    billing.setOutcome('offline');
    await returnToForeground();
    expect(getState().isPro).toBe(true);

    billing.setOutcome('succeed');
    await returnToForeground();
    expect(getState().isPro).toBe(false);
  });

  test('a refund removes Pro from the state and the cache', async () => {
    const { billing, cache, getState } = await launchAsSubscriber();
    billing.setOwnedPlan(null);
    await advanceTime();
    expect(getState().isPro).toBe(false);
    expect(JSON.parse(cache.get('entitlement')).tier).toBe('free');
  });

  test('a slow answer from before a purchase does not remove Pro', async () => {
    const { billing, getState, returnToForeground } = await launchApp();
    let answerQuery;
    jest
      .spyOn(billing.client, 'queryPurchases')
      .mockReturnValueOnce(new Promise((resolve) => (answerQuery = resolve)));
    await returnToForeground();
    await getState().purchase(PRODUCT_IDS.lifetime);
    answerQuery([]);
    await advanceTime();
    expect(getState().isPro).toBe(true);
  });
});

test("an earlier price request's timeout does not replace loaded prices", async () => {
  const { billing, getState } = await launchApp();
  billing.setOutcome('timeout');
  void getState().loadProducts();
  billing.setOutcome('succeed');
  await getState().loadProducts();
  await advanceTime(15_000);
  expect(getState().catalog.status).toBe('ready');
});

describe('purchase', () => {
  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['offline', 'offline'],
  ])('the outcome %s leaves the tier unchanged', async (outcome, checkoutResult) => {
    for (const { billing, getState } of [await launchApp(), await launchAsSubscriber()]) {
      const { isPro } = getState();
      billing.setOutcome(outcome);
      await getState().purchase(PRODUCT_IDS.lifetime);
      expect(getState()).toMatchObject({ isPro, checkoutResult, activeRequest: null });
    }
  });

  test('a pending purchase grants Pro when it is approved', async () => {
    const { billing, getState } = await launchApp();
    billing.setOutcome('pending');
    await getState().purchase(PRODUCT_IDS.lifetime);
    expect(getState()).toMatchObject({ isPro: false, checkoutResult: 'pending' });

    billing.approvePendingPurchase();
    await advanceTime();
    expect(getState()).toMatchObject({ isPro: true, checkoutResult: null });
  });

  test('a result that arrives after the 15 s timeout is honoured', async () => {
    const { billing, getState } = await launchApp();
    const purchase = getState().purchase(PRODUCT_IDS.lifetime);
    // The product query has been answered, so only the confirmation is slow.
    billing.setOutcome('timeout');
    await advanceTime(14_999);
    expect(getState().activeRequest).toBe('purchase');
    await advanceTime(1);
    await purchase;
    expect(getState()).toMatchObject({ isPro: false, checkoutResult: 'offline' });

    await advanceTime(5000);
    expect(getState().isPro).toBe(true);
  });

  test("the time spent in the store's sheet does not count toward the timeout", async () => {
    const { billing, getState } = await launchApp();
    const { launchPurchase } = billing.client;
    billing.client.launchPurchase = (product) =>
      new Promise((resolve) => setTimeout(() => resolve(launchPurchase(product)), 120_000));
    void getState().purchase(PRODUCT_IDS.yearly);
    await advanceTime(120_000);
    expect(getState()).toMatchObject({ isPro: true, checkoutResult: 'purchased' });
  });

  test('a double tap starts one purchase', async () => {
    const { billing, getState } = await launchApp();
    const launchPurchase = jest.spyOn(billing.client, 'launchPurchase');
    const { purchase } = getState();
    await Promise.all([purchase(PRODUCT_IDS.yearly), purchase(PRODUCT_IDS.yearly)]);
    expect(launchPurchase).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  test("finds the account's purchase", async () => {
    const { billing, getState } = await launchApp();
    billing.setRestorablePlan('lifetime');
    await getState().restore();
    expect(getState()).toMatchObject({ isPro: true, checkoutResult: 'restored' });
  });

  test('reports an account without a purchase', async () => {
    const { getState } = await launchApp();
    await getState().restore();
    expect(getState()).toMatchObject({ isPro: false, checkoutResult: 'nothingToRestore' });
  });

  test('times out after 15 s', async () => {
    const { billing, getState } = await launchApp();
    billing.setOutcome('timeout');
    void getState().restore();
    await advanceTime(15_000);
    expect(getState()).toMatchObject({ activeRequest: null, checkoutResult: 'offline' });
  });
});
