import { z } from 'zod';
import { TIME_SIGNATURES } from '../../music/timeSignature';
import { MAX_MIDI_VALUE } from '../../music/units';
import { MAX_PAN, MAX_TEMPO, MIN_PAN, MIN_TEMPO } from '../../song/limits';
import { GENRES, PART_NAMES } from '../../song/style';

const midiValueSchema = z.int().min(0).max(MAX_MIDI_VALUE);
const linesSchema = z.union([z.string(), z.array(z.string())]);

/** Settings of the notation. A part sets them for all its patterns; a pattern overrides them. */
const notationSettingsSchema = z.object({
  level: z.number().min(10).max(150).optional(),
  gate: z.number().min(10).max(100).optional(),
  ring: z.boolean().optional(),
  register: z
    .string()
    .regex(/^[A-G][1-6]$/)
    .optional(),
  voices: z.int().min(3).max(4).optional(),
});

/** The other keys of the object form are `steps`, or drum voices. */
const patternSchema = z.union([linesSchema, notationSettingsSchema.catchall(linesSchema)]);

const partSchema = z.strictObject({
  ...notationSettingsSchema.shape,
  part: z.string().regex(new RegExp(`^(${PART_NAMES.join('|')})( [2-9])?$`)),
  plays: z.enum(['drums', 'bass', 'close', 'guitar', 'line']),
  instrument: z.string(),
  volume: midiValueSchema,
  pan: z.int().min(MIN_PAN).max(MAX_PAN).default(0),
  reverb: midiValueSchema.default(30),
  chorus: patternSchema.optional(),
  chorusSend: midiValueSchema.default(0),
  delayMs: z.number().min(0).max(60).optional(),
  spreadMs: z.number().min(0).max(80).optional(),
  isRootless: z.boolean().optional(),
  restsOnChanges: z.boolean().optional(),
  intro: patternSchema.optional(),
  verse: patternSchema.optional(),
  fill: patternSchema.optional(),
  ending: patternSchema.optional(),
});

export const styleHeaderSchema = z.object({
  id: z.string(),
  name: z.string(),
  genre: z.enum(GENRES),
  isPro: z.boolean(),
  timeSig: z.enum(TIME_SIGNATURES),
  tempo: z.int().min(MIN_TEMPO).max(MAX_TEMPO),
});

export const styleFileSchema = z.strictObject({
  ...styleHeaderSchema.shape,
  swingRatio: z.number().min(0.5).max(0.75).default(0.5),
  swingUnit: z.literal([8, 16]).default(8),
  timingJitterMs: z.number().min(0).max(12),
  parts: z.array(partSchema).min(1),
});

export type NotationSettings = z.infer<typeof notationSettingsSchema>;
export type PatternSource = z.infer<typeof patternSchema>;
export type PartSource = z.infer<typeof partSchema>;
export type PartKind = PartSource['plays'];

/** Runs `compile`, and prefixes the message of an error that it throws with `location`. */
export function withErrorLocation<Result>(location: string, compile: () => Result): Result {
  try {
    return compile();
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new SyntaxError(`${location}: ${error.message}`);
  }
}
