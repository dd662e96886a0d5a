import { createSqliteSongStore } from '../src/database/createSqliteSongStore';
import { createNodeDatabase } from './createNodeDatabase';
import { createTestServices } from './createTestServices';

/** The test services on real SQLite, whose calls take several turns and so can interleave. */
export function createSqliteTestServices({ isPro = false } = {}) {
  const database = createNodeDatabase();
  const songStore = createSqliteSongStore(async () => database);
  return { ...createTestServices({ isPro }), songStore, database };
}
