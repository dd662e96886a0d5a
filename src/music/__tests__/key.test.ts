import { createKey, describeKey, formatKeyName, parseKeyName } from '../key';

it.each([
  ['Bb', 10, null],
  ['F#m', 6, 'minor'],
  ['e♭ Minor', 3, 'minor'],
  ['B flat major', 10, 'major'],
  ['bm', 11, 'minor'],
])('parseKeyName reads %s', (text, pitchClass, mode) => {
  expect(parseKeyName(text)).toMatchObject({ tonic: { pitchClass }, mode });
});

it('parseKeyName refuses a mode that songs cannot have', () => {
  expect(parseKeyName('D dorian')).toBeNull();
});

it('spells a tonic by its mode', () => {
  expect(formatKeyName(createKey(1, 'major'))).toBe('Db');
  expect(formatKeyName(createKey(1, 'minor'))).toBe('C#m');
});

it('describes a key with glyphs', () => {
  expect(describeKey(createKey(10, 'minor'))).toBe('B♭ minor');
});
