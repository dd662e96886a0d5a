import { getMeter } from '../../music/timeSignature';
import { SECTION_TYPES, type SectionType } from '../song';
import type { PART_NAMES, Pattern, PatternNote, Style, StylePart } from '../style';
import { MAX_STYLE_NAME_LENGTH, MAX_STYLE_NOTE_COUNT, MAX_STYLE_PART_COUNT } from '../styleLimits';
import { refuseEdit, requireName } from './songEdit';
import { DEFAULT_MIX_LEVELS } from './trackEdits';

/** A pure edit. It throws `EditRefusedError` if it cannot be made. */
export type StyleEdit = (style: Style) => Style;

export type PartName = (typeof PART_NAMES)[number];

export type PartFields = Partial<Omit<StylePart, 'part' | 'patterns'>>;

export interface PatternAddress {
  partName: string;
  sectionType: SectionType;
}

const NEW_PATTERN: Pattern = { barCount: 2, notes: [] };

const NEW_PARTS: Record<PartName, Pick<StylePart, 'instrument' | 'followMode' | 'voicing'>> = {
  Drums: { instrument: 0, followMode: 'drum', voicing: 'line' },
  Percussion: { instrument: 0, followMode: 'drum', voicing: 'line' },
  Bass: { instrument: 33, followMode: 'bass', voicing: 'line' },
  Guitar: { instrument: 25, followMode: 'chord', voicing: 'guitar' },
  Piano: { instrument: 0, followMode: 'chord', voicing: 'close' },
  Organ: { instrument: 16, followMode: 'chord', voicing: 'close' },
  Strings: { instrument: 48, followMode: 'chord', voicing: 'close' },
  Synth: { instrument: 89, followMode: 'chord', voicing: 'close' },
  Horns: { instrument: 61, followMode: 'chord', voicing: 'close' },
  Lead: { instrument: 65, followMode: 'chord', voicing: 'line' },
};

/** A user style that plays as `source` does, named `My <name>`, numbered if that name is taken. */
export function copyStyle(source: Style, id: string, usedNames: readonly string[]): Style {
  const baseName = source.isUser ? source.name.replace(/ \d+$/, '') : `My ${source.name}`;
  let name = baseName.slice(0, MAX_STYLE_NAME_LENGTH).trim();
  for (let number = 2; usedNames.includes(name); number++) {
    const suffix = ` ${number}`;
    name = baseName.slice(0, MAX_STYLE_NAME_LENGTH - suffix.length).trim() + suffix;
  }
  const baseStyleId = source.isUser ? source.baseStyleId : source.id;
  return { ...source, id, name, baseStyleId, isUser: true, isPro: true };
}

export function renameStyle(name: string): StyleEdit {
  return (style) => ({ ...style, name: requireName(name, MAX_STYLE_NAME_LENGTH, 'style name') });
}

export function setStyleFeel(
  fields: Partial<Pick<Style, 'tempo' | 'swingRatio' | 'swingUnit' | 'timingJitterMs'>>,
): StyleEdit {
  return (style) => ({ ...style, ...fields });
}

function editPart(partName: string, edit: (part: StylePart) => StylePart): StyleEdit {
  return (style) => ({
    ...style,
    parts: style.parts.map((part) => (part.part === partName ? edit(part) : part)),
  });
}

/** Kits and pitched instruments are numbered apart, so a part that changes kind gets program 0. */
export function updatePart(partName: string, fields: PartFields): StyleEdit {
  return editPart(partName, (part) => {
    const updatedPart = { ...part, ...fields };
    const changesKind = (part.followMode === 'drum') !== (updatedPart.followMode === 'drum');
    return changesKind ? { ...updatedPart, instrument: fields.instrument ?? 0 } : updatedPart;
  });
}

/** Appends a silent part, numbered if the style has one of that name. */
export function addPart(baseName: PartName): StyleEdit {
  return (style) => {
    if (style.parts.length >= MAX_STYLE_PART_COUNT) {
      refuseEdit(`A style holds ${MAX_STYLE_PART_COUNT} parts. Remove one to add another.`);
    }
    const usedNames = style.parts.map(({ part }) => part);
    let part: string = baseName;
    for (let number = 2; usedNames.includes(part); number++) part = `${baseName} ${number}`;
    const oneBar = { ...NEW_PATTERN, barCount: 1 };
    const patterns = {
      intro: NEW_PATTERN,
      verse: NEW_PATTERN,
      chorus: NEW_PATTERN,
      fill: oneBar,
      ending: oneBar,
    };
    const newPart = { part, ...DEFAULT_MIX_LEVELS, ...NEW_PARTS[baseName], patterns };
    return { ...style, parts: [...style.parts, newPart] };
  };
}

export function removePart(partName: string): StyleEdit {
  return (style) => {
    if (style.parts.length === 1) refuseEdit('A style needs at least one part.');
    return { ...style, parts: style.parts.filter(({ part }) => part !== partName) };
  };
}

function countStyleNotes({ parts }: Style): number {
  return parts
    .flatMap(({ patterns }) => SECTION_TYPES.map((type) => patterns[type].notes.length))
    .reduce((total, noteCount) => total + noteCount, 0);
}

function editPattern(
  { partName, sectionType }: PatternAddress,
  edit: (pattern: Pattern, part: StylePart, barTicks: number) => Pattern,
): StyleEdit {
  return (style) => {
    const { barTicks } = getMeter(style.timeSig);
    const editedStyle = editPart(partName, (part) => ({
      ...part,
      patterns: {
        ...part.patterns,
        [sectionType]: edit(part.patterns[sectionType], part, barTicks),
      },
    }))(style);
    if (countStyleNotes(editedStyle) > MAX_STYLE_NOTE_COUNT) {
      refuseEdit(`A style holds ${MAX_STYLE_NOTE_COUNT.toLocaleString('en-US')} notes.`);
    }
    return editedStyle;
  };
}

export function setPatternNotes(address: PatternAddress, notes: readonly PatternNote[]): StyleEdit {
  const sortedNotes = [...notes].sort(
    (first, second) => first.tick - second.tick || first.pitch - second.pitch,
  );
  return editPattern(address, (pattern) => ({ ...pattern, notes: sortedNotes }));
}

/** A longer pattern repeats its bars, so it sounds as before. A shorter one drops its last bars. */
export function setPatternLength(address: PatternAddress, barCount: number): StyleEdit {
  return editPattern(address, (pattern, _, barTicks) => {
    const repeats = Array.from({ length: Math.ceil(barCount / pattern.barCount) }, (_, index) =>
      pattern.notes.map((note) => ({
        ...note,
        tick: note.tick + index * pattern.barCount * barTicks,
      })),
    );
    return { barCount, notes: repeats.flat().filter(({ tick }) => tick < barCount * barTicks) };
  });
}

/** Replaces the same part's pattern for `targetType`. */
export function copyPattern(
  { partName, sectionType }: PatternAddress,
  targetType: SectionType,
): StyleEdit {
  return editPattern(
    { partName, sectionType: targetType },
    (_, { patterns }) => patterns[sectionType],
  );
}
