import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { PlanKind } from '../../services/billing/Billing';
import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { CurrentPlan } from './CurrentPlan';
import { getIntroduction } from './paywallText';
import { PlanList } from './PlanList';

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
  const { isShort } = usePane();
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

  const summary = (
    <>
      {plan ? (
        <CurrentPlan entitlement={plan} wasSubscribed={wasSubscribed} />
      ) : (
        <Text color="textSecondary">{message}</Text>
      )}
      <BenefitList reason={reason} />
    </>
  );
  const offer = hasOffer && (
    <>
      {plan && <SectionHeading title="Or pay once" />}
      <PlanList
        products={offeredProducts}
        selectedKind={product?.kind}
        onSelect={setSelectedKind}
      />
    </>
  );
  const checkout = <Checkout product={product} />;

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader leading="close" eyebrow="Barline Pro" title={plan ? 'You have Pro' : title} />
      }
      footer={!isShort && checkout}
    >
      {isShort ? (
        <View className="flex-row gap-4">
          <View className="flex-1 gap-3">{summary}</View>
          <View className="flex-1 gap-1">
            {offer}
            {checkout}
          </View>
        </View>
      ) : (
        <>
          {summary}
          {offer}
        </>
      )}
    </Screen>
  );
}
