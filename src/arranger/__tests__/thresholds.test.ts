import { createTestSong } from '../../../test/createTestSong';
import { checkStyle, listSimilarStyles } from '../../../test/styles/checkStyle';
import { createTestStyle, listAllStyles } from '../../../test/styles/createTestStyle';
import { arrangeSong, listPartNotes } from '../../../test/styles/measureNotes';

const A_MINOR_TRIAD = [9, 0, 4];
const A_MINOR_SCALE = [9, 11, 0, 2, 4, 5, 7];
const styles = listAllStyles();

describe.each(styles.map((style) => [style.id, style] as const))('%s', (_id, style) => {
  it('meets every threshold in six time signatures', () => {
    expect(checkStyle(style)).toEqual([]);
  });

  it('plays A minor on Am in every pitched part', () => {
    const bars = new Array(8).fill('Am').join('|');
    const song = createTestSong([{ type: 'chorus', bars }], { timeSig: style.timeSig });
    const notes = arrangeSong(song, style);

    for (const part of style.parts.filter(({ followMode }) => followMode !== 'drum')) {
      const partNotes = listPartNotes(notes, part.part);
      const sumTicks = (pitchClasses: number[]) =>
        partNotes.reduce(
          (sum, note) => sum + (pitchClasses.includes(note.pitch % 12) ? note.duration : 0),
          0,
        );
      const totalTicks = partNotes.reduce((sum, note) => sum + note.duration, 0);
      const isLine = part.voicing === 'line';

      // Lines add passing notes, but never the major third.
      expect([part.part, sumTicks([1])]).toEqual([part.part, 0]);
      expect(sumTicks(A_MINOR_TRIAD) / totalTicks).toBeGreaterThanOrEqual(isLine ? 0.5 : 1);
      expect(sumTicks(A_MINOR_SCALE) / totalTicks).toBeGreaterThanOrEqual(0.9);
    }
  });
});

it('has no two styles with more than 80% of their onsets in common', () => {
  expect(listSimilarStyles(styles)).toEqual([]);
});

it('reports a renamed copy as similar', () => {
  const [style] = styles;
  expect(listSimilarStyles([style!, { ...style!, id: 'copy' }])).toEqual([
    { ids: ['copy', style!.id], share: 1 },
  ]);
});

it('reports a monotonous drum part', () => {
  const style = createTestStyle([{ plays: 'drums', verse: { kick: 'x x x x' } }]);
  expect(checkStyle(style)).toContain('Drums: verse has 1 distinct bars in 16, expected 8');
});
