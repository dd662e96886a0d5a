import type {
  AppStoreModule,
  AppStoreProduct,
  AppStoreTransaction,
} from '../../../modules/store-billing';
import { BillingError } from './Billing';
import { parseTrialPeriod } from './parseTrialPeriod';
import {
  PRODUCT_IDS,
  type StoreClient,
  type StoreProduct,
  type StorePurchase,
} from './StoreClient';
import { translateNativeError } from './translateNativeError';

const throwBillingError = translateNativeError({
  networkError: 'offline',
  userCancelled: 'cancelled',
});

function convertProduct(product: AppStoreProduct): StoreProduct {
  const { productId, displayPrice, freeTrialPeriod, isEligibleForIntroOffer } = product;
  // StoreKit can report eligibility for a product that has no offer.
  const trial =
    isEligibleForIntroOffer && freeTrialPeriod ? parseTrialPeriod(freeTrialPeriod) : null;
  return { productId, displayPrice, trial, offerToken: null };
}

function convertTransaction(transaction: AppStoreTransaction): StorePurchase {
  return {
    purchaseId: transaction.transactionId,
    productId: transaction.productId,
    state: transaction.isCurrentEntitlement ? 'purchased' : 'ended',
    isAcknowledged: transaction.isFinished,
    isTrial: transaction.isIntroOffer,
    expiresAtMs: transaction.expiresAtMs ?? null,
  };
}

export function createAppStoreClient(module: AppStoreModule): StoreClient {
  return {
    storefront: {
      name: 'App Store',
      subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    },

    async queryProducts() {
      const productIds = Object.values(PRODUCT_IDS);
      return (await module.queryProducts(productIds).catch(throwBillingError)).map(convertProduct);
    },

    async launchPurchase({ productId }) {
      const result = await module.launchPurchase(productId).catch(throwBillingError);
      if (result === 'purchased') return;
      throw new BillingError(result === 'unverified' ? 'refused' : result);
    },

    queryPurchases: async () => (await module.queryPurchases()).map(convertTransaction),
    acknowledgePurchase: (purchaseId) => module.finishPurchase(purchaseId),
    syncPurchases: () => module.syncPurchases().catch(throwBillingError),
    onPurchasesChanged: (listener) => void module.addListener('onStorePurchasesChanged', listener),
  };
}
