import { MAX_MIDI_VALUE, MIDDLE_C, type Pitch, type Seconds, type Ticks } from '../music/units';
import type { BufferSource, Gain, GraphContext, GraphNode, LowPassFilter } from './AudioPlatform';
import {
  createSegment,
  getLevel,
  getSilenceTime,
  planVolumeEnvelope,
  scheduleModulation,
  type Segment,
} from './envelope';
import type { PlayableZone } from './loadInstrument';
import { FILE_SAMPLE_RATE, type Articulation } from './zoneMap';

export interface Note {
  trackId: string;
  pitch: Pitch;
  velocity: number;
  isDrum: boolean;
  startTime: Seconds;
  /** `Infinity` while a live note is held. */
  endTime: Seconds;
  /** Absent for a live note. */
  ticks?: { start: Ticks; end: Ticks };
}

/** The General MIDI curve for velocity and volume. */
export function toAmplitude(midiValue: number): number {
  return (midiValue / MAX_MIDI_VALUE) ** 2;
}

/** react-native-audio-api truncates times to frames, so this stays just above the frame. */
function toFrameTime(frame: number, sampleRate: number): Seconds {
  return (frame + 0.001) / sampleRate;
}

function createFilter(
  context: GraphContext,
  { filter: settings, modulationEnvelope }: Articulation,
  startTime: Seconds,
): LowPassFilter | undefined {
  if (!settings) return undefined;
  const filter = context.createBiquadFilter();
  filter.frequency.value = Math.min(settings.frequency, context.sampleRate * 0.45);
  filter.Q.value = settings.resonanceDecibels;
  if (modulationEnvelope && settings.envelopeCents) {
    scheduleModulation(filter.detune, modulationEnvelope, startTime, 0, settings.envelopeCents);
  }
  return filter;
}

/** One sample of one note: buffer source → optional low-pass filter → envelope gain. */
export class Voice {
  /** When the voice falls silent. */
  stopTime: Seconds = Infinity;

  private readonly source: BufferSource;
  private readonly filter: LowPassFilter | undefined;
  private readonly amplifier: Gain;
  private readonly initialLevel: number;
  private readonly heldSegments: Segment[];
  private readonly sampleEndTime: Seconds;
  private segments: Segment[] = [];
  /** Early fades, in time order, for when the voice is stolen, choked or stopped. */
  private cutoffs: Segment[] = [];

  constructor(
    context: GraphContext,
    readonly note: Note,
    readonly zone: PlayableZone,
    destination: GraphNode,
  ) {
    const { sampleRate } = context;
    const { articulation, sample } = zone;
    const { startTime } = note;
    const cents =
      zone.tuningCents +
      (note.pitch - MIDDLE_C) * articulation.centsPerKey +
      1200 * Math.log2(FILE_SAMPLE_RATE / sampleRate);

    this.source = context.createBufferSource();
    // Setting `buffer` resets `loopEnd`, so it comes first.
    this.source.buffer = sample.buffer;
    if (sample.loopStartFrame === undefined) {
      const slowestCents = cents + Math.min(0, articulation.pitchEnvelopeCents ?? 0);
      this.sampleEndTime =
        startTime + sample.buffer.length / sampleRate / 2 ** (slowestCents / 1200);
    } else {
      this.sampleEndTime = Infinity;
      this.source.loop = true;
      this.source.loopStart = toFrameTime(sample.loopStartFrame, sampleRate);
      this.source.loopEnd = toFrameTime(sample.buffer.length, sampleRate);
    }
    this.source.detune.value = cents;
    const { modulationEnvelope, pitchEnvelopeCents } = articulation;
    if (modulationEnvelope && pitchEnvelopeCents) {
      scheduleModulation(
        this.source.detune,
        modulationEnvelope,
        startTime,
        cents,
        pitchEnvelopeCents,
      );
    }

    const peak = zone.gain * toAmplitude(note.velocity);
    const envelope = planVolumeEnvelope(articulation.volumeEnvelope, startTime, peak);
    this.initialLevel = envelope.initialLevel;
    this.heldSegments = envelope.segments;
    this.amplifier = context.createGain();
    this.amplifier.gain.value = this.initialLevel;

    this.filter = createFilter(context, articulation, startTime);
    this.source.connect(this.filter ?? this.amplifier);
    this.filter?.connect(this.amplifier);
    this.amplifier.connect(destination);
    this.source.start(toFrameTime(Math.round(startTime * sampleRate), sampleRate));
    this.scheduleSegmentsFrom(0);
  }

  /** When the first early fade starts, or `Infinity`. */
  get cutoffTime(): Seconds {
    return this.cutoffs[0]?.time ?? Infinity;
  }

  /** An estimate, for choosing a voice to steal. A note in its attack counts at its peak. */
  estimateLevel(time: Seconds): number {
    const { startTime, endTime, velocity } = this.note;
    const isRising =
      time < Math.min(endTime, startTime + this.zone.articulation.volumeEnvelope.attack);
    if (isRising) return this.zone.gain * toAmplitude(velocity);
    // The recording of a one-shot decays by itself.
    const remainingFraction = 1 - Math.max(0, time - startTime) / (this.sampleEndTime - startTime);
    return getLevel(this.initialLevel, this.segments, time) * remainingFraction ** 4;
  }

  /** Follows a change of `note.endTime`. The envelope before `fromTime` stays as it is. */
  updateRelease(fromTime: Seconds): void {
    this.amplifier.gain.cancelScheduledValues(fromTime);
    this.scheduleSegmentsFrom(fromTime);
  }

  /** Fades the voice from `time`, unless it falls silent sooner as it is. */
  cutOff(time: Seconds, timeConstant: Seconds): void {
    const cutoff = createSegment(time, 0, timeConstant);
    if (getSilenceTime([cutoff]) >= this.stopTime) return;
    this.cutoffs = [...this.cutoffs.filter((earlier) => earlier.time < time), cutoff];
    this.updateRelease(time);
  }

  /** Withdraws the early fades that would start at or after `time`. */
  cancelCutoffsFrom(time: Seconds): void {
    if (this.cutoffs.every((cutoff) => cutoff.time < time)) return;
    this.cutoffs = this.cutoffs.filter((cutoff) => cutoff.time < time);
    this.updateRelease(time);
  }

  disconnect(): void {
    this.source.disconnect();
    this.filter?.disconnect();
    this.amplifier.disconnect();
  }

  private scheduleSegmentsFrom(fromTime: Seconds): void {
    const { note, zone, cutoffTime } = this;
    const ringsOut = note.isDrum && zone.sample.loopStartFrame === undefined;
    const releaseTime = ringsOut ? Infinity : note.endTime;
    const segments = this.heldSegments.filter((segment) => segment.time < releaseTime);
    if (releaseTime < Infinity)
      segments.push(createSegment(releaseTime, 0, zone.articulation.release));
    this.segments = [...segments.filter(({ time }) => time < cutoffTime), ...this.cutoffs];

    for (const { time, target, timeConstant } of this.segments) {
      if (time >= fromTime) this.amplifier.gain.setTargetAtTime(target, time, timeConstant);
    }
    this.stopTime = Math.min(getSilenceTime(this.segments), this.sampleEndTime);
    if (this.stopTime < Infinity) this.source.stop(this.stopTime);
  }
}
