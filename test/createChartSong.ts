import { createTestSong } from './createTestSong';

/** A song with every kind of section, repeats, slash chords and bars of two chords. */
export function createChartSong() {
  return createTestSong(
    [
      { type: 'intro', bars: 'Cmaj7 | % | Fmaj7 | Gsus4 G' },
      { repeatCount: 2, bars: 'C | G/B | Am7 | Em7 | F | C/E | Dm7 | G7' },
      { type: 'chorus', bars: 'Fmaj7 | G7 | Em7 | Am7 | Dm7 | Bb9 | C A7 | Dm G7' },
      { type: 'ending', bars: 'Fm6 | Cmaj7' },
    ],
    { title: 'Late Train Home', tempo: 84 },
  );
}
