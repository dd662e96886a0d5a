import { formatKeyName } from '../../music/key';
import { formatBarText } from '../../song/barText';
import { listSongNotes } from '../../song/recordedNotes';
import { getRecord, getSongKey, listSections, SECTION_TYPES, type Song } from '../../song/song';
import type { Pattern, PatternNote, Style, StylePart } from '../../song/style';
import { getTimeline } from '../../song/timeline';
import { findPartName, getStyleTrackId } from '../../song/tracks';
import type { Task } from '../task';

export const FORMAT_VERSION = 1;

const INDENT = '  ';

/** Bars of a track written between two yields. */
const STEP_BAR_COUNT = 16;

type Scalars = Record<string, string | number | boolean | null | undefined>;

/** Members as `"name": value`, without those that are `null` or `undefined`. */
function formatScalars(scalars: Scalars): string[] {
  return Object.entries(scalars)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `"${name}": ${JSON.stringify(value)}`);
}

/** One item a line, for a container whose closing bracket is indented `depth` times. */
function formatBlock(brackets: '[]' | '{}', items: readonly string[], depth: number): string {
  if (items.length === 0) return brackets;
  const indent = INDENT.repeat(depth);
  const lines = items.map((item) => `${indent}${INDENT}${item}`).join(',\n');
  return `${brackets[0]}\n${lines}\n${indent}${brackets[1]}`;
}

function formatInlineObject(members: readonly string[]): string {
  return `{ ${members.join(', ')} }`;
}

function formatNote(note: PatternNote): string {
  const { tick, duration, pitch, velocity, role, variation, isOptional, isLate } = note;
  const numbers = `${tick},${duration},${pitch},${velocity}`;
  if (!role && !variation && !isOptional && !isLate) return `[${numbers}]`;
  const marks = [role, variation, isOptional && 'optional', isLate && 'late'].filter(Boolean);
  return `[${numbers},"${marks.join(' ')}"]`;
}

/** Notes are not indented: indented, the largest song would exceed the import size limit. */
function formatNoteList(lines: readonly string[], depth: number): string {
  if (lines.length === 0) return '"notes": []';
  return `"notes": [\n${lines.join(',\n')}\n${INDENT.repeat(depth)}]`;
}

function formatPattern({ barCount, notes }: Pattern): string {
  return formatInlineObject([
    ...formatScalars({ barCount }),
    formatNoteList(notes.map(formatNote), 5),
  ]);
}

function formatStylePart(stylePart: StylePart): string {
  const { part, followMode, voicing, instrument, volume, pan, reverb, chorus } = stylePart;
  const { delayMs, spreadMs, isRootless, restsOnChanges } = stylePart;
  const patterns = SECTION_TYPES.map(
    (type) => `"${type}": ${formatPattern(stylePart.patterns[type])}`,
  );
  const members = [
    ...formatScalars({ part, followMode, voicing, instrument, volume, pan, reverb, chorus }),
    ...formatScalars({ delayMs, spreadMs, isRootless, restsOnChanges }),
    `"patterns": ${formatBlock('{}', patterns, 4)}`,
  ];
  return formatBlock('{}', members, 3);
}

/** The style's definition without its id, so that equal styles give equal text. */
export function formatUserStyle(style: Style): string {
  const { name, genre, baseStyleId, timeSig, tempo, swingRatio, swingUnit, timingJitterMs } = style;
  const scalars = formatScalars({
    name,
    genre,
    baseStyleId,
    timeSig,
    tempo,
    swingRatio,
    swingUnit,
    timingJitterMs,
  });
  return formatBlock(
    '{}',
    [...scalars, `"parts": ${formatBlock('[]', style.parts.map(formatStylePart), 2)}`],
    1,
  );
}

function getMuteAndSolo(song: Song, trackId: string): Scalars {
  return {
    mute: song.mutedTrackIds.includes(trackId) || undefined,
    solo: song.soloedTrackIds.includes(trackId) || undefined,
  };
}

function formatStyleTracks(song: Song): string[] {
  const switchedParts = [...song.mutedTrackIds, ...song.soloedTrackIds].flatMap(
    (trackId) => findPartName(trackId) ?? [],
  );
  return Array.from(new Set([...Object.keys(song.partSettings), ...switchedParts]), (part) =>
    formatInlineObject(
      formatScalars({
        kind: 'style',
        part,
        ...song.partSettings[part],
        ...getMuteAndSolo(song, getStyleTrackId(part)),
      }),
    ),
  );
}

function* formatRecordedTrack(song: Song, trackId: string): Task<string> {
  const lines: string[] = [];
  for (let startBar = 0; startBar < getTimeline(song).barCount; startBar += STEP_BAR_COUNT) {
    const notes = listSongNotes(song, trackId, { startBar, endBar: startBar + STEP_BAR_COUNT });
    if (notes.length > 0) lines.push(notes.map(formatNote).join(',\n'));
    yield;
  }
  const { part, instrument, isDrumKit, volume, pan, reverb, chorus } = getRecord(
    song.tracks,
    trackId,
  );
  const settings = { part, instrument, isDrumKit, volume, pan, reverb, chorus };
  const scalars = formatScalars({
    kind: 'recorded',
    ...settings,
    ...getMuteAndSolo(song, trackId),
  });
  return formatBlock('{}', [...scalars, formatNoteList(lines, 3)], 2);
}

/** `userStyle` is the style that `song.styleId` names, when that is a user style. */
export function* writeSongJson(song: Song, userStyle: Style | null): Task<string> {
  const { title, mode, tempo, timeSig } = song;
  const key = getSongKey(song);
  const sections: string[] = [];
  for (const { type, label, repeatCount, barIds } of listSections(song)) {
    const bars = barIds.map(
      (barId) => `"${formatBarText(getRecord(song.bars, barId).chords, key, timeSig)}"`,
    );
    const scalars = formatScalars({
      type,
      label,
      repeatCount: repeatCount > 1 ? repeatCount : null,
    });
    sections.push(formatInlineObject([...scalars, `"bars": [${bars.join(', ')}]`]));
    yield;
  }
  const tracks = formatStyleTracks(song);
  for (const trackId of song.trackOrder) {
    tracks.push(yield* formatRecordedTrack(song, trackId));
  }
  const styleId = userStyle ? null : song.styleId;
  const members = [
    ...formatScalars({
      formatVersion: FORMAT_VERSION,
      title,
      styleId,
      key: formatKeyName(key),
      mode,
      tempo,
      timeSig,
    }),
    `"sections": ${formatBlock('[]', sections, 1)}`,
    `"tracks": ${formatBlock('[]', tracks, 1)}`,
    ...(userStyle ? [`"style": ${formatUserStyle(userStyle)}`] : []),
  ];
  return `${formatBlock('{}', members, 0)}\n`;
}
