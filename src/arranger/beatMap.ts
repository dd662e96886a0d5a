/** By the pattern's and then the song's beats in a bar: the pattern's beat for each song beat. */
const BEAT_MAPS: Record<number, Record<number, readonly number[]>> = {
  2: { 3: [0, 1, 1], 4: [0, 1, 1, 1], 5: [0, 1, 1, 0, 1] },
  3: { 2: [0, 2], 4: [0, 1, 0, 2], 5: [0, 1, 2, 0, 2] },
  4: { 2: [0, 1], 3: [0, 1, 3], 5: [0, 1, 3, 2, 3] },
  5: { 2: [0, 4], 3: [0, 1, 2], 4: [0, 1, 3, 4] },
};

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** For each beat of one song bar, the beat of pattern bar `barIndex` that it plays. */
export function mapBarBeats(barIndex: number, patternBeats: number, songBeats: number): number[] {
  const beats = BEAT_MAPS[patternBeats]?.[songBeats] ?? listIndexes(songBeats);
  return beats.map((beat) => barIndex * patternBeats + beat);
}

/**
 * For each beat of the song bars that `barCount` pattern bars become, the pattern's beat that it
 * plays. Between two and four beats, bars are joined or halved and no beat is lost.
 */
export function mapPatternBeats(
  barCount: number,
  patternBeats: number,
  songBeats: number,
): number[] {
  if (patternBeats % 2 === 1 || songBeats % 2 === 1) {
    return listIndexes(barCount).flatMap((index) => mapBarBeats(index, patternBeats, songBeats));
  }
  const beatCount = barCount * patternBeats;
  return listIndexes(Math.ceil(beatCount / songBeats) * songBeats).map((beat) => beat % beatCount);
}
