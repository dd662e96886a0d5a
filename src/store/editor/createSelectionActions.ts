import { describePasteLosses } from '../../song/meterLosses';
import {
  copyBars,
  deleteBars,
  insertBars,
  moveBar,
  pasteBars,
  type BarPosition,
} from '../../song/edits/barEdits';
import type { CreateId } from '../../song/song';
import { getTimeline, locateBar, type PlayedBar } from '../../song/timeline';
import type { EditorAccess, EditorDependencies, SelectionActions } from './editorState';
import { listRangeBars, toPlayedRange } from './writtenRange';

export function createSelectionActions(
  editor: EditorAccess,
  createId: CreateId,
  stores: EditorDependencies,
): SelectionActions {
  let anchorBarId: string | null = null;

  function findBar(barId: string): PlayedBar | null {
    const { song } = stores.song.getState();
    return song && locateBar(getTimeline(song), barId);
  }

  function findGap(barId: string, offset: number): BarPosition | null {
    const bar = findBar(barId);
    return bar && { sectionId: bar.span.section.id, index: bar.indexInSection + offset };
  }

  function listSelectedBarIds(): string[] {
    const { song } = stores.song.getState();
    const { selection } = stores.transport.getState();
    return song ? listRangeBars(getTimeline(song), selection).map(({ barId }) => barId) : [];
  }

  function selectRange(fromBarId: string, toBarId: string): void {
    const [from, to] = [findBar(fromBarId), findBar(toBarId)];
    if (!from || !to) return;
    anchorBarId = fromBarId;
    editor.getState().closeEntry();
    const range = from.barIndex <= to.barIndex ? toPlayedRange(from, to) : toPlayedRange(to, from);
    stores.transport.getState().setSelection(range);
  }

  function insertBar(position: BarPosition | null): void {
    if (position) stores.song.getState().editSong(insertBars(position, 1, createId));
  }

  return {
    selectBar: (barId) => selectRange(barId, barId),

    selectSection(sectionId) {
      const barIds = stores.song.getState().song?.sections[sectionId]?.barIds ?? [];
      selectRange(barIds[0] ?? '', barIds[barIds.length - 1] ?? '');
    },

    extendSelection(barId) {
      const selectedBarIds = listSelectedBarIds();
      const fromBarId = selectedBarIds.find((id) => id === anchorBarId) ?? selectedBarIds[0];
      selectRange(fromBarId ?? barId, barId);
    },

    clearSelection: () => stores.transport.getState().setSelection(null),

    copySelection() {
      const { song } = stores.song.getState();
      const barIds = listSelectedBarIds();
      if (!song || barIds.length === 0) return;
      editor.setState({ clipboard: copyBars(song, barIds) });
      editor.getState().clearSelection();
      stores.notices.getState().showNotice({
        kind: 'success',
        title: barIds.length === 1 ? 'Bar copied' : `${barIds.length} bars copied`,
        message: 'Hold a bar to paste after it.',
      });
    },

    deleteSelection() {
      const barIds = listSelectedBarIds();
      if (stores.song.getState().editSong(deleteBars(barIds))) editor.getState().clearSelection();
    },

    pasteAfter(barId) {
      const position = findGap(barId, 1);
      const { clipboard } = editor.getState();
      const { song, editSong } = stores.song.getState();
      if (!song || !position || !clipboard) return;
      if (!editSong(pasteBars(position, clipboard, createId))) return;
      const losses = describePasteLosses(clipboard, song.timeSig);
      if (!losses) return;
      stores.notices.getState().showNotice({
        kind: 'info',
        title: `Pasted without ${losses}`,
        message: `The bars were copied in ${clipboard.timeSig}, and a bar of ${song.timeSig} has less room.`,
      });
    },

    insertBarAfter: (barId) => insertBar(findGap(barId, 1)),

    insertBarBefore: (barId) => insertBar(findGap(barId, 0)),

    shiftBar(barId, direction) {
      const { song, editSong } = stores.song.getState();
      const bar = findBar(barId);
      if (!song || !bar) return;
      const { section, sectionIndex } = bar.span;
      const index = bar.indexInSection + direction;
      const neighbor = getTimeline(song).spans[sectionIndex + direction]?.section;
      if (index >= 0 && index < section.barIds.length) {
        editSong(moveBar(barId, { sectionId: section.id, index }));
      } else if (neighbor) {
        const edgeIndex = direction > 0 ? 0 : neighbor.barIds.length;
        editSong(moveBar(barId, { sectionId: neighbor.id, index: edgeIndex }));
      }
    },
  };
}
