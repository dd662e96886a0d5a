import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useStores } from '../../hooks/useStores';
import { getInstrumentName } from '../../music/instruments';
import { getTrackInstrument } from '../../playback/createTrackSync';
import type { Track } from '../../song/tracks';
import { getTrackColor } from '../../theme/accents';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconChip } from '../IconChip';
import { ArmButton } from '../recording/ArmButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LevelSlider } from './LevelSlider';

export interface MixerStripHandlers {
  onToggleExpanded(trackId: string): void;
  onOpenInstruments(trackId: string): void;
  onOpenMenu(trackId: string): void;
}

interface MixerStripProps extends MixerStripHandlers {
  track: Track;
  /** False while the track is muted, or another is soloed. */
  isAudible: boolean;
  isExpanded: boolean;
  isHalfWidth: boolean;
}

function describeTrack(track: Track, isAudible: boolean, fontScale: number): string {
  if (track.mute && track.kind === 'style') {
    // A second line would move the strips below when the track is muted.
    return fontScale > 1 ? 'Muted · your part' : 'Muted · you play this part';
  }
  if (track.mute) return 'Muted';
  return isAudible ? getInstrumentName(getTrackInstrument(track)) : 'Not soloed';
}

/** A track's card: its volume, mute and solo, and when expanded everything else. */
export const MixerStrip = memo(function MixerStrip({
  track,
  isAudible,
  isExpanded,
  isHalfWidth,
  onToggleExpanded,
  onOpenInstruments,
  onOpenMenu,
}: MixerStripProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const { toggleMute, toggleSolo } = useStores().song.getState();
  const theme = useTheme();
  const { id, part } = track;
  const isRecorded = track.kind === 'recorded';
  const trackColor = getTrackColor(theme, track);
  const tint = isAudible ? trackColor : theme.colors.textSecondary;
  const instrumentName = getInstrumentName(getTrackInstrument(track));

  return (
    <View className={isHalfWidth ? 'w-1/2 p-1' : 'w-full p-1'}>
      <View className="rounded-card border border-outline bg-surface px-3 pt-1.5">
        <View className="flex-row items-center gap-2">
          <Touchable
            accessibilityLabel={`${part} settings`}
            aria-expanded={isExpanded}
            className="min-h-11 flex-1 flex-row items-center gap-2.5"
            onPress={() => onToggleExpanded(id)}
          >
            <View
              className="h-8 w-1 rounded-full"
              style={{ backgroundColor: trackColor, opacity: isAudible ? 1 : 0.3 }}
            />
            <View className="flex-1">
              <Text variant="rowTitle" numberOfLines={1}>
                {part}
              </Text>
              <Text variant="meta" numberOfLines={2}>
                {describeTrack(track, isAudible, fontScale)}
              </Text>
            </View>
          </Touchable>
          {isRecorded && <ArmButton trackId={id} trackName={part} />}
          <Chip
            label="M"
            accessibilityLabel={`Mute ${part}`}
            isSelected={track.mute}
            onPress={() => toggleMute(id)}
          />
          <Chip
            label="S"
            accessibilityLabel={`Solo ${part}`}
            isSelected={track.solo}
            onPress={() => toggleSolo(id)}
          />
          <Touchable
            accessibilityLabel={`${isExpanded ? 'Collapse' : 'Expand'} ${part}`}
            className="-ml-1 -mr-3 h-11 w-11 items-center justify-center"
            onPress={() => onToggleExpanded(id)}
          >
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={22}
              color="textSecondary"
            />
          </Touchable>
        </View>
        <View className="-mt-1">
          <LevelSlider track={track} level="volume" tint={tint} />
        </View>
        {isExpanded && (
          <>
            <LevelSlider track={track} level="pan" tint={tint} />
            <LevelSlider track={track} level="reverb" tint={tint} />
            <LevelSlider track={track} level="chorus" tint={tint} />
            <View className="flex-row items-center gap-2 pb-3 pt-1">
              <Button
                label={instrumentName}
                accessibilityLabel={`${part} instrument: ${instrumentName}`}
                size="small"
                trailingIcon="chevron-down"
                className="flex-1"
                onPress={() => onOpenInstruments(id)}
              />
              {isRecorded && (
                <>
                  <Button
                    label="Notes"
                    accessibilityLabel={`Open ${part} in the piano roll`}
                    size="small"
                    icon="piano"
                    onPress={() => navigation.navigate('PianoRoll', { trackId: id })}
                  />
                  <IconChip
                    icon="dots-horizontal"
                    accessibilityLabel={`More for ${part}`}
                    onPress={() => onOpenMenu(id)}
                  />
                </>
              )}
            </View>
          </>
        )}
      </View>
    </View>
  );
});
