import type { IconName } from '../../components/Icon';
import type { ControlMode, MidiBinding, MidiControl, MidiTarget } from '../../song/midiBinding';
import { COMMAND_LABELS } from '../../store/commands';

export const ACTION_TITLES: Record<MidiTarget['action'], string> = {
  ...COMMAND_LABELS,
  volume: 'Volume',
  pan: 'Pan',
  mute: 'Mute',
  solo: 'Solo',
};

export const ACTION_ICONS: Record<MidiTarget['action'], IconName> = {
  play: 'play',
  record: 'record',
  loop: 'repeat',
  undo: 'undo',
  redo: 'redo',
  cursorLeft: 'arrow-left',
  cursorRight: 'arrow-right',
  goToStart: 'skip-previous',
  nextSection: 'skip-next',
  finishAfterPass: 'flag-checkered',
  tempoUp: 'rabbit',
  tempoDown: 'tortoise',
  keyUp: 'music-accidental-sharp',
  keyDown: 'music-accidental-flat',
  metronome: 'metronome',
  volume: 'tune-vertical-variant',
  pan: 'knob',
  mute: 'volume-off',
  solo: 'headphones',
};

export const MODE_LABELS: Record<ControlMode, { label: string; description: string }> = {
  momentary: { label: 'Momentary', description: 'Choose this if one press acts twice' },
  latching: { label: 'Latching or press-only', description: 'Choose this if it misses presses' },
  absolute: { label: 'Knob or fader', description: 'Has a start and an end' },
  twosComplement: { label: 'Endless knob, type 1', description: 'Sends 1 for up and 127 for down' },
  binaryOffset: { label: 'Endless knob, type 2', description: 'Sends 65 for up and 63 for down' },
  signMagnitude: { label: 'Endless knob, type 3', description: 'Sends 1 for up and 65 for down' },
};

const MESSAGE_NAMES: Record<MidiControl['messageType'], string> = {
  note: 'Note',
  cc: 'CC',
  program: 'Program',
};

export function describeTarget({ action, stripIndex }: MidiTarget): string {
  const title = ACTION_TITLES[action];
  return stripIndex === null ? title : `Track ${stripIndex + 1} ${title.toLowerCase()}`;
}

/** Names the channel only if it is not the first, which most controllers use. */
export function describeControl({ messageType, number, channel }: MidiControl): string {
  const name = `${MESSAGE_NAMES[messageType]} ${number}`;
  return channel === 0 ? name : `${name}, channel ${channel + 1}`;
}

export function describeBinding(binding: MidiBinding): string {
  return `${describeControl(binding)} · ${binding.deviceName}`;
}
