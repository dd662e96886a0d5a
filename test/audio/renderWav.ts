import type { Song } from '../../src/song/song';
import type { Style } from '../../src/song/style';
import { compileAddon } from './compileAddon';
import { PHONE_SAMPLE_RATE, type StereoAudio } from './core/createCoreEngine';
import { getSongDuration, playSong } from './support/playSong';
import { getPeak } from './support/signal';

const CHANNEL_COUNT = 2;
const BYTES_PER_VALUE = 2;
const HEADER_BYTE_COUNT = 44;
const INT16_MAX = 32767;
const CHUNK_DURATION = 0.5;

function encodeFrames({ left, right }: StereoAudio): Buffer {
  const values = new Int16Array(left.length * CHANNEL_COUNT);
  left.forEach((value, index) => {
    values[2 * index] = Math.round(value * INT16_MAX);
    values[2 * index + 1] = Math.round((right[index] ?? 0) * INT16_MAX);
  });
  return Buffer.from(values.buffer);
}

function encodeHeader(dataByteCount: number): Buffer {
  const bytesPerFrame = CHANNEL_COUNT * BYTES_PER_VALUE;
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // The format chunk's size.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(PHONE_SAMPLE_RATE, 24);
  header.writeUInt32LE(PHONE_SAMPLE_RATE * bytesPerFrame, 28);
  header.writeUInt16LE(bytesPerFrame, 32);
  header.writeUInt16LE(BYTES_PER_VALUE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

/** Plays the song as a phone does, until its last note has died away. Compiles the addon first. */
export async function renderWav(song: Song, style: Style): Promise<Uint8Array> {
  compileAddon();
  const { context, render } = await playSong({ song, style });
  const duration = getSongDuration(song);
  const chunks: Buffer[] = [];
  let isSounding = true;
  while (context.currentTime < duration || isSounding) {
    const audio = await render(CHUNK_DURATION);
    chunks.push(encodeFrames(audio));
    isSounding = getPeak(audio) * INT16_MAX >= 1;
  }
  const dataByteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  return Buffer.concat([encodeHeader(dataByteCount), ...chunks]);
}
