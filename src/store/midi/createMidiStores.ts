import { detectChord } from '../../music/detectChord';
import { transposeKey } from '../../music/key';
import type { Pitch } from '../../music/units';
import type { MidiMessage } from '../../services/midi/MidiPort';
import type { Services } from '../../services/Services';
import { getSongKey } from '../../song/song';
import type { EditorStore } from '../editor/editorState';
import type { PerformanceStore } from '../performance/performanceState';
import type { TransportStore } from '../transport/transportState';
import { createBindingRunner, type BindingRunnerDependencies } from './createBindingRunner';
import { createChordListener } from './createChordListener';
import { createSustainFilter } from './createSustainFilter';
import { isSameControl } from './matchBindings';
import { createMidiBindingStore, type MidiBindingStore } from './midiBindingStore';
import { createMidiDeviceStore, type MidiDeviceStore } from './midiDeviceStore';

export interface MidiStores {
  midiDevices: MidiDeviceStore;
  midiBindings: MidiBindingStore;
}

interface Dependencies extends BindingRunnerDependencies {
  editor: EditorStore;
  performance: PerformanceStore;
  transport: TransportStore;
}

function enterPlayedChord(pitches: Pitch[], stores: Dependencies): void {
  const { song } = stores.song.getState();
  if (!song) return;
  const soundingKey = transposeKey(getSongKey(song), stores.transport.getState().keyShift);
  const chord = detectChord(pitches, soundingKey);
  if (chord) stores.editor.getState().enterChord(chord);
}

/** Creates the MIDI stores, and routes each message to Learn, a binding or the keys. */
export function createMidiStores(services: Services, stores: Dependencies): MidiStores {
  const { midiPort, clock } = services;
  const { access, editor, notices, performance } = stores;
  const midiDevices = createMidiDeviceStore(services, stores);
  const midiBindings = createMidiBindingStore(services, { access, notices, midiDevices });
  const runner = createBindingRunner(services, stores);
  const { startNote, stopNote } = performance.getState();
  const sustain = createSustainFilter({ onNoteOn: startNote, onNoteOff: stopNote });
  const chords = createChordListener({
    isListening: () => editor.getState().entry !== null,
    onChord: (pitches) => enterPlayedChord(pitches, stores),
  });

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
    chords.handleMessage(message);
  });

  midiPort.onDisconnect((device) => {
    sustain.releaseDevice(device.id, clock.now());
    chords.releaseKeys();
    runner.resetControls();
  });

  return { midiDevices, midiBindings };
}

/** Resolves once the bindings are read. The inputs open in the background. */
export function loadMidiStores({ midiDevices, midiBindings }: MidiStores): Promise<void> {
  void midiDevices.getState().loadDevices();
  return midiBindings.getState().loadBindings();
}
