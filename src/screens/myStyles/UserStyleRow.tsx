import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { DrumPatternArtwork } from '../../components/DrumPatternArtwork';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { pluralizeNoun } from '../../song/formatCount';
import type { Style } from '../../song/style';
import { useSongTitles } from './useSongTitles';

const TILE_SIZE = 48;

interface UserStyleRowProps {
  style: Style;
  isLocked: boolean;
  onPress(): void;
  onOpenMenu(): void;
}

export function UserStyleRow({
  style,
  isLocked,
  onPress,
  onOpenMenu,
}: UserStyleRowProps): ReactElement {
  const songCount = useSongTitles(style.id).length;
  const usage = songCount > 0 && `In\u00a0${songCount}\u00a0${pluralizeNoun(songCount, 'song')}`;
  const details = [style.genre, style.timeSig, `${style.tempo}\u00a0bpm`, usage]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="mb-2 flex-row items-center rounded-card border border-outline bg-surface">
      <Touchable
        accessibilityLabel={`Edit ${style.name}`}
        accessibilityHint={isLocked ? `${details}. Needs Pro.` : details}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5"
        onPress={onPress}
        onLongPress={onOpenMenu}
      >
        <DrumPatternArtwork style={style} width={TILE_SIZE} height={TILE_SIZE} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {style.name}
          </Text>
          <Text variant="meta" numberOfLines={2}>
            {details}
          </Text>
        </View>
        {isLocked && <Badge label="Pro" icon="lock" />}
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        accessibilityLabel={`Actions for ${style.name}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}
