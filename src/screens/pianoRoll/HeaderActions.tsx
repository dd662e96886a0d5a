import type { ReactElement } from 'react';

import { PadsToggle } from '../../components/recording/PadsToggle';
import { SongUndoButtons } from '../../components/SongUndoButtons';
import { PositionDisplay } from '../../components/transport/PositionDisplay';
import { usePane } from '../../hooks/usePane';
import { useAppStore } from '../../hooks/useStores';

/** What the compact transport bar leaves out. */
export function HeaderActions(): ReactElement {
  const { isWide } = usePane();
  const isCountingIn = useAppStore('transport', ({ status }) => status === 'countIn');
  return (
    <>
      {(isWide || isCountingIn) && <PositionDisplay />}
      <SongUndoButtons />
      <PadsToggle />
    </>
  );
}
