import type { FileService, SourceFile } from '../../src/services/files/FileService';

function toSourceFile(file: File): SourceFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => {},
  };
}

/** The browser's file chooser and download. A file dropped on the page stands in for a share. */
export function createBrowserFileService(): FileService {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = input.oncancel = () => {
          const file = input.files?.[0];
          resolve(file ? toSourceFile(file) : null);
        };
        input.click();
      }),

    subscribeToIncomingFiles(listener) {
      const allowDrop = (event: DragEvent): void => event.preventDefault();
      const handleDrop = (event: DragEvent): void => {
        const file = event.dataTransfer?.files[0];
        if (!file) return;
        event.preventDefault();
        listener(toSourceFile(file));
      };
      window.addEventListener('dragover', allowDrop);
      window.addEventListener('drop', handleDrop);
      return () => {
        window.removeEventListener('dragover', allowDrop);
        window.removeEventListener('drop', handleDrop);
      };
    },

    async shareFile({ name, mimeType, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
