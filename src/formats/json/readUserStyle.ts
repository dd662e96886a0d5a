import { getMeter, type TimeSignature } from '../../music/timeSignature';
import { DEFAULT_MIX_LEVELS } from '../../song/edits/trackEdits';
import { formatCount } from '../../song/formatCount';
import { MIN_TEMPO } from '../../song/limits';
import { SECTION_TYPES } from '../../song/song';
import {
  FOLLOW_MODES,
  GENRES,
  MAX_PATTERN_BAR_COUNT,
  NOTE_ROLES,
  NOTE_VARIATIONS,
  VOICINGS,
  type Pattern,
  type PatternNote,
  type Style,
  type StylePart,
} from '../../song/style';
import {
  MAX_CHORD_SPREAD_MS,
  MAX_PART_DELAY_MS,
  MAX_STYLE_NAME_LENGTH,
  MAX_STYLE_NOTE_COUNT,
  MAX_STYLE_PART_COUNT,
  MAX_SWING_RATIO,
  MAX_TIMING_JITTER_MS,
  MIN_SWING_RATIO,
} from '../../song/styleLimits';
import { DEFAULT_TIME_SIGNATURE } from '../assembleSong';
import { findStyleByName, parseTimeSignature, TIME_SIGNATURE_REQUIREMENT } from '../songValues';
import {
  createField,
  readBoolean,
  readInteger,
  readKeyword,
  readList,
  readNumber,
  readObject,
  readParsed,
  readTempo,
  readText,
  rejectField,
  requireFields,
  type JsonField,
} from './jsonFields';
import {
  createNoteReader,
  parsePartName,
  PART_NAME_REQUIREMENT,
  readSettings,
  SETTING_NAMES,
} from './trackFields';

// prettier-ignore
const STYLE_FIELD_NAMES = [
  'name', 'genre', 'baseStyleId', 'timeSig', 'tempo', 'swingRatio', 'swingUnit', 'timingJitterMs', 'parts',
] as const;

const PART_FIELD_NAMES = [
  'part',
  'followMode',
  'voicing',
  'delayMs',
  'spreadMs',
  'isRootless',
  'restsOnChanges',
  'patterns',
  ...SETTING_NAMES,
] as const;

type NoteMarks = Omit<PatternNote, 'tick' | 'duration' | 'pitch' | 'velocity'>;

/** The words that a pattern note's fifth item can hold, as in `"push optional"`. */
const NOTE_MARKS = new Map<string, NoteMarks>([
  ...NOTE_ROLES.map((role) => [role, { role }] as const),
  ...NOTE_VARIATIONS.map((variation) => [variation, { variation }] as const),
  ['optional', { isOptional: true }],
  ['late', { isLate: true }],
]);

const NOTE_MARKS_REQUIREMENT = `words out of ${Array.from(NOTE_MARKS.keys()).join(', ')}`;

/** Saving an imported style gives it its own id. */
const UNSAVED_STYLE_ID = 'imported-style';

interface StyleContext {
  timeSig: TimeSignature;
  noteCount: number;
  partNames: Set<string>;
}

function parseNoteMarks(text: string): NoteMarks | null {
  const marks = text
    .toLowerCase()
    .split(/\s+/, NOTE_MARKS.size)
    .map((word) => NOTE_MARKS.get(word));
  return marks.includes(undefined)
    ? null
    : marks.reduce<NoteMarks>((all, mark) => ({ ...all, ...mark }), {});
}

function readPattern(field: JsonField | undefined, context: StyleContext): Pattern {
  const fields = field && readObject(field, ['barCount', 'notes'] as const);
  if (!field || !fields) return { barCount: 1, notes: [] };
  const barCount = readInteger(fields.barCount, 1, MAX_PATTERN_BAR_COUNT) ?? 1;
  const nodes = readList(fields.notes) ?? [];
  context.noteCount += nodes.length;
  if (context.noteCount > MAX_STYLE_NOTE_COUNT) {
    field.problems.abortImport(
      field.line,
      `style has more than ${formatCount(MAX_STYLE_NOTE_COUNT)} notes, which is the most that a style holds.`,
    );
  }
  const endTick = barCount * getMeter(context.timeSig).barTicks;
  const readNote = createNoteReader(field, { ownerName: field.name, endTick, allowsMarks: true });
  const notes = nodes.map((node, index) => {
    const note = readNote(node, index);
    const marksNode = Array.isArray(node.value) ? node.value[4] : undefined;
    if (!marksNode) return note;
    const marksField = createField(
      field,
      marksNode,
      `item 5 of note ${index + 1} of ${field.name}`,
    );
    return { ...note, ...readParsed(marksField, parseNoteMarks, NOTE_MARKS_REQUIREMENT) };
  });
  return { barCount, notes };
}

