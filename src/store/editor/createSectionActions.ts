import { addSection, duplicateSection, updateSection } from '../../song/edits/sectionEdits';
import { listSections, type CreateId, type SectionType, type Song } from '../../song/song';
import type { EditorAccess, EditorDependencies, SectionActions } from './editorState';

export const NEW_SECTION_BAR_COUNTS: Record<SectionType, number> = {
  intro: 4,
  verse: 8,
  chorus: 8,
  fill: 1,
  ending: 2,
};

function getNewSectionIndex(song: Song, type: SectionType): number {
  if (type === 'intro') return 0;
  const sections = listSections(song);
  const hasEnding = sections[sections.length - 1]?.type === 'ending';
  return sections.length - (hasEnding && type !== 'ending' ? 1 : 0);
}

export function createSectionActions(
  editor: EditorAccess,
  createId: CreateId,
  stores: EditorDependencies,
): SectionActions {
  const { editSong } = stores.song.getState();
  return {
    addSection(type) {
      const { song } = stores.song.getState();
      if (!song) return;
      const index = getNewSectionIndex(song, type);
      if (!editSong(addSection(type, NEW_SECTION_BAR_COUNTS[type], index, createId))) return;
      const editedSong = stores.song.getState().song;
      const firstBarId = editedSong && listSections(editedSong)[index]?.barIds[0];
      if (firstBarId) editor.getState().openEntry(firstBarId);
    },

    duplicateSection: (sectionId) => void editSong(duplicateSection(sectionId, createId)),

    updateSection: (sectionId, changes) =>
      void editSong(updateSection(sectionId, changes, createId)),
  };
}
