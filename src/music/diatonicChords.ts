import type { Chord } from './chord';
import { MODE_SCALES, type Mode } from './key';

const TRIAD_QUALITIES: Record<Mode, readonly string[]> = {
  major: ['maj', 'm', 'm', 'maj', 'maj', 'm', 'dim'],
  minor: ['m', 'dim', 'maj', 'm', 'm', 'maj', 'maj'],
};

/** The triad on each of the seven degrees of a key in `mode`. */
export function listDiatonicChords(mode: Mode): Chord[] {
  return MODE_SCALES[mode].map((root, rootStep) => ({
    root,
    rootStep,
    quality: TRIAD_QUALITIES[mode][rootStep] ?? 'maj',
    bass: null,
    bassStep: null,
  }));
}
