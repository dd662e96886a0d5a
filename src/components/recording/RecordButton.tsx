import { useState, type ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useStores';
import { playHaptic } from '../haptics';
import { TransportTile } from '../transport/TransportTile';
import { RecordOptionsSheet } from './RecordOptionsSheet';

/** Starts and ends recording. A long press opens the choice of live or step. */
export function RecordButton({ className }: { className?: string }): ReactElement {
  const { toggleRecord } = useStores().performance.getState();
  const isRecording = useAppStore('performance', (state) => state.isRecording);
  const isStepMode = useAppStore('performance', ({ recordMode }) => recordMode === 'step');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <>
      <TransportTile
        isRecordTile
        icon="record"
        label={isStepMode ? 'Step' : 'Record'}
        isOn={isRecording}
        accessibilityLabel="Record"
        accessibilityHint={`${isStepMode ? 'Step' : 'Live'} recording. Hold for options.`}
        onPress={() => {
          playHaptic();
          toggleRecord();
        }}
        onLongPress={() => setAreOptionsOpen(true)}
        className={className}
      />
      <RecordOptionsSheet isOpen={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} />
    </>
  );
}
