import { act, render } from '@testing-library/react-native';
import { Profiler, useLayoutEffect, useReducer } from 'react';

import { useQueuedValue } from '../useQueuedValue';

beforeEach(() => jest.useFakeTimers());

/** Renders one row for each value, and records what every commit shows. */
function renderRows(values: string[], commitDurationMs = 0) {
  const shownValues: string[] = [];
  const commits: string[] = [];

  function Row({ value, index }: { value: string; index: number }) {
    const queuedValue = useQueuedValue(value, '-');
    useLayoutEffect(() => {
      shownValues[index] = queuedValue;
    });
    return null;
  }

  function recordCommit() {
    commits.push(shownValues.join(''));
    jest.setSystemTime(Date.now() + commitDurationMs);
  }

  const createRows = (rowValues: string[]) => (
    <Profiler id="rows" onRender={recordCommit}>
      {rowValues.map((value, index) => (
        <Row key={index} value={value} index={index} />
      ))}
    </Profiler>
  );
  const { rerender } = render(createRows(values));
  return { commits, update: (rowValues: string[]) => rerender(createRows(rowValues)) };
}

test('rows that mount together are drawn in one commit each, in order', () => {
  expect(renderRows(['a', 'b', 'c']).commits).toEqual(['---', 'a--', 'ab-', 'abc']);
});

test('a row whose value is unchanged takes no commit', () => {
  const { commits, update } = renderRows(['a', 'b', 'c']);
  commits.length = 0;
  update(['x', 'b', 'z']);
  expect(commits).toEqual(['abc', 'xbc', 'xbz']);
});

test('slow rows wait for a frame, and then go on', () => {
  const { commits } = renderRows(['a', 'b', 'c'], 15);
  expect(commits.at(-1)).toBe('ab-');
  act(() => jest.runOnlyPendingTimers());
  expect(commits.at(-1)).toBe('abc');
});

test('more rows than React allows nested updates are all drawn', () => {
  const values = Array(200).fill('a');
  expect(renderRows(values).commits.at(-1)).toBe(values.join(''));
});

test('a row that unmounts before its turn does not block the queue', () => {
  const drawnValues: boolean[] = [];
  function Row() {
    drawnValues.push(useQueuedValue(true, false));
    return null;
  }
  function ShortLivedRow() {
    const [isMounted, unmount] = useReducer(() => false, true);
    useLayoutEffect(() => unmount(), []);
    return isMounted ? <Row /> : null;
  }
  render(<ShortLivedRow />);
  expect(drawnValues).not.toContain(true);
  expect(renderRows(['a']).commits.at(-1)).toBe('a');
});
