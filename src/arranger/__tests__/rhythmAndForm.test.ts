import { createTestSong } from '../../../test/createTestSong';
import {
  createTestStyle,
  listNoteNames,
  listOnsetBeats,
} from '../../../test/styles/createTestStyle';
import { arrangeSong, listPartNotes } from '../../../test/styles/measureNotes';
import { findBuiltInStyle } from '../../formats/style/builtInStyles';
import type { TimeSignature } from '../../music/timeSignature';
import { applySwing, getSongSwing } from '../swing';

const CRASH = 49;
const SNARE = 38;

describe('swing', () => {
  const style = createTestStyle([{ plays: 'drums', verse: { ride: 'xx xxx . .' } }], {
    swingRatio: 0.66,
  });

  it('warps the off-beat and leaves the beats', () => {
    const swing = { ratio: 2 / 3, pairTicks: 480 };
    expect([0, 120, 240, 480, 720].map((tick) => applySwing(tick, swing))).toEqual([
      0, 160, 320, 480, 800,
    ]);
  });

  it('leaves triplets where they are', () => {
    const ticks = arrangeSong(createTestSong('C'), style).map((note) => note.tick);
    expect(ticks).toEqual([0, 317, 480, 640, 800]);
  });

  it.each([
    [160, 0.66],
    [200, 0.63],
    [240, 0.6],
    [300, 0.6],
  ])('at %d BPM has the ratio %d', (tempo, ratio) => {
    expect(getSongSwing({ tempo, timeSig: '4/4' }, style).ratio).toBeCloseTo(ratio);
  });

  it('shuffles a straight style in compound time', () => {
    const straight = createTestStyle([{ plays: 'drums', verse: { ride: 'xx . . .' } }]);
    const notes = arrangeSong(createTestSong('C', { timeSig: '12/8' }), straight);
    expect(notes.map((note) => note.tick)).toEqual([0, 480]);
  });
});

describe('time signatures', () => {
  const VOICES = ['softKick', 'kick', 'sideStick', 'snare', 'clap'];

  it.each([
    ['6/8', '3/4', '122 122'],
    ['6/8', '4/4', '1212 1212'],
    ['6/8', '5/4', '12212 12212'],
    ['3/4', '6/8', '13 13'],
    ['3/4', '12/8', '1213 1213'],
    ['3/4', '5/4', '12313 12313'],
    ['4/4', '6/8', '12 34'],
    ['4/4', '3/4', '124 124'],
    ['4/4', '2/2', '1234 1234'],
    ['4/4', '5/4', '12434 12434'],
    ['5/4', '6/8', '15 15'],
    ['5/4', '3/4', '123 123'],
    ['5/4', '4/4', '1245 1245'],
  ])('plays a %s style in %s with the beats %s', (styleTimeSig, timeSig, expected) => {
    const voices = VOICES.slice(0, styleTimeSig === '6/8' ? 2 : Number(styleTimeSig[0]));
    const verse = Object.fromEntries(
      voices.map((voice) => [
        voice,
        voices.map((other) => (other === voice ? 'x' : '.')).join(' '),
      ]),
    );
    const style = createTestStyle([{ plays: 'drums', verse }], { timeSig: styleTimeSig });
    const notes = arrangeSong(
      createTestSong('C | C', { timeSig: timeSig as TimeSignature }),
      style,
    );
    expect(notes.map(({ pitch }) => pitch - 34).join('')).toBe(expected.replace(' ', ''));
  });

  it('holds a whole-bar chord for the whole bar of another length', () => {
    const style = createTestStyle([{ plays: 'bass', verse: '1 - - -' }]);
    const [note] = arrangeSong(createTestSong('C | C', { timeSig: '5/4' }), style);
    expect(note!.duration).toBe(2400);
  });
});

