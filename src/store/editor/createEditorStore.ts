import { createStore } from 'zustand/vanilla';
import { getMeter } from '../../music/timeSignature';
import type { Services } from '../../services/Services';
import type { BarClipboard } from '../../song/edits/barEdits';
import { rebaseSlots } from '../../song/edits/detailEdits';
import { getSongKey, type Song } from '../../song/song';
import { listBarIds } from '../../song/timeline';
import { createEntryActions } from './createEntryActions';
import { createSectionActions } from './createSectionActions';
import { createSelectionActions } from './createSelectionActions';
import type { EditorDependencies, EditorState, EditorStore, EntrySlot } from './editorState';

/** Keeps `entry` on a slot that exists after an edit or an undo has removed its bar or its beat. */
function repairEntry(entry: EntrySlot, song: Song, previousSong: Song): EntrySlot | null {
  if (song.bars[entry.barId]) {
    return entry.beat < getMeter(song.timeSig).chordBeatCount ? entry : { ...entry, beat: 0 };
  }
  const previousBarIds = listBarIds(previousSong);
  const barId = previousBarIds
    .slice(0, previousBarIds.indexOf(entry.barId))
    .reverse()
    .find((id) => song.bars[id]);
  return barId ? { barId, beat: 0, isAfterBar: false } : null;
}

/** Copied chords are relative to the key. They follow a transposition, but not a key correction. */
function followKeyCorrection(
  clipboard: BarClipboard,
  song: Song,
  previousSong: Song,
): BarClipboard {
  const hasSameTonic = song.key === previousSong.key && song.keyLetter === previousSong.keyLetter;
  if (hasSameTonic || song.pitchOffset !== previousSong.pitchOffset) return clipboard;
  const bars = clipboard.bars.map((bar) => ({
    ...bar,
    chords: rebaseSlots(bar.chords, getSongKey(previousSong), getSongKey(song)),
  }));
  return { ...clipboard, bars };
}

/** Chord entry, bar selection and the bar clipboard of the Arrangement. */
export function createEditorStore(
  { createId }: Pick<Services, 'createId'>,
  stores: EditorDependencies,
): EditorStore {
  const store = createStore<EditorState>((set, get, editor) => ({
    entry: null,
    isTyping: false,
    typedText: '',
    clipboard: null,
    isChartVisible: false,
    ...createEntryActions(editor, createId, stores),
    ...createSelectionActions(editor, createId, stores),
    ...createSectionActions(editor, createId, stores),

    setChartVisible(isChartVisible) {
      set({ isChartVisible });
      if (!isChartVisible) get().closeEntry();
    },
  }));

  stores.song.subscribe(({ song, openCount }, previous) => {
    const { entry, closeEntry } = store.getState();
    if (openCount !== previous.openCount) {
      store.setState({ entry: null, isTyping: false, typedText: '' });
    } else if (entry && song && previous.song) {
      const repairedEntry = repairEntry(entry, song, previous.song);
      if (!repairedEntry) closeEntry();
      else if (repairedEntry !== entry) store.setState({ entry: repairedEntry });
    }
  });
  stores.song.subscribe(({ song }, previous) => {
    const { clipboard } = store.getState();
    if (!clipboard || !song || !previous.song) return;
    const followedClipboard = followKeyCorrection(clipboard, song, previous.song);
    if (followedClipboard !== clipboard) store.setState({ clipboard: followedClipboard });
  });

  return store;
}
