import { createChartSong } from '../../test/createChartSong';
import { defineScene } from './defineScene';

// These states last only milliseconds with the preview's services, so the scene sets them directly.
defineScene('status', async (app, capture) => {
  await app.navigate('MidiDevices');
  for (const status of ['loading', 'error'] as const) {
    await app.page.evaluate((state) => barline.stores.midiDevices.setState(state), { status });
    await capture(`midi-devices-${status}`);
  }
  await app.tap('Back');

  await app.navigate('MidiLearn');
  for (const status of ['loading', 'error'] as const) {
    await app.page.evaluate((state) => barline.stores.midiBindings.setState(state), { status });
    await capture(`midi-learn-${status}`);
  }
  await app.tap('Back');

  await app.navigate('Import');
  for (const status of ['reading', 'unreadable', 'choosing'] as const) {
    await app.page.evaluate((step) => barline.stores.importer.setState({ step }), { status });
    if (status !== 'choosing') await capture(`import-${status}`);
  }
  await app.tap('Back');

  await app.openSong(createChartSong());
  await app.page.evaluate(() => {
    barline.services.songStore.setFault('writes');
    barline.stores.transport.getState().setTempo(90);
  });
  await app.getText('That change could not be saved').waitFor();
  await capture('save-failed');
  await app.page.evaluate(() => barline.stores.song.setState({ status: 'loading' }));
  await capture('song-loading');
});

defineScene('status-toast-over-dialog', async (app) => {
  await app.tap('New song');
  await app.page.evaluate(() => barline.stores.notices.getState().showSaveError());
  await app.getText('That change could not be saved').waitFor();
});

defineScene('status-error-boundary', async (app) => {
  await app.page.evaluate(() => {
    // React logs the error that the boundary catches, and a console error fails a scene.
    console.error = () => undefined;
    barline.stores.library.setState({ demos: [null as never] });
  });
  await app.getControl('Restart').waitFor();
});
