import { TICKS_PER_QUARTER, type Ticks } from '../../music/units';

/* The byte layout of a Standard MIDI File. */

export const META_TRACK_NAME = 0x03;
export const META_MARKER = 0x06;
export const META_TEMPO = 0x51;
export const META_TIME_SIGNATURE = 0x58;
export const META_KEY_SIGNATURE = 0x59;

const META_STATUS = 0xff;
const META_END_OF_TRACK = 0x2f;
const MULTITRACK_FORMAT = 1;

/** A track chunk's events so far, and the tick of the last one. */
export interface MidiTrack {
  bytes: number[];
  tick: Ticks;
}

export function toBigEndian(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >>> (8 * (byteCount - 1 - index))) & 0xff,
  );
}

export function encodeText(text: string): number[] {
  return Array.from(new TextEncoder().encode(text));
}

function writeVariableLength(bytes: number[], value: number): void {
  if (value >= 1 << 21) bytes.push(0x80 | (value >>> 21));
  if (value >= 1 << 14) bytes.push(0x80 | ((value >>> 14) & 0x7f));
  if (value >= 1 << 7) bytes.push(0x80 | ((value >>> 7) & 0x7f));
  bytes.push(value & 0x7f);
}

/** Writes the delta time of the next event. `tick` must not precede `track.tick`. */
export function advanceTrack(track: MidiTrack, tick: Ticks): void {
  writeVariableLength(track.bytes, tick - track.tick);
  track.tick = tick;
}

export function writeMetaEvent(
  track: MidiTrack,
  tick: Ticks,
  type: number,
  data: readonly number[],
): void {
  advanceTrack(track, tick);
  track.bytes.push(META_STATUS, type);
  writeVariableLength(track.bytes, data.length);
  track.bytes.push(...data);
}

/** Ends `track` at `endTick`, or at its last event if that is later, and returns its chunk. */
export function encodeTrackChunk(track: MidiTrack, endTick: Ticks): Uint8Array {
  writeMetaEvent(track, Math.max(track.tick, endTick), META_END_OF_TRACK, []);
  const header = [...encodeText('MTrk'), ...toBigEndian(track.bytes.length, 4)];
  return concatenateBytes([header, track.bytes]);
}

export function encodeFile(trackChunks: readonly Uint8Array[]): Uint8Array {
  const fields = [MULTITRACK_FORMAT, trackChunks.length, TICKS_PER_QUARTER].flatMap((value) =>
    toBigEndian(value, 2),
  );
  return concatenateBytes([
    encodeText('MThd'),
    toBigEndian(fields.length, 4),
    fields,
    ...trackChunks,
  ]);
}

function concatenateBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
