import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MidiMessage } from '../../services/midi/MidiPort';
import type { Services } from '../../services/Services';
import type { ControlMode, MidiBinding, MidiControl, MidiTarget } from '../../song/midiBinding';
import type { AccessStore } from '../accessStore';
import { createStoredValue } from '../createStoredValue';
import type { NoticeStore } from '../noticeStore';
import { detectControlMode, isLevelAction } from './controlModes';
import { isSameControl, isSameTarget } from './matchBindings';
import type { MidiDeviceStore } from './midiDeviceStore';

/** How long Learn observes a controller's values after the first one. */
export const DETECTION_DURATION_MS = 1200;

const FIRST_CHANNEL_MODE_CONTROLLER = 120;

export interface MidiBindingState {
  status: 'loading' | 'ready' | 'error';
  /** At most one for each control and for each target. */
  bindings: MidiBinding[];
  /** `control` is set once one has moved, while its mode is being detected. */
  learning: { target: MidiTarget; control: MidiControl | null } | null;
  /** A learned binding whose control already runs the action of `existing`. */
  replacement: { binding: MidiBinding; existing: MidiBinding } | null;
  loadBindings(): Promise<void>;
  /** A mixer target leads to the Paywall unless the user has Pro. */
  startLearning(target: MidiTarget): void;
  /** Also declines a replacement. */
  cancelLearning(): void;
  /** Takes every message while `learning` is set. */
  learnFromMessage(message: MidiMessage): void;
  confirmReplacement(): void;
  setControlMode(bindingId: string, controlMode: ControlMode): void;
  clearBinding(bindingId: string): void;
}

export type MidiBindingStore = StoreApi<MidiBindingState>;

interface Dependencies {
  notices: NoticeStore;
  access: AccessStore;
  midiDevices: MidiDeviceStore;
}

function canLearnMessage({ action }: MidiTarget, message: MidiMessage): boolean {
  if (message.messageType === 'cc') return message.number < FIRST_CHANNEL_MODE_CONTROLLER;
  return !isLevelAction(action) && message.value > 0;
}

export function createMidiBindingStore(
  { songStore, createId }: Pick<Services, 'songStore' | 'createId'>,
  { notices, access, midiDevices }: Dependencies,
): MidiBindingStore {
  let observedValues: number[] = [];
  let detectionTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<MidiBindingState>((set, get) => {
    const storedBindings = createStoredValue<MidiBinding[]>(
      {
        initialValue: [],
        read: () => songStore.listBindings(),
        show: (bindings) => set({ bindings }),
      },
      notices,
    );

    function updateBindings(change: (bindings: MidiBinding[]) => MidiBinding[]): void {
      void storedBindings.update(change, (bindings) => songStore.saveBindings(bindings));
    }

    function putBinding(binding: MidiBinding): void {
      const isUnaffected = (other: MidiBinding): boolean =>
        !isSameControl(other, binding) && !isSameTarget(other, binding);
      updateBindings((bindings) => [...bindings.filter(isUnaffected), binding]);
    }

    function finishLearning(target: MidiTarget, control: MidiControl): void {
      get().cancelLearning();
      const device = midiDevices.getState().devices.find(({ id }) => id === control.deviceId);
      const binding: MidiBinding = {
        ...target,
        ...control,
        id: createId(),
        controlMode: detectControlMode(target, control, observedValues),
        deviceName: device?.name ?? control.deviceId,
      };
      const existing = get().bindings.find((other) => isSameControl(other, control));
      if (existing && !isSameTarget(existing, target)) set({ replacement: { binding, existing } });
      else putBinding(binding);
    }

    return {
      status: 'loading',
      bindings: [],
      learning: null,
      replacement: null,

      async loadBindings() {
        try {
          await storedBindings.load();
          set({ status: 'ready' });
        } catch {
          set({ status: 'error' });
        }
      },

      startLearning(target) {
        get().cancelLearning();
        // A binding that has not been read would be replaced without confirmation.
        if (get().status !== 'ready') return;
        const startListening = (): void => set({ learning: { target, control: null } });
        if (target.stripIndex === null) startListening();
        else access.getState().requireFeature('mixerBindings', startListening);
      },

      cancelLearning() {
        clearTimeout(detectionTimer);
        set({ learning: null, replacement: null });
      },

      learnFromMessage(message) {
        const { learning } = get();
        if (!learning) return;
        const { target, control } = learning;
        const { deviceId, messageType, channel, number, value } = message;

        if (control) {
          if (!isSameControl(control, message)) return;
          observedValues.push(value);
          if (value === 0 && !isLevelAction(target.action)) finishLearning(target, control);
        } else if (canLearnMessage(target, message)) {
          const newControl = { deviceId, messageType, channel, number };
          observedValues = [value];
          if (messageType !== 'cc') return finishLearning(target, newControl);
          set({ learning: { target, control: newControl } });
          detectionTimer = setTimeout(
            () => finishLearning(target, newControl),
            DETECTION_DURATION_MS,
          );
        }
      },

      confirmReplacement() {
        const { replacement } = get();
        set({ replacement: null });
        if (replacement) putBinding(replacement.binding);
      },

      setControlMode(bindingId, controlMode) {
        const binding = get().bindings.find(({ id }) => id === bindingId);
        if (binding) putBinding({ ...binding, controlMode });
      },

      clearBinding(bindingId) {
        updateBindings((bindings) => bindings.filter(({ id }) => id !== bindingId));
      },
    };
  });
}
