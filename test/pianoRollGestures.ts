import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { runAndSettle } from './renderApp';

/*
 * At this size the piano roll first shows two 4/4 bars of 192 points, in rows of 22 points. The row
 * halfway between its lowest and highest note is centred at `CENTER_Y`.
 */
const LAYOUT = { x: 0, y: 0, width: 428, height: 500 };
const KEY_COLUMN_WIDTH = 44;
const CENTER_Y = 236;

/** The point at `tick`, `semitones` above the centre row. */
export function getRollPoint(tick: number, semitones = 0) {
  return { x: KEY_COLUMN_WIDTH + tick / 10, y: CENTER_Y - 22 * semitones };
}

type Point = ReturnType<typeof getRollPoint>;

/** Jest lays nothing out, so the piano roll is told its size. */
export function layOutRoll(): Promise<void> {
  return runAndSettle(() =>
    fireEvent(screen.getByTestId('piano-roll-area'), 'layout', { nativeEvent: { layout: LAYOUT } }),
  );
}

export function tapRoll(point: Point): Promise<void> {
  return runAndSettle(() => fireGestureHandler(getByGestureTestId('piano-roll-tap'), [point]));
}

export function dragInRoll(from: Point, to: Point): Promise<void> {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('piano-roll-pan'), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...to },
      { state: State.ACTIVE, ...to },
      { state: State.END, ...to },
    ]),
  );
}

/** Activates a key, pad or note as a screen reader does. A key is released within the call. */
export function activate(label: string): Promise<void> {
  const event = { nativeEvent: { actionName: 'activate' } };
  return runAndSettle(
    () => fireEvent(screen.getByLabelText(label), 'accessibilityAction', event),
    300,
  );
}
