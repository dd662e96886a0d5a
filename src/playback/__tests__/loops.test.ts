import { createTestSong } from '../../../test/createTestSong';
import { addTestTrack } from '../../../test/editTestSong';
import {
  BASS,
  DRUMS,
  formatBarRoots,
  getNoteName,
  listIntervals,
  STRINGS,
} from '../../../test/playbackFixtures';
import { findBuiltInStyle } from '../../formats/style/builtInStyles';
import { getTrainerTempo, listKeyShifts } from '../trainers';
import { startTestPlayer } from './startTestPlayer';

const song = createTestSong([
  { type: 'intro', bars: 'E' },
  { type: 'verse', bars: 'C | Am' },
  { type: 'chorus', bars: 'F | G' },
  { type: 'ending', bars: 'D' },
]);
const verse = { startBar: 1, endBar: 3 };
const chorus = { startBar: 3, endBar: 5 };

describe('loop', () => {
  it('repeats without a gap for 100 passes', async () => {
    const { engine, advanceTo } = await startTestPlayer({ song, loop: chorus });
    advanceTo(399.9);
    expect(listIntervals(engine, BASS)).toEqual(Array(799).fill(0.5));
    expect(formatBarRoots(engine)).toBe(Array(100).fill('F G').join(' '));
  });

  it('plays a 3-bar note inside a 1-bar loop once a pass, on one voice', async () => {
    const { engine, advanceTo } = await startTestPlayer({
      song: addTestTrack(song, 'melody', [[1920, 72, 3 * 1920]]),
      loop: { startBar: 1, endBar: 2 },
    });
    advanceTo(5.9);
    const ranges = engine.getSoundedNotes('melody').map(({ tick, endTick }) => [tick, endTick]);
    expect(ranges).toEqual([
      [0, 1920],
      [1920, 3840],
      [3840, 5760],
    ]);
  });

  it.each([
    ['before', 0, 0.2, chorus, 'E F G F'],
    ['before, in the last beat of a bar,', 0, 1.9, chorus, 'E F G F'],
    ['after', 4, 0.7, verse, 'G C A C'],
  ])(
    'turned on %s the range enters it at a bar line',
    async (_, startBar, seconds, loop, expected) => {
      const { engine, advanceTo, updatePlan } = await startTestPlayer(
        { song },
        { startTick: startBar * 1920 },
      );
      advanceTo(seconds);
      updatePlan({ loop });
      advanceTo(7.9);
      expect(formatBarRoots(engine)).toBe(expected);
      expect(listIntervals(engine, BASS)).toEqual(Array(15).fill(0.5));
    },
  );

  it('lets the intro play into a loop with a lead-in', async () => {
    const { engine, advanceTo } = await startTestPlayer({
      song,
      loop: { ...verse, hasLeadIn: true },
    });
    advanceTo(9.9);
    expect(formatBarRoots(engine)).toBe('E C A C A');
  });

  it('plays on when it is turned off in its last beat', async () => {
    const { engine, advanceTo, updatePlan } = await startTestPlayer({ song, loop: verse });
    advanceTo(3.9);
    updatePlan({ loop: null });
    advanceTo(5.9);
    expect(formatBarRoots(engine)).toBe('C A F');
  });
});

