import type { AudioPlatform, GraphNode } from './AudioPlatform';
import { createOutputGraph, type EffectNodes } from './outputGraph';
import { createStrip, type Mix, type Strip } from './strip';

const DEFAULT_MIX: Mix = { volume: 100, pan: 0, reverb: 0, chorus: 0 };

/** Keeps a strip for each track that has voices, since an idle strip still costs CPU time. */
export interface Mixer {
  hasStrip(trackId: string): boolean;
  /** Creates the track's strip if it has none. */
  getInput(trackId: string): GraphNode;
  applyMix(trackId: string): void;
  /** Applies every mix, and removes the strips of tracks outside `activeTrackIds`. */
  update(activeTrackIds: ReadonlySet<string>): void;
}

/** The context must be running for this and for every method. */
export function createMixer(
  platform: AudioPlatform,
  effectNodes: EffectNodes,
  getMix: (trackId: string) => Mix | undefined,
): Mixer {
  const output = createOutputGraph(platform, effectNodes);
  const strips = new Map<string, Strip>();

  function applyMix(trackId: string): void {
    const mix = getMix(trackId);
    if (mix) strips.get(trackId)?.update(mix);
  }

  return {
    hasStrip: (trackId) => strips.has(trackId),
    getInput(trackId) {
      const strip =
        strips.get(trackId) ?? createStrip(platform, output, getMix(trackId) ?? DEFAULT_MIX);
      strips.set(trackId, strip);
      return strip.input;
    },
    applyMix,
    update(activeTrackIds) {
      for (const [trackId, strip] of strips) {
        if (activeTrackIds.has(trackId)) {
          applyMix(trackId);
        } else {
          strip.disconnect();
          strips.delete(trackId);
        }
      }
    },
  };
}
