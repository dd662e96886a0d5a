/** Runs in the page. Returns the opening tag of each visible control that lacks a role or a name. */
export function findUnlabelledControls(): string[] {
  const controlRoles =
    'button checkbox combobox link menuitem option radio slider spinbutton switch tab'.split(' ');
  const nativeControlSelector = 'button, input, textarea, a[href]';
  // react-native-web gives every enabled `Pressable` a `tabindex` of 0. The focus trap of a
  // `Modal` has one too, with the `presentation` role.
  const controlSelector = [
    nativeControlSelector,
    '[tabindex="0"]:not([role="presentation"])',
    ...controlRoles.map((role) => `[role="${role}"]`),
  ].join(', ');

  function isExposed(element: Element): boolean {
    return element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]');
  }

  function isLabelled(element: Element): boolean {
    const hasRole = element.hasAttribute('role') || element.matches(nativeControlSelector);
    // An icon is a private-use character of the icon font, which a screen reader cannot speak.
    const name = element.getAttribute('aria-label') ?? element.textContent.replace(/\p{Co}/gu, '');
    return hasRole && name.trim() !== '';
  }

  return [...document.querySelectorAll(controlSelector)]
    .filter((element) => isExposed(element) && !isLabelled(element))
    .map((element) => (element.cloneNode() as Element).outerHTML);
}