describe('commands', () => {
  it('finish leaves the loop at its end and plays to the end of the song', async () => {
    const { engine, player, listeners, advanceTo } = await startTestPlayer({ song, loop: verse });
    advanceTo(4.2);
    player.setCommand('finish');
    advanceTo(15);
    expect(formatBarRoots(engine)).toBe('C A C A F G D');
    expect(listeners.onEnd).toHaveBeenCalledTimes(1);
  });

  it('a cancelled finish keeps the loop', async () => {
    const { engine, player, advanceTo } = await startTestPlayer({ song, loop: verse });
    advanceTo(0.2);
    player.setCommand('finish');
    advanceTo(2.7);
    player.setCommand(null);
    advanceTo(5.9);
    expect(formatBarRoots(engine)).toBe('C A C');
  });

  it('next section jumps at the next bar line and keeps a loop that holds it', async () => {
    const { engine, player, advanceTo } = await startTestPlayer({
      song,
      loop: { startBar: 1, endBar: 5 },
    });
    advanceTo(0.2);
    player.setCommand('nextSection');
    advanceTo(7.9);
    expect(formatBarRoots(engine)).toBe('C F G C');
  });

  it.each(['finish', 'nextSection'] as const)('%s is announced by a drum fill', async (command) => {
    const listDrumPitches = async (hasCommand: boolean) => {
      const { engine, player, advanceTo } = await startTestPlayer({
        song: createTestSong([{ bars: 'C | C | C | C' }, { type: 'chorus', bars: 'F' }]),
        style: findBuiltInStyle('campfire-pop')!,
        loop: { startBar: 0, endBar: command === 'finish' ? 1 : 4 },
      });
      if (hasCommand) player.setCommand(command);
      advanceTo(1.95);
      return engine.getSoundedNotes(DRUMS).map(({ pitch }) => pitch);
    };
    expect(await listDrumPitches(true)).not.toEqual(await listDrumPitches(false));
  });
});

describe('trainers', () => {
  const fourBarSong = createTestSong('C | Am | F | G');
  const loop = { startBar: 0, endBar: 4 };

  it('the speed trainer steps from 80 to 120 exactly on the loop’s first beat', async () => {
    const speedTrainer = { startTempo: 80, targetTempo: 120, step: 10, passesPerStep: 1 };
    const { engine, advanceTo } = await startTestPlayer({ song: fourBarSong, loop, speedTrainer });
    advanceTo(58);
    const expected = [80, 90, 100, 110, 120, 120].flatMap((tempo) =>
      Array(16).fill(Number((60 / tempo).toFixed(3))),
    );
    expect(listIntervals(engine, BASS).slice(0, 96)).toEqual(expected);
  });

  it('the speed trainer can slow down, every few passes', () => {
    const trainer = { startTempo: 100, targetTempo: 85, step: 10, passesPerStep: 2 };
    expect([0, 1, 2, 3, 4, 9].map((count) => getTrainerTempo(trainer, count))).toEqual([
      100, 100, 90, 90, 85, 85,
    ]);
  });

  it('the key cycle goes through twelve keys by fourths, with no note in the old key', async () => {
    const keyShifts = listKeyShifts('fourth', Math.random);
    const { engine, advanceTo } = await startTestPlayer({ song: fourBarSong, loop, keyShifts });
    advanceTo(12 * 8 + 0.1);
    const passTicks = 4 * 1920;
    const passRoots = engine.getSoundedNotes(BASS).filter(({ tick }) => tick! % passTicks === 0);
    expect(passRoots.map(({ pitch }) => getNoteName(pitch)).join(' ')).toBe(
      'C F Bb Eb Ab Db F# B E A D G C',
    );
    expect(listIntervals(engine, BASS)).toEqual(Array(192).fill(0.5));

    const foreignNotes = [BASS, STRINGS].flatMap((trackId) =>
      engine.getSoundedNotes(trackId).filter(({ tick, endTick, pitch }) =>
        [tick!, endTick! - 1].some((edgeTick) => {
          const degree = (pitch + 12 - keyShifts[Math.floor(edgeTick / passTicks) % 12]) % 12;
          return ![0, 2, 4, 5, 7, 9, 11].includes(degree);
        }),
      ),
    );
    expect(foreignNotes).toEqual([]);
  });

  it.each(['semitone', 'fifth', 'random'] as const)(
    'the %s cycle visits each key once',
    (keyCycle) => {
      let seed = 1;
      const keyShifts = listKeyShifts(
        keyCycle,
        () => (seed = (seed * 16807) % 2147483647) / 2147483647,
      );
      expect([...keyShifts].sort((first, second) => first - second)).toEqual([
        -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6,
      ]);
    },
  );
});
