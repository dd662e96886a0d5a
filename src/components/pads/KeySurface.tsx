import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { useTheme } from '../../theme/ThemeProvider';
import type { KeyZone } from './keyZones';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface KeySurfaceProps {
  zone: KeyZone;
  accessibilityLabel: string;
  className: string;
  style: ViewStyle;
  /** Plays the key for a screen reader, which delivers no touches. */
  onActivate(zone: KeyZone): void;
  renderContent(isHeld: boolean): ReactNode;
}

/** A key or pad. It lights while its pitch is held, on the screen or on a controller. */
export function KeySurface({
  zone,
  accessibilityLabel,
  className,
  style,
  onActivate,
  renderContent,
}: KeySurfaceProps): ReactElement {
  const { pitch, ...frame } = zone;
  const { partColors } = useTheme();
  const isHeld = useAppStore('performance', ({ heldPitches }) => heldPitches.includes(pitch));
  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isHeld}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(zone)}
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
