import { screen } from '@testing-library/react-native';

import { createMidiController } from '../../../../test/createMidiController';
import { press, renderApp, runAndSettle } from '../../../../test/renderApp';

async function showWithPadOnPlay() {
  const app = await renderApp();
  const controller = createMidiController(app.services.midiPort);
  await runAndSettle(controller.connect);
  await app.navigate('MidiLearn');
  await press('Learn Play or stop');
  await runAndSettle(() => controller.tapKeys(36));
  return { ...app, controller, listBindings: app.services.songStore.listBindings };
}

test.each([
  ['Replace', 'loop'],
  ['Cancel', 'play'],
])('answering %s when a control is bound twice leaves it on %s', async (answer, action) => {
  const { controller, listBindings } = await showWithPadOnPlay();
  await press('Learn Loop');
  await runAndSettle(() => controller.tapKeys(36));
  expect(screen.getByText(/is mapped to “Play or stop”. Use it for “Loop”/)).toBeOnTheScreen();
  await press(answer);
  expect(await listBindings()).toMatchObject([{ action, number: 36 }]);
});

test("a binding's mode can be corrected, and the binding cleared", async () => {
  const { listBindings } = await showWithPadOnPlay();
  await press('Options for Play or stop');
  await press('Latching or press-only');
  expect(await listBindings()).toMatchObject([{ controlMode: 'latching' }]);

  await press('Options for Play or stop');
  await press('Clear this control');
  expect(await listBindings()).toEqual([]);
});

test('leaving the screen stops listening', async () => {
  const { controller, listBindings } = await showWithPadOnPlay();
  await press('Learn Loop');
  await press('Back');
  await runAndSettle(() => controller.tapKeys(38));
  expect(await listBindings()).toHaveLength(1);
});

test('a mixer action leads to the Paywall, and listens after the purchase', async () => {
  const { controller, listBindings } = await showWithPadOnPlay();
  await press('Track 2');
  await press('Learn Track 2 mute, needs Pro');
  expect(screen.getByText('Mix with real faders')).toBeOnTheScreen();

  await press('Start free trial');
  await runAndSettle(() => controller.tapKeys(38));
  expect((await listBindings())[1]).toMatchObject({ action: 'mute', stripIndex: 1, number: 38 });
});
