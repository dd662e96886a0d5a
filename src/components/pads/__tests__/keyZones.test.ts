import { findZoneIndex, layOutKeys, layOutPads, shiftKeyboard } from '../keyZones';

describe('key zones', () => {
  const keys = layOutKeys(60, 7, 350, 100);
  const findPitch = (x: number, y: number) => keys[findZoneIndex(keys, x, y)]?.pitch;

  it('gives a touch to the black key that covers a white one', () => {
    expect([findPitch(45, 20), findPitch(45, 80), findPitch(351, 80)]).toEqual([61, 60, undefined]);
  });

  it('ends the keyboard at the highest MIDI pitch', () => {
    expect(Math.max(...layOutKeys(96, 26, 1100, 100).map(({ pitch }) => pitch))).toBe(127);
  });

  it('shifts by octaves, or to the next C or F when an octave does not fit', () => {
    expect([shiftKeyboard(60, 9, 1), shiftKeyboard(60, 5, 1), shiftKeyboard(60, 5, -1)]).toEqual([
      72, 65, 53,
    ]);
  });

  it('puts the pads in one row when two would be too small to hit', () => {
    const countRows = (height: number) =>
      new Set(layOutPads([1, 2, 3, 4, 5, 6, 7, 8], 600, height).map(({ top }) => top)).size;
    expect([countRows(120), countRows(80)]).toEqual([2, 1]);
  });
});
