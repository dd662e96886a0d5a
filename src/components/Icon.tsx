import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import type { ColorName } from '../theme/presets';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A section, part or genre colour. Takes precedence over `color`. */
  tint?: string;
}

/** A decorative icon. The control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textPrimary',
  tint,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />
  );
});
