import { createTestSong, formatChart } from '../../../../test/createTestSong';
import { findBuiltInStyle, listBuiltInStyles } from '../../../formats/style/builtInStyles';
import { createPreviewSong } from '../createPreviewSong';
import { listPickerStyles } from '../listPickerStyles';

const BAR_TICKS = 1920;

test.each([
  ['starts at the cursor', 'C | Dm | Em | F | G | Am', 1, 'Dm | Em | F | G'],
  ['wraps at the end', 'C | G7', 1, 'G7 | C | G7 | C'],
  ['carries a continued chord into its first bar', 'Eb | % | F | G | C', 1, 'Eb | F | G | C'],
  ['skips bars before the first chord', '% | % | D | E | F | G', 0, 'D | E | F | G'],
  ['has a progression for a song without chords', '% | %', 0, 'C | Am | F | G'],
])('a preview %s', (_, bars, cursorBar, expected) => {
  const preview = createPreviewSong(
    createTestSong(bars),
    findBuiltInStyle('campfire-pop'),
    cursorBar * BAR_TICKS,
  );
  expect(formatChart(preview)).toBe(expected);
});

test('a preview is in the style’s time signature and tempo', () => {
  const preview = createPreviewSong(
    createTestSong('C Am F G'),
    findBuiltInStyle('country-waltz'),
    0,
  );
  expect(preview).toMatchObject({ timeSig: '3/4', tempo: 108 });
  expect(formatChart(preview)).toMatch(/^C Am F \|/);
});

test('styles written for the song’s time signature come first', () => {
  const styles = listPickerStyles(listBuiltInStyles(), {
    tab: 'Country & Folk',
    query: null,
    timeSig: '3/4',
  });
  expect(styles[0].name).toBe('Country Waltz');
  expect(styles.every(({ genre }) => genre === 'Country & Folk')).toBe(true);
});

test('searching for "free" finds exactly the free styles, in every genre', () => {
  const styles = listPickerStyles(listBuiltInStyles(), {
    tab: 'Pop',
    query: 'free',
    timeSig: '4/4',
  });
  expect(new Set(styles)).toEqual(new Set(listBuiltInStyles().filter(({ isPro }) => !isPro)));
});
