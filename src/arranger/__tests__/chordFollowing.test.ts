import { createTestSong } from '../../../test/createTestSong';
import {
  createTestStyle,
  listNoteNames,
  listOnsetBeats,
} from '../../../test/styles/createTestStyle';
import { arrangeSong, listPartNotes } from '../../../test/styles/measureNotes';
import { findBuiltInStyle } from '../../formats/style/builtInStyles';

type Parts = Parameters<typeof createTestStyle>[0];

/** A bar of N.C. follows the chords, so that the last one does not ring out. */
function arrangeChart(bars: string, parts: Parts, key = 'C') {
  return arrangeSong(createTestSong(`${bars} | N.C.`, { key }), createTestStyle(parts));
}

function playBass(bars: string, styleId: string) {
  return listPartNotes(arrangeSong(createTestSong(bars), findBuiltInStyle(styleId)!), 'Bass');
}

describe('regression cases', () => {
  it('plays E in the bass on beat 3 of G C/E', () => {
    expect(listNoteNames(playBass('G C/E | F', 'campfire-pop'), 2, 2.25)).toMatch(/^E\d$/);
  });

  it('plays Db in the Bossa Nova bass on beat 3 of C Db', () => {
    expect(listNoteNames(playBass('C Db | C', 'bossa-nova'), 2, 2.25)).toMatch(/^Db\d$/);
  });

  it('holds no Bb from Gm7 into Cmaj7', () => {
    const notes = arrangeChart('Gm7 | Cmaj7', [{ plays: 'close', verse: 'x - - - | -' }]);
    const flats = notes.filter(({ pitch }) => pitch % 12 === 10);
    expect(flats.map(({ tick, duration }) => tick + duration)).toEqual([1920]);
  });
});

describe('bass', () => {
  it('inserts the root at a change that the pattern rests on', () => {
    const notes = arrangeChart('C F', [{ plays: 'bass', verse: '1 . . 5' }]);
    expect(listNoteNames(notes)).toBe('C2 F2 C3');
  });

  it('inserts nothing with restsOnChanges, and starts the chord on its root', () => {
    const notes = arrangeChart('C F', [{ plays: 'bass', restsOnChanges: true, verse: '1 . . 5' }]);
    expect(listNoteNames(notes)).toBe('C2 F2');
    expect(listOnsetBeats(notes)).toEqual([0, 3]);
  });

  it('plays the slash note for both root and fifth', () => {
    expect(listNoteNames(arrangeChart('C/E', [{ plays: 'bass', verse: '1 5 v 1' }]))).toBe(
      'E2 E2 E2 E2',
    );
  });

  it('approaches the next root by a step or a fifth', () => {
    const [, approach, root] = arrangeChart('C | F', [{ plays: 'bass', verse: '1 - - a' }]);
    expect([-2, -1, 1, 2, -5, 7]).toContain(approach!.pitch - root!.pitch);
  });

  it('walks without repeating a note, mostly by step', () => {
    const notes = arrangeChart('Dm7 | G7 | Cmaj7 | A7 | Dm7 | G7 | C6', [
      { plays: 'bass', verse: '1 w w w' },
    ]);
    const steps = notes.slice(1).map((note, index) => Math.abs(note.pitch - notes[index]!.pitch));
    expect(steps).not.toContain(0);
    expect(steps.filter((step) => step <= 2).length / steps.length).toBeGreaterThan(0.5);
  });

  it('takes the walk-up only before a change', () => {
    const notes = arrangeChart('C | C | F', [{ plays: 'bass', verse: '1 . . . > 1 . w w' }]);
    expect(listNoteNames(notes)).toBe('C2 C2 D2 E2 F2');
  });
});

describe('lines', () => {
  const parts = [{ plays: 'line', verse: '12 34 56 7b7' }];

  it.each([
    ['C', 'C4 D4 E4 F4 G4 A4 C5 Bb4'],
    ['Am', 'A3 B3 C4 D4 E4 F4 A4 G4'],
    ['Dm6', 'D4 E4 F4 G4 A4 B4 B4 C5'],
    ['Fmaj7', 'F4 G4 A4 B4 C5 D5 E5 E5'],
    ['A7', 'A3 B3 Db4 D4 E4 Gb4 G4 G4'],
    ['Csus4', 'C4 D4 F4 F4 G4 A4 C5 Bb4'],
  ])('takes the degrees of %s from the chord, the key or its mode', (chord, expected) => {
    expect(listNoteNames(arrangeChart(chord, parts))).toBe(expected);
  });

  it('drops a held note that is a semitone above a chord tone', () => {
    expect(listNoteNames(arrangeChart('Em', [{ plays: 'line', verse: '2 2 - -' }]))).toBe('F4 E4');
  });

  it('plays two voices as a power chord', () => {
    expect(listNoteNames(arrangeChart('Dm', [{ plays: 'close', verse: '[13] - - -' }]))).toBe(
      'D4 A4',
    );
  });
});

