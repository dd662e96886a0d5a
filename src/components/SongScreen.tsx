import type { ReactElement } from 'react';

import { Screen, type ScreenLayoutProps } from './Screen';
import { TransportBar } from './transport/TransportBar';

interface SongScreenProps extends Omit<ScreenLayoutProps, 'bottomBar'> {
  /** Shows only the transport bar's row of tiles. */
  isCompact?: boolean;
}

/** A `Screen` above the transport bar. */
export function SongScreen({ isCompact, ...props }: SongScreenProps): ReactElement {
  return <Screen {...props} bottomBar={<TransportBar isCompact={isCompact} />} />;
}
