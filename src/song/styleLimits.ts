export const MAX_STYLE_NAME_LENGTH = 30;
export const MAX_STYLE_PART_COUNT = 16;
/** With the song's own limits, this keeps every exported song within the import size limit. */
export const MAX_STYLE_NOTE_COUNT = 6000;
export const MIN_SWING_RATIO = 0.5;
export const MAX_SWING_RATIO = 0.75;
export const MAX_TIMING_JITTER_MS = 12;
export const MAX_PART_DELAY_MS = 100;
export const MAX_CHORD_SPREAD_MS = 100;