describe('keys', () => {
  it('moves to the nearest inversion', () => {
    const notes = arrangeChart('C | F | G', [{ plays: 'close', voices: 3, verse: 'x - - -' }]);
    expect(listNoteNames(notes)).toBe('C4 E4 G4 C4 F4 A4 B3 D4 G4');
  });

  it('leaves out the root when rootless', () => {
    const notes = arrangeChart('C9', [{ plays: 'close', isRootless: true, verse: 'x - - -' }]);
    expect(listNoteNames(notes)).toBe('D4 E4 G4 Bb4');
  });

  it('ties the common tones of a held chord', () => {
    const notes = arrangeChart('C Am', [{ plays: 'close', voices: 3, verse: 'x - - -' }]);
    expect(notes.map(({ pitch, duration }) => [pitch, duration])).toEqual([
      [60, 1920],
      [64, 1920],
      [67, 960],
      [69, 960],
    ]);
  });

  it('drops a remainder of a sixteenth', () => {
    expect(listOnsetBeats(arrangeChart('C F', [{ plays: 'close', verse: 'x - -... x' }]))).toEqual([
      0, 3,
    ]);
  });

  it('adds a soft chord for a chord that the pattern misses', () => {
    const notes = arrangeChart('C F | C', [{ plays: 'close', voices: 3, verse: 'X . . .' }]);
    expect(listNoteNames(notes, 2, 3)).toBe('C4 F4 A4');
    expect(notes[3]!.velocity).toBeLessThan(notes[0]!.velocity);
  });
});

describe('pushes', () => {
  const piano = { plays: 'close', voices: 3, verse: 'x . . .P | - . . .' };

  it('takes the next chord and holds it over the bar line', () => {
    const notes = arrangeChart('C | F', [piano]);
    expect(listNoteNames(notes, 3, 8)).toBe('C4 F4 A4');
    expect(notes[3]).toMatchObject({ tick: 1680, duration: 720 });
  });

  it('is held into the next block', () => {
    const notes = arrangeChart('C | C | C | C | C | C | C | C | F', [
      { ...piano, verse: '- . . . | x . . .P' },
    ]);
    expect(listNoteNames(notes, 31, 36)).toBe('C4 F4 A4');
  });

  it('makes other parts push or stop with it', () => {
    const notes = arrangeChart('C | D', [
      piano,
      { plays: 'bass', verse: '1 . . .5' },
      { plays: 'line', verse: '3 - - -' },
    ]);
    expect(listNoteNames(listPartNotes(notes, 'Bass'), 3, 4)).toBe('D2');
    expect(listPartNotes(notes, 'Lead')[0]!.duration).toBe(1680);
  });
});

describe('guitar', () => {
  it('strums down from the bass, and up over four strings more softly', () => {
    const notes = arrangeChart('G', [{ plays: 'guitar', verse: 'D . U .' }]);
    expect(listNoteNames(notes, 0, 1)).toBe('G2 B2 D3 G3 B3 G4');
    expect(listNoteNames(notes, 2, 3)).toBe('G4 B3 G3 D3');
    expect(notes[1]!.tick - notes[0]!.tick).toBe(8);
    expect(notes[6]!.velocity).toBeLessThan(notes[0]!.velocity);
  });

  it('alternates the bass, but starts a new chord on its root', () => {
    expect(listNoteNames(arrangeChart('C | C D', [{ plays: 'guitar', verse: 'B . b .' }]))).toBe(
      'C3 G2 C3 D3',
    );
  });
});

it('plays only the drums during N.C. and before the first chord', () => {
  const notes = arrangeChart('% | C N.C.', [
    { plays: 'drums', verse: { kick: 'x . x .' } },
    { plays: 'bass', verse: '1 - - -' },
  ]);
  expect(listPartNotes(notes, 'Drums')).toHaveLength(6);
  expect(listPartNotes(notes, 'Bass')).toMatchObject([{ tick: 1920, duration: 960 }]);
});
