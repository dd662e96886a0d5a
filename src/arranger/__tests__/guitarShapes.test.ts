import { getChordPitchClasses, parseChord } from '../../music/chord';
import { BASIC_QUALITIES, FURTHER_QUALITIES } from '../../music/chordQuality';
import { C_MAJOR } from '../../music/key';
import { formatFrets, listShapePitches } from '../guitarFingering';
import { getGuitarShape } from '../guitarShapes';
import { listTonesByPriority } from '../harmony';

const ROOTS = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');

/** What is wrong with the shape for `symbol`. */
function listFaults(symbol: string, requiredToneCount: number): string[] {
  const chord = parseChord(symbol, C_MAJOR)!;
  const { frets, fingers, barre } = getGuitarShape(chord, C_MAJOR);
  const bass = chord.bass ?? chord.root;
  const pitches = listShapePitches(frets);
  const pitchClasses = pitches.map((pitch) => pitch % 12);
  const chordTones = [bass, ...getChordPitchClasses(chord, C_MAJOR)];
  const requiredTones = listTonesByPriority(chord.quality).slice(0, requiredToneCount);
  const stops = frets.filter((fret): fret is number => Boolean(fret));
  const singleFingers = fingers.filter((finger, index) => finger && frets[index] !== barre?.fret);
  const checks = {
    'only chord tones': pitchClasses.every((pitchClass) => chordTones.includes(pitchClass)),
    'the important tones': requiredTones.every((tone) =>
      pitchClasses.includes((chord.root + tone) % 12),
    ),
    'the bass note lowest': Math.min(...pitches) % 12 === bass,
    'four frets': Math.max(...stops) - Math.min(...stops) <= 3,
    'a finger on each stop': frets.every(
      (fret, index) => Boolean(fret) === Boolean(fingers[index]),
    ),
    'four fingers':
      fingers.every((finger) => (finger ?? 0) <= 4) &&
      new Set(singleFingers).size === singleFingers.length &&
      !(barre && singleFingers.includes(1)),
  };
  return Object.entries(checks).flatMap(([name, holds]) => (holds ? [] : [`${symbol}: ${name}`]));
}

it.each([...BASIC_QUALITIES, ...FURTHER_QUALITIES])(
  'has a playable %s shape on every root',
  (quality) => {
    expect(ROOTS.flatMap((root) => listFaults(root + quality, 3))).toEqual([]);
  },
);

it.each(['maj', 'm7', '9', '7sus4b9', 'dimMaj7'])(
  'has a playable %s shape over every bass note',
  (quality) => {
    const symbols = ROOTS.flatMap((root) => ROOTS.map((bass) => `${root}${quality}/${bass}`));
    expect(symbols.flatMap((symbol) => listFaults(symbol, 2))).toEqual([]);
  },
);

it.each([
  ['C', 'x32010', 'x32x1x'],
  ['G', '320003', '21xxx3'],
  ['D', 'xx0232', 'xxx132'],
  ['Am', 'x02210', 'xx231x'],
  ['F', '133211', '134211'],
  ['Bm', 'x24432', 'x13421'],
  ['Bb', 'x13331', 'x12341'],
  ['B7', 'x21202', 'x213x4'],
  ['G/B', 'x20003', 'x1xxx2'],
])('plays %s as %s with the fingers %s', (symbol, frets, fingers) => {
  const shape = getGuitarShape(parseChord(symbol, C_MAJOR)!, C_MAJOR);
  expect([formatFrets(shape.frets), formatFrets(shape.fingers)]).toEqual([frets, fingers]);
});
