import { decodeChannelMessage, type ChannelMessage } from './decodeChannelMessage';

const MIDI_1_CHANNEL_VOICE_TYPE = 2;
const WORD_COUNTS_BY_TYPE = [1, 1, 1, 2, 2, 4, 1, 1, 2, 2, 2, 3, 3, 4, 4, 4];

/** Decodes whole Universal MIDI Packets in the MIDI 1.0 protocol, given as 32-bit words. */
export function decodeUniversalPackets(words: readonly number[]): ChannelMessage[] {
  let nextPacketIndex = 0;
  return words.flatMap((word, index) => {
    // A later word of a long packet could otherwise decode as a note.
    if (index < nextPacketIndex) return [];
    const packetType = word >>> 28;
    nextPacketIndex = index + (WORD_COUNTS_BY_TYPE[packetType] ?? 1);
    if (packetType !== MIDI_1_CHANNEL_VOICE_TYPE) return [];
    return decodeChannelMessage((word >>> 16) & 0xff, (word >>> 8) & 0x7f, word & 0x7f) ?? [];
  });
}
