import { waitForIdle } from '../waitForIdle';

afterEach(() => {
  jest.useRealTimers();
  Reflect.deleteProperty(globalThis, 'requestIdleCallback');
});

test('it resolves through an idle callback while timers are stopped', async () => {
  jest.useFakeTimers();
  Object.assign(globalThis, { requestIdleCallback: (callback: () => void) => callback() });
  await expect(waitForIdle()).resolves.toBeUndefined();
});
