export function ReadingViewScreen(): null {
  return null;
}
