import { findChordLetter, findShortcutCommand, SHORTCUTS } from '../shortcuts';

test.each([
  [{ key: 'Space', character: ' ' }, 'play'],
  [{ key: 'KeyZ', character: 'z', metaKey: true }, 'undo'],
  [{ key: 'KeyZ', character: '', ctrlKey: true, shiftKey: true }, 'redo'],
  [{ key: 'KeyW', character: 'z', metaKey: true }, 'undo'],
  [{ key: 'ArrowLeft', character: 'UIKeyInputLeftArrow', shiftKey: true }, 'beatLeft'],
  [{ key: 'ArrowUp', repeat: true }, 'tempoUp'],
  [{ key: 'Space', character: ' ', repeat: true }, null],
  [{ key: 'KeyR', character: 'r', metaKey: true }, null],
])('%j runs %s', (press, expected) => {
  expect(findShortcutCommand(press)).toBe(expected);
});

test.each([
  [{ key: 'KeyC', character: 'c' }, 'C'],
  [{ key: 'KeyQ', character: 'A', shiftKey: true }, 'A'],
  [{ key: 'KeyC', character: 'c', metaKey: true }, null],
  [{ key: 'KeyH', character: 'h' }, null],
])('%j types the root %s', (press, expected) => {
  expect(findChordLetter(press)).toBe(expected);
});

test('no combination has two meanings', () => {
  const combinations = [...Object.values(SHORTCUTS).flat(), ...'ABCDEFG'];
  expect(new Set(combinations).size).toBe(combinations.length);
});
