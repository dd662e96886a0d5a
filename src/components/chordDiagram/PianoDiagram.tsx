import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { MODE_SCALES } from '../../music/key';
import { createAccentColors } from '../../theme/accents';
import { useTheme } from '../../theme/ThemeProvider';
import { PIANO_KEY_COUNT } from './pianoKeys';

const WHITE_WIDTH = 12;
const BLACK_WIDTH = 8;
const VIEW_HEIGHT = 64;
const BLACK_HEIGHT = 39;
/** The bright shade in every theme, because the dark one is too near the black keys. */
const PRESSED_COLOR = createAccentColors(true).partColors.Piano;

const ALL_KEYS = Array.from({ length: PIANO_KEY_COUNT }, (_, pianoKey) => pianoKey);
const WHITE_KEYS = ALL_KEYS.filter((pianoKey) => MODE_SCALES.major.includes(pianoKey % 12));
const BLACK_KEYS = ALL_KEYS.filter((pianoKey) => !WHITE_KEYS.includes(pianoKey));
const VIEW_WIDTH = WHITE_KEYS.length * WHITE_WIDTH;

interface PianoDiagramProps {
  pressedKeys: readonly number[];
  width: number;
  height: number;
}

export function PianoDiagram({ pressedKeys, width, height }: PianoDiagramProps): ReactElement {
  const { colors } = useTheme();
  const getFill = (pianoKey: number, idleColor: string): string =>
    pressedKeys.includes(pianoKey) ? PRESSED_COLOR : idleColor;
  return (
    <Svg width={width} height={height} viewBox={`-1 -1 ${VIEW_WIDTH + 2} ${VIEW_HEIGHT + 2}`}>
      {WHITE_KEYS.map((pianoKey, index) => (
        <Rect
          key={pianoKey}
          x={index * WHITE_WIDTH}
          width={WHITE_WIDTH}
          height={VIEW_HEIGHT}
          rx={2}
          fill={getFill(pianoKey, colors.whiteKey)}
          stroke={colors.blackKey}
          strokeWidth={0.8}
        />
      ))}
      {BLACK_KEYS.map((pianoKey) => (
        <Rect
          key={pianoKey}
          x={WHITE_KEYS.indexOf(pianoKey + 1) * WHITE_WIDTH - BLACK_WIDTH / 2}
          width={BLACK_WIDTH}
          height={BLACK_HEIGHT}
          rx={1.5}
          fill={getFill(pianoKey, colors.blackKey)}
          stroke={colors.blackKey}
          strokeWidth={1.2}
        />
      ))}
    </Svg>
  );
}
