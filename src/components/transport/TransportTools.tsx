import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import { IconButton } from '../IconButton';
import { PadsToggle } from '../recording/PadsToggle';

/** Undo, redo, the practice sheet and the keyboard. */
export function TransportTools({ onOpenPractice }: { onOpenPractice(): void }): ReactElement {
  const { commands } = useStores();
  const canUndo = useAppStore('song', (state) => state.canUndo);
  const canRedo = useAppStore('song', (state) => state.canRedo);
  return (
    <View className="flex-row">
      <IconButton
        icon="undo"
        accessibilityLabel="Undo"
        isDisabled={!canUndo}
        onPress={commands.undo}
      />
      <IconButton
        icon="redo"
        accessibilityLabel="Redo"
        isDisabled={!canRedo}
        onPress={commands.redo}
      />
      <IconButton icon="speedometer" accessibilityLabel="Practice" onPress={onOpenPractice} />
      <PadsToggle />
    </View>
  );
}
