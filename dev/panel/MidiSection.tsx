import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { ChipGroup } from '../../src/components/ChipGroup';
import { SectionHeading } from '../../src/components/SectionHeading';
import { useAppStore } from '../../src/hooks/useStores';
import type { BluetoothScanResult } from '../../src/services/midi/MidiPort';
import type { SectionProps } from './DevPanel';
import { USB_KEYBOARD, type ScriptedMessage } from '../midi/createScriptedMidiPort';

const SCAN_RESULTS: BluetoothScanResult[] = [
  'finished',
  'permissionDenied',
  'bluetoothOff',
  'locationOff',
  'unsupported',
];

function pressKeys(pitches: number[]): ScriptedMessage[] {
  return [96, 0].flatMap((value) =>
    pitches.map((number) => ({ messageType: 'note', number, value })),
  );
}

function moveController(number: number, values: number[]): ScriptedMessage[] {
  return values.map((value) => ({ messageType: 'cc', number, value }));
}

const SCRIPTS = [
  { label: 'Hit a pad', intervalMs: 100, messages: pressKeys([36]) },
  { label: 'Press a pedal', intervalMs: 150, messages: moveController(80, [127, 0]) },
  {
    label: 'Move a fader',
    intervalMs: 10,
    messages: moveController(
      7,
      Array.from({ length: 80 }, (_, index) => 120 - index),
    ),
  },
  { label: 'Play Am7', intervalMs: 40, messages: pressKeys([57, 60, 64, 67]) },
  {
    label: 'Play a melody',
    intervalMs: 180,
    messages: [60, 62, 64, 67, 69, 67, 64, 60].flatMap((pitch) => pressKeys([pitch])),
  },
];

export function MidiSection({ services: { midiPort } }: SectionProps): ReactElement {
  const [scanResult, setScanResult] = useState(midiPort.getScanResult);
  const isPluggedIn = useAppStore('midiDevices', ({ devices }) =>
    devices.some(({ id, isConnected }) => id === USB_KEYBOARD.id && isConnected),
  );

  function selectScanResult(result: BluetoothScanResult): void {
    midiPort.setScanResult(result);
    setScanResult(result);
  }

  return (
    <>
      <SectionHeading title="MIDI" />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label="USB keyboard"
          icon="usb"
          isSelected={isPluggedIn}
          onPress={() => midiPort[isPluggedIn ? 'disconnect' : 'connect'](USB_KEYBOARD)}
        />
        {SCRIPTS.map(({ label, messages, intervalMs }) => (
          <Chip
            key={label}
            label={label}
            isDisabled={!isPluggedIn}
            onPress={() => midiPort.replay(messages, intervalMs)}
          />
        ))}
      </View>
      <SectionHeading title="Bluetooth scan" />
      <ChipGroup
        accessibilityLabel="Bluetooth scan"
        options={SCAN_RESULTS.map((value) => ({ value, label: value }))}
        value={scanResult}
        onChange={selectScanResult}
      />
    </>
  );
}
