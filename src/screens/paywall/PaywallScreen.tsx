import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { PlanKind } from '../../services/billing/Billing';
import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { CurrentPlan } from './CurrentPlan';
import { getIntroduction } from './paywallText';
import { PlanList } from './PlanList';
import { StyleStrip } from './StyleStrip';

const ARTWORK_MIN_WINDOW_HEIGHT = 800;

/** Loads the prices, and returns to the action that led here as soon as the user has Pro. */
function usePaywallLifecycle(shouldClose: boolean): void {
  const { access, entitlement, notices } = useStores();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    void entitlement.getState().loadProducts();
    return () => access.getState().closePaywall();
  }, [access, entitlement]);

  useEffect(() => {
    if (!shouldClose || !isFocused) return;
    notices.getState().showNotice({ kind: 'success', title: 'Pro is unlocked' });
    navigation.goBack();
  }, [shouldClose, isFocused, navigation, notices]);
}

export function PaywallScreen(): ReactElement {
  const { height, isShort, hasLibraryPane } = usePane();
  const reason = useAppStore('access', (state) => state.paywallReason);
  const catalog = useAppStore('entitlement', (state) => state.catalog);
  const plan = useAppStore('entitlement', (state) => (state.isPro ? state.entitlement : null));
  const [wasSubscribed] = useState(plan?.kind === 'yearly');
  const [selectedKind, setSelectedKind] = useState<PlanKind>('yearly');
  usePaywallLifecycle(plan !== null && reason !== null);

  const hasOffer = plan === null || (wasSubscribed && plan.kind === 'yearly');
  const products = hasOffer && catalog.status === 'ready' ? catalog.products : [];
  const offeredProducts = products.filter(({ kind }) => kind !== plan?.kind);
  const product = offeredProducts.find(({ kind }) => kind === selectedKind) ?? offeredProducts[0];
  const { title, message } = getIntroduction(reason);
  // On an upright phone, the prices and the button stay in view while the rest scrolls.
  const isCheckoutPinned = !plan && !isShort && !hasLibraryPane;

  const checkout = (
    <Checkout product={product}>
      {hasOffer && (
        <PlanList
          products={offeredProducts}
          selectedKind={product?.kind}
          onSelect={setSelectedKind}
        />
      )}
    </Checkout>
  );

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader leading="close" eyebrow="Barline Pro" title={plan ? 'You have Pro' : title} />
      }
      footer={isCheckoutPinned && checkout}
    >
      {plan && <CurrentPlan entitlement={plan} wasSubscribed={wasSubscribed} />}
      {!plan && height >= ARTWORK_MIN_WINDOW_HEIGHT && <StyleStrip />}
      {!plan && <Text color="textSecondary">{message}</Text>}
      {isShort && checkout}
      <BenefitList reason={reason} />
      {!isShort && !isCheckoutPinned && checkout}
    </Screen>
  );
}
