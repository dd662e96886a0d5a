import { defineScene } from './defineScene';

defineScene('library', async (app) => {
  await app.openDemo();
});
