import { listImportErrors, readFixture, readTestSong } from '../../../test/readTestSong';
import { listSections } from '../../song/song';

const ONE_BAR_WARNING =
  'Chords without bar lines last one bar each. Check the chart against the song.';

describe('chords above lyrics', () => {
  it('keeps N.C., adds no chord for a lyric, and repeats the last line', () => {
    const { song, chart, warnings } = readTestSong(
      '[Chorus 2]\nN.C. D A\nA day goes by\nD A Bm G x2',
    );
    expect(listSections(song)).toMatchObject([{ type: 'chorus', label: 'Chorus 2' }]);
    expect(chart).toBe('N.C. | D | A | D | A | Bm | G | D | A | Bm | G');
    expect(warnings).toEqual([ONE_BAR_WARNING]);
  });

  it.each([
    'Am I dreaming',
    'A man',
    'Go go go',
    'Do do',
    'Ah, ah',
    'Be a bad dad',
    'E ela vai',
    'And she said:',
    'I feel fine',
    'Break my heart',
    'Time goes by',
    '(ooh)',
    '夜の列車',
  ])('reads %j as lyrics', (lyric) => {
    expect(readTestSong(`C\n${lyric}\nG`)).toMatchObject({
      chart: 'C | G',
      form: 'Verse',
      warnings: [ONE_BAR_WARNING],
    });
  });

  it.each([
    ['Am - G - F', 'Am | G | F'],
    ['Am-G-F', 'Am | G | F'],
    ['C, G, (Am) F*', 'C | G | Am | F'],
    ['A', 'A'],
    ['c g am f', 'C | G | Am | F'],
    ['C / G / Am', 'C | G | Am'],
    ['C / / / G / D /', 'C | G D'],
    ['Intro: C G', 'C | G'],
    ['[ch]C[/ch] [ch]G[/ch]', 'C | G'],
    ['C\u00A0\u00A0G\tAm\u200B', 'C | G | Am'],
  ])('reads the chord line %j', (line, chart) => {
    expect(readTestSong(line).chart).toBe(chart);
  });

  it.each([
    ['C G Hm F', 'C | G | F', 'Line 2: "Hm" is not a chord that Barline knows'],
    ['G (hold) C', 'G | C', 'Line 2: "(hold)" is not a chord'],
    ['C\nG7 then stop here', 'C', 'Line 3: "G7 then stop here" is read as lyrics'],
    ['C G\nRow me home (x2)', 'C | G', 'Line 3: the repeat is applied to the chords of line 2'],
  ])('says what it did with %j', (text, chart, warning) => {
    expect(readTestSong(`Title\n${text}`)).toMatchObject({
      chart,
      warnings: [ONE_BAR_WARNING, expect.stringContaining(warning)],
    });
  });

  it('reads a sheet as tab sites lay it out', () => {
    const { song, form, chart, keyName, warnings } = readTestSong(`Morning Water Chords
by The Harbour Lights
Difficulty: beginner
Tuning: E A D G B E
Capo: 2nd fret

Cadd9  x32030
G      3-2-0-0-0-3

[Intro]
G  Cadd9  (x2)

e|-----3-----3--|
B|---3---3h5----|
E|-3------------|

[Verse 1]
G              D/F#      Em7
Morning on the water, a long way out

[Chorus]
C        D      G
Row me home

[Verse 2]
Evening on the water

[Solo]

[Chorus]`);
    expect([song.title, keyName]).toEqual(['Morning Water Chords', 'G']);
    expect(form).toBe('Intro x2, Verse 1, Chorus, Verse 2, Chorus');
    expect(chart).toBe('G | Cadd9 || G | D/F# | Em7 || C | D | G || G | D/F# | Em7 || C | D | G');
    expect(warnings).toEqual([
      ONE_BAR_WARNING,
      expect.stringContaining('Line 5: "capo 2nd fret" is not applied'),
      'Line 13: tablature is not read.',
      'Line 25: "Verse 2" has no chords, so it plays those of "Verse 1".',
      'Line 28: "Solo" has no chords, so it is left out.',
      'Line 30: "Chorus" has no chords, so it plays those of "Chorus".',
    ]);
  });
});

