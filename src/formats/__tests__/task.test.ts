import { runTaskInSlices } from '../task';

describe('runTaskInSlices', () => {
  it('lets timers run at least every 20 ms of work, and returns the result', async () => {
    jest.useFakeTimers();
    let workMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => workMs);
    function* countToHundred() {
      while (workMs < 100) {
        workMs += 2;
        yield;
      }
      return 'done';
    }

    const result = runTaskInSlices(countToHundred());
    expect(workMs).toBeLessThanOrEqual(20);
    await jest.runAllTimersAsync();
    expect(await result).toBe('done');
  });
});
