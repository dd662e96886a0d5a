import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ImportedSong } from '../formats/assembleSong';
import { formatUserStyle } from '../formats/json/writeSongJson';
import { MAX_FILE_BYTES, readSongFile, readSongText, type ImportResult } from '../formats/readSong';
import { yieldToEventLoop } from '../formats/task';
import type { SourceFile } from '../services/files/FileService';
import type { Services } from '../services/Services';
import { copySong } from '../song/createSong';
import type { Song } from '../song/song';
import type { Style } from '../song/style';
import type { CoreStores } from './createCoreStores';
import { getTimestamp } from './getTimestamp';
import type { TransportStore } from './transport/transportState';

export type ImportStep =
  | { status: 'choosing' | 'reading' | 'tooLarge' | 'unreadable' }
  | ({ status: 'read'; source: 'file' | 'text' } & ImportResult);

/** What the user can change in the preview. */
type ImportDetails = Pick<Song, 'title' | 'styleId' | 'tempo'>;

interface ImportState {
  step: ImportStep;
  pickFile(): Promise<void>;
  previewText(text: string): Promise<void>;
  /** Saves and shows the previewed song. At the free limit it opens the Paywall, and the preview stays. */
  confirmImport(details: ImportDetails): void;
  /** Drops the preview, and the result of a read that is still running. */
  discardImport(): void;
  /** Starts to preview the files that other apps send. Call once the user's data is loaded. */
  receiveIncomingFiles(): () => void;
}

export type ImportStore = StoreApi<ImportState>;

interface Dependencies extends Pick<
  CoreStores,
  'navigation' | 'access' | 'songIndex' | 'styles' | 'library'
> {
  transport: TransportStore;
}

async function readSourceFile(file: SourceFile): Promise<ImportStep> {
  let bytes: Uint8Array | null;
  let name: string | null;
  try {
    name = file.name;
    bytes = (file.byteCount ?? 0) > MAX_FILE_BYTES ? null : await file.readBytes();
    file.release();
  } catch {
    return { status: 'unreadable' };
  }
  if (!bytes || bytes.length > MAX_FILE_BYTES) return { status: 'tooLarge' };
  return { status: 'read', source: 'file', ...readSongFile(bytes, name) };
}

export function createImportStore(
  { files, clock, createId }: Services,
  { navigation, access, songIndex, styles, library, transport }: Dependencies,
): ImportStore {
  const store = createStore<ImportState>((set, get) => ({
    step: { status: 'choosing' },

    async pickFile() {
      const file = await files.pickFile();
      if (file) await startPreview(() => readSourceFile(file));
    },

    previewText: (text) =>
      startPreview(async () => ({ status: 'read', source: 'text', ...readSongText(text, null) })),

    confirmImport(details) {
      const { step } = get();
      const content = step.status === 'read' && step.content;
      if (!content || isSaved(content.song)) return;
      access.getState().requireFeature('newSong', () => void saveSong(content, details));
    },

    discardImport: () => set({ step: { status: 'choosing' } }),

    receiveIncomingFiles() {
      return files.subscribeToIncomingFiles((file) => {
        void startPreview(() => readSourceFile(file));
        navigation.getState().requestScreen('Import');
      });
    },
  }));

  async function startPreview(readSource: () => Promise<ImportStep>): Promise<void> {
    // Reading a large file blocks JavaScript for longer than the scheduler looks ahead.
    transport.getState().stop();
    const readingStep: ImportStep = { status: 'reading' };
    store.setState({ step: readingStep });
    await yieldToEventLoop();
    const step = await readSource();
    // The id is fixed now, so that confirming twice cannot save two songs.
    if (step.status === 'read' && step.content) step.content.song.id = createId();
    if (store.getState().step === readingStep) store.setState({ step });
  }

  function isSaved(song: Song): boolean {
    return songIndex.getState().songs.some(({ id }) => id === song.id);
  }

  /** Resolves to the id of an equal stored style or of a new one, or `null` if the write fails. */
  async function restoreStyle(style: Style): Promise<string | null> {
    const { userStyles, saveUserStyle } = styles.getState();
    const definition = formatUserStyle(style);
    const equalStyle = userStyles.find(
      (other) => other.name === style.name && formatUserStyle(other) === definition,
    );
    if (equalStyle) return equalStyle.id;
    const id = createId();
    return (await saveUserStyle({ ...style, id })) ? id : null;
  }

  async function saveSong(
    { song, userStyle }: ImportedSong,
    details: ImportDetails,
  ): Promise<void> {
    const styleId =
      userStyle?.id === details.styleId ? await restoreStyle(userStyle) : details.styleId;
    if (styleId === null || isSaved(song)) return;
    const newSong = copySong(song, details.title, () => song.id, getTimestamp(clock));
    library.getState().addSong({ ...newSong, styleId, tempo: details.tempo });
  }

  return store;
}
