import type { Meter } from '../../music/timeSignature';
import type { Ticks } from '../../music/units';
import type { NoteVariation } from '../../song/style';
import { withErrorLocation } from './styleFile';

/** One symbol of a line, with the holds that follow it. */
export interface Stroke {
  symbol: string;
  modifiers: string;
  barIndex: number;
  tick: Ticks;
  endTick: Ticks;
  lastStepTicks: Ticks;
  variation: NoteVariation | undefined;
}

/** Matches one symbol. Only lines of degrees have accidentals: on guitar, `b3` is two symbols. */
export const PLAIN_SYMBOL = '\\S';
export const DEGREE_SYMBOL = '(?:[b#](?=\\d))?\\S';

const MODIFIERS = "[!~*?^_',]*";
const STACK_PATTERN = /^\[(.*)\](.*)$/;

interface Syntax {
  meter: Meter;
  stepPattern: RegExp;
  notePattern: RegExp;
}

function createSyntax(meter: Meter, symbol: string): Syntax {
  const stepSource = `\\([^)]*\\)|\\[[^\\]]*\\]${MODIFIERS}|${symbol}${MODIFIERS}`;
  return {
    meter,
    stepPattern: new RegExp(stepSource, 'g'),
    notePattern: new RegExp(`(${symbol})(${MODIFIERS})`, 'g'),
  };
}

interface Step {
  text: string;
  tick: Ticks;
  endTick: Ticks;
}

/** Divides the ticks equally among the steps of `text`. Parentheses subdivide one step. */
function listSteps(text: string, tick: number, length: number, syntax: Syntax): Step[] {
  const stepTexts: string[] = text.match(syntax.stepPattern) ?? [];
  const stepLength = length / stepTexts.length;
  return stepTexts.flatMap((stepText, index) => {
    const stepTick = tick + index * stepLength;
    if (stepText.length > 1 && stepText.startsWith('(')) {
      return listSteps(stepText.slice(1, -1), stepTick, stepLength, syntax);
    }
    return {
      text: stepText,
      tick: Math.round(stepTick),
      endTick: Math.round(stepTick + stepLength),
    };
  });
}

function listBarSteps(text: string, barTick: Ticks, syntax: Syntax): Step[] {
  const { meter } = syntax;
  const beats = text.split(/\s+/).filter(Boolean);
  if (beats.length === 1 && (beats[0] === '.' || beats[0] === '-')) {
    return listSteps(text, barTick, meter.barTicks, syntax);
  }
  if (beats.length !== meter.chordBeatCount) {
    throw new SyntaxError(
      `"${text.trim()}" has ${beats.length} beats, expected ${meter.chordBeatCount}`,
    );
  }
  return beats.flatMap((beat, index) =>
    listSteps(beat, barTick + index * meter.chordBeatTicks, meter.chordBeatTicks, syntax),
  );
}

function splitVariations(text: string): [string, NoteVariation | undefined][] {
  const [first = '', second, third] = text.split(/[/>]/);
  if (third !== undefined) throw new SyntaxError(`"${text.trim()}" has more than two variations`);
  if (second === undefined) return [[first, undefined]];
  const dependsOnChange = text.includes('>');
  return [
    [first, dependsOnChange ? 'stay' : 'a'],
    [second, dependsOnChange ? 'change' : 'b'],
  ];
}

function createStrokes(
  step: Step,
  barIndex: number,
  variation: Stroke['variation'],
  syntax: Syntax,
): Stroke[] {
  const [, notesText = step.text, sharedModifiers = ''] = STACK_PATTERN.exec(step.text) ?? [];
  return Array.from(notesText.matchAll(syntax.notePattern), ([, symbol = '', modifiers = '']) => ({
    symbol,
    modifiers: modifiers + sharedModifiers,
    barIndex,
    tick: step.tick,
    endTick: step.endTick,
    lastStepTicks: step.endTick - step.tick,
    variation,
  }));
}

function holdStrokes(strokes: readonly Stroke[], step: Step, tickOffset: Ticks): void {
  for (const stroke of strokes) {
    stroke.endTick = Math.max(stroke.endTick, step.endTick + tickOffset);
    stroke.lastStepTicks = step.endTick - step.tick;
  }
}

/** The bars of a line, with `%` replaced by the bar before it. */
export function splitBars(line: string): string[] {
  let previousBar = '%';
  return line.split('|').map((bar) => (previousBar = bar.trim() === '%' ? previousBar : bar));
}

/** Parses one line. Holds at its start continue its last strokes, since a pattern repeats. */
export function parseSteps(bars: readonly string[], meter: Meter, symbolSource: string): Stroke[] {
  const syntax = createSyntax(meter, symbolSource);
  const strokes: Stroke[] = [];
  const leadingHolds: Step[] = [];
  // `null` until the line's first symbol or rest.
  let heldAtBarLine: Stroke[] | null = null;

  bars.forEach((bar, barIndex) => {
    withErrorLocation(`bar ${barIndex + 1}`, () => {
      const heldByVariation = splitVariations(bar).map(([text, variation]) => {
        let held = heldAtBarLine;
        for (const step of listBarSteps(text, barIndex * meter.barTicks, syntax)) {
          if (step.text !== '-') {
            held = step.text === '.' ? [] : createStrokes(step, barIndex, variation, syntax);
            strokes.push(...held);
          } else if (held) holdStrokes(held, step, 0);
          else leadingHolds.push(step);
        }
        return held;
      });
      if (heldByVariation.some(Boolean))
        heldAtBarLine = heldByVariation.flatMap((held) => held ?? []);
    });
  });

  for (const step of leadingHolds) {
    holdStrokes(heldAtBarLine ?? [], step, bars.length * meter.barTicks);
  }
  return strokes;
}
