import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import type { GuitarShape } from '../../arranger/guitarShapes';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/typography';

const VIEW_WIDTH = 120;
const VIEW_HEIGHT = 110;
const LEFT = 26;
const TOP = 17;
const STRING_PITCH = 17;
const STRING_COUNT = 6;
const FRET_COUNT = 5;
const FRET_PITCH = 18;
const DOT_RADIUS = 7.2;
const MARK_Y = 7;
const RIGHT = LEFT + STRING_PITCH * (STRING_COUNT - 1);

const GRID_PATH = [
  ...Array.from(
    { length: STRING_COUNT },
    (_, index) => `M${getStringX(index)} ${TOP}v${FRET_COUNT * FRET_PITCH}`,
  ),
  ...Array.from(
    { length: FRET_COUNT + 1 },
    (_, index) => `M${LEFT} ${TOP + index * FRET_PITCH}H${RIGHT}`,
  ),
].join('');

function getStringX(stringIndex: number): number {
  return LEFT + stringIndex * STRING_PITCH;
}

/** The fret at the top of the diagram: 1 if the shape fits under the nut. */
function getFirstFret({ frets }: GuitarShape): number {
  const stoppedFrets = frets.flatMap((fret) => (fret ? [fret] : []));
  return Math.max(...stoppedFrets) <= FRET_COUNT ? 1 : Math.min(...stoppedFrets);
}

/** A chord box with the low E string on the left, and a finger number in each dot. */
export function GuitarDiagram({
  shape,
  height,
}: {
  shape: GuitarShape;
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  const { frets, fingers, barre } = shape;
  const firstFret = getFirstFret(shape);
  const getFretY = (fret: number): number => TOP + (fret - firstFret + 0.5) * FRET_PITCH;

  function renderString(fret: number | null, stringIndex: number): ReactElement | null {
    const x = getStringX(stringIndex);
    const markProps = { stroke: colors.textSecondary, strokeWidth: 1.5, fill: 'none' };
    if (fret === null)
      return (
        <Path key={stringIndex} d={`M${x - 3.5} ${MARK_Y - 3.5}l7 7m0 -7l-7 7`} {...markProps} />
      );
    if (fret === 0) return <Circle key={stringIndex} cx={x} cy={MARK_Y} r={4} {...markProps} />;
    if (fret === barre?.fret && stringIndex > barre.firstString) return null;
    return (
      <G key={stringIndex}>
        <Circle cx={x} cy={getFretY(fret)} r={DOT_RADIUS} fill={colors.primary} />
        <Text
          x={x}
          y={getFretY(fret) + 3.6}
          textAnchor="middle"
          fontSize={10}
          fontFamily={FONT_FAMILIES.extrabold}
          fill={colors.onPrimary}
        >
          {fingers[stringIndex]}
        </Text>
      </G>
    );
  }

  return (
    <Svg
      width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path d={GRID_PATH} stroke={colors.outlineStrong} strokeWidth={1.2} />
      {firstFret === 1 ? (
        <Path
          d={`M${LEFT - 0.6} ${TOP - 1}H${RIGHT + 0.6}`}
          stroke={colors.textPrimary}
          strokeWidth={3}
        />
      ) : (
        <Text
          x={LEFT - DOT_RADIUS - 3}
          y={getFretY(firstFret) + 4}
          textAnchor="end"
          fontSize={12}
          fontFamily={FONT_FAMILIES.bold}
          fill={colors.textPrimary}
        >
          {firstFret}
        </Text>
      )}
      {barre && (
        <Rect
          x={getStringX(barre.firstString) - DOT_RADIUS}
          y={getFretY(barre.fret) - DOT_RADIUS}
          width={RIGHT - getStringX(barre.firstString) + 2 * DOT_RADIUS}
          height={2 * DOT_RADIUS}
          rx={DOT_RADIUS}
          fill={colors.primary}
        />
      )}
      {frets.map(renderString)}
    </Svg>
  );
}
