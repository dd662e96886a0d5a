import type { MidiMessage } from '../../services/midi/MidiPort';

const SUSTAIN_CONTROLLER = 64;
const SUSTAIN_THRESHOLD = 64;
const ALL_SOUND_OFF_CONTROLLER = 120;
const RESET_CONTROLLER = 121;
const ALL_NOTES_OFF_CONTROLLER = 123;

export interface NoteListener {
  /** `sourceId` identifies one key of one channel of one device. */
  onNoteOn(sourceId: string, pitch: number, velocity: number, timestampMs: number): void;
  onNoteOff(sourceId: string, timestampMs: number): void;
}

export interface SustainFilter {
  handleMessage(message: MidiMessage): void;
  /** Ends the device's notes and releases its pedals. */
  releaseDevice(deviceId: string, timestampMs: number): void;
}

interface ChannelState {
  deviceId: string;
  isPedalDown: boolean;
  /** The sounding notes by source id. A `sustained` note's key has been released. */
  notes: Map<string, 'held' | 'sustained'>;
}

/** Applies the sustain pedal and the channel mode messages. Each note-on gets one note-off. */
export function createSustainFilter(listener: NoteListener): SustainFilter {
  const channels = new Map<string, ChannelState>();

  function endNote({ notes }: ChannelState, sourceId: string, timestampMs: number): void {
    if (notes.delete(sourceId)) listener.onNoteOff(sourceId, timestampMs);
  }

  function releaseKey(channel: ChannelState, sourceId: string, timestampMs: number): void {
    if (!channel.isPedalDown) endNote(channel, sourceId, timestampMs);
    else if (channel.notes.has(sourceId)) channel.notes.set(sourceId, 'sustained');
  }

  function releasePedal(channel: ChannelState, timestampMs: number): void {
    channel.isPedalDown = false;
    channel.notes.forEach((state, sourceId) => {
      if (state === 'sustained') endNote(channel, sourceId, timestampMs);
    });
  }

  function endAllNotes(channel: ChannelState, timestampMs: number): void {
    channel.notes.forEach((_, sourceId) => endNote(channel, sourceId, timestampMs));
  }

  function handleController(channel: ChannelState, message: MidiMessage): void {
    const { number, value, timestampMs } = message;
    if (number === SUSTAIN_CONTROLLER && value >= SUSTAIN_THRESHOLD) {
      channel.isPedalDown = true;
    } else if (number === SUSTAIN_CONTROLLER || number === RESET_CONTROLLER) {
      releasePedal(channel, timestampMs);
    } else if (number === ALL_SOUND_OFF_CONTROLLER) {
      endAllNotes(channel, timestampMs);
    } else if (number === ALL_NOTES_OFF_CONTROLLER) {
      channel.notes.forEach((_, sourceId) => releaseKey(channel, sourceId, timestampMs));
    }
  }

  return {
    handleMessage(message) {
      const { deviceId, messageType, number, value, timestampMs } = message;
      const channelId = `midi:${deviceId}:${message.channel}`;
      const channel = channels.get(channelId) ?? { deviceId, isPedalDown: false, notes: new Map() };
      channels.set(channelId, channel);
      if (messageType === 'cc') handleController(channel, message);
      if (messageType !== 'note') return;

      const sourceId = `${channelId}:${number}`;
      if (value === 0) return releaseKey(channel, sourceId, timestampMs);
      endNote(channel, sourceId, timestampMs);
      channel.notes.set(sourceId, 'held');
      listener.onNoteOn(sourceId, number, value, timestampMs);
    },

    releaseDevice(deviceId, timestampMs) {
      channels.forEach((channel, channelId) => {
        if (channel.deviceId !== deviceId) return;
        endAllNotes(channel, timestampMs);
        channels.delete(channelId);
      });
    },
  };
}
