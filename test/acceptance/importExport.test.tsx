import { screen } from '@testing-library/react-native';
import { parseMidi } from 'midi-file';

import { createSourceFile } from '../createFakeFileService';
import { createTestServices } from '../createTestServices';
import { createTestSong, formatChart } from '../createTestSong';
import { addTestTrack } from '../editTestSong';
import { readFixture } from '../readTestSong';
import { enterText, press, renderApp, runAndSettle } from '../renderApp';

const SONG_JSON = readFixture('late-train-home.json');

async function openImport(options = {}, content = null) {
  const app = await renderApp(options);
  await app.navigate('Import');
  if (content !== null) {
    app.services.files.pickedFile = createSourceFile('song.json', content);
    await press('Choose a file');
  }
  return app;
}

function listTrackNames({ bytes }) {
  return parseMidi(bytes).tracks.map(
    (events) => events.find(({ type }) => type === 'trackName').text,
  );
}

describe('Import', () => {
  it('acceptance 11: JSON with tempo 500 gives an error that names the field, and saves nothing', async () => {
    const { services } = await openImport({}, SONG_JSON.replace('"tempo": 84', '"tempo": 500'));

    expect(screen.getByText('Line 7: tempo is 500, but it must be from 30 to 300.')).toBeTruthy();
    expect(screen.queryByLabelText('Add to my songs')).toBeNull();
    expect(await services.songStore.listSongs()).toEqual([]);
  });

  it('previews a file, and opens it with the title, style and tempo chosen there', async () => {
    const { stores, getRouteName } = await openImport({}, SONG_JSON);
    expect(screen.getByText('30 bars')).toBeTruthy();
    expect(screen.getByText('4 sections')).toBeTruthy();

    await enterText('Title', ' Night Train ');
    await enterText('Tempo', '90');
    await press('Style: Piano Ballad');
    await press('Campfire Pop');
    await press('Add to my songs');

    expect(getRouteName()).toBe('Arrangement');
    expect(stores.song.getState().song).toMatchObject({
      title: 'Night Train',
      tempo: 90,
      styleId: 'campfire-pop',
    });
  });

  it('refuses a tempo out of range in the preview', async () => {
    const { services } = await openImport({}, SONG_JSON);
    await enterText('Tempo', '20');
    await press('Add to my songs');

    expect(screen.getByText('Use 30 to 300.')).toBeTruthy();
    expect(await services.songStore.listSongs()).toEqual([]);
  });

  it('keeps pasted text after an error, so that it can be corrected', async () => {
    const { stores } = await openImport();
    await enterText('Chords or song JSON', '| C | H7 |');
    await press('Preview');
    await press('Edit the text');
    expect(screen.getByDisplayValue('| C | H7 |')).toBeTruthy();

    await enterText('Chords or song JSON', '| C | B7 |');
    await press('Preview');
    await press('Add to my songs');
    expect(screen.queryByText('Discard this text?')).toBeNull();
    expect(formatChart(stores.song.getState().song)).toBe('C | B7');
  });

  it('asks before it drops pasted text', async () => {
    const { getRouteName } = await openImport();
    await enterText('Chords or song JSON', '| C |');
    await press('Back');
    expect(getRouteName()).toBe('Import');

    await press('Discard');
    expect(getRouteName()).toBe('Library');
  });

  it('opens the Paywall at 3/3 and keeps the preview', async () => {
    const songs = ['C', 'F', 'G'].map((bars) => createTestSong(bars));
    const { services, getRouteName } = await openImport({ songs }, SONG_JSON);
    await enterText('Title', 'Night Train');
    await press('Add to my songs');
    expect(getRouteName()).toBe('Paywall');

    await press('Close');
    expect(getRouteName()).toBe('Import');
    expect(screen.getByDisplayValue('Night Train')).toBeTruthy();
    expect(await services.songStore.listSongs()).toHaveLength(3);
  });

  it('previews a file whose share launched the app', async () => {
    const services = createTestServices();
    services.files.receiveFile(createSourceFile(null, SONG_JSON));
    const { getRouteName } = await renderApp({ services });

    expect(getRouteName()).toBe('Import');
    expect(screen.getByDisplayValue('Late Train Home')).toBeTruthy();
  });

  it('previews a file that is shared while a song is open', async () => {
    const { services, getRouteName } = await renderApp({ openSong: createTestSong('C') });
    await runAndSettle(() => services.files.receiveFile(createSourceFile(null, SONG_JSON)));

    expect(getRouteName()).toBe('Import');
    expect(screen.getByDisplayValue('Late Train Home')).toBeTruthy();
  });
});

describe('Export', () => {
  const song = addTestTrack(
    createTestSong('C | Am | F | G', { title: 'AC/DC: "Live"?' }),
    'Melody',
    [[0, 72]],
  );

  async function openExport(options) {
    const app = await renderApp({ openSong: song, ...options });
    await app.navigate('Export');
    return app;
  }

  it('acceptance 12: a Pro user exports a MIDI file with one track for each part', async () => {
    const { services } = await openExport({ isPro: true });
    await press('Export MIDI');

    const [file] = services.files.sharedFiles;
    expect(file).toMatchObject({ name: 'AC-DC Live.mid', mimeType: 'audio/midi' });
    expect(parseMidi(file.bytes).header).toMatchObject({ format: 1, ticksPerBeat: 480 });
    expect(listTrackNames(file)).toEqual([
      song.title,
      'Drums',
      'Bass',
      'Guitar',
      'Piano',
      'Strings',
      'Melody',
    ]);
  });

  it('starts with muted tracks unticked, and leaves out what the user unticks', async () => {
    const { services } = await openExport({
      isPro: true,
      openSong: { ...song, mutedTrackIds: ['part:Bass', 'part:Piano'] },
    });
    await press('Piano');
    await press('Drums');
    await press('Export MIDI');

    expect(listTrackNames(services.files.sharedFiles[0]).slice(1)).toEqual([
      'Guitar',
      'Piano',
      'Strings',
      'Melody',
    ]);
  });

  it('shows a failed write, and succeeds on another try', async () => {
    const { services } = await openExport({ isPro: true });
    services.files.shareError = new Error('the disk is full');
    await press('Export MIDI');
    expect(screen.getByText('The file could not be written')).toBeTruthy();

    services.files.shareError = null;
    await press('Export MIDI');
    expect(screen.queryByText('The file could not be written')).toBeNull();
    expect(services.files.sharedFiles).toHaveLength(1);
  });

  it('shares JSON for a free user, and leads to the Paywall for MIDI', async () => {
    const { services, getRouteName } = await openExport();
    await press('Song file');
    await press('Share as JSON');
    await press('MIDI file');
    await press('Export MIDI');

    expect(services.files.sharedFiles.map(({ name }) => name)).toEqual(['AC-DC Live.json']);
    expect(getRouteName()).toBe('Paywall');
  });
});
