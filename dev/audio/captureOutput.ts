export interface CapturedOutput {
  sampleRate: number;
  left: number[];
  right: number[];
}

/**
 * Records whatever the page connects to an audio destination from now on. It refers to nothing
 * outside itself, so an end-to-end test can pass it to `page.evaluateHandle`.
 */
export function captureOutput(): { output: CapturedOutput; isRecording: boolean } {
  const processorSource = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    process([channels]) {
      if (channels.length === 2) this.port.postMessage(channels);
      return true;
    }
  })`;
  const output: CapturedOutput = { sampleRate: 0, left: [], right: [] };
  const capture = { output, isRecording: false };
  const connectNode: (destination: AudioNode) => AudioNode = AudioNode.prototype.connect;

  async function recordSource(source: AudioNode): Promise<void> {
    const { context } = source;
    await context.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(processorSource)}`,
    );
    const recorder = new AudioWorkletNode(context, 'recorder', { numberOfOutputs: 0 });
    recorder.port.onmessage = ({ data }: MessageEvent<[Float32Array, Float32Array]>) => {
      output.left.push(...data[0]);
      output.right.push(...data[1]);
      capture.isRecording = true;
    };
    output.sampleRate = context.sampleRate;
    source.connect(recorder);
  }

  Object.assign(AudioNode.prototype, {
    connect(this: AudioNode, destination: AudioNode): AudioNode {
      if (destination instanceof AudioDestinationNode) void recordSource(this);
      return connectNode.call(this, destination);
    },
  });
  return capture;
}
