import { parseMidi } from 'midi-file';
import { createTestSong } from '../../../test/createTestSong';
import { addTestTrack, applyEdits } from '../../../test/editTestSong';
import { readFixture, readTestSong } from '../../../test/readTestSong';
import { arrangeBars } from '../../arranger/arrangeBars';
import { setTrackLevel } from '../../song/edits/trackEdits';
import { getTimeline } from '../../song/timeline';
import { createFileName } from '../createFileName';
import { encodeMidiFile, listExportableTracks } from '../midi/encodeMidiFile';
import { findBuiltInStyle } from '../style/builtInStyles';
import { runTask } from '../task';

const STYLE = findBuiltInStyle('campfire-pop');

/** Encodes the chosen tracks, and reads them back with an absolute `tick` on each event. */
function exportMidi(song, isChosen = () => true) {
  const { header, tracks } = parseMidi(
    runTask(encodeMidiFile(song, STYLE, listExportableTracks(song, STYLE).filter(isChosen))),
  );
  const [conductor, ...parts] = tracks.map((events) => {
    let tick = 0;
    return events.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
  });
  return { header, conductor, parts };
}

const isRecorded = (track) => track.kind === 'recorded';
const findEvent = (events, type) => events.find((event) => event.type === type);
const listEvents = (events, type) => events.filter((event) => event.type === type);

function addTracks(programs, isDrumKit = false, song = createTestSong('C')) {
  return programs.reduce(
    (result, program, index) =>
      addTestTrack(result, `${isDrumKit ? 'Beat' : 'Melody'} ${index}`, [[0, 60]], {
        program,
        isDrumKit,
      }),
    song,
  );
}

const listChannels = (parts) => parts.map((events) => findEvent(events, 'noteOn').channel);

