import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { overlayStore } from '../../components/overlays';
import { useAppStore, useStores } from '../../hooks/useStores';
import { isActiveStatus } from '../../store/transport/transportState';

const HIDE_DELAY_MS = 3000;

interface AutoHidingControls {
  isVisible: boolean;
  toggle: () => void;
  /** Restarts the delay. */
  keepVisible: () => void;
}

/** Controls that hide once the band has played for a moment untouched, and return when it stops. */
export function useAutoHidingControls(): AutoHidingControls {
  const { transport } = useStores();
  // Each new object restarts the timer.
  const [visibility, setVisibility] = useState({ isVisible: true });
  const isPlaying = useAppStore('transport', ({ status }) => isActiveStatus(status));
  const hasOpenSheet = useStore(overlayStore, ({ openCount }) => openCount > 0);

  useEffect(() => {
    if (!visibility.isVisible || !isPlaying || hasOpenSheet) return;
    const timer = setTimeout(() => setVisibility({ isVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [visibility, isPlaying, hasOpenSheet]);

  useEffect(
    () =>
      transport.subscribe(({ status }, previous) => {
        if (isActiveStatus(previous.status) && !isActiveStatus(status))
          setVisibility({ isVisible: true });
      }),
    [transport],
  );

  const toggle = useCallback(
    () => setVisibility(({ isVisible }) => ({ isVisible: !isVisible })),
    [],
  );
  return {
    isVisible: visibility.isVisible,
    toggle,
    keepVisible: () => setVisibility({ isVisible: true }),
  };
}
