import { Note } from 'tonal';
import { GUITAR_SOURCE, SOURCE_BASS_ROOT } from '../../arranger/sourcePitches';
import { getDrumName, HIGHEST_DRUM_PITCH, LOWEST_DRUM_PITCH } from '../../music/instruments';
import { MODE_SCALES } from '../../music/key';
import { MIDDLE_C, toPitchClass, type Pitch } from '../../music/units';
import type { NoteRole } from '../../song/style';
import type { NotationSettings, PartKind } from './styleFile';

/** What a symbol plays over a C chord. */
interface SymbolSound {
  pitches: readonly Pitch[];
  velocity: number;
  role?: NoteRole;
  isMuted?: boolean;
}

export type SymbolTable = Record<string, SymbolSound | undefined>;

/** `closedHat` for `Closed Hat`. The brush voices are the Brush Kit's sounds for three pitches. */
const DRUM_PITCHES = new Map<string, Pitch>([
  ['brushTap', 38],
  ['brushSlap', 39],
  ['brushSwirl', 40],
]);
for (let pitch = LOWEST_DRUM_PITCH; pitch <= HIGHEST_DRUM_PITCH; pitch++) {
  const name = (getDrumName(pitch) ?? '').replace(/ /g, '');
  DRUM_PITCHES.set(name.charAt(0).toLowerCase() + name.slice(1), pitch);
}

/** Voices that keep time are played more softly than the drums. */
const TIMEKEEPING_VOICE_PATTERN = /Hat|^ride|shaker|cabasa|maracas|tambourine/;

export function createDrumSymbols(voice: string): SymbolTable {
  const pitch = DRUM_PITCHES.get(voice);
  if (pitch === undefined) throw new SyntaxError(`"${voice}" is not a drum voice`);
  const pitches = [pitch];
  const keepsTime = TIMEKEEPING_VOICE_PATTERN.test(voice);
  const symbols: SymbolTable = {
    X: { pitches, velocity: keepsTime ? 91 : 114 },
    x: { pitches, velocity: keepsTime ? 66 : 88 },
    o: { pitches, velocity: keepsTime ? 48 : 52 },
  };
  for (let digit = 1; digit <= 9; digit++) symbols[digit] = { pitches, velocity: 14 * digit };
  return symbols;
}

function createCloseSymbols(lowestPitch: Pitch, voiceCount: number): SymbolTable {
  const pitchClasses = [0, 4, 7, 11].slice(0, voiceCount);
  const tonePitches: Pitch[] = [];
  for (let pitch = lowestPitch; tonePitches.length < 9; pitch++) {
    if (pitchClasses.includes(toPitchClass(pitch))) tonePitches.push(pitch);
  }
  const pitches = tonePitches.slice(0, voiceCount);
  const symbols: SymbolTable = {
    X: { pitches, velocity: 94 },
    x: { pitches, velocity: 76 },
    o: { pitches, velocity: 58 },
    P: { pitches, velocity: 88, role: 'push' },
    L: { pitches: [SOURCE_BASS_ROOT], velocity: 78 },
    l: { pitches: [SOURCE_BASS_ROOT + 7], velocity: 72 },
  };
  tonePitches.forEach((pitch, index) => (symbols[index + 1] = { pitches: [pitch], velocity: 76 }));
  return symbols;
}

function createGuitarSymbols(): SymbolTable {
  const { bass, alternateBass, topStrings } = GUITAR_SOURCE;
  const allStrings = [bass, ...topStrings];
  const symbols: SymbolTable = {
    D: { pitches: allStrings, velocity: 90 },
    d: { pitches: allStrings, velocity: 72 },
    C: { pitches: topStrings, velocity: 88 },
    c: { pitches: topStrings, velocity: 70 },
    U: { pitches: topStrings, velocity: 92, role: 'upstroke' },
    u: { pitches: topStrings, velocity: 72, role: 'upstroke' },
    m: { pitches: topStrings, velocity: 46, isMuted: true },
    B: { pitches: [bass], velocity: 92 },
    b: { pitches: [alternateBass], velocity: 86 },
  };
  topStrings.forEach((pitch, index) => {
    symbols[topStrings.length - index] = { pitches: [pitch], velocity: 76 };
  });
  return symbols;
}

function createLineSymbols(root: Pitch): SymbolTable {
  const velocity = 90;
  const symbols: SymbolTable = {
    v: { pitches: [root - 5], velocity },
    a: { pitches: [root + 7], velocity: 84, role: 'approach' },
    w: { pitches: [root + 4], velocity: 86, role: 'walk' },
    n: { pitches: [root], velocity, role: 'push' },
    m: { pitches: [root], velocity: 50, isMuted: true },
    P: { pitches: [root, root + 7, root + 12], velocity: 96 },
    p: { pitches: [root, root + 7], velocity: 78 },
  };
  [...MODE_SCALES.major, 12, 14].forEach((semitones, index) => {
    symbols[index + 1] = { pitches: [root + semitones], velocity };
    symbols[`b${index + 1}`] = { pitches: [root + semitones - 1], velocity };
    symbols[`#${index + 1}`] = { pitches: [root + semitones + 1], velocity };
  });
  return symbols;
}

export function createPitchedSymbols(kind: PartKind, settings: NotationSettings): SymbolTable {
  const register = Note.midi(settings.register ?? '') ?? MIDDLE_C;
  if (kind === 'close') return createCloseSymbols(register, settings.voices ?? 4);
  if (kind === 'guitar') return createGuitarSymbols();
  if (kind === 'bass') return createLineSymbols(SOURCE_BASS_ROOT);
  if (toPitchClass(register) !== 0) {
    throw new SyntaxError(`register is "${settings.register}", but a line's register must be a C`);
  }
  return createLineSymbols(register);
}
