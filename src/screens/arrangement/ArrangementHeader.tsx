import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getDisplayNote } from '../../components/chart/ChordDisplaySheet';
import { useChordSpeller } from '../../components/chart/useChordSpeller';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { HEADER_MAX_FONT_SCALE, ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { describeKey, formatKeyName } from '../../music/key';
import { toAccidentalGlyphs } from '../../music/noteName';
import { useTheme } from '../../theme/ThemeProvider';
import type { OpenOverlay } from './overlays/Overlay';

const ONE_ROW_MIN_WIDTH = 760;
const MIXER_ICON_MIN_WIDTH = 380;
/** Compared with `scaledWidth`. Below it, Export is only in the song menu. */
const EXPORT_BUTTON_MIN_WIDTH = 350;
/** Compared with `scaledWidth`. Below it, the key and the tempo are only in the transport. */
const FULL_DETAILS_MIN_WIDTH = 365;

function StyleButton({ className }: { className: string }): ReactElement | null {
  const navigation = useNavigation();
  const { genreColors } = useTheme();
  const style = useAppStore('band', (band) => band.style);
  if (!style) return null;
  return (
    <Touchable
      accessibilityLabel={`Style: ${style.name}`}
      hitSlop={4}
      className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-chip border border-outline bg-surfaceRaised pl-2.5 pr-1.5 ${className}`}
      onPress={() => navigation.navigate('StylePicker')}
    >
      <View
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: genreColors[style.genre] }}
      />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        className="shrink text-[13px]"
      >
        {style.name}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

interface ArrangementHeaderProps {
  openOverlay: OpenOverlay;
  /** Leaves out the second row, to give its height to the chart. */
  isCompact: boolean;
}

export function ArrangementHeader({
  openOverlay,
  isCompact,
}: ArrangementHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { width, isShort, hasLibraryPane } = usePane();
  const speller = useChordSpeller(0);
  const title = useOpenSong((song) => song.title);
  const tempo = useOpenSong((song) => song.tempo);
  const timeSig = useOpenSong((song) => song.timeSig);
  const hasOneRow = isShort || width >= ONE_ROW_MIN_WIDTH;
  // A small phone in landscape. What its header leaves out is in the song menu.
  const isCrowded = isShort && width < ONE_ROW_MIN_WIDTH;
  const scaledWidth = width / Math.min(useWindowDimensions().fontScale, HEADER_MAX_FONT_SCALE);
  const { concertKey } = speller;
  const keyName = toAccidentalGlyphs(formatKeyName(concertKey));

  const songButtons = (
    <>
      <StyleButton className={hasOneRow ? 'max-w-[180px]' : 'flex-1'} />
      {!isCrowded && (
        <Chip
          label={
            scaledWidth < FULL_DETAILS_MIN_WIDTH ? timeSig : `${keyName} · ${tempo} · ${timeSig}`
          }
          accessibilityLabel={`Song details: ${describeKey(concertKey)}, ${tempo} bpm, ${timeSig}`}
          maxFontScale={HEADER_MAX_FONT_SCALE}
          onPress={() => openOverlay({ kind: 'details' })}
        />
      )}
      <Chip
        label="Mixer"
        maxFontScale={HEADER_MAX_FONT_SCALE}
        icon={!isCrowded && width >= MIXER_ICON_MIN_WIDTH ? 'tune-vertical' : undefined}
        onPress={() => navigation.navigate('Mixer')}
      />
    </>
  );

  return (
    <>
      <ScreenHeader
        title={title}
        eyebrow={getDisplayNote(speller)}
        leading={hasLibraryPane ? 'none' : 'back'}
        actions={
          <>
            {hasOneRow && songButtons}
            <View className="-mr-3 flex-row">
              {!isCrowded && (
                <IconButton
                  icon="fullscreen"
                  iconSize={24}
                  accessibilityLabel="Reading view"
                  onPress={() => navigation.navigate('ReadingView')}
                />
              )}
              {!isCrowded && scaledWidth >= EXPORT_BUTTON_MIN_WIDTH && (
                <IconButton
                  icon="export-variant"
                  accessibilityLabel="Export"
                  onPress={() => navigation.navigate('Export')}
                />
              )}
              <IconButton
                icon="dots-vertical"
                accessibilityLabel="Song options"
                onPress={() => openOverlay({ kind: 'songMenu' })}
              />
            </View>
          </>
        }
      />
      {!hasOneRow && !isCompact && <View className="flex-row gap-2 px-4 pb-2">{songButtons}</View>}
    </>
  );
}
