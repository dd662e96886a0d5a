export const DANCE_HIP_HOP_STYLE_FILES: readonly unknown[] = [];
