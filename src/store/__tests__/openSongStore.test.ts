import { createTestSong, formatChart } from '../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../test/createTestStores';
import { addTestTrack, applyEdits } from '../../../test/editTestSong';
import { deleteBars, insertBars, setBarChords } from '../../song/edits/barEdits';
import { setTempo, transposeSong } from '../../song/edits/detailEdits';
import { changeNotes } from '../../song/edits/noteEdits';
import { moveSection } from '../../song/edits/sectionEdits';
import { setTimeSignature } from '../../song/edits/timeSignatureEdits';
import { moveTrack, setTrackLevel } from '../../song/edits/trackEdits';
import { listBarIds } from '../../song/timeline';

beforeEach(() => jest.useFakeTimers());

async function launchStores(options) {
  const { stores, services } = await createTestStores(options);
  const getState = stores.song.getState;
  return {
    stores,
    services,
    getState,
    ...getState(),
    getNotice: () => stores.notices.getState().notice,
  };
}

describe('an own song', () => {
  const song = addTestTrack(createTestSong('C | Am | Bb'), 'melody', [[0, 60]]);
  let app;

  beforeEach(async () => {
    app = await launchStores({ openSong: song });
  });

  it('keeps its spelling through a transposition and a reload', async () => {
    app.editSong(transposeSong(-3));
    await app.closeSong();
    await app.openSong(song.id);
    expect(formatChart(app.getState().song)).toBe('A | F#m | G');
    app.editSong(transposeSong(3));
    expect(formatChart(app.getState().song)).toBe('C | Am | Bb');
  });

  it('keeps an unusual key spelling through a transposition and back', async () => {
    const { stores } = await launchStores({
      openSong: createTestSong('Gb | Cb | Db7', { key: 'Gb' }),
    });
    stores.commands.keyUp();
    stores.commands.keyDown();
    expect(formatChart(stores.song.getState().song)).toBe('Gb | Cb | Db7');
  });

  it('clears redo on a new edit', () => {
    app.editSong(setTempo(90));
    app.undo();
    app.editSong(setTempo(100));
    expect(app.getState().canRedo).toBe(false);
  });

  it('keeps redo, and takes no undo step, on mute', () => {
    app.editSong(setTempo(90));
    app.undo();
    app.toggleMute('part:Bass');
    expect(app.getState()).toMatchObject({ canUndo: false, canRedo: true });
  });

  it("keeps a mute when the part's level is undone", () => {
    app.editSong(setTrackLevel('part:Bass', 'volume', 10));
    app.toggleMute('part:Bass');
    app.undo();
    expect(app.getState().song.mutedTrackIds).toEqual(['part:Bass']);
  });

  it('takes no undo step for an edit that changes nothing', () => {
    const [barId] = listBarIds(song);
    app.editSong(setBarChords(barId, song.bars[barId].chords));
    expect(app.getState().canUndo).toBe(false);
  });

  it('saves a burst once', async () => {
    const { saveSongCount } = app.services.songStore;
    for (let tempo = 60; tempo < 100; tempo++) app.editSong(setTempo(tempo), { mergeKey: 'tempo' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.services.songStore.saveSongCount).toBe(saveSongCount + 1);
  });

  it('saves during a burst that does not pause', async () => {
    for (let tempo = 60; tempo < 100; tempo++) {
      app.editSong(setTempo(tempo), { mergeKey: 'tempo' });
      await jest.advanceTimersByTimeAsync(200);
    }
    expect((await app.services.songStore.loadSong(song.id)).song.tempo).not.toBe(song.tempo);
  });

  it('starts a new undo step after a pause', () => {
    app.editSong(setTempo(90), { mergeKey: 'tempo' });
    app.services.clock.advance(1500);
    app.editSong(setTempo(91), { mergeKey: 'tempo' });
    app.undo();
    expect(app.getState().song.tempo).toBe(90);
  });

  it.each([
    ['the tempo changes', setTempo(90)],
    ['the time signature changes', setTimeSignature('12/8')],
    ['a bar is added', insertBars({ sectionId: song.sectionOrder[0], index: 0 }, 1, () => 'added')],
  ])('keeps a take as one step when %s during it', (_, edit) => {
    const addNote = (tick) =>
      app.editSong(
        changeNotes('melody', {
          addedNotes: [{ id: `n${tick}`, tick, duration: 1, pitch: 60, velocity: 1 }],
        }),
        { mergeKey: 'take', mergeWindowMs: Infinity },
      );
    addNote(480);
    app.editSong(edit);
    addNote(960);
    app.undo();
    expect(app.getState().song).toEqual(applyEdits(song, edit));
  });

  it('does not move a time signature change after notes that were written in it', () => {
    const addedNotes = [{ id: 'added', tick: 0, duration: 1, pitch: 70, velocity: 1 }];
    app.editSong(setTimeSignature('12/8'), { mergeKey: 'details' });
    app.editSong(changeNotes('melody', { addedNotes }));
    app.editSong(setTempo(90), { mergeKey: 'details' });
    app.undo();
    expect(app.getState().song).toMatchObject({ tempo: song.tempo, timeSig: '12/8' });
  });

  it('saves a pending burst on leaving the foreground', async () => {
    app.editSong(setTempo(90), { mergeKey: 'tempo' });
    app.services.appLifecycle.emit(false);
    await flushPromises();
    expect((await app.services.songStore.loadSong(song.id)).song.tempo).toBe(90);
  });

  it('says when deleting a bar deletes notes', () => {
    app.editSong(deleteBars([listBarIds(song)[0]]));
    expect(app.getNotice().title).toBe('1 recorded note deleted');
  });

  it('says when a time signature change deletes notes', () => {
    const addedNotes = [{ id: 'added', tick: 1440, duration: 1, pitch: 70, velocity: 1 }];
    app.editSong(changeNotes('melody', { addedNotes }));
    app.editSong(setTimeSignature('3/4'));
    expect(app.getNotice().title).toBe('1 recorded note deleted');
  });

  it('restores deleted notes from the notice after a mute', () => {
    app.editSong(deleteBars([listBarIds(song)[0]]));
    app.toggleMute('part:Bass');
    app.getNotice().action.run();
    expect(app.getState().song.notes).toEqual(song.notes);
  });

  it.each([
    ['a chord', setBarChords('deleted', [])],
    ['a level', setTrackLevel('deleted', 'pan', 0)],
    ['a section move', moveSection('deleted', 0)],
    ['a track move', moveTrack('deleted', 0)],
  ])('refuses %s for a record that is no longer in the song', (_, edit) => {
    expect([app.editSong(edit), app.getState().song]).toEqual([false, song]);
  });

  it('names the limit when it refuses an edit', () => {
    expect(app.editSong(setTempo(500))).toBe(false);
    expect(app.getNotice().message).toBe('The tempo must be from 30 to 300.');
  });
});

describe('a demo', () => {
  async function openDemo(ownSongCount = 0) {
    const app = await launchStores({
      songs: Array.from({ length: ownSongCount }, () => createTestSong('C')),
    });
    const [demo] = app.stores.library.getState().demos;
    await app.openSong(demo.id);
    const editChord = () =>
      app.editSong(setBarChords(listBarIds(demo)[0], [{ beat: 0, chord: null }]));
    async function listStoredSongs() {
      await flushPromises();
      return app.services.songStore.listSongs();
    }
    return { ...app, demo, editChord, listStoredSongs };
  }

  it('makes no copy for tempo, key, style and mixer changes', async () => {
    const app = await openDemo();
    for (const edit of [setTempo(70), transposeSong(2), setTrackLevel('part:Bass', 'pan', 9)])
      app.editSong(edit);
    app.stores.band.getState().selectStyle('medium-swing');
    app.toggleSolo('part:Bass');
    expect(await app.listStoredSongs()).toEqual([]);
  });

  it('is copied, with its temporary tempo, on a chord edit', async () => {
    const app = await openDemo();
    app.editSong(setTempo(70));
    app.editChord();
    expect(await app.listStoredSongs()).toMatchObject([{ id: app.getState().songId, tempo: 70 }]);
  });

  it("returns when the notice's Undo deletes the copy", async () => {
    const app = await openDemo();
    app.editChord();
    app.getNotice().action.run();
    expect(await app.listStoredSongs()).toEqual([]);
    expect(app.getState().song).toBe(app.demo);
  });

  it('returns when the copy cannot be saved', async () => {
    const app = await openDemo();
    app.services.songStore.isFull = true;
    app.editChord();
    await flushPromises();
    expect([app.getState().song, app.stores.songIndex.getState().songs]).toEqual([app.demo, []]);
  });

  it('stays unchanged and opens the Paywall at the song limit', async () => {
    const app = await openDemo(3);
    expect(app.editChord()).toBe(false);
    expect(app.getState().song).toBe(app.demo);
    expect(app.stores.navigation.getState().request).toEqual({ screen: 'Paywall' });
  });

  it('takes the attempted edit after a purchase', async () => {
    const app = await openDemo(3);
    app.editChord();
    app.services.billing.setOwnedPlan('lifetime');
    await flushPromises();
    app.stores.access.getState().closePaywall();
    expect(formatChart(app.getState().song)).toMatch(/^N\.C\./);
  });
});
