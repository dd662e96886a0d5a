import { getMeter } from '../../music/timeSignature';
import { MAX_MIDI_VALUE } from '../../music/units';
import type { PatternNote, Style, StylePart } from '../../song/style';

/** One bar of a style's groove, for artwork. */
export interface StyleGrid {
  stepCount: number;
  stepsPerBeat: number;
  /** Top row first. A cell is 0 for a rest, else the velocity from 0 to 1. */
  rows: number[][];
}

const ROW_COUNT = 4;
const KICK_PITCHES = [35, 36];
const SNARE_PITCHES = [37, 38, 39, 40];
const CYMBAL_PITCHES = [42, 44, 46, 51, 53, 59];

function listFirstBarNotes({ patterns }: StylePart, barTicks: number): PatternNote[] {
  const { notes } = patterns.verse.notes.length > 0 ? patterns.verse : patterns.chorus;
  return notes.filter(
    ({ tick, variation }) => tick < barTicks && variation !== 'b' && variation !== 'change',
  );
}

/** Cymbals, percussion, snare and kick. Pitched parts fill the rows that the drums leave empty. */
export function getStyleGrid(style: Style): StyleGrid {
  const { barTicks, chordBeatCount, isCompound } = getMeter(style.timeSig);
  const stepsPerBeat = isCompound ? 3 : 4;
  const stepCount = chordBeatCount * stepsPerBeat;
  const listPartNotes = (isDrumPart: boolean): PatternNote[][] =>
    style.parts
      .filter((part) => (part.followMode === 'drum') === isDrumPart)
      .map((part) => listFirstBarNotes(part, barTicks));

  const drumNotes = listPartNotes(true).flat();
  const kitPitches = [...CYMBAL_PITCHES, ...SNARE_PITCHES, ...KICK_PITCHES];
  const noteRows = [
    drumNotes.filter(({ pitch }) => CYMBAL_PITCHES.includes(pitch)),
    drumNotes.filter(({ pitch }) => !kitPitches.includes(pitch)),
    drumNotes.filter(({ pitch }) => SNARE_PITCHES.includes(pitch)),
    drumNotes.filter(({ pitch }) => KICK_PITCHES.includes(pitch)),
    ...listPartNotes(false),
  ].filter((notes) => notes.length > 0);

  const rows = Array.from({ length: ROW_COUNT }, (_, rowIndex) => {
    const cells = new Array<number>(stepCount).fill(0);
    for (const { tick, velocity } of noteRows[rowIndex] ?? []) {
      const step = Math.min(stepCount - 1, Math.round((tick * stepCount) / barTicks));
      cells[step] = Math.max(cells[step] ?? 0, velocity / MAX_MIDI_VALUE);
    }
    return cells;
  });
  return { stepCount, stepsPerBeat, rows };
}