describe('ChordPro', () => {
  it('reads directives, inline chords, grids and a recalled chorus', () => {
    const { song, form, chart, keyName } = readTestSong(`# [F] in a comment
{title: Morning Water}
{subtitle: A, B and C}
{key: Em}
{tempo: 88}
{define: Em base-fret 1 frets 0 2 2 0 0 0}
{comment: Intro}
[Em] [C]
{start_of_verse: label="Verse 1"}
[Em]Morning on the wa[D/F#]ter
{end_of_verse}
{soc}
[C]Row me [G]home
{eoc}
[Am]After the chorus
{start_of_tab}
A B C
{end_of_tab}
{start_of_bridge}
{start_of_grid}
| Am . . . | B7 . . . |
{end_of_grid}
{end_of_bridge}
{chorus}`);
    expect([song.title, song.tempo, keyName]).toEqual(['Morning Water', 88, 'Em']);
    expect(form).toBe('Intro, Verse 1, Chorus, Verse, Bridge, Chorus');
    expect(chart).toBe('Em | C || Em | D/F# || C | G || Am || Am | B7 || C | G');
  });

  it("reads OnSong's headers and headings", () => {
    const text =
      'Morning Water\nThe Harbour Lights\nKey: [D]\nFlow: V1 C\n\nVerse 1:\n[D]Morning [G]water\n\nChorus:\n[A]\n[Bm]Row';
    expect(readTestSong(text)).toMatchObject({
      song: { title: 'Morning Water' },
      keyName: 'D',
      form: 'Verse 1, Chorus',
      chart: 'D | G || A | Bm',
      warnings: [ONE_BAR_WARNING],
    });
  });

  it.each(['[C]Row [softly] me [G]home', '[softly]Row [C]me [G]home', '[softly] [C] [G]'])(
    'warns of the bracketed word in %j',
    (line) => {
      expect(readTestSong(line)).toMatchObject({
        chart: 'C | G',
        warnings: [ONE_BAR_WARNING, expect.stringContaining('Line 1: "[softly]" is not a chord')],
      });
    },
  );

  it('reads a comment beside a block directive as the same section', () => {
    const text =
      '{c: Chorus}\n{soc}\n[C]Row\n{eoc}\n{sov}\n{c: Verse 2}\n[G]Home\n{eov}\n{c: Chorus x2}\n{chorus}';
    expect(readTestSong(text).form).toBe('Chorus, Verse 2, Chorus x2');
  });

  it('refuses a file with two songs', () => {
    expect(listImportErrors('[C]One\n{new_song}\n[G]Two')).toEqual([
      'Line 2: a second song starts here. Import one song at a time.',
    ]);
  });
});

describe('every chord spelling', () => {
  const symbols = readFixture('chord-spellings.tsv')
    .trim()
    .split('\n')
    .slice(1)
    .map((row) => row.split('\t')[0]);

  it.each([
    ['between bar lines', (symbol) => `|${symbol}|G|`],
    ['above lyrics', (symbol) => `${symbol} G`],
    ['in brackets', (symbol) => `[${symbol}]Row [G]home`],
  ])('reads %s as it does in JSON', (_, formatLine) => {
    for (const symbol of symbols) {
      expect(readTestSong(formatLine(symbol)).chart).toBe(
        readTestSong({ sections: [{ bars: [symbol, 'G'] }] }).chart,
      );
    }
  });
});

describe('the inferred key', () => {
  it.each([
    ['C | Am | F | G', 'C'],
    ['Am | F | C | G', 'Am'],
    ['Am | Dm | E7 | Am', 'Am'],
    ['Dm7 | G7 | Cmaj7', 'C'],
    ['F | G | C | Am | F | G | C', 'C'],
    ['A7 | D7 | A7 | A7 | D7 | D7 | A7 | A7 | E7 | D7 | A7 | E7', 'A'],
    ['Gb | Cb | Db7 | Gb', 'Gb'],
    ['E5 | G5 | A5 | E5', 'Em'],
    ['N.C. | %', 'C'],
  ])('of %s is %s', (text, keyName) => {
    expect(readTestSong(text).keyName).toBe(keyName);
  });
});

it('reads a sheet of 4,096 bars, one a line, with its lyrics', () => {
  const text = '| F#m7b5 B7 Em7 A7 |\nMorning on the water, a long way from the bay\n'.repeat(4096);
  expect(Object.keys(readTestSong(text).song.bars)).toHaveLength(4096);
});
