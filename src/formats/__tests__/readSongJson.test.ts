import { listImportErrors, readFixture, readTestSong } from '../../../test/readTestSong';
import { listSongNotes } from '../../song/recordedNotes';
import { listSections } from '../../song/song';

const SAMPLE = readFixture('late-train-home.json');
const sections = [{ bars: ['C'] }];

describe('song JSON', () => {
  it('reads the sample', () => {
    const { song, form, keyName, warnings } = readTestSong(SAMPLE);
    expect(song).toMatchObject({
      title: 'Late Train Home',
      styleId: 'piano-ballad',
      tempo: 84,
      timeSig: '4/4',
    });
    expect([keyName, form, warnings]).toEqual(['C', 'Intro, Verse x2, Chorus, Ending', []]);
    expect(Object.values(song.tracks)).toMatchObject([
      { part: 'Melody', instrument: 65, isDrumKit: false },
    ]);
    expect(listSongNotes(song, song.trackOrder[0])).toMatchObject([
      { tick: 7680, duration: 480, pitch: 67, velocity: 88 },
      { tick: 8160, duration: 480, pitch: 69, velocity: 84 },
      { tick: 8640, duration: 960, pitch: 72, velocity: 96 },
    ]);
  });

  it.each([
    ['Slow One.v2.json', 'Slow One.v2'],
    [null, 'Imported song'],
  ])('takes the title of the file %j as %j', (fileName, title) => {
    expect(readTestSong({ sections }, fileName).song.title).toBe(title);
  });

  it.each([
    ['4/4', 'campfire-pop', 104],
    ['3/4', 'country-waltz', 108],
    ['2/2', 'country-two-step', 88],
    ['6/8', 'six-eight-ballad', 56],
    ['12/8', 'blues-shuffle', 112],
    ['5/4', 'medium-swing', 132],
  ])('gives a song in %s the style %s and its tempo', (timeSig, styleId, tempo) => {
    expect(readTestSong({ timeSig, sections }).song).toMatchObject({ styleId, tempo });
  });

  it.each([
    [{ key: 'F#m' }, 'F#m'],
    [{ key: 'B♭', mode: 'Minor' }, 'Bbm'],
    [{ key: 9 }, 'Am'],
    [{ key: '0' }, 'C'],
    [{ mode: 'major' }, 'C'],
  ])('reads the key %j as %s and leaves the chords at concert pitch', (fields, keyName) => {
    const source = { ...fields, sections: [{ bars: ['Am', 'F', 'C', 'G'] }] };
    expect(readTestSong(source)).toMatchObject({ keyName, chart: 'Am | F | C | G' });
  });

  it('rounds a fractional tempo', () => {
    expect(readTestSong({ tempo: 119.6, sections }).song.tempo).toBe(120);
  });

  it('plays outro and coda as endings, and any other word as a labelled verse', () => {
    const { song } = readTestSong({
      sections: ['outro', 'Coda', 'Bridge'].map((type) => ({ type, bars: ['C'] })),
    });
    expect(listSections(song).map(({ type, label }) => [type, label])).toEqual([
      ['ending', null],
      ['ending', null],
      ['verse', 'Bridge'],
    ]);
  });

  it('keeps only the listed settings of a style part', () => {
    const tracks = [
      { part: 'bass', mute: true },
      { kind: 'style', part: 'Guitar 2', pan: -20, solo: 'TRUE' },
    ];
    const { song } = readTestSong({ sections, tracks });
    expect(song.partSettings).toEqual({ 'Guitar 2': { pan: -20 } });
    expect([song.mutedTrackIds, song.soloedTrackIds]).toEqual([['part:Bass'], ['part:Guitar 2']]);
  });

  it('warns of an unknown field and an unknown style', () => {
    expect(readTestSong({ composer: 'Me', styleId: 'polka', sections }).warnings).toEqual([
      'Line 2: "composer" is not a field that Barline knows, so it is ignored.',
      'Line 3: "polka" is not one of Barline\'s styles, so the song uses Campfire Pop.',
    ]);
  });

  it('reports every error with its line, field and value', () => {
    const text = SAMPLE.replace('84', '500')
      .replace('"4/4"', '"7/8"')
      .replace('Bb9', 'H9')
      .replace('"repeatCount": 2', '"repeatCount": 17')
      .replace('67, 88', '128, 88');
    expect(listImportErrors(text)).toEqual([
      'Line 7: tempo is 500, but it must be from 30 to 300.',
      'Line 8: timeSig is "7/8", but it must be one of 2/2, 3/4, 4/4, 5/4, 6/8, 12/8.',
      'Line 11: repeatCount of section 2 is 17, but it must be from 1 to 16.',
      'Line 12: in bar 6 of section 3, "H9" is not a chord that Barline knows.',
      'Line 20: pitch of note 1 of track 1 is 128, but it must be from 0 to 127.',
    ]);
  });

  it('stops at 100 errors', () => {
    const invalidSection = { bars: new Array(60).fill('H') };
    expect(listImportErrors({ sections: [invalidSection, invalidSection] })).toHaveLength(100);
  });

  it.each([
    [{ formatVersion: 2, sections: 'new' }, 'update the app'],
    [{}, 'the song has no "sections"'],
    [[], 'it must be an object'],
    [{ sections: [] }, 'at least one section'],
    [{ title: 'x'.repeat(61), sections }, 'must have 1 to 60 characters, not 61'],
    [{ key: 'Am', mode: 'major', sections }, 'key names a minor key'],
    [{ tempo: 'fast', sections }, 'tempo is "fast", but it must be a number from 30 to 300'],
    [{ sections: [{ bars: ['C D E F G'] }] }, 'bar 1 of section 1 is "C D E F G"'],
    [{ sections: [{ bars: [null] }] }, 'bar 1 of section 1 is null'],
    [
      { sections: [{ bars: new Array(65).fill('C') }] },
      'section 1 has 65 bars, but it must have from 1 to 64',
    ],
    [{ sections: new Array(129).fill(sections[0]) }, '129 sections, but a song holds at most 128'],
    [
      { sections: new Array(5).fill({ repeatCount: 16, bars: new Array(64).fill('C') }) },
      'more than 4,096 bars',
    ],
    [
      { sections, tracks: new Array(33).fill({ kind: 'recorded' }) },
      '33 recorded tracks, but a song holds at most 32',
    ],
    [{ sections, tracks: [{ notes: new Array(50_001).fill('bad') }] }, 'at most 50,000 notes'],
    [
      { sections, tracks: [{ notes: new Array(50_000).fill('bad') }, { notes: ['bad'] }] },
      '50,001 notes, but a song holds at most 50,000',
    ],
    [
      { sections, tracks: [{ notes: [[1920, 1, 60, 90]] }] },
      'tick of note 1 of track 1 is 1920, but it must be from 0 to 1,919',
    ],
    [{ sections, tracks: [{ notes: [[0, 1, 60]] }] }, 'must be four numbers'],
    [{ sections, tracks: [{ kind: 'style', part: 'Kazoo' }] }, 'part of track 1 is "Kazoo"'],
    [
      { sections, tracks: [{ kind: 'style', part: 'Bass', notes: [[0, 1, 60, 90]] }] },
      'only a track whose kind is "recorded"',
    ],
    [
      '{"tempo": 90,\n"Tempo": 100, "sections": [{"bars": ["C"]}]}',
      'Line 2: tempo is already given on line 1',
    ],
    ['{"tempo": 90\n"sections": []}', 'Line 2: "sections" needs a comma before it'],
    ['Your song:\n{"sections": [{"bars": ["C"]}]}', 'Line 1: "Your" is not valid JSON'],
    ['{“tempo”: 90}', 'straight double quotes'],
    ['{"sections": [{"bars": ["C"', 'the file ends before the song does'],
  ])('refuses case %#, naming the cause', (source, message) => {
    expect(listImportErrors(source)).toEqual([expect.stringContaining(message)]);
  });
});
