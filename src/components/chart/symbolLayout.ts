import type { ChordSpelling } from '../../music/chordDisplay';
import { NO_CHORD_SYMBOL, REPEAT_SYMBOL } from '../../song/barText';

/** Each part's font size, as a fraction of the root's. */
export const PART_SCALES = {
  minorMark: 0.68,
  extension: 0.56,
  degreeSign: 0.9,
  diminished: 0.66,
  bass: 0.58,
};

/** A symbol's height, as a multiple of the root's font size. */
export const SYMBOL_LINE_HEIGHT = 1.2;

const EMPTY_PARTS = { minorMark: '', extension: '', bass: '' };
export const NO_CHORD_SPELLING: ChordSpelling = { root: NO_CHORD_SYMBOL, ...EMPTY_PARTS };
export const REPEAT_SPELLING: ChordSpelling = { root: REPEAT_SYMBOL, ...EMPTY_PARTS };

/** Advance widths in ems in the extra-bold font, rounded up, for the glyphs of chord symbols. */
const GLYPH_GROUPS: readonly (readonly [string, number])[] = [
  ['Iijl', 0.3],
  ['./()t', 0.41],
  ['1♭°', 0.47],
  ['♯', 0.55],
  ['EF7asv', 0.62],
  ['B235689dgnou', 0.67],
  ['04', 0.7],
  ['Mm', 0.95],
  ['%', 1.04],
];
const CAPITAL_WIDTH = 0.78;
const GLYPH_WIDTHS = new Map(
  GLYPH_GROUPS.flatMap(([glyphs, width]) => [...glyphs].map((glyph) => [glyph, width] as const)),
);

/** An upper bound of the width of `text`, in ems. */
export function measureText(text: string): number {
  return [...text].reduce((width, glyph) => width + (GLYPH_WIDTHS.get(glyph) ?? CAPITAL_WIDTH), 0);
}

/** The ° glyph is small and raised by design, so it needs a larger size to be read. */
export function getExtensionScale(extension: string): number {
  if (extension === '°') return PART_SCALES.degreeSign;
  return extension.startsWith('°') ? PART_SCALES.diminished : PART_SCALES.extension;
}

/** The symbol's width in ems of its root. A stacked symbol has its bass under its extension. */
export function measureSymbol(spelling: ChordSpelling, isStacked: boolean): number {
  const extensionWidth = measureText(spelling.extension) * getExtensionScale(spelling.extension);
  const bassWidth = spelling.bass ? measureText(`/${spelling.bass}`) * PART_SCALES.bass : 0;
  return (
    measureText(spelling.root) +
    measureText(spelling.minorMark) * PART_SCALES.minorMark +
    (isStacked ? Math.max(extensionWidth, bassWidth) : extensionWidth + bassWidth)
  );
}

/** Stacks, and then shrinks, a symbol until it is no wider than `maxWidth`. */
export function fitSymbol(
  spelling: ChordSpelling,
  size: number,
  maxWidth: number,
): { size: number; isStacked: boolean } {
  if (measureSymbol(spelling, false) * size <= maxWidth) return { size, isStacked: false };
  return { size: Math.min(size, maxWidth / measureSymbol(spelling, true)), isStacked: true };
}

/** The space between two symbols of a bar, in ems. */
export const SYMBOL_GAP = 0.3;

/** A bar keeps one line unless two lines make its symbols this much larger. */
const TWO_LINE_MIN_GAIN = 1.08;

/** Puts a bar's symbols on one or two lines, at the largest common size up to `maxSize`. */
export function fitBarSymbols<Item extends { spelling: ChordSpelling }>(
  items: readonly Item[],
  box: { width: number; height: number },
  maxSize: number,
): { lines: (readonly Item[])[]; size: number } {
  const measureLine = (line: readonly Item[]): number =>
    line.reduce((width, item) => width + measureSymbol(item.spelling, true), 0) +
    SYMBOL_GAP * (line.length - 1);
  const fitLines = (lines: (readonly Item[])[]): { lines: typeof lines; size: number } => ({
    lines,
    size: Math.min(
      maxSize,
      box.height / (lines.length * SYMBOL_LINE_HEIGHT),
      box.width / Math.max(...lines.map(measureLine)),
    ),
  });
  const oneLine = fitLines([items]);
  if (items.length < 2) return oneLine;
  const splitIndex = Math.ceil(items.length / 2);
  const twoLines = fitLines([items.slice(0, splitIndex), items.slice(splitIndex)]);
  return twoLines.size > oneLine.size * TWO_LINE_MIN_GAIN ? twoLines : oneLine;
}
