import { listImportErrors, readFixture, readTestSong } from '../../../test/readTestSong';

describe('a chart with bar lines', () => {
  it('reads the sample blues', () => {
    const { song, form, keyName, chart, warnings } = readTestSong(readFixture('slow-blues.txt'));
    expect(song).toMatchObject({
      title: 'Blue Hour',
      tempo: 56,
      timeSig: '12/8',
      styleId: 'blues-shuffle',
    });
    expect([keyName, form, warnings]).toEqual(['A', 'Verse x2, Ending', []]);
    expect(chart).toBe(
      'A7 | D9 | A7 | % | D9 | D#dim7 | A7/E | F#7#9 | Bm7 | E13 | A7 A7/C# D7 D#dim7 | A7/E F9 E7#9 || A7 Bb9 | A9',
    );
  });

  it.each([
    ['C | Am | F G', 'C | Am | F G'],
    ['||C|Am||F|G|]', 'C | Am | F | G'],
    ['| C |   | % | G |', 'C | % | % | G'],
    ['| C / / G | F/// | C . G . |', 'C . . G | F | C G'],
    ['| C - - G | F - G | Am-G | C, G |', 'C . . G | F G | Am G | C G'],
    ['| C7 (b9) | (G7) | C6/9 | Bb(add9) |', 'C7b9 | G7 | C6/9 | Bbadd9'],
    ['| C^7 | A-7 | Dh7 G7alt | Eo7 |', 'Cmaj7 | Am7 | Dm7b5 G7alt | Edim7'],
    ['| c | am | f♯m7♭5 | N.C. |', 'C | Am | F#m7b5 | N.C.'],
    ['｜Ｃ｜Ａｍ｜', 'C | Am'],
    ['| [C]Row me | [G]home [D]now |', 'C | G D'],
    ['| C G | x | F | ./. |', 'C G | C G | F | F'],
    ['| C | G | %% | | F |', 'C | G | C | G | F'],
    ['| C | G |\n|---|---|\n| F | C |', 'C | G | F | C'],
  ])('reads %j', (text, chart) => {
    expect(readTestSong(text)).toMatchObject({ chart, warnings: [] });
  });

  it.each([
    ['| D |: C | G :| F |', 'D | C | G | C | G | F'],
    ['|: C :|: G :| |: F :|', 'C | C | G | G | F | F'],
    ['| D |\n||: C | G :|| x3', 'D | C | G | C | G | C | G'],
    ['|: C :|3x D |', 'C | C | C | D'],
    ['| D |\n| C | G | (2x)', 'D | C | G | C | G'],
    ['| C | G :| F |', 'C | G | C | G | F'],
    ['𝄆 C | G 𝄇 F |', 'C | G | C | G | F'],
    ['|: C | Am |1. F | G :|2. G | C |', 'C | Am | F | G | C | Am | G | C'],
    ['|: C |[1 F :|[2 G |', 'C | F | C | G'],
    ['|: C |1 F :|2 G |', 'C | F | C | G'],
    ['{ C7 | G }\n[ F | D ]', 'C7 | G | C7 | G | F | D'],
    ['|: C |N1 F :|N2 G |', 'C | F | C | G'],
    ['|: C |1,2. F :|3. G |', 'C | F | C | F | C | G'],
    ['|: C |1. F :|2. G :|3. A |', 'C | F | C | G | C | A'],
    ['| C |\n1st ending: | F |\n2nd ending: | G |', 'C | F | C | G'],
    ['|: C |\n1. | F :|\n2. | G |', 'C | F | C | G'],
    ['|: C |\n[1.] | F :|\n[2.] | G |', 'C | F | C | G'],
    ['|: C |\n1.\n| F :|\n2.\n| G |', 'C | F | C | G'],
    ['[Verse]\n|: C |\n[Chorus]\n| G :|', 'C || G || C || G'],
  ])('writes out the repeats of %j', (text, chart) => {
    expect(readTestSong(text)).toMatchObject({ chart, warnings: [] });
  });

  it.each([
    [
      '[Intro] | C |\nVerse 2:\n| G |\nCHORUS x2\n| F |\n(Bridge)\n| D |\nOutro | C |',
      'Intro, Verse 2, Chorus x2, Bridge, Ending',
    ],
    ['[A]\n| C |\nB:\n| F |\n*C | G |\nD\n| C |', 'A, B, C, D'],
    ['A: | C | G |\nB: |: F :|\nShout chorus:\n| G |', 'A, B x2, Shout chorus'],
    [
      'Intro |: C | G :|\n## Verse\n| C |\n**Chorus**\n| F |\n--- Solo ---\n| G |',
      'Intro x2, Verse, Chorus, Solo',
    ],
    ['[Verse] (x3)\n| C |\n[Chorus x2]\n| F |\nEnding: | C |', 'Verse x3, Chorus x2, Ending'],
    ['Verse 1 - softly\n| C |\nOutro - | G |', 'Verse 1, Ending'],
    ['[イントロ]\n| C |\n【サビ】\n| F |', 'イントロ, サビ'],
  ])('finds the sections of %j', (text, form) => {
    expect(readTestSong(text)).toMatchObject({ form, warnings: [] });
  });

  it.each([
    'Key: Bb\nTempo: 96\nTime: 3/4',
    'KEY : B♭ major\ntempo = 96 BPM\nTime signature: 3 / 4',
    'Key: Bb | Tempo: 96 | Time: 3/4',
    'Key of Bb\n♩ = 96\n3/4 time',
    'Key: Bb, 96 bpm\nMeter: 3/4',
    'Tempo: 96 bpm   Key: Bb   Time: 3/4',
    'Artist: Abba\nTuning: E A D G B E\nOriginal key: G\nKey: Bb (no capo)\nBPM: 95.6\nTime: 3/4',
    '{key: Bb}\n{tempo:96}{meta: time 3/4}',
  ])('reads the headers %j', (headers) => {
    expect(readTestSong(`Key Largo\n${headers}\n| F |`)).toMatchObject({
      song: { title: 'Key Largo', tempo: 96, timeSig: '3/4' },
      keyName: 'Bb',
      chart: 'F',
      warnings: [],
    });
  });

  it.each([
    'Blues in F',
    'Plan B',
    'Time After Time',
    'Go',
    'Bridge Over the Bay',
    'AC/DC: "Live"?',
    'Café ①',
    '夜の列車',
    'Song [Live]',
    'Summer 1969',
    'Me | You',
  ])('takes the first line %j as the title', (title) =>
    expect(readTestSong(`${title}\n| C |`)).toMatchObject({
      song: { title },
      chart: 'C',
      warnings: [],
    }),
  );

  it('takes a time signature from the first bar, and warns of a later change', () => {
    const { song, warnings } = readTestSong('3/4 | C | G |\n| 2/4 F |');
    expect(song.timeSig).toBe('3/4');
    expect(warnings).toEqual([
      'Line 2: a song has one time signature, so the change to "2/4" is ignored.',
    ]);
  });

  it.each(['D.C.', 'D.S. al Coda', 'To Coda', 'Fine', '𝄋', '(D.C. al Fine)'])(
    'warns of %s with its line',
    (sign) => {
      const { chart, warnings } = readTestSong(`| C |\n| F | G | ${sign}`);
      expect(chart).toBe('C | F | G');
      expect(warnings).toEqual([expect.stringContaining(`Line 2: "${sign}" is not followed`)]);
    },
  );

  it.each([
    ['| C |\n|: F | G |', 'Line 2: the repeat |: has no :|'],
    ['| C (let ring) |', 'Line 1: "(let ring)" is not a chord'],
    ['| C | G |\n| Row me | home now |', 'Line 2: "| Row me | home now |" is read as lyrics'],
    ['| F G | % |', 'Line 1: % holds the last chord of "F G"'],
    ['Tempo: slowly\n| C |', 'Line 1: the tempo "slowly" is not a single number'],
    ['Style: Polka\n| C |', 'Line 1: "Polka" is not one of Barline\'s styles'],
    ['Style: Country Waltz\n| C |', 'Line 1: Country Waltz is written in 3/4'],
  ])('warns about %j', (text, warning) => {
    expect(readTestSong(text).warnings).toEqual([expect.stringContaining(warning)]);
  });

  it('reports every bad bar once, with its line', () => {
    expect(listImportErrors('Tempo: 500\nTime: 3/4\n|: C | H7 :|\n| C D E F |')).toEqual([
      'Line 1: tempo is 500, but it must be from 30 to 300.',
      'Line 3: in bar 2, "H7" is not a chord that Barline knows.',
      'Line 4: bar 3 is "C D E F": it has 4 chords, but a bar of 3/4 holds 3.',
    ]);
  });

  it.each([
    '| 1 | 4 | 5 |',
    '| I | vi | IV | V |',
    'Time: 7/8\n| C |',
    '| C | x5000',
    '',
    'Only some words',
  ])('refuses %j', (text) => {
    expect(listImportErrors(text)).not.toEqual([]);
  });

  it('splits a run of more than 64 bars into sections', () => {
    const { chart } = readTestSong(`[Chorus]\n${'| C | G |\n'.repeat(70)}`);
    expect(chart.split('||').map((section) => section.split('|').length)).toEqual([64, 64, 12]);
  });
});
