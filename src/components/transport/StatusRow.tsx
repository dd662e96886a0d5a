import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import { transposeKey } from '../../music/key';
import { COMMAND_LABELS } from '../../store/commands';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatKey, KEY_CYCLE_LABELS } from './transportLabels';
import { useSoundingKey, useSoundingTempo } from './useSoundingValues';

/** Both chips share one line of a 360 pt window. */
const MAX_FONT_SCALE = 1.05;

/** Says which trainers are on, and turns them off with one tap. */
function TrainerChip(): ReactElement {
  const { transport } = useStores();
  const targetTempo = useAppStore('transport', ({ speedTrainer }) => speedTrainer?.targetTempo);
  const keyCycle = useAppStore('transport', (state) => state.keyCycle);
  const nextShiftSemitones = useAppStore('transport', ({ keyShift, nextKeyShift }) =>
    nextKeyShift === null ? null : nextKeyShift - keyShift,
  );
  const tempo = useSoundingTempo();
  const key = useSoundingKey();
  const nextKeyText =
    nextShiftSemitones !== null && `Next key ${formatKey(transposeKey(key, nextShiftSemitones))}`;
  const text = [
    keyCycle && (nextKeyText || `Keys: ${KEY_CYCLE_LABELS[keyCycle].toLowerCase()}`),
    targetTempo && (tempo === targetTempo ? `At ${tempo}` : `${tempo} to ${targetTempo}`),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      accessibilityLabel="Turn off the trainer"
      accessibilityHint={text}
      hitSlop={4}
      onPress={transport.getState().turnOffTrainers}
      className="min-h-9 shrink flex-row items-center gap-1.5 rounded-full border border-warning/50 bg-warning/10 px-3"
    >
      <Icon name="speedometer" size={16} color="warning" />
      <Text
        variant="label"
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-[13px]"
      >
        {text}
      </Text>
      <Icon name="close" size={16} color="textSecondary" />
    </Touchable>
  );
}

/** Shows an active trainer, a pending jump or an interruption. Renders nothing otherwise. */
export function StatusRow({ className }: { className?: string }): ReactElement | null {
  const { commands } = useStores();
  const isTraining = useAppStore('transport', (state) => !!(state.speedTrainer ?? state.keyCycle));
  const pendingCommand = useAppStore('transport', (state) => state.pendingCommand);
  const isInterrupted = useAppStore('transport', ({ status }) => status === 'interrupted');
  if (isInterrupted) {
    return (
      <View role="alert" className={joinClasses('flex-row items-center gap-2 py-1', className)}>
        <Icon name="pause-circle" size={18} color="warning" />
        <Text variant="meta" color="textPrimary" className="shrink">
          Paused by a call, another app or your headphones. Play carries on from this bar.
        </Text>
      </View>
    );
  }
  if (!isTraining && !pendingCommand) return null;
  const commandName = pendingCommand === 'finish' ? 'finishAfterPass' : 'nextSection';
  return (
    <View className={joinClasses('flex-row gap-2 py-1', className)}>
      {isTraining && <TrainerChip />}
      {pendingCommand && (
        <Chip
          isPill
          isSelected
          label={pendingCommand === 'finish' ? 'Last pass' : COMMAND_LABELS.nextSection}
          accessibilityLabel={`Cancel: ${COMMAND_LABELS[commandName]}`}
          role="button"
          icon="close"
          maxFontScale={MAX_FONT_SCALE}
          onPress={commands[commandName]}
        />
      )}
    </View>
  );
}
