import type { Chord } from '../music/chord';
import type { Key } from '../music/key';
import { toPitchClass, type Pitch } from '../music/units';
import type { Hit } from './block';
import {
  findFingering,
  listShapePitches,
  parseFrets,
  type Frets,
  type GuitarShape,
} from './guitarFingering';
import { getChordShapeKey, getIntervalShapeKey, REQUIRED_TONE_COUNT } from './guitarShapeKeys';
import guitarShapeTable from './guitarShapeTable.json';
import { getHarmony, type Harmony } from './harmony';
import { GUITAR_RANGE } from './pitchRange';
import { GUITAR_SOURCE } from './sourcePitches';

export type { GuitarShape };

/** Each value holds twelve shapes, one for each pitch class of the bass note. */
const SHAPE_TABLE: Record<string, string | undefined> = guitarShapeTable;

const TOP_STRING_COUNT = GUITAR_SOURCE.topStrings.length;

function getFrets({ quality, root, bass, tones }: Harmony): Frets {
  const shapes =
    SHAPE_TABLE[getChordShapeKey(quality, toPitchClass(bass - root))] ??
    SHAPE_TABLE[getIntervalShapeKey(tones.slice(0, REQUIRED_TONE_COUNT), bass)];
  return parseFrets(shapes?.split(' ')[bass] ?? '');
}

/** The shape that the band's guitar plays for `chord`, in standard tuning. */
export function getGuitarShape(chord: Chord, key: Key): GuitarShape {
  const shape = findFingering(getFrets(getHarmony(chord, key.pitchClass, key.mode)));
  if (!shape) throw new RangeError(`the shape for quality "${chord.quality}" has no fingering`);
  return shape;
}

const shapePitchesByHarmony = new WeakMap<Harmony, Pitch[]>();

function getShapePitches(harmony: Harmony): Pitch[] {
  let pitches = shapePitchesByHarmony.get(harmony);
  if (!pitches) {
    pitches = listShapePitches(getFrets(harmony));
    shapePitchesByHarmony.set(harmony, pitches);
  }
  return pitches;
}

/** The chord's fifth on a neighbouring string. A slash chord repeats its bass note. */
function getAlternateBass(harmony: Harmony, bassPitch: Pitch): Pitch {
  const fifth = bassPitch + (harmony.lineSemitones[7] ?? 7);
  const isChordTone = harmony.tones.includes(fifth % 12);
  if (harmony.bass !== harmony.root || !isChordTone) return bassPitch;
  return fifth - 12 >= GUITAR_RANGE.lowest ? fifth - 12 : fifth;
}

/** Maps each source pitch to the nearest string of the open C shape, and plays that string. */
export function listGuitarPitches({ source, isRoot }: Hit, harmony: Harmony): Pitch[] {
  const strings = getShapePitches(harmony);
  const bassPitch = strings[0] ?? GUITAR_SOURCE.bass;
  const firstTopIndex = strings.length - TOP_STRING_COUNT;
  const pitches: Pitch[] = [];
  for (const sourcePitch of source.pitches) {
    if (sourcePitch <= GUITAR_SOURCE.alternateBass + 2) {
      pitches.push(isRoot ? bassPitch : getAlternateBass(harmony, bassPitch));
    } else if (sourcePitch <= GUITAR_SOURCE.bass + 2) {
      // A full strum also sounds the string between the bass and the top four.
      const isStrum = source.onsetNoteCount > TOP_STRING_COUNT;
      pitches.push(...strings.slice(0, isStrum ? Math.max(1, firstTopIndex) : 1));
    } else {
      let index = 0;
      while (sourcePitch > (GUITAR_SOURCE.topStrings[index] ?? Infinity) + 2) index++;
      pitches.push(strings[firstTopIndex + Math.min(index, TOP_STRING_COUNT - 1)] ?? bassPitch);
    }
  }
  return pitches;
}
