export const ROCK_STYLE_FILES: readonly unknown[] = [];
