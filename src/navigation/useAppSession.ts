import { useEffect, useState } from 'react';

import type { Services } from '../services/Services';
import { createStores, loadStores, type Stores } from '../store/createStores';

interface Session {
  stores: Stores;
  loading: Promise<void>;
}

/**
 * Android unmounts the app with its activity, and mounts it again in the same JavaScript runtime.
 * A second set of stores would share the audio engine, the MIDI port and the database with the first.
 */
const sessionsByServices = new WeakMap<Services, Session>();

function getSession(services: Services): Session {
  let session = sessionsByServices.get(services);
  if (!session) {
    const stores = createStores(services);
    session = { stores, loading: loadStores(stores) };
    sessionsByServices.set(services, session);
  }
  return session;
}

/** Returns the one set of stores of `services`, and receives incoming files while mounted. */
export function useAppSession(services: Services): { stores: Stores; isLoaded: boolean } {
  const [{ stores, loading }] = useState(() => getSession(services));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loading.then(() => setIsLoaded(true));
  }, [loading]);

  useEffect(() => {
    if (!isLoaded) return;
    const unsubscribe = stores.importer.getState().receiveIncomingFiles();
    return () => {
      unsubscribe();
      stores.transport.getState().stop();
      // The next navigator would otherwise carry out the last request again.
      stores.navigation.setState({ request: null });
    };
  }, [stores, isLoaded]);

  return { stores, isLoaded };
}
