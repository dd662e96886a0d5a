import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { LoadingState } from '../../components/LoadingState';
import { useAppStore } from '../../hooks/useStores';
import type { PlanKind, Product } from '../../services/billing/Billing';
import { OFFLINE_TITLE } from './paywallText';
import { PlanCard } from './PlanCard';

interface PlanListProps {
  products: Product[];
  selectedKind: PlanKind | undefined;
  onSelect: (kind: PlanKind) => void;
}

/** The plans on offer, or the reason why their prices are missing. */
export function PlanList({ products, selectedKind, onSelect }: PlanListProps): ReactElement {
  const { catalog, activeRequest, loadProducts } = useAppStore('entitlement', (state) => state);

  if (catalog.status === 'loading') return <LoadingState label="Loading prices…" />;
  if (catalog.status !== 'ready') {
    const isOffline = catalog.status === 'offline';
    return (
      <Banner
        tone="warning"
        icon={isOffline ? 'cloud-off-outline' : 'store-off-outline'}
        title={isOffline ? OFFLINE_TITLE : 'The store is not available'}
        message={
          isOffline
            ? 'Prices come from the store. Everything else works offline.'
            : 'Check that you are signed in to your store account.'
        }
        action={{ label: 'Retry', onPress: () => void loadProducts() }}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" className="flex-row gap-2">
      {products.map((product) => (
        <PlanCard
          key={product.id}
          product={product}
          isSelected={product.kind === selectedKind}
          isDisabled={activeRequest !== null}
          onSelect={() => onSelect(product.kind)}
        />
      ))}
    </View>
  );
}
