import { createChartSong } from '../../test/createChartSong';
import { createTestSong } from '../../test/createTestSong';
import type { AppPage } from '../../test/e2e/support/AppPage';
import { addTestTrack } from '../../test/editTestSong';
import { defineScene } from './defineScene';

async function waitForStatus(app: AppPage, status: string): Promise<void> {
  await app.page.waitForFunction(
    (expected) => barline.stores.transport.getState().status === expected,
    status,
  );
}

defineScene('transport', async (app, capture) => {
  await app.openSong(createChartSong());
  await capture('stopped');

  await app.page.evaluate(() => barline.stores.transport.setState({ status: 'loading' }));
  await capture('loading');
  await app.page.evaluate(() => {
    const { stop, setLoop } = barline.stores.transport.getState();
    stop();
    setLoop({ startBar: 20, endBar: 28 });
    barline.stores.settings.getState().updateSettings({ countInBars: 2 });
  });
  await app.tap('Play');
  await waitForStatus(app, 'countIn');
  await capture('count-in');
  await waitForStatus(app, 'playing');
  await capture('playing');

  await app.page.evaluate(() => {
    const { setSpeedTrainer, setKeyCycle } = barline.stores.transport.getState();
    setSpeedTrainer({ startTempo: 64, targetTempo: 84, step: 5, passesPerStep: 1 });
    setKeyCycle('fourth');
  });
  await app.tap('Practice');
  await capture('practice');
  await app.tap('Finish after this pass');
  await app.tap('Close');
  await capture('trainer');
  await app.tap('Turn off the trainer');

  await app.page.evaluate(() => barline.services.audioEngine.interrupt?.({ type: 'began' }));
  await capture('interrupted');
  await app.tap(/^Tempo: /);
  await capture('tempo');
  await app.tap('Close');
  await app.tap(/^Key: /);
  await capture('key');
  await app.tap('Close');

  await app.tap('Record');
  await waitForStatus(app, 'playing');
  await capture('live-record');
  await app.tap('Stop');
  await app.page.evaluate(() => barline.stores.performance.getState().setRecordMode('step'));
  await app.tap('Record');
  await capture('step-record');
});

defineScene('transport-long-values', async (app) => {
  const form = [{ repeatCount: 12, bars: 'F#m7b5/C | Bbmaj7#11/D' }];
  await app.openSong(createTestSong(form, { key: 'F#m', timeSig: '12/8', tempo: 208 }));
  await app.page.evaluate(() => barline.stores.transport.getState().moveCursorByBars(20));
});

defineScene('mixer', async (app, capture) => {
  await app.openSong(addTestTrack(createChartSong(), 'Melody', [[0, 72]]));
  await app.navigate('Mixer');
  await app.tap('Mute Bass');
  await app.tap('Guitar settings');
  await capture('muted');
  await app.tap('Solo Drums');
  await app.tap('Guitar settings');
  await app.tap('Add track');
  await capture('add');
  await app.tap('Melody track');
  await capture('soloed');
  await app.tap(/^Melody 2 instrument/);
  await capture('instrument');
  await app.tap('Close');
  await app.page.evaluate(() => {
    const { band } = barline.stores;
    while (band.getState().tracks.length < 32) band.getState().addRecordedTrack(false);
  });
  await app.getText(/^A song holds 32 tracks/).scrollIntoViewIfNeeded();
  await capture('full');
});
