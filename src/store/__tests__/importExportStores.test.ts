import { parseMidi } from 'midi-file';
import { createSourceFile } from '../../../test/createFakeFileService';
import { createTestSong } from '../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../test/createTestStores';
import { MAX_FILE_BYTES } from '../../formats/readSong';
import { findBuiltInStyle } from '../../formats/style/builtInStyles';

const USER_STYLE = {
  ...findBuiltInStyle('campfire-pop'),
  id: 'own',
  name: 'Mine',
  isUser: true,
  baseStyleId: 'campfire-pop',
};

beforeEach(() => jest.useFakeTimers());

async function runAndSettle(action) {
  action();
  await flushPromises();
  await jest.advanceTimersByTimeAsync(100);
}

async function previewFile({ stores, services }, file) {
  services.files.pickedFile = file;
  await runAndSettle(stores.importer.getState().pickFile);
  return stores.importer.getState().step;
}

function confirmImport({ stores }) {
  const { step, confirmImport } = stores.importer.getState();
  confirmImport(step.content.song);
}

async function exportStyledSong() {
  const song = createTestSong('C | G', { styleId: USER_STYLE.id });
  const app = await createTestStores({ isPro: true, songs: [song] });
  await app.stores.styles.getState().saveUserStyle(USER_STYLE);
  await runAndSettle(() => app.stores.exporter.getState().shareSongJson(song.id));
  return { app, file: createSourceFile(null, app.services.files.sharedFiles[0].bytes) };
}

describe('the import store', () => {
  it('refuses a file over 2 MB without reading it, and releases it', async () => {
    const file = {
      name: 'a.json',
      byteCount: MAX_FILE_BYTES + 1,
      readBytes: jest.fn(),
      release: jest.fn(),
    };
    expect(await previewFile(await createTestStores(), file)).toEqual({ status: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
    expect(file.release).toHaveBeenCalled();
  });

  it('checks the size again when the provider reports none', async () => {
    const file = { ...createSourceFile(null, new Uint8Array(MAX_FILE_BYTES + 1)), byteCount: null };
    expect(await previewFile(await createTestStores(), file)).toEqual({ status: 'tooLarge' });
  });

  it('reports a file that cannot be read', async () => {
    const file = {
      ...createSourceFile(null, ''),
      readBytes: () => Promise.reject(new Error('denied')),
    };
    expect(await previewFile(await createTestStores(), file)).toEqual({ status: 'unreadable' });
  });

  it('stays as it was when the picker is cancelled', async () => {
    expect(await previewFile(await createTestStores(), null)).toEqual({ status: 'choosing' });
  });

  it('shows the later of two files, even if the earlier is read last', async () => {
    const app = await createTestStores();
    let finishRead;
    const slowFile = {
      ...createSourceFile('slow', ''),
      readBytes: () => new Promise((resolve) => (finishRead = resolve)),
    };
    await previewFile(app, slowFile);
    await previewFile(app, createSourceFile('fast', '| C |'));
    await runAndSettle(() => finishRead(Buffer.from('| G |')));
    expect(app.stores.importer.getState().step.content.song.title).toBe('fast');
  });

  it('stops playback', async () => {
    const app = await createTestStores({ openSong: createTestSong('C | G') });
    await runAndSettle(app.stores.commands.play);
    expect(app.stores.transport.getState().status).not.toBe('stopped');
    await previewFile(app, createSourceFile(null, '| C |'));
    expect(app.stores.transport.getState().status).toBe('stopped');
  });

  it('saves one song and one style when Confirm is pressed twice', async () => {
    const { file } = await exportStyledSong();
    const app = await createTestStores();
    await previewFile(app, file);
    await runAndSettle(() => [confirmImport(app), confirmImport(app)]);

    const [style, ...otherStyles] = await app.services.songStore.listStyles();
    expect([style.name, otherStyles]).toEqual(['Mine', []]);
    expect(await app.services.songStore.listSongs()).toMatchObject([{ styleId: style.id }]);
  });

  it('reuses an equal stored style, and never overwrites one that differs', async () => {
    const { app, file } = await exportStyledSong();
    await previewFile(app, file);
    await runAndSettle(() => confirmImport(app));
    expect(app.stores.song.getState().song.styleId).toBe(USER_STYLE.id);

    await app.stores.styles.getState().saveUserStyle({ ...USER_STYLE, tempo: 60 });
    await previewFile(app, file);
    await runAndSettle(() => confirmImport(app));
    expect(app.stores.styles.getState().userStyles.map(({ tempo }) => tempo)).toEqual([
      60,
      USER_STYLE.tempo,
    ]);
  });

  it('keeps the preview when storage is full, and saves on another try', async () => {
    const app = await createTestStores();
    await previewFile(app, createSourceFile(null, '| C |'));
    app.services.songStore.isFull = true;
    await runAndSettle(() => confirmImport(app));
    expect(app.stores.notices.getState().notice.kind).toBe('error');

    app.services.songStore.isFull = false;
    await runAndSettle(() => confirmImport(app));
    expect(await app.services.songStore.listSongs()).toHaveLength(1);
  });
});

describe('the export store', () => {
  it('writes the same MIDI file while stopped and while playing', async () => {
    const { stores, services } = await createTestStores({
      isPro: true,
      openSong: createTestSong('C | Am | F | G', { tempo: 94 }),
    });
    const exportBass = () =>
      runAndSettle(() => stores.exporter.getState().shareMidiFile(['part:Bass']));
    await exportBass();
    await runAndSettle(stores.commands.loop);
    await runAndSettle(stores.commands.play);
    services.audioEngine.advance(3);
    await exportBass();

    const [stoppedFile, playingFile] = services.files.sharedFiles;
    expect(stores.transport.getState().status).toBe('playing');
    expect(playingFile).toEqual(stoppedFile);
    expect(parseMidi(playingFile.bytes).tracks.map((events) => events[1])).toMatchObject([
      { deltaTime: 0, microsecondsPerBeat: 638_298 },
      { deltaTime: 0, type: 'programChange' },
    ]);
  });

  it('shares a demo as JSON, and opens one share sheet at a time', async () => {
    const { stores, services } = await createTestStores();
    const shareDemo = () => stores.exporter.getState().shareSongJson('demo-kite-weather');
    await runAndSettle(() => [shareDemo(), shareDemo()]);
    expect(services.files.sharedFiles).toMatchObject([
      { name: 'Kite Weather.json', mimeType: 'application/json' },
    ]);
  });

  it('reports a JSON file that could not be written', async () => {
    const { stores, services } = await createTestStores();
    services.files.shareError = new Error('the disk is full');
    await runAndSettle(() => stores.exporter.getState().shareSongJson('demo-kite-weather'));
    expect(stores.notices.getState().notice.title).toBe('The file could not be written');
  });
});
