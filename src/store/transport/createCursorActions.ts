import { getMeter } from '../../music/timeSignature';
import { clamp, type Ticks } from '../../music/units';
import { reachesLoop } from '../../playback/route';
import { getSongTicks } from '../../song/timeline';
import { clampToSong, getSongBarIndex, getStillValues } from './position';
import type { TransportContext } from './TransportContext';
import { isActiveStatus, type TransportActions } from './transportState';

type CursorActions = Pick<
  TransportActions,
  'seek' | 'playFrom' | 'moveCursorByBars' | 'moveCursorByBeats'
>;

export function createCursorActions({
  get,
  set,
  controller,
  getSongPlan,
}: TransportContext): CursorActions {
  /** Playback would jump straight back into a loop that `tick` is outside, so Loop goes off. */
  function releaseLoop(tick: Ticks): void {
    const plan = getSongPlan();
    if (!plan?.loop) return;
    const barIndex = getSongBarIndex(plan.song, clampToSong(plan.song, tick));
    if (!reachesLoop(plan.loop, barIndex)) get().setLoop(null);
  }

  function seek(tick: Ticks): void {
    const { status } = get();
    if (isActiveStatus(status)) releaseLoop(tick);
    const plan = getSongPlan();
    if (!plan) return;
    const cursorTick = clampToSong(plan.song, tick);
    if (isActiveStatus(status)) controller.player.seek(cursorTick);
    set({ ...getStillValues(plan, cursorTick), cursorTick });
  }

  /** When stopped between two steps, the first move back goes to the step's start. */
  function moveCursor(stepCount: number, unit: 'barTicks' | 'beatTicks'): void {
    const song = getSongPlan()?.song;
    if (!song) return;
    const { positionTick, status } = get();
    const stepTicks = getMeter(song.timeSig)[unit];
    const round = stepCount < 0 && !isActiveStatus(status) ? Math.ceil : Math.floor;
    const stepIndex = round(positionTick / stepTicks) + stepCount;
    seek(clamp(stepIndex * stepTicks, 0, getSongTicks(song) - stepTicks));
  }

  return {
    seek,
    playFrom(tick) {
      releaseLoop(tick);
      seek(tick);
      return get().play();
    },
    moveCursorByBars: (barCount) => moveCursor(barCount, 'barTicks'),
    moveCursorByBeats: (beatCount) => moveCursor(beatCount, 'beatTicks'),
  };
}
