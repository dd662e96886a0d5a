export const BALLAD_STYLE_FILES: readonly unknown[] = [];
