import { Platform } from 'react-native';
import {
  requireStoreBilling,
  type AppStoreModule,
  type PlayStoreModule,
} from '../../../modules/store-billing';
import type { Billing } from './Billing';
import { createAppStoreClient } from './createAppStoreClient';
import { createPlayStoreClient } from './createPlayStoreClient';
import { createStoreBilling } from './createStoreBilling';

export function createNativeBilling(): Billing {
  const client =
    Platform.OS === 'ios'
      ? createAppStoreClient(requireStoreBilling<AppStoreModule>())
      : createPlayStoreClient(requireStoreBilling<PlayStoreModule>());
  return createStoreBilling(client, Date);
}
