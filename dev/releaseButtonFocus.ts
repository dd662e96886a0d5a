/**
 * A browser leaves the focus on a tapped button, so that Space and Enter would press it again as
 * well as run their shortcuts. On a phone, a tap gives no button the focus.
 */
export function releaseButtonFocus(): void {
  const releaseFocus = ({ detail: clickCount }: MouseEvent): void => {
    const focused = document.activeElement;
    const isButton = focused instanceof HTMLElement && !focused.matches('input, textarea');
    // A click that the keyboard caused has a count of 0.
    if (isButton && clickCount > 0) focused.blur();
  };
  document.addEventListener('click', releaseFocus, { capture: true });
}
