import { createEmitter } from '../src/services/createEmitter';
import type { FileService, OutputFile, SourceFile } from '../src/services/files/FileService';

export interface FakeFileService extends FileService {
  /** What the next `pickFile` resolves to. `null` is a cancelled picker. */
  pickedFile: SourceFile | null;
  /** When set, `shareFile` rejects with it. */
  shareError: Error | null;
  sharedFiles: OutputFile[];
  /** Delivers `file` as another app's share. Before the first subscriber, it launches the app. */
  receiveFile(file: SourceFile): void;
}

export function createSourceFile(name: string | null, content: string | Uint8Array): SourceFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes, release: () => {} };
}

export function createFakeFileService(): FakeFileService {
  const incomingFiles = createEmitter<SourceFile>();
  let launchFile: SourceFile | null = null;
  const service: FakeFileService = {
    pickedFile: null,
    shareError: null,
    sharedFiles: [],
    pickFile: async () => service.pickedFile,
    subscribeToIncomingFiles(listener) {
      if (launchFile) listener(launchFile);
      return incomingFiles.subscribe(listener);
    },
    async shareFile(file) {
      if (service.shareError) throw service.shareError;
      service.sharedFiles.push(file);
    },
    receiveFile(file) {
      launchFile = file;
      incomingFiles.emit(file);
    },
  };
  return service;
}
