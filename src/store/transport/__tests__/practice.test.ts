import { createTestId, createTestSong } from '../../../../test/createTestSong';
import { formatBarRoots } from '../../../../test/playbackFixtures';
import { deleteBars, insertBars } from '../../../song/edits/barEdits';
import { updateDetails } from '../../../song/edits/detailEdits';
import { deleteSection, moveSection, updateSection } from '../../../song/edits/sectionEdits';
import type { Song } from '../../../song/song';
import { listBarIds } from '../../../song/timeline';
import { BAR_TICKS, startTestTransport } from './startTestTransport';

beforeEach(() => jest.useFakeTimers());

const chorus = { startBar: 3, endBar: 5 };

describe('loop', () => {
  it('with nothing selected plays the intro once and never the ending', async () => {
    const { engine, getTransport } = await startTestTransport();
    getTransport().toggleLoop();
    await getTransport().play();
    engine.advance(13);
    expect(formatBarRoots(engine)).toBe('E C A F G C A');
  });

  it('takes a selection that crosses sections, and starts inside it', async () => {
    const { engine, getTransport } = await startTestTransport();
    getTransport().setSelection({ startBar: 2, endBar: 4 });
    getTransport().toggleLoop();
    await getTransport().play();
    engine.advance(7);
    expect(formatBarRoots(engine)).toBe('A F A F');
  });

  it('moves a stopped cursor that is outside it to its first bar', async () => {
    const { getTransport } = await startTestTransport();
    getTransport().setLoop(chorus);
    expect(getTransport().positionTick).toBe(chorus.startBar * BAR_TICKS);
  });

  it('keeps a stopped cursor on its first bar when it is extended backwards', async () => {
    const { getTransport } = await startTestTransport();
    getTransport().setLoop(chorus);
    getTransport().setSelection({ ...chorus, startBar: 1 });
    expect(getTransport().cursorTick).toBe(BAR_TICKS);
  });

  it('goes off when playback is sent outside it', async () => {
    const { getTransport } = await startTestTransport();
    getTransport().setLoop(chorus);
    await getTransport().playFrom(BAR_TICKS);
    expect(getTransport()).toMatchObject({ loopRange: null, cursorTick: BAR_TICKS });
  });

  it.each([
    [
      'bars are inserted before it',
      (song: Song) => insertBars({ sectionId: song.sectionOrder[1], index: 0 }, 2, createTestId),
      [5, 7],
    ],
    [
      'its section grows',
      (song: Song) => insertBars({ sectionId: song.sectionOrder[2], index: 2 }, 1, createTestId),
      [3, 6],
    ],
    [
      'its section is repeated',
      (song: Song) => updateSection(song.sectionOrder[2], { repeatCount: 2 }, createTestId),
      [3, 7],
    ],
    ['its section moves', (song: Song) => moveSection(song.sectionOrder[2], 0), [0, 2]],
    ['one of its bars is deleted', (song: Song) => deleteBars([listBarIds(song)[3]]), [3, 4]],
    ['its section is deleted', (song: Song) => deleteSection(song.sectionOrder[2]), null],
  ])('stays on its bars when %s', async (_, createEdit, expected) => {
    const { stores, getTransport, getSong } = await startTestTransport();
    getTransport().setLoop(chorus);
    stores.song.getState().editSong(createEdit(getSong()));
    expect(getTransport().loopRange).toEqual(
      expected && { startBar: expected[0], endBar: expected[1] },
    );
  });

  it('keeps part of a section, and the cursor, on their bars', async () => {
    const { stores, getTransport, getSong } = await startTestTransport(
      createTestSong('C | Am | F | G'),
    );
    getTransport().setSelection({ startBar: 2, endBar: 4 });
    getTransport().seek(2 * BAR_TICKS + 480);
    stores.song.getState().editSong(deleteBars([listBarIds(getSong())[0]]));
    expect(getTransport()).toMatchObject({
      selection: { startBar: 1, endBar: 3 },
      cursorTick: BAR_TICKS + 480,
    });
  });

  it('leaves a cursor at the start when bars are inserted there', async () => {
    const { stores, getTransport, getSong } = await startTestTransport();
    const position = { sectionId: getSong().sectionOrder[0], index: 0 };
    stores.song.getState().editSong(insertBars(position, 2, createTestId));
    expect(getTransport()).toMatchObject({ cursorTick: 0, positionTick: 0 });
  });

  it('finishes after this pass through the command table, and stays on for the next run', async () => {
    const { stores, engine, getTransport } = await startTestTransport();
    getTransport().setLoop(chorus);
    await getTransport().play();
    engine.advance(5);
    stores.commands.finishAfterPass();
    expect(getTransport().pendingCommand).toBe('finish');
    engine.advance(8);
    expect(formatBarRoots(engine)).toBe('F G F G D');
    expect(getTransport()).toMatchObject({
      status: 'stopped',
      loopRange: chorus,
      pendingCommand: null,
    });
  });
});

describe('trainers', () => {
  const speedTrainer = { startTempo: 80, targetTempo: 120, step: 10, passesPerStep: 1 };

  it('publish the sounding tempo and key, and leave the saved song and its undo ring alone', async () => {
    const { stores, services, engine, getTransport, getSong } = await startTestTransport(
      createTestSong('C | Am | F | G'),
    );
    const song = getSong();
    const storedDocument = await services.songStore.loadSong(song.id);
    getTransport().setSpeedTrainer(speedTrainer);
    getTransport().setKeyCycle('fourth');
    await getTransport().play();
    engine.advance(8.5);
    expect(getTransport()).toMatchObject({ trainerTempo: 80, keyShift: 0, nextKeyShift: null });
    engine.advance(1);
    expect(getTransport().nextKeyShift).toBe(5);
    engine.advance(3);
    expect(getTransport()).toMatchObject({ trainerTempo: 90, keyShift: 5 });

    await stores.song.getState().flushSaves();
    expect(getSong()).toBe(song);
    expect(stores.song.getState().canUndo).toBe(false);
    expect(await services.songStore.loadSong(song.id)).toEqual(storedDocument);
  });

  it('return to the song’s tempo and key on the beat after they are turned off', async () => {
    const { engine, getTransport } = await startTestTransport(createTestSong('C'));
    getTransport().setSpeedTrainer(speedTrainer);
    getTransport().setKeyCycle('fifth');
    await getTransport().play();
    engine.advance(3.3);
    getTransport().turnOffTrainers();
    engine.advance(0.6);
    expect(getTransport().locateTime(engine.getCurrentTime())).toMatchObject({
      tempo: 120,
      keyShift: 0,
    });
    expect(getTransport()).toMatchObject({ trainerTempo: null, keyShift: 0 });
  });
});

it('a tempo set in the song details ends the speed trainer', async () => {
  const { stores, getTransport } = await startTestTransport();
  getTransport().setSpeedTrainer({ startTempo: 60, targetTempo: 100, step: 5, passesPerStep: 1 });
  stores.song.getState().editSong(updateDetails({ tempo: 90 }));
  expect(getTransport()).toMatchObject({ speedTrainer: null, trainerTempo: null });
});
