import type { MidiMessage } from './MidiPort';

export type ChannelMessage = Omit<MidiMessage, 'deviceId' | 'timestampMs'>;

/** Returns `null` for aftertouch and pitch bend, which the app does not use. */
export function decodeChannelMessage(
  status: number,
  firstByte: number,
  secondByte: number,
): ChannelMessage | null {
  const channel = status & 0x0f;
  switch (status & 0xf0) {
    case 0x80:
      return { messageType: 'note', channel, number: firstByte, value: 0 };
    case 0x90:
      return { messageType: 'note', channel, number: firstByte, value: secondByte };
    case 0xb0:
      return { messageType: 'cc', channel, number: firstByte, value: secondByte };
    case 0xc0:
      return { messageType: 'program', channel, number: firstByte, value: 127 };
    default:
      return null;
  }
}
