import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, runAndSettle } from '../../../../test/renderApp';

test('every setting is saved at once, and is still set after a restart', async () => {
  const firstLaunch = await renderApp();
  await press('Settings');
  await press('2 bars');
  await press('Bell');
  await press('Big keys');
  await press('Navy');
  await runAndSettle(() => fireEvent(screen.getByLabelText('Latency offset'), 'valueChange', 180));
  firstLaunch.unmount();

  const { stores } = await renderApp({ services: firstLaunch.services });
  await press('Settings');

  expect(stores.settings.getState().settings).toMatchObject({
    countInBars: 2,
    metronomeSound: 'bell',
    bigKeys: true,
    latencyMs: 180,
  });
  for (const label of ['2 bars', 'Bell', 'Big keys', 'Navy']) {
    expect(screen.getByLabelText(label)).toBeChecked();
  }
});

test('a setting that cannot be saved goes back, with a toast', async () => {
  const { services } = await renderApp();
  await press('Settings');
  services.songStore.isFull = true;

  await press('2 bars');

  expect(screen.getByLabelText('1 bar')).toBeChecked();
  expect(screen.getByText('That change could not be saved')).toBeOnTheScreen();
});

test('the licences include the sound bank’s and the font’s', async () => {
  await renderApp();
  await press('Settings');
  await press('Licences');

  await press('FluidR3');
  expect(screen.getByText(/Frank Wen/)).toBeOnTheScreen();
  await press('Close');
  await press('Inter');
  expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
});
