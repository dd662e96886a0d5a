import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getInstrumentName } from '../../music/instruments';
import type { Track } from '../../song/tracks';
import { getTrackColor } from '../../theme/accents';
import { useTheme } from '../../theme/ThemeProvider';

interface TrackChoiceRowProps {
  track: Track;
  isChecked: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function TrackChoiceRow({
  track,
  isChecked,
  isDisabled,
  onToggle,
}: TrackChoiceRowProps): ReactElement {
  const theme = useTheme();
  const instrumentName = getInstrumentName({
    program: track.instrument,
    isDrumKit: track.isDrumKit,
  });
  const description = [
    instrumentName,
    track.kind === 'recorded' && 'Recorded',
    track.mute && 'Muted',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={track.part}
      accessibilityHint={description}
      isDisabled={isDisabled}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2"
      onPress={onToggle}
    >
      <View
        className="h-8 w-1 rounded-full"
        style={{ backgroundColor: getTrackColor(theme, track) }}
      />
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          color={isChecked ? 'textPrimary' : 'textSecondary'}
          className="text-[15px]"
        >
          {track.part}
        </Text>
        <Text variant="meta">{description}</Text>
      </View>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}