describe('form', () => {
  const groove = { kick: 'x . . .' };
  const style = createTestStyle([
    {
      plays: 'drums',
      verse: groove,
      chorus: groove,
      fill: { snare: 'x x x x' },
      ending: { crash: 'X . . .', kick: 'X . . .' },
    },
    { plays: 'bass', verse: '1 5 1 5', chorus: '1 5 1 5', ending: '1 - - -' },
  ]);
  const listBeats = (form: Parameters<typeof createTestSong>[0], pitch: number) =>
    listOnsetBeats(
      listPartNotes(arrangeSong(createTestSong(form), style), 'Drums').filter(
        (note) => note.pitch === pitch,
      ),
    );

  it('plays half a fill before another section, then a crash', () => {
    const form = [{ bars: 'C | C' }, { type: 'chorus' as const, bars: 'F' }];
    expect(listBeats(form, SNARE)).toEqual([6, 7]);
    expect(listBeats(form, CRASH)).toEqual([8]);
  });

  it('plays a one-beat fill in every eighth bar', () => {
    expect(listBeats([{ bars: 'C | F | G | C', repeatCount: 5 }], SNARE)).toEqual([31, 63]);
  });

  it('plays the whole fill in the last bar of a fill section', () => {
    expect(listBeats([{ type: 'fill', bars: 'C | G' }], SNARE)).toEqual([4, 5, 6, 7]);
  });

  it('ends with one held hit on the last chord', () => {
    const form = [{ type: 'ending' as const, bars: 'F | G C' }];
    const bass = listPartNotes(arrangeSong(createTestSong(form), style), 'Bass');
    expect(listBeats(form, CRASH)).toEqual([6]);
    expect(bass.at(-1)).toMatchObject({ tick: 2880, duration: 960, pitch: 36 });
  });

  it.each(['3/4', '5/4', '6/8'] as const)('strikes the final hit once in %s', (timeSig) => {
    const song = createTestSong([{ type: 'ending', bars: 'C' }], { timeSig });
    for (const styleId of ['campfire-pop', 'country-waltz', 'celtic-jig']) {
      expect(listPartNotes(arrangeSong(song, findBuiltInStyle(styleId)!), 'Bass')).toHaveLength(1);
    }
  });

  it('lets the last root ring when the song has no ending', () => {
    const bass = listPartNotes(arrangeSong(createTestSong('C'), style), 'Bass');
    expect(listNoteNames(bass)).toBe('C2 G2 C2 C2');
    expect(bass[3]!.tick + bass[3]!.duration).toBeGreaterThan(1920);
  });
});

describe('humanising', () => {
  const song = createTestSong([{ bars: 'C | C | C | C', repeatCount: 16 }], { tempo: 125 });
  const parts = [{ plays: 'drums', verse: { snare: 'xx xx xx xx' } }];

  it('varies drum velocities with a standard deviation of about 7', () => {
    const notes = arrangeSong(song, createTestStyle(parts));
    const variance =
      notes.reduce((sum, { velocity }) => sum + (velocity - 88) ** 2, 0) / notes.length;
    expect(Math.sqrt(variance)).toBeCloseTo(7, 0);
  });

  it('delays notes by at most timingJitterMs', () => {
    // At 125 BPM, a tick lasts one millisecond.
    const delays = arrangeSong(song, createTestStyle(parts, { timingJitterMs: 12 })).map(
      ({ tick }) => tick % 240,
    );
    expect([Math.min(...delays), Math.max(...delays)]).toEqual([0, 12]);
  });

  it('plays about half of the optional notes', () => {
    const notes = arrangeSong(
      song,
      createTestStyle([{ plays: 'drums', verse: { snare: 'x? x? x? x?' } }]),
    );
    expect(notes.length / 256).toBeCloseTo(0.5, 1);
  });

  it('does not depend on ids', () => {
    const style = findBuiltInStyle('medium-swing')!;
    expect(arrangeSong(createTestSong('C | F'), style)).toEqual(
      arrangeSong(createTestSong('C | F'), style),
    );
  });
});
