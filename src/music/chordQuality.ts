import { ChordType, Interval } from 'tonal';

/** A canonical ASCII quality, as `parseQuality` returns it: `maj`, `m7`, `7sus4b9`, `6/9`. */
export type ChordQuality = string;

export interface ChordTone {
  /** 1 for the root, 3 for the third, up to 13. */
  degree: number;
  /** Semitones above the root, 0–11. */
  semitones: number;
}

/** The first page of the chord entry sheet. */
// prettier-ignore
export const BASIC_QUALITIES: readonly ChordQuality[] = [
  'maj', 'm', '7', 'maj7', 'm7', 'sus2', 'sus4', '6', 'm6', '9', 'm7b5', 'dim', 'aug',
];

/** The "More" page of the chord entry sheet, most common first. */
// prettier-ignore
export const FURTHER_QUALITIES: readonly ChordQuality[] = [
  '7b9', 'dim7', 'add9', '7sus4', 'm9', '5', '7#5', '7#9', '13', '9sus4', '7#11', 'maj9', '7alt',
  'maj7#11', 'm11', '6/9', 'mMaj7', '7b5', '7b13', '11', 'madd9', 'm6/9', '9#11', '13b9', 'maj7#5',
  '13sus4', 'maj13',
];

type Triad = '' | 'm' | 'dim' | 'aug';

interface QualityParts {
  triad: Triad;
  hasMajorSeventh: boolean;
  /** '', '5', '6', '6/9', '7', '9', '11' or '13'. */
  extension: string;
  modifiers: string[];
}

