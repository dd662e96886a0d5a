import type { MidiMessage } from '../../services/midi/MidiPort';
import type { Services } from '../../services/Services';
import type { PerformanceStore } from '../performance/performanceState';
import { createBindingRunner, type BindingRunnerDependencies } from './createBindingRunner';
import { createSustainFilter } from './createSustainFilter';
import { isSameControl } from './matchBindings';
import { createMidiBindingStore, type MidiBindingStore } from './midiBindingStore';
import { createMidiDeviceStore, type MidiDeviceStore } from './midiDeviceStore';

export interface MidiStores {
  midiDevices: MidiDeviceStore;
  midiBindings: MidiBindingStore;
}

interface Dependencies extends BindingRunnerDependencies {
  performance: PerformanceStore;
}

/** Creates the MIDI stores, and routes each message to Learn, a binding or the armed track. */
export function createMidiStores(services: Services, stores: Dependencies): MidiStores {
  const { midiPort, clock } = services;
  const { access, notices, performance } = stores;
  const midiDevices = createMidiDeviceStore(services, notices);
  const midiBindings = createMidiBindingStore(services, { access, notices, midiDevices });
  const runner = createBindingRunner(services, stores);
  const { startNote, stopNote } = performance.getState();
  const sustain = createSustainFilter({ onNoteOn: startNote, onNoteOff: stopNote });

  /** Returns whether Learn or a binding took the message. */
  function handleControl(message: MidiMessage): boolean {
    const { learning, bindings, learnFromMessage } = midiBindings.getState();
    if (learning) {
      learnFromMessage(message);
      return true;
    }
    const binding = bindings.find((candidate) => isSameControl(candidate, message));
    if (binding) runner.runBinding(binding, message.value);
    return binding !== undefined;
  }

  midiPort.onMessage((message) => {
    // A release always passes, because its key or pedal may have gone down before Learn began.
    if (handleControl(message) && message.value > 0) return;
    sustain.handleMessage(message);
  });

  midiPort.onDisconnect((device) => {
    sustain.releaseDevice(device.id, clock.now());
    runner.resetControls();
  });

  return { midiDevices, midiBindings };
}

/** Resolves once the bindings are read. The inputs open in the background. */
export function loadMidiStores({ midiDevices, midiBindings }: MidiStores): Promise<void> {
  void midiDevices.getState().loadDevices();
  return midiBindings.getState().loadBindings();
}
