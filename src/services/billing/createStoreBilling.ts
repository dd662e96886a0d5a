import { createEmitter } from '../createEmitter';
import { BillingError, type Billing, type Entitlement, type PlanKind } from './Billing';
import { deriveEntitlement } from './deriveEntitlement';
import {
  PRODUCT_IDS,
  type StoreClient,
  type StoreProduct,
  type StorePurchase,
} from './StoreClient';

export const STORE_TIMEOUT_MS = 15_000;

const PLAN_KINDS: PlanKind[] = ['yearly', 'lifetime'];

/** Rejects as `offline` after `STORE_TIMEOUT_MS`. `request` itself keeps running. */
function applyTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('offline')), STORE_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Adds timeouts, entitlement rules and acknowledgement to one store's calls. */
export function createStoreBilling(client: StoreClient, clock: { now(): number }): Billing {
  const entitlements = createEmitter<Entitlement>();
  let queryCount = 0;
  let newestAnswer: { queryNumber: number; entitlement: Entitlement } | null = null;

  /** A store that lists no product has not answered for this app. */
  async function queryProducts(): Promise<StoreProduct[]> {
    const products = await client.queryProducts();
    if (products.length === 0) throw new BillingError('refused');
    return products;
  }

  /** Google Play refunds a purchase that stays unacknowledged for three days. */
  function acknowledgePurchases(purchases: StorePurchase[]): void {
    const requests = purchases
      .filter((purchase) => purchase.state !== 'pending' && !purchase.isAcknowledged)
      .map((purchase) => client.acknowledgePurchase(purchase.purchaseId));
    // The next reconciliation retries a failed acknowledgement.
    void Promise.allSettled(requests);
  }

  /** Idempotent: queries the store, reports the entitlement, then acknowledges. */
  async function reconcilePurchases(): Promise<Entitlement> {
    const queryNumber = ++queryCount;
    const purchases = await client.queryPurchases();
    const entitlement = deriveEntitlement(purchases, clock.now());
    // An offline device's cache lacks the latest renewal, so "free" needs a network round trip.
    if (entitlement.tier === 'free') await queryProducts();

    // A slow answer to an earlier query must not undo a later purchase.
    if (newestAnswer && newestAnswer.queryNumber > queryNumber) return newestAnswer.entitlement;
    newestAnswer = { queryNumber, entitlement };
    entitlements.emit(entitlement);
    acknowledgePurchases(purchases);
    return entitlement;
  }

  // After a failure here, the next launch or return to the foreground reconciles again.
  client.onPurchasesChanged(() => void reconcilePurchases().catch(() => undefined));

  return {
    storefront: client.storefront,
    subscribe: entitlements.subscribe,
    currentEntitlement: () => applyTimeout(reconcilePurchases()),

    async getProducts() {
      const products = await applyTimeout(queryProducts());
      return PLAN_KINDS.flatMap((kind) =>
        products
          .filter((product) => product.productId === PRODUCT_IDS[kind])
          .map(({ productId, displayPrice, trial }) => ({
            id: productId,
            kind,
            displayPrice,
            trial,
          })),
      );
    },

    async purchase(productId) {
      const products = await applyTimeout(queryProducts());
      const product = products.find((candidate) => candidate.productId === productId);
      if (!product) throw new BillingError('refused');
      // The time that the user spends in the store's sheet is not limited.
      await client.launchPurchase(product);
      return applyTimeout(reconcilePurchases());
    },

    async restore() {
      // Offline, StoreKit reports a sync as cancelled, so connectivity is tested first.
      await applyTimeout(queryProducts());
      await client.syncPurchases?.();
      return applyTimeout(reconcilePurchases());
    },
  };
}
