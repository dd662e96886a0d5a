import { createTestStores } from '../../../../test/createTestStores';
import { launchWithController } from './launchWithController';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['momentary', [127, 0], [127, 0, 127, 0]],
  ['latching', [127], [127, 0]],
  ['latching, learned on its off press,', [0], [127, 0]],
  ['press-only', [127], [127, 127]],
  ['continuous', [30, 127, 60, 0], [20, 90, 127, 50, 0, 40, 127, 0]],
])('a %s pedal on CC 80 toggles Play once per press', async (_name, onePress, twoPresses) => {
  const { stores, controller, learn } = await launchWithController();
  await learn('play', () => controller.sendControlChanges(80, onePress));
  const play = jest.spyOn(stores.commands, 'play');

  controller.sendControlChanges(80, twoPresses);
  expect(play).toHaveBeenCalledTimes(2);
});

test('the press that is learned does not run the action', async () => {
  const { stores, controller, learn } = await launchWithController();
  await learn('loop', () => controller.tapKeys(36));
  expect(stores.transport.getState().loopRange).toBeNull();
  controller.tapKeys(36);
  expect(stores.transport.getState().loopRange).not.toBeNull();
});

test('a Program Change can be bound', async () => {
  const { stores, services, learn } = await launchWithController();
  const sendProgram = () =>
    services.midiPort.send({ messageType: 'program', number: 5, value: 127 });
  await learn('cursorRight', sendProgram);
  sendProgram();
  sendProgram();
  expect(stores.transport.getState().cursorTick).toBe(2 * 1920);
});

test('an encoder bound to the cursor moves it both ways', async () => {
  const { stores, controller, learn } = await launchWithController();
  await learn('cursorRight', () => controller.sendControlChanges(60, [1, 1, 1]));
  controller.sendControlChanges(60, [1, 1, 1, 127]);
  expect(stores.transport.getState().cursorTick).toBe(2 * 1920);
});

test('a binding ignores the same number on another channel or device', async () => {
  const { stores, services, controller, learn } = await launchWithController();
  await learn('loop', () => controller.tapKeys(36));
  services.midiPort.send({ messageType: 'note', number: 36, value: 100, channel: 9 });
  services.midiPort.send({ messageType: 'note', number: 36, value: 100, deviceId: 'other' });
  expect(stores.transport.getState().loopRange).toBeNull();
});

test('Learn ignores a note-off and channel mode messages', async () => {
  const { stores, controller, learn } = await launchWithController();
  await learn('play', () => {
    controller.sendNote(60, 0);
    controller.sendControlChanges(123, [0]);
    controller.tapKeys(36);
  });
  expect(stores.midiBindings.getState().bindings).toMatchObject([{ number: 36 }]);
});

test("learning another control replaces the action's binding without a question", async () => {
  const { stores, controller, learn } = await launchWithController();
  await learn('play', () => controller.tapKeys(36));
  await learn('play', () => controller.tapKeys(38));
  expect(stores.midiBindings.getState()).toMatchObject({
    bindings: [{ number: 38 }],
    replacement: null,
  });
});

test('a pedal that disconnects while pressed works on its first press after reconnecting', async () => {
  const { stores, controller, learn } = await launchWithController();
  await learn('loop', () => controller.sendControlChanges(80, [127, 0]));
  controller.sendControlChanges(80, [90]);
  controller.disconnect();
  controller.connect();
  controller.sendControlChanges(80, [127]);
  expect(stores.transport.getState().loopRange).toBeNull();
});

test('bindings survive a restart', async () => {
  const { stores, services, controller, learn } = await launchWithController();
  await learn('undo', () => controller.tapKeys(36));
  const restarted = await createTestStores({ services });
  const { bindings } = restarted.stores.midiBindings.getState();
  expect(bindings).toHaveLength(1);
  expect(bindings).toEqual(stores.midiBindings.getState().bindings);
});

test('a binding that cannot be saved is reported, and the stored one stays', async () => {
  const { stores, services, controller, learn } = await launchWithController();
  await learn('play', () => controller.tapKeys(36));
  services.songStore.isFull = true;
  await learn('play', () => controller.tapKeys(38));
  expect(stores.midiBindings.getState().bindings).toMatchObject([{ number: 36 }]);
  expect(stores.notices.getState().notice.kind).toBe('error');
});
