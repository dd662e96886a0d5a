import { useState, type ReactElement } from 'react';

import { useAppStore, useStores } from '../../hooks/useStores';
import { playHaptic } from '../haptics';
import { Icon } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RecordOptionsSheet } from './RecordOptionsSheet';

/** Starts and ends recording. A long press opens the choice of live or step. */
export function RecordButton({ className }: { className?: string }): ReactElement {
  const { toggleRecord } = useStores().performance.getState();
  const isRecording = useAppStore('performance', (state) => state.isRecording);
  const isStepMode = useAppStore('performance', ({ recordMode }) => recordMode === 'step');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <>
      <Touchable
        role="switch"
        aria-checked={isRecording}
        accessibilityLabel="Record"
        accessibilityHint={`${isStepMode ? 'Step' : 'Live'} recording. Hold for options.`}
        onPress={() => {
          playHaptic();
          toggleRecord();
        }}
        onLongPress={() => setAreOptionsOpen(true)}
        className={joinClasses(
          'min-h-12 items-center justify-center gap-0.5 rounded-control border',
          isRecording ? 'border-recording bg-recording' : 'border-outline bg-surfaceRaised',
          className,
        )}
      >
        <Icon name="record" color={isRecording ? 'onAccent' : 'recording'} />
        <Text variant="caption" color={isRecording ? 'onAccent' : undefined} numberOfLines={1}>
          {isStepMode ? 'Step' : 'Record'}
        </Text>
      </Touchable>
      <RecordOptionsSheet isOpen={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} />
    </>
  );
}
