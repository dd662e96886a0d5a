import type { BasicPreset, VoiceParameters } from 'spessasynth_core';
import type { Articulation, Zone } from '../../src/audio/zoneMap';
import { MAX_MIDI_VALUE, type Pitch } from '../../src/music/units';
import { readLayer, roundToPrecision, type Layer } from './layers';
import { canMixLayers, mixLayers, type MixedSample } from './mixLayers';

type LayerGroup = [Layer, ...Layer[]];

export interface InstrumentZones {
  samples: MixedSample[];
  articulations: Articulation[];
  zones: Zone[];
}

/** Values in insertion order, each created once per key. */
function createTable<Value>(): {
  values: Value[];
  intern: (key: unknown, createValue: () => Value) => { index: number; value: Value };
} {
  const values: Value[] = [];
  const entries = new Map<string, { index: number; value: Value }>();
  return {
    values,
    intern(key, createValue) {
      const serializedKey = JSON.stringify(key);
      let entry = entries.get(serializedKey);
      if (!entry) {
        entry = { index: values.length, value: createValue() };
        values.push(entry.value);
        entries.set(serializedKey, entry);
      }
      return entry;
    },
  };
}

/** Splits 1–127 at every velocity where one of the preset's zones starts or ends. */
function getVelocityRanges(preset: BasicPreset): [lowest: number, highest: number][] {
  const instrumentZones = preset.zones.flatMap(({ instrument }) =>
    instrument ? [instrument.globalZone, ...instrument.zones] : [],
  );
  const boundaries = [preset.globalZone, ...preset.zones, ...instrumentZones]
    .flatMap(({ velRange }) => [velRange.min, velRange.max + 1])
    .filter((velocity) => velocity > 1 && velocity <= MAX_MIDI_VALUE);
  const starts = [...new Set([1, ...boundaries])].sort((left, right) => left - right);
  return starts.map((start, index) => [start, (starts[index + 1] ?? MAX_MIDI_VALUE + 1) - 1]);
}

function groupLayers(layers: Layer[]): LayerGroup[] {
  const groups: LayerGroup[] = [];
  for (const layer of layers) {
    const group = groups.find(([first]) => canMixLayers(first, layer));
    if (group) group.push(layer);
    else groups.push([layer]);
  }
  return groups;
}

function getMixKey(group: LayerGroup): unknown {
  return group.map(({ sample, loop, pan, gain }) => [
    sample.name,
    loop,
    pan,
    roundToPrecision(gain / group[0].gain),
  ]);
}

/**
 * The SoundFont leaves some pitches silent. A kit takes those from `standardKit`, and a pitched
 * instrument stretches its nearest sample.
 */
function findVoices(
  preset: BasicPreset,
  standardKit: BasicPreset,
  pitch: Pitch,
  velocity: number,
): VoiceParameters[] {
  for (let distance = 0; distance <= MAX_MIDI_VALUE; distance++) {
    for (const candidate of [pitch - distance, pitch + distance]) {
      const voices = preset.getVoiceParameters(candidate, velocity);
      if (voices.length > 0) return voices;
      if (preset.isGMGSDrum) return standardKit.getVoiceParameters(pitch, velocity);
    }
  }
  throw new Error(`${preset.name} has no sample at velocity ${velocity}`);
}

export function buildZones(
  preset: BasicPreset,
  standardKit: BasicPreset,
  pitches: Pitch[],
): InstrumentZones {
  const samples = createTable<MixedSample>();
  const articulations = createTable<Articulation>();
  const zones: Zone[] = [];

  for (const velocityRange of getVelocityRanges(preset)) {
    const lastZoneBySound = new Map<string, Zone>();
    for (const pitch of pitches) {
      const layers = findVoices(preset, standardKit, pitch, velocityRange[0]).map(readLayer);
      for (const group of groupLayers(layers)) {
        const [{ articulation, tuningCents, gain }] = group;
        const sample = samples.intern(getMixKey(group), () => mixLayers(group));
        const sound = [
          sample.index,
          articulations.intern(articulation, () => articulation).index,
          tuningCents,
          roundToPrecision(gain * sample.value.gain),
        ] as const;
        const lastZone = lastZoneBySound.get(sound.join());
        if (lastZone?.[1] === pitch - 1) {
          lastZone[1] = pitch;
        } else {
          const zone: Zone = [pitch, pitch, ...velocityRange, ...sound];
          zones.push(zone);
          lastZoneBySound.set(sound.join(), zone);
        }
      }
    }
  }
  return { samples: samples.values, articulations: articulations.values, zones };
}
