import type { PlanKind, Storefront, TrialPeriod } from './Billing';

/** The product identifiers in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanKind, string> = {
  yearly: 'barline_pro_yearly',
  lifetime: 'barline_pro_lifetime',
};

export interface StoreProduct {
  productId: string;
  displayPrice: string;
  trial: TrialPeriod | null;
  /** Selects the Google Play offer. `null` on the App Store. */
  offerToken: string | null;
}

export interface StorePurchase {
  /** The StoreKit transaction id or the Google Play purchase token. */
  purchaseId: string;
  productId: string;
  /** `ended` is an expired or refunded transaction that still has to be acknowledged. */
  state: 'purchased' | 'pending' | 'ended';
  isAcknowledged: boolean;
  isTrial: boolean;
  expiresAtMs: number | null;
}

/** One app store's calls, without timeouts or entitlement rules. They reject with `BillingError`. */
export interface StoreClient {
  storefront: Storefront;
  queryProducts(): Promise<StoreProduct[]>;
  /** Shows the store's purchase sheet, and resolves when the user has paid. */
  launchPurchase(product: StoreProduct): Promise<void>;
  /** The store may answer from its cache on the device. */
  queryPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(purchaseId: string): Promise<void>;
  /** Refreshes the App Store's cache, after a sign-in sheet. Google Play has no such call. */
  syncPurchases?(): Promise<void>;
  onPurchasesChanged(listener: () => void): void;
}
