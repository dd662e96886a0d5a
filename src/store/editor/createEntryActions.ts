import type { Chord } from '../../music/chord';
import { transposeKey } from '../../music/key';
import { getMeter } from '../../music/timeSignature';
import { fillBars, insertBars, setBarChords } from '../../song/edits/barEdits';
import type { SongEdit } from '../../song/edits/songEdit';
import { getRecord, getSongKey, type CreateId, type Song } from '../../song/song';
import {
  findPlayedBar,
  getTimeline,
  listBarIds,
  locateBar,
  type PlayedBar,
} from '../../song/timeline';
import type { EditorAccess, EditorDependencies, EntryActions, EntrySlot } from './editorState';

export function createEntryActions(
  editor: EditorAccess,
  createId: CreateId,
  stores: EditorDependencies,
): EntryActions {
  /** Counts the slots visited. The edits of one visit share a merge key. */
  let visitCount = 0;

  function readEntry(): { song: Song; entry: EntrySlot; bar: PlayedBar } | null {
    const { song } = stores.song.getState();
    const { entry } = editor.getState();
    const bar = song && entry && locateBar(getTimeline(song), entry.barId);
    return song && entry && bar ? { song, entry, bar } : null;
  }

  function visitSlot(barId: string, beat = 0): void {
    visitCount += 1;
    editor.setState({ entry: { barId, beat, isAfterBar: false } });
  }

  function editInVisit(edit: SongEdit): boolean {
    const options = { mergeKey: `chordEntry:${visitCount}`, mergeWindowMs: Infinity };
    return stores.song.getState().editSong(edit, options);
  }

  function findBarId({ span }: PlayedBar, indexInSection: number): string | undefined {
    return stores.song.getState().song?.sections[span.section.id]?.barIds[indexInSection];
  }

  function auditionChord(song: Song, chord: Chord): void {
    const transport = stores.transport.getState();
    transport.auditionChord(chord, transposeKey(getSongKey(song), transport.keyShift));
  }

  function findCursorBarId(): string | undefined {
    const { song } = stores.song.getState();
    if (!song) return undefined;
    const { positionTick, selection } = stores.transport.getState();
    const cursorIndex = Math.max(0, Math.floor(positionTick / getMeter(song.timeSig).barTicks));
    return findPlayedBar(getTimeline(song), selection?.startBar ?? cursorIndex)?.barId;
  }

  return {
    openEntry(barId) {
      stores.transport.getState().setSelection(null);
      visitSlot(barId, stores.song.getState().song?.bars[barId]?.chords[0]?.beat);
    },

    closeEntry() {
      if (!editor.getState().entry) return;
      editor.setState({ entry: null, isTyping: false });
      void stores.song.getState().flushSaves();
    },

    selectBeat(beat) {
      const { entry } = editor.getState();
      if (entry) visitSlot(entry.barId, beat);
    },

    moveToNextBar() {
      const bar = readEntry()?.bar;
      if (!bar) return;
      const index = bar.indexInSection + 1;
      const nextBarId = findBarId(bar, index);
      if (nextBarId) return visitSlot(nextBarId);

      // The new bar and its first chord are one undo step.
      visitCount += 1;
      editInVisit(insertBars({ sectionId: bar.span.section.id, index }, 1, createId));
      const barId = findBarId(bar, index);
      if (barId) editor.setState({ entry: { barId, beat: 0, isAfterBar: false } });
    },

    moveToPreviousBar() {
      const current = readEntry();
      const barId = current && listBarIds(current.song)[current.bar.writtenIndex - 1];
      if (barId) visitSlot(barId);
    },

    enterChord(chord, { shouldAudition = false } = {}) {
      const current = readEntry();
      if (!current) return;
      const { barId, beat } = current.entry;
      const otherSlots = getRecord(current.song.bars, barId).chords.filter(
        (slot) => slot.beat !== beat,
      );
      const isEntered = editInVisit(setBarChords(barId, [...otherSlots, { beat, chord }]));
      // Starting the voices takes about as long as the edit, so it gets a task of its own.
      if (isEntered && chord && shouldAudition)
        setTimeout(() => auditionChord(current.song, chord), 0);
    },

    clearChord() {
      const current = readEntry();
      if (!current) return;
      const { barId, beat } = current.entry;
      const { chords } = getRecord(current.song.bars, barId);
      const otherSlots = chords.filter((slot) => slot.beat !== beat);
      // Clearing is its own undo step, so that Undo brings the cleared chord back.
      stores.song.getState().editSong(setBarChords(barId, otherSlots));
      visitSlot(barId, otherSlots.filter((slot) => slot.beat < beat).pop()?.beat);
    },

    startTyping(text = '') {
      const { entry, typedText, isChartVisible, openEntry } = editor.getState();
      if (!entry) {
        const barId = isChartVisible && findCursorBarId();
        if (!barId) return;
        openEntry(barId);
      }
      editor.setState({ isTyping: true, typedText: typedText + text });
    },

    stopTyping: () => editor.setState({ isTyping: false }),

    setTypedText: (typedText) => editor.setState({ typedText }),

    enterBars(bars) {
      const current = readEntry();
      if (!current) return false;
      const { song, entry, bar } = current;
      const keptBars = entry.isAfterBar ? [getRecord(song.bars, entry.barId).chords] : [];
      const filledBars = [...keptBars, ...bars];
      if (!stores.song.getState().editSong(fillBars(entry.barId, filledBars, createId)))
        return false;

      const nextIndex = bar.indexInSection + filledBars.length;
      const nextBarId = findBarId(bar, nextIndex);
      const barId = nextBarId ?? findBarId(bar, nextIndex - 1) ?? entry.barId;
      visitCount += 1;
      editor.setState({ entry: { barId, beat: 0, isAfterBar: !nextBarId }, typedText: '' });
      const lastChord = bars.flat().pop()?.chord;
      if (lastChord) auditionChord(song, lastChord);
      return true;
    },
  };
}
