import type { Instrument } from '../../music/instruments';
import { clamp, MAX_MIDI_VALUE } from '../../music/units';
import { readBarNotes } from '../barNotes';
import { MAX_PAN, MAX_TRACK_COUNT, MAX_TRACK_NAME_LENGTH, MIN_PAN } from '../limits';
import type { NotesByBarId } from '../recordedNotes';
import { getRecord, type MixLevels, type Song, type TrackSettings } from '../song';
import { findPartName } from '../tracks';
import { writeTrackNotes } from './barContent';
import { moveItem, refuseEdit, requireName, type SongEdit } from './songEdit';

export const DEFAULT_MIX_LEVELS: MixLevels = { volume: 100, pan: 0, reverb: 40, chorus: 0 };

function getSettingsDraft(draft: Song, trackId: string): Partial<TrackSettings> {
  const partName = findPartName(trackId);
  if (partName === null) return getRecord(draft.tracks, trackId);
  draft.partSettings[partName] ??= {};
  return getRecord(draft.partSettings, partName);
}

/** `Melody`, then `Melody 2` and so on: the first that no recorded track has. */
export function createTrackName(song: Song, baseName: string): string {
  const usedNames = new Set(Object.values(song.tracks).map((track) => track.part));
  let name = baseName;
  for (let number = 2; usedNames.has(name); number++) name = `${baseName} ${number}`;
  return name;
}

/** `stylePartCount` counts towards the track limit. */
export function addTrack(
  trackId: string,
  name: string,
  instrument: Instrument,
  stylePartCount: number,
): SongEdit {
  return (draft, song) => {
    if (stylePartCount + song.trackOrder.length >= MAX_TRACK_COUNT) {
      refuseEdit(`A song holds ${MAX_TRACK_COUNT} tracks. Delete one to add another.`);
    }
    draft.tracks[trackId] = {
      id: trackId,
      part: requireName(name, MAX_TRACK_NAME_LENGTH, 'track name'),
      instrument: instrument.program,
      isDrumKit: instrument.isDrumKit,
      ...DEFAULT_MIX_LEVELS,
    };
    draft.trackOrder = [...song.trackOrder, trackId];
  };
}

export function renameTrack(trackId: string, name: string): SongEdit {
  return (draft) => {
    getRecord(draft.tracks, trackId).part = requireName(name, MAX_TRACK_NAME_LENGTH, 'track name');
  };
}

/** `toIndex` is the track's index among the recorded tracks after the move. */
export function moveTrack(trackId: string, toIndex: number): SongEdit {
  return (draft, song) => {
    draft.trackOrder = moveItem(song.trackOrder, getRecord(song.tracks, trackId).id, toIndex);
  };
}

export function deleteTrack(trackId: string): SongEdit {
  return (draft, song) => {
    delete draft.tracks[trackId];
    const emptiedBars: NotesByBarId = {};
    for (const barId in song.notes) if (song.notes[barId]?.[trackId]) emptiedBars[barId] = [];
    writeTrackNotes(draft, trackId, emptiedBars);
    draft.trackOrder = song.trackOrder.filter((id) => id !== trackId);
  };
}

/** Works on style tracks and recorded tracks. `value` is rounded and clamped. */
export function setTrackLevel(trackId: string, level: keyof MixLevels, value: number): SongEdit {
  const [minimum, maximum] = level === 'pan' ? [MIN_PAN, MAX_PAN] : [0, MAX_MIDI_VALUE];
  return (draft) => {
    getSettingsDraft(draft, trackId)[level] = clamp(Math.round(value), minimum, maximum) || 0;
  };
}

/** Only a recorded track can change between pitched and drum kit; its notes keep their pitches. */
export function setTrackInstrument(trackId: string, { program, isDrumKit }: Instrument): SongEdit {
  return (draft, song) => {
    getSettingsDraft(draft, trackId).instrument = program;
    const track = song.tracks[trackId];
    if (!track || track.isDrumKit === isDrumKit) return;
    getRecord(draft.tracks, trackId).isDrumKit = isDrumKit;
    if (song.pitchOffset === 0) return;
    const pitchChange = isDrumKit ? song.pitchOffset : -song.pitchOffset;
    const changedBars: NotesByBarId = {};
    for (const barId in song.notes) {
      const notes = readBarNotes(song, trackId, barId);
      if (notes.length === 0) continue;
      changedBars[barId] = notes.map((note) => ({ ...note, pitch: note.pitch + pitchChange }));
    }
    writeTrackNotes(draft, trackId, changedBars);
  };
}
