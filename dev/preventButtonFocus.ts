/**
 * A browser moves the focus to a tapped button, so that Space and Enter would press it again as
 * well as run their shortcuts. On a phone, a tap on a button leaves the focus where it is.
 */
export function preventButtonFocus(): void {
  const preventFocus = (event: MouseEvent): void => {
    const { target } = event;
    if (!(target instanceof Element) || target.matches('input, textarea')) return;
    if (target.closest('[tabindex="0"]')) event.preventDefault();
  };
  document.addEventListener('mousedown', preventFocus, { capture: true });
}
