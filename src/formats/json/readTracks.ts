import { DRUM_KITS } from '../../music/instruments';
import { writeTrackNotes } from '../../song/edits/barContent';
import { createTrackName, DEFAULT_MIX_LEVELS } from '../../song/edits/trackEdits';
import { formatCount } from '../../song/formatCount';
import { MAX_NOTE_COUNT, MAX_TRACK_COUNT, MAX_TRACK_NAME_LENGTH } from '../../song/limits';
import { anchorNotes } from '../../song/recordedNotes';
import type { Song } from '../../song/song';
import { getSongTicks } from '../../song/timeline';
import { getStyleTrackId } from '../../song/tracks';
import {
  createField,
  readBoolean,
  readKeyword,
  readList,
  readObject,
  readParsed,
  readText,
  rejectField,
  requireFields,
  type JsonField,
  type JsonFields,
} from './jsonFields';
import type { JsonNode } from './parseJsonTree';
import {
  createNoteReader,
  MAX_SONG_TICKS,
  parsePartName,
  PART_NAME_REQUIREMENT,
  readSettings,
  SETTING_NAMES,
} from './trackFields';

const TRACK_FIELD_NAMES = [
  'kind',
  'part',
  'isDrumKit',
  'mute',
  'solo',
  'notes',
  ...SETTING_NAMES,
] as const;

/** A song also lists its settings for parts of earlier styles, which are not tracks. */
const MAX_TRACK_ENTRY_COUNT = 4 * MAX_TRACK_COUNT;

interface TrackEntry {
  field: JsonField;
  fields: JsonFields<(typeof TRACK_FIELD_NAMES)[number]>;
  noteNodes: JsonNode[];
  isRecorded: boolean;
}

function readEntry(field: JsonField): TrackEntry[] {
  const fields = readObject(field, TRACK_FIELD_NAMES);
  if (!fields) return [];
  const noteNodes = readList(fields.notes) ?? [];
  const partText = fields.part?.value;
  const isStylePart = typeof partText === 'string' && parsePartName(partText.trim()) !== null;
  const defaultKind = isStylePart && noteNodes.length === 0 ? 'style' : 'recorded';
  const kind = readKeyword(fields.kind, ['style', 'recorded'] as const) ?? defaultKind;
  return [{ field, fields, noteNodes, isRecorded: kind === 'recorded' }];
}

function readEntries(field: JsonField): TrackEntry[] {
  const nodes = readList(field) ?? [];
  const checkCount = (count: number, maxCount: number, noun: string): void => {
    if (count <= maxCount) return;
    field.problems.abortImport(
      field.line,
      `tracks has ${formatCount(count)} ${noun}, but a song holds at most ${formatCount(maxCount)}.`,
    );
  };
  if (nodes.length > MAX_TRACK_ENTRY_COUNT) checkCount(nodes.length, MAX_TRACK_COUNT, 'tracks');
  const entries = nodes.flatMap((node, index) =>
    readEntry(createField(field, node, `track ${index + 1}`)),
  );
  checkCount(
    entries.filter((entry) => entry.isRecorded).length,
    MAX_TRACK_COUNT,
    'recorded tracks',
  );
  checkCount(
    entries.reduce((total, entry) => total + entry.noteNodes.length, 0),
    MAX_NOTE_COUNT,
    'notes',
  );
  return entries;
}

/** Returns the track's id. */
function addStyleTrack(song: Song, { field, fields, noteNodes }: TrackEntry): string {
  requireFields(field, fields, ['part']);
  if (fields.notes && noteNodes.length > 0) {
    rejectField(fields.notes, 'only a track whose kind is "recorded" has notes');
  }
  const part = readParsed(fields.part, parsePartName, PART_NAME_REQUIREMENT) ?? '';
  const settings = readSettings(fields);
  if (fields.part && part && song.partSettings[part]) {
    rejectField(fields.part, 'an earlier track already sets that part');
  }
  if (Object.keys(settings).length > 0) song.partSettings[part] = settings;
  return getStyleTrackId(part);
}

/** Returns the track's id. Notes must start before `endTick`. */
function addRecordedTrack(
  song: Song,
  { field, fields, noteNodes }: TrackEntry,
  endTick: number,
): string {
  const id = `track-${song.trackOrder.length}`;
  const isDrumKit = readBoolean(fields.isDrumKit) ?? false;
  const part =
    readText(fields.part, 1, MAX_TRACK_NAME_LENGTH) ??
    createTrackName(song, isDrumKit ? 'Beat' : 'Melody');
  const track = {
    id,
    part,
    isDrumKit,
    instrument: 0,
    ...DEFAULT_MIX_LEVELS,
    ...readSettings(fields),
  };
  if (
    fields.instrument &&
    isDrumKit &&
    !DRUM_KITS.some((kit) => kit.program === track.instrument)
  ) {
    field.problems.addWarning(
      fields.instrument.line,
      `${fields.instrument.name} is ${track.instrument}, which is not a drum kit, so the track uses the ${DRUM_KITS[0].name}.`,
    );
    track.instrument = DRUM_KITS[0].program;
  }
  song.tracks[id] = track;
  song.trackOrder.push(id);

  const readNote = createNoteReader(field, { ownerName: field.name, endTick, allowsMarks: false });
  const notes = noteNodes.map((node, index) => {
    const { tick, duration, pitch, velocity } = readNote(node, index);
    return { id: `${id}-${index}`, tick, duration, pitch, velocity };
  });
  writeTrackNotes(song, id, anchorNotes(song, id, notes));
  return id;
}

/** Adds the tracks of `field` to `song`, which is new and has none, and returns it. */
export function readTracks(field: JsonField | undefined, song: Song): Song {
  if (!field) return song;
  // After an error the form may lack bars, and sound notes would be reported as too late.
  const endTick = field.problems.errors.length > 0 ? MAX_SONG_TICKS : getSongTicks(song);
  for (const entry of readEntries(field)) {
    const trackId = entry.isRecorded
      ? addRecordedTrack(song, entry, endTick)
      : addStyleTrack(song, entry);
    if (readBoolean(entry.fields.mute)) song.mutedTrackIds.push(trackId);
    if (readBoolean(entry.fields.solo)) song.soloedTrackIds.push(trackId);
  }
  return song;
}
