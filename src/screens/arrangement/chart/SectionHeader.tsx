import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { RepeatBadge } from '../../../components/chart/RepeatBadge';
import { SectionTitle } from '../../../components/chart/SectionTitle';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/useStores';
import { getMeter } from '../../../music/timeSignature';
import { getSectionName } from '../../../song/song';
import type { SectionSpan } from '../../../song/timeline';
import { useTheme } from '../../../theme/ThemeProvider';
import { useHandleGesture } from '../drag/useDragGestures';
import { useChartContext } from './ChartContext';

interface SectionControlsProps {
  sectionId: string;
  sectionIndex: number;
  name: string;
}

/** Memoised apart from the title, because every edit of the form makes new spans. */
const SectionControls = memo(function SectionControls({
  sectionId,
  sectionIndex,
  name,
}: SectionControlsProps): ReactElement {
  const { drag, openOverlay } = useChartContext();
  const handleGesture = useHandleGesture(drag, sectionId);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        iconSize={20}
        color="textSecondary"
        accessibilityLabel={`${name} options`}
        onPress={() => openOverlay({ kind: 'sectionMenu', sectionId: sectionId })}
      />
      <GestureDetector gesture={handleGesture}>
        <View
          testID={`drag-handle-${sectionIndex}`}
          collapsable={false}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="drag" size={22} color="textSecondary" />
        </View>
      </GestureDetector>
    </>
  );
});

export const SectionHeader = memo(function SectionHeader({
  span,
}: {
  span: SectionSpan;
}): ReactElement {
  const { sectionColors } = useTheme();
  const { timeSig, openOverlay } = useChartContext();
  const { section } = span;
  const name = getSectionName(section);
  const isLooped = useAppStore(
    'transport',
    ({ loopRange }) =>
      loopRange !== null && loopRange.startBar < span.endBar && loopRange.endBar > span.startBar,
  );
  return (
    <View className="h-11 flex-row items-center pl-4 pr-1">
      <Touchable
        accessibilityLabel={`Edit ${name}`}
        accessibilityHint={`${section.barIds.length} bars, played ${section.repeatCount}×`}
        className="h-11 flex-1 flex-row items-center gap-2.5"
        onPress={() => openOverlay({ kind: 'sectionForm', sectionId: section.id })}
      >
        <SectionTitle
          section={section}
          repeatBadge={<RepeatBadge span={span} barTicks={getMeter(timeSig).barTicks} />}
        />
        {isLooped && <Icon name="repeat" size={18} tint={sectionColors[section.type]} />}
      </Touchable>
      <SectionControls sectionId={section.id} sectionIndex={span.sectionIndex} name={name} />
    </View>
  );
});
