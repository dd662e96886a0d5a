import { parseKeyName, type Key } from '../music/key';
import { normalizeSymbol } from '../music/noteName';
import { TIME_SIGNATURES, type TimeSignature } from '../music/timeSignature';
import { SECTION_TYPES, type SectionType } from '../song/song';
import type { StyleSummary } from '../song/style';
import { listBuiltInStyles } from './style/builtInStyles';

/* Values that song JSON and chord text spell the same way. */

export const KEY_REQUIREMENT = 'a note name such as "Bb" or "F#m"';
export const TIME_SIGNATURE_REQUIREMENT = `one of ${TIME_SIGNATURES.join(', ')}`;

const TIME_SIGNATURE_SYNONYMS = new Map<string, TimeSignature>([
  ['c', '4/4'],
  ['common', '4/4'],
  ['cut', '2/2'],
]);

const SECTION_TYPE_SYNONYMS = new Map<string, SectionType>([
  ...SECTION_TYPES.map((type) => [type, type] as const),
  ['outro', 'ending'],
  ['coda', 'ending'],
]);

/** Lower case without spaces or punctuation, so that `Time_Sig` equals `timeSig`. */
export function normalizeKeyword(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

/** A note name alone is a major key. */
export function parseKey(text: string): Key | null {
  const name = parseKeyName(text);
  return name && { ...name.tonic, mode: name.mode ?? 'major' };
}

export function parseTimeSignature(text: string): TimeSignature | null {
  const name = normalizeSymbol(text).toLowerCase().replace('⁄', '/').replace(/time$/, '');
  return (
    TIME_SIGNATURES.find((timeSig) => timeSig === name) ?? TIME_SIGNATURE_SYNONYMS.get(name) ?? null
  );
}

/** `Chorus` is a type, `Chorus 2` a type with a label, and `Bridge` a verse with a label. */
export function parseSectionName(name: string): { type: SectionType; label: string | null } {
  const [firstWord = ''] = name.toLowerCase().split(/[^a-z]/, 1);
  const type = SECTION_TYPE_SYNONYMS.get(firstWord);
  return { type: type ?? 'verse', label: type && firstWord.length === name.length ? null : name };
}

/** Finds a built-in style by its id or its name. */
export function findStyleByName(name: string): StyleSummary | undefined {
  const styles = listBuiltInStyles();
  const keyword = normalizeKeyword(name);
  return (
    styles.find((style) => style.id === name) ??
    styles.find((style) =>
      [style.id, style.name].some((styleName) => normalizeKeyword(styleName) === keyword),
    )
  );
}
