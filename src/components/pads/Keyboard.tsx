import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { getChordPitchClasses } from '../../music/chord';
import { transposeKey } from '../../music/key';
import { formatPitch } from '../../music/noteName';
import { toPitchClass, type Pitch } from '../../music/units';
import { getSongKey } from '../../song/song';
import { findChordAtTick } from '../../song/timeline';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { KeySurface } from './KeySurface';
import { isBlackKey, layOutKeys } from './keyZones';

import { useKeyTouches } from './useKeyTouches';

const TOUCH_OPTIONS = { canSlide: true, topVelocity: 64, bottomVelocity: 120 };

interface KeyboardProps {
  lowestPitch: Pitch;
  whiteKeyCount: number;
  width: number;
  height: number;
}

/** A multi-touch keyboard. A key sounds louder towards its front edge. */
export function Keyboard({
  lowestPitch,
  whiteKeyCount,
  width,
  height,
}: KeyboardProps): ReactElement {
  const { colors } = useTheme();
  const song = useOpenSong();
  const chord = useAppStore('transport', ({ positionTick }) => findChordAtTick(song, positionTick));
  const keyShift = useAppStore('transport', (state) => state.keyShift);
  const chordTones = chord
    ? getChordPitchClasses(chord, transposeKey(getSongKey(song), keyShift))
    : [];

  const zones = useMemo(
    () => layOutKeys(lowestPitch, whiteKeyCount, width, height),
    [lowestPitch, whiteKeyCount, width, height],
  );
  const gesture = useKeyTouches(zones, TOUCH_OPTIONS);

  function renderMarks(pitch: Pitch, isHeld: boolean): ReactElement {
    const restingColor = isBlackKey(pitch) ? 'whiteKey' : 'onWhiteKey';
    const color = isHeld ? 'blackKey' : restingColor;
    const hasName = toPitchClass(pitch) === 0 || pitch === lowestPitch;
    return (
      <>
        {hasName && (
          <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
            {formatPitch(pitch)}
          </Text>
        )}
        <View
          className="h-1.5 w-1.5 rounded-full"
          style={chordTones.includes(toPitchClass(pitch)) && { backgroundColor: colors[color] }}
        />
      </>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="keyboard" style={{ width, height }}>
        {zones.map((zone, index) => (
          <KeySurface
            key={index}
            zone={zone}
            accessibilityLabel={`Key ${formatPitch(zone.pitch)}`}
            className="items-center justify-end gap-0.5 rounded-b-md border pb-1.5"
            style={{
              backgroundColor: isBlackKey(zone.pitch) ? colors.blackKey : colors.whiteKey,
              borderColor: colors.outlineStrong,
            }}

            renderContent={(isHeld) => renderMarks(zone.pitch, isHeld)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
