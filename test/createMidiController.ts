import { USB_KEYBOARD, type ScriptedMidiPort } from '../dev/midi/createScriptedMidiPort';

/** Shorthands for connecting and playing the scripted USB keyboard. */
export function createMidiController(midiPort: ScriptedMidiPort) {
  const sendNote = (number: number, value: number) =>
    midiPort.send({ messageType: 'note', number, value });
  return {
    sendNote,
    /** Presses the keys together, then releases them. */
    tapKeys(...pitches: number[]) {
      [100, 0].forEach((velocity) => pitches.forEach((pitch) => sendNote(pitch, velocity)));
    },
    sendControlChanges(number: number, values: number[]) {
      values.forEach((value) => midiPort.send({ messageType: 'cc', number, value }));
    },
    disconnect: () => midiPort.disconnect(USB_KEYBOARD),
    connect: () => midiPort.connect(USB_KEYBOARD),
  };
}
