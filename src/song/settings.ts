import { z } from 'zod';
import { METRONOME_SOUNDS, type MetronomeSound } from '../music/instruments';

export const COUNT_IN_OPTIONS = [0, 1, 2] as const;
export const MAX_LATENCY_MS = 500;

const metronomeSounds = Object.keys(METRONOME_SOUNDS) as MetronomeSound[];

/** Parses stored settings. A missing or invalid field takes its default. */
export const settingsSchema = z.object({
  countInBars: z.literal(COUNT_IN_OPTIONS).catch(1),
  metronome: z.boolean().catch(false),
  metronomeSound: z.enum(metronomeSounds).catch('woodblock'),
  /** Subtracted from the time of each recorded note. */
  latencyMs: z.int().min(0).max(MAX_LATENCY_MS).catch(0),
  bigKeys: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
