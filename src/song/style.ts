import type { NoteEvent } from '../music/noteEvent';
import type { TimeSignature } from '../music/timeSignature';
import type { SectionType, TrackSettings } from './song';

export const GENRES = [
  'Pop',
  'Rock',
  'Ballad',
  'Jazz',
  'Blues',
  'Soul & Funk',
  'Country & Folk',
  'Latin',
  'Reggae & World',
  'Dance & Hip-Hop',
] as const;

export type Genre = (typeof GENRES)[number];

/** A part's name is one of these, numbered when repeated: `Guitar 2`. */
export const PART_NAMES = [
  'Drums',
  'Percussion',
  'Bass',
  'Guitar',
  'Piano',
  'Organ',
  'Strings',
  'Synth',
  'Horns',
  'Lead',
] as const;

export const FOLLOW_MODES = ['chord', 'bass', 'drum'] as const;
export const VOICINGS = ['close', 'guitar', 'line'] as const;
export const NOTE_ROLES = ['push', 'approach', 'walk', 'upstroke'] as const;

/**
 * In each bar the whole band plays either variation `a` or `b`, chosen by hash. `change` notes play
 * only when the bass note changes at the next bar line, and `stay` notes only when it does not.
 */
export const NOTE_VARIATIONS = ['a', 'b', 'stay', 'change'] as const;

export const MAX_PATTERN_BAR_COUNT = 8;

export type FollowMode = (typeof FOLLOW_MODES)[number];
export type Voicing = (typeof VOICINGS)[number];
export type NoteRole = (typeof NOTE_ROLES)[number];
export type NoteVariation = (typeof NOTE_VARIATIONS)[number];

/** A note written over a C chord, with `tick` counted from the pattern's start, unswung. */
export interface PatternNote extends NoteEvent {
  role?: NoteRole;
  variation?: NoteVariation;
  /** Plays about half of the time, chosen by hash. */
  isOptional?: boolean;
  /** Plays slightly behind the beat. */
  isLate?: boolean;
}

export interface Pattern {
  barCount: number;
  notes: PatternNote[];
}

/** `instrument` is a drum kit's program when `followMode` is `drum`. */
export interface StylePart extends TrackSettings {
  part: string;
  followMode: FollowMode;
  voicing: Voicing;
  /** How far the whole part plays behind the beat. 0 by default. */
  delayMs?: number;
  /** Time between the notes of a chord. By default 8 with the `guitar` voicing, else 0. */
  spreadMs?: number;
  /** With the `close` voicing, leaves out the root of chords that have four or more tones. */
  isRootless?: boolean;
  /** In the `bass` mode, inserts no note at a chord change. */
  restsOnChanges?: boolean;
  patterns: Record<SectionType, Pattern>;
}

/** What lists show of a style, available without compiling its patterns. */
export interface StyleSummary {
  id: string;
  name: string;
  genre: Genre;
  isPro: boolean;
  isUser: boolean;
  timeSig: TimeSignature;
  tempo: number;
}

/** Immutable plain JSON data. */
export interface Style extends StyleSummary {
  /** The built-in style that a user style was first copied from. */
  baseStyleId: string | null;
  /** Position of the off-beat in its pair: 0.5 is straight, 0.66 full swing. */
  swingRatio: number;
  swingUnit: 8 | 16;
  timingJitterMs: number;
  parts: StylePart[];
}
