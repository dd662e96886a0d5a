import { BASIC_QUALITIES, FURTHER_QUALITIES } from '../../../music/chordQuality';
import { CONCERT_DISPLAY, spellDisplayedChord } from '../../../music/chordDisplay';
import { C_MAJOR } from '../../../music/key';
import { fitSymbol, layOutBar, measureSymbol, SYMBOL_LINE_HEIGHT } from '../symbolLayout';

const BOX = { left: 0, top: 0, width: 68, height: 39 };
const spellSymbol = (quality: string, bass: number | null = null) =>
  spellDisplayedChord(
    { root: 3, rootStep: 2, quality, bass, bassStep: bass && 6 },
    C_MAJOR,
    CONCERT_DISPLAY,
  );

test('a short symbol keeps its size and its line', () => {
  expect(fitSymbol(spellSymbol('m7'), 25, 80)).toEqual({ size: 25, isStacked: false });
});

test('a slash chord stacks before it shrinks', () => {
  expect(fitSymbol(spellSymbol('maj7', 10), 25, 70)).toEqual({ size: 25, isStacked: true });
});

test.each([1, 2, 3, 4])(
  '%i slash chords of any quality stay inside a bar of a small phone',
  (chordCount) => {
    for (const quality of [...BASIC_QUALITIES, ...FURTHER_QUALITIES]) {
      const symbols = layOutBar(
        Array(chordCount).fill({ spelling: spellSymbol(quality, 10), beatCount: 1 }),
        BOX,
        25,
      );
      expect(symbols).toHaveLength(chordCount);
      for (const { spelling, size, isStacked, left, top } of symbols) {
        expect(left + measureSymbol(spelling, isStacked) * size).toBeLessThan(BOX.width + 0.01);
        expect(top + size * SYMBOL_LINE_HEIGHT).toBeLessThan(BOX.height + 0.01);
      }
    }
  },
);

test('four chords take two lines in a narrow bar and one in a wide bar', () => {
  const symbols = Array(4).fill({ spelling: spellSymbol('m7'), beatCount: 1 });
  const countLines = (width: number) =>
    new Set(layOutBar(symbols, { ...BOX, width }, 21).map(({ top }) => top)).size;
  expect(countLines(68)).toBe(2);
  expect(countLines(220)).toBe(1);
});
