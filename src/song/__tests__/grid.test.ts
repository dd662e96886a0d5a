import { createGrid, findAdjacentLine, quantizeNotes, snapTick } from '../grid';

const createNote = (tick: number, velocity = 90) => ({ tick, duration: 100, pitch: 60, velocity });

describe('the grid', () => {
  it.each([
    ['1/4', 480],
    ['1/8', 720],
    ['1/16', 600],
    ['1/4T', 640],
    ['1/8T', 640],
    ['1/16T', 640],
  ] as const)('snaps tick 650 at %s to %i', (division, expectedTick) => {
    expect(snapTick(createGrid('4/4', division), 650)).toBe(expectedTick);
  });

  it('follows the dotted beat in 6/8', () => {
    expect(createGrid('6/8', '1/4').offsets).toEqual([0, 720, 1440]);
  });

  it('starts again in each bar when the step does not divide it', () => {
    const grid = createGrid('3/4', '1/2');
    expect([960, 1440].map((tick) => findAdjacentLine(grid, tick, 1))).toEqual([1440, 2400]);
    expect(findAdjacentLine(grid, 1440, -1)).toBe(960);
  });

  it('does not swing triplets', () => {
    expect(createGrid('3/4', '1/4T', (tick) => tick + 7).offsets[1]).toBe(320);
  });

  it('keeps the louder of two notes that quantize to one position', () => {
    const notes = [createNote(470, 60), createNote(500, 110)];
    expect(quantizeNotes(notes, createGrid('4/4', '1/4'), 1920)).toEqual([createNote(480, 110)]);
  });

  it('quantizes no note past the end', () => {
    expect(quantizeNotes([createNote(1900)], createGrid('4/4', '1/4'), 1920)[0].tick).toBe(1440);
  });
});
