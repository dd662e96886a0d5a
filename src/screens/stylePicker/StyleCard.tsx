import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DrumPatternArtwork } from '../../components/DrumPatternArtwork';
import { Icon } from '../../components/Icon';
import { joinClasses } from '../../components/joinClasses';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import { isStyleLocked } from '../../store/accessStore';
import { PreviewButton } from './PreviewButton';
import { PreviewPlayhead } from './PreviewPlayhead';

export const CARD_GAP = 8;
/** The card's padding and border on both sides. */
const ARTWORK_MARGIN = 18;

/** Larger text would run under the preview button. */
const TIMING_MAX_FONT_SCALE = 1.1;

interface StyleCardProps {
  styleId: string;
  width: number;
  onSelect: (styleId: string) => void;
}

export const StyleCard = memo(function StyleCard({
  styleId,
  width,
  onSelect,
}: StyleCardProps): ReactElement | null {
  const { isShort } = usePane();
  const style = useAppStore('styles', (state) => state.findStyle(styleId));
  const isInUse = useAppStore('band', (state) => state.style?.id === styleId);
  const isPreviewing = useAppStore(
    'transport',
    ({ preview }) => preview?.id === styleId && preview.status === 'playing',
  );
  const access = useAppStore('access', (state) => state);
  const songTimeSig = useOpenSong((song) => song.timeSig);
  if (!style) return null;

  const isLocked = isStyleLocked(style, access);
  const isOtherMeter = style.timeSig !== songTimeSig;
  const availability = isLocked ? 'Pro' : access.isPro ? style.genre : 'Free';
  const status = isInUse ? 'In use' : availability;
  const artworkWidth = width - ARTWORK_MARGIN;
  return (
    <View
      className={joinClasses(
        'grow rounded-card border',
        isInUse ? 'border-primary bg-surfaceActive' : 'border-outline bg-surface',
      )}
      style={{ width, marginHorizontal: CARD_GAP / 2, marginBottom: CARD_GAP }}
    >
      <Touchable
        role="radio"
        aria-checked={isInUse}
        accessibilityLabel={style.name}
        accessibilityHint={`Written in ${style.timeSig} at ${style.tempo} bpm. ${status}.`}
        className="grow gap-2 p-2"
        onPress={() => onSelect(styleId)}
      >
        <View>
          <DrumPatternArtwork style={style} width={artworkWidth} height={isShort ? 52 : 72} />
          {isPreviewing && (
            <PreviewPlayhead
              barTicks={getMeter(style.timeSig).barTicks}
              artworkWidth={artworkWidth}
            />
          )}
        </View>
        <View className="grow justify-between gap-0.5 pl-1">
          <Text variant="rowTitle" numberOfLines={2} className="text-[15px]">
            {style.name}
          </Text>
          <View>
            <Text variant="meta" maxFontSizeMultiplier={TIMING_MAX_FONT_SCALE}>
              <Text
                variant="meta"
                maxFontSizeMultiplier={TIMING_MAX_FONT_SCALE}
                color={isOtherMeter ? 'warning' : undefined}
              >
                {isOtherMeter ? `In\u00a0${style.timeSig}` : style.timeSig}
              </Text>
              {` · ${style.tempo}\u00a0bpm`}
            </Text>
            <View
              className={joinClasses(
                'flex-row items-center gap-1 pr-11',
                isShort ? 'mt-1' : 'min-h-[38px]',
              )}
            >
              {isInUse && <Icon name="check-circle" size={14} />}
              {isLocked && <Icon name="lock" size={13} color="textSecondary" />}
              <Text
                variant="meta"
                color={isInUse ? 'textPrimary' : undefined}
                numberOfLines={1}
                className="shrink"
              >
                {status}
              </Text>
            </View>
          </View>
        </View>
      </Touchable>
      <View className="absolute bottom-1.5 right-1.5">
        <PreviewButton style={style} />
      </View>
    </View>
  );
});
