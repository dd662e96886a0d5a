import type { ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useStores';
import { Icon } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Touchable } from '../Touchable';

interface ArmButtonProps {
  trackId: string;
  trackName: string;
}

/** Arms a recorded track, from its mixer strip. */
export function ArmButton({ trackId, trackName }: ArmButtonProps): ReactElement {
  const { armTrack } = useStores().performance.getState();
  const isArmed = useAppStore('performance', ({ armedTrackId }) => armedTrackId === trackId);
  return (
    <Touchable
      role="switch"
      aria-checked={isArmed}
      accessibilityLabel={`Arm ${trackName}`}
      hitSlop={4}
      onPress={() => armTrack(isArmed ? null : trackId)}
      className={joinClasses(
        'h-9 w-9 items-center justify-center rounded-chip border',
        isArmed ? 'border-recording bg-recording' : 'border-outline bg-surfaceRaised',
      )}
    >
      <Icon name="circle" size={14} color={isArmed ? 'onAccent' : 'recording'} />
    </Touchable>
  );
}
