import type { KeyPressEvent } from 'expo-key-event';

import { createEmitter } from '../../src/services/createEmitter';

const keyPresses = createEmitter<KeyPressEvent>();
let isListening = false;

/** Stands in for expo-key-event's native module. */
export const fakeKeyEventModule = {
  startListening: () => void (isListening = true),
  stopListening: () => void (isListening = false),
  addListener: (eventName: string, listener: (event: KeyPressEvent) => void) => ({
    remove: eventName === 'onKeyPress' ? keyPresses.subscribe(listener) : () => undefined,
  }),
  /** `event.key` is the platform's key code. */
  emitKeyPress(event: KeyPressEvent): void {
    if (isListening) keyPresses.emit(event);
  },
};
