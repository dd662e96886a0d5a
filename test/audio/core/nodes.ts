// These classes send the same events as those in react-native-audio-api's src/core.
import type {
  BufferSource,
  GraphNode,
  Parameter,
  SampleBuffer,
} from '../../../src/audio/AudioPlatform';
import { getAddon, type Handle } from './addon';

export interface ContextReference {
  readonly handle: Handle;
  readonly currentTime: number;
}

export class CoreBuffer implements SampleBuffer {
  readonly numberOfChannels: number;
  readonly length: number;

  constructor(readonly handle: Handle) {
    this.numberOfChannels = getAddon().getChannelCount(handle);
    this.length = this.getChannelData(0).length;
  }

  getChannelData(channel: number): Float32Array {
    return new Float32Array(getAddon().getChannelData(this.handle, channel));
  }
}

class CoreParameter implements Parameter {
  constructor(
    private readonly context: ContextReference,
    readonly handle: Handle,
  ) {
    this.value = getAddon().getValue(handle);
  }

  get value(): number {
    return getAddon().getValue(this.handle);
  }

  set value(value: number) {
    getAddon().setValue(this.context.handle, this.handle, value);
    this.setValueAtTime(value, 0);
  }

  setValueAtTime(value: number, time: number): void {
    getAddon().setValueAtTime(this.context.handle, this.handle, value, this.clampTime(time));
  }

  linearRampToValueAtTime(value: number, time: number): void {
    getAddon().linearRampToValueAtTime(
      this.context.handle,
      this.handle,
      value,
      this.clampTime(time),
    );
  }

  setTargetAtTime(target: number, time: number, timeConstant: number): void {
    getAddon().setTargetAtTime(
      this.context.handle,
      this.handle,
      target,
      this.clampTime(time),
      timeConstant,
    );
  }

  cancelScheduledValues(time: number): void {
    getAddon().cancelScheduledValues(this.context.handle, this.handle, this.clampTime(time));
  }

  private clampTime(time: number): number {
    return Math.max(time, this.context.currentTime);
  }
}

export class CoreNode implements GraphNode {
  constructor(
    protected readonly context: ContextReference,
    readonly handle: Handle,
  ) {}

  connect(destination: CoreNode | CoreParameter): void {
    if (destination instanceof CoreParameter)
      getAddon().connectParam(this.handle, destination.handle);
    else getAddon().connectNode(this.handle, destination.handle);
  }

  disconnect(destination?: CoreNode): void {
    if (destination) getAddon().disconnectNode(this.handle, destination.handle);
    else getAddon().disconnectAll(this.handle);
  }

  protected createParameter(getHandle: (node: Handle) => Handle): CoreParameter {
    return new CoreParameter(this.context, getHandle(this.handle));
  }
}

class CoreSource extends CoreNode {
  start(time = 0): void {
    getAddon().start(this.context.handle, this.handle, time);
  }

  stop(time: number): void {
    getAddon().stop(this.context.handle, this.handle, time);
  }
}

export class CoreConstantSource extends CoreSource {
  readonly offset = this.createParameter(getAddon().getOffset);
}

export class CoreBufferSource extends CoreSource implements BufferSource {
  readonly detune = this.createParameter(getAddon().getSourceDetune);
  readonly playbackRate = this.createParameter(getAddon().getPlaybackRate);

  set buffer(buffer: CoreBuffer) {
    getAddon().setSourceBuffer(this.context.handle, this.handle, buffer.handle);
  }

  set loop(isLooping: boolean) {
    getAddon().setLoop(this.context.handle, this.handle, isLooping);
  }

  set loopStart(time: number) {
    getAddon().setLoopStart(this.context.handle, this.handle, time);
  }

  set loopEnd(time: number) {
    getAddon().setLoopEnd(this.context.handle, this.handle, time);
  }
}

export class CoreGain extends CoreNode {
  readonly gain = this.createParameter(getAddon().getGain);
}

export class CoreFilter extends CoreNode {
  readonly frequency = this.createParameter(getAddon().getFilterFrequency);
  readonly detune = this.createParameter(getAddon().getFilterDetune);
  readonly Q = this.createParameter(getAddon().getFilterQ);
  readonly gain = this.createParameter(getAddon().getFilterGain);
}

export class CorePanner extends CoreNode {
  readonly pan = this.createParameter(getAddon().getPan);
}

export class CoreDelay extends CoreNode {
  readonly delayTime = this.createParameter(getAddon().getDelayTime);
}

export class CoreConvolver extends CoreNode {
  normalize = true;

  set buffer(impulse: CoreBuffer) {
    getAddon().setImpulse(this.context.handle, this.handle, impulse.handle, this.normalize);
  }
}

export class CoreWaveShaper extends CoreNode {
  set curve(curve: Float32Array) {
    getAddon().setCurve(this.context.handle, this.handle, curve);
  }
}
