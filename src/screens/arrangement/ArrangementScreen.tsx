export function ArrangementScreen(): null {
  return null;
}
