export function PianoRollScreen(): null {
  return null;
}
