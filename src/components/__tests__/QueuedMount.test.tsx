import { act, render } from '@testing-library/react-native';
import { Profiler, useLayoutEffect } from 'react';

import { QueuedMount, QueuedUnmount } from '../QueuedMount';

const DELAY_MS = 200;

beforeEach(() => jest.useFakeTimers());

/** Renders a frame with two queued rows, and records which parts every commit leaves mounted. */
function renderParts() {
  const mountedNames = new Set<string>();
  const commits: string[] = [];

  function Part({ name }: { name: string }) {
    useLayoutEffect(() => {
      mountedNames.add(name);
      return () => void mountedNames.delete(name);
    }, [name]);
    return null;
  }

  const createParts = (isPresent: boolean) => (
    <Profiler id="parts" onRender={() => commits.push([...mountedNames].join(' '))}>
      <QueuedUnmount isPresent={isPresent} delayMs={DELAY_MS}>
        <Part name="frame" />
        {['a', 'b'].map((name) => (
          <QueuedMount key={name}>
            <Part name={name} />
          </QueuedMount>
        ))}
      </QueuedUnmount>
    </Profiler>
  );
  const { rerender } = render(createParts(true));
  commits.length = 0;
  return { commits, setPresent: (isPresent: boolean) => rerender(createParts(isPresent)) };
}

test('queued parts unmount in one commit each, and their frame last', () => {
  const { commits, setPresent } = renderParts();
  setPresent(false);
  act(() => jest.advanceTimersByTime(DELAY_MS));
  expect([...new Set(commits)]).toEqual(['frame a b', 'frame b', 'frame', '']);
});

test('parts that return within the delay never unmount', () => {
  const { commits, setPresent } = renderParts();
  setPresent(false);
  act(() => jest.advanceTimersByTime(DELAY_MS - 1));
  setPresent(true);
  act(() => jest.advanceTimersByTime(DELAY_MS));
  expect(new Set(commits)).toEqual(new Set(['frame a b']));
});

test('parts that return mount their frame at once, and then the rest', () => {
  const { commits, setPresent } = renderParts();
  setPresent(false);
  act(() => jest.advanceTimersByTime(DELAY_MS));
  commits.length = 0;
  setPresent(true);
  expect([commits[0], commits.at(-1)]).toEqual(['frame', 'frame a b']);
});
