import { expect, test } from './support/fixtures';

test('Back can be tapped while a toast is shown', async ({ app }) => {
  await app.tap('Settings');
  await app.page.evaluate(() => barline.stores.notices.getState().showSaveError());
  const toast = app.page.getByRole('alert');
  await expect(toast).toBeInViewport({ ratio: 1 });

  await app.tap('Back');

  await expect(app.getControl('Keyboard shortcuts')).toHaveCount(0);
  await expect(toast).toBeInViewport({ ratio: 1 });
});
