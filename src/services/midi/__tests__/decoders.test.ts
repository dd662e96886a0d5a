import fc from 'fast-check';
import { createByteStreamDecoder } from '../createByteStreamDecoder';
import { decodeUniversalPackets } from '../decodeUniversalPackets';

const createNote = (number, value, channel = 0) => ({
  messageType: 'note',
  channel,
  number,
  value,
});
const decodeBytes = (bytes) => createByteStreamDecoder()(bytes);

describe('byte stream', () => {
  test.each([
    ['note-on on channel 10', [0x99, 36, 100], [createNote(36, 100, 9)]],
    ['note-off with a release velocity', [0x80, 60, 64], [createNote(60, 0)]],
    [
      'running status and velocity 0',
      [0x90, 60, 90, 60, 0],
      [createNote(60, 90), createNote(60, 0)],
    ],
    ['real-time bytes inside a message', [0x90, 0xf8, 60, 0xfe, 90], [createNote(60, 90)]],
    ['SysEx that ends the running status', [0x90, 0xf0, 60, 90, 0xf7, 60, 90], []],
    ['SysEx ended by a status byte', [0xf0, 1, 2, 0x90, 60, 90], [createNote(60, 90)]],
    ['song position data', [0x90, 60, 90, 0xf2, 62, 90], [createNote(60, 90)]],
    ['data without a status', [60, 90], []],
    ['an abandoned message', [0x90, 60, 0x91, 62, 80], [createNote(62, 80, 1)]],
    ['aftertouch and pitch bend', [0xa0, 60, 1, 0xd0, 5, 6, 0xe0, 0, 64], []],
    [
      'the sustain pedal',
      [0xb2, 64, 127],
      [{ messageType: 'cc', channel: 2, number: 64, value: 127 }],
    ],
    [
      'Program Change with running status',
      [0xc0, 5, 6],
      [5, 6].map((number) => ({ messageType: 'program', channel: 0, number, value: 127 })),
    ],
  ])('decodes %s', (_name, bytes, expected) => {
    expect(decodeBytes(bytes)).toEqual(expected);
  });

  // Three in four bytes are data, so that streams contain complete messages.
  const byte = fc.oneof(
    { arbitrary: fc.integer({ min: 0, max: 127 }), weight: 3 },
    { arbitrary: fc.integer({ min: 128, max: 255 }), weight: 1 },
  );
  const chunks = fc.array(fc.array(byte, { maxLength: 7 }), { maxLength: 60, size: 'max' });

  test('any chunking decodes to the same messages', () => {
    fc.assert(
      fc.property(chunks, (stream) => {
        const decodeChunk = createByteStreamDecoder();
        expect(stream.flatMap((chunk) => decodeChunk(chunk))).toEqual(decodeBytes(stream.flat()));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('random bytes never throw and yield only 7-bit data', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) =>
        decodeBytes([...bytes]).every(({ number, value }) => number < 128 && value < 128),
      ),
      { seed: 2, numRuns: 500 },
    );
  });
});

describe('Universal MIDI Packets', () => {
  test('decodes several channel voice packets', () => {
    expect(decodeUniversalPackets([0x20903c64, 0x10f80000, 0x21813c40])).toEqual([
      createNote(60, 100),
      createNote(60, 0, 1),
    ]);
  });

  test.each([
    ['SysEx', [0x30160000, 0x20903c64]],
    ['a four-word packet with the top bit set', [0xf0000000, 0x20903c64, 0x20903c64, 0x20903c64]],
  ])('skips the later words of %s', (_name, words) => {
    expect(decodeUniversalPackets([...words, 0x20903e50])).toEqual([createNote(62, 80)]);
  });

  test('agrees with the byte stream decoder on every channel message', () => {
    const dataByte = fc.integer({ min: 0, max: 127 });
    fc.assert(
      fc.property(fc.integer({ min: 0x80, max: 0xef }), dataByte, dataByte, (status, a, b) => {
        const bytes = status >= 0xc0 && status < 0xe0 ? [status, a] : [status, a, b];
        const word = 0x20000000 + (status << 16) + (a << 8) + b;
        expect(decodeUniversalPackets([word])).toEqual(decodeBytes(bytes));
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});
