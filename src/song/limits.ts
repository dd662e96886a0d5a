export const MAX_TITLE_LENGTH = 60;
export const MAX_LABEL_LENGTH = 30;
export const MAX_TRACK_NAME_LENGTH = 30;
export const MIN_TEMPO = 30;
export const MAX_TEMPO = 300;
export const MAX_CHORDS_PER_BAR = 4;
export const MAX_BARS_PER_SECTION = 64;
export const MAX_REPEAT_COUNT = 16;
export const MAX_SECTION_COUNT = 128;
/** With repeats written out. */
export const MAX_BAR_COUNT = 4096;
export const MAX_TRACK_COUNT = 32;
export const MAX_NOTE_COUNT = 50_000;
export const MIN_PAN = -64;
export const MAX_PAN = 63;
