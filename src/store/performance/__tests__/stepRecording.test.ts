import { createPerformer } from '../../../../test/createPerformer';
import { createTestSong } from '../../../../test/createTestSong';
import { createTestStores } from '../../../../test/createTestStores';
import { addTestTrack } from '../../../../test/editTestSong';
import type { Division } from '../../../song/grid';

beforeEach(() => jest.useFakeTimers());

async function startStepping(
  division: Division,
  song = createTestSong('C | F'),
  notes: number[][] = [],
) {
  const app = await createTestStores({ openSong: addTestTrack(song, 'melody', notes) });
  const performer = createPerformer(app);
  const { setRecordMode, setOptions, enterRest, enterTie, stepBack } =
    app.stores.performance.getState();
  setRecordMode('step');
  setOptions({ division });
  await performer.toggleRecord();
  const getCursor = () => app.stores.transport.getState().cursorTick;
  return { ...app, ...performer, setOptions, enterRest, enterTie, stepBack, getCursor };
}

describe('step recording', () => {
  it('advances one step for each note or chord', async () => {
    const { playChord, listNotes, getCursor } = await startStepping('1/8');
    playChord(60);
    playChord(64, 67);
    expect(listNotes()).toEqual([
      [0, 60, 240],
      [240, 64, 240],
      [240, 67, 240],
    ]);
    expect(getCursor()).toBe(480);
  });

  it('enters rests and ties', async () => {
    const { playChord, enterRest, enterTie, listNotes } = await startStepping('1/4');
    enterRest();
    playChord(60);
    enterTie();
    playChord(62);
    expect(listNotes()).toEqual([
      [480, 60, 960],
      [1440, 62, 480],
    ]);
  });

  it('steps back over a tie and a note, and leaves older notes', async () => {
    const { playChord, enterTie, stepBack, listNotes, getCursor } = await startStepping(
      '1/4',
      undefined,
      [[0, 48]],
    );
    playChord(60);
    enterTie();
    stepBack();
    expect(listNotes()).toEqual([
      [0, 48, 240],
      [0, 60, 480],
    ]);
    stepBack();
    stepBack();
    expect(listNotes()).toEqual([[0, 48, 240]]);
    expect(getCursor()).toBe(0);
  });

  it('swings eighths, and takes a whole quarter from an off-beat', async () => {
    const song = createTestSong('C | F', { styleId: 'medium-swing' });
    const { stores, playChord, setOptions, listNotes } = await startStepping('1/8', song);
    playChord(60);
    setOptions({ division: '1/4' });
    playChord(62);
    const swungTick = Math.round(480 * stores.band.getState().style!.swingRatio);
    expect(listNotes()).toEqual([
      [0, 60, swungTick],
      [swungTick, 62, 480],
    ]);
  });

  it('stops with a message after the song’s last step', async () => {
    const { stores, playChord, listNotes } = await startStepping('1/2', createTestSong('C'));
    [60, 62, 64].forEach((pitch) => playChord(pitch));
    expect(listNotes()).toEqual([
      [0, 60, 960],
      [960, 62, 960],
    ]);
    expect(stores.notices.getState().notice!.title).toMatch(/last step/);
  });

  it('wraps at the loop’s end', async () => {
    const { stores, enterRest, getCursor } = await startStepping('1/2');
    stores.transport.getState().setLoop({ startBar: 0, endBar: 1 });
    enterRest();
    enterRest();
    expect(getCursor()).toBe(0);
  });

  it('ends when playback starts', async () => {
    const { stores } = await startStepping('1/8');
    await stores.transport.getState().play();
    expect(stores.performance.getState().isRecording).toBe(false);
  });
});
