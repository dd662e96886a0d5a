import type { TimeSignature } from '../../src/music/timeSignature';
import type { Song } from '../../src/song/song';
import { createTestSong } from '../createTestSong';

/** Pop, jazz and blues forms in several keys, with slash chords and changes within the bar. */
export function listTestSongs(timeSig: TimeSignature, tempo: number): Song[] {
  const options = { timeSig, tempo };
  return [
    createTestSong(
      [
        { type: 'intro', bars: 'G | D | Em | C' },
        { type: 'verse', bars: 'G | D/F# | Em | C | G | Am7 | C G/B | Dsus4 D' },
        { type: 'chorus', bars: 'C | G | D | Em | C | G B7 | Em Am | D' },
        { type: 'ending', bars: 'C D | G' },
      ],
      { ...options, key: 'G' },
    ),
    createTestSong(
      [
        { type: 'verse', bars: 'Fm7 | Bb7 | Ebmaj7 | Abmaj7 | Dm7b5 | G7b9 | Cm7 | C7' },
        { type: 'chorus', bars: 'Fm7 Bb7 | Gm7 C7 | Fm7 | Bb7 | Eb6 Edim7 | Fm7 Bb7 | Ebmaj7 | %' },
      ],
      { ...options, key: 'Eb' },
    ),
    createTestSong(
      [
        { type: 'chorus', bars: 'A7 | D7 | A7 | % | D9 | % | A7 | % | E7 | D7 | A7 D7 | A7 E7' },
        { type: 'fill', bars: 'A7 | E7' },
        { type: 'verse', bars: 'Bm | G | D | F#7' },
      ],
      { ...options, key: 'A' },
    ),
  ];
}
