import { enablePatches, Immer, type Patch } from 'immer';
import { refuseEdit, type SongEdit } from './edits/songEdit';
import { formatCount } from './formatCount';
import { MAX_BAR_COUNT, MAX_BARS_PER_SECTION, MAX_NOTE_COUNT, MAX_SECTION_COUNT } from './limits';
import { countSongNotes } from './noteSummary';
import { diffNotes, type PatchPair } from './patches';
import type { Song } from './song';
import { getTimeline } from './timeline';

enablePatches();

// Freezing would visit every note of a large song on its first edit.
const immer = new Immer({ autoFreeze: false });

export interface EditResult extends PatchPair {
  song: Song;
}

function enforceLimits(song: Song, previousSong: Song): void {
  const { spans, barCount } = getTimeline(song);
  if (spans.length > MAX_SECTION_COUNT) refuseEdit(`A song holds ${MAX_SECTION_COUNT} sections.`);
  if (spans.some(({ section }) => section.barIds.length > MAX_BARS_PER_SECTION)) {
    refuseEdit(`A section holds ${MAX_BARS_PER_SECTION} bars. Add a section to go on.`);
  }
  if (barCount > MAX_BAR_COUNT) {
    refuseEdit(`A song holds ${formatCount(MAX_BAR_COUNT)} bars, repeats included.`);
  }
  if (song.notes !== previousSong.notes && countSongNotes(song) > MAX_NOTE_COUNT) {
    refuseEdit(`A song holds ${formatCount(MAX_NOTE_COUNT)} recorded notes.`);
  }
}

/** immer's patch for the notes replaces them all, so `diffNotes` makes theirs. */
function isFieldPatch({ path }: Patch): boolean {
  return path[0] !== 'notes';
}

/** Throws `EditRefusedError` if the edit is invalid or takes the song past a limit. */
export function applyEdit(song: Song, edit: SongEdit): EditResult {
  const [editedFields, patches, inversePatches] = immer.produceWithPatches(song, (draft) => {
    edit(draft, song);
  });
  const noteChanges = diffNotes(song.notes, editedFields.notes);
  const notes = noteChanges.patches.length > 0 ? { ...editedFields.notes } : song.notes;
  const editedSong = { ...editedFields, notes };
  enforceLimits(editedSong, song);
  return {
    song: editedSong,
    patches: [...patches.filter(isFieldPatch), ...noteChanges.patches],
    inversePatches: [...inversePatches.filter(isFieldPatch), ...noteChanges.inversePatches],
  };
}

const PERFORMANCE_FIELDS = [
  'tempo',
  'key',
  'keyLetter',
  'unusualTonic',
  'pitchOffset',
  'styleId',
  'partSettings',
];
const PERFORMANCE_TRACK_FIELDS = ['instrument', 'volume', 'pan', 'reverb', 'chorus'];

/** False when the edit changes nothing, or only how the song is performed: tempo, key, style or mixer. */
export function changesContent({ patches, inversePatches }: EditResult): boolean {
  if (JSON.stringify(patches) === JSON.stringify(inversePatches)) return false;
  return patches.some(({ path }) =>
    path[0] === 'tracks'
      ? !PERFORMANCE_TRACK_FIELDS.includes(String(path[2]))
      : !PERFORMANCE_FIELDS.includes(String(path[0])),
  );
}
