import fc from 'fast-check';
import { createSustainFilter } from '../createSustainFilter';

function setUp() {
  const events = [];
  const pitchesBySource = new Map();
  const filter = createSustainFilter({
    onNoteOn(sourceId, pitch) {
      pitchesBySource.set(sourceId, pitch);
      events.push(`on ${pitch}`);
    },
    onNoteOff(sourceId) {
      events.push(`off ${pitchesBySource.get(sourceId)}`);
      pitchesBySource.delete(sourceId);
    },
  });
  const sendMessage = (messageType, number, value, source = {}) =>
    filter.handleMessage({ deviceId: 'a', channel: 0, messageType, number, value, ...source });
  return { events, filter, pitchesBySource, send: sendMessage };
}

const KEY_DOWN = ['note', 60, 100];
const KEY_UP = ['note', 60, 0];
const PEDAL_DOWN = ['cc', 64, 64];
const PEDAL_UP = ['cc', 64, 63];

test.each([
  ['the pedal defers a note-off', [KEY_DOWN, PEDAL_DOWN, KEY_UP], ['on 60']],
  ['lifting the pedal ends it', [KEY_DOWN, PEDAL_DOWN, KEY_UP, PEDAL_UP], ['on 60', 'off 60']],
  ['lifting the pedal keeps a held key', [PEDAL_DOWN, KEY_DOWN, PEDAL_UP], ['on 60']],
  [
    'a repeated pitch ends the sustained note',
    [PEDAL_DOWN, KEY_DOWN, KEY_UP, KEY_DOWN],
    ['on 60', 'off 60', 'on 60'],
  ],
  ['All Sound Off ignores the pedal', [PEDAL_DOWN, KEY_DOWN, ['cc', 120, 0]], ['on 60', 'off 60']],
  ['All Notes Off obeys the pedal', [PEDAL_DOWN, KEY_DOWN, ['cc', 123, 0]], ['on 60']],
  ['Reset lifts the pedal', [PEDAL_DOWN, KEY_DOWN, KEY_UP, ['cc', 121, 0]], ['on 60', 'off 60']],
  [
    "another channel's pedal has no effect",
    [[...PEDAL_DOWN, { channel: 1 }], KEY_DOWN, KEY_UP],
    ['on 60', 'off 60'],
  ],
  ['a note-off without a note-on is dropped', [KEY_UP], []],
])('%s', (_name, messages, expectedEvents) => {
  const { events, send } = setUp();
  messages.forEach((message) => send(...message));
  expect(events).toEqual(expectedEvents);
});

test("a disconnection ends only that device's notes, and lifts its pedal", () => {
  const { events, filter, send } = setUp();
  send('note', 48, 100, { deviceId: 'b' });
  [PEDAL_DOWN, KEY_DOWN].forEach((message) => send(...message));
  filter.releaseDevice('a', 0);
  [KEY_DOWN, KEY_UP].forEach((message) => send(...message));
  expect(events).toEqual(['on 48', 'on 60', 'off 60', 'on 60', 'off 60']);
});

test('after any messages and a disconnection, every note has ended exactly once', () => {
  const message = fc.tuple(
    fc.constantFrom('note', 'cc'),
    fc.constantFrom(60, 64, 120, 121, 123),
    fc.constantFrom(0, 127),
    fc.record({ channel: fc.constantFrom(0, 1) }),
  );
  fc.assert(
    fc.property(fc.array(message, { maxLength: 40, size: 'max' }), (messages) => {
      const { events, filter, pitchesBySource, send } = setUp();
      messages.forEach((fields) => send(...fields));
      filter.releaseDevice('a', 0);
      expect(pitchesBySource.size).toBe(0);
      expect(events.filter((event) => event.startsWith('off'))).toHaveLength(events.length / 2);
    }),
    { seed: 4 },
  );
});
