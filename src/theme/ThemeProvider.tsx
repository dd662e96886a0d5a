import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ThemeId } from '../store/themePreference';
import { createAccentColors, type AccentColors } from './accents';
import { parseChannels } from './color';
import { THEME_PRESETS, type ThemeColors } from './presets';

export interface Theme extends AccentColors {
  id: ThemeId;
  isDark: boolean;
  colors: ThemeColors;
}

function createTheme(id: ThemeId): Theme {
  const { isDark, colors } = THEME_PRESETS[id];
  return { id, isDark, colors, ...createAccentColors(isDark) };
}

const ThemeContext = createContext(createTheme('graphite'));

/** Returns the current colours as values, for SVG, sliders and animated styles. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeProviderProps {
  themeId: ThemeId;
  children: ReactNode;
}

/** Fills its parent, and provides the theme to `useTheme` and, as variables, to class names. */
export function ThemeProvider({ themeId, children }: ThemeProviderProps): ReactElement {
  const theme = useMemo(() => createTheme(themeId), [themeId]);
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(theme.colors).map(([name, color]) => [
            `--${name}`,
            parseChannels(color).join(' '),
          ]),
        ),
      ),
    [theme],
  );
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
