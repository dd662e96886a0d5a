import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import { SCREEN_SOURCE_PREFIX } from '../../store/performance/performanceState';
import { useTheme } from '../../theme/ThemeProvider';
import type { KeyZone } from './keyZones';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const ACTIVATION_DURATION_MS = 250;
const ACTIVATION_VELOCITY = 100;

interface KeySurfaceProps {
  zone: KeyZone;
  accessibilityLabel: string;
  className: string;
  style: ViewStyle;

  renderContent(isHeld: boolean): ReactNode;
}

/** A key or pad. It lights while its pitch is held, on the screen or on a controller. */
export function KeySurface({
  zone,
  accessibilityLabel,
  className,
  style,

  renderContent,
}: KeySurfaceProps): ReactElement {
  const { pitch, ...frame } = zone;
  const { startNote, stopNote } = useStores().performance.getState();
  const { partColors } = useTheme();
  const isHeld = useAppStore('performance', ({ heldPitches }) => heldPitches.includes(pitch));

  /** A screen reader delivers no touches, only an activation. */
  function triggerNote(): void {
    const sourceId = `${SCREEN_SOURCE_PREFIX}activation:${pitch}`;
    startNote(sourceId, pitch, ACTIVATION_VELOCITY, Date.now());
    setTimeout(() => stopNote(sourceId, Date.now()), ACTIVATION_DURATION_MS);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isHeld}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={triggerNote}
      className={className}
      style={[
        { position: 'absolute', pointerEvents: 'box-only' },
        frame,
        style,
        isHeld && { backgroundColor: partColors.recorded },
      ]}
    >
      {renderContent(isHeld)}
    </View>
  );
}
