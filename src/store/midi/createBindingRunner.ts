import type { Services } from '../../services/Services';
import { MIN_PAN } from '../../song/limits';
import type { MidiBinding, MixerAction, TransportAction } from '../../song/midiBinding';
import type { Commands } from '../commands';
import type { CoreStores } from '../createCoreStores';
import {
  decodeMovement,
  isButtonMode,
  isCursorAction,
  isLevelAction,
  isPress,
} from './controlModes';
import { createLevelWriter } from './createLevelWriter';

/** These change the song or the style, so they run only while a screen shows it. */
const EDIT_ACTIONS: readonly TransportAction[] = [
  'record',
  'undo',
  'redo',
  'tempoUp',
  'tempoDown',
  'keyUp',
  'keyDown',
];

export interface BindingRunnerDependencies extends Pick<
  CoreStores,
  'access' | 'band' | 'navigation' | 'notices' | 'song'
> {
  commands: Commands;
}

export interface BindingRunner {
  /** Acts on one message from the binding's control. */
  runBinding(binding: MidiBinding, value: number): void;
  /** Forgets which controls are pressed, after a disconnection that may have lost a release. */
  resetControls(): void;
}

export function createBindingRunner(
  { clock }: Pick<Services, 'clock'>,
  { access, band, navigation, notices, song, commands }: BindingRunnerDependencies,
): BindingRunner {
  const levels = createLevelWriter(song, clock);
  const previousValues = new Map<string, number>();
  let hasShownProNotice = false;

  function runCommand(
    binding: MidiBinding & { action: TransportAction },
    value: number,
    previousValue: number | undefined,
  ): void {
    if (!navigation.getState().visibleDocument && EDIT_ACTIONS.includes(binding.action)) return;
    if (isCursorAction(binding.action) && !isButtonMode(binding.controlMode)) {
      // One knob moves the cursor both ways.
      const movement = decodeMovement(binding.controlMode, value, previousValue ?? value);
      if (movement !== 0) commands[movement > 0 ? 'cursorRight' : 'cursorLeft']();
    } else if (isPress(binding, value, previousValue ?? 0)) {
      commands[binding.action]();
    }
  }

  /** A Paywall in the middle of a performance would be intrusive, so one notice offers it. */
  function showProNotice(): void {
    if (hasShownProNotice) return;
    hasShownProNotice = true;
    notices.getState().showNotice({
      kind: 'info',
      title: 'Mixer control needs Pro',
      message: 'Your mixer controls are kept.',
      action: { label: 'See Pro', run: access.getState().openPaywall },
    });
  }

  function runMixerAction(
    binding: MidiBinding & { action: MixerAction; stripIndex: number },
    value: number,
    previousValue = 0,
  ): void {
    if (!access.getState().allowed.mixerBindings) return showProNotice();
    const { action, controlMode, stripIndex } = binding;
    const track = band.getState().tracks[stripIndex];
    if (!track || navigation.getState().visibleDocument !== 'song') return;

    if (!isLevelAction(action)) {
      if (!isPress(binding, value, previousValue)) return;
      song.getState()[action === 'mute' ? 'toggleMute' : 'toggleSolo'](track.id);
    } else if (controlMode === 'absolute') {
      levels.setLevel(track, action, action === 'pan' ? value + MIN_PAN : value);
    } else {
      const movement = decodeMovement(controlMode, value, previousValue);
      levels.setLevel(track, action, levels.getLevel(track, action) + movement);
    }
  }

  return {
    runBinding(binding, value) {
      const previousValue = previousValues.get(binding.id);
      previousValues.set(binding.id, value);
      if (binding.stripIndex === null) runCommand(binding, value, previousValue);
      else runMixerAction(binding, value, previousValue);
    },
    resetControls: () => previousValues.clear(),
  };
}
