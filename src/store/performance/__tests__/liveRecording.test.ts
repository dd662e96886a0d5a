import { createSampleSong } from '../../../../dev/createSampleSong';
import { createPerformer } from '../../../../test/createPerformer';
import { createTestId, createTestSong } from '../../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../../test/createTestStores';
import { addTestTrack } from '../../../../test/editTestSong';
import { MAX_NOTE_COUNT } from '../../../song/limits';
import { countSongNotes } from '../../../song/noteSummary';
import { listSongNotes } from '../../../song/recordedNotes';

beforeEach(() => jest.useFakeTimers());

const createSong = (styleId?: string) =>
  addTestTrack(createTestSong('C | F | G | C', { styleId }), 'melody', []);

async function launchStores(openSong = createSong()) {
  const app = await createTestStores({ openSong });
  return { ...app, ...createPerformer(app) };
}

async function startTake(openSong = createSong()) {
  const app = await launchStores(openSong);
  await app.toggleRecord();
  return app;
}

async function startLoopedTake() {
  const app = await launchStores();
  app.stores.transport.getState().setLoop({ startBar: 0, endBar: 1 });
  await app.toggleRecord();
  return app;
}

describe('live recording', () => {
  it('creates and arms a track when none is armed, and counts in', async () => {
    const { stores, advance } = await startTake(createTestSong('C | F'));
    advance(0.5);
    expect(stores.song.getState().song!.trackOrder).toEqual([
      stores.performance.getState().armedTrackId,
    ]);
    expect(stores.transport.getState().status).toBe('countIn');
  });

  it.each([0, 80])(
    'places a note within 2 ms when the JS thread is %i ms late',
    async (delayMs) => {
      const { stores, services, advanceToTick, listNotes } = await startTake();
      const { startNote, stopNote } = stores.performance.getState();
      const deliverLate = (tick: number, deliver: (timestampMs: number) => void) => {
        advanceToTick(tick);
        const timestampMs = services.clock.now();
        services.audioEngine.stall(delayMs / 1000);
        services.clock.advance(delayMs);
        deliver(timestampMs);
      };
      deliverLate(1003, (timestampMs) => startNote('finger', 64, 90, timestampMs));
      deliverLate(1403, (timestampMs) => stopNote('finger', timestampMs));
      // One tick is 1.04 ms at this tempo.
      expect(listNotes()).toEqual([[1003, 64, 400]]);
    },
  );

  it('subtracts the latency offset', async () => {
    const { stores, playNote, listNotes } = await startTake();
    stores.settings.getState().updateSettings({ latencyMs: 125 });
    playNote(600, 60);
    expect(listNotes()).toEqual([[480, 60, 240]]);
  });

  it('drops notes of the count-in, and starts one held out of it on the downbeat', async () => {
    const { playNote, listNotes } = await startTake();
    playNote(-1440, 60);
    playNote(-480, 62, 960);
    expect(listNotes()).toEqual([[0, 62, 480]]);
  });

  it('ends a note that is held at stop', async () => {
    const { stores, advanceToTick, pressKey, listNotes } = await startTake();
    advanceToTick(480);
    pressKey(60);
    advanceToTick(1200);
    stores.transport.getState().stop();
    expect(listNotes()).toEqual([[480, 60, 720]]);
    expect(stores.performance.getState().isRecording).toBe(false);
  });

  it('ends a note that is held past the song’s end there', async () => {
    const { playNote, listNotes } = await startTake();
    playNote(7200, 60, 3000);
    expect(listNotes()).toEqual([[7200, 60, 480]]);
  });

  it('ends a note that is held over the loop’s end there', async () => {
    const { playNote, listNotes } = await startLoopedTake();
    playNote(1440, 60, 1200);
    expect(listNotes()).toEqual([[1440, 60, 480]]);
  });

  it('puts a note played just before the loop’s end on its first beat', async () => {
    const { playNote, listNotes } = await startLoopedTake();
    playNote(1890, 60, 510);
    expect(listNotes()).toEqual([[0, 60, 480]]);
  });

  it('overdubs in a loop, and plays the earlier pass', async () => {
    const { services, playNote, listNotes } = await startLoopedTake();
    playNote(0, 60);
    playNote(1920 + 960, 67);
    expect(listNotes()).toEqual([
      [0, 60, 240],
      [960, 67, 240],
    ]);
    const scheduledNotes = services.audioEngine
      .getSoundedNotes('melody')
      .filter(({ tick }) => tick !== null);
    expect(scheduledNotes.map(({ pitch }) => pitch)).toEqual([60]);
  });

  it('makes one undo step of a take, even with a tempo change in it', async () => {
    const { stores, playNote, playChord, toggleRecord, listNotes } = await startTake();
    playNote(0, 60);
    playNote(4000, 62);
    stores.transport.getState().setTempo(100);
    playChord(64, 67);
    await toggleRecord();
    expect(listNotes()).toHaveLength(4);
    stores.song.getState().undo();
    expect(listNotes()).toEqual([]);
    expect(stores.song.getState().song!.tempo).toBe(100);
  });

  it('discards a take with no notes', async () => {
    const { stores, advance } = await startTake();
    advance(3);
    stores.transport.getState().stop();
    expect(stores.song.getState().canUndo).toBe(false);
  });

  it.each(['a call', 'the background'])('saves a take that ends in %s', async (cause) => {
    const { stores, services, playNote, pressKey, advanceToTick } = await startTake();
    playNote(0, 60);
    pressKey(62);
    advanceToTick(960);
    if (cause === 'a call') services.audioEngine.interrupt({ type: 'began' });
    else services.appLifecycle.emit(false);
    await flushPromises();
    const { song } = await services.songStore.loadSong(stores.song.getState().song!.id);
    expect(listSongNotes(song, 'melody').map(({ duration }) => duration)).toEqual([240, 720]);
  });

  it('quantizes a take to the style’s swing, within its undo step', async () => {
    const { stores, playNote, toggleRecord, listNotes } = await startTake(
      createSong('medium-swing'),
    );
    stores.performance.getState().setOptions({ shouldQuantizeTakes: true, division: '1/8' });
    playNote(20, 60, 100);
    playNote(350, 62, 100);
    await toggleRecord();
    const swungTick = Math.round(480 * stores.band.getState().style!.swingRatio);
    expect(listNotes().map(([tick]) => tick)).toEqual([0, swungTick]);
    stores.song.getState().undo();
    expect(listNotes()).toEqual([]);
  });

  it('offers to quantize a take afterwards', async () => {
    const { stores, playNote, toggleRecord, listNotes } = await startTake();
    playNote(500, 60);
    await toggleRecord();
    expect(listNotes()).toEqual([[500, 60, 240]]);
    stores.notices.getState().notice!.action!.run();
    expect(listNotes()).toEqual([[480, 60, 240]]);
  });

  it('refuses the 50,001st note with a message, and keeps the take up to it', async () => {
    const size = { barCount: 1024, recordedTrackCount: 1, noteCount: MAX_NOTE_COUNT - 1 };
    const { stores, playNote } = await startTake({
      ...createSampleSong(size, createTestId),
      tempo: 120,
    });
    playNote(0, 40);
    playNote(480, 41);
    expect(countSongNotes(stores.song.getState().song!)).toBe(MAX_NOTE_COUNT);
    expect(stores.notices.getState().notice!.message).toContain('50,000');
    expect(stores.performance.getState().isRecording).toBe(false);
  });

  it('opens the Paywall before the count-in on a demo at the song limit', async () => {
    const { stores } = await createTestStores({
      songs: [createSong(), createSong(), createSong()],
    });
    await stores.song.getState().openSong(stores.library.getState().demos[0].id);
    stores.performance.getState().toggleRecord();
    await flushPromises();
    expect(stores.navigation.getState().request?.screen).toBe('Paywall');
    expect(stores.transport.getState().status).toBe('stopped');
  });

  it('ends when the audio output cannot start', async () => {
    const { stores, services, toggleRecord } = await launchStores();
    services.audioEngine.setOutputAvailable(false);
    await toggleRecord();
    expect(stores.performance.getState().isRecording).toBe(false);
  });
});

describe('a take', () => {
  it('leaves out the count-in when the cursor is before the loop', async () => {
    const app = await launchStores();
    app.stores.transport.getState().setLoop({ startBar: 2, endBar: 4 });
    app.stores.commands.goToStart();
    await app.toggleRecord();
    app.playNote(-960, 60);
    app.playNote(0, 64);
    expect(app.listNotes()).toEqual([[3840, 64, 240]]);
  });

  it('keeps its held note when the song closes', async () => {
    const openSong = createSong();
    const app = await startTake(openSong);
    app.advanceToTick(0);
    app.pressKey(60);
    app.advanceToTick(480);
    await app.stores.song.getState().closeSong();
    await app.stores.song.getState().openSong(openSong.id);
    expect(app.listNotes()).toEqual([[0, 60, 480]]);
  });

  it('reports only the notes played after an undo', async () => {
    const app = await startTake();
    app.playNote(0, 60);
    app.stores.commands.undo();
    app.playNote(480, 64);
    await app.toggleRecord();
    expect(app.stores.notices.getState().notice.title).toBe('1 note recorded');
  });
});
