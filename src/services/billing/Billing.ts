import type { Unsubscribe } from '../../audio/AudioEngine';

export type PlanKind = 'yearly' | 'lifetime';

/** Dates are ISO 8601 strings. Google Play reports neither `trialEndsAt` nor `expiresAt`. */
export interface Entitlement {
  tier: 'free' | 'pro';
  kind: PlanKind | null;
  trialEndsAt: string | null;
  expiresAt: string | null;
  lastVerifiedAt: string;
}

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'month' | 'year';
}

export interface Product {
  id: string;
  kind: PlanKind;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
  /** `null` unless this user is eligible for a free trial. */
  trial: TrialPeriod | null;
}

export interface Storefront {
  name: string;
  subscriptionsUrl: string;
}

/** `offline` includes a timeout. `pending` awaits a payment or a parent's approval. */
export type BillingFailure = 'cancelled' | 'pending' | 'offline' | 'refused';

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    options?: ErrorOptions,
  ) {
    super(`Store request did not complete: failure=${failure}`, options);
  }
}

/** An error that is not a `BillingError` counts as a refusal. */
export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'refused';
}

/** The app store's billing. Every network call rejects as `offline` after 15 s. */
export interface Billing {
  storefront: Storefront;
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  /** Reports every store answer, including renewals, refunds and results that follow a timeout. */
  subscribe(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
