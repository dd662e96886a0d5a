import { createTestSong } from '../../test/createTestSong';
import { defineScene } from './defineScene';

defineScene('library', async (app, capture) => {
  await capture('empty');
  await app.tap('New song');
  await capture('new-song');
  await app.tap('Cancel');
  await app.addSampleSongs(3);
  await capture('full');
  await app.tap('Actions for Late Train');
  await capture('menu');
  await app.tap('Rename');
  await app.getControl('Title').fill('');
  await app.tap('Save');
  await capture('rename');
  await app.tap('Cancel');
  await app.tap('Actions for Late Train');
  await app.tap('Delete');
  await capture('delete');
  await app.tap('Cancel');
  await app.tap('Search');
  await app.getControl('Search songs').fill('zither');
  await capture('no-results');
  await app.tap('Close search');
  await app.page.evaluate(() => {
    barline.services.songStore.setFault('reads');
    return barline.stores.songIndex.getState().loadSongs();
  });
  await capture('storage-error');
});

defineScene('library-pro', async (app, capture) => {
  await app.setPro(true);
  await app.page.evaluate(() => barline.listSampleSongs(499));
  const title = 'The Ballad of the Extremely Long Title That Goes On and On';
  await app.openSong({
    ...createTestSong('C | G', { title }),
    updatedAt: new Date(Date.now() + 60_000).toISOString(),
  });
  await app.page.evaluate(() => barline.stores.song.getState().closeSong());
  await capture('500-songs');
  await app.page.evaluate(() => barline.services.songStore.setFault('reads'));
  await app.tap(`Open ${title}`);
  await capture('unreadable-song');
});
