import { parseChord } from '../chord';
import {
  formatSpelling,
  getWrittenKey,
  spellDisplayedChord,
  type ChordNotation,
} from '../chordDisplay';
import { createKey, describeKey, parseKeyName } from '../key';

function formatChords(symbols: string, keyName: string, notation: ChordNotation, capoFret = 2) {
  const { tonic, mode } = parseKeyName(keyName)!;
  const key = { ...tonic, mode: mode ?? 'major' };
  return symbols
    .split(' ')
    .map((symbol) =>
      formatSpelling(spellDisplayedChord(parseChord(symbol, key)!, key, { notation, capoFret })),
    )
    .join(' ');
}

test.each<[ChordNotation, string]>([
  ['concert', 'B♭ Gm7 E♭/G F7♭9'],
  ['bFlat', 'C Am7 F/A G7♭9'],
  ['eFlat', 'G Em7 C/E D7♭9'],
  ['f', 'F Dm7 B♭/D C7♭9'],
  ['roman', 'I vi7 IV/6 V7♭9'],
  ['nashville', '1 6m7 4/6 57♭9'],
])('concert B♭ major in the %s notation reads %s', (notation, expected) => {
  expect(formatChords('Bb Gm7 Eb/G F7b9', 'Bb', notation)).toBe(expected);
});

test('concert A with capo 2 reads as G', () => {
  expect(formatChords('A F#m D E/G#', 'A', 'capo', 2)).toBe('G Em C D/F♯');
});

test('each capo fret lowers the written key by a semitone', () => {
  const tonics = [1, 2, 3, 4, 5, 6, 7, 8, 9].map(
    (capoFret) =>
      describeKey(getWrittenKey(createKey(0, 'major'), { notation: 'capo', capoFret })).split(
        ' ',
      )[0],
  );
  expect(tonics.join(' ')).toBe('B B♭ A A♭ G F♯ F E E♭');
});

test('numerals outside the major scale carry an accidental', () => {
  expect(formatChords('Am Bdim C F G E7 D#dim7', 'Am', 'roman')).toBe(
    'i ii° ♭III ♭VI ♭VII V7 ♯iv°7',
  );
});

test('a degree that would need a double accidental takes the simpler name', () => {
  expect(formatChords('Eb Cb', 'F#', 'nashville')).toBe('6 4');
});

test('only a minor chord has a minor mark', () => {
  const key = createKey(0, 'major');
  const spellSymbol = (symbol: string) =>
    spellDisplayedChord(parseChord(symbol, key)!, key, { notation: 'concert', capoFret: 1 });
  expect(spellSymbol('Cmaj7')).toMatchObject({ minorMark: '', extension: 'maj7' });
  expect(spellSymbol('Cmadd9')).toMatchObject({ minorMark: 'm', extension: 'add9' });
});
