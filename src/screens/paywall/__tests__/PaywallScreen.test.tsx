import { screen } from '@testing-library/react-native';

import { press, renderApp, runAndSettle } from '../../../../test/renderApp';

async function showPaywall(prepareStore = () => undefined) {
  const app = await renderApp();
  const action = jest.fn();
  await runAndSettle(() => prepareStore(app.services.billing));
  await runAndSettle(() => app.stores.access.getState().requireFeature('midiExport', action));
  return { ...app, action, billing: app.services.billing };
}

test('shows the reason, the prices and the renewal terms', async () => {
  await showPaywall();
  expect(screen.getByText(/MIDI export is part of Pro/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Yearly, $19.99 a year, 7 days free')).toBeChecked();
  expect(
    screen.getByText(/^7 days free, then \$19.99 a year. Renews automatically/),
  ).toBeOnTheScreen();
});

test('mentions no trial to a user who is not eligible', async () => {
  await showPaywall((billing) => billing.setTrialEligible(false));
  expect(screen.getByLabelText('Subscribe for $19.99 a year')).toBeOnTheScreen();
  expect(screen.queryByText(/days free|trial/)).toBeNull();
});

test('after a purchase, it closes and the attempted action runs once', async () => {
  const { action, stores, getRouteName } = await showPaywall();
  await press('Lifetime, $49.99 once');
  await press('Buy for $49.99');
  expect(stores.entitlement.getState().entitlement.kind).toBe('lifetime');
  expect(getRouteName()).toBe('Library');
  expect(action).toHaveBeenCalledTimes(1);
});

test('a purchase that is approved after the Paywall closed does not run the action', async () => {
  const { action, billing, stores } = await showPaywall((fake) => fake.setOutcome('pending'));
  await press('Start free trial');
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  await press('Close');
  await runAndSettle(billing.approvePendingPurchase);
  expect(stores.access.getState().isPro).toBe(true);
  expect(action).not.toHaveBeenCalled();
});

test('a purchase that times out says to try again when online', async () => {
  const { billing } = await showPaywall();
  billing.setOutcome('timeout');
  await press('Start free trial');
  expect(screen.getByLabelText('Waiting for the store…')).toBeDisabled();
  await runAndSettle(undefined, 15_000);
  expect(screen.getByText('Try again when online')).toBeOnTheScreen();
});

test('offline, the legal pages open and the prices can be retried', async () => {
  const { billing } = await showPaywall((fake) => fake.setOutcome('offline'));
  await press('Privacy policy');
  expect(screen.getByText(/no account, no ads and no tracking/)).toBeOnTheScreen();
  await press('Back');

  billing.setOutcome('succeed');
  await press('Retry');
  expect(screen.getByLabelText('Start free trial')).toBeOnTheScreen();
});

test('Restore reports an account without a purchase, and runs the action with one', async () => {
  const { action, billing } = await showPaywall();
  await press('Restore purchase');
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();

  billing.setRestorablePlan('yearly');
  await press('Restore purchase');
  expect(action).toHaveBeenCalledTimes(1);
});

test('a subscriber who buys lifetime is told to cancel the yearly plan', async () => {
  const { services, stores } = await renderApp();
  await runAndSettle(() => services.billing.setOwnedPlan('yearly'));
  await runAndSettle(stores.access.getState().openPaywall);
  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  await press('Buy for $49.99');
  expect(screen.getByLabelText('Cancel your yearly plan')).toBeOnTheScreen();
});
