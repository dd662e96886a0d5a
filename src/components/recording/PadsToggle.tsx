import type { ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useStores';
import { IconButton } from '../IconButton';

/** Shows and hides the on-screen keyboard and pads. */
export function PadsToggle(): ReactElement {
  const { setOptions } = useStores().performance.getState();
  const arePadsOpen = useAppStore('performance', (state) => state.arePadsOpen);
  return (
    <IconButton
      icon="piano"
      role="switch"
      aria-checked={arePadsOpen}
      accessibilityLabel="Keyboard and pads"
      variant={arePadsOpen ? 'primary' : 'secondary'}
      onPress={() => setOptions({ arePadsOpen: !arePadsOpen })}
    />
  );
}
