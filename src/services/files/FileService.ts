import type { Unsubscribe } from '../../audio/AudioEngine';

/** A file that the user picked or another app sent. Its content is not read until asked for. */
export interface SourceFile {
  /** `null` for an Android content URI, which has no display name. */
  name: string | null;
  /** `null` when the file's provider does not report a size. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if any. Never deletes the original. */
  release(): void;
}

export interface OutputFile {
  /** A file name with its extension and without path separators. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileService {
  /** Opens the system's file picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<SourceFile | null>;
  /** Reports files shared to or opened with the app, including the one that launched it. */
  subscribeToIncomingFiles(listener: (file: SourceFile) => void): Unsubscribe;
  /** Writes `file` and opens the share sheet. Resolves on cancellation too; rejects on failure. */
  shareFile(file: OutputFile): Promise<void>;
}
