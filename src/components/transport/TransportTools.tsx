import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { PadsToggle } from '../recording/PadsToggle';
import { SongUndoButtons } from '../SongUndoButtons';

/** Undo, redo, the practice sheet and the keyboard. */
export function TransportTools({ onOpenPractice }: { onOpenPractice(): void }): ReactElement {
  return (
    <View className="flex-row">
      <SongUndoButtons />
      <IconButton icon="speedometer" accessibilityLabel="Practice" onPress={onOpenPractice} />
      <PadsToggle />
    </View>
  );
}
