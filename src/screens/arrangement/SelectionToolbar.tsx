import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playHaptic } from '../../components/haptics';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { joinClasses } from '../../components/joinClasses';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { getTimeline, type BarRange } from '../../song/timeline';
import { listRangeBars } from '../../store/editor/writtenRange';
import type { ColorName } from '../../theme/presets';

const ONE_ROW_MIN_WIDTH = 480;

interface ToolProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

function Tool({ icon, label, color = 'textPrimary', ...props }: ToolProps): ReactElement {
  return (
    <Touchable className="min-h-11 flex-1 items-center justify-center gap-0.5" {...props}>
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The actions on the selected bars. While it shows, tapping a bar extends the selection. */
export function SelectionToolbar({ selection }: { selection: BarRange }): ReactElement | null {
  const stores = useStores();
  const editor = stores.editor.getState();
  const hasOneRow = usePane().width >= ONE_ROW_MIN_WIDTH;
  const hasClipboard = useAppStore('editor', ({ clipboard }) => clipboard !== null);
  const isChartVisible = useAppStore('editor', (state) => state.isChartVisible);
  const isLooped = useAppStore(
    'transport',
    ({ loopRange }) =>
      loopRange?.startBar === selection.startBar && loopRange.endBar === selection.endBar,
  );
  const bars = listRangeBars(useOpenSong(getTimeline), selection);
  useAndroidBack(isChartVisible, editor.clearSelection);
  const [firstBar] = bars;
  const lastBar = bars[bars.length - 1];
  if (!firstBar || !lastBar) return null;

  const title =
    firstBar === lastBar
      ? `Bar ${firstBar.writtenIndex + 1}`
      : `Bars ${firstBar.writtenIndex + 1}–${lastBar.writtenIndex + 1}`;
  const closeButton = (
    <IconButton icon="close" accessibilityLabel="Clear selection" onPress={editor.clearSelection} />
  );
  return (
    <View
      role="toolbar"
      className={joinClasses(
        'mx-2 my-1 rounded-card border border-outlineStrong bg-surfaceRaised',
        hasOneRow ? 'flex-row items-center py-0.5' : 'pb-1',
      )}
    >
      <View className={joinClasses('flex-row items-center pl-3', hasOneRow && 'flex-1')}>
        <View className={joinClasses('flex-1', !hasOneRow && 'flex-row items-baseline gap-2')}>
          <Text variant="label" aria-live="polite">
            {title}
          </Text>
          <Text variant="meta" numberOfLines={1} className="shrink">
            Tap to extend
          </Text>
        </View>
        {!hasOneRow && closeButton}
      </View>
      <View className={joinClasses('flex-row', hasOneRow && 'w-[290px]')}>
        <Tool
          icon={isLooped ? 'repeat-off' : 'repeat'}
          label={isLooped ? 'No loop' : 'Loop'}
          accessibilityLabel={isLooped ? 'Stop looping selection' : 'Loop selection'}
          onPress={() => stores.transport.getState().setLoop(isLooped ? null : selection)}
        />
        <Tool
          icon="content-copy"
          label="Copy"
          accessibilityLabel="Copy selection"
          onPress={editor.copySelection}
        />
        <Tool
          icon="content-paste"
          label="Paste"
          accessibilityLabel="Paste after selection"
          isDisabled={!hasClipboard}
          onPress={() => editor.pasteAfter(lastBar.barId)}
        />
        <Tool
          icon="table-column-plus-before"
          label="Insert"
          accessibilityLabel="Insert a bar before selection"
          onPress={() => editor.insertBarBefore(firstBar.barId)}
        />
        <Tool
          icon="trash-can-outline"
          label="Delete"
          accessibilityLabel="Delete selection"
          color="recording"
          onPress={() => {
            playHaptic();
            editor.deleteSelection();
          }}
        />
      </View>
      {hasOneRow && closeButton}
    </View>
  );
}
