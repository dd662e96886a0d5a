import type { Mix } from '../../../src/audio/strip';
import type { Instrument } from '../../../src/music/instruments';
import type { TrackNoteEvent } from '../../../src/music/noteEvent';
import { TICKS_PER_QUARTER, type Pitch, type Seconds } from '../../../src/music/units';
import { createCoreEngine, type CoreEngine } from '../core/createCoreEngine';

/** At this tempo a quarter note lasts one second. */
const TEMPO = 60;

export const ORGAN = { program: 16, isDrumKit: false };
export const WOODBLOCK = { program: 115, isDrumKit: false };

const DRY_MIX: Mix = { volume: 100, pan: 0, reverb: 0, chorus: 0 };

export function createNote(
  trackId: string,
  pitch: Pitch,
  start: Seconds,
  duration: Seconds,
  velocity = 100,
): TrackNoteEvent {
  const toTicks = (time: Seconds): number => Math.round(time * TICKS_PER_QUARTER);
  return { trackId, pitch, velocity, tick: toTicks(start), duration: toTicks(duration) };
}

/** A running engine with the tracks loaded, and tick 0 at time 0. */
export async function startEngine(
  instrumentsByTrack: Record<string, Instrument>,
  mixChanges: Partial<Mix> = {},
): Promise<CoreEngine> {
  const core = createCoreEngine();
  const { engine } = core;
  const failedInstruments = await engine.loadInstruments(Object.values(instrumentsByTrack));
  if (failedInstruments.length > 0)
    throw new Error(`Cannot load ${JSON.stringify(failedInstruments)}`);
  await engine.resume();
  const { volume, pan, reverb, chorus } = { ...DRY_MIX, ...mixChanges };
  for (const [trackId, instrument] of Object.entries(instrumentsByTrack)) {
    engine.setInstrument(trackId, instrument);
    engine.setMix(trackId, volume, pan, reverb, chorus);
  }
  engine.setTempo(TEMPO, 0, 0);
  return core;
}
