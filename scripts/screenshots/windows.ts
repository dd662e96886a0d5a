function defineWindow(width: number, height: number, top: number, bottom: number, side = 0) {
  return { viewport: { width, height }, insets: { top, bottom, left: side, right: side } };
}

/** The window sizes that every scene is taken at, with the safe-area insets of such a device. */
export const WINDOWS = {
  small: defineWindow(360, 740, 24, 16),
  phone: defineWindow(390, 844, 47, 34),
  landscape: defineWindow(844, 390, 0, 21, 47),
  portrait: defineWindow(820, 1180, 24, 20),
  tablet: defineWindow(1180, 820, 24, 20),
};
