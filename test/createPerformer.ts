import type { Seconds } from '../src/music/units';
import { listSongNotes } from '../src/song/recordedNotes';
import type { Stores } from '../src/store/createStores';
import type { TestServices } from './createTestServices';
import { flushPromises } from './createTestStores';

/** Plays and records through the performance store, with the wall and audio clocks in step. */
export function createPerformer({ stores, services }: { stores: Stores; services: TestServices }) {
  const { audioEngine, clock } = services;
  const getState = stores.performance.getState;

  function advanceClocks(seconds: Seconds) {
    audioEngine.advance(seconds);
    clock.advance(seconds * 1000);
  }

  /** At 120 bpm. `tick` counts from the end of the count-in, with loops unrolled. */
  function advanceToTick(tick: number) {
    const tempoCall = audioEngine.calls.find(({ method }) => method === 'setTempo')!;
    const countInSeconds = 2 * stores.settings.getState().settings.countInBars;
    advanceClocks(
      (tempoCall.args[2] as number) + countInSeconds + tick / 960 - audioEngine.getCurrentTime(),
    );
  }

  const pressKey = (pitch: number) => getState().startNote(`key ${pitch}`, pitch, 90, clock.now());
  const releaseKey = (pitch: number) => getState().stopNote(`key ${pitch}`, clock.now());

  return {
    advance: advanceClocks,
    advanceToTick,
    pressKey,
    releaseKey,
    async toggleRecord() {
      getState().toggleRecord();
      await flushPromises();
    },
    playNote(tick: number, pitch: number, duration = 240) {
      advanceToTick(tick);
      pressKey(pitch);
      advanceToTick(tick + duration);
      releaseKey(pitch);
    },
    playChord(...pitches: number[]) {
      pitches.forEach(pressKey);
      pitches.forEach(releaseKey);
    },
    /** The first recorded track's notes, as `[tick, pitch, duration]`. */
    listNotes() {
      const song = stores.song.getState().song!;
      return listSongNotes(song, song.trackOrder[0]).map(({ tick, pitch, duration }) => [
        tick,
        pitch,
        duration,
      ]);
    },
  };
}
