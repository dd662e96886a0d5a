import type { ReactElement } from 'react';

import { Screen, type ScreenLayoutProps } from './Screen';
import { TransportBar } from './transport/TransportBar';

/** A `Screen` above the transport bar. */
export function SongScreen(props: Omit<ScreenLayoutProps, 'bottomBar'>): ReactElement {
  return <Screen {...props} bottomBar={<TransportBar />} />;
}
