import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { getDrumName } from '../../music/instruments';
import { MODE_SCALES } from '../../music/key';
import { formatPitch } from '../../music/noteName';
import { MIDDLE_C } from '../../music/units';
import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { KeySurface } from './KeySurface';
import { layOutPads } from './keyZones';

import { useKeyTouches } from './useKeyTouches';

/** Kick, snare, closed and open hi-hat; low and high tom, crash and ride. */
const DRUM_PITCHES = [36, 38, 42, 46, 45, 50, 49, 51];
const TOUCH_OPTIONS = { canSlide: false, topVelocity: 96, bottomVelocity: 112 };

/** Eight drum pads. On a pitched track they play the scale of the song's key. */
export function DrumPads({ width, height }: { width: number; height: number }): ReactElement {
  const { partColors } = useTheme();
  const armedTrackId = useAppStore('performance', (state) => state.armedTrackId);
  const isPitched = useOpenSong(({ tracks }) => tracks[armedTrackId ?? '']?.isDrumKit === false);
  const key = useOpenSong((song) => song.key);
  const mode = useOpenSong((song) => song.mode);

  const zones = useMemo(() => {
    const scale = [...MODE_SCALES[mode], 12].map((semitones) => MIDDLE_C + key + semitones);
    return layOutPads(isPitched ? scale : DRUM_PITCHES, width, height);
  }, [isPitched, key, mode, width, height]);
  const gesture = useKeyTouches(zones, TOUCH_OPTIONS);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width, height }}>
        {zones.map((zone, index) => {
          const name = (!isPitched && getDrumName(zone.pitch)) || formatPitch(zone.pitch);
          return (
            <KeySurface
              key={index}
              zone={zone}
              accessibilityLabel={`Pad ${name}`}
              className="items-center justify-center rounded-control border px-0.5"
              style={{
                backgroundColor: applyOpacity(partColors.recorded, 0.08),
                borderColor: applyOpacity(partColors.recorded, 0.35),
              }}

              renderContent={(isHeld) => (
                <Text
                  variant={zone.width < 70 ? 'caption' : 'label'}
                  color={isHeld ? 'blackKey' : 'textPrimary'}
                  maxFontSizeMultiplier={1.2}
                  className="text-center"
                >
                  {name}
                </Text>
              )}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}
