import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { joinClasses } from '../../components/joinClasses';
import { useStores } from '../../hooks/useStores';
import { useLibraryView } from './libraryView';

/** New song and Import. At the free limit, both lead to the Paywall before anything is typed. */
export function LibraryActions({ className }: { className?: string }): ReactElement {
  const navigation = useNavigation();
  const { requireFeature } = useStores().access.getState();
  const openDialog = useLibraryView((view) => view.openDialog);
  return (
    <View className={joinClasses('flex-row gap-2', className)}>
      <Button
        variant="primary"
        size="large"
        icon="plus"
        label="New song"
        className="grow"
        onPress={() => requireFeature('newSong', () => openDialog({ type: 'newSong' }))}
      />
      <Button
        size="large"
        icon="tray-arrow-down"
        label="Import"
        onPress={() =>
          requireFeature('newSong', () => navigation.navigate('Import', undefined, { pop: true }))
        }
      />
    </View>
  );
}
