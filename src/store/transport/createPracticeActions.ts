import { getFormRange } from '../../playback/loopRanges';
import { findStartTick } from '../../playback/segment';
import { listKeyShifts } from '../../playback/trainers';
import type { JumpCommand } from '../../playback/types';
import type { BarRange } from '../../song/timeline';
import type { TransportContext } from './TransportContext';
import { isActiveStatus, type TransportActions } from './transportState';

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

  /** While stopped, a cursor outside the loop moves to the tick at which Play would start. */
  function setLoop(loopRange: BarRange | null, isLoopingForm = false): void {
    setPlanValues({ loopRange, isLoopingForm });
    const plan = getSongPlan();
    const { status, cursorTick, seek } = get();
    if (!plan || isActiveStatus(status)) return;
    const startTick = findStartTick(plan, cursorTick);
    if (startTick !== cursorTick) seek(startTick);
  }

  function turnOnLoop(): void {
    const { selection, loopRange } = get();
    const song = getSongPlan()?.song;
    if (loopRange || !song) return;
    setLoop(selection ?? getFormRange(song), !selection);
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
    setLoop: (range) => setLoop(range),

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
