import { getFormRange } from '../../playback/loopRanges';
import { listKeyShifts } from '../../playback/trainers';
import type { JumpCommand } from '../../playback/types';
import type { BarRange } from '../../song/timeline';
import type { TransportContext } from './TransportContext';
import type { TransportActions } from './transportState';

type PracticeActions = Pick<
  TransportActions,
  | 'setSelection'
  | 'toggleLoop'
  | 'setLoop'
  | 'finishAfterPass'
  | 'jumpToNextSection'
  | 'setSpeedTrainer'
  | 'setKeyCycle'
  | 'turnOffTrainers'
>;

export function createPracticeActions(context: TransportContext): PracticeActions {
  const { get, set, controller, getSongPlan, setPlanValues } = context;

  function setLoop(loopRange: BarRange | null): void {
    setPlanValues({ loopRange, isLoopingForm: false });
  }

  function turnOnLoop(): void {
    const { selection, loopRange } = get();
    const song = getSongPlan()?.song;
    if (loopRange || !song) return;
    setPlanValues({ loopRange: selection ?? getFormRange(song), isLoopingForm: !selection });
  }

  function toggleCommand(command: JumpCommand): void {
    const { status } = get();
    if (status !== 'playing' && status !== 'countIn') return;
    const pendingCommand = get().pendingCommand === command ? null : command;
    controller.player.setCommand(pendingCommand);
    set({ pendingCommand });
  }

  return {
    setSelection(selection) {
      set({ selection });
      if (selection && get().loopRange) setLoop(selection);
    },
    toggleLoop: () => (get().loopRange ? setLoop(null) : turnOnLoop()),
    setLoop,

    finishAfterPass() {
      if (get().loopRange && !get().hasLeftLoop) toggleCommand('finish');
    },
    jumpToNextSection: () => toggleCommand('nextSection'),

    setSpeedTrainer(speedTrainer) {
      if (speedTrainer) turnOnLoop();
      setPlanValues({ speedTrainer, trainerTempo: speedTrainer?.startTempo ?? null });
    },
    setKeyCycle(keyCycle) {
      if (keyCycle) turnOnLoop();
      setPlanValues({ keyCycle, keyShifts: keyCycle && listKeyShifts(keyCycle, Math.random) });
    },
    turnOffTrainers: () =>
      setPlanValues({ speedTrainer: null, trainerTempo: null, keyCycle: null, keyShifts: null }),
  };
}
