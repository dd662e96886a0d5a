import { MAX_TEMPO, MIN_TEMPO } from './limits';

/** Completes a sentence such as `The tempo must be …`. */
export const TEMPO_REQUIREMENT = `from ${MIN_TEMPO} to ${MAX_TEMPO}`;

/** The tempo that a typed or imported number stands for, rounded, or `null` if it is out of range. */
export function parseTempo(value: number | string): number | null {
  const tempo = Number(value);
  return tempo >= MIN_TEMPO && tempo <= MAX_TEMPO ? Math.round(tempo) : null;
}
