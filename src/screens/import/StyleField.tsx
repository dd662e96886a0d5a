import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { TimeSignature } from '../../music/timeSignature';
import type { Style } from '../../song/style';
import { useTheme } from '../../theme/ThemeProvider';
import { StyleChoiceSheet } from './StyleChoiceSheet';

interface StyleFieldProps {
  style: Style;
  fileStyle: Style;
  timeSig: TimeSignature;
  onChange: (styleId: string) => void;
}

export function StyleField({ style, fileStyle, timeSig, onChange }: StyleFieldProps): ReactElement {
  const { genreColors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="eyebrow">Style</Text>
      <Touchable
        accessibilityLabel={`Style: ${style.name}`}
        className="min-h-[46px] flex-row items-center gap-2 rounded-control border border-outlineStrong bg-surfaceRaised px-3"
        onPress={() => setIsSheetOpen(true)}
      >
        <View
          className="h-2 w-2 rounded-full"
          style={{ backgroundColor: genreColors[style.genre] }}
        />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {style.name}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <StyleChoiceSheet
        isOpen={isSheetOpen}
        fileStyle={fileStyle}
        selectedStyleId={style.id}
        timeSig={timeSig}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
