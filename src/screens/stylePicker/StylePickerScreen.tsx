export function StylePickerScreen(): null {
  return null;
}
