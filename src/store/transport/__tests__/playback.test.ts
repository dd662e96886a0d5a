import { createTestSong } from '../../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../../test/createTestStores';
import {
  BASS,
  createPlainStyle,
  DRUMS,
  formatBarRoots,
  getNoteName,
} from '../../../../test/playbackFixtures';
import { formatChord, parseChord } from '../../../music/chord';
import { C_MAJOR } from '../../../music/key';
import { updateDetails } from '../../../song/edits/detailEdits';
import { setTrackInstrument } from '../../../song/edits/trackEdits';
import { BAR_TICKS, createFormSong, startTestTransport } from './startTestTransport';
import { getDragMergeOptions } from '../../mergeOptions';

beforeEach(() => jest.useFakeTimers());

describe('status and position', () => {
  it('goes through loading, count-in and playing, and returns the cursor at the end', async () => {
    const { stores, engine, getTransport } = await startTestTransport();
    stores.settings.getState().updateSettings({ countInBars: 1 });
    getTransport().seek(4 * BAR_TICKS);
    const statuses = new Set<string>();
    stores.transport.subscribe(({ status }) => statuses.add(status));
    await getTransport().play();
    engine.advance(7);
    expect([...statuses]).toEqual(['loading', 'countIn', 'playing', 'stopped']);
    expect(getTransport().positionTick).toBe(4 * BAR_TICKS);
  });

  it('publishes the position once a beat', async () => {
    const { stores, engine, getTransport } = await startTestTransport();
    await getTransport().play();
    const ticks: number[] = [];
    stores.transport.subscribe(({ positionTick }) => ticks.push(positionTick));
    engine.advance(2.2);
    expect(ticks).toEqual([0, 480, 960, 1440, 1920]);
    expect(getTransport().anchor).toMatchObject({ ticksPerMs: 0.96, endTick: 2400 });
  });

  it('shows the loop’s first chord as the next one in its last bar', async () => {
    const { getTransport } = await startTestTransport();
    getTransport().setLoop({ startBar: 1, endBar: 3 });
    getTransport().seek(2 * BAR_TICKS);
    expect(formatChord(getTransport().nextChord!.chord!, C_MAJOR)).toBe('C');
  });

  it('moves the cursor by bars and beats within the song', async () => {
    const { getTransport } = await startTestTransport();
    const moves = [
      () => getTransport().moveCursorByBeats(5),
      () => getTransport().moveCursorByBars(-1),
      () => getTransport().moveCursorByBars(99),
      () => getTransport().moveCursorByBeats(-99),
    ];
    const ticks = moves.map((move) => (move(), getTransport().cursorTick));
    expect(ticks).toEqual([2400, BAR_TICKS, 5 * BAR_TICKS, 0]);
  });

  it('tells the recorder of a stop while the position can still be read', async () => {
    const { engine, getTransport } = await startTestTransport();
    const ticks: unknown[] = [];
    getTransport().subscribeToStop(() =>
      ticks.push(getTransport().locateTime(engine.getCurrentTime())?.tick),
    );
    await getTransport().play();
    engine.advance(1.08);
    getTransport().stop();
    getTransport().stop();
    expect(ticks).toEqual([960]);
  });
});

describe('the open song', () => {
  it('stops, and forgets its loop, when another song opens', async () => {
    const otherSong = createTestSong('G');
    const { stores, services } = await createTestStores({
      openSong: createFormSong(),
      songs: [otherSong],
    });
    stores.transport.getState().toggleLoop();
    await stores.transport.getState().play();
    services.audioEngine.advance(3);
    await stores.song.getState().openSong(otherSong.id);
    expect(stores.transport.getState()).toMatchObject({ status: 'stopped', loopRange: null });
    expect(services.audioEngine.getHeldNotes()).toEqual([]);
  });

  it('plays on when a demo becomes the user’s copy', async () => {
    const { stores, engine, getTransport, getSong } = await startTestTransport();
    await stores.song.getState().openSong(stores.library.getState().demos[0].id);
    await getTransport().play();
    stores.song.getState().editSong(updateDetails({ title: 'Mine' }));
    engine.advance(1);
    expect([getSong().isDemo, getTransport().status]).toEqual([false, 'playing']);
  });

  it('makes one undo step of a burst of tempo steps, and one of key steps', async () => {
    const { stores, getTransport, getSong } = await startTestTransport();
    [1, 1, 5].forEach((step) => getTransport().changeTempoBy(step));
    [1, 1].forEach((step) => getTransport().transposeBy(step));
    stores.song.getState().undo();
    expect(getSong()).toMatchObject({ tempo: 127, key: 0 });
    stores.song.getState().undo();
    expect([getSong().tempo, stores.song.getState().canUndo]).toEqual([120, false]);
  });

  it('makes one undo step of a tempo drag that pauses', async () => {
    const { stores, services, getTransport, getSong } = await startTestTransport();
    getTransport().setTempo(100, getDragMergeOptions('tempo', 1));
    services.clock.advance(5000);
    getTransport().setTempo(90, getDragMergeOptions('tempo', 1));
    stores.song.getState().undo();
    expect(getSong().tempo).toBe(120);
  });

  it('names an instrument that fails to load', async () => {
    const { stores, engine, getNoticeTitle } = await startTestTransport();
    const tuba = { program: 58, isDrumKit: false };
    engine.failInstrument(tuba);
    stores.song.getState().editSong(setTrackInstrument(BASS, tuba));
    await flushPromises();
    expect(getNoticeTitle()).toBe('Tuba could not be loaded');
  });
});

