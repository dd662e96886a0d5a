import { decodeChannelMessage, type ChannelMessage } from './decodeChannelMessage';

const FIRST_STATUS = 0x80;
const FIRST_SYSTEM_STATUS = 0xf0;
const FIRST_REAL_TIME_STATUS = 0xf8;

export type ByteStreamDecoder = (bytes: readonly number[]) => ChannelMessage[];

/** Program Change and Channel Pressure have one data byte, and other channel messages have two. */
function hasOneDataByte(status: number): boolean {
  return status >= 0xc0 && status < 0xe0;
}

/** Decodes one port's MIDI 1.0 byte stream. A message may be split across calls. */
export function createByteStreamDecoder(): ByteStreamDecoder {
  let runningStatus: number | null = null;
  let firstByte: number | null = null;

  function decodeByte(byte: number): ChannelMessage | null {
    if (byte >= FIRST_REAL_TIME_STATUS) return null;
    if (byte >= FIRST_STATUS) {
      // Without a running status, the data of SysEx and system common messages is discarded.
      runningStatus = byte < FIRST_SYSTEM_STATUS ? byte : null;
      firstByte = null;
      return null;
    }
    if (runningStatus === null) return null;
    if (hasOneDataByte(runningStatus)) return decodeChannelMessage(runningStatus, byte, 0);
    if (firstByte === null) {
      firstByte = byte;
      return null;
    }
    const message = decodeChannelMessage(runningStatus, firstByte, byte);
    firstByte = null;
    return message;
  }

  return (bytes) => bytes.flatMap((byte) => decodeByte(byte) ?? []);
}
