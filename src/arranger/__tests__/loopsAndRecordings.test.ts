import { createTestSong } from '../../../test/createTestSong';
import { createTestStyle, listNoteNames } from '../../../test/styles/createTestStyle';
import { arrangeSong, listPartNotes } from '../../../test/styles/measureNotes';
import { findBuiltInStyle } from '../../formats/style/builtInStyles';
import { applyEdit } from '../../song/applyEdit';
import { changeNotes } from '../../song/edits/noteEdits';
import type { Song } from '../../song/song';
import type { Style } from '../../song/style';
import { arrangeBars } from '../arrangeBars';
import { listEntryNotes, listSoundingNotes } from '../soundingNotes';
import type { ArrangeContext } from '../types';

const BAR = 1920;
const silentStyle = createTestStyle([{ plays: 'bass' }]);
const campfirePop = findBuiltInStyle('campfire-pop')!;

function addTrack(song: Song, notes: [number, number][], id = 'melody', isDrumKit = false): Song {
  const track = {
    id,
    part: id,
    isDrumKit,
    instrument: 0,
    volume: 100,
    pan: 0,
    reverb: 0,
    chorus: 0,
  };
  const next = {
    ...song,
    trackOrder: [...song.trackOrder, id],
    tracks: { ...song.tracks, [id]: track },
  };
  const songNotes = notes.map(([tick, duration]) => ({
    id: `${tick}`,
    tick,
    duration,
    pitch: 60,
    velocity: 90,
  }));
  return applyEdit(next, changeNotes(id, { addedNotes: songNotes })).song;
}

function createContext(song: Song, style: Style): ArrangeContext {
  return { song, style, loop: null, loopIteration: 0, jump: null };
}

function playLoop(
  song: Song,
  style: Style,
  startBar: number,
  endBar: number,
  loopIteration = 0,
  keyShift = 0,
) {
  const loop = { startBar, endBar };
  const jump = { fromBar: endBar - 1, toBar: startBar, keyShift, hasFill: false };
  return arrangeBars({ song, style, loop, loopIteration, jump }, loop);
}

describe('loops', () => {
  const pushStyle = createTestStyle([{ plays: 'bass', verse: '- . . .n' }]);

  it("pushes the loop's first chord, and ends every note at the jump", () => {
    const notes = playLoop(createTestSong('C | D | E | F'), pushStyle, 1, 3);
    expect(listNoteNames(notes)).toBe('D2 E2 D2');
    expect(notes[0]!.tick).toBe(BAR);
    expect(notes[2]!.tick + notes[2]!.duration).toBe(3 * BAR);
  });

  it('aims at the new key when the jump shifts it', () => {
    expect(listNoteNames(playLoop(createTestSong('C'), pushStyle, 0, 1, 0, 5))).toBe('C2 F2');
  });

  it('humanises each pass differently and repeatably', () => {
    const song = createTestSong('C | Am | F | G');
    expect(playLoop(song, campfirePop, 0, 4, 1)).not.toEqual(playLoop(song, campfirePop, 0, 4, 2));
    expect(playLoop(song, campfirePop, 0, 4, 1)).toEqual(
      playLoop(song, { ...campfirePop }, 0, 4, 1),
    );
  });

  const fillStyle = createTestStyle([
    { plays: 'drums', verse: { kick: 'x . . .' }, fill: { snare: 'x x x x' } },
  ]);

  it('fills on every second pass of a four-bar loop', () => {
    const song = createTestSong('C | Am | F | G');
    const noteCounts = [0, 1, 2, 3].map((pass) => playLoop(song, fillStyle, 0, 4, pass).length);
    expect(noteCounts).toEqual([4, 5, 4, 5]);
  });

  it('announces a commanded jump with half a fill', () => {
    const jump = { fromBar: 0, toBar: 2, keyShift: 0, hasFill: true };
    const context = { ...createContext(createTestSong('C | F | G'), fillStyle), jump };
    expect(arrangeBars(context, { startBar: 0, endBar: 1 }).map((note) => note.tick)).toEqual([
      0, 960, 1440,
    ]);
  });
});

describe('recorded tracks', () => {
  const song = createTestSong('C | C | C | C');

  it('ends a 3-bar note at the end of a 1-bar loop', () => {
    expect(playLoop(addTrack(song, [[0, 3 * BAR]]), silentStyle, 0, 1, 1)).toMatchObject([
      { tick: 0, duration: BAR },
    ]);
  });

  it.each([0, 1])("sounds a note played early for the loop's first bar on pass %d", (pass) => {
    const early = addTrack(song, [
      [BAR - 50, 480],
      [2 * BAR - 50, 480],
    ]);
    expect(playLoop(early, silentStyle, 1, 2, pass)).toMatchObject([{ tick: BAR, duration: 430 }]);
  });

  it('gives an early note to the bar in which it starts', () => {
    const context = createContext(addTrack(song, [[BAR - 50, 480]]), silentStyle);
    expect(arrangeBars(context, { startBar: 0, endBar: 1 })).toMatchObject([{ tick: BAR - 50 }]);
    expect(arrangeBars(context, { startBar: 1, endBar: 2 })).toEqual([]);
  });

  it('finds a long note that sounds across a tick', () => {
    const context = createContext(addTrack(song, [[0, 3 * BAR]]), silentStyle);
    expect(listSoundingNotes(context, 2 * BAR + 480)).toMatchObject([
      { tick: 0, duration: 3 * BAR },
    ]);
    expect(listEntryNotes(context, 2 * BAR)).toMatchObject([{ tick: 2 * BAR, duration: BAR }]);
  });

  it('starts an early drum note when playback enters at its bar', () => {
    const context = createContext(addTrack(song, [[BAR - 50, 30]], 'kit', true), silentStyle);
    expect(listEntryNotes(context, BAR)).toMatchObject([{ trackId: 'kit', tick: BAR }]);
  });

  it("leaves out the style's last parts beyond 32 tracks", () => {
    let multitrackSong = song;
    for (let index = 0; index < 30; index++)
      multitrackSong = addTrack(multitrackSong, [], `track${index}`);
    const trackIds = new Set(arrangeSong(multitrackSong, campfirePop).map((note) => note.trackId));
    expect(trackIds).toEqual(new Set(['part:Drums', 'part:Bass']));
  });
});

it('ignores mute', () => {
  const song = { ...createTestSong('C'), mutedTrackIds: ['part:Bass'] };
  expect(listPartNotes(arrangeSong(song, campfirePop), 'Bass')).not.toEqual([]);
});

it('changes no note of another block when a chord changes', () => {
  const playLastBlock = (firstChord: string) => {
    const song = createTestSong(`${firstChord} ${'| Dm7 | G7 | C '.repeat(5)}`);
    return arrangeBars(createContext(song, findBuiltInStyle('medium-swing')!), {
      startBar: 8,
      endBar: 16,
    });
  };
  expect(playLastBlock('F#7')).toEqual(playLastBlock('C'));
});
