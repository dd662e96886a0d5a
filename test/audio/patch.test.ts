// The behaviour that patches/react-native-audio-api+0.13.6.patch changes or must preserve.
import { CoreContext } from './core/CoreContext';

const SAMPLE_RATE = 48000;
const FRAME_COUNT = 2048;

function createContext() {
  const context = new CoreContext(SAMPLE_RATE);
  context.setRunning(true);
  return context;
}

function renderFrames(context: CoreContext) {
  const left = new Float32Array(FRAME_COUNT);
  context.render(left, new Float32Array(FRAME_COUNT));
  return left;
}

function getLargestError(frames: Float32Array, getExpected: (index: number) => number) {
  return Math.max(...frames.map((value, index) => Math.abs(value - getExpected(index))));
}

function renderAutomation(
  schedule: (offset: ReturnType<CoreContext['createConstantSource']>['offset']) => void,
) {
  const context = createContext();
  const source = context.createConstantSource();
  source.offset.value = 0;
  schedule(source.offset);
  source.connect(context.destination);
  source.start();
  return renderFrames(context);
}

test.each([0, -700, 500])(
  'a looping source plays its attack, then its loop, detuned by %i cents',
  (cents) => {
    const [loopStart, loopEnd, period] = [500, 900, 200];
    const getValue = (position: number) =>
      Math.min(1, position / loopStart) * Math.sin((2 * Math.PI * position) / period);
    const context = createContext();
    const buffer = context.createBuffer(1, loopEnd, SAMPLE_RATE);
    buffer.getChannelData(0).set(Array.from({ length: loopEnd }, (_, index) => getValue(index)));
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    source.loopStart = (loopStart + 0.001) / SAMPLE_RATE;
    source.detune.value = cents;
    source.connect(context.destination);
    source.start();
    expect(
      getLargestError(renderFrames(context), (index) => getValue(index * 2 ** (cents / 1200))),
    ).toBeLessThan(0.001);
  },
);

test('a step in automation falls on its exact frame', () => {
  const frames = renderAutomation((offset) => offset.setValueAtTime(0.5, 299.5 / SAMPLE_RATE));
  expect(getLargestError(frames, (index) => (index < 300 ? 0 : 0.5))).toBe(0);
});

test('a linear ramp keeps its corners', () => {
  const frames = renderAutomation((offset) => {
    offset.setValueAtTime(0, 110 / SAMPLE_RATE);
    offset.linearRampToValueAtTime(1, 350 / SAMPLE_RATE);
  });
  expect(
    getLargestError(frames, (index) => Math.min(1, Math.max(0, (index - 110) / 240))),
  ).toBeLessThan(1e-5);
});

test('the fastest exponential approach is followed within 2%', () => {
  const frames = renderAutomation((offset) => offset.setTargetAtTime(1, 0, 96 / SAMPLE_RATE));
  expect(getLargestError(frames, (index) => 1 - Math.exp(-index / 96))).toBeLessThan(0.02);
});

test('the convolver matches a direct convolution, across its two block sizes', () => {
  const context = createContext();
  const getTone = (index: number) => Math.sin(index / 9) * Math.min(1, index / 100);
  const input = context.createBuffer(2, FRAME_COUNT, SAMPLE_RATE);
  input.getChannelData(0).set(Array.from({ length: FRAME_COUNT }, (_, index) => getTone(index)));
  const echoDelays = [0, 300, 1023, 1024, 1500];
  const impulse = context.createBuffer(2, 4096, SAMPLE_RATE);
  for (const delay of echoDelays) impulse.getChannelData(0)[delay] = 0.15;

  const convolver = context.createConvolver();
  convolver.normalize = false;
  convolver.buffer = impulse;
  const source = context.createBufferSource();
  source.buffer = input;
  source.connect(convolver);
  convolver.connect(context.destination);
  source.start();
  const getEchoes = (index: number) =>
    echoDelays.reduce((sum, delay) => sum + 0.15 * getTone(Math.max(0, index - delay)), 0);
  expect(getLargestError(renderFrames(context), getEchoes)).toBeLessThan(0.002);
});
