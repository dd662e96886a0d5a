import type { NoteEvent } from '../../music/noteEvent';
import { getMeter } from '../../music/timeSignature';
import { MAX_MIDI_VALUE, type Ticks } from '../../music/units';
import { MAX_BAR_COUNT, MAX_PAN, MIN_PAN } from '../../song/limits';
import type { TrackSettings } from '../../song/song';
import { PART_NAMES } from '../../song/style';
import { createField, readInteger, type JsonField, type JsonFields } from './jsonFields';
import type { JsonNode } from './parseJsonTree';

/* Fields that a song's tracks and a user style's parts have in common. */

export const SETTING_NAMES = ['instrument', 'volume', 'pan', 'reverb', 'chorus'] as const;

export const PART_NAME_REQUIREMENT = `one of ${PART_NAMES.join(', ')}, with or without a number`;

export const MAX_SONG_TICKS = MAX_BAR_COUNT * getMeter('12/8').barTicks;

/** `guitar 2` as `Guitar 2`, or `null` when `text` names no style part. */
export function parsePartName(text: string): string | null {
  const [, word, number] = /^([a-z]+)\s*([1-9]\d?)?$/.exec(text.toLowerCase()) ?? [];
  const name = PART_NAMES.find((candidate) => candidate.toLowerCase() === word);
  if (!name) return null;
  return number ? `${name} ${number}` : name;
}

/** Only the settings that `fields` has. */
export function readSettings(fields: JsonFields<keyof TrackSettings>): Partial<TrackSettings> {
  const settings: Partial<TrackSettings> = {};
  for (const name of SETTING_NAMES) {
    const [minimum, maximum] = name === 'pan' ? [MIN_PAN, MAX_PAN] : [0, MAX_MIDI_VALUE];
    const value = readInteger(fields[name], minimum, maximum);
    if (value !== undefined) settings[name] = value;
  }
  return settings;
}

interface NoteListOptions {
  /** The track or pattern, as messages name it. */
  ownerName: string;
  /** Every note starts before this tick. */
  endTick: Ticks;
  /** Whether a note may have a fifth item. */
  allowsMarks: boolean;
}

/** Returns a reader of the `[tick, duration, pitch, velocity]` items of the list `field`. */
export function createNoteReader(
  field: JsonField,
  { ownerName, endTick, allowsMarks }: NoteListOptions,
): (node: JsonNode, noteIndex: number) => NoteEvent {
  const readItem = (
    item: JsonNode | undefined,
    name: string,
    noteIndex: number,
    minimum: number,
    maximum: number,
  ): number => {
    const value = item?.value;
    // A song has up to 200,000 items, so only an unusual one pays for a field and its name.
    if (typeof value === 'number' && value >= minimum && value <= maximum && value % 1 === 0)
      return value;
    const itemField =
      item && createField(field, item, `${name} of note ${noteIndex + 1} of ${ownerName}`);
    return readInteger(itemField, minimum, maximum) ?? minimum;
  };
  return ({ value, line }, noteIndex) => {
    const isNote =
      Array.isArray(value) && (value.length === 4 || (allowsMarks && value.length === 5));
    if (!isNote) {
      field.problems.addError(
        line,
        `note ${noteIndex + 1} of ${ownerName} must be four numbers: [tick, duration, pitch, velocity].`,
      );
    }
    const items = isNote ? value : [];
    return {
      tick: readItem(items[0], 'tick', noteIndex, 0, endTick - 1),
      duration: readItem(items[1], 'duration', noteIndex, 1, MAX_SONG_TICKS),
      pitch: readItem(items[2], 'pitch', noteIndex, 0, MAX_MIDI_VALUE),
      velocity: readItem(items[3], 'velocity', noteIndex, 1, MAX_MIDI_VALUE),
    };
  };
}
