import { BASIC_QUALITIES, FURTHER_QUALITIES } from '../../../music/chordQuality';
import { CONCERT_DISPLAY, spellDisplayedChord } from '../../../music/chordDisplay';
import { C_MAJOR } from '../../../music/key';
import {
  fitBarSymbols,
  fitSymbol,
  measureSymbol,
  SYMBOL_GAP,
  SYMBOL_LINE_HEIGHT,
} from '../symbolLayout';

const BOX = { width: 68, height: 39 };
const spell = (quality: string, bass: number | null = null) =>
  spellDisplayedChord(
    { root: 3, rootStep: 2, quality, bass, bassStep: bass && 6 },
    C_MAJOR,
    CONCERT_DISPLAY,
  );

test('a short symbol keeps its size and its line', () => {
  expect(fitSymbol(spell('m7'), 25, 80)).toEqual({ size: 25, isStacked: false });
});

test('a slash chord stacks before it shrinks', () => {
  expect(fitSymbol(spell('maj7', 10), 25, 70)).toEqual({ size: 25, isStacked: true });
});

test.each([1, 2, 3, 4])(
  '%i slash chords of any quality stay inside a bar of a small phone',
  (chordCount) => {
    for (const quality of [...BASIC_QUALITIES, ...FURTHER_QUALITIES]) {
      const { lines, size } = fitBarSymbols(
        Array(chordCount).fill({ spelling: spell(quality, 10) }),
        BOX,
        25,
      );
      const lineEms =
        lines[0].length * (measureSymbol(spell(quality, 10), true) + SYMBOL_GAP) - SYMBOL_GAP;
      expect(lines.flat()).toHaveLength(chordCount);
      expect(lineEms * size).toBeLessThan(BOX.width + 0.01);
      expect(lines.length * size * SYMBOL_LINE_HEIGHT).toBeLessThan(BOX.height + 0.01);
    }
  },
);

test('four chords take two lines in a narrow bar and one in a wide bar', () => {
  const items = Array(4).fill({ spelling: spell('m7') });
  expect(fitBarSymbols(items, BOX, 21).lines).toHaveLength(2);
  expect(fitBarSymbols(items, { ...BOX, width: 220 }, 21).lines).toHaveLength(1);
});
