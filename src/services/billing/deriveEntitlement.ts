import type { Entitlement } from './Billing';
import { PRODUCT_IDS, type StorePurchase } from './StoreClient';

/**
 * Lifetime takes precedence over yearly. A past `expiresAtMs` does not remove Pro, because the
 * store lists a subscription with that date during its billing grace period.
 */
export function deriveEntitlement(purchases: StorePurchase[], nowMs: number): Entitlement {
  const findPaidPurchase = (productId: string): StorePurchase | undefined =>
    purchases.find(
      (purchase) => purchase.productId === productId && purchase.state === 'purchased',
    );
  const free: Entitlement = {
    tier: 'free',
    kind: null,
    trialEndsAt: null,
    expiresAt: null,
    lastVerifiedAt: new Date(nowMs).toISOString(),
  };

  if (findPaidPurchase(PRODUCT_IDS.lifetime)) return { ...free, tier: 'pro', kind: 'lifetime' };

  const yearly = findPaidPurchase(PRODUCT_IDS.yearly);
  if (!yearly) return free;
  const expiresAt = yearly.expiresAtMs === null ? null : new Date(yearly.expiresAtMs).toISOString();
  const trialEndsAt = yearly.isTrial ? expiresAt : null;
  return { ...free, tier: 'pro', kind: 'yearly', expiresAt, trialEndsAt };
}
