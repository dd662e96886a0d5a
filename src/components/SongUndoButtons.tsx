import type { ReactElement } from 'react';

import { useAppStore, useStores } from '../hooks/useStores';
import { QueuedUpdate } from './QueuedUpdate';
import { scheduleTransition } from './scheduleTransition';
import { UndoButtons } from './UndoButtons';

export function SongUndoButtons(): ReactElement {
  const { undo, redo } = useStores().commands;
  const canUndo = useAppStore('song', (state) => state.canUndo);
  const canRedo = useAppStore('song', (state) => state.canRedo);
  return (
    <QueuedUpdate>
      <UndoButtons
        canUndo={canUndo}
        canRedo={canRedo}
        onUndo={() => scheduleTransition(undo)}
        onRedo={() => scheduleTransition(redo)}
      />
    </QueuedUpdate>
  );
}
