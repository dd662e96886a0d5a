import { z } from 'zod';
import { MODE_SCALES } from '../../music/key';
import { MAX_MIDI_VALUE, MIDDLE_C, toPitchClass } from '../../music/units';
import { DIVISIONS } from '../../song/grid';
import type { PreferenceDefinition } from '../createPreferenceStore';
import type { PerformanceOptions } from './performanceState';

type StoredOptions = Pick<
  PerformanceOptions,
  'division' | 'shouldQuantizeTakes' | 'lowestKeyPitch'
>;

/** The options that survive a restart. */
export const PERFORMANCE_PREFERENCE: PreferenceDefinition<StoredOptions> = {
  key: 'performanceOptions',
  schema: z.object({
    division: z.enum(DIVISIONS),
    shouldQuantizeTakes: z.boolean(),
    lowestKeyPitch: z
      .int()
      .min(0)
      .max(MAX_MIDI_VALUE)
      .refine((pitch) => MODE_SCALES.major.includes(toPitchClass(pitch))),
  }),
  defaultValue: { division: '1/8', shouldQuantizeTakes: false, lowestKeyPitch: MIDDLE_C },
};
