export function LibraryPane(): null {
  return null;
}
