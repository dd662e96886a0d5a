import { listChangedKeys } from '../song/patches';
import { getRecord, listSections, type Song, type StoredNotes } from '../song/song';
import { formatStyleReference, type SongDocument, type UndoEntry } from '../song/undoRing';
import type { SongSummary } from './SongStore';
import type { SqlDatabase } from './SqlDatabase';

/*
 * A song is one row of `songs`, plus one row of `song_records` for each section, bar, track and
 * bar of a track's notes. SQLite's JSON functions split and join the records, so that a
 * collection crosses the native boundary as one string.
 */

type Collection = Record<string, unknown>;

const SUMMARY_COLUMNS =
  'id, title, style_id AS styleId, tempo, time_sig AS timeSig, created_at AS createdAt, updated_at AS updatedAt';

function getNotesCollectionName(trackId: string): string {
  return `notes/${trackId}`;
}

/** The records that differ by identity from `savedSong`, by collection. A removed one is `undefined`. */
function listChangedRecords(song: Song, savedSong: Song | undefined): Record<string, Collection> {
  const changes: Record<string, Collection> = {};
  for (const name of ['sections', 'bars', 'tracks'] as const) {
    for (const id of listChangedKeys(savedSong?.[name] ?? {}, song[name])) {
      (changes[name] ??= {})[id] = song[name][id];
    }
  }
  for (const barId of listChangedKeys(savedSong?.notes ?? {}, song.notes)) {
    const notesByTrackId = song.notes[barId] ?? {};
    for (const trackId of listChangedKeys(savedSong?.notes[barId] ?? {}, notesByTrackId)) {
      (changes[getNotesCollectionName(trackId)] ??= {})[barId] = notesByTrackId[trackId];
    }
  }
  return changes;
}

async function writeCollection(
  database: SqlDatabase,
  songId: string,
  name: string,
  changedRecords: Collection,
): Promise<void> {
  const changedIds = Object.keys(changedRecords);
  const removedIds = changedIds.filter((id) => changedRecords[id] === undefined);
  if (removedIds.length > 0) {
    await database.runAsync(
      'DELETE FROM song_records WHERE song_id = ? AND collection = ? AND id IN (SELECT value FROM json_each(?))',
      [songId, name, JSON.stringify(removedIds)],
    );
  }
  if (removedIds.length < changedIds.length) {
    await database.runAsync(
      'INSERT OR REPLACE INTO song_records SELECT ?, ?, key, value FROM json_each(?)',
      [songId, name, JSON.stringify(changedRecords)],
    );
  }
}

async function writeUndoEntries(
  database: SqlDatabase,
  songId: string,
  entries: readonly UndoEntry[],
  savedEntries: readonly UndoEntry[],
): Promise<void> {
  if (entries === savedEntries) return;
  await database.runAsync(
    'DELETE FROM undo_entries WHERE song_id = ? AND seq NOT IN (SELECT value FROM json_each(?))',
    [songId, JSON.stringify(entries.map(({ seq }) => seq))],
  );
  const newEntries = entries.filter((entry) => !savedEntries.includes(entry));
  for (const { seq, patch, inversePatch } of newEntries) {
    await database.runAsync('INSERT OR REPLACE INTO undo_entries VALUES (?, ?, ?, ?)', [
      songId,
      seq,
      patch,
      inversePatch,
    ]);
  }
}

/** Writes the records that differ by identity from `savedDocument`. Call it in a transaction. */
export async function writeSongRows(
  database: SqlDatabase,
  { song, undoEntries, undoCount }: SongDocument,
  savedDocument: SongDocument | null,
): Promise<void> {
  const {
    id,
    title,
    styleId,
    tempo,
    timeSig,
    createdAt,
    updatedAt,
    sections,
    bars,
    tracks,
    notes,
    ...details
  } = song;
  await database.runAsync(
    savedDocument
      ? 'UPDATE songs SET title = ?, style_id = ?, tempo = ?, time_sig = ?, created_at = ?, updated_at = ?, undo_count = ?, details = ? WHERE id = ?'
      : 'INSERT INTO songs (title, style_id, tempo, time_sig, created_at, updated_at, undo_count, details, id) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)',
    [title, styleId, tempo, timeSig, createdAt, updatedAt, undoCount, JSON.stringify(details), id],
  );
  for (const [name, records] of Object.entries(listChangedRecords(song, savedDocument?.song))) {
    await writeCollection(database, id, name, records);
  }
  await writeUndoEntries(database, id, undoEntries, savedDocument?.undoEntries ?? []);
}

/** Does to every stored song what `replaceStyle` does to a document. Call it in a transaction. */
export async function replaceStyleInRows(
  database: SqlDatabase,
  styleId: string,
  replacementStyleId: string,
): Promise<void> {
  const styleIds = [styleId, replacementStyleId];
  await database.runAsync('UPDATE songs SET style_id = ?2 WHERE style_id = ?1', styleIds);
  await database.runAsync(
    'UPDATE undo_entries SET patch = replace(patch, ?1, ?2), inverse_patch = replace(inverse_patch, ?1, ?2) WHERE instr(patch, ?1) OR instr(inverse_patch, ?1)',
    styleIds.map(formatStyleReference),
  );
}

export function readSongSummaries(database: SqlDatabase): Promise<SongSummary[]> {
  return database.getAllAsync(`SELECT ${SUMMARY_COLUMNS} FROM songs ORDER BY rowid`, []);
}

/** Throws if a record that the song refers to is missing. */
function assertComplete(song: Song): void {
  for (const { barIds } of listSections(song))
    barIds.forEach((barId) => getRecord(song.bars, barId));
  song.trackOrder.forEach((trackId) => getRecord(song.tracks, trackId));
}

export async function readSongRows(database: SqlDatabase, songId: string): Promise<SongDocument> {
  const [row] = await database.getAllAsync<SongSummary & { undoCount: number; details: string }>(
    `SELECT ${SUMMARY_COLUMNS}, undo_count AS undoCount, details FROM songs WHERE id = ?`,
    [songId],
  );
  if (!row) throw new Error(`no song has songId "${songId}"`);
  const collectionRows = await database.getAllAsync<{ collection: string; records: string }>(
    'SELECT collection, json_group_object(id, json(value)) AS records FROM song_records WHERE song_id = ? GROUP BY collection',
    [songId],
  );
  const undoEntries = await database.getAllAsync<UndoEntry>(
    'SELECT seq, patch, inverse_patch AS inversePatch FROM undo_entries WHERE song_id = ? ORDER BY seq',
    [songId],
  );

  const parseCollection = <Records>(name: string): Records =>
    JSON.parse(
      collectionRows.find(({ collection }) => collection === name)?.records ?? '{}',
    ) as Records;
  const { undoCount, details, ...summary } = row;
  const notes: Record<string, Record<string, StoredNotes>> = {};
  const song: Song = {
    ...(JSON.parse(details) as Song),
    ...summary,
    sections: parseCollection('sections'),
    bars: parseCollection('bars'),
    tracks: parseCollection('tracks'),
    notes,
  };
  assertComplete(song);
  for (const barId in song.bars) notes[barId] = {};
  for (const trackId of song.trackOrder) {
    const records = parseCollection<Record<string, StoredNotes>>(getNotesCollectionName(trackId));
    for (const barId in records) getRecord(notes, barId)[trackId] = getRecord(records, barId);
  }
  return { song, undoEntries, undoCount };
}
