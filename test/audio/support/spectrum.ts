import type { StereoAudio } from '../core/createCoreEngine';

const FFT_SIZE = 1 << 16;
const MAX_OFFSET_CENTS = 150;
const LOWEST_FREQUENCY = 55;
const COMPARED_CENTS = 7 * 1200;

// Reading a global is slow inside jest's sandbox.
const { cos, sin, floor, sqrt, PI } = Math;

/** An in-place radix-2 FFT by decimation in frequency. The output is in bit-reversed order. */
function computeFft(real: Float64Array, imaginary: Float64Array): void {
  for (let half = FFT_SIZE / 2; half >= 1; half /= 2) {
    for (let offset = 0; offset < half; offset++) {
      const cosine = cos((PI * offset) / half);
      const sine = -sin((PI * offset) / half);
      for (let even = offset; even < FFT_SIZE; even += 2 * half) {
        const evenReal = real[even] ?? 0;
        const evenImaginary = imaginary[even] ?? 0;
        const oddReal = real[even + half] ?? 0;
        const oddImaginary = imaginary[even + half] ?? 0;
        real[even] = evenReal + oddReal;
        imaginary[even] = evenImaginary + oddImaginary;
        real[even + half] = (evenReal - oddReal) * cosine - (evenImaginary - oddImaginary) * sine;
        imaginary[even + half] =
          (evenReal - oddReal) * sine + (evenImaginary - oddImaginary) * cosine;
      }
    }
  }
}

function reverseBits(index: number): number {
  let reversed = 0;
  for (let bit = 1; bit < FFT_SIZE; bit *= 2) reversed = reversed * 2 + (index & bit ? 1 : 0);
  return reversed;
}

/** Returns the magnitude of both channels at any frequency, under a Hann window of at most `FFT_SIZE` frames. */
export function computeSpectrum({
  left,
  right,
  sampleRate,
}: StereoAudio): (frequency: number) => number {
  const real = new Float64Array(FFT_SIZE);
  const imaginary = new Float64Array(FFT_SIZE);
  left.forEach((value, index) => {
    const weight = sin((PI * index) / left.length) ** 2;
    real[index] = value * weight;
    imaginary[index] = (right[index] ?? 0) * weight;
  });
  computeFft(real, imaginary);

  const getPower = (bin: number): number =>
    (real[reverseBits(bin)] ?? 0) ** 2 + (imaginary[reverseBits(bin)] ?? 0) ** 2;
  // With one channel in each part, the two channels' power is that of a bin and its mirror.
  const getMagnitude = (bin: number): number => sqrt(getPower(bin) + getPower(FFT_SIZE - bin));
  return (frequency) => {
    const position = (frequency * FFT_SIZE) / sampleRate;
    const bin = floor(position);
    return getMagnitude(bin) * (bin + 1 - position) + getMagnitude(bin + 1) * (position - bin);
  };
}

/**
 * The shift in cents that best aligns the two spectra. Unlike a pitch detector, this works for
 * bells, drums and noise too.
 */
export function measurePitchOffset(audio: StereoAudio, reference: StereoAudio): number {
  const sampleByCent = (source: StereoAudio): Float64Array => {
    const getMagnitude = computeSpectrum(source);
    return Float64Array.from({ length: COMPARED_CENTS }, (_, cents) =>
      getMagnitude(LOWEST_FREQUENCY * 2 ** (cents / 1200)),
    );
  };
  const [spectrum, referenceSpectrum] = [sampleByCent(audio), sampleByCent(reference)];
  const correlations = Array.from({ length: 2 * MAX_OFFSET_CENTS + 1 }, (_, index) =>
    referenceSpectrum.reduce(
      (sum, magnitude, cents) =>
        sum + magnitude * (spectrum[cents + index - MAX_OFFSET_CENTS] ?? 0),
      0,
    ),
  );
  return correlations.indexOf(Math.max(...correlations)) - MAX_OFFSET_CENTS;
}
