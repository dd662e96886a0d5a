import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getBillingFailure,
  type BillingFailure,
  type Entitlement,
  type Product,
  type Storefront,
} from '../services/billing/Billing';
import type { Services } from '../services/Services';

const CACHE_KEY = 'entitlement';
const CACHE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  kind: z.enum(['yearly', 'lifetime']).nullable(),
  trialEndsAt: z.iso.datetime().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastVerifiedAt: z.iso.datetime(),
});

export type ProductCatalog =
  { status: 'loading' | 'offline' | 'unavailable' } | { status: 'ready'; products: Product[] };

export type CheckoutResult = BillingFailure | 'purchased' | 'restored' | 'nothingToRestore';

export interface EntitlementState {
  isPro: boolean;
  /** The store's last answer, however old. `null` before the first one. */
  entitlement: Entitlement | null;
  storefront: Storefront;
  catalog: ProductCatalog;
  activeRequest: 'purchase' | 'restore' | null;
  /** How the last purchase or restore ended. */
  checkoutResult: CheckoutResult | null;
  /** Resolves once the cache is read, and asks the store in the background. */
  initialize(): Promise<void>;
  loadProducts(): Promise<void>;
  purchase(productId: string): Promise<void>;
  restore(): Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

type Dependencies = Pick<Services, 'billing' | 'preferences' | 'clock' | 'appLifecycle'>;

function grantsPro(entitlement: Entitlement | null, nowMs: number): boolean {
  if (entitlement?.tier !== 'pro') return false;
  return nowMs - Date.parse(entitlement.lastVerifiedAt) <= CACHE_LIFETIME_MS;
}

export function createEntitlementStore({
  billing,
  preferences,
  clock,
  appLifecycle,
}: Dependencies): EntitlementStore {
  return createStore<EntitlementState>((set, get) => {
    function applyEntitlement(entitlement: Entitlement | null): void {
      set({ entitlement, isPro: grantsPro(entitlement, clock.now()) });
    }

    /** An unreadable cache counts as empty, and the store's next answer replaces it. */
    async function readCache(): Promise<Entitlement | null> {
      try {
        return entitlementSchema.parse(JSON.parse((await preferences.getItem(CACHE_KEY)) ?? ''));
      } catch {
        return null;
      }
    }

    function handleStoreAnswer(entitlement: Entitlement): void {
      // A change of plan supersedes a result such as `pending` or `offline`.
      if (entitlement.kind !== (get().entitlement?.kind ?? null)) set({ checkoutResult: null });
      applyEntitlement(entitlement);
      // The store holds the purchase, so a failed write only shortens the offline period.
      preferences.setItem(CACHE_KEY, JSON.stringify(entitlement)).catch(() => undefined);
    }

    /** The answer arrives through `billing.subscribe`. Without one, the cache stays in force. */
    function verifyEntitlement(): void {
      billing.currentEntitlement().catch(() => applyEntitlement(get().entitlement));
    }

    async function fetchCatalog(): Promise<ProductCatalog> {
      try {
        return { status: 'ready', products: await billing.getProducts() };
      } catch (error) {
        return { status: getBillingFailure(error) === 'offline' ? 'offline' : 'unavailable' };
      }
    }

    async function runCheckout(
      request: 'purchase' | 'restore',
      sendRequest: () => Promise<CheckoutResult>,
    ): Promise<void> {
      if (get().activeRequest) return;
      set({ activeRequest: request, checkoutResult: null });
      const checkoutResult = await sendRequest().catch(getBillingFailure);
      set({ activeRequest: null, checkoutResult });
    }

    return {
      isPro: false,
      entitlement: null,
      storefront: billing.storefront,
      catalog: { status: 'loading' },
      activeRequest: null,
      checkoutResult: null,

      async initialize() {
        applyEntitlement(await readCache());
        billing.subscribe(handleStoreAnswer);
        appLifecycle.subscribe((isForeground) => {
          if (isForeground) verifyEntitlement();
        });
        verifyEntitlement();
      },

      async loadProducts() {
        const loadingCatalog: ProductCatalog = { status: 'loading' };
        set({ catalog: loadingCatalog, checkoutResult: null });
        const catalog = await fetchCatalog();
        // An earlier request's timeout must not replace the result of a later one.
        if (get().catalog === loadingCatalog) set({ catalog });
      },

      purchase: (productId) =>
        runCheckout('purchase', async () => {
          const { tier } = await billing.purchase(productId);
          // A paid purchase that the store does not list yet arrives later as a store event.
          return tier === 'pro' ? 'purchased' : 'pending';
        }),

      restore: () =>
        runCheckout('restore', async () => {
          const { tier } = await billing.restore();
          return tier === 'pro' ? 'restored' : 'nothingToRestore';
        }),
    };
  });
}
