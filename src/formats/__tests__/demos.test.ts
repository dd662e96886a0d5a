import { DEMO_FILES } from '../../../assets/demos';
import { readTestSong } from '../../../test/readTestSong';
import { countSongNotes } from '../../song/noteSummary';
import { listSections } from '../../song/song';
import { GENRES } from '../../song/style';
import { getTimeline } from '../../song/timeline';
import { listDemoSongs } from '../demos';
import { findBuiltInStyle } from '../style/builtInStyles';

describe('the demo songs', () => {
  const demos = listDemoSongs();

  it('are one for each genre, on free styles', () => {
    expect(demos.map((demo) => findBuiltInStyle(demo.styleId))).toMatchObject(
      GENRES.map((genre) => ({ genre, isPro: false })),
    );
  });

  it.each(Object.entries(DEMO_FILES))(
    'include %s, a full form that imports without a warning',
    (name, file) => {
      const demo = demos.find(({ id }) => id === `demo-${name}`);
      const types = listSections(demo).map(({ type }) => type);
      expect([demo.isDemo, types[0], types.at(-1)]).toEqual([true, 'intro', 'ending']);
      expect(getTimeline(demo).writtenBarCount).toBeGreaterThanOrEqual(24);
      expect(readTestSong(file).warnings).toEqual([]);
    },
  );

  it('have at least three melodies', () => {
    expect(demos.filter((demo) => countSongNotes(demo) > 100).length).toBeGreaterThanOrEqual(3);
  });

  it('have at least three songs that are not in 4/4', () => {
    expect(demos.filter((demo) => demo.timeSig !== '4/4').length).toBeGreaterThanOrEqual(3);
  });
});
