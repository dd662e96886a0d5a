import { useKeyEventListener } from 'expo-key-event';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { overlayStore } from '../components/overlays';
import { textInputFocusStore } from '../components/textInputFocus';
import { findChordLetter, findShortcutCommand, type KeyPress } from '../hooks/shortcuts';
import { useStores } from '../hooks/useStores';

/** Listening takes the keyboard focus, so it waits in case another text field is about to get it. */
const LISTEN_DELAY_MS = 200;

function KeyListener(): null {
  const { commands, editor } = useStores();
  const [isListening, setIsListening] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsListening(true), LISTEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const handleKeyPress = useCallback(
    (press: KeyPress) => {
      const command = findShortcutCommand(press);
      const letter = findChordLetter(press);
      if (command) commands[command]();
      else if (letter) editor.getState().startTyping(letter);
    },
    [commands, editor],
  );
  useKeyEventListener(handleKeyPress, {
    listenOnMount: isListening,
    captureModifiers: true,
    preventReload: true,
  });
  return null;
}

/**
 * Runs commands from a hardware keyboard, except in a text field or under a dialog. The listener is
 * mounted anew afterwards, because expo-key-event takes the focus only when it starts listening.
 */
export function KeyboardShortcuts(): ReactElement | null {
  const isTyping = useStore(textInputFocusStore, ({ focusedId }) => focusedId !== null);
  const isCovered = useStore(overlayStore, ({ openCount }) => openCount > 0);
  return isTyping || isCovered ? null : <KeyListener />;
}
