export const BLUES_STYLE_FILES: readonly unknown[] = [];
