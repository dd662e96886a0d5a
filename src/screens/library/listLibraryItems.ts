import { matchesSearch } from '../../components/matchesSearch';
import type { SongSummary } from '../../database/SongStore';
import type { SortOrder } from '../../store/librarySortOrder';

export interface ListedSong {
  song: SongSummary;
  isDemo: boolean;
}

export type LibraryItem =
  | ({ type: 'song'; key: string } & ListedSong)
  | { type: 'ownHeading' | 'demoHeading' | 'noSongs' | 'readError' | 'noResults'; key: string };

interface LibraryContent {
  /** `null` when the storage could not be read. */
  ownSongs: readonly SongSummary[] | null;
  demos: readonly SongSummary[];
  query: string;
  sortOrder: SortOrder;
  getStyleName: (styleId: string) => string;
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** ISO timestamps in UTC sort as text, which is much faster than parsing them. */
function compareTimestamps(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function sortSongs(
  songs: SongSummary[],
  { sortOrder, getStyleName }: LibraryContent,
): SongSummary[] {
  const comparators: Record<SortOrder, (first: SongSummary, second: SongSummary) => number> = {
    updated: (first, second) => compareTimestamps(second.updatedAt, first.updatedAt),
    created: (first, second) => compareTimestamps(second.createdAt, first.createdAt),
    title: (first, second) => collator.compare(first.title, second.title),
    style: (first, second) =>
      collator.compare(getStyleName(first.styleId), getStyleName(second.styleId)),
    tempo: (first, second) => first.tempo - second.tempo,
  };
  return songs.sort(comparators[sortOrder]);
}

/** An unchanged song keeps its item, so that the list does not render its row again. */
const itemsBySong = new WeakMap<SongSummary, LibraryItem>();

function getSongItem(song: SongSummary, isDemo: boolean): LibraryItem {
  const item = itemsBySong.get(song) ?? { type: 'song', key: song.id, song, isDemo };
  itemsBySong.set(song, item);
  return item;
}

function createMarker(type: Exclude<LibraryItem['type'], 'song'>): LibraryItem {
  return { type, key: type };
}

/** Returns the rows of the Library: own songs in `sortOrder`, then the demos, each under a heading. */
export function listLibraryItems(content: LibraryContent): LibraryItem[] {
  const { ownSongs, demos, query, getStyleName } = content;
  const isSearching = query.trim() !== '';
  const filterSongs = (songs: readonly SongSummary[]): SongSummary[] =>
    songs.filter(
      (song) => !isSearching || matchesSearch(`${song.title} ${getStyleName(song.styleId)}`, query),
    );
  const createRows = (songs: SongSummary[], isDemo: boolean): LibraryItem[] =>
    songs.map((song) => getSongItem(song, isDemo));

  const ownRows = ownSongs
    ? createRows(sortSongs(filterSongs(ownSongs), content), false)
    : [createMarker('readError')];
  if (ownRows.length === 0 && !isSearching) ownRows.push(createMarker('noSongs'));
  const demoRows = createRows(filterSongs(demos), true);
  if (ownRows.length + demoRows.length === 0) return [createMarker('noResults')];
  return [
    ...(ownRows.length > 0 ? [createMarker('ownHeading'), ...ownRows] : []),
    ...(demoRows.length > 0 ? [createMarker('demoHeading'), ...demoRows] : []),
  ];
}
