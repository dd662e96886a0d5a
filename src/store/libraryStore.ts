import { createStore, type StoreApi } from 'zustand/vanilla';
import { listDemoSongs } from '../formats/demos';
import { getDefaultStyle } from '../formats/style/builtInStyles';
import type { Key } from '../music/key';
import type { Services } from '../services/Services';
import { copySong, createSong } from '../song/createSong';
import { updateDetails } from '../song/edits/detailEdits';
import { MAX_TITLE_LENGTH } from '../song/limits';
import type { Song } from '../song/song';
import { outlineForm, type StartingForm } from '../song/startingForms';
import { createDocument, recordEdit } from '../song/undoRing';
import type { AccessStore } from './accessStore';
import { getTimestamp } from './getTimestamp';
import type { NavigationStore } from './navigationStore';
import type { NoticeStore } from './noticeStore';
import type { OpenSongStore } from './OpenSongState';
import type { SongIndexStore } from './songIndexStore';
import type { StyleStore } from './styleStore';
import { tryEdit } from './tryEdit';

export interface NewSongOptions {
  title: string;
  key: Key;
  form: StartingForm;
}

/** Actions on whole songs. Those that add a song lead to the Paywall at the free limit. */
export interface LibraryState {
  demos: Song[];
  /** Opens the song and shows the Arrangement. */
  showSong(songId: string): Promise<void>;
  /** Creates and shows a song. */
  createNewSong(options: NewSongOptions): void;
  /** Stores and shows a complete song, such as an imported one. `onAdded` runs once it is stored. */
  addSong(song: Song, onAdded?: () => void): void;
  duplicateSong(songId: string): void;
  renameSong(songId: string, title: string): Promise<void>;
  deleteSong(songId: string): Promise<void>;
  /** An own song or a demo, with the open song's latest edits. `null`, with a notice, if unreadable. */
  readSong(songId: string): Promise<Song | null>;
}

export type LibraryStore = StoreApi<LibraryState>;

interface Dependencies {
  notices: NoticeStore;
  navigation: NavigationStore;
  songIndex: SongIndexStore;
  access: AccessStore;
  song: OpenSongStore;
  styles: StyleStore;
}

const COPY_SUFFIX = ' copy';

function createCopyTitle(title: string): string {
  // Slicing by UTF-16 units can leave half of a surrogate pair.
  const stem = title
    .slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length)
    .replace(/[\uD800-\uDBFF]$/, '');
  return `${stem.trimEnd()}${COPY_SUFFIX}`;
}

export function createLibraryStore(
  { songStore, clock, createId }: Services,
  { notices, navigation, songIndex, access, song, styles }: Dependencies,
): LibraryStore {
  /** The song counts towards the limit at once, so that a double tap cannot pass it. */
  function storeNewSong(newSong: Song, onStored: () => void): void {
    access.getState().requireFeature('newSong', () => {
      songIndex.getState().putSong(newSong);
      const saving = song.getState().runStorageTask(async () => {
        await songStore.saveSong(createDocument(newSong), null);
        // A list of songs that was being read has replaced the index without this one.
        songIndex.getState().putSong(newSong);
      });
      saving.then(onStored, () => {
        songIndex.getState().removeSong(newSong.id);
        notices.getState().showSaveError();
      });
    });
  }

  /** The song may have opened while this waited for its turn. */
  async function writeTitle(songId: string, title: string): Promise<void> {
    const { song: openSong, editSong } = song.getState();
    if (openSong?.id === songId) return void editSong(updateDetails({ title }));
    const document = await songStore.loadSong(songId);
    const result = tryEdit(document.song, updateDetails({ title }), notices);
    if (!result) return;
    const renamedDocument = recordEdit(document, result, getTimestamp(clock));
    await songStore.saveSong(renamedDocument, document);
    songIndex.getState().putSong(renamedDocument.song);
  }

  return createStore<LibraryState>((_, get) => ({
    demos: listDemoSongs(),

    showSong(songId) {
      const opening = song.getState().openSong(songId);
      navigation.getState().requestScreen('Arrangement');
      return opening;
    },

    createNewSong({ title, key, form }) {
      const { id: styleId, tempo } =
        styles.getState().findStyleSummary(form.styleId) ?? getDefaultStyle('4/4');
      const sections = outlineForm(form, key.mode);
      const outline = {
        title: title.trim(),
        key,
        styleId,
        tempo,
        timeSig: '4/4' as const,
        sections,
      };
      get().addSong(createSong(outline, createId, getTimestamp(clock)));
    },

    addSong: (newSong, onAdded) =>
      storeNewSong(newSong, () => {
        onAdded?.();
        void get().showSong(newSong.id);
      }),

    duplicateSong(songId) {
      access.getState().requireFeature('newSong', async () => {
        const original = await get().readSong(songId);
        if (!original) return;
        const copy = copySong(
          original,
          createCopyTitle(original.title),
          createId,
          getTimestamp(clock),
        );
        storeNewSong(copy, () =>
          notices.getState().showNotice({ kind: 'success', title: `Added “${copy.title}”` }),
        );
      });
    },

    renameSong(songId, title) {
      const { song: openSong, runStorageTask } = song.getState();
      const rename = (): Promise<void> => writeTitle(songId, title);
      const renaming = openSong?.id === songId ? rename() : runStorageTask(rename);
      return renaming.catch(notices.getState().showSaveError);
    },

    deleteSong: song.getState().deleteSong,

    async readSong(songId) {
      const loadedSong = [song.getState().song, ...get().demos].find(
        (other) => other?.id === songId,
      );
      if (loadedSong) return loadedSong;
      try {
        return (await song.getState().runStorageTask(() => songStore.loadSong(songId))).song;
      } catch {
        notices.getState().showNotice({ kind: 'error', title: 'This song could not be read' });
        return null;
      }
    },
  }));
}
