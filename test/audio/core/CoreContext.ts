import type { GraphContext } from '../../../src/audio/AudioPlatform';
import { getAddon, type Handle } from './addon';
import {
  CoreBuffer,
  CoreBufferSource,
  CoreConstantSource,
  CoreConvolver,
  CoreDelay,
  CoreFilter,
  CoreGain,
  CoreNode,
  CorePanner,
  CoreWaveShaper,
} from './nodes';

export const RENDER_QUANTUM_FRAMES = 128;

/** An audio context on react-native-audio-api's C++ core. Time advances only in `render`. */
export class CoreContext implements GraphContext {
  readonly handle: Handle;
  readonly destination: CoreNode;
  state: 'running' | 'suspended' = 'suspended';
  currentFrame = 0;

  constructor(readonly sampleRate: number) {
    this.handle = getAddon().createContext(sampleRate);
    this.destination = new CoreNode(this, getAddon().getDestination(this.handle));
  }

  get currentTime(): number {
    return this.currentFrame / this.sampleRate;
  }

  setRunning(isRunning: boolean): void {
    this.state = isRunning ? 'running' : 'suspended';
    getAddon().setRunning(this.handle, isRunning);
  }

  /** The arrays hold a whole number of render quanta. */
  render(left: Float32Array, right: Float32Array): void {
    getAddon().render(this.handle, left, right);
    this.currentFrame += left.length;
  }

  countNodes(): number {
    return getAddon().countNodes(this.handle);
  }

  /** Sources that are playing or waiting to start, including those of the effects. */
  countActiveSources(): number {
    return getAddon().countActiveSources(this.handle);
  }

  countDroppedEvents(): number {
    return getAddon().countDroppedEvents(this.handle);
  }

  createBuffer(channelCount: number, frameCount: number, sampleRate: number): CoreBuffer {
    return new CoreBuffer(getAddon().createBuffer(channelCount, frameCount, sampleRate));
  }

  createBufferSource(): CoreBufferSource {
    return new CoreBufferSource(this, getAddon().createBufferSource(this.handle));
  }

  createConstantSource(): CoreConstantSource {
    return new CoreConstantSource(this, getAddon().createConstantSource(this.handle));
  }

  createGain(isBus = false): CoreGain {
    return new CoreGain(this, getAddon().createGain(this.handle, isBus));
  }

  createBiquadFilter(): CoreFilter {
    return new CoreFilter(this, getAddon().createFilter(this.handle));
  }

  createStereoPanner(): CorePanner {
    return new CorePanner(this, getAddon().createPanner(this.handle));
  }

  createDelay(maxDelayTime: number): CoreDelay {
    return new CoreDelay(this, getAddon().createDelay(this.handle, maxDelayTime));
  }

  createConvolver(): CoreConvolver {
    return new CoreConvolver(this, getAddon().createConvolver(this.handle));
  }

  createWaveShaper(): CoreWaveShaper {
    return new CoreWaveShaper(this, getAddon().createWaveShaper(this.handle));
  }
}
