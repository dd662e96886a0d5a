import { createTestSong } from '../../test/createTestSong';
import { defineScene } from './defineScene';

defineScene('styles', async (app, capture) => {
  await app.openSong(createTestSong('Cmaj7 | Am7 | Dm7 G7 | C', { title: 'Late Train Home' }));
  await app.navigate('StylePicker');
  await capture('in-use');
  await app.tap('Jazz');
  await app.tap('Preview Medium Swing');
  await app.page.waitForFunction(
    () => barline.stores.transport.getState().preview?.status === 'playing',
  );
  await capture('previewing');
  await app.tap('My Styles');
  await capture('my-styles');
  await app.tap('Search styles');
  await app.getControl('Style, genre or time signature').fill('waltz');
  await app.tap('Country Waltz');
  await capture('other-time-signature');
  await app.getControl('Style, genre or time signature').fill('polka');
  await capture('no-results');
});
