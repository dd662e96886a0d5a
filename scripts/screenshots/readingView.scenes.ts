import { createChartSong } from '../../test/createChartSong';
import { defineScene } from './defineScene';

const BAR_TICKS = 1920;

defineScene('reading-view', async (app, capture) => {
  await app.openSong({ ...createChartSong(), tempo: 30 });
  await app.navigate('ReadingView');
  await capture('controls');

  await app.tap('Chord display');
  await app.tap('Capo');
  await app.tap('Guitar');
  await capture('chord-display');
  await app.tap('Close');
  await app.tap('Hide controls');
  await capture('guitar');

  await app.page.evaluate((tick) => {
    const { value, setValue } = barline.stores.chordDisplay.getState();
    setValue({ ...value, notation: 'roman', diagramInstrument: 'piano' });
    barline.stores.transport.getState().seek(tick);
  }, 6 * BAR_TICKS);
  await capture('piano');

  await app.page.evaluate((tick) => {
    const { value, setValue } = barline.stores.chordDisplay.getState();
    setValue({ ...value, notation: 'concert', diagramInstrument: 'none' });
    barline.stores.settings.getState().updateSettings({ countInBars: 0 });
    const { setLoop, setKeyCycle, playFrom } = barline.stores.transport.getState();
    setLoop({ startBar: 20, endBar: 28 });
    setKeyCycle('fourth');
    return playFrom(tick);
  }, 27 * BAR_TICKS);
  await app.getText(/^Next key/).waitFor();
  await capture('loop-end');
});