/** Regional and informal spellings, rewritten in this order to ones that `HEAD_PATTERN` reads. */
const SPELLING_REWRITES: readonly (readonly [RegExp, string])[] = [
  [/(\d[Mb#+-]?)\/(?=[b#+-]?\d)/g, '$1,'], // 7/9
  [/([,(])(5|9|11|13)([b#+-])(?=[,)]|$)/g, '$1$3$2'], // m7(5-)
  [/^(m?)\(?7(?:M|[Mm]aj?)(?![a-z])/, '$1maj7'], // 7M
  [/^m\(?[#♮]7/, 'mmaj7'],
  [/^j(?=\d)/, 'maj'],
  [/^dom(?=\d)/, ''],
  [/^(m?)\((9|11|13)\)$/, '$1add$2'], // (9) has no seventh
  [/^(?:7[,(]4|4[,(]7)/, '7sus4'],
  [/^m7[,(]4/, 'm7add4'],
  [/^9,6/, '69'],
  [/^sus(7|9|13)/, '$1sus'],
  [/^2sus$/, 'sus2'],
  [/^5[+#]$/, 'aug'],
  [/#4/, '#11'],
  [/3rd/, '3'],
  [/5th/, '5'],
];

const HEAD_PATTERN =
  /^(?:([Mm]in(?:or)?|MIN|[Mm]i|MI|m(?!a)|m(?=add|aug|alt)|-)|([Dd]im|DIM|o(?!mit))|(h)|([Aa]ug|AUG|\+))?(?:\/(?=[Mm^]))?([Mm]aj(?:or)?|MAJ|[Mm]a(?!dd)|MA|M|\^)?(6\/?9|11|13|[245679])?(.*)$/;
const MODIFIER_PATTERN =
  /^(?:sus[24]?|add[b#]?(?:11|13|[23469])|[b#+-](?:11|13|[569])|(?:no|omit)[35]|aug|\+|alt|11|13|[679])/;

const MODIFIER_SYNONYMS: Record<string, string> = {
  sus: 'sus4',
  aug: '#5',
  '+': '#5',
  omit3: 'no3',
  omit5: 'no5',
};

/** For each modifier, the degrees that it removes and the intervals that it adds. */
const MODIFIER_EFFECTS: Record<string, readonly [number[], string[]]> = {
  sus2: [[3], ['2M']],
  sus4: [[3], ['4P']],
  b5: [[5], ['5d']],
  '#5': [[5], ['5A']],
  b6: [[], ['6m']],
  b9: [[9], ['9m']],
  '#9': [[9], ['9A']],
  '#11': [[11], ['11A']],
  b13: [[5, 13], ['13m']],
  alt: [[5, 9], ['5A', '9m', '9A', '11A']],
  add2: [[], ['9M']],
  add3: [[], ['3M']],
  add4: [[], ['11P']],
  add6: [[], ['13M']],
  addb9: [[], ['9m']],
  add9: [[], ['9M']],
  'add#9': [[], ['9A']],
  add11: [[], ['11P']],
  'add#11': [[], ['11A']],
  addb13: [[], ['13m']],
  add13: [[], ['13M']],
  no3: [[3], []],
  no5: [[5], []],
}; // prettier-ignore

const MODIFIER_ORDER = Object.keys(MODIFIER_EFFECTS);

const EXTENSION_INTERVALS: Record<string, string[]> = {
  '6': ['6M'],
  '6/9': ['6M', '9M'],
  '9': ['9M'],
  '11': ['9M', '11P'],
  '13': ['9M', '13M'],
};

function hasSeventh(extension: string): boolean {
  return ['7', '9', '11', '13'].includes(extension);
}

function splitModifiers(text: string): string[] | null {
  const modifiers: string[] = [];
  let remainder = text.toLowerCase();
  while (remainder) {
    const token = MODIFIER_PATTERN.exec(remainder)?.[0];
    if (!token) return null;
    remainder = remainder.slice(token.length);
    modifiers.push(MODIFIER_SYNONYMS[token] ?? token.replace('+', '#').replace('-', 'b'));
  }
  return modifiers;
}

function splitQuality(text: string): QualityParts | null {
  const normalizedText = SPELLING_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  const head = HEAD_PATTERN.exec(normalizedText.replace(/[(),]/g, ''));
  const tokens = splitModifiers(head?.[7] ?? '');
  if (!head || !tokens) return null;
  const [, minor, diminished, halfDiminished, augmented, majorMark] = head;
  let extension = head[6]?.replace('69', '6/9') ?? '';
  let triad: Triad = minor || halfDiminished ? 'm' : diminished ? 'dim' : '';
  const modifiers = new Set(tokens);

  // A trailing number is the seventh in `sus4(7)` and an added tone in `m7(11)`.
  for (const number of tokens.filter((token) => /^\d/.test(token))) {
    modifiers.delete(number);
    if (extension === '' && number === '7') extension = number;
    else modifiers.add(`add${number}`);
  }
  if (extension === '2' || extension === '4') {
    modifiers.add(extension === '2' ? 'add9' : minor ? 'add4' : 'sus4');
    extension = '';
  }
  const impliesSeventh =
    halfDiminished || modifiers.has('alt') || majorMark === '^' || (majorMark && triad);
  if (extension === '' && impliesSeventh) extension = '7';
  if (halfDiminished) modifiers.add('b5');
  if (augmented) modifiers.add('#5');
  if (extension === '5' && augmented) extension = '';
  if (extension === '5' && triad) return null;
  if (triad === '' && extension === '' && modifiers.delete('#5')) triad = 'aug';

  const knownModifiers = MODIFIER_ORDER.filter((modifier) => modifiers.has(modifier));
  if (knownModifiers.length < modifiers.size) return null;
  const hasMajorSeventh = majorMark !== undefined && hasSeventh(extension);
  return { triad, hasMajorSeventh, extension, modifiers: knownModifiers };
}

/** Converts any accepted ASCII spelling of a quality to its canonical form, or `null`. */
export function parseQuality(text: string): ChordQuality | null {
  const parts = splitQuality(text);
  if (!parts) return null;
  const { triad, hasMajorSeventh, extension, modifiers } = parts;
  const base = `${triad}${hasMajorSeventh ? (triad ? 'Maj' : 'maj') : ''}${extension}`;
  const suffix = modifiers.join('');
  // Without the parentheses, the flat of `C(b5)` would be read as part of the root.
  if (base === '' && /^[b#]/.test(suffix)) return `(${suffix})`;
  return `${base}${suffix}` || 'maj';
}

function listIntervals({ triad, hasMajorSeventh, extension, modifiers }: QualityParts): string[] {
  const intervals = [...ChordType.get(extension === '5' ? '5' : triad || 'M').intervals];
  if (hasSeventh(extension)) intervals.push(hasMajorSeventh ? '7M' : triad === 'dim' ? '7d' : '7m');
  intervals.push(...(EXTENSION_INTERVALS[extension] ?? []));

  const effects = modifiers.flatMap((modifier) => [MODIFIER_EFFECTS[modifier] ?? [[], []]]);
  const removedDegrees = effects.flatMap(([degrees]): number[] => degrees);
  // A major third clashes with the eleventh, so players leave it out.
  if (extension === '11' && triad === '') removedDegrees.push(3);
  return [
    ...intervals.filter((interval) => !removedDegrees.includes(Interval.num(interval))),
    ...effects.flatMap(([, addedIntervals]): string[] => addedIntervals),
  ];
}

const tonesByQuality = new Map<ChordQuality, readonly ChordTone[]>();

/** The tones of `quality`, ordered by degree, with no pitch class twice. */
export function getQualityTones(quality: ChordQuality): readonly ChordTone[] {
  const cachedTones = tonesByQuality.get(quality);
  if (cachedTones) return cachedTones;
  const parts = splitQuality(quality);
  if (!parts) throw new RangeError(`quality "${quality}" is not a chord quality`);
  const tones = listIntervals(parts)
    .map((interval) => ({
      degree: Interval.num(interval),
      semitones: Interval.get(interval).chroma,
    }))
    .sort((first, second) => first.degree - second.degree)
    .filter(
      (tone, index, all) => all.findIndex((other) => other.semitones === tone.semitones) === index,
    );
  tonesByQuality.set(quality, tones);
  return tones;
}
