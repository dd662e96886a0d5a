import type { SongStore } from '../../src/database/SongStore';

type StorageFault = 'none' | 'writes' | 'reads';

export interface FaultySongStore extends SongStore {
  getFault(): StorageFault;
  setFault(fault: StorageFault): void;
}

/** Wraps `songStore` so that its reads or its writes can be made to fail. */
export function createFaultySongStore(songStore: SongStore): FaultySongStore {
  let fault: StorageFault = 'none';
  const methods = Object.entries(songStore).map(([name, method]) => {
    const kind = /^(list|load)/.test(name) ? 'reads' : 'writes';
    const callMethod = (...parameters: unknown[]): Promise<unknown> =>
      fault === kind
        ? Promise.reject(new Error(`forced failure of ${name}`))
        : method(...parameters);
    return [name, callMethod];
  });
  return {
    ...Object.fromEntries(methods),
    getFault: () => fault,
    setFault(nextFault) {
      fault = nextFault;
    },
  };
}
