export const SOUL_FUNK_STYLE_FILES: readonly unknown[] = [];
