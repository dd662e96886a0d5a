import { C_MAJOR } from '../../music/key';
import { parseBarText } from '../../song/barText';
import { createSong } from '../../song/createSong';
import type { SectionType, Song } from '../../song/song';
import type { Style } from '../../song/style';

/** Four bars each, in C, for hearing how a pattern follows chords. */
export const PROGRESSIONS = {
  C: ['C', 'C', 'C', 'C'],
  Pop: ['C', 'G', 'Am', 'F'],
  Folk: ['C', 'F', 'C', 'G'],
  Minor: ['Am', 'F', 'Dm', 'E7'],
  Jazz: ['Dm7', 'G7', 'Cmaj7', 'A7'],
  Blues: ['C7', 'F7', 'C7', 'G7'],
  Moving: ['C G/B', 'Am C/G', 'F Dm', 'Gsus4 G'],
} as const;

export type ProgressionName = keyof typeof PROGRESSIONS;

const PROGRESSION_BAR_COUNT = 4;

export interface PreviewForm {
  barCount: number;
  /** The first bar in which the pattern plays. A fill or an ending closes its section. */
  patternStartBar: number;
}

/** The shortest loop in which the progression and the pattern end together. */
export function getPreviewForm(sectionType: SectionType, patternBarCount: number): PreviewForm {
  if (sectionType === 'fill' || sectionType === 'ending') {
    const barCount = Math.ceil(patternBarCount / PROGRESSION_BAR_COUNT) * PROGRESSION_BAR_COUNT;
    return { barCount, patternStartBar: barCount - patternBarCount };
  }
  let barCount = PROGRESSION_BAR_COUNT;
  while (barCount % patternBarCount !== 0) barCount += PROGRESSION_BAR_COUNT;
  return { barCount, patternStartBar: 0 };
}

/** One section of `sectionType` over the progression, in the style's tempo and time signature. */
export function createPatternSong(
  { id: styleId, name: title, tempo, timeSig }: Style,
  sectionType: SectionType,
  progression: ProgressionName,
  barCount: number,
): Song {
  const bars = Array.from({ length: barCount }, (_, barIndex) => {
    const text = PROGRESSIONS[progression][barIndex % PROGRESSION_BAR_COUNT] ?? '';
    const result = parseBarText(text, C_MAJOR, timeSig);
    if ('error' in result) throw new RangeError(`progression ${progression}: ${result.error}`);
    return result.chords;
  });
  let idCount = 0;
  return createSong(
    { title, styleId, key: C_MAJOR, tempo, timeSig, sections: [{ type: sectionType, bars }] },
    () => `pattern-preview-${idCount++}`,
    new Date(0).toISOString(),
  );
}
