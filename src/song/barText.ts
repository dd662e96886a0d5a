import { formatChord, MAX_CHORD_SYMBOL_LENGTH, parseChord } from '../music/chord';
import type { Key } from '../music/key';
import { getMeter, type TimeSignature } from '../music/timeSignature';
import { MAX_CHORDS_PER_BAR } from './limits';
import type { ChordSlot } from './song';

export const NO_CHORD_SYMBOL = 'N.C.';
export const REPEAT_SYMBOL = '%';

/** `error` is a clause in the user's words, such as `"H7" is not a chord that Barline knows`. */
export type BarTextResult = { chords: ChordSlot[] } | { error: string };

export function getChordCapacity(timeSig: TimeSignature): number {
  return Math.min(MAX_CHORDS_PER_BAR, getMeter(timeSig).chordBeatCount);
}

/** The beats of `chordCount` chords that are written without beat marks. */
export function getDefaultBeats(chordCount: number, timeSig: TimeSignature): number[] {
  const { chordBeatCount } = getMeter(timeSig);
  if (chordCount === 2) return [0, Math.ceil(chordBeatCount / 2)];
  return Array.from({ length: chordCount }, (_, index) =>
    index === 0 ? 0 : chordBeatCount - chordCount + index,
  );
}

export function hasDefaultBeats(chords: readonly ChordSlot[], timeSig: TimeSignature): boolean {
  return getDefaultBeats(chords.length, timeSig).every(
    (beat, index) => chords[index]?.beat === beat,
  );
}

export function isNoChordSymbol(token: string): boolean {
  return /^n\.?c\.?$/i.test(token);
}

function isBeatMark(token: string): boolean {
  return token === '.' || token === '/';
}

/** One beat per token. More tokens than beats are equal subdivisions, such as eighths in 6/8. */
function getMarkedBeats(tokenCount: number, timeSig: TimeSignature): number[] {
  const tokensPerBeat = Math.max(1, tokenCount / getMeter(timeSig).chordBeatCount);
  return Array.from({ length: tokenCount }, (_, index) => index / tokensPerBeat);
}

function quoteToken(token: string): string {
  const isTooLong = token.length > MAX_CHORD_SYMBOL_LENGTH;
  return `"${isTooLong ? `${token.slice(0, MAX_CHORD_SYMBOL_LENGTH)}…` : token}"`;
}

/** Parses a bar string, such as `F G` or `C . . A7`, written at the pitch of `key`. */
export function parseBarText(text: string, key: Key, timeSig: TimeSignature): BarTextResult {
  const tokens = text.split(/\s+/).filter(Boolean);
  const symbolCount = tokens.filter((token) => !isBeatMark(token)).length;
  const capacity = getChordCapacity(timeSig);
  if (symbolCount > capacity) {
    return { error: `it has ${symbolCount} chords, but a bar of ${timeSig} holds ${capacity}` };
  }

  const getBeats = symbolCount < tokens.length ? getMarkedBeats : getDefaultBeats;
  const beats = getBeats(tokens.length, timeSig);
  const chords: ChordSlot[] = [];
  for (const [index, token] of tokens.entries()) {
    if (isBeatMark(token) || token === REPEAT_SYMBOL) continue;
    const chord = parseChord(token, key);
    if (!chord && !isNoChordSymbol(token)) {
      return { error: `${quoteToken(token)} is not a chord that Barline knows` };
    }
    const beat = beats[index] ?? 0;
    if (!Number.isInteger(beat)) {
      const { chordBeatCount } = getMeter(timeSig);
      return {
        error: `${quoteToken(token)} falls between the ${chordBeatCount} beats of a bar of ${timeSig}`,
      };
    }
    chords.push({ beat, chord });
  }
  return { chords };
}

/** The ASCII bar string that `parseBarText` reads back. */
export function formatBarText(
  chords: readonly ChordSlot[],
  key: Key,
  timeSig: TimeSignature,
): string {
  const formatSlot = ({ chord }: ChordSlot): string =>
    chord ? formatChord(chord, key) : NO_CHORD_SYMBOL;
  if (chords.length === 0) return REPEAT_SYMBOL;
  if (hasDefaultBeats(chords, timeSig)) return chords.map(formatSlot).join(' ');
  const tokens = new Array<string>(getMeter(timeSig).chordBeatCount).fill('.');
  for (const slot of chords) tokens[slot.beat] = formatSlot(slot);
  return tokens.join(' ');
}
