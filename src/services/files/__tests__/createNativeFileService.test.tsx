import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { flushPromises } from '../../../../test/createTestStores';
import { createNativeFileService } from '../createNativeFileService';

const mockBytesByUri = new Map();

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
  shareAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static pickFileAsync = async () => ({ canceled: true, result: null });
    constructor(...segments) {
      this.uri = segments.join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockBytesByUri.has(this.uri);
      this.size = mockBytesByUri.get(this.uri)?.length ?? null;
    }
    bytes = async () => mockBytesByUri.get(this.uri);
    write = (bytes) => mockBytesByUri.set(this.uri, bytes);
    delete = () => mockBytesByUri.delete(this.uri);
  },
}));

const BYTES = new Uint8Array([1, 2, 3]);
const SHARE_URL = 'barline://expo-sharing';
const isAndroid = Platform.OS === 'android';

async function launchService(initialUrl) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  const addListener = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
  const service = createNativeFileService();
  const files = [];
  service.subscribeToIncomingFiles((file) => files.push(file));
  await flushPromises();
  return { service, files, openUrl: (url) => addListener.mock.calls.at(-1)[1]({ url }) };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockBytesByUri.clear();
});

describe('the native file service', () => {
  it('reports the file that launched the app', async () => {
    mockBytesByUri.set('file:///Documents/Inbox/Song.json', BYTES);
    const { files } = await launchService('file:///Documents/Inbox/Song.json');

    expect(files).toMatchObject([{ name: 'Song.json', byteCount: 3 }]);
    expect(await files[0].readBytes()).toEqual(BYTES);
  });

  it('reports the file that launched a later activity in the same runtime', async () => {
    const { service, files } = await launchService(null);
    Linking.getInitialURL.mockResolvedValue('content://provider/42');
    service.subscribeToIncomingFiles((file) => files.push(file));
    await flushPromises();

    expect(files).toHaveLength(1);
  });

  it('ignores a share whose payload has already been taken', async () => {
    getSharedPayloads.mockReturnValue([]);
    expect((await launchService(SHARE_URL)).files).toEqual([]);
  });

  it('gives a content URI no name, and ignores other links', async () => {
    const { files, openUrl } = await launchService(null);
    openUrl('barline://settings');
    openUrl('content://provider/42');
    expect(files).toMatchObject([{ name: null, byteCount: null }]);
  });

  it('deletes only the copy that iOS made', async () => {
    const uris = ['file:///Documents/Inbox/Song.json', 'file:///Music/Song.json'];
    const { files, openUrl } = await launchService(null);
    for (const uri of uris) {
      mockBytesByUri.set(uri, BYTES);
      openUrl(uri);
    }
    files.forEach((file) => file.release());
    expect(uris.map((uri) => mockBytesByUri.has(uri))).toEqual([isAndroid, true]);
  });

  it("takes a shared file or text on Android, and never calls expo-sharing's receiver on iOS", async () => {
    mockBytesByUri.set('content://provider/42', BYTES);
    getSharedPayloads
      .mockReturnValueOnce([{ value: 'content://provider/42' }])
      .mockReturnValueOnce([{ value: '| C |' }]);
    const { files, openUrl } = await launchService(SHARE_URL);
    openUrl(SHARE_URL);

    expect(files.map(({ byteCount }) => byteCount)).toEqual(isAndroid ? [3, 5] : []);
    expect(clearSharedPayloads).toHaveBeenCalledTimes(isAndroid ? 2 : 0);
  });

  it('resolves to null when the picker is cancelled', async () => {
    expect(await createNativeFileService().pickFile()).toBeNull();
  });

  it('writes a file to the cache and shares it', async () => {
    await createNativeFileService().shareFile({
      name: 'Song.mid',
      mimeType: 'audio/midi',
      bytes: BYTES,
    });
    expect(mockBytesByUri.get('file:///cache/Song.mid')).toBe(BYTES);
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/Song.mid',
      expect.objectContaining({ mimeType: 'audio/midi' }),
    );
  });
});
