import { MAX_MIDI_VALUE, type Seconds } from '../music/units';
import type { AudioPlatform, Gain, GraphNode, Parameter } from './AudioPlatform';
import { TIME_CONSTANTS_PER_FADE } from './envelope';
import { createBus, type OutputGraph } from './outputGraph';
import { toAmplitude } from './Voice';

export interface Mix {
  volume: number;
  pan: number;
  reverb: number;
  chorus: number;
}

/** A track's nodes: gain → stereo panner → the dry bus and two sends. */
export interface Strip {
  input: GraphNode;
  /** Moves to `mix` without a click, and disconnects a send that has faded out. */
  update(mix: Mix): void;
  disconnect(): void;
}

const FADER_TIME_CONSTANT = 0.008;

function toPanPosition(pan: number): number {
  return pan / (pan < 0 ? 64 : 63);
}

/**
 * Panning a stereo signal adds one channel to the other, which makes a centred sound 3 dB louder
 * at the side. The track gain takes that off again.
 */
function getTrackGain({ volume, pan }: Mix): number {
  const crossfeed = Math.sin((Math.abs(toPanPosition(pan)) * Math.PI) / 2);
  return toAmplitude(volume) / Math.sqrt(1 + crossfeed);
}

function moveFader(parameter: Parameter, target: number, time: Seconds): void {
  // A parameter holds only 64 events on phones.
  parameter.cancelScheduledValues(time);
  parameter.setTargetAtTime(target, time, FADER_TIME_CONSTANT);
}

function createSend(
  platform: AudioPlatform,
  source: GraphNode,
  bus: GraphNode,
  initialLevel: number,
): { update(level: number, time: Seconds): void; disconnect(): void } {
  let node: Gain | undefined;
  let currentLevel = initialLevel;
  let changeTime = 0;

  function connectSend(level: number): Gain {
    node = createBus(platform, level / MAX_MIDI_VALUE);
    source.connect(node);
    node.connect(bus);
    return node;
  }

  function disconnect(): void {
    if (!node) return;
    source.disconnect(node);
    node.disconnect();
    node = undefined;
  }

  if (initialLevel > 0) connectSend(initialLevel);
  return {
    update(level, time) {
      if (level !== currentLevel) {
        moveFader((node ?? connectSend(0)).gain, level / MAX_MIDI_VALUE, time);
        currentLevel = level;
        changeTime = time;
      } else if (level === 0 && time > changeTime + FADER_TIME_CONSTANT * TIME_CONSTANTS_PER_FADE) {
        disconnect();
      }
    },
    disconnect,
  };
}

export function createStrip(platform: AudioPlatform, output: OutputGraph, initialMix: Mix): Strip {
  const context = platform.getContext();
  const input = createBus(platform, getTrackGain(initialMix));
  const panner = context.createStereoPanner();
  panner.pan.value = toPanPosition(initialMix.pan);
  input.connect(panner);
  panner.connect(output.dryBus);
  const reverbSend = createSend(platform, panner, output.reverbBus, initialMix.reverb);
  const chorusSend = createSend(platform, panner, output.chorusBus, initialMix.chorus);
  let currentMix = initialMix;

  return {
    input,
    update(mix) {
      const time = context.currentTime;
      const hasPanChanged = mix.pan !== currentMix.pan;
      if (hasPanChanged) moveFader(panner.pan, toPanPosition(mix.pan), time);
      if (hasPanChanged || mix.volume !== currentMix.volume) {
        moveFader(input.gain, getTrackGain(mix), time);
      }
      reverbSend.update(mix.reverb, time);
      chorusSend.update(mix.chorus, time);
      currentMix = mix;
    },
    disconnect() {
      reverbSend.disconnect();
      chorusSend.disconnect();
      input.disconnect();
      panner.disconnect();
    },
  };
}
