import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDisplayNote } from '../../components/chart/ChordDisplaySheet';
import { useChordSpeller } from '../../components/chart/useChordSpeller';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { describeKey } from '../../music/key';

/** The key that a key cycle moves to, during the last bar before it does. */
function NextKeyNotice(): ReactElement | null {
  const nextKeyShift = useAppStore('transport', (transport) => transport.nextKeyShift);
  const { writtenKey } = useChordSpeller(nextKeyShift ?? 0);
  if (nextKeyShift === null) return null;
  return (
    <View
      aria-live="polite"
      className="absolute inset-x-2 inset-y-0.5 items-center justify-center rounded-control bg-primary"
      style={{ pointerEvents: 'none' }}
    >
      <Text variant="title" color="onPrimary" allowFontScaling={false}>
        {`Next key: ${describeKey(writtenKey)}`}
      </Text>
    </View>
  );
}

interface ReadingHeaderProps {
  hasControls: boolean;
  onToggleControls: () => void;
  onOpenDisplay: () => void;
}

/** Keeps its height with or without its buttons, so that the chart never moves. */
export function ReadingHeader({
  hasControls,
  onToggleControls,
  onOpenDisplay,
}: ReadingHeaderProps): ReactElement {
  const navigation = useNavigation();
  const title = useOpenSong((song) => song.title);
  const speller = useChordSpeller();
  const details = [describeKey(speller.writtenKey), getDisplayNote(speller)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="h-12 flex-row items-center px-1">
      {hasControls && (
        <IconButton
          icon="close"
          accessibilityLabel="Close reading view"
          onPress={() => navigation.goBack()}
        />
      )}
      <Touchable
        accessibilityLabel={hasControls ? 'Hide controls' : 'Show controls'}
        className="h-11 flex-1 items-center justify-center"
        onPress={onToggleControls}
      >
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {details}
        </Text>
      </Touchable>
      {hasControls && (
        <IconButton
          icon="music-accidental-flat"
          iconSize={26}
          accessibilityLabel="Chord display"
          onPress={onOpenDisplay}
        />
      )}
      <NextKeyNotice />
    </View>
  );
}
