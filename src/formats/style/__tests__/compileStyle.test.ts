import { createTestStyle } from '../../../../test/styles/createTestStyle';

function compileVerse(plays: string, verse: unknown, settings: object = {}) {
  return createTestStyle([{ plays, verse, ...settings }]).parts[0]!.patterns.verse;
}

function listTimes(verse: string, settings: object = {}) {
  return compileVerse('bass', verse, settings)
    .notes.map(({ tick, duration }) => `${tick}+${duration}`)
    .join(' ');
}

function listPitches(plays: string, verse: string, settings: object = {}) {
  return compileVerse(plays, verse, settings).notes.map(({ pitch }) => pitch);
}

describe('steps', () => {
  it.each([
    ['subdivides each beat by its steps', '1 11 1.1 .', '0+480 480+240 720+240 960+160 1280+160'],
    ['subdivides a step in parentheses', '1(11) . . .', '0+240 240+120 360+120'],
    ['holds across beats and bars', '. . . .1 | -', '1680+2160'],
    ['continues the last note with a leading hold', '- . . 1', '1440+960'],
    ['repeats a bar for %', '1 . . . | %', '0+480 1920+480'],
    ['halves a staccato note', '1* . . .', '0+240'],
  ])('%s', (_name, verse, expected) => {
    expect(listTimes(verse)).toBe(expected);
  });

  it('rings to the bar line or to the same pitch', () => {
    expect(listTimes('1 5 1 .', { ring: true })).toBe('0+960 480+1440 960+960');
  });

  it("shortens a note's last step by the gate", () => {
    expect(listTimes('1 - . .', { gate: 50 })).toBe('0+720');
  });

  it('repeats a shorter line to the length of the longest', () => {
    const { barCount, notes } = compileVerse('drums', { kick: 'X . . .', snare: '. | . o . .' });
    expect(barCount).toBe(2);
    expect(notes.map(({ tick, pitch }) => [tick, pitch])).toEqual([
      [0, 36],
      [1920, 36],
      [2400, 38],
    ]);
  });

  it('marks only the notes that differ between variations', () => {
    const { notes } = compileVerse('bass', '1 5 . . / 1 . 3 . | 1 . . . > . . . a');
    expect(notes.map(({ variation }) => variation)).toEqual([
      undefined,
      'a',
      'b',
      'stay',
      'change',
    ]);
  });
});

describe('symbols', () => {
  it('reads degrees with accidentals, octaves and stacks', () => {
    expect(listPitches('line', "b3 5, [18]' v")).toEqual([63, 55, 72, 84, 55]);
  });

  it('writes a voicing upwards from its register', () => {
    expect(listPitches('close', 'x 5 L .', { register: 'G3', voices: 3 })).toEqual([
      55, 60, 64, 72, 36,
    ]);
  });

  it('reads b3 on guitar as the alternate bass and a string', () => {
    expect(listPitches('guitar', 'b3 . . .')).toEqual([43, 55]);
  });

  it('applies modifiers', () => {
    expect(compileVerse('bass', '1! 1~ 1?_ 5^').notes).toMatchObject([
      { velocity: 106 },
      { velocity: 68 },
      { isOptional: true, isLate: true },
      { role: 'push' },
    ]);
  });
});

it.each([
  ['bass', '1 . . . | 1 . .', 'test: Bass: verse: steps: bar 2: "1 . ." has 3 beats, expected 4'],
  ['drums', { kick: '. | x q . .' }, 'test: Drums: verse: kick: bar 2: unknown symbol "q"'],
  ['drums', { gong: 'x . . .' }, 'test: Drums: verse: gong: "gong" is not a drum voice'],
  [
    'close',
    ['. | .', '. | . | .'],
    "test: Piano: verse: steps: 2 bars do not divide the pattern's 3",
  ],
  ['line', { register: 'G4', steps: '.' }, "a line's register must be a C"],
  ['bass', '. / . / .', 'has more than two variations'],
])('names the location of an error in a %s pattern %j', (plays, verse, message) => {
  expect(() => compileVerse(plays, verse)).toThrow(message);
});

it('refuses an unknown field, instrument or repeated part', () => {
  expect(() => compileVerse('bass', '.', { volum: 1 })).toThrow(/test: .*volum/);
  expect(() => compileVerse('bass', '.', { instrument: 'Kazoo' })).toThrow(
    'test: Bass: unknown instrument "Kazoo"',
  );
  expect(() => createTestStyle([{ plays: 'bass' }, { plays: 'bass' }])).toThrow(
    'duplicate part name',
  );
});
