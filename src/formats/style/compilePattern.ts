import type { Meter } from '../../music/timeSignature';
import { clamp, MAX_MIDI_VALUE, TICKS_PER_SIXTEENTH, type Ticks } from '../../music/units';
import { MAX_PATTERN_BAR_COUNT, type Pattern, type PatternNote } from '../../song/style';
import { DEGREE_SYMBOL, parseSteps, PLAIN_SYMBOL, splitBars, type Stroke } from './parseSteps';
import {
  withErrorLocation,
  type NotationSettings,
  type PartSource,
  type PatternSource,
} from './styleFile';
import { createDrumSymbols, createPitchedSymbols, type SymbolTable } from './symbols';

const ACCENT_VELOCITY = 16;
const SOFT_VELOCITY = -22;
const MUTED_TICKS = 30;

interface Line {
  /** `steps`, or a drum voice. */
  name: string;
  bars: string[];
}

function readPatternSource(
  source: PatternSource,
  part: PartSource,
): { settings: NotationSettings; lines: Line[] } {
  const toLines = (name: string, texts: string | string[]): Line[] =>
    [texts].flat().map((text) => ({ name, bars: splitBars(text) }));
  if (typeof source === 'string' || Array.isArray(source)) {
    return { settings: part, lines: toLines('steps', source) };
  }
  const { level, gate, ring, register, voices, ...textsByName } = source;
  return {
    settings: {
      level: level ?? part.level,
      gate: gate ?? part.gate,
      ring: ring ?? part.ring,
      register: register ?? part.register,
      voices: voices ?? part.voices,
    },
    lines: Object.entries(textsByName).flatMap(([name, texts]) => toLines(name, texts)),
  };
}

function countModifier({ modifiers }: Stroke, modifier: string): number {
  return modifiers.split(modifier).length - 1;
}

function getDuration(stroke: Stroke, settings: NotationSettings, meter: Meter): Ticks {
  const length = stroke.endTick - stroke.tick;
  if (stroke.modifiers.includes('*')) return Math.round(length / 2);
  if (settings.ring) return Math.max(length, meter.barTicks - (stroke.tick % meter.barTicks));
  const gapTicks = Math.min(stroke.lastStepTicks, meter.chordBeatTicks);
  return Math.round(length - gapTicks * (1 - (settings.gate ?? 100) / 100));
}

function compileStroke(
  stroke: Stroke,
  symbols: SymbolTable,
  settings: NotationSettings,
  meter: Meter,
): PatternNote[] {
  const sound = symbols[stroke.symbol];
  if (!sound) {
    throw new SyntaxError(`bar ${stroke.barIndex + 1}: unknown symbol "${stroke.symbol}"`);
  }
  const { modifiers, tick, variation } = stroke;
  const role = modifiers.includes('^') ? 'push' : sound.role;
  const octaveShift = countModifier(stroke, "'") - countModifier(stroke, ',');
  const velocity =
    sound.velocity +
    ACCENT_VELOCITY * countModifier(stroke, '!') +
    SOFT_VELOCITY * countModifier(stroke, '~');
  return sound.pitches.map((pitch) => ({
    tick,
    duration: sound.isMuted ? MUTED_TICKS : getDuration(stroke, settings, meter),
    pitch: pitch + 12 * octaveShift,
    velocity: clamp(Math.round((velocity * (settings.level ?? 100)) / 100), 1, MAX_MIDI_VALUE),
    ...(role && { role }),
    ...(variation && { variation }),
    ...(modifiers.includes('?') && { isOptional: true }),
    ...(modifiers.includes('_') && { isLate: true }),
  }));
}

/** A note that both variations of a bar share becomes one unconditional note. */
function mergeVariations(notes: readonly PatternNote[]): PatternNote[] {
  const notesByKey = new Map<string, PatternNote>();
  for (const note of notes) {
    const { variation, ...unconditionalNote } = note;
    const key = JSON.stringify(unconditionalNote);
    const isShared = notesByKey.has(key) && notesByKey.get(key)?.variation !== variation;
    notesByKey.set(key, isShared ? unconditionalNote : note);
  }
  return [...notesByKey.values()];
}

/** Ends each note where its pitch is certain to be struck again. `notes` are in tick order. */
function trimOverlaps(notes: readonly PatternNote[]): void {
  notes.forEach((note, index) => {
    for (let nextIndex = index + 1; nextIndex < notes.length; nextIndex++) {
      const next = notes[nextIndex];
      if (!next || next.tick >= note.tick + note.duration) return;
      const isUnconditional =
        !next.isOptional && (!next.variation || next.variation === note.variation);
      if (isUnconditional && next.pitch === note.pitch && next.tick > note.tick) {
        note.duration = next.tick - note.tick;
      }
    }
  });
}

export function compilePattern(source: PatternSource, part: PartSource, meter: Meter): Pattern {
  const { settings, lines } = readPatternSource(source, part);
  const barCount = Math.max(1, ...lines.map((line) => line.bars.length));
  if (barCount > MAX_PATTERN_BAR_COUNT) {
    throw new SyntaxError(`${barCount} bars, expected at most ${MAX_PATTERN_BAR_COUNT}`);
  }
  const isDrumPart = part.plays === 'drums';
  const symbolSource = ['bass', 'line'].includes(part.plays) ? DEGREE_SYMBOL : PLAIN_SYMBOL;

  const compileLine = ({ name, bars }: Line): PatternNote[] => {
    if (!isDrumPart && name !== 'steps') throw new SyntaxError('unknown key, expected "steps"');
    if (barCount % bars.length !== 0) {
      throw new SyntaxError(`${bars.length} bars do not divide the pattern's ${barCount}`);
    }
    const symbols = isDrumPart
      ? createDrumSymbols(name)
      : createPitchedSymbols(part.plays, settings);
    const repeatedBars = new Array<string[]>(barCount / bars.length).fill(bars).flat();
    return parseSteps(repeatedBars, meter, symbolSource).flatMap((stroke) =>
      compileStroke(stroke, symbols, settings, meter),
    );
  };

  const lineNotes = lines.flatMap((line) => withErrorLocation(line.name, () => compileLine(line)));
  if (isDrumPart) {
    for (const note of lineNotes) note.duration = Math.min(note.duration, TICKS_PER_SIXTEENTH);
  }
  const notes = mergeVariations(lineNotes).sort(
    (first, second) => first.tick - second.tick || first.pitch - second.pitch,
  );
  trimOverlaps(notes);
  return { barCount, notes };
}
