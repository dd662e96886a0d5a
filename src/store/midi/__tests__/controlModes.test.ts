import { decodeMovement, detectControlMode } from '../controlModes';

test.each([
  ['play', [127, 0], 'momentary'],
  ['play', [12, 70, 127, 40, 0], 'momentary'],
  ['play', [0, 127], 'momentary'],
  ['play', [127], 'latching'],
  ['play', [0], 'latching'],
  ['play', [127, 127], 'latching'],
  ['play', [40, 50, 60], 'absolute'],
  ['cursorRight', [1, 1, 1], 'twosComplement'],
  ['volume', [1, 2, 3, 4], 'absolute'],
  ['volume', [123, 124, 125, 126, 127, 127], 'absolute'],
  ['volume', [1, 1, 2, 1, 1], 'twosComplement'],
  ['volume', [127, 127, 127], 'twosComplement'],
  ['pan', [65, 65, 63, 63], 'binaryOffset'],
  ['pan', [1, 1, 65, 65], 'signMagnitude'],
])('learning %s from the controller values %j detects %s', (action, values, expectedMode) => {
  expect(detectControlMode({ action }, { messageType: 'cc' }, values)).toBe(expectedMode);
});

test.each([
  ['twosComplement', 3, 125],
  ['binaryOffset', 67, 61],
  ['signMagnitude', 3, 67],
])('%s sends +3 as %i and -3 as %i', (mode, upValue, downValue) => {
  expect([upValue, downValue].map((value) => decodeMovement(mode, value, 0))).toEqual([3, -3]);
});
