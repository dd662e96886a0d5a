import { toPitchClass } from '../music/units';

/** Moves the tempo from `startTempo` to `targetTempo`, which may be the lower one. */
export interface SpeedTrainer {
  startTempo: number;
  targetTempo: number;
  /** Positive, in beats per minute. */
  step: number;
  passesPerStep: number;
}

export type KeyCycle = 'semitone' | 'fourth' | 'fifth' | 'random';

const KEY_CYCLE_SEMITONES = { semitone: 1, fourth: 5, fifth: 7 };

export function getTrainerTempo(trainer: SpeedTrainer, completedPassCount: number): number {
  const { startTempo, targetTempo, step, passesPerStep } = trainer;
  const change = step * Math.floor(completedPassCount / passesPerStep);
  return targetTempo >= startTempo
    ? Math.min(targetTempo, startTempo + change)
    : Math.max(targetTempo, startTempo - change);
}

/** The equivalent shift in −5…6, which keeps recorded melodies near their own register. */
export function toNearestShift(semitones: number): number {
  return toPitchClass(semitones + 5) - 5;
}

/** The shifts of all twelve keys in playing order. `getRandom` returns a value in [0, 1). */
export function listKeyShifts(keyCycle: KeyCycle, getRandom: () => number): number[] {
  const interval = keyCycle === 'random' ? 1 : KEY_CYCLE_SEMITONES[keyCycle];
  const keyShifts = Array.from({ length: 12 }, (_, index) => toNearestShift(index * interval));
  if (keyCycle !== 'random') return keyShifts;
  return keyShifts
    .map((keyShift) => ({ keyShift, rank: getRandom() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ keyShift }) => keyShift);
}

export function getNextKeyShift(keyShifts: readonly number[], keyShift: number): number {
  return keyShifts[(keyShifts.indexOf(keyShift) + 1) % keyShifts.length] ?? 0;
}
