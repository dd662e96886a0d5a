import { createTestSong } from '../../test/createTestSong';
import { defineScene } from './defineScene';

defineScene('myStyles', async (app, capture) => {
  await app.navigate('MyStyles');
  await capture('free');
  await app.setPro(true);
  await capture('none');
  await app.tap('Copy a style');
  await capture('copy');
  await app.tap('Copy Campfire Pop');
  await app.getControl('Play').waitFor();
  await app.tap('Back');

  const styleId = await app.page.evaluate(() => {
    const { myStyles, styles } = barline.stores;
    for (const id of ['medium-swing', 'country-waltz']) myStyles.getState().copyStyle(id);
    myStyles
      .getState()
      .renameStyle(styles.getState().userStyles[2]!.id, 'Wednesday night waltz, slower');
    return styles.getState().userStyles[0]!.id;
  });
  await app.openSong(createTestSong('C | G', { title: 'Late Train Home', styleId }));
  await app.navigate('MyStyles');
  await capture('list');
  await app.tap('Actions for My Campfire Pop');
  await app.tap('Delete');
  await capture('delete');
  await app.tap('Cancel');
  await app.setPro(false);
  await capture('lapsed');
  await app.navigate('StyleEditor', { styleId });
  await capture('lapsed-editor');
});

defineScene('styleEditor', async (app, capture) => {
  await app.setPro(true);
  await app.navigate('MyStyles');
  await app.tap('Copy a style');
  await app.tap('Copy Campfire Pop');
  await app.tap('Play');
  await capture('drums');
  await app.tap('Stop');

  await app.page.evaluate(() =>
    barline.stores.styleEditor.getState().setView({ partName: 'Guitar' }),
  );
  await capture('guitar');
  for (const [label, state] of [
    ['Guitar settings', 'part'],
    ['Tempo and swing', 'feel'],
    [/^Pattern: /, 'pattern'],
  ] as const) {
    await app.tap(label);
    await capture(state);
    await app.tap('Close');
    await app.getControl('Close').waitFor({ state: 'hidden' });
  }
  await app.tap('Note actions');
  // A wide toolbar has its own Edit notes button, so the menu must be open first.
  await app.getControl('Select all').waitFor();
  await app.tap('Edit notes');
  await capture('role');
});
