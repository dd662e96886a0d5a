import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useStores } from '../../../hooks/useStores';
import {
  createDragController,
  type ChartLayout,
  type DragController,
} from './createDragController';
import type { Point } from './dragGeometry';

export interface DragSession extends DragController {
  /** How far the finger has moved since the item was picked up. Gestures set it on the UI thread. */
  translation: SharedValue<Point>;
}

/** The chart's drag state. The returned object keeps its identity. */
export function useDragSession(layout: ChartLayout): DragSession {
  const { song } = useStores();
  const translation = useSharedValue({ x: 0, y: 0 });
  const [session] = useState(() => ({ ...createDragController(translation, song), translation }));
  useEffect(() => session.setLayout(layout));
  useEffect(() => () => session.finish(false), [session]);
  return session;
}
