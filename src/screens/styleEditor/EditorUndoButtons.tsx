import type { ReactElement } from 'react';

import { UndoButtons } from '../../components/UndoButtons';
import { useAppStore, useStores } from '../../hooks/useStores';

export function EditorUndoButtons(): ReactElement {
  const { undo, redo } = useStores().styleEditor.getState();
  const canUndo = useAppStore('styleEditor', ({ undoRevisions }) => undoRevisions.length > 0);
  const canRedo = useAppStore('styleEditor', ({ redoRevisions }) => redoRevisions.length > 0);
  return <UndoButtons canUndo={canUndo} canRedo={canRedo} onUndo={undo} onRedo={redo} />;
}
