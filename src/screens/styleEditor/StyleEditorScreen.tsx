export function StyleEditorScreen(): null {
  return null;
}
