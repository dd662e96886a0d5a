import { parseTempo } from '../tempo';

it.each([
  [30, 30],
  ['300', 300],
  ['92.5', 93],
])('parseTempo reads %p as %p', (value, expected) => {
  expect(parseTempo(value)).toBe(expected);
});

it.each([29.9, 301, NaN, '', 'fast'])('parseTempo refuses %p', (value) => {
  expect(parseTempo(value)).toBeNull();
});
