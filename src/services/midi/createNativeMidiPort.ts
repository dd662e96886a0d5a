import { PermissionsAndroid, Platform } from 'react-native';
import { requireMidiInput } from '../../../modules/midi-input';
import { createAndroidScanner, createIosScanner } from './bluetoothScanners';
import { createMidiInput } from './createMidiInput';
import type { MidiPort } from './MidiPort';

export function createNativeMidiPort(): MidiPort {
  const module = requireMidiInput();
  const scanner =
    Platform.OS === 'android'
      ? createAndroidScanner(module, {
          apiLevel: Platform.Version,
          requestPermissions: (permissions) => PermissionsAndroid.requestMultiple(permissions),
        })
      : createIosScanner(module);
  return { ...createMidiInput(module, Date), ...scanner };
}
