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
const SYMBOL_GAP = 0.3;

/** A bar keeps one line unless two lines make its symbols this much larger. */
const TWO_LINE_MIN_GAIN = 1.08;

export interface PositionedSymbol {
  spelling: ChordSpelling;
  size: number;
  isStacked: boolean;
  left: number;
  top: number;
}

/** A symbol with the number of beats that it lasts. */
export interface TimedSymbol {
  spelling: ChordSpelling;
  beatCount: number;
}

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

function measureLine(line: readonly TimedSymbol[], isStacked: boolean): number {
  return line.reduce(
    (width, { spelling }) => width + measureSymbol(spelling, isStacked) + SYMBOL_GAP,
    -SYMBOL_GAP,
  );
}

function fitLines(lines: readonly (readonly TimedSymbol[])[], box: Box, maxSize: number): number {
  const lineEms = Math.max(...lines.map((line) => measureLine(line, true)));
  return Math.min(maxSize, box.height / (lines.length * SYMBOL_LINE_HEIGHT), box.width / lineEms);
}

/** Each symbol is followed by a share of the spare width in proportion to its length. */
function positionLine(
  line: readonly TimedSymbol[],
  box: Box,
  size: number,
  top: number,
): PositionedSymbol[] {
  const isStacked = measureLine(line, false) * size > box.width;
  const spareWidth = box.width - measureLine(line, isStacked) * size;
  const lineBeatCount = line.reduce((count, { beatCount }) => count + beatCount, 0);
  let nextLeft = box.left;
  return line.map(({ spelling, beatCount }) => {
    const left = nextLeft;
    nextLeft +=
      (measureSymbol(spelling, isStacked) + SYMBOL_GAP) * size +
      (spareWidth * beatCount) / lineBeatCount;
    return { spelling, size, isStacked, left, top };
  });
}

/** Puts a bar's symbols on one or two lines of `box`, at the largest common size up to `maxSize`. */
export function layOutBar(
  symbols: readonly TimedSymbol[],
  box: Box,
  maxSize: number,
): PositionedSymbol[] {
  const splitIndex = Math.ceil(symbols.length / 2);
  const twoLines = [symbols.slice(0, splitIndex), symbols.slice(splitIndex)];
  const hasTwoLines =
    symbols.length > 1 &&
    fitLines(twoLines, box, maxSize) > fitLines([symbols], box, maxSize) * TWO_LINE_MIN_GAIN;
  const lines = hasTwoLines ? twoLines : [symbols];
  const size = fitLines(lines, box, maxSize);
  const lineHeight = size * SYMBOL_LINE_HEIGHT;
  const top = box.top + (box.height - lines.length * lineHeight) / 2;
  return lines.flatMap((line, index) => positionLine(line, box, size, top + index * lineHeight));
}
