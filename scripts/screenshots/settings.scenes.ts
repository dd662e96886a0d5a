import { defineScene } from './defineScene';

defineScene('settings', async (app, capture) => {
  await app.tap('Settings');
  await capture('top');
  await app.getText('Daylight').scrollIntoViewIfNeeded();
  await capture('themes');
  await app.tap('Keyboard shortcuts');
  await capture('shortcuts');
  await app.tap('Close');
  await app.getText(/^Barline \d/).scrollIntoViewIfNeeded();
  await capture('about');
  await app.tap('Licences');
  await capture('licences');
  await app.tap('FluidR3');
  await capture('licence-text');
});
