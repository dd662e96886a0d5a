import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../hooks/useStores';
import type { Entitlement } from '../../services/billing/Billing';
import { describePlan } from './paywallText';

interface CurrentPlanProps {
  entitlement: Entitlement;
  /** The user had the yearly plan when the Paywall opened. */
  wasSubscribed: boolean;
}

export function CurrentPlan({ entitlement, wasSubscribed }: CurrentPlanProps): ReactElement {
  const storefront = useAppStore('entitlement', (state) => state.storefront);
  const isLifetime = entitlement.kind === 'lifetime';
  return (
    <Card isList>
      <ListRow
        title={isLifetime ? 'Lifetime plan' : 'Yearly plan'}
        description={describePlan(entitlement)}
        trailing={<Badge label="Active" icon="check" color="success" />}
      />
      {(!isLifetime || wasSubscribed) && (
        <ListRow
          title={isLifetime ? 'Cancel your yearly plan' : 'Manage subscription'}
          description={
            isLifetime
              ? 'You no longer need it, but it renews until you cancel.'
              : `Change or cancel it in your ${storefront.name} account.`
          }
          trailing={<Icon name="open-in-new" color="textSecondary" />}
          onPress={() => void Linking.openURL(storefront.subscriptionsUrl)}
        />
      )}
    </Card>
  );
}
