export function MyStylesScreen(): null {
  return null;
}
