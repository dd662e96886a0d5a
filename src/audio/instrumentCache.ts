import type { Instrument } from '../music/instruments';
import type { LoadedInstrument } from './loadInstrument';
import { getInstrumentFileName } from './zoneMap';

/** Room for the playing style and most of the next one. Instruments in use may exceed it. */
export const CACHE_CAPACITY_BYTES = 112e6;

export interface InstrumentCache {
  /** Resolves to the instruments that failed to load. */
  load(instruments: readonly Instrument[]): Promise<Instrument[]>;
  get(fileName: string): LoadedInstrument | undefined;
}

export function createInstrumentCache(
  loadFile: (fileName: string) => Promise<LoadedInstrument>,
  getFileNamesInUse: () => string[],
): InstrumentCache {
  /** In order of last request, oldest first. */
  const loaded = new Map<string, LoadedInstrument>();
  const loading = new Map<string, Promise<LoadedInstrument>>();
  const activeRequests = new Set<string[]>();

  async function requestFile(fileName: string): Promise<void> {
    const promise =
      loading.get(fileName) ?? Promise.resolve(loaded.get(fileName) ?? loadFile(fileName));
    loading.set(fileName, promise);
    try {
      const instrument = await promise;
      loaded.delete(fileName);
      loaded.set(fileName, instrument);
    } finally {
      loading.delete(fileName);
    }
  }

  function evictUnused(): void {
    const retained = new Set([...getFileNamesInUse(), ...[...activeRequests].flat()]);
    let byteCount = [...loaded.values()].reduce((sum, entry) => sum + entry.byteCount, 0);
    for (const [fileName, instrument] of loaded) {
      if (byteCount <= CACHE_CAPACITY_BYTES) return;
      if (retained.has(fileName)) continue;
      loaded.delete(fileName);
      byteCount -= instrument.byteCount;
    }
  }

  return {
    async load(instruments) {
      const fileNames = instruments.map(getInstrumentFileName);
      activeRequests.add(fileNames);
      const results = await Promise.allSettled(fileNames.map(requestFile));
      evictUnused();
      activeRequests.delete(fileNames);
      return instruments.filter((_, index) => results[index]?.status === 'rejected');
    },
    get: (fileName) => loaded.get(fileName),
  };
}
