import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { ChipGroup } from '../../src/components/ChipGroup';
import { SectionHeading } from '../../src/components/SectionHeading';
import { useAppStore } from '../../src/hooks/useStores';
import type { SectionProps } from './DevPanel';
import { BILLING_OUTCOMES, type BillingOutcome } from '../billing/createFakeBilling';

const PLANS = ['free', 'yearly', 'lifetime'] as const;

export function BillingSection({ services: { billing } }: SectionProps): ReactElement {
  const [outcome, setOutcome] = useState(billing.getOutcome);
  const plan = useAppStore('entitlement', ({ entitlement }) => entitlement?.kind ?? 'free');

  function selectOutcome(nextOutcome: BillingOutcome): void {
    billing.setOutcome(nextOutcome);
    setOutcome(nextOutcome);
  }

  return (
    <>
      <SectionHeading title="Plan" />
      <ChipGroup
        accessibilityLabel="Plan"
        options={PLANS.map((value) => ({ value, label: value }))}
        value={plan}
        onChange={(value) => billing.setOwnedPlan(value === 'free' ? null : value)}
      />
      <SectionHeading title="Store outcome" />
      <ChipGroup
        accessibilityLabel="Store outcome"
        options={BILLING_OUTCOMES.map((value) => ({ value, label: value }))}
        value={outcome}
        onChange={selectOutcome}
      />
      <View className="flex-row flex-wrap gap-2">
        <Chip label="Approve pending" onPress={billing.approvePendingPurchase} />
        <Chip label="Use up the trial" onPress={() => billing.setTrialEligible(false)} />
        <Chip label="Buy on another device" onPress={() => billing.setRestorablePlan('lifetime')} />
      </View>
    </>
  );
}
