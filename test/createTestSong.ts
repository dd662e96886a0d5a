import { parseKeyName } from '../src/music/key';
import type { TimeSignature } from '../src/music/timeSignature';
import { formatBarText, parseBarText } from '../src/song/barText';
import { createSong } from '../src/song/createSong';
import { getSongKey, listSections, type SectionType, type Song } from '../src/song/song';

export const TEST_TIMESTAMP = '2027-01-01T12:00:00.000Z';

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `id${idCount}`;
}

interface TestSection {
  type?: SectionType;
  label?: string;
  repeatCount?: number;
  /** Bar strings separated by bar lines: `C | Am | F G`. */
  bars: string;
}

interface TestSongOptions {
  title?: string;
  styleId?: string;
  key?: string;
  tempo?: number;
  timeSig?: TimeSignature;
}

/** `form` is one verse (`'C | Am'`) or a list of sections. */
export function createTestSong(form: string | TestSection[], options: TestSongOptions = {}): Song {
  const { title = 'Test Song', styleId = 'campfire-pop', tempo = 120, timeSig = '4/4' } = options;
  const { tonic, mode } = parseKeyName(options.key ?? 'C')!;
  const key = { ...tonic, mode: mode ?? 'major' };
  const parseBar = (text: string) => {
    const result = parseBarText(text, key, timeSig);
    if ('error' in result) throw new Error(`bar "${text}": ${result.error}`);
    return result.chords;
  };
  const sections = (typeof form === 'string' ? [{ bars: form }] : form).map((section) => ({
    type: 'verse' as const,
    ...section,
    bars: section.bars.split('|').map(parseBar),
  }));
  return createSong(
    { title, styleId, key, tempo, timeSig, sections },
    createTestId,
    TEST_TIMESTAMP,
  );
}

/** The chart as text, with `||` between sections: `C | Am || F G`. */
export function formatChart(song: Song): string {
  const formatBar = (barId: string) =>
    formatBarText(song.bars[barId]!.chords, getSongKey(song), song.timeSig);
  return listSections(song)
    .map((section) => section.barIds.map(formatBar).join(' | '))
    .join(' || ');
}
