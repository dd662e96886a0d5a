import type { Seconds } from '../../../src/music/units';
import type { StereoAudio } from '../core/createCoreEngine';

/** −100 dB. */
export const INAUDIBLE_AMPLITUDE = 1e-5;

/** A `measureClick` result above this is a click. */
export const CLICK_THRESHOLD = 1.5;

// Reading a global is slow inside jest's sandbox.
const { max } = Math;

export function toDecibels(amplitudeRatio: number): number {
  return 20 * Math.log10(amplitudeRatio);
}

export function sliceAudio(audio: StereoAudio, start: Seconds, end = Infinity): StereoAudio {
  const { sampleRate, left, right } = audio;
  const range = [Math.round(start * sampleRate), Math.round(end * sampleRate)] as const;
  return { sampleRate, left: left.subarray(...range), right: right.subarray(...range) };
}

function mixToMono({ left, right }: StereoAudio): Float32Array {
  return left.map((value, index) => (value + (right[index] ?? 0)) / 2);
}

export function getMeanSquare(frames: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < frames.length; index++) sum += (frames[index] ?? 0) ** 2;
  return sum / frames.length;
}

/** The RMS level of both channels, in decibels relative to full scale. */
export function getLevel({ left, right }: StereoAudio): number {
  return 10 * Math.log10((getMeanSquare(left) + getMeanSquare(right)) / 2);
}

export function getPeak({ left, right }: StereoAudio): number {
  const getChannelPeak = (frames: Float32Array): number =>
    frames.reduce((peak, value) => max(peak, value, -value), 0);
  return Math.max(getChannelPeak(left), getChannelPeak(right));
}

export function subtractAudio(minuend: StereoAudio, subtrahend: StereoAudio): StereoAudio {
  const subtractChannel = (channel: 'left' | 'right'): Float32Array =>
    minuend[channel].map((value, index) => value - (subtrahend[channel][index] ?? 0));
  return {
    sampleRate: minuend.sampleRate,
    left: subtractChannel('left'),
    right: subtractChannel('right'),
  };
}

/** The times at which the signal exceeds `threshold` after at least `minGap` below it. */
export function findOnsets(audio: StereoAudio, threshold: number, minGap: Seconds): Seconds[] {
  const onsets: Seconds[] = [];
  let lastLoudTime = -Infinity;
  mixToMono(audio).forEach((value, index) => {
    if (value < threshold && value > -threshold) return;
    const time = index / audio.sampleRate;
    if (time - lastLoudTime >= minGap) onsets.push(time);
    lastLoudTime = time;
  });
  return onsets;
}

/** The largest second difference. A click shows as one far above those around it. */
function getPeakCurvature(audio: StereoAudio): number {
  const frames = mixToMono(audio);
  return frames.subarray(2).reduce((peak, value, index) => {
    const curvature = value - 2 * (frames[index + 1] ?? 0) + (frames[index] ?? 0);
    return max(peak, curvature, -curvature);
  }, 0);
}

/** The signal's peak curvature within 1 ms of `time`, relative to that of the 30 ms on each side. */
export function measureClick(audio: StereoAudio, time: Seconds): number {
  const getCurvature = (start: Seconds, end: Seconds): number =>
    getPeakCurvature(sliceAudio(audio, Math.max(0, time + start), time + end));
  const surrounding = max(
    getCurvature(-0.03, -0.001),
    getCurvature(0.001, 0.03),
    INAUDIBLE_AMPLITUDE,
  );
  return getCurvature(-0.001, 0.001) / surrounding;
}
