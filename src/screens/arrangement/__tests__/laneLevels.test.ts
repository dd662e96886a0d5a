import { createTestSong } from '../../../../test/createTestSong';
import { BASS, createPlainStyle, DRUMS } from '../../../../test/playbackFixtures';
import { getBandSong, getLaneLevel } from '../lanes/laneLevels';

const style = createPlainStyle();

function formatLane(bars: string, trackId: string, columnCount: number) {
  const song = createTestSong(bars);
  const levels = Array.from({ length: columnCount }, (_, index) =>
    getLaneLevel(song, style, trackId, index, columnCount),
  );
  return levels.map((level) => (level > 0 ? '#' : '.')).join('');
}

test('the bass lane is empty during N.C., and the drum lane is not', () => {
  expect(formatLane('C | N.C. | G', BASS, 6)).toBe('##..##');
  expect(formatLane('C | N.C. | G', DRUMS, 6)).toBe('######');
});

test('a song with more bars than columns is sampled', () => {
  expect(formatLane('C | C | N.C. | N.C. | G | G', BASS, 3)).toBe('#.#');
});

test('a mute needs no new arrangement, but a new key does', () => {
  const song = createTestSong('C');
  const bandSong = getBandSong(song);
  expect(getBandSong({ ...song, mutedTrackIds: [BASS] })).toBe(bandSong);
  expect(getBandSong({ ...song, key: 2 })).not.toBe(bandSong);
});
