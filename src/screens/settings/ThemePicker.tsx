import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { joinClasses } from '../../components/joinClasses';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePane } from '../../hooks/usePane';
import { useAppStore } from '../../hooks/useStores';
import { THEME_IDS } from '../../store/themePreference';
import { THEME_PRESETS } from '../../theme/presets';
import { useTheme } from '../../theme/ThemeProvider';

/** Each swatch is drawn in its own theme. */
export function ThemePicker(): ReactElement {
  const currentTheme = useTheme();
  const { isWide } = usePane();
  const setTheme = useAppStore('theme', (state) => state.setValue);
  return (
    <View role="radiogroup" aria-label="Theme" className="flex-row flex-wrap gap-2">
      {THEME_IDS.map((id) => {
        const { name, colors } = THEME_PRESETS[id];
        const isSelected = id === currentTheme.id;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={name}
            className={joinClasses(
              'min-h-12 grow flex-row items-center gap-2 rounded-card border-2 px-3',
              isWide ? 'min-w-[140px]' : 'min-w-[100px]',
            )}
            style={{
              backgroundColor: colors.surfaceRaised,
              borderColor: isSelected ? currentTheme.colors.primary : colors.outline,
            }}
            onPress={() => setTheme(id)}
          >
            <Icon name={isSelected ? 'check-circle' : 'circle'} size={18} tint={colors.primary} />
            <Text variant="label" style={{ color: colors.textPrimary }}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
