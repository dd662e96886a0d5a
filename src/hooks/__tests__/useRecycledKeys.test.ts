import { assignRecycledKeys } from '../useRecycledKeys';

const initialKeys = assignRecycledKeys(['a', 'b', 'c'], new Map());
const listKeys = (barIds: string[]) => [...assignRecycledKeys(barIds, initialKeys).values()];

test('a bar that changes its column keeps its key', () => {
  expect(listKeys(['b', 'c', 'd'])).toEqual([1, 2, 0]);
});

test('a recycled line reuses its keys in order', () => {
  expect(listKeys(['x', 'y', 'z'])).toEqual([0, 1, 2]);
});

test('a line that grows gets an unused key', () => {
  expect(listKeys(['x', 'a', 'b', 'c'])).toEqual([3, 0, 1, 2]);
});
