import { C_MAJOR } from '../../music/key';
import { formatBarText, parseBarText } from '../barText';

it.each([
  ['Am7', '4/4', [0]],
  ['F G', '4/4', [0, 2]],
  ['F G', '3/4', [0, 2]],
  ['F G', '5/4', [0, 3]],
  ['F G', '6/8', [0, 1]],
  ['F G', '2/2', [0, 2]],
  ['C F G', '4/4', [0, 2, 3]],
  ['C F G C', '5/4', [0, 2, 3, 4]],
  ['F . . G', '4/4', [0, 3]],
  ['F / G', '4/4', [0, 2]],
  ['C . . G . .', '6/8', [0, 1]],
  ['% G', '4/4', [2]],
  ['%', '4/4', []],
  ['', '4/4', []],
])('puts the chords of "%s" in %s on beats %j', (text, timeSig, beats) => {
  expect(parseBarText(text, C_MAJOR, timeSig).chords.map(({ beat }) => beat)).toEqual(beats);
});

it.each(['N.C.', 'NC', 'n.c.'])('reads %s as no chord', (text) => {
  expect(parseBarText(text, C_MAJOR, '4/4')).toEqual({ chords: [{ beat: 0, chord: null }] });
});

it.each([
  ['C H7', '4/4', '"H7" is not a chord'],
  ['C F G', '6/8', 'it has 3 chords, but a bar of 6/8 holds 2'],
  ['C . . . G', '4/4', '"G" falls between the 4 beats'],
])('refuses "%s" in %s', (text, timeSig, error) => {
  expect(parseBarText(text, C_MAJOR, timeSig).error).toContain(error);
});

it.each(['C', 'F G', 'F . . G', '. . N.C. .', '%'])('writes "%s" back unchanged', (text) => {
  expect(formatBarText(parseBarText(text, C_MAJOR, '4/4').chords, C_MAJOR, '4/4')).toBe(text);
});