function readPart(field: JsonField, context: StyleContext): StylePart[] {
  const fields = readObject(field, PART_FIELD_NAMES);
  if (!fields) return [];
  requireFields(field, fields, ['part', 'followMode', 'patterns']);
  const part = readParsed(fields.part, parsePartName, PART_NAME_REQUIREMENT) ?? '';
  if (fields.part && part && context.partNames.has(part)) {
    rejectField(fields.part, 'an earlier part has that name');
  }
  context.partNames.add(part);
  const patterns =
    fields.patterns && readObject(fields.patterns, SECTION_TYPES, ` pattern of ${field.name}`);
  return [
    {
      part,
      instrument: 0,
      ...DEFAULT_MIX_LEVELS,
      ...readSettings(fields),
      followMode: readKeyword(fields.followMode, FOLLOW_MODES) ?? 'chord',
      voicing: readKeyword(fields.voicing, VOICINGS) ?? 'close',
      delayMs: readNumber(fields.delayMs, 0, MAX_PART_DELAY_MS),
      spreadMs: readNumber(fields.spreadMs, 0, MAX_CHORD_SPREAD_MS),
      isRootless: readBoolean(fields.isRootless),
      restsOnChanges: readBoolean(fields.restsOnChanges),
      patterns: {
        intro: readPattern(patterns?.intro, context),
        verse: readPattern(patterns?.verse, context),
        chorus: readPattern(patterns?.chorus, context),
        fill: readPattern(patterns?.fill, context),
        ending: readPattern(patterns?.ending, context),
      },
    },
  ];
}

function readParts(field: JsonField | undefined, timeSig: TimeSignature): StylePart[] {
  const nodes = readList(field);
  if (!field || !nodes) return [];
  if (nodes.length === 0 || nodes.length > MAX_STYLE_PART_COUNT) {
    return (
      rejectField(
        field,
        `a style has from 1 to ${MAX_STYLE_PART_COUNT} parts, not ${nodes.length}`,
      ) ?? []
    );
  }
  const context = { timeSig, noteCount: 0, partNames: new Set<string>() };
  return nodes.flatMap((node, index) =>
    readPart(createField(field, node, `style part ${index + 1}`), context),
  );
}

export function readUserStyle(field: JsonField): Style | undefined {
  const fields = readObject(field, STYLE_FIELD_NAMES);
  if (!fields) return undefined;
  requireFields(field, fields, ['name', 'genre', 'timeSig', 'tempo', 'parts']);
  const timeSig =
    readParsed(fields.timeSig, parseTimeSignature, TIME_SIGNATURE_REQUIREMENT) ??
    DEFAULT_TIME_SIGNATURE;
  const baseStyleId = readText(fields.baseStyleId, 0, Infinity);
  return {
    id: UNSAVED_STYLE_ID,
    name: readText(fields.name, 1, MAX_STYLE_NAME_LENGTH) ?? '',
    genre: readKeyword(fields.genre, GENRES) ?? GENRES[0],
    isPro: true,
    isUser: true,
    baseStyleId: (baseStyleId && findStyleByName(baseStyleId)?.id) || null,
    timeSig,
    tempo: readTempo(fields.tempo) ?? MIN_TEMPO,
    swingRatio: readNumber(fields.swingRatio, MIN_SWING_RATIO, MAX_SWING_RATIO) ?? MIN_SWING_RATIO,
    swingUnit: readKeyword(fields.swingUnit, ['8', '16']) === '16' ? 16 : 8,
    timingJitterMs: readNumber(fields.timingJitterMs, 0, MAX_TIMING_JITTER_MS) ?? 0,
    parts: readParts(fields.parts, timeSig),
  };
}
