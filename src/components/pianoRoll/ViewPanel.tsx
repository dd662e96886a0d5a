import type { ReactElement } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { NudgeButtons, type Nudge } from './NudgeButtons';
import { RollPanel } from './RollPanel';
import { scrollBy, zoomBy, type Point, type Viewport } from './viewport';

const ZOOM_FACTOR = 1.4;
const PAGE_FRACTION = 0.75;

interface ViewPanelProps {
  getViewport(): Viewport | null;
  onClose(): void;
}

/** Scrolls and zooms without gestures. */
export function ViewPanel({ getViewport, onClose }: ViewPanelProps): ReactElement {
  function scrollPages({ x, y }: Point): void {
    const viewport = getViewport();
    if (!viewport) return;
    const { width, height } = viewport.frame;
    scheduleOnUI(scrollBy, viewport, x * width * PAGE_FRACTION, y * height * PAGE_FRACTION);
  }

  function zoomView(scale: Point): void {
    const viewport = getViewport();
    if (!viewport) return;
    const { left, top, height } = viewport.frame;
    scheduleOnUI(zoomBy, viewport, scale, { x: left, y: top + height / 2 });
  }

  const nudges: Nudge[] = [
    {
      name: 'Time',
      kind: 'horizontal',
      labels: ['Scroll earlier', 'Scroll later'],
      onNudge: (direction) => scrollPages({ x: direction, y: 0 }),
    },
    {
      name: 'Pitch',
      kind: 'vertical',
      labels: ['Scroll down', 'Scroll up'],
      onNudge: (direction) => scrollPages({ x: 0, y: -direction }),
    },
    {
      name: 'Bar width',
      kind: 'amount',
      labels: ['Narrower bars', 'Wider bars'],
      onNudge: (direction) => zoomView({ x: ZOOM_FACTOR ** direction, y: 1 }),
    },
    {
      name: 'Row height',
      kind: 'amount',
      labels: ['Shorter rows', 'Taller rows'],
      onNudge: (direction) => zoomView({ x: 1, y: ZOOM_FACTOR ** direction }),
    },
  ];
  return (
    <RollPanel title="Scroll and zoom" onClose={onClose}>
      <NudgeButtons nudges={nudges} />
    </RollPanel>
  );
}
