import { MAX_TITLE_LENGTH } from '../../song/limits';
import { parseTempo, TEMPO_REQUIREMENT } from '../../song/tempo';
import type { SongDraft } from '../assembleSong';
import { quoteText, truncateText, type ProblemLog } from '../importProblems';
import {
  KEY_REQUIREMENT,
  normalizeKeyword,
  parseKey,
  parseTimeSignature,
  TIME_SIGNATURE_REQUIREMENT,
} from '../songValues';

type HeaderName = 'title' | 'key' | 'tempo' | 'time' | 'style' | 'capo' | 'transpose';

export interface Header {
  name: HeaderName;
  value: string;
}

export type HeaderDraft = Omit<SongDraft, 'sections'>;

const HEADER_NAMES = new Map<string, HeaderName>([
  ['title', 'title'], ['t', 'title'], ['song', 'title'], ['key', 'key'], ['tempo', 'tempo'],
  ['bpm', 'tempo'], ['time', 'time'], ['timesig', 'time'], ['timesignature', 'time'],
  ['meter', 'time'], ['style', 'style'], ['capo', 'capo'], ['transpose', 'transpose'],
]); // prettier-ignore

/** Headers without a colon. Their values are strict, so that `Key Largo` stays a title. */
const INFORMAL_HEADERS: readonly (readonly [RegExp, HeaderName])[] = [
  [/^\(?key (?:of |- )?([a-g][b#]? ?(?:m|min|minor|maj|major)?)\)?$/i, 'key'],
  [/^(?:tempo|bpm) (?:- )?(\d+(?: ?bpm)?)$/i, 'tempo'],
  [/^\(?(?:[♩q]\.? ?= ?(\d+)(?: ?bpm)?|(\d+) ?bpm)\)?$/i, 'tempo'],
  [/^(?:time (?:signature )?(?:- )?)?(\d{1,2}\/(?:2|4|8|16))(?: time)?$/i, 'time'],
  [/^\(?capo (?:on |at |- )?(?:the |fret )?((?:\d|[ivx]+\b)[^)]*)\)?$/i, 'capo'],
];

/** The separator before a further header: `Tempo:` and the like, or `, 96 bpm`. */
const NEXT_HEADER_PATTERN =
  /[ |,;•·-]{1,5}(?=(?:key|tempo|bpm|time|time signature|meter|style|capo) ?[:=])| ?[|,;•·] ?(?=\d{2,3} ?bpm$)/i;

export function findHeaderName(text: string): HeaderName | undefined {
  return HEADER_NAMES.get(normalizeKeyword(text));
}

/** Splits a line such as `Key: G | Tempo: 120`. Any other line is returned whole. */
export function splitHeaders(text: string): string[] {
  const hasHeader = text.includes(':') || text.includes('=') || /bpm/i.test(text.slice(-3));
  if (!hasHeader || /^(?:title ?[:=]|original )/i.test(text)) return [text];
  return text.split(NEXT_HEADER_PATTERN);
}

export function parseHeader(text: string): Header | null {
  const [, label = '', value = ''] = /^([a-z ]{2,15}?) ?[:=] ?(.*)$/i.exec(text) ?? [];
  const name = findHeaderName(label);
  if (name) return { name, value };
  for (const [pattern, informalName] of INFORMAL_HEADERS) {
    const match = pattern.exec(text);
    if (match) return { name: informalName, value: match[1] ?? match[2] ?? '' };
  }
  return null;
}

interface HeaderContext {
  draft: HeaderDraft;
  line: number;
  /** Whether any bar comes before this line. */
  hasBars: boolean;
  problems: ProblemLog;
}

function warnOfChange(noun: string, value: string, { line, problems }: HeaderContext): void {
  problems.addWarning(
    line,
    `a song has one ${noun}, so the change to ${quoteText(value)} is ignored.`,
  );
}

function applyTitle(value: string, { draft, line, problems }: HeaderContext): void {
  draft.title = truncateText(value, MAX_TITLE_LENGTH);
  if (draft.title !== value)
    problems.addWarning(line, `the title is cut to ${MAX_TITLE_LENGTH} characters.`);
}

function applyKey(value: string, context: HeaderContext): void {
  const { draft, line, problems } = context;
  const key = parseKey(value.replace(/\(.*|[[\]]/g, ''));
  if (!key) {
    problems.addWarning(
      line,
      `the key ${quoteText(value)} is not ${KEY_REQUIREMENT}, so it is ignored.`,
    );
  } else if (!draft.tonic) {
    Object.assign(draft, { tonic: key, mode: key.mode });
  } else if (draft.tonic.pitchClass !== key.pitchClass || draft.mode !== key.mode) {
    problems.addWarning(
      line,
      `the chords after the change to ${quoteText(value)} are played as written.`,
    );
  }
}

function applyTempo(value: string, context: HeaderContext): void {
  const { draft, line, problems } = context;
  const numbers = value.replace(/\d+\/\d+/g, '').match(/-?\d+(?:[.,]\d{1,2}(?!\d))?/g) ?? [];
  const number = Number(numbers[0]?.replace(',', '.'));
  const tempo = parseTempo(number);
  if (numbers.length !== 1) {
    problems.addWarning(
      line,
      `the tempo ${quoteText(value)} is not a single number, so it is ignored.`,
    );
  } else if (tempo === null) {
    problems.addError(line, `tempo is ${number}, but it must be ${TEMPO_REQUIREMENT}.`);
  } else if ((draft.tempo ??= tempo) !== tempo) {
    warnOfChange('tempo', value, context);
  }
}

function applyTime(value: string, context: HeaderContext): void {
  const { draft, line, hasBars, problems } = context;
  const timeSig = parseTimeSignature(/\d+ ?[/⁄] ?\d+/.exec(value)?.[0] ?? value);
  if (!timeSig && !value.includes('/')) {
    problems.addWarning(line, `${quoteText(value)} is not a time signature, so it is ignored.`);
  } else if (draft.timeSig || (hasBars && timeSig !== '4/4')) {
    if (timeSig !== draft.timeSig) warnOfChange('time signature', value, context);
  } else if (timeSig) {
    draft.timeSig = timeSig;
  } else {
    problems.addError(
      line,
      `the time signature is ${quoteText(value)}, but it must be ${TIME_SIGNATURE_REQUIREMENT}.`,
    );
  }
}

function applyStyle(value: string, context: HeaderContext): void {
  const { text } = (context.draft.styleName ??= { text: value, line: context.line });
  if (text !== value) warnOfChange('style', value, context);
}

function warnOfPitchShift({ name, value }: Header, { line, problems }: HeaderContext): void {
  if (/^(?:0|no\b|none|-$)/i.test(value)) return;
  problems.addWarning(
    line,
    `${quoteText(`${name} ${value}`)} is not applied: the band plays the chords as written. Use Key in the transport bar to move them.`,
  );
}

export function applyHeader(header: Header, context: HeaderContext): void {
  const value = header.value.trim().replace(/^"([^"]*)"$/, '$1');
  if (value === '') return;
  if (header.name === 'capo' || header.name === 'transpose')
    return warnOfPitchShift(header, context);
  const appliers = {
    title: applyTitle,
    key: applyKey,
    tempo: applyTempo,
    time: applyTime,
    style: applyStyle,
  };
  appliers[header.name](value, context);
}
