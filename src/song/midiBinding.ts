/** Each is the name of an entry in the command table. */
export type TransportAction =
  | 'play'
  | 'record'
  | 'loop'
  | 'undo'
  | 'redo'
  | 'cursorLeft'
  | 'cursorRight'
  | 'goToStart'
  | 'nextSection'
  | 'finishAfterPass'
  | 'tempoUp'
  | 'tempoDown'
  | 'keyUp'
  | 'keyDown'
  | 'metronome';

export type MixerAction = 'volume' | 'pan' | 'mute' | 'solo';

/** Mixer actions address a zero-based strip index, so that a binding works in every song. */
export type MidiTarget =
  { action: TransportAction; stripIndex: null } | { action: MixerAction; stripIndex: number };

/** One physical key, pad, pedal, knob or fader. */
export interface MidiControl {
  deviceId: string;
  messageType: 'note' | 'cc' | 'program';
  /** 0-15. */
  channel: number;
  /** Pitch, controller number or program number, 0-127. */
  number: number;
}

/**
 * `momentary` sends one message on press and another on release. `latching` sends one message per
 * press, with either alternating values or a constant value.
 */
export type ButtonMode = 'momentary' | 'latching';

/** The relative encodings send +1 and -1 as 1 and 127, 65 and 63, and 1 and 65 respectively. */
export type RelativeMode = 'twosComplement' | 'binaryOffset' | 'signMagnitude';

export type ControlMode = ButtonMode | 'absolute' | RelativeMode;

export type MidiBinding = MidiTarget &
  MidiControl & {
    id: string;
    controlMode: ControlMode;
    /** Shown while the device is disconnected. */
    deviceName: string;
  };
