import type { BillingOutcome } from '../../dev/billing/createFakeBilling';
import type { AppPage } from '../../test/e2e/support/AppPage';
import { defineScene } from './defineScene';

function setOutcome(app: AppPage, outcome: BillingOutcome): Promise<void> {
  return app.page.evaluate((value) => barline.services.billing.setOutcome(value), outcome);
}

function reloadPrices(app: AppPage): Promise<void> {
  return app.page.evaluate(() => void barline.stores.entitlement.getState().loadProducts());
}

defineScene('paywall', async (app, capture) => {
  await setOutcome(app, 'timeout');
  await app.page.evaluate(() =>
    barline.stores.access.getState().requireFeature('proStyle', () => undefined),
  );
  await capture('loading');
  await setOutcome(app, 'offline');
  await reloadPrices(app);
  await capture('offline');
  await setOutcome(app, 'succeed');
  await app.tap('Retry');
  await capture('trial');
  await app.tap('Restore purchase');
  await capture('nothing-to-restore');

  await app.page.evaluate(() => barline.services.billing.setTrialEligible(false));
  await reloadPrices(app);
  await capture('no-trial');
  await app.tap(/^Lifetime/);
  await setOutcome(app, 'refuse');
  await app.tap(/^Buy for/);
  await capture('refused');
  await setOutcome(app, 'pending');
  await app.tap(/^Buy for/);
  await capture('pending');
  await setOutcome(app, 'timeout');
  await app.tap(/^Buy for/);
  await capture('purchasing');
});

defineScene('paywall-pro', async (app, capture) => {
  await app.page.evaluate(() => {
    barline.services.billing.setRestorablePlan('yearly');
    barline.stores.access.getState().openPaywall();
  });
  await app.tap('Restore purchase');
  await capture('restored');
  await app.tap('Close');
  await app.page.evaluate(() => barline.stores.access.getState().openPaywall());
  await capture('yearly');
  await app.tap(/^Buy for/);
  await capture('lifetime');
  await app.tap('Terms of use');
  await capture('terms');
  await app.tap('Back');
  await app.tap('Privacy policy');
  await capture('privacy');
});
