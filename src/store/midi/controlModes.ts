import type { ControlMode, MidiBinding, MidiControl, MidiTarget } from '../../song/midiBinding';

const MIDPOINT = 64;
/** The largest step that an accelerated encoder is assumed to send during Learn. */
const MAX_ENCODER_STEP = 8;

export function isLevelAction(action: MidiTarget['action']): action is 'volume' | 'pan' {
  return action === 'volume' || action === 'pan';
}

export function isCursorAction(action: MidiTarget['action']): boolean {
  return action === 'cursorLeft' || action === 'cursorRight';
}

export function isButtonMode(mode: ControlMode): boolean {
  return mode === 'momentary' || mode === 'latching';
}

/** The modes that a binding's control and action can use. */
export function listControlModes({ action, messageType }: MidiBinding): ControlMode[] {
  const knobModes: ControlMode[] = ['absolute', 'twosComplement', 'binaryOffset', 'signMagnitude'];
  if (isLevelAction(action)) return knobModes;
  if (messageType === 'program') return ['latching'];
  if (messageType === 'note') return ['momentary', 'latching'];
  return ['momentary', 'latching', ...(isCursorAction(action) ? knobModes : knobModes.slice(0, 1))];
}

/** An encoder repeats a few values, whereas a fader sends a value only when it changes. */
function detectKnobMode(values: readonly number[]): ControlMode {
  const repeatCount = values.filter((value, index) => value === values[index - 1]).length;
  if (repeatCount === 0 || repeatCount < (values.length - 1) / 3) return 'absolute';
  const isNearMidpoint = (value: number): boolean => Math.abs(value - MIDPOINT) <= MAX_ENCODER_STEP;
  if (values.every(isNearMidpoint)) return 'binaryOffset';
  return values.some(isNearMidpoint) ? 'signMagnitude' : 'twosComplement';
}

/** Infers the mode from the `values` of one press or turn. */
export function detectControlMode(
  { action }: MidiTarget,
  { messageType }: MidiControl,
  values: readonly number[],
): ControlMode {
  if (messageType === 'note') return 'momentary';
  if (messageType === 'program') return 'latching';
  if (isLevelAction(action)) return detectKnobMode(values);
  if (values.length === 1) return 'latching';
  if (values.at(-1) === 0) return 'momentary';
  if (values.length > 2) return isCursorAction(action) ? detectKnobMode(values) : 'absolute';
  // A pedal with reversed polarity sends 0 on press, and a high value on release.
  return values[0] === 0 ? 'momentary' : 'latching';
}

/** Whether `value` is a new press. A knob or fader counts when it rises past its midpoint. */
export function isPress(binding: MidiBinding, value: number, previousValue: number): boolean {
  if (binding.controlMode === 'latching') return true;
  if (binding.controlMode !== 'momentary') return value >= MIDPOINT && previousValue < MIDPOINT;
  // A continuous pedal sends many different values during one press.
  const isRepeated = binding.messageType === 'note' || value === previousValue;
  return value > 0 && (previousValue === 0 || isRepeated);
}

/** The signed distance that a knob, fader or encoder has moved. */
export function decodeMovement(mode: ControlMode, value: number, previousValue: number): number {
  switch (mode) {
    case 'twosComplement':
      return value < MIDPOINT ? value : value - 128;
    case 'binaryOffset':
      return value - MIDPOINT;
    case 'signMagnitude':
      return value < MIDPOINT ? value : MIDPOINT - value;
    default:
      return value - previousValue;
  }
}
