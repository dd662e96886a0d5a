import { formatModifiedDate } from '../formatModifiedDate';
import { listLibraryItems } from '../listLibraryItems';

function createSummary(title, styleId, tempo, createdDay, updatedDay) {
  const createdAt = `2027-01-0${createdDay}T12:00:00.000Z`;
  const updatedAt = `2027-01-0${updatedDay}T12:00:00.000Z`;
  return { id: title, title, styleId, tempo, timeSig: '4/4', createdAt, updatedAt };
}

const OWN_SONGS = [
  createSummary('Song 10', 'Bossa', 90, 1, 9),
  createSummary('song 2', 'Waltz', 60, 3, 4),
  createSummary('Été', 'Swing', 200, 2, 5),
];

function listItems(options) {
  return listLibraryItems({
    ownSongs: OWN_SONGS,
    demos: [createSummary('Porch', 'Swing', 100, 1, 1)],
    query: '',
    sortOrder: 'updated',
    getStyleName: (styleId) => styleId,
    ...options,
  });
}

const listKeys = (options) => listItems(options).map(({ key }) => key);

test('a song keeps its item when another song changes', () => {
  const [editedSong, ...otherSongs] = OWN_SONGS;
  const items = listItems({ ownSongs: [{ ...editedSong, tempo: 91 }, ...otherSongs] });
  expect(items[2]).toBe(listItems({})[2]);
});

test.each([
  ['updated', ['Song 10', 'Été', 'song 2']],
  ['created', ['song 2', 'Été', 'Song 10']],
  ['title', ['Été', 'song 2', 'Song 10']],
  ['style', ['Song 10', 'Été', 'song 2']],
  ['tempo', ['song 2', 'Song 10', 'Été']],
])('sorts own songs by %s, above the demos', (sortOrder, expected) => {
  expect(listKeys({ sortOrder })).toEqual(['ownHeading', ...expected, 'demoHeading', 'Porch']);
});

test.each([
  ['ETE', ['ownHeading', 'Été']],
  ['swing', ['ownHeading', 'Été', 'demoHeading', 'Porch']],
  [' swing  por', ['demoHeading', 'Porch']],
  ['.*', ['noResults']],
])('the query %j matches titles and style names', (query, expected) => {
  expect(listKeys({ query })).toEqual(expected);
});

test('the modified date counts calendar days, not 24-hour periods', () => {
  const now = new Date(2027, 0, 1, 0, 10);
  const formatDate = (...parts) => formatModifiedDate(new Date(...parts).toISOString(), now);

  expect(formatDate(2027, 0, 1, 0, 5)).toBe('Today');
  expect(formatDate(2026, 11, 31, 23, 55)).toBe('Yesterday');
  expect(formatDate(2026, 11, 30, 23, 55)).toContain('2026');
});
