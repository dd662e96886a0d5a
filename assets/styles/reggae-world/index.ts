export const REGGAE_WORLD_STYLE_FILES: readonly unknown[] = [];
