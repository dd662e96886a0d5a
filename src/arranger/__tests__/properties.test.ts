import fc from 'fast-check';
import { createTestSong } from '../../../test/createTestSong';
import { listAllStyles } from '../../../test/styles/createTestStyle';
import {
  arrangeSong,
  listClashingNotes,
  listMissedRoots,
  listNotesOutOfRange,
  listOverlappingNotes,
  performSong,
} from '../../../test/styles/measureNotes';
import { BASIC_QUALITIES, FURTHER_QUALITIES } from '../../music/chordQuality';
import { getMeter, TIME_SIGNATURES } from '../../music/timeSignature';
import { getChordCapacity } from '../../song/barText';
import { SECTION_TYPES } from '../../song/song';
import { FOLLOW_MODES, NOTE_ROLES, VOICINGS, type Pattern, type Style } from '../../song/style';
import { getTimeline } from '../../song/timeline';
import { arrangeBars } from '../arrangeBars';
import { listSoundingNotes } from '../soundingNotes';

const SETTINGS = { seed: 5, numRuns: 250 };
const RARE_QUALITIES = ['7sus4b9', 'm7b9', '7no3', 'maj7#9', 'm7#5', 'dimMaj7', '13#11'];
const styles = listAllStyles();

const noteName = fc.constantFrom(...'C Db D Eb E F F# G Ab A Bb B'.split(' '));
const chord = fc
  .tuple(
    noteName,
    fc.constantFrom(...BASIC_QUALITIES, ...FURTHER_QUALITIES, ...RARE_QUALITIES),
    fc.option(noteName, { freq: 2 }),
  )
  .map(([root, quality, bass]) => `${root}${quality}${bass ? `/${bass}` : ''}`);
const slot = fc.oneof(
  { arbitrary: chord, weight: 12 },
  { arbitrary: fc.constant('N.C.'), weight: 1 },
);

const song = fc.constantFrom(...TIME_SIGNATURES).chain((timeSig) => {
  const bar = fc
    .array(slot, { maxLength: getChordCapacity(timeSig) })
    .map((slots) => slots.join(' '));
  const section = fc.record({
    type: fc.constantFrom(...SECTION_TYPES),
    repeatCount: fc.integer({ min: 1, max: 2 }),
    bars: fc.array(bar, { minLength: 1, maxLength: 10 }).map((bars) => bars.join('|')),
  });
  return fc
    .tuple(
      fc.array(section, { minLength: 1, maxLength: 3 }),
      noteName,
      fc.constantFrom('', 'm'),
      fc.integer({ min: 30, max: 300 }),
    )
    .map(([sections, tonic, mode, tempo]) =>
      createTestSong(sections, { key: tonic + mode, timeSig, tempo }),
    );
});
const builtInStyle = fc.nat(styles.length - 1).map((index) => styles[index]!);

function createUserStyle(pattern: Pattern, settings: object): Style {
  const base = styles[0]!;
  const patterns = {
    intro: pattern,
    verse: pattern,
    chorus: pattern,
    fill: pattern,
    ending: pattern,
  };
  return { ...base, isUser: true, parts: [{ ...base.parts[0]!, ...settings, patterns }] };
}

const userStyle = fc.integer({ min: 1, max: 3 }).chain((barCount) => {
  const note = fc.record({
    tick: fc.oneof(
      fc.nat(barCount * 8 - 1).map((step) => step * 240),
      fc.nat(barCount * 1920 - 1),
    ),
    duration: fc.integer({ min: 1, max: 6000 }),
    pitch: fc.nat(127),
    velocity: fc.integer({ min: 1, max: 127 }),
    role: fc.constantFrom(undefined, ...NOTE_ROLES),
  });
  const settings = fc.record({
    followMode: fc.constantFrom(...FOLLOW_MODES),
    voicing: fc.constantFrom(...VOICINGS),
  });
  return fc
    .tuple(fc.array(note, { maxLength: 12 }), settings)
    .map(([notes, fields]) => createUserStyle({ barCount, notes }, fields));
});

