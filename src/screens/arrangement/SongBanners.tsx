import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { hasChords } from '../../song/song';

/** What the user should know about the open song, above its first section. */
export function SongBanners(): ReactElement {
  const { access } = useStores();
  const isDemo = useOpenSong((song) => song.isDemo);
  const isBlank = !useOpenSong(hasChords);
  const isHintShown = useAppStore('editor', ({ entry }) => isBlank && entry === null);
  const styleName = useAppStore('band', ({ style }) => style?.name);
  const lockedStyle = useAppStore('band', (band) => band.lockedStyle);
  return (
    <View className="gap-2 px-4">
      {lockedStyle && (
        <Banner
          tone="warning"
          icon="lock-outline"
          message={`${lockedStyle.name} needs Pro. Playing as ${styleName}.`}
          action={{ label: 'Get Pro', onPress: () => access.getState().openPaywall() }}
        />
      )}
      {isDemo && (
        <Banner icon="music-note" message="This is a demo. Editing it makes your own copy." />
      )}
      {isHintShown && (
        <Banner
          icon="gesture-tap"
          message="Tap a bar to enter its chord. Hold one to move, loop or select it."
        />
      )}
    </View>
  );
}
