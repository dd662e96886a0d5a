import { createStore } from 'zustand/vanilla';

/** The id of the text field that has the keyboard. Hardware shortcuts are off while one has it. */
export const textInputFocusStore = createStore<{ focusedId: string | null }>(() => ({
  focusedId: null,
}));

export function releaseTextInputFocus(id: string): void {
  if (textInputFocusStore.getState().focusedId === id) {
    textInputFocusStore.setState({ focusedId: null });
  }
}
