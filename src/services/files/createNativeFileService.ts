import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { FileService, SourceFile } from './FileService';

/** The URL by which expo-sharing announces a share on Android. */
const SHARE_URL_PATTERN = /^[a-z]+:\/\/expo-sharing/;

/** iOS copies a picked or opened file into one of the app's own `Inbox` directories. */
function isInboxCopy(uri: string): boolean {
  return Platform.OS === 'ios' && /Inbox\/[^/]+$/.test(uri);
}

/** The getters can throw, as for a content URI whose permission has expired. */
function openFile(uri: string): SourceFile {
  return {
    get name() {
      return uri.startsWith('file:') ? new File(uri).name : null;
    },
    get byteCount() {
      return new File(uri).size ?? null;
    },
    readBytes: async () => new File(uri).bytes(),
    release() {
      const file = isInboxCopy(uri) ? new File(uri) : null;
      if (file?.exists) file.delete();
    },
  };
}

/** Call on Android only: without the share extension, expo-sharing's receiver throws on iOS. */
function takeSharedFile(): SourceFile | null {
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  // A recreated activity announces the share that launched it again, after it has been taken.
  if (!payload) return null;
  if (/^(?:content|file):/.test(payload.value)) return openFile(payload.value);
  const bytes = new TextEncoder().encode(payload.value);
  return { name: null, byteCount: bytes.length, readBytes: async () => bytes, release: () => {} };
}

function findIncomingFile(url: string): SourceFile | null {
  if (/^(?:content|file):/.test(url)) return openFile(url);
  return Platform.OS === 'android' && SHARE_URL_PATTERN.test(url) ? takeSharedFile() : null;
}

export function createNativeFileService(): FileService {
  return {
    async pickFile() {
      // Senders label song files inconsistently, and ChordPro has no registered type.
      const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return result ? openFile(result.uri) : null;
    },

    subscribeToIncomingFiles(listener) {
      const handleUrl = (url: string | null): void => {
        const file = url && findIncomingFile(url);
        if (file) listener(file);
      };
      void Linking.getInitialURL().then(handleUrl);
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },

    async shareFile({ name, mimeType, bytes }) {
      const file = new File(Paths.cache, name);
      file.write(bytes);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
