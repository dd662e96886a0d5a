import { Platform } from 'react-native';

/**
 * On a phone, an active gesture stops the list under it from scrolling. A browser would scroll and
 * cancel the gesture, so the preview holds the touch while the chart shows a dragged item.
 */
export function holdScrollWhileDragging(): void {
  if (Platform.OS !== 'web') return;
  document.addEventListener(
    'touchmove',
    (event) => {
      const chart =
        event.target instanceof Element && event.target.closest('[data-testid="chart"]');
      const isDragging = chart && chart.querySelector('[data-testid="drag-preview"]') !== null;
      if (isDragging && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
