import type { PlayProduct, PlayPurchase, PlayStoreModule } from '../../../modules/store-billing';
import { BillingError } from './Billing';
import { parseTrialPeriod } from './parseTrialPeriod';
import {
  PRODUCT_IDS,
  type StoreClient,
  type StoreProduct,
  type StorePurchase,
} from './StoreClient';
import { getErrorCode, translateNativeError } from './translateNativeError';

const PURCHASED_STATE = 1;

const RESPONSE_CODES = {
  serviceDisconnected: '-1',
  userCancelled: '1',
  serviceUnavailable: '2',
  itemAlreadyOwned: '7',
  networkError: '12',
};

const throwBillingError = translateNativeError({
  [RESPONSE_CODES.serviceDisconnected]: 'offline',
  [RESPONSE_CODES.serviceUnavailable]: 'offline',
  [RESPONSE_CODES.networkError]: 'offline',
  [RESPONSE_CODES.userCancelled]: 'cancelled',
});

/**
 * For a subscription, selects a free trial or else the base plan. An offer with a discounted
 * phase is ignored, because the Paywall would not state its price.
 */
function convertProduct({
  productId,
  oneTimePrice,
  subscriptionOffers,
}: PlayProduct): StoreProduct[] {
  if (oneTimePrice)
    return [{ productId, displayPrice: oneTimePrice, trial: null, offerToken: null }];

  const offers = subscriptionOffers.flatMap(({ offerToken, pricingPhases }): StoreProduct[] => {
    const [first, second, ...others] = pricingPhases;
    if (!first || others.length > 0) return [];
    if (!second)
      return [{ productId, displayPrice: first.formattedPrice, trial: null, offerToken }];
    if (first.priceAmountMicros > 0) return [];
    const trial = parseTrialPeriod(first.billingPeriod);
    return [{ productId, displayPrice: second.formattedPrice, trial, offerToken }];
  });
  const offer = offers.find(({ trial }) => trial) ?? offers[0];
  return offer ? [offer] : [];
}

/** The client library reports neither the expiry date nor the trial state. */
function convertPurchase(purchase: PlayPurchase): StorePurchase[] {
  return purchase.productIds.map((productId) => ({
    purchaseId: purchase.purchaseToken,
    productId,
    state: purchase.purchaseState === PURCHASED_STATE ? 'purchased' : 'pending',
    isAcknowledged: purchase.isAcknowledged,
    isTrial: false,
    expiresAtMs: null,
  }));
}

export function createPlayStoreClient(module: PlayStoreModule): StoreClient {
  return {
    storefront: {
      name: 'Google Play',
      subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    },

    // Play Billing accepts one product type per query.
    async queryProducts() {
      const productLists = await Promise.all([
        module.queryProducts('subs', [PRODUCT_IDS.yearly]),
        module.queryProducts('inapp', [PRODUCT_IDS.lifetime]),
      ]).catch(throwBillingError);
      return productLists.flat().flatMap(convertProduct);
    },

    async launchPurchase({ productId, offerToken }) {
      const purchases = await module.launchPurchase(productId, offerToken).catch((error) =>
        // The reconciliation that follows finds a purchase that the account already owns.
        getErrorCode(error) === RESPONSE_CODES.itemAlreadyOwned ? [] : throwBillingError(error),
      );
      if (purchases.some(({ purchaseState }) => purchaseState !== PURCHASED_STATE)) {
        throw new BillingError('pending');
      }
    },

    async queryPurchases() {
      const purchaseLists = await Promise.all([
        module.queryPurchases('subs'),
        module.queryPurchases('inapp'),
      ]).catch(throwBillingError);
      return purchaseLists.flat().flatMap(convertPurchase);
    },

    acknowledgePurchase: (purchaseId) => module.finishPurchase(purchaseId),
    onPurchasesChanged: (listener) => void module.addListener('onStorePurchasesChanged', listener),
  };
}
