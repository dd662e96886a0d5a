import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppStore } from '../../hooks/useStores';
import type { Product } from '../../services/billing/Billing';
import { CHECKOUT_BANNERS, describeTerms, getPurchaseLabel } from './paywallText';

interface CheckoutProps {
  /** What the purchase button buys. Without it, there is no button. */
  product: Product | undefined;
  /** The plans to choose from. */
  children: ReactNode;
}

/** The last result, the purchase button with its terms, Restore and the legal links. */
export function Checkout({ product, children }: CheckoutProps): ReactElement {
  const navigation = useNavigation();
  const { isPro, storefront, activeRequest, checkoutResult, purchase, restore } = useAppStore(
    'entitlement',
    (state) => state,
  );
  const banner = checkoutResult && CHECKOUT_BANNERS[checkoutResult];

  return (
    <View className="gap-2">
      {banner && (
        <View aria-live="polite">
          <Banner {...banner} />
        </View>
      )}
      {children}
      {product && (
        <>
          <Button
            variant="primary"
            size="large"
            label={
              activeRequest === 'purchase' ? 'Waiting for the store…' : getPurchaseLabel(product)
            }
            isBusy={activeRequest === 'purchase'}
            isDisabled={activeRequest === 'restore'}
            onPress={() => void purchase(product.id)}
          />
          <Text variant="meta" className="text-center">
            {describeTerms(product, storefront.name, isPro)}
          </Text>
        </>
      )}
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="ghost"
          size="small"
          label="Restore"
          accessibilityLabel="Restore purchase"
          isBusy={activeRequest === 'restore'}
          isDisabled={activeRequest === 'purchase'}
          onPress={() => void restore()}
        />
        <Button
          variant="ghost"
          size="small"
          label="Terms"
          accessibilityLabel="Terms of use"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <Button
          variant="ghost"
          size="small"
          label="Privacy"
          accessibilityLabel="Privacy policy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </View>
    </View>
  );
}
