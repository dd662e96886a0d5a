import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { MidiBinding, MidiControl, MidiTarget } from '../../song/midiBinding';
import { isLevelAction, listControlModes } from '../../store/midi/controlModes';
import { isSameControl, isSameTarget } from '../../store/midi/matchBindings';
import {
  ACTION_ICONS,
  ACTION_TITLES,
  describeBinding,
  describeControl,
  describeTarget,
  MODE_LABELS,
} from './bindingLabels';

function getInstruction({ action }: MidiTarget, control: MidiControl | null): string {
  if (control) return `Got ${describeControl(control)}…`;
  return isLevelAction(action)
    ? 'Listening… Move a knob or fader'
    : 'Listening… Press a pad, button or pedal once';
}

function BindingMenu({ binding }: { binding: MidiBinding }): ReactElement {
  const { setControlMode, clearBinding } = useStores().midiBindings.getState();
  const [isOpen, setIsOpen] = useState(false);
  const modeActions = listControlModes(binding).map((mode): MenuAction => ({
    ...MODE_LABELS[mode],
    isSelected: mode === binding.controlMode,
    onPress: () => setControlMode(binding.id, mode),
  }));
  const clearAction: MenuAction = {
    label: 'Clear this control',
    isDestructive: true,
    onPress: () => clearBinding(binding.id),
  };
  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        className="-mx-2"
        accessibilityLabel={`Options for ${describeTarget(binding)}`}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isOpen={isOpen}
        title={describeTarget(binding)}
        actions={[...modeActions, clearAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface BindingRowProps {
  target: MidiTarget;
  isLocked?: boolean;
}

/** One action with its control. The icon lights up while that control is sending. */
export function BindingRow({ target, isLocked = false }: BindingRowProps): ReactElement {
  const { startLearning, cancelLearning } = useStores().midiBindings.getState();
  const binding = useAppStore('midiBindings', ({ bindings }) =>
    bindings.find((candidate) => isSameTarget(candidate, target)),
  );
  const learning = useAppStore('midiBindings', (state) =>
    state.learning && isSameTarget(state.learning.target, target) ? state.learning : null,
  );
  const isActive = useAppStore('midiDevices', ({ activity }) => {
    const message = binding && activity[binding.deviceId];
    return message !== undefined && binding !== undefined && isSameControl(message, binding);
  });
  const restingText = binding ? describeBinding(binding) : 'Not mapped';

  return (
    <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
      <Icon
        name={ACTION_ICONS[target.action]}
        size={22}
        color={isActive || learning ? 'success' : 'textSecondary'}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="label" className="text-[15px]">
          {ACTION_TITLES[target.action]}
        </Text>
        <Text
          variant="meta"
          aria-live="polite"
          color={learning ? 'success' : binding ? 'textPrimary' : 'textSecondary'}
        >
          {learning ? getInstruction(target, learning.control) : restingText}
        </Text>
      </View>
      {binding && !learning && <BindingMenu binding={binding} />}
      {learning ? (
        <Button size="small" variant="primary" label="Cancel" onPress={cancelLearning} />
      ) : (
        <Button
          size="small"
          label="Learn"
          icon={isLocked ? 'lock' : undefined}
          accessibilityLabel={`Learn ${describeTarget(target)}${isLocked ? ', needs Pro' : ''}`}
          onPress={() => startLearning(target)}
        />
      )}
    </View>
  );
}
