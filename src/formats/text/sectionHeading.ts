import { MAX_LABEL_LENGTH } from '../../song/limits';
import { isPlainLyrics } from './chordLine';
import { isChordToken, splitChordTokens, splitRepeatCount } from './chordTokens';

export interface Heading {
  name: string;
  repeatCount: number;
  /** Whatever follows the heading on its line. */
  remainder: string;
}

const SECTION_WORDS =
  '(?:(?:1st|2nd|3rd|\\dth|first|second|third|last|final|guitar|piano|bass|sax) )?' +
  '(?:intro(?:duction)?|verse|(?:pre|post)[- ]?chorus|chorus|refrain|bridge|middle (?:8|eight)|fill|ending|outro|coda|' +
  'solo|interlude|instrumental|break(?:down)?|tag|turnaround|vamp|hook|riff|(?:part|section) [a-h\\d]|[a-h] (?:part|section))' +
  '(?: ?\\d{1,2}[ab]?| [iv]{1,3}\\b)?';

const SECTION_NAME_PATTERN = new RegExp(`^(?:repeat )?(${SECTION_WORDS})(?: \\([^()]*\\))?$`, 'i');
const SECTION_PREFIX_PATTERN = new RegExp(`^(${SECTION_WORDS})(?:( - )|(?=[ |]))(.+)$`, 'i');

const ENDING_LABEL_PATTERN = /^\d(?:st|nd|rd|th)?(?: ending| time)?$/i;
const REHEARSAL_MARK_PATTERN = /^[A-H][1-3]?'{0,2}$/;

/** Header lines whose values can look like chords, as in `Tuning: E A D G B E`. */
const METADATA_LABEL_PATTERN =
  /\b(?:tuning|tuned|chords?|artist|album|author|composer|by|key|copyright|ccli|year|difficulty|strum|strumming|pattern|notes?|scale|flow|order|form|structure|genre|source|subtitle|duration|keywords)\b/i;

export function isMetadataLine(text: string): boolean {
  return (
    !text.includes('|') && METADATA_LABEL_PATTERN.test(/^([^:|[\]]{1,30}):/.exec(text)?.[1] ?? '')
  );
}

function hasOnlyChords(text: string, minChordCount: number): boolean {
  const chordText = splitRepeatCount(text).text;
  if (isPlainLyrics(chordText)) return false;
  const words = splitChordTokens(chordText).tokens.filter((token) => /\w|%/.test(token));
  return words.length >= minChordCount && words.every(isChordToken);
}

function isChartText(text: string, minChordCount: number): boolean {
  return text.includes('|') || hasOnlyChords(text, minChordCount);
}

function createHeading(nameText: string, remainderText: string): Heading {
  const { text: name, repeatCount } = splitRepeatCount(nameText.trim());
  const remainder = splitRepeatCount(remainderText.trim());
  const isOnlyCount = remainder.text === '';
  return {
    name: name.replace(/^repeat (?:the )?|:$/gi, '').trim(),
    repeatCount: (isOnlyCount ? remainder.repeatCount : null) ?? repeatCount ?? 1,
    remainder: isOnlyCount ? '' : remainderText.trim(),
  };
}

/** A heading such as `Chorus`, `VERSE 2:` or `(Bridge x2)`, which needs no context to be one. */
export function parseSectionWords(text: string): Heading | null {
  const heading = createHeading(text.replace(/^[-=*_(< ]+|[-=*_>.: ]{1,20}$/g, ''), '');
  if (text.startsWith('(') && !heading.name.includes('('))
    heading.name = heading.name.replace(/\)$/, '');
  return SECTION_NAME_PATTERN.test(heading.name) ? heading : null;
}

/** `[Chorus]`, or `[A]` above a line of chords. Among lyrics, `[A]` is a chord. */
function parseBracketedHeading(text: string, nextText: string): Heading | null {
  const [, name, remainder = ''] = /^\[([^[\]|]+)\]:?(.*)$/.exec(text) ?? [];
  if (!name) return null;
  const heading = createHeading(name, remainder);
  const isEndingNumber = /^\d[.\d, ]*$/.test(heading.name) && heading.remainder !== '';
  if (heading.name === '' || isEndingNumber) return null;
  const chartText = heading.remainder || nextText;
  const precedesChart = !/\[[^\d|]/.test(chartText) && isChartText(chartText, 1);
  const isHeading = hasOnlyChords(heading.name, 1)
    ? REHEARSAL_MARK_PATTERN.test(heading.name) && precedesChart
    : heading.remainder === '' || precedesChart || SECTION_NAME_PATTERN.test(heading.name);
  return isHeading ? heading : null;
}

/** `Verse 2:` or `Riff B: C G`, but not the lyric `And she said:` or the repeat `C :|`. */
function parseLabelledHeading(text: string, nextText: string): Heading | null {
  const [, label, remainder = ''] = /^([^:|[\]]+):(.*)$/.exec(text) ?? [];
  if (!label || label.length > MAX_LABEL_LENGTH || ENDING_LABEL_PATTERN.test(label)) return null;
  const heading = createHeading(label, remainder);
  if (SECTION_NAME_PATTERN.test(heading.name)) return heading;
  if (remainder.startsWith('|') && hasOnlyChords(label, 1)) return null;
  const isHeading = heading.remainder
    ? isChartText(heading.remainder, 2)
    : nextText.includes('|') || /^\S+(?: \d+)?$/.test(heading.name);
  return isHeading ? heading : null;
}

/** `Intro C G`, or `Verse 1 - softly`. */
function parsePrefixedHeading(text: string): Heading | null {
  const [, name, dash, remainder = ''] = SECTION_PREFIX_PATTERN.exec(text) ?? [];
  if (!name) return null;
  if (isChartText(remainder, 1)) return createHeading(name, remainder);
  return dash ? createHeading(name, remainder) : null;
}

/** iReal Pro's `*A`, or a lone letter above a line with bar lines. */
function parseRehearsalMark(text: string, nextText: string): Heading | null {
  const [, star, mark = '', remainder = ''] = /^(\*?)(\S+)(?: (.*))?$/.exec(text) ?? [];
  const isHeading =
    REHEARSAL_MARK_PATTERN.test(mark) && (star || (!remainder && nextText.includes('|')));
  return isHeading ? createHeading(mark, remainder) : null;
}

/** `nextText` is the next line that is not blank. */
export function parseHeading(text: string, nextText: string): Heading | null {
  return (
    parseBracketedHeading(text, nextText) ??
    parseLabelledHeading(text, nextText) ??
    parseSectionWords(text) ??
    parsePrefixedHeading(text) ??
    parseRehearsalMark(text, nextText)
  );
}
