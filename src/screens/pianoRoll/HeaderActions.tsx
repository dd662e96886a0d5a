import type { ReactElement } from 'react';

import { UndoButtons } from '../../components/pianoRoll/UndoButtons';
import { PadsToggle } from '../../components/recording/PadsToggle';
import { PositionDisplay } from '../../components/transport/PositionDisplay';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';

/** What the compact transport bar leaves out. */
export function HeaderActions(): ReactElement {
  const { commands } = useStores();
  const { isWide } = usePane();
  const canUndo = useAppStore('song', (state) => state.canUndo);
  const canRedo = useAppStore('song', (state) => state.canRedo);
  const isCountingIn = useAppStore('transport', ({ status }) => status === 'countIn');
  return (
    <>
      {(isWide || isCountingIn) && <PositionDisplay />}
      <UndoButtons
        canUndo={canUndo}
        canRedo={canRedo}
        onUndo={commands.undo}
        onRedo={commands.redo}
      />
      <PadsToggle />
    </>
  );
}