describe('the MIDI file', () => {
  const { song: sample } = readTestSong(readFixture('late-train-home.json'));

  it('is Type 1 at 480 ticks, with the title and a marker for each section', () => {
    const { header, conductor } = exportMidi(sample);
    expect(header).toEqual({ format: 1, numTracks: 7, ticksPerBeat: 480 });
    expect(findEvent(conductor, 'trackName').text).toBe('Late Train Home');
    expect(listEvents(conductor, 'marker').map(({ text, tick }) => [text, tick / 1920])).toEqual([
      ['Intro', 0],
      ['Verse', 4],
      ['Chorus', 20],
      ['Ending', 28],
    ]);
  });

  it('holds exactly the notes that playback plays', () => {
    const song = addTestTrack(sample, 'Early', [[4 * 1920 - 60, 60, 90_000]]);
    const context = { song, style: STYLE, loop: null, loopIteration: 0, jump: null };
    const notes = arrangeBars(context, { startBar: 0, endBar: getTimeline(song).barCount });
    const { parts } = exportMidi(song);
    listExportableTracks(song, STYLE).forEach((track, index) => {
      const trackNotes = notes.filter(({ trackId }) => trackId === track.id);
      expect(findEvent(parts[index], 'trackName').text).toBe(track.part);
      expect(
        listEvents(parts[index], 'noteOn')
          .map((event) => [event.tick, event.noteNumber, event.velocity])
          .sort(),
      ).toEqual(trackNotes.map((note) => [note.tick, note.pitch, note.velocity]).sort());
      expect(
        listEvents(parts[index], 'noteOff')
          .map((event) => [event.tick, event.noteNumber])
          .sort(),
      ).toEqual(trackNotes.map((note) => [note.tick + note.duration, note.pitch]).sort());
    });
  });

  it.each([
    ['12/8', 60, 666_667, 12, 8],
    ['6/8', 60, 666_667, 6, 8],
    ['2/2', 100, 300_000, 2, 2],
  ])(
    'writes %s at %d as %d µs a quarter',
    (timeSig, tempo, microsecondsPerBeat, numerator, denominator) => {
      const { conductor } = exportMidi(createTestSong('C', { timeSig, tempo }));
      expect(findEvent(conductor, 'setTempo')).toMatchObject({ tick: 0, microsecondsPerBeat });
      expect(findEvent(conductor, 'timeSignature')).toMatchObject({
        tick: 0,
        numerator,
        denominator,
      });
    },
  );

  it.each([
    ['C', 0, 0],
    ['F#', 6, 0],
    ['Gb', -6, 0],
    ['Bbm', -5, 1],
    ['Em', 1, 1],
    ['G#', -4, 0],
  ])('writes the key signature of %s', (keyName, key, scale) => {
    const { conductor } = exportMidi(createTestSong('C', { key: keyName }));
    expect(findEvent(conductor, 'keySignature')).toMatchObject({ key, scale });
  });

  it('sets the program and the mix at tick 0', () => {
    const levels = { volume: 90, pan: -64, reverb: 12, chorus: 34 };
    const song = applyEdits(
      addTracks([65]),
      ...Object.entries(levels).map(([level, value]) => setTrackLevel('Melody 0', level, value)),
    );
    const [events] = exportMidi(song, isRecorded).parts;
    expect(findEvent(events, 'programChange')).toMatchObject({ tick: 0, programNumber: 65 });
    expect(
      listEvents(events, 'controller').map(({ tick, controllerType, value }) => [
        tick,
        controllerType,
        value,
      ]),
    ).toEqual([
      [0, 7, 90],
      [0, 10, 0],
      [0, 91, 12],
      [0, 93, 34],
    ]);
  });

  it('ends a note before it starts the next one of the same pitch', () => {
    const song = addTestTrack(createTestSong('C'), 'Melody', [
      [0, 60, 480],
      [480, 60, 480],
    ]);
    const noteEvents = exportMidi(song, isRecorded).parts[0].filter(
      (event) => event.noteNumber === 60,
    );
    expect(noteEvents.map(({ type, tick }) => `${type} ${tick}`)).toEqual([
      'noteOn 0',
      'noteOff 480',
      'noteOn 480',
      'noteOff 960',
    ]);
  });

  it('skips an empty recorded track, and parts that play nothing', () => {
    const { parts } = exportMidi(addTestTrack(createTestSong('N.C. | N.C.'), 'Empty', []));
    expect(parts.map((events) => findEvent(events, 'trackName').text)).toEqual(['Drums']);
  });

  it('names 22 tracks and puts only the drum tracks on channel 10', () => {
    const song = addTracks(
      [0, 8],
      true,
      addTracks(Array.from({ length: 20 }, (_, index) => index * 5)),
    );
    const { parts } = exportMidi(song, isRecorded);
    expect(parts.map((events) => findEvent(events, 'trackName').text)).toEqual(song.trackOrder);
    expect(listChannels(parts).map((channel) => channel === 9)).toEqual([
      ...new Array(20).fill(false),
      true,
      true,
    ]);
  });

  it('shares a channel between equal instruments first, and only beyond 15 parts', () => {
    const programs = [40, 40, 41, 41, ...Array.from({ length: 12 }, (_, index) => index)];
    const channels = listChannels(exportMidi(addTracks(programs), isRecorded).parts);
    expect(new Set(channels).size).toBe(15);
    expect(channels[3]).toBe(channels[2]);
  });
});

describe('createFileName', () => {
  it.each([
    ['AC/DC: "Live"?', 'AC-DC Live.mid'],
    ['../../notes', 'notes.mid'],
    ['???', 'Song.mid'],
    ['con', 'con Song.mid'],
    ['夜の列車 🎷\n\0', '夜の列車 🎷.mid'],
    ['Blues [live] in C^7', 'Blues (live) in C 7.mid'],
  ])('turns %j into %j', (title, fileName) => {
    expect(createFileName(title, 'mid')).toBe(fileName);
  });
});
