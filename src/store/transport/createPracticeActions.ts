import { getMeter } from '../../music/timeSignature';
import { getFormRange } from '../../playback/loopRanges';
import { reachesLoop } from '../../playback/route';
import { listKeyShifts } from '../../playback/trainers';
import type { JumpCommand } from '../../playback/types';
import type { BarRange } from '../../song/timeline';
import { getSongBarIndex } from './position';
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

  /** While stopped, a cursor outside the new loop, or on the old loop's start, moves to its start. */
  function setLoop(loopRange: BarRange | null, isLoopingForm = false): void {
    const { loopRange: previousRange, status, cursorTick, seek } = get();
    setPlanValues({ loopRange, isLoopingForm });
    const plan = getSongPlan();
    if (!plan?.loop || isActiveStatus(status)) return;
    const barIndex = getSongBarIndex(plan.song, cursorTick);
    if (!reachesLoop(plan.loop, barIndex) || barIndex === previousRange?.startBar) {
      seek(plan.loop.startBar * getMeter(plan.song.timeSig).barTicks);
    }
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
