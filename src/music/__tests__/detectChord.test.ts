import { Note } from 'tonal';
import { formatChord } from '../chord';
import { detectChord } from '../detectChord';
import { C_MAJOR } from '../key';

const toPitches = (names) => names.split(' ').map(Note.midi);

it.each([
  ['C4 E4 G4', 'C'],
  ['A3 C4 E4 G4', 'Am7'],
  ['C4 E4 G4 A4', 'C6'],
  ['F#3 A3 D4', 'D/F#'],
  ['G2 F3 B3', 'G7'],
  ['Bb2 D4 F4 Ab4 C5', 'Bb9'],
])('names %s as %s', (names, expected) => {
  expect(formatChord(detectChord(toPitches(names), C_MAJOR), C_MAJOR)).toBe(expected);
});

it.each(['C4', 'C4 C#4 D4'])('finds no chord in %s', (names) => {
  expect(detectChord(toPitches(names), C_MAJOR)).toBeNull();
});
