export const LATIN_STYLE_FILES: readonly unknown[] = [];
