import { Database } from 'node-sqlite3-wasm';
import type { SqlDatabase } from '../src/database/SqlDatabase';

export interface NodeDatabase extends SqlDatabase {
  /** The number of write statements that succeed before one fails. */
  writesUntilFailure: number;
  /** While true, every query rejects. */
  isUnreadable: boolean;
  /** The parameters of every write statement so far. */
  writtenValues: unknown[];
}

/** Real in-memory SQLite behind expo-sqlite's method names. */
export function createNodeDatabase(): NodeDatabase {
  const database = new Database();

  function countWrite() {
    if (nodeDatabase.writesUntilFailure-- === 0) throw new Error('database or disk is full');
  }

  const nodeDatabase: NodeDatabase = {
    writesUntilFailure: Infinity,
    isUnreadable: false,
    writtenValues: [],
    execAsync: async (source) => database.exec(source),
    async runAsync(source, parameters) {
      countWrite();
      nodeDatabase.writtenValues.push(...parameters);
      return database.run(source, parameters);
    },
    async getAllAsync(source, parameters) {
      if (nodeDatabase.isUnreadable) throw new Error('disk I/O error');
      return database.all(source, parameters) as never;
    },
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        countWrite();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
  return nodeDatabase;
}
