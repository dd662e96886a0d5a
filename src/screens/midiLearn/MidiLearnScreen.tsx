import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import type { TransportAction } from '../../song/midiBinding';
import { describeControl, describeTarget } from './bindingLabels';
import { BindingRow } from './BindingRow';
import { MixerSection } from './MixerSection';

const TRANSPORT_ACTIONS: TransportAction[] = [
  'play',
  'record',
  'loop',
  'nextSection',
  'finishAfterPass',
  'undo',
  'cursorLeft',
  'cursorRight',
];

const FURTHER_ACTIONS: TransportAction[] = [
  'goToStart',
  'tempoUp',
  'tempoDown',
  'keyUp',
  'keyDown',
  'metronome',
  'redo',
];

function ActionList({ actions }: { actions: TransportAction[] }): ReactElement {
  return (
    <Card isList>
      {actions.map((action) => (
        <BindingRow key={action} target={{ action, stripIndex: null }} />
      ))}
    </Card>
  );
}

function ReplacementDialog(): ReactElement | null {
  const { confirmReplacement, cancelLearning } = useStores().midiBindings.getState();
  const replacement = useAppStore('midiBindings', (state) => state.replacement);
  if (!replacement) return null;
  const { binding, existing } = replacement;
  return (
    <ConfirmDialog
      isOpen
      title="Replace this control?"
      message={`${describeControl(existing)} on ${existing.deviceName} is mapped to “${describeTarget(existing)}”. Use it for “${describeTarget(binding)}” instead?`}
      confirmLabel="Replace"
      onConfirm={confirmReplacement}
      onCancel={cancelLearning}
    />
  );
}

export function MidiLearnScreen({ navigation }: ScreenProps<'MidiLearn'>): ReactElement {
  const { cancelLearning, loadBindings } = useStores().midiBindings.getState();
  const status = useAppStore('midiBindings', (state) => state.status);
  const hasDevice = useAppStore('midiDevices', ({ devices }) =>
    devices.some(({ isConnected }) => isConnected),
  );
  useFocusEffect(useCallback(() => cancelLearning, [cancelLearning]));

  return (
    <Screen isScrollable header={<ScreenHeader eyebrow="Controllers" title="MIDI Learn" />}>
      {status === 'loading' && <LoadingState label="Loading your controls…" />}
      {status === 'error' && (
        <EmptyState
          className="grow"
          icon="alert-circle-outline"
          title="Your controls could not be read"
          message="They are still stored."
          action={{ label: 'Try again', onPress: () => void loadBindings() }}
        />
      )}
      {status === 'ready' && (
        <>
          {hasDevice ? (
            <Text color="textSecondary">Tap Learn, then press or move a control.</Text>
          ) : (
            <Banner
              icon="midi-port"
              title="No controller connected"
              message="Connect one to map its controls."
              action={{
                label: 'Devices',
                onPress: () => navigation.navigate('MidiDevices', undefined, { pop: true }),
              }}
            />
          )}
          <SectionHeading title="Transport" />
          <ActionList actions={TRANSPORT_ACTIONS} />
          <SectionHeading title="More" className="mt-2" />
          <ActionList actions={FURTHER_ACTIONS} />
          <MixerSection />
          <ReplacementDialog />
        </>
      )}
    </Screen>
  );
}
