import { groupNotesByBar, listStemNotes } from '../noteOperations';

function createNote(id: string, tick: number, velocity = 96) {
  return { id, tick, velocity, pitch: 60, duration: 960 };
}

describe('groupNotesByBar', () => {
  test('puts a note that crosses a bar line in the bar where it starts', () => {
    const notes = [createNote('a', 0), createNote('b', 1919), createNote('c', 3840)];
    expect([...groupNotesByBar(notes, 1920)]).toEqual([
      [0, [notes[0], notes[1]]],
      [2, [notes[2]]],
    ]);
  });
});

describe('listStemNotes', () => {
  const notes = [
    createNote('soft', 0, 40),
    createNote('loud', 0, 110),
    createNote('medium', 0, 80),
    createNote('later', 240, 20),
  ];
  const listStemIds = (...selectedIds: string[]) =>
    listStemNotes(notes, new Set(selectedIds)).map(({ id }) => id);

  test('keeps only the loudest note of a chord', () => {
    expect(listStemIds()).toEqual(['loud', 'later']);
  });

  test('keeps a selected note that a louder one would cover', () => {
    expect(listStemIds('soft')).toEqual(['soft', 'loud', 'later']);
  });

  test('keeps the loudest unselected note, which a velocity drag can uncover', () => {
    expect(listStemIds('loud')).toEqual(['loud', 'medium', 'later']);
  });
});
