import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getStyleGrid, type StyleGrid } from '../formats/style/getStyleGrid';
import type { Style } from '../song/style';
import { applyOpacity } from '../theme/color';
import { useTheme } from '../theme/ThemeProvider';

/** From a rest to an accent. */
const LEVEL_OPACITIES = [0.09, 0.55, 0.8, 1];
const MIN_STEP_WIDTH = 5;
const MAX_TILE_STEP_COUNT = 8;
const PADDING = 6;

function getLevel(velocity: number): number {
  if (velocity === 0) return 0;
  if (velocity < 0.55) return 1;
  return velocity < 0.75 ? 2 : 3;
}

/** Where a whole bar of sixteenths would not fit, merges them into eighths and drops the rest. */
function fitRows({ rows, stepCount, stepsPerBeat }: StyleGrid, width: number): number[][] {
  if (width / stepCount >= MIN_STEP_WIDTH) return rows;
  if (stepsPerBeat === 3) return rows.map((cells) => cells.slice(0, 6));
  return rows.map((cells) =>
    Array.from({ length: Math.min(stepCount / 2, MAX_TILE_STEP_COUNT) }, (_, index) =>
      Math.max(...cells.slice(2 * index, 2 * index + 2)),
    ),
  );
}

/** Returns one SVG path for each level, so that a tile has four native views instead of 64. */
function createLevelPaths(rows: number[][], width: number, height: number): string[] {
  const paths = LEVEL_OPACITIES.map(() => '');
  const rowHeight = height / rows.length;
  rows.forEach((cells, rowIndex) => {
    const stepWidth = width / cells.length;
    const gap = Math.min(stepWidth * 0.22, 3);
    const radius = Math.min(2, (stepWidth - gap) / 2);
    const innerWidth = stepWidth - gap - 2 * radius;
    const innerHeight = rowHeight - gap - 1 - 2 * radius;
    const drawCorner = (x: number, y: number): string =>
      `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
    const outline =
      `h${innerWidth}${drawCorner(1, 1)}v${innerHeight}${drawCorner(-1, 1)}` +
      `h${-innerWidth}${drawCorner(-1, -1)}v${-innerHeight}${drawCorner(1, -1)}z`;
    cells.forEach((velocity, step) => {
      const x = step * stepWidth + gap / 2 + radius;
      const y = rowIndex * rowHeight + (gap + 1) / 2;
      paths[getLevel(velocity)] += `M${x} ${y}${outline}`;
    });
  });
  return paths;
}

const pathCache = new WeakMap<Style, Map<string, string[]>>();

/** A list recycles its rows while scrolling, so each style's paths are built once for each size. */
function getLevelPaths(style: Style, width: number, height: number): string[] {
  const pathsBySize = pathCache.get(style) ?? new Map<string, string[]>();
  const size = `${width}x${height}`;
  const paths =
    pathsBySize.get(size) ?? createLevelPaths(fitRows(getStyleGrid(style), width), width, height);
  pathCache.set(style, pathsBySize.set(size, paths));
  return paths;
}

interface DrumPatternArtworkProps {
  style: Style;
  width: number;
  height: number;
}

/** A style's picture: one bar of its drum pattern, in the colour of its genre. */
export const DrumPatternArtwork = memo(function DrumPatternArtwork({
  style,
  width,
  height,
}: DrumPatternArtworkProps): ReactElement {
  const color = useTheme().genreColors[style.genre];
  const gridWidth = width - 2 * PADDING;
  const gridHeight = height - 2 * PADDING;
  const paths = getLevelPaths(style, gridWidth, gridHeight);
  return (
    <View
      aria-hidden
      className="rounded-chip"
      style={{ width, height, padding: PADDING, backgroundColor: applyOpacity(color, 0.11) }}
    >
      <Svg width={gridWidth} height={gridHeight}>
        {paths.map((path, level) => (
          <Path key={level} d={path} fill={color} fillOpacity={LEVEL_OPACITIES[level]} />
        ))}
      </Svg>
    </View>
  );
});
