import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { joinClasses } from '../../components/joinClasses';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { PlanKind, Product } from '../../services/billing/Billing';
import { formatTrial } from './paywallText';

const PLAN_LABELS: Record<PlanKind, { name: string; period: string; note: string }> = {
  yearly: { name: 'Yearly', period: 'a year', note: 'Cancel any time' },
  lifetime: { name: 'Lifetime', period: 'once', note: 'Yours for good' },
};

interface PlanCardProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanCard({
  product,
  isSelected,
  isDisabled,
  onSelect,
}: PlanCardProps): ReactElement {
  const { name, period, note } = PLAN_LABELS[product.kind];
  const trial = product.trial && formatTrial(product.trial);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[name, `${product.displayPrice} ${period}`, trial]
        .filter(Boolean)
        .join(', ')}
      isDisabled={isDisabled}
      onPress={onSelect}
      className={joinClasses(
        'flex-1 gap-1 rounded-card border p-3',
        isSelected ? 'border-primary bg-surfaceActive' : 'border-outline bg-surface',
      )}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label">{name}</Text>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'textPrimary' : 'textSecondary'}
        />
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="heading">{product.displayPrice}</Text>
        <Text variant="meta">{period}</Text>
      </View>
      <Text variant="meta" color={trial ? 'success' : 'textSecondary'}>
        {trial ?? note}
      </Text>
    </Touchable>
  );
}
