import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { joinClasses } from '../../components/joinClasses';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { PlanKind, Product } from '../../services/billing/Billing';
import { formatTrial } from './paywallText';

const PLAN_LABELS: Record<PlanKind, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'a year' },
  lifetime: { name: 'Lifetime', period: 'once' },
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
  const { name, period } = PLAN_LABELS[product.kind];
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
        'min-h-16 flex-row items-center gap-3 rounded-card border px-4 py-2',
        isSelected ? 'border-primary bg-surfaceActive' : 'border-outline bg-surface',
      )}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? 'textPrimary' : 'textSecondary'}
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="rowTitle">{name}</Text>
        {trial && <Badge label={trial} color="success" />}
      </View>
      <View className="max-w-[50%] items-end">
        <Text variant="heading">{product.displayPrice}</Text>
        <Text variant="meta">{period}</Text>
      </View>
    </Touchable>
  );
}
