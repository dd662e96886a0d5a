import { rebaseChord } from '../music/chord';
import { C_MAJOR, type Key, type Mode } from '../music/key';
import type { TimeSignature } from '../music/timeSignature';
import type { PitchClass } from '../music/units';
import { createSong, type SectionOutline } from '../song/createSong';
import { formatCount } from '../song/formatCount';
import { MAX_BAR_COUNT, MAX_SECTION_COUNT, MAX_TITLE_LENGTH } from '../song/limits';
import type { Song } from '../song/song';
import type { Style, StyleSummary } from '../song/style';
import { quoteText, truncateText, type ProblemLog } from './importProblems';
import { inferKey } from './inferKey';
import { findStyleByName } from './songValues';
import { getDefaultStyle } from './style/builtInStyles';

export const DEFAULT_TIME_SIGNATURE: TimeSignature = '4/4';

const DEFAULT_TITLE = 'Imported song';

/** Saving an imported song gives it its own id and dates. */
const UNSAVED_TIMESTAMP = new Date(0).toISOString();

/** What a file says. Whatever it leaves out takes its default in `assembleSong`. */
export interface SongDraft {
  title?: string;
  styleName?: { text: string; line: number };
  userStyle?: Style;
  /** `letter` is missing when the file gives the key as a number. */
  tonic?: { pitchClass: PitchClass; letter?: number };
  mode?: Mode;
  tempo?: number;
  timeSig?: TimeSignature;
  /** With chords relative to C, since the key may be unknown until all are read. */
  sections: SectionOutline[];
}

export interface ImportedSong {
  song: Song;
  /** The user style that `song.styleId` names, when the file carries one. */
  userStyle: Style | null;
}

function chooseStyle(draft: SongDraft, timeSig: TimeSignature, problems: ProblemLog): StyleSummary {
  const { styleName, userStyle } = draft;
  if (userStyle) return userStyle;
  if (!styleName) return getDefaultStyle(timeSig);
  const style = findStyleByName(styleName.text);
  if (!style) {
    const defaultStyle = getDefaultStyle(timeSig);
    problems.addWarning(
      styleName.line,
      `${quoteText(styleName.text)} is not one of Barline's styles, so the song uses ${defaultStyle.name}.`,
    );
    return defaultStyle;
  }
  if (!draft.timeSig && style.timeSig !== timeSig) {
    problems.addWarning(
      styleName.line,
      `${style.name} is written in ${style.timeSig}, but no time signature is given, so the song is in ${timeSig}.`,
    );
  }
  return style;
}

function chooseKey({ tonic, mode, sections }: SongDraft): Key {
  if (tonic?.letter !== undefined && mode)
    return { pitchClass: tonic.pitchClass, letter: tonic.letter, mode };
  const chords = sections
    .flatMap((section) => section.bars.flat())
    .flatMap(({ chord }) => chord ?? []);
  return inferKey(chords, { pitchClass: tonic?.pitchClass, mode });
}

function getFileTitle(fileName: string | null): string {
  const stem = fileName?.replace(/\.[a-z0-9]{1,8}$/i, '').trim() ?? '';
  return truncateText(stem, MAX_TITLE_LENGTH) || DEFAULT_TITLE;
}

/** Readers call this before they parse any chord, so that an oversized song is refused at once. */
export function checkSongSize(
  size: { sectionCount: number; playedBarCount: number },
  line: number | null,
  problems: ProblemLog,
): void {
  const subject = line === null ? 'The song' : 'the song';
  if (size.sectionCount > MAX_SECTION_COUNT) {
    problems.abortImport(
      line,
      `${subject} has ${formatCount(size.sectionCount)} sections, but a song holds at most ${MAX_SECTION_COUNT}.`,
    );
  }
  if (size.playedBarCount > MAX_BAR_COUNT) {
    problems.abortImport(
      line,
      `${subject} has more than ${formatCount(MAX_BAR_COUNT)} bars with its repeats, which is the most that a song holds.`,
    );
  }
}

/** Applies the defaults and builds the song, with ids that are unique within it. */
export function assembleSong(
  draft: SongDraft,
  fileName: string | null,
  problems: ProblemLog,
): Song {
  const timeSig = draft.timeSig ?? DEFAULT_TIME_SIGNATURE;
  const style = chooseStyle(draft, timeSig, problems);
  const key = chooseKey(draft);
  const sections = draft.sections.map((section) => ({
    ...section,
    bars: section.bars.map((slots) =>
      slots.map(({ beat, chord }) => ({ beat, chord: chord && rebaseChord(chord, C_MAJOR, key) })),
    ),
  }));

  let idCount = 0;
  const title = draft.title ?? getFileTitle(fileName);
  const outline = {
    title,
    styleId: style.id,
    key,
    tempo: draft.tempo ?? style.tempo,
    timeSig,
    sections,
  };
  return createSong(outline, () => `imported-${idCount++}`, UNSAVED_TIMESTAMP);
}
