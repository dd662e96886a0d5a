import { useEffect, type RefObject } from 'react';

import type { RollHandle } from '../../components/pianoRoll/rollTypes';
import { useStores } from '../../hooks/useStores';

/** Scrolls to the cursor when it moves or playback starts, and to the pitches being recorded. */
export function useFollowPerformance(rollRef: RefObject<RollHandle | null>): void {
  const { transport, performance } = useStores();

  useEffect(
    () =>
      transport.subscribe(({ cursorTick, status }, previous) => {
        const hasStarted = previous.status === 'stopped' && status !== 'stopped';
        if (hasStarted || cursorTick !== previous.cursorTick)
          rollRef.current?.revealTick(cursorTick);
      }),
    [transport, rollRef],
  );

  useEffect(
    () =>
      performance.subscribe(({ isRecording, heldPitches }, previous) => {
        const newPitch = heldPitches.find((pitch) => !previous.heldPitches.includes(pitch));
        if (isRecording && newPitch !== undefined) rollRef.current?.revealPitch(newPitch);
      }),
    [performance, rollRef],
  );
}
