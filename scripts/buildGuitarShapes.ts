// Writes the table of guitar shapes. The search is too slow to run on a phone.
import { writeFileSync } from 'node:fs';
import {
  findFingering,
  formatFrets,
  listShapePitches,
  parseFrets,
  STANDARD_TUNING,
  type Frets,
} from '../src/arranger/guitarFingering';
import {
  getChordShapeKey,
  getIntervalShapeKey,
  REQUIRED_TONE_COUNT,
} from '../src/arranger/guitarShapeKeys';
import { hasPitchClass, listTonesByPriority, toPitchClassSet } from '../src/arranger/harmony';
import { BASIC_QUALITIES, FURTHER_QUALITIES } from '../src/music/chordQuality';
import { toPitchClass } from '../src/music/units';

const OUTPUT_PATH = 'src/arranger/guitarShapeTable.json';
const SLASH_QUALITIES = ['maj', 'm', '7', 'm7', 'maj7'];
const PITCH_CLASSES = Array.from({ length: 12 }, (_, index) => index);
const HIGHEST_POSITION = 12;
const HIGHEST_MOVABLE_POSITION = 9;

/** First-position shapes that guitarists know. Each is used for any chord that it spells fully. */
const OPEN_SHAPES = `
  x32010 x32310 x32000 x32210 x32030 x33011 x30013 032010 332010 xx0232 xx0231 xx0212 xx0211 xx0222
  xx0202 xx0201 xx0230 xx0233 xx0213 xx0111 200232 x00232 022100 022000 020100 020000 021100 022120
  022020 022200 020200 020102 020002 xx3210 320003 320001 320002 320000 330013 x20003 x02220 x02210
  x02020 x02010 x02120 x02222 x02212 x02200 x02230 x02030 x02420 002210 x21202 x20202
  022xxx x022xx xx023x xx0131 xx0101 xx3231 xx3213`;

/** Shapes without open strings, at their lowest position: the E and A barres, then compact grips. */
const MOVABLE_SHAPES = `
  133211 133111 131211 131111 133311 131311 x13331 x13321 x13131 x13121 x13231 x13311 x13341 x13141
  x13221 1x221x 2x132x 2x122x x1333x x1212x x1232x x2313x x2122x x2123x x2121x x2132x x3133x x2112x
  1x123x 1x122x x3211x x1x121 133xxx x133xx 2x221x 2x121x
  xx1212 xx1313 xx1242 131113 xx3213`;

interface Target {
  bass: number;
  /** Pitch classes, most important first. */
  tones: number[];
}

function listShapes(text: string): Frets[] {
  return text.trim().split(/\s+/).map(parseFrets);
}

function getPosition(frets: Frets): number {
  return Math.max(...frets.map((fret) => fret ?? 0));
}

const FAMILIAR_SHAPES = [
  ...listShapes(OPEN_SHAPES),
  ...Array.from({ length: HIGHEST_MOVABLE_POSITION }, (_, shift) =>
    listShapes(MOVABLE_SHAPES).map((frets) => frets.map((fret) => fret && fret + shift)),
  ).flat(),
];

/** How many of the target's tones the shape leaves out, or `null` if it does not spell the target. */
function countMissingTones(frets: Frets, { bass, tones }: Target): number | null {
  const pitches = listShapePitches(frets);
  const allowedSet = toPitchClassSet([bass, ...tones]);
  const soundingSet = toPitchClassSet(pitches);
  const [bassPitch = 0] = pitches;
  const isValid =
    pitches.length >= Math.min(4, tones.length + 1) &&
    toPitchClass(bassPitch) === bass &&
    bassPitch === Math.min(...pitches) &&
    (soundingSet & ~allowedSet) === 0 &&
    tones.slice(0, REQUIRED_TONE_COUNT).every((tone) => hasPitchClass(soundingSet, tone)) &&
    findFingering(frets) !== null;
  return isValid ? tones.filter((tone) => !hasPitchClass(soundingSet, tone)).length : null;
}

/** Every combination of muted, open and stopped strings within four frets of `position`. */
function listCandidates({ bass, tones }: Target, position: number): Frets[] {
  const allowedSet = toPitchClassSet([bass, ...tones]);
  return STANDARD_TUNING.reduce<Frets[]>(
    (shapes, openPitch) => {
      const frets = [0, position, position + 1, position + 2, position + 3].filter((fret) =>
        hasPitchClass(allowedSet, openPitch + fret),
      );
      return shapes.flatMap((shape) => [...frets, null].map((fret) => [...shape, fret]));
    },
    [[]],
  );
}

/** Prefers complete chords on adjacent strings, low on the neck, without a stretch. */
function getCost(frets: Frets, missingToneCount: number): number {
  const stops = frets.filter((fret): fret is number => Boolean(fret));
  const position = getPosition(frets);
  const innerMutedCount =
    formatFrets(frets)
      .replace(/^x+|x+$/g, '')
      .split('x').length - 1;
  const mixesOpenAndHigh = frets.includes(0) && position > 4;
  return (
    2 * missingToneCount +
    5 * innerMutedCount +
    1.5 * frets.filter((fret) => fret === null).length +
    0.7 * position +
    0.6 * (position - Math.min(position, ...stops)) ** 2 +
    0.5 * stops.length +
    (mixesOpenAndHigh ? 5 : 0)
  );
}

function findShape(target: Target): Frets {
  // A familiar shape may leave out the fifth of a chord with four tones, or more of a larger one.
  const familiarShape = FAMILIAR_SHAPES.find(
    (frets) =>
      (countMissingTones(frets, target) ?? Infinity) <= Math.max(0, target.tones.length - 3),
  );
  if (familiarShape) return familiarShape;

  let best: { frets: Frets; cost: number } | null = null;
  for (let position = 1; position <= HIGHEST_POSITION; position++) {
    for (const frets of listCandidates(target, position)) {
      const missingToneCount = countMissingTones(frets, target);
      const cost = missingToneCount === null ? Infinity : getCost(frets, missingToneCount);
      if (cost < (best?.cost ?? Infinity)) best = { frets, cost };
    }
  }
  // No hand can hold some clusters; they lose their least important tone.
  return best?.frets ?? findShape({ ...target, tones: target.tones.slice(0, -1) });
}

/** One shape for each bass note. `intervals` are the tones in semitones above the bass. */
function buildRow(intervals: readonly number[]): string {
  return PITCH_CLASSES.map((bass) => {
    const tones = intervals.map((interval) => toPitchClass(bass + interval));
    return formatFrets(findShape({ bass, tones }));
  }).join(' ');
}

const table: Record<string, string> = {};
for (const quality of [...BASIC_QUALITIES, ...FURTHER_QUALITIES]) {
  for (const bassInterval of SLASH_QUALITIES.includes(quality) ? PITCH_CLASSES : [0]) {
    const intervals = listTonesByPriority(quality).map((tone) => tone - bassInterval);
    table[getChordShapeKey(quality, bassInterval)] = buildRow(intervals);
  }
}
for (const first of PITCH_CLASSES) {
  for (const second of PITCH_CLASSES) {
    for (const third of PITCH_CLASSES) {
      const intervals = [...new Set([first, second, third])];
      table[getIntervalShapeKey(intervals, 0)] ??= buildRow(intervals);
    }
  }
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
