import type { MidiControl, MidiTarget } from '../../song/midiBinding';

export function isSameControl(first: MidiControl, second: MidiControl): boolean {
  return (
    first.number === second.number &&
    first.messageType === second.messageType &&
    first.channel === second.channel &&
    first.deviceId === second.deviceId
  );
}

export function isSameTarget(first: MidiTarget, second: MidiTarget): boolean {
  return first.action === second.action && first.stripIndex === second.stripIndex;
}
