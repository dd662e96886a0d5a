import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { ChipGroup } from '../../src/components/ChipGroup';
import { SectionHeading } from '../../src/components/SectionHeading';
import { useStores } from '../../src/hooks/useStores';
import { addSampleSongs } from '../storage/addSampleSongs';
import type { SectionProps } from './DevPanel';

const FAULT_OPTIONS = [
  { value: 'none', label: 'Works' },
  { value: 'writes', label: 'Writes fail' },
  { value: 'reads', label: 'Reads fail' },
] as const;

export function StorageSection({ services }: SectionProps): ReactElement {
  const stores = useStores();
  const [fault, setFault] = useState(services.songStore.getFault);

  function addSongs(songCount: number): void {
    addSampleSongs(services, stores, songCount).catch(stores.notices.getState().showSaveError);
  }

  async function deleteSongs(): Promise<void> {
    for (const { id } of stores.songIndex.getState().songs) {
      await stores.library.getState().deleteSong(id);
    }
  }

  return (
    <>
      <SectionHeading title="Storage" />
      <ChipGroup
        accessibilityLabel="Storage fault"
        options={FAULT_OPTIONS}
        value={fault}
        onChange={(value) => {
          services.songStore.setFault(value);
          setFault(value);
          void stores.songIndex.getState().loadSongs();
        }}
      />
      <View className="flex-row flex-wrap gap-2">
        <Chip label="Add 3 songs" onPress={() => addSongs(3)} />
        <Chip label="Add 500 songs" onPress={() => addSongs(500)} />
        <Chip label="Delete all songs" onPress={deleteSongs} />
      </View>
    </>
  );
}
