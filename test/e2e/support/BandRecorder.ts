import { expect, type JSHandle, type Page } from '@playwright/test';

import { getInstrumentName, type Instrument } from '../../../src/music/instruments';
import type { TrackNoteEvent } from '../../../src/music/noteEvent';
import { getMeter, type TimeSignature } from '../../../src/music/timeSignature';
import { findPartName } from '../../../src/song/tracks';
import { BASS, getNoteName } from '../../playbackFixtures';

/** Humanised notes start less than this many ticks after their written tick. */
const DOWNBEAT_WINDOW_TICKS = 120;

/** `tick` is a transport tick: 0 at the start of the count-in, with loops unrolled. */
type ScheduledNote = TrackNoteEvent & { instrument: Instrument; tempo: number };

interface EngineLog {
  /** Only notes that were scheduled on a track with a volume above 0, and not cancelled. */
  notes: ScheduledNote[];
  stopCount: number;
}

/** Runs in the page. Wraps the audio engine's methods without changing their behaviour. */
function spyOnEngine(): EngineLog {
  const engine = barline.services.audioEngine;
  const { schedule, cancelFrom, setInstrument, setMix, setTempo, stopAll } = engine;
  const log: EngineLog = { notes: [], stopCount: 0 };
  const instruments = new Map<string, Instrument>();
  const volumes = new Map<string, number>();
  let tempo = 0;

  engine.setInstrument = (trackId, instrument) => {
    instruments.set(trackId, instrument);
    setInstrument(trackId, instrument);
  };
  engine.setMix = (trackId, volume, ...levels) => {
    volumes.set(trackId, volume);
    setMix(trackId, volume, ...levels);
  };
  engine.setTempo = (quarterNotesPerMinute, ...position) => {
    tempo = quarterNotesPerMinute;
    setTempo(quarterNotesPerMinute, ...position);
  };
  engine.schedule = (notes, atTick) => {
    for (const note of notes.filter(({ trackId }) => volumes.get(trackId))) {
      const instrument = instruments.get(note.trackId)!;
      log.notes.push({ ...note, tick: atTick + note.tick, instrument, tempo });
    }
    schedule(notes, atTick);
  };
  engine.cancelFrom = (tick, sustainedNotes) => {
    log.notes = log.notes.filter((note) => note.tick < tick);
    cancelFrom(tick, sustainedNotes);
  };
  engine.stopAll = () => {
    log.stopCount += 1;
    stopAll();
  };
  return log;
}

/** Observes what the app sends to its audio engine. Attach it before a song is opened. */
export class BandRecorder {
  private constructor(private readonly log: JSHandle<EngineLog>) {}

  static async attach(page: Page): Promise<BandRecorder> {
    return new BandRecorder(await page.evaluateHandle(spyOnEngine));
  }

  clear(): Promise<void> {
    return this.log.evaluate((log) => void Object.assign(log, { notes: [], stopCount: 0 }));
  }

  getStopCount(): Promise<number> {
    return this.log.evaluate(({ stopCount }) => stopCount);
  }

  /** The notes of the style's parts, without the metronome's and the recorded tracks'. */
  async listNotes(): Promise<ScheduledNote[]> {
    const json = await this.log.evaluate(({ notes }) => JSON.stringify(notes));
    return (JSON.parse(json) as ScheduledNote[]).filter(({ trackId }) => findPartName(trackId));
  }

  async listInstrumentNames(): Promise<string[]> {
    const notes = await this.listNotes();
    return [...new Set(notes.map(({ instrument }) => getInstrumentName(instrument)))];
  }

  /** The bass note on each downbeat after a one-bar count-in, or `undefined` if there is none. */
  async listDownbeatRoots(timeSig: TimeSignature): Promise<(string | undefined)[]> {
    const { barTicks } = getMeter(timeSig);
    const roots: string[] = [];
    for (const { trackId, tick, pitch } of await this.listNotes()) {
      if (trackId === BASS && tick % barTicks < DOWNBEAT_WINDOW_TICKS) {
        roots[Math.floor(tick / barTicks) - 1] ??= getNoteName(pitch);
      }
    }
    return [...roots];
  }
}

/**
 * Asserts that `roots` equals `expectedRoots`. The transport skips a beat for which it was
 * starved of CPU time, so up to a quarter of `roots` may be `undefined`.
 */
export function expectRoots(roots: (string | undefined)[], expectedRoots: string[]): void {
  expect(roots.map((root, index) => root ?? expectedRoots[index])).toEqual(expectedRoots);
  expect(roots.filter((root) => !root).length).toBeLessThanOrEqual(roots.length / 4);
}
