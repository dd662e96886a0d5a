import type { KeyPressEvent } from 'expo-key-event';

import type { CommandName } from '../store/commands';

/** The key combinations of each command. `Mod` is Command or Control. A to G type chords. */
export const SHORTCUTS: Record<CommandName, readonly string[]> = {
  play: ['Space', 'PageUp'],
  record: ['R'],
  loop: ['L'],
  metronome: ['M'],
  nextSection: ['N', 'PageDown'],
  finishAfterPass: ['Enter'],
  cursorLeft: ['ArrowLeft'],
  cursorRight: ['ArrowRight'],
  beatLeft: ['Shift+ArrowLeft'],
  beatRight: ['Shift+ArrowRight'],
  goToStart: ['Home', 'Mod+ArrowLeft'],
  tempoUp: ['ArrowUp'],
  tempoDown: ['ArrowDown'],
  keyUp: ['Shift+ArrowUp'],
  keyDown: ['Shift+ArrowDown'],
  undo: ['Mod+Z'],
  redo: ['Mod+Shift+Z'],
};

/** Commands that a held key repeats. A held pedal must not toggle playback on and off. */
const REPEATING_COMMANDS: readonly CommandName[] = [
  ...(['cursorLeft', 'cursorRight', 'beatLeft', 'beatRight'] as const),
  ...(['tempoUp', 'tempoDown', 'undo', 'redo'] as const),
];

export type KeyPress = Omit<KeyPressEvent, 'eventType'>;

/** Letters follow the keyboard layout. With Control held there is no character, only a key code. */
function getKeyName({ key, character }: KeyPress): string {
  if (character && /^[a-z]$/i.test(character)) return character.toUpperCase();
  return key.replace(/^Key/, '');
}

function formatCombination(press: KeyPress): string {
  const modifiers = [
    (press.metaKey || press.ctrlKey) && 'Mod',
    press.altKey && 'Alt',
    press.shiftKey && 'Shift',
  ];
  return [...modifiers, getKeyName(press)].filter(Boolean).join('+');
}

export function findShortcutCommand(press: KeyPress): CommandName | null {
  const combination = formatCombination(press);
  const commands = Object.keys(SHORTCUTS) as CommandName[];
  const command = commands.find((name) => SHORTCUTS[name].includes(combination));
  return command && (!press.repeat || REPEATING_COMMANDS.includes(command)) ? command : null;
}

/** Returns the upper-case root letter that `press` types, or `null`. */
export function findChordLetter(press: KeyPress): string | null {
  return /^(?:Shift\+)?([A-G])$/.exec(formatCombination(press))?.[1] ?? null;
}
