import { MAX_TITLE_LENGTH } from '../../song/limits';

/** The react-hook-form rules of a song title. */
export const TITLE_RULES = {
  validate(title: unknown): string | true {
    const { length } = String(title).trim();
    if (length === 0) return 'Enter a title.';
    return length <= MAX_TITLE_LENGTH || `Use at most ${MAX_TITLE_LENGTH} characters.`;
  },
};
