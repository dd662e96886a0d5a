import { MAX_CHORD_SYMBOL_LENGTH, parseChord } from '../../music/chord';
import { C_MAJOR } from '../../music/key';
import { isNoChordSymbol, REPEAT_SYMBOL } from '../../song/barText';

const MAX_KNOWN_TOKEN_COUNT = 5000;
const MAX_REPEAT_MARK_LENGTH = 24;

/** Rejects nearly every lyric word before the much slower `parseChord`. */
const CHORD_START_PATTERN =
  /^[a-g][b#]?(?:$|[^a-z]|m|dim|o(?:$|[^a-z]|m)|h(?:$|[^a-z])|aug|sus|add|alt|no\d)/i;

/** A misspelt or foreign chord, such as `H7` or `Cx9`, as opposed to a lyric word. */
const CHORD_LIKE_PATTERN = /^(?:[A-H][a-z]{0,4}[\d#/]\S*|Hm?|[A-G][b#]?m?\*+)$/;

const REPEAT_COUNT_PATTERN =
  /(?:^|[\s|\]])([([]?(?:(?:repeat|play) )?(?:x ?(\d+)|(\d+) ?(?:x|times)|(twice))[)\]]?|[([]repeat[)\]])$/i;

/** A sheet repeats a few chords many times, and each is tested more than once. */
const knownTokens = new Map<string, boolean>();

export function isChordToken(token: string): boolean {
  const knownResult = knownTokens.get(token);
  if (knownResult !== undefined) return knownResult;
  if (token === REPEAT_SYMBOL || isNoChordSymbol(token)) return true;
  if (token.length > MAX_CHORD_SYMBOL_LENGTH || !CHORD_START_PATTERN.test(token)) return false;
  const isChord = parseChord(token, C_MAJOR) !== null;
  if (knownTokens.size >= MAX_KNOWN_TOKEN_COUNT) knownTokens.clear();
  knownTokens.set(token, isChord);
  return isChord;
}

export function isChordLikeToken(token: string): boolean {
  return CHORD_LIKE_PATTERN.test(token);
}

export function isBeatMark(token: string): boolean {
  return token === '/' || token === '.' || token === '-';
}

/** Splits a trailing `x2`, `(3x)` or `4 times` off `text`. */
export function splitRepeatCount(text: string): { text: string; repeatCount: number | null } {
  const [, mark, countAfter, countBefore] =
    REPEAT_COUNT_PATTERN.exec(text.slice(-MAX_REPEAT_MARK_LENGTH)) ?? [];
  if (!mark) return { text, repeatCount: null };
  return {
    text: text.slice(0, -mark.length).trim(),
    repeatCount: Number(countAfter ?? countBefore ?? 2),
  };
}

/** Undoes the ways in which people join chords: `C///`, `Am-G-F`, `C,G` and `G*`. */
function splitToken(token: string): string[] {
  if (!token.endsWith(',') && isChordToken(token)) return [token];
  const substrings = token.split(/([/.](?=[/.]*$))|->|[-,;*>→]/).filter(Boolean);
  const isJoined =
    substrings.length > 0 &&
    substrings.every((substring) => isBeatMark(substring) || isChordToken(substring));
  if (isJoined) return substrings;
  return /^[,;>→]$|^->$/.test(token) ? [] : [token];
}

/**
 * The chords, beat marks and other words of `text`. Parentheses around chords are dropped, and
 * other parenthesised text, such as `(let ring)`, is returned in `remarks`.
 */
export function splitChordTokens(text: string): { tokens: string[]; remarks: string[] } {
  const remarks: string[] = [];
  const splitWords = (words: string): string[] =>
    words
      .split(' ')
      .filter(Boolean)
      .flatMap((word) => (word.length > 100 ? word : splitToken(word)));
  const plainText = text
    .replace(
      / ?\(((?:[b#+-]?\d{1,2}|add|sus|maj|alt|no|omit)(?:[\d, b#+-]|add)*)\)/gi,
      (_match, tensions: string) => `(${tensions.replace(/ /g, '')})`,
    )
    .replace(/(^| )\(((?:[^()]|\([^()]*\))*)\)/g, (match, _space, content: string) => {
      if (splitWords(content).every((token) => isChordToken(token) || isBeatMark(token)))
        return ` ${content} `;
      remarks.push(match.trim());
      return ' ';
    });
  return { tokens: splitWords(plainText), remarks };
}
