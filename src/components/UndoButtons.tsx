import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

interface UndoButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  onUndo(): void;
  onRedo(): void;
}

export function UndoButtons({ canUndo, canRedo, onUndo, onRedo }: UndoButtonsProps): ReactElement {
  return (
    <View className="flex-row">
      <IconButton icon="undo" accessibilityLabel="Undo" isDisabled={!canUndo} onPress={onUndo} />
      <IconButton icon="redo" accessibilityLabel="Redo" isDisabled={!canRedo} onPress={onRedo} />
    </View>
  );
}
