import { BillingError, type Billing, type PlanKind } from '../../src/services/billing/Billing';
import {
  createStoreBilling,
  STORE_TIMEOUT_MS,
} from '../../src/services/billing/createStoreBilling';
import {
  PRODUCT_IDS,
  type StoreClient,
  type StoreProduct,
  type StorePurchase,
} from '../../src/services/billing/StoreClient';
import { createEmitter } from '../../src/services/createEmitter';

/** `timeout` delays every answer beyond the billing timeout. `offline` fails at once. */
export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'pending',
  'timeout',
  'offline',
  'refuse',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  /** The simulated store's calls, for tests that observe them. */
  client: StoreClient;
  getOutcome(): BillingOutcome;
  setOutcome(outcome: BillingOutcome): void;
  setTrialEligible(isEligible: boolean): void;
  /** Sets what the account owns and sends a store event. `null` is a refund or a lapse. */
  setOwnedPlan(kind: PlanKind | null): void;
  /** Sets a plan that this device learns of only through Restore. */
  setRestorablePlan(kind: PlanKind): void;
  approvePendingPurchase(): void;
}

interface FakeBillingOptions {
  ownedPlan?: PlanKind | null;
  clock?: { now(): number };
}

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAY_COUNT = 7;
const LATE_ANSWER_DELAY_MS = STORE_TIMEOUT_MS + 5000;

/** The production billing rules over a simulated store. Subscriptions expire without renewing. */
export function createFakeBilling({
  ownedPlan = null,
  clock = Date,
}: FakeBillingOptions = {}): FakeBilling {
  const purchaseChanges = createEmitter();
  let outcome: BillingOutcome = 'succeed';
  let isTrialEligible = true;
  let purchases = ownedPlan ? [createPurchase(PRODUCT_IDS[ownedPlan])] : [];
  let restorablePurchases: StorePurchase[] = [];

  function createPurchase(productId: string, isTrial = false): StorePurchase {
    const durationMs = (isTrial ? TRIAL_DAY_COUNT : 365) * DAY_MS;
    return {
      purchaseId: `purchase-${productId}`,
      productId,
      state: 'purchased',
      isAcknowledged: false,
      isTrial,
      expiresAtMs: productId === PRODUCT_IDS.yearly ? clock.now() + durationMs : null,
    };
  }

  async function simulateNetwork(): Promise<void> {
    if (outcome === 'offline') throw new BillingError('offline');
    if (outcome !== 'timeout') return;
    await new Promise((resolve) => setTimeout(resolve, LATE_ANSWER_DELAY_MS));
  }

  const client: StoreClient = {
    storefront: {
      name: 'App Store',
      subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    },
    onPurchasesChanged: purchaseChanges.subscribe,

    async queryProducts(): Promise<StoreProduct[]> {
      await simulateNetwork();
      const trial = isTrialEligible ? ({ count: TRIAL_DAY_COUNT, unit: 'day' } as const) : null;
      return [
        { productId: PRODUCT_IDS.yearly, displayPrice: '$19.99', trial, offerToken: null },
        { productId: PRODUCT_IDS.lifetime, displayPrice: '$49.99', trial: null, offerToken: null },
      ];
    },

    async launchPurchase({ productId, trial }) {
      if (outcome === 'cancel') throw new BillingError('cancelled');
      if (outcome === 'refuse') throw new BillingError('refused');
      const purchase = createPurchase(productId, trial !== null);
      if (outcome === 'pending') {
        purchases = [...purchases, { ...purchase, state: 'pending' }];
        throw new BillingError('pending');
      }
      purchases = [...purchases, purchase];
      if (trial) isTrialEligible = false;
    },

    async queryPurchases() {
      await simulateNetwork();
      return purchases.filter(({ expiresAtMs }) => (expiresAtMs ?? Infinity) > clock.now());
    },

    async acknowledgePurchase(purchaseId) {
      purchases = purchases.map((purchase) =>
        purchase.purchaseId === purchaseId ? { ...purchase, isAcknowledged: true } : purchase,
      );
    },

    async syncPurchases() {
      if (outcome === 'cancel') throw new BillingError('cancelled');
      if (outcome === 'refuse') throw new BillingError('refused');
      purchases = [...purchases, ...restorablePurchases];
      restorablePurchases = [];
    },
  };

  return {
    ...createStoreBilling(client, clock),
    client,
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setTrialEligible(isEligible) {
      isTrialEligible = isEligible;
    },
    setOwnedPlan(kind) {
      purchases = kind ? [createPurchase(PRODUCT_IDS[kind])] : [];
      purchaseChanges.emit();
    },
    setRestorablePlan(kind) {
      restorablePurchases = [createPurchase(PRODUCT_IDS[kind])];
    },
    approvePendingPurchase() {
      purchases = purchases.map((purchase) => ({ ...purchase, state: 'purchased' }));
      purchaseChanges.emit();
    },
  };
}
