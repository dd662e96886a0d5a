import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point in the window, or an element's centre. */
type Target = Point | Locator;

const TAP_MS = 60;
const LONG_PRESS_MS = 600;
const MOVE_STEP_COUNT = 12;
const FRAME_MS = 16;

export async function getCenter(target: Target): Promise<Point> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real touch events. Each argument of `press` and `move` is one finger. */
export class Touch {
  private points: Point[] = [];

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async press(...targets: Target[]): Promise<void> {
    this.points = await Promise.all(targets.map(getCenter));
    await this.dispatch('touchStart', this.points);
  }

  async move(...targets: Target[]): Promise<void> {
    const startPoints = this.points;
    this.points = await Promise.all(targets.map(getCenter));
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = this.points.map((end, index) => {
        const start = startPoints[index] ?? end;
        return {
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        };
      });
      await this.dispatch('touchMove', points);
      await this.page.waitForTimeout(FRAME_MS);
    }
  }

  async release(): Promise<void> {
    await this.dispatch('touchEnd', []);
  }

  /** Rests as long as a finger does. Playwright's tap sends its start and its end at once. */
  async tap(target: Target): Promise<void> {
    await this.press(target);
    await this.page.waitForTimeout(TAP_MS);
    await this.release();
  }

  async longPress(target: Target): Promise<void> {
    await this.press(target);
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await this.release();
  }

  /** `holdMs` is the time that the finger rests before it moves, and again before it lifts. */
  async drag(from: Target, to: Target, { holdMs = 0 } = {}): Promise<void> {
    const destination = await getCenter(to);
    await this.press(from);
    await this.page.waitForTimeout(holdMs);
    await this.move(destination);
    await this.page.waitForTimeout(holdMs);
    await this.release();
  }

  /** Moves two fingers from `from` to `to`, each an offset on either side of `center`. */
  async pinch(center: Target, from: Point, to: Point): Promise<void> {
    const { x, y } = await getCenter(center);
    const mirrorOffset = (offset: Point): Point[] => [
      { x: x - offset.x, y: y - offset.y },
      { x: x + offset.x, y: y + offset.y },
    ];
    await this.press(...mirrorOffset(from));
    await this.move(...mirrorOffset(to));
    await this.release();
  }

  private async dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
