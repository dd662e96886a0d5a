export function MixerScreen(): null {
  return null;
}
