import { createFakeAudioEngine } from '../../../test/createFakeAudioEngine';
import { createPlainStyle } from '../../../test/playbackFixtures';
import { createPlayer } from '../createPlayer';
import type { PlaybackPlan, StartOptions } from '../types';

/** Plays `changes.song` in the plain style. `advanceTo` counts seconds from the first tick. */
export async function startTestPlayer(
  changes: Partial<PlaybackPlan> & Pick<PlaybackPlan, 'song'>,
  options?: StartOptions,
  engine = createFakeAudioEngine(),
) {
  const listeners = { onBeat: jest.fn(), onEnd: jest.fn(), onLoadFailure: jest.fn() };
  const player = createPlayer(engine, listeners);
  let plan: PlaybackPlan = { style: createPlainStyle(), ...changes };
  await player.play(plan, options);
  const startTime = engine.calls.find(({ method }) => method === 'setTempo')!.args[2] as number;
  return {
    engine,
    player,
    listeners,
    startTime,
    advanceTo: (seconds: number) => engine.advance(startTime + seconds - engine.getCurrentTime()),
    updatePlan(newChanges: Partial<PlaybackPlan>) {
      plan = { ...plan, ...newChanges };
      player.update(plan);
    },
  };
}
