import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFileName } from '../formats/createFileName';
import { writeSongJson } from '../formats/json/writeSongJson';
import { encodeMidiFile, listExportableTracks } from '../formats/midi/encodeMidiFile';
import { runTaskInSlices } from '../formats/task';
import type { OutputFile } from '../services/files/FileService';
import type { Services } from '../services/Services';
import type { CoreStores } from './createCoreStores';

export type ExportFormat = 'midi' | 'json';

interface ExportState {
  /** Set from the start of an export until its share sheet closes. Only one runs at a time. */
  writingFormat: ExportFormat | null;
  /** Whether the latest MIDI export could not be written. */
  hasMidiFailed: boolean;
  /** Shares the chosen tracks of the open song. Without Pro it opens the Paywall. */
  shareMidiFile(trackIds: readonly string[]): void;
  /** Shares an own song or a demo with its user style. A failure shows a notice. */
  shareSongJson(songId: string): Promise<void>;
  dismissFailure(): void;
}

export type ExportStore = StoreApi<ExportState>;

type Dependencies = Pick<CoreStores, 'notices' | 'access' | 'song' | 'band' | 'styles' | 'library'>;

export function createExportStore(
  { files }: Services,
  { notices, access, song, band, styles, library }: Dependencies,
): ExportStore {
  async function createMidiFile(trackIds: readonly string[]): Promise<OutputFile | null> {
    const openSong = song.getState().song;
    const { style } = band.getState();
    if (!openSong || !style) return null;
    const tracks = listExportableTracks(openSong, style).filter(({ id }) => trackIds.includes(id));
    const bytes = await runTaskInSlices(encodeMidiFile(openSong, style, tracks));
    return { name: createFileName(openSong.title, 'mid'), mimeType: 'audio/midi', bytes };
  }

  async function createJsonFile(songId: string): Promise<OutputFile | null> {
    const storedSong = await library.getState().readSong(songId);
    if (!storedSong) return null;
    // A backup without its user style would look complete.
    await styles.getState().loadUserStyles();
    const userStyle = styles.getState().userStyles.find(({ id }) => id === storedSong.styleId);
    const text = await runTaskInSlices(writeSongJson(storedSong, userStyle ?? null));
    const bytes = new TextEncoder().encode(text);
    return { name: createFileName(storedSong.title, 'json'), mimeType: 'application/json', bytes };
  }

  return createStore<ExportState>((set, get) => {
    async function shareFile(
      format: ExportFormat,
      createFile: () => Promise<OutputFile | null>,
    ): Promise<void> {
      // Android rejects a second share while its sheet is open.
      if (get().writingFormat) return;
      set({ writingFormat: format, hasMidiFailed: false });
      try {
        const file = await createFile();
        if (file) await files.shareFile(file);
      } finally {
        set({ writingFormat: null });
      }
    }

    return {
      writingFormat: null,
      hasMidiFailed: false,

      shareMidiFile(trackIds) {
        access.getState().requireFeature('midiExport', () => {
          shareFile('midi', () => createMidiFile(trackIds)).catch(() =>
            set({ hasMidiFailed: true }),
          );
        });
      },

      shareSongJson: (songId) =>
        shareFile('json', () => createJsonFile(songId)).catch(() =>
          notices.getState().showNotice({
            kind: 'error',
            title: 'The file could not be written',
            message: 'Your song is safe. Free up some storage and try again.',
          }),
        ),

      dismissFailure: () => set({ hasMidiFailed: false }),
    };
  });
}
