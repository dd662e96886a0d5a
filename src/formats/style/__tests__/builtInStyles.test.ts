import { readFileSync } from 'node:fs';
import { createTestSong } from '../../../../test/createTestSong';
import { listAllStyles } from '../../../../test/styles/createTestStyle';
import { arrangeSong } from '../../../../test/styles/measureNotes';
import { GENRES } from '../../../song/style';
import {
  findBuiltInStyle,
  getDefaultStyle,
  getFallbackStyle,
  listBuiltInStyles,
} from '../builtInStyles';
import { getStyleGrid } from '../getStyleGrid';

const catalogue = readFileSync('test/fixtures/style-catalogue.tsv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map(
    (line) => line.split('\t') as [string, string, string, string, string, string, string, string],
  );

it('has 65 styles in 10 genres, 12 of them free', () => {
  const summaries = listBuiltInStyles();
  expect(summaries).toHaveLength(65);
  expect([...new Set(summaries.map(({ genre }) => genre))]).toEqual(GENRES);
  expect(summaries.filter(({ isPro }) => !isPro)).toHaveLength(12);
});

it('lists the styles of the catalogue in its order', () => {
  expect(listBuiltInStyles()).toEqual(
    catalogue.map(([id, genre, name, isFree, timeSig, tempo]) => ({
      id,
      genre,
      name,
      isPro: isFree === '0',
      isUser: false,
      timeSig,
      tempo: Number(tempo),
    })),
  );
});

it("gives each style the catalogue's feel and number of parts", () => {
  const describeFeel = (ratio: number, unit: number) =>
    ratio < 0.55 ? 'even' : `${ratio <= 0.6 && unit === 8 ? 'light ' : ''}swing ${unit}`;
  const facts = listAllStyles().map(({ id, swingRatio, swingUnit, parts }) => [
    id,
    describeFeel(swingRatio, swingUnit),
    parts.length,
  ]);
  expect(facts).toEqual(
    catalogue.map(([id, , , , , , feel, parts]) => [
      id,
      feel.includes('swing') ? feel : 'even',
      parts.split(',').length,
    ]),
  );
});

it('inserts no bass note only in One Drop Reggae and Salsa', () => {
  const styles = listAllStyles().filter(({ parts }) => parts.some((part) => part.restsOnChanges));
  expect(styles.map(({ id }) => id)).toEqual(['salsa', 'one-drop-reggae']);
});

it('gives electronic kits no timing drift', () => {
  const electronicStyles = listAllStyles().filter(
    ({ parts: [drums] }) => drums?.followMode === 'drum' && [24, 25].includes(drums.instrument),
  );
  expect(new Set(electronicStyles.map((style) => style.timingJitterMs))).toEqual(new Set([0]));
});

it('compiles to plain data that plays the same after a JSON round trip', () => {
  const song = createTestSong('C | Am7 F | G');
  for (const style of listAllStyles()) {
    const copy = { ...JSON.parse(JSON.stringify(style)), id: 'copy', isUser: true };
    expect(JSON.stringify(arrangeSong(song, copy))).toBe(JSON.stringify(arrangeSong(song, style)));
  }
});

it('compiles a style once, and finds none for an unknown id', () => {
  expect(findBuiltInStyle('samba')).toBe(findBuiltInStyle('samba'));
  expect(findBuiltInStyle('polka')).toBeUndefined();
});

it('falls back to the first free style of the genre', () => {
  expect(GENRES.map((genre) => getFallbackStyle(genre))).toMatchObject(
    GENRES.map((genre) => ({ genre, isPro: false })),
  );
  expect(getFallbackStyle('Ballad').id).toBe('piano-ballad');
});

it.each([
  ['4/4', 'campfire-pop'],
  ['3/4', 'country-waltz'],
  ['2/2', 'country-two-step'],
  ['6/8', 'six-eight-ballad'],
  ['12/8', 'blues-shuffle'],
  ['5/4', 'medium-swing'],
] as const)('defaults to a free style in %s: %s', (timeSig, id) => {
  expect(getDefaultStyle(timeSig).id).toBe(id);
});

describe('getStyleGrid', () => {
  const formatRows = (id: string) =>
    getStyleGrid(findBuiltInStyle(id)!).rows.map((row) =>
      row.map((cell) => (cell > 0 ? 'x' : '.')).join(''),
    );

  it('shows the drums of the verse', () => {
    expect(formatRows('campfire-pop').slice(0, 2)).toEqual([
      'x.x.x.x.x.x.x.x.',
      '....x.......x...',
    ]);
  });

  it('shows the rhythm parts of a style without drums', () => {
    expect(formatRows('bluegrass')[0]).toBe('x.......x.......');
  });
});
