import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import { isActiveStatus } from '../../store/transport/transportState';
import { Button } from '../Button';
import { EntryKey, KEY_GAP, KeyRow } from './EntryKey';
import { readEntryTarget, type EntryTarget } from './entryTarget';

const NextBarButton = memo(function NextBarButton({
  isLastInSection,
  isStacked,
}: {
  isLastInSection: boolean;
  isStacked: boolean;
}): ReactElement {
  const { editor } = useStores();
  return (
    <Button
      label="Next bar"
      variant="primary"
      trailingIcon={isLastInSection ? 'plus' : 'chevron-right'}
      accessibilityHint={isLastInSection ? 'Adds a bar to this section' : undefined}
      className={isStacked ? undefined : 'flex-1'}
      onPress={() => editor.getState().moveToNextBar()}
    />
  );
});

interface EntryNavigationProps {
  target: EntryTarget;
  keyWidth: number;
  /** Puts Next bar under the other keys, not beside them. */
  isStacked: boolean;
}

/** Previous bar, play from this bar, Done and Next bar. */
export function EntryNavigation({
  target,
  keyWidth,
  isStacked,
}: EntryNavigationProps): ReactElement {
  const stores = useStores();
  const { editor, transport } = stores;
  const isPlaying = useAppStore('transport', ({ status }) => isActiveStatus(status));

  function togglePlayback(): void {
    if (isPlaying) transport.getState().stop();
    else void transport.getState().playFrom((readEntryTarget(stores) ?? target).barStartTick);
  }

  return (
    <View className={isStacked ? undefined : 'flex-row pt-1.5'} style={{ gap: KEY_GAP }}>
      <View className={isStacked ? undefined : 'w-[54%]'}>
        <KeyRow>
          <EntryKey
            icon="chevron-left"
            accessibilityLabel="Previous bar"
            width={keyWidth}
            isDisabled={target.barNumber === 1}
            onPress={() => editor.getState().moveToPreviousBar()}
          />
          <EntryKey
            icon={isPlaying ? 'stop' : 'play'}
            accessibilityLabel={isPlaying ? 'Stop' : 'Play from this bar'}
            width={keyWidth}
            onPress={togglePlayback}
          />
          <EntryKey
            label="Done"
            width={keyWidth}
            labelSize={15}
            onPress={() => editor.getState().closeEntry()}
          />
        </KeyRow>
      </View>
      <NextBarButton isLastInSection={target.laterBarCount === 0} isStacked={isStacked} />
    </View>
  );
}
