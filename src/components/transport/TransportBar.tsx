export function TransportBar(): null {
  return null;
}
