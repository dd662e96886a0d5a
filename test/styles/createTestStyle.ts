import { Note } from 'tonal';
import { findBuiltInStyle, listBuiltInStyles } from '../../src/formats/style/builtInStyles';
import { compileStyle } from '../../src/formats/style/compileStyle';
import type { TrackNoteEvent } from '../../src/music/noteEvent';
import type { Style } from '../../src/song/style';

const DEFAULT_PARTS: Record<string, { part: string; instrument: string }> = {
  drums: { part: 'Drums', instrument: 'Standard Kit' },
  bass: { part: 'Bass', instrument: 'Fingered Bass' },
  close: { part: 'Piano', instrument: 'Grand Piano' },
  guitar: { part: 'Guitar', instrument: 'Steel Guitar' },
  line: { part: 'Lead', instrument: 'Violin' },
};

type TestPart = { plays: string } & Record<string, unknown>;

/** A 4/4 style in the step notation, without timing drift. `plays` gives a part's name. */
export function createTestStyle(parts: TestPart[], header: object = {}): Style {
  return compileStyle({
    id: 'test',
    name: 'Test',
    genre: 'Pop',
    isPro: false,
    timeSig: '4/4',
    tempo: 120,
    timingJitterMs: 0,
    ...header,
    parts: parts.map((part) => ({ ...DEFAULT_PARTS[part.plays], volume: 100, ...part })),
  });
}

export function listAllStyles(): Style[] {
  return listBuiltInStyles().map(({ id }) => findBuiltInStyle(id)!);
}

/** The pitch names of the notes that start in a quarter-note beat range, counted from 0. */
export function listNoteNames(notes: TrackNoteEvent[], startBeat = 0, endBeat = Infinity): string {
  return notes
    .filter(({ tick }) => tick >= startBeat * 480 && tick < endBeat * 480)
    .map(({ pitch }) => Note.fromMidi(pitch))
    .join(' ');
}

/** The distinct onsets, in quarter-note beats from 0. */
export function listOnsetBeats(notes: TrackNoteEvent[]): number[] {
  return [...new Set(notes.map(({ tick }) => Number((tick / 480).toFixed(2))))];
}
