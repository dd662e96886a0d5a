import type { TimeSignature } from '../../music/timeSignature';
import type { SectionOutline } from '../../song/createSong';
import { formatCount } from '../../song/formatCount';
import {
  MAX_BARS_PER_SECTION,
  MAX_LABEL_LENGTH,
  MAX_REPEAT_COUNT,
  MAX_TITLE_LENGTH,
} from '../../song/limits';
import {
  assembleSong,
  checkSongSize,
  DEFAULT_TIME_SIGNATURE,
  type ImportedSong,
  type SongDraft,
} from '../assembleSong';
import { createBarReader } from '../createBarReader';
import type { ProblemLog } from '../importProblems';
import {
  KEY_REQUIREMENT,
  parseKey,
  parseSectionName,
  parseTimeSignature,
  TIME_SIGNATURE_REQUIREMENT,
} from '../songValues';
import {
  createField,
  readInteger,
  readKeyword,
  readList,
  readObject,
  readParsed,
  readTempo,
  readText,
  rejectField,
  requireFields,
  toNumber,
  type JsonField,
  type JsonFields,
} from './jsonFields';
import { parseJsonTree } from './parseJsonTree';
import { readTracks } from './readTracks';
import { readUserStyle } from './readUserStyle';
import { FORMAT_VERSION } from './writeSongJson';

// prettier-ignore
const SONG_FIELD_NAMES = [
  'formatVersion', 'title', 'styleId', 'style', 'key', 'mode', 'tempo', 'timeSig', 'sections', 'tracks',
] as const;

const SECTION_FIELD_NAMES = ['type', 'label', 'repeatCount', 'bars'] as const;

const MAX_STYLE_ID_LENGTH = 100;
const MAX_BAR_TEXT_LENGTH = 1000;

type SongFields = JsonFields<(typeof SONG_FIELD_NAMES)[number]>;

function checkFormatVersion(field: JsonField | undefined): void {
  if (field && toNumber(field.value) > FORMAT_VERSION) {
    field.problems.abortImport(
      field.line,
      `formatVersion is ${toNumber(field.value)}, which this version of Barline cannot read. Please update the app.`,
    );
  }
  readParsed(field, (text) => toNumber(text) === FORMAT_VERSION || null, String(FORMAT_VERSION));
}

function readKey({
  key: keyField,
  mode: modeField,
}: SongFields): Pick<SongDraft, 'tonic' | 'mode'> {
  const mode = readKeyword(modeField, ['major', 'minor'] as const);
  if (keyField && !Number.isNaN(toNumber(keyField.value))) {
    const pitchClass = readInteger(keyField, 0, 11);
    return { tonic: pitchClass === undefined ? undefined : { pitchClass }, mode };
  }
  const key = readParsed(keyField, parseKey, `${KEY_REQUIREMENT}, or a number from 0 to 11`);
  if (modeField && mode === 'major' && key?.mode === 'minor') {
    rejectField(modeField, 'key names a minor key');
  }
  return { tonic: key, mode: mode ?? key?.mode };
}

function readBarFields(section: JsonField, field: JsonField | undefined): JsonField[] {
  const nodes = readList(field);
  if (!field || !nodes) return [];
  if (nodes.length === 0 || nodes.length > MAX_BARS_PER_SECTION) {
    field.problems.addError(
      field.line,
      `${section.name} has ${formatCount(nodes.length)} bars, but it must have from 1 to ${MAX_BARS_PER_SECTION}.`,
    );
  }
  return nodes
    .slice(0, 2 * MAX_BARS_PER_SECTION)
    .map((node, index) => createField(field, node, `bar ${index + 1} of ${section.name}`));
}

function readSections(field: JsonField | undefined, timeSig: TimeSignature): SectionOutline[] {
  const nodes = readList(field);
  if (!field || !nodes) return [];
  if (nodes.length === 0) rejectField(field, 'a song needs at least one section');
  const readBar = createBarReader(timeSig, field.problems);
  const size = { sectionCount: nodes.length, playedBarCount: 0 };
  checkSongSize(size, field.line, field.problems);

  return nodes.flatMap((node, index) => {
    const section = createField(field, node, `section ${index + 1}`);
    const fields = readObject(section, SECTION_FIELD_NAMES);
    if (!fields) return [];
    requireFields(section, fields, ['bars']);
    const { type, label } = parseSectionName(readText(fields.type, 0, MAX_LABEL_LENGTH) || 'verse');
    const repeatCount = readInteger(fields.repeatCount, 1, MAX_REPEAT_COUNT) ?? 1;
    const barFields = readBarFields(section, fields.bars);
    size.playedBarCount += barFields.length * repeatCount;
    checkSongSize(size, section.line, field.problems);
    return {
      type,
      label: readText(fields.label, 0, MAX_LABEL_LENGTH) || label,
      repeatCount,
      bars: barFields.map((bar) => readBar(readText(bar, 0, MAX_BAR_TEXT_LENGTH) ?? '', bar)),
    };
  });
}

export function readSongJson(
  text: string,
  fileName: string | null,
  problems: ProblemLog,
): ImportedSong | null {
  const root: JsonField = { ...parseJsonTree(text, problems), name: 'the song', problems };
  const fields = readObject(root, SONG_FIELD_NAMES, '');
  if (!fields) return null;
  checkFormatVersion(fields.formatVersion);
  requireFields(root, fields, ['sections']);

  // A hand-written `"style": "Bossa Nova"` can only mean the style's name.
  const hasStyleText = !fields.styleId && typeof fields.style?.value === 'string';
  const styleIdField = hasStyleText ? fields.style : fields.styleId;
  const styleId = readText(styleIdField, 0, MAX_STYLE_ID_LENGTH);
  const tempo = readTempo(fields.tempo);
  const timeSig = readParsed(fields.timeSig, parseTimeSignature, TIME_SIGNATURE_REQUIREMENT);
  const draft: SongDraft = {
    title: readText(fields.title, 1, MAX_TITLE_LENGTH),
    styleName: styleIdField && styleId ? { text: styleId, line: styleIdField.line } : undefined,
    userStyle: fields.style && !hasStyleText ? readUserStyle(fields.style) : undefined,
    ...readKey(fields),
    tempo,
    timeSig,
    sections: readSections(fields.sections, timeSig ?? DEFAULT_TIME_SIGNATURE),
  };
  const song = assembleSong(draft, fileName, problems);
  return { song: readTracks(fields.tracks, song), userStyle: draft.userStyle ?? null };
}
