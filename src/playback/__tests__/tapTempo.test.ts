import { addTap, getTappedTempo } from '../tapTempo';

it('has no tempo after one tap', () => {
  expect(getTappedTempo(addTap([], 1000))).toBeNull();
});

it('averages uneven taps', () => {
  expect(getTappedTempo([0, 620, 1190, 1800].reduce(addTap, []))).toBe(100);
});

it('starts again after a pause', () => {
  expect(getTappedTempo([0, 1000, 5000, 5500].reduce(addTap, []))).toBe(120);
});