describe.each([
  ['a built-in style', builtInStyle],
  ['a user style', userStyle],
])('%s over random chords', (_name, style) => {
  it('plays no note out of range and no pitch twice at once', () => {
    const property = fc.property(song, style, (song, style) => {
      const notes = arrangeSong(song, style);
      expect(style.parts.flatMap((part) => listNotesOutOfRange(notes, part))).toEqual([]);
      expect(listOverlappingNotes(notes)).toEqual([]);
    });
    fc.assert(property, SETTINGS);
  });

  it('keeps the notes of a loop inside it', () => {
    const property = fc.property(
      song,
      style,
      fc.nat(),
      fc.nat(),
      fc.nat(3),
      (song, style, first, second, loopIteration) => {
        const { barCount } = getTimeline(song);
        const { barTicks } = getMeter(song.timeSig);
        const startBar = first % barCount;
        const loop = { startBar, endBar: startBar + 1 + (second % (barCount - startBar)) };
        const jump = {
          fromBar: loop.endBar - 1,
          toBar: startBar,
          keyShift: second % 12,
          hasFill: false,
        };
        const notes = arrangeBars({ song, style, loop, loopIteration, jump }, loop);
        expect(listOverlappingNotes(notes)).toEqual([]);
        expect(
          notes.filter(
            ({ tick, duration }) =>
              tick < startBar * barTicks || tick + duration > loop.endBar * barTicks,
          ),
        ).toEqual([]);
      },
    );
    fc.assert(property, { ...SETTINGS, numRuns: 100 });
  });

  it('plays the same notes from any bar as from the top', () => {
    const property = fc.property(song, style, fc.nat(), (song, style, position) => {
      const { barCount } = getTimeline(song);
      const startBar = position % barCount;
      const startTick = startBar * getMeter(song.timeSig).barTicks;
      const notes = arrangeSong(song, style);
      // A copy of the style has no cached blocks.
      const context = { song, style: { ...style }, loop: null, loopIteration: 0, jump: null };
      const laterNotes = arrangeBars(context, { startBar, endBar: barCount });
      expect(JSON.stringify(laterNotes)).toBe(
        JSON.stringify(notes.filter(({ tick }) => tick >= startTick)),
      );
    });
    fc.assert(property, { ...SETTINGS, numRuns: 100 });
  });
});

it('sounds every root and holds no clashing note over random chords', () => {
  const property = fc.property(song, builtInStyle, (song, style) => {
    const performance = performSong(song, style);
    for (const part of style.parts.filter(({ followMode }) => followMode !== 'drum')) {
      expect(listClashingNotes(performance, part)).toEqual([]);
      if (part.followMode === 'bass') expect(listMissedRoots(performance, part)).toEqual([]);
    }
  });
  fc.assert(property, SETTINGS);
});

it('lists exactly the pitched notes that sound across a tick', () => {
  const property = fc.property(song, builtInStyle, fc.nat(), (song, style, position) => {
    const { chordBeatCount, chordBeatTicks } = getMeter(song.timeSig);
    const tick = (position % (getTimeline(song).barCount * chordBeatCount)) * chordBeatTicks;
    const expected = arrangeSong(song, style).filter(
      (note) =>
        note.tick < tick &&
        note.tick + note.duration > tick &&
        !/Drums|Percussion/.test(note.trackId),
    );
    const context = { song, style, loop: null, loopIteration: 0, jump: null };
    expect(new Set(listSoundingNotes(context, tick))).toEqual(new Set(expected));
  });
  fc.assert(property, { ...SETTINGS, numRuns: 150 });
});

describe.each(
  FOLLOW_MODES.flatMap((followMode) => VOICINGS.map((voicing) => ({ followMode, voicing }))),
)('a user pattern in the $followMode mode with the $voicing voicing', (settings) => {
  it.each([[[]], [[60]], [[0]], [[127]], [[0, 127]]])(
    'plays the pitches %j in range',
    (pitches) => {
      const patternNotes = pitches.map((pitch) => ({
        tick: 0,
        duration: 480,
        pitch,
        velocity: 100,
      }));
      const style = createUserStyle({ barCount: 1, notes: patternNotes }, settings);
      const notes = arrangeSong(createTestSong('C | F#m7b5 | Bb/D G7'), style);
      expect(notes.length > 0).toBe(pitches.length > 0);
      expect(listNotesOutOfRange(notes, style.parts[0]!)).toEqual([]);
    },
  );
});
