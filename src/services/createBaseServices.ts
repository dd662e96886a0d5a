import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { createSqliteSongStore } from '../database/createSqliteSongStore';
import type { CreateId } from '../song/song';
import type { AppLifecycle, Services } from './Services';

const DATABASE_NAME = 'barline.db';
const ID_PREFIX_LENGTH = 10;

/** A random prefix for each launch plus a counter, so that 50,000 notes take one native call. */
function createIdGenerator(): CreateId {
  const prefix = Array.from(getRandomBytes(ID_PREFIX_LENGTH), (byte) =>
    (byte % 32).toString(32),
  ).join('');
  let idCount = 0;
  return () => `${prefix}-${(idCount++).toString(36)}`;
}

const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

/** The real services that the production and the dev entry points share. */
export function createBaseServices(): Pick<
  Services,
  'songStore' | 'preferences' | 'clock' | 'createId' | 'appLifecycle'
> {
  return {
    songStore: createSqliteSongStore(() => openDatabaseAsync(DATABASE_NAME)),
    preferences: AsyncStorage,
    clock: { now: Date.now },
    createId: createIdGenerator(),
    appLifecycle,
  };
}