describe('the device', () => {
  it.each(['began', 'outputLost'] as const)(
    'pauses at the playing bar on the interruption "%s"',
    async (type) => {
      const { engine, getTransport } = await startTestTransport();
      await getTransport().play();
      engine.advance(5);
      engine.interrupt({ type });
      engine.interrupt({ type: 'ended' });
      expect(getTransport()).toMatchObject({ status: 'interrupted', cursorTick: 2 * BAR_TICKS });
      expect(engine.getHeldNotes()).toEqual([]);
    },
  );

  it('says so when the output cannot start', async () => {
    const { engine, getTransport, getNoticeTitle } = await startTestTransport();
    engine.setOutputAvailable(false);
    await getTransport().play();
    expect([getTransport().status, getNoticeTitle()]).toEqual([
      'stopped',
      'The sound could not start',
    ]);
  });

  it('pauses and resumes from the lock screen, and removes its controls at a stop', async () => {
    const { services, getTransport } = await startTestTransport();
    const { mediaSession } = services;
    await getTransport().play();
    expect(mediaSession.getNowPlaying()).toEqual({
      title: 'Test Song',
      styleName: 'Campfire Pop',
      isPlaying: true,
    });
    mediaSession.pressControl('pause');
    expect(mediaSession.getNowPlaying()).toMatchObject({ isPlaying: false });
    mediaSession.pressControl('play');
    await flushPromises();
    expect(getTransport().status).toBe('playing');
    getTransport().stop();
    expect(mediaSession.getNowPlaying()).toBeNull();
  });

  it('suspends the engine when idle, but not while playing or while a key is held', async () => {
    const { services, engine, getTransport } = await startTestTransport();
    services.appLifecycle.emit(false);
    await getTransport().play();
    engine.advance(10);
    getTransport().stop();
    getTransport().startLiveNote(null, 60, 90);
    engine.advance(10);
    expect(engine.isRunning()).toBe(true);
    getTransport().stopLiveNote(null, 60);
    engine.advance(6);
    expect(engine.isRunning()).toBe(false);
  });
});

describe('previews and auditions', () => {
  it('plays a range in another style, then gives the tracks back to the song', async () => {
    const { engine, getTransport, getSong } = await startTestTransport();
    const songBass = engine.getInstrument(BASS);
    const style = createPlainStyle({ bassProgram: 39 });
    await getTransport().startPreview({
      id: 'plain',
      song: getSong(),
      style,
      range: { startBar: 1, endBar: 5 },
    });
    expect(getTransport()).toMatchObject({ status: 'stopped', preview: { status: 'playing' } });
    engine.advance(12);
    expect(formatBarRoots(engine)).toBe('C A F G');
    expect([getTransport().preview, engine.getInstrument(BASS)]).toEqual([null, songBass]);
  });

  it('loops a preview, and follows its edits and its soloed part', async () => {
    const { engine, getTransport } = await startTestTransport();
    const request = {
      id: 'editor',
      song: createTestSong('C'),
      style: createPlainStyle(),
      isLooping: true,
    };
    await getTransport().startPreview({ ...request, soloedPart: 'Drums' });
    engine.advance(4.2);
    expect(engine.getSoundedNotes()).toEqual(engine.getSoundedNotes(DRUMS));
    getTransport().updatePreview({ ...request, soloedPart: 'Bass' });
    engine.advance(0.5);
    expect(engine.getSoundedNotes(BASS).map(({ tick }) => tick)).toEqual([2 * BAR_TICKS + 480]);
  });

  it('sounds a chord over its slash note, and releases it', async () => {
    const { engine, getTransport } = await startTestTransport();
    getTransport().auditionChord(parseChord('Am/G', C_MAJOR)!, C_MAJOR);
    expect(
      engine
        .getHeldNotes()
        .map(({ pitch }) => getNoteName(pitch))
        .sort(),
    ).toEqual(['A', 'C', 'E', 'G']);
    engine.advance(1);
    expect(engine.getHeldNotes()).toEqual([]);
  });

  it('auditions only the last of several instruments that are loading', async () => {
    const { engine, getTransport } = await startTestTransport();
    getTransport().auditionInstrument({ program: 56, isDrumKit: false });
    getTransport().auditionInstrument({ program: 57, isDrumKit: false });
    await flushPromises();
    engine.advance(2);
    expect(engine.getSoundedNotes().map(({ instrument }) => instrument.program)).toEqual([
      57, 57, 57, 57,
    ]);
  });
});
