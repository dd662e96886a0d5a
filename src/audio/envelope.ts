import type { Seconds } from '../music/units';
import type { Parameter } from './AudioPlatform';
import type { Envelope } from './zoneMap';

/** An exponential approach to `target`, which lasts until the next segment starts. */
export interface Segment {
  time: Seconds;
  target: number;
  timeConstant: Seconds;
}

/** A fade is over after this many time constants, at −54 dB. */
export const TIME_CONSTANTS_PER_FADE = (54 / 20) * Math.LN10;

/** Makes the shortest fade about 12 ms, which does not click. */
export const MIN_TIME_CONSTANT = 0.002;

/** An attack aims at this multiple of its peak and ends on reaching the peak: nearly a line. */
const ATTACK_OVERSHOOT = 4;
const TIME_CONSTANTS_PER_ATTACK = -Math.log(1 - 1 / ATTACK_OVERSHOOT);
const MIN_ATTACK = 0.005;

export function createSegment(time: Seconds, target: number, timeConstant: Seconds): Segment {
  return { time, target, timeConstant: Math.max(timeConstant, MIN_TIME_CONSTANT) };
}

/**
 * The volume of a held note. Unlike a ramp, a segment can be interrupted at any time by the next,
 * in the same way on every runtime.
 */
export function planVolumeEnvelope(
  { delay, attack, hold, decay, sustain }: Envelope,
  startTime: Seconds,
  peak: number,
): { initialLevel: number; segments: Segment[] } {
  const segments: Segment[] = [];
  // A sample carries its own transient, which even the shortest ramp would blunt.
  const hasAttack = delay + attack >= MIN_ATTACK;
  let peakTime = startTime;
  if (hasAttack) {
    const duration = Math.max(attack, MIN_ATTACK);
    peakTime += delay + duration;
    segments.push(
      createSegment(
        startTime + delay,
        peak * ATTACK_OVERSHOOT,
        duration / TIME_CONSTANTS_PER_ATTACK,
      ),
    );
    if (hold > 0 || sustain === 1) segments.push(createSegment(peakTime, peak, 0));
  }
  if (sustain < 1) segments.push(createSegment(peakTime + hold, peak * sustain, decay));
  return { initialLevel: hasAttack ? 0 : peak, segments };
}

export function getLevel(initialLevel: number, segments: Segment[], time: Seconds): number {
  return segments.reduce((level, segment, index) => {
    const elapsed = Math.min(time, segments[index + 1]?.time ?? Infinity) - segment.time;
    if (elapsed <= 0) return level;
    return segment.target + (level - segment.target) * Math.exp(-elapsed / segment.timeConstant);
  }, initialLevel);
}

/** When the earliest-ending fade to silence ends. */
export function getSilenceTime(segments: Segment[]): Seconds {
  let silenceTime = Infinity;
  for (const { time, target, timeConstant } of segments) {
    if (target === 0) {
      silenceTime = Math.min(silenceTime, time + timeConstant * TIME_CONSTANTS_PER_FADE);
    }
  }
  return silenceTime;
}

/** Sweeps a `detune` parameter by up to `depthCents` around `baseCents`. */
export function scheduleModulation(
  detune: Parameter,
  { delay, attack, hold, decay, sustain }: Envelope,
  startTime: Seconds,
  baseCents: number,
  depthCents: number,
): void {
  const peakTime = startTime + delay + attack;
  if (peakTime > startTime) {
    detune.setValueAtTime(baseCents, startTime + delay);
    detune.linearRampToValueAtTime(baseCents + depthCents, peakTime);
  } else {
    detune.value = baseCents + depthCents;
  }
  if (sustain < 1) {
    detune.setValueAtTime(baseCents + depthCents, peakTime + hold);
    detune.linearRampToValueAtTime(baseCents + depthCents * sustain, peakTime + hold + decay);
  }
}
