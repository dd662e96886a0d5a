import { createChartSong } from '../../test/createChartSong';
import { createTestSong } from '../../test/createTestSong';
import { defineScene } from './defineScene';

const SETTLE_MS = 700;

defineScene('arrangement', async (app, capture) => {
  await app.openSong(createChartSong());
  await app.getControl(/^Bar 1:/).waitFor();
  await capture('stopped');

  await app.page.evaluate(() => barline.stores.transport.getState().playFrom(4 * 1920));
  await app.page.getByTestId('playing-bar').waitFor();
  await capture('playing');

  await app.page.evaluate(() => {
    const { setLoop, playFrom } = barline.stores.transport.getState();
    setLoop({ startBar: 20, endBar: 28 });
    return playFrom(20 * 1920);
  });
  await app.page.getByTestId('playing-bar').waitFor();
  await capture('looping');
  await app.page.evaluate(() => {
    const { stop, setLoop, seek } = barline.stores.transport.getState();
    stop();
    setLoop(null);
    seek(0);
  });
  await app.page.waitForTimeout(SETTLE_MS);

  // The trial waits until the chart has scrolled back to the bar.
  await app.getControl(/^Bar 1:/).tap({ trial: true });
  await app.touch.press(app.getControl(/^Bar 1:/));
  await app.page.getByTestId('drag-preview').waitFor();
  await app.touch.release();
  await app.getControl('Select').waitFor();
  await capture('bar-menu');
  await app.tap('Select');
  await app.tap(/^Bar 3:/);
  await capture('selection');
  await app.tap('Clear selection');

  await app.touch.press(app.getControl(/^Bar 1:/));
  await app.page.getByTestId('drag-preview').waitFor();
  await app.touch.move(app.getControl(/^Bar 3:/));
  await capture('dragging');
  await app.touch.release();

  await app.tap('Edit Intro');
  await capture('section-form');
  await app.tap('Cancel');
  await app.tap('Song options');
  await app.tap('Song details');
  await capture('details');
  await app.tap('Cancel');

  await app.page.getByTestId('chart').hover();
  await app.page.mouse.wheel(0, 2000);
  await capture('lanes');
});

defineScene('arrangement-content', async (app, capture) => {
  await app.openSong(createTestSong('% | % | % | % | % | % | % | %', { title: 'Untitled' }));
  await capture('new-song');

  const bars = [
    'C Am Dm G | Ebmaj7#11/Bb | F#m7b5 B7b9 | C . . A7',
    'N.C. | . . G7 . | Bbmaj7 Gm11 C13sus4 F7alt | C6/9/E',
    'Bdim | Abdim7 | DbmMaj7/Ab | Gaug G7/B C',
    'C | F | G7 | %',
  ].join('|');
  const section = { label: 'A long solo over the changes', bars: Array(4).fill(bars).join('|') };
  await app.openSong(createTestSong([section], { title: 'Sixty-Four Bars and a Very Long Title' }));
  await capture('long-section');
  await app.tap('Song options');
  await app.tap('Song details');
  await app.tap('3/4');
  await app.tap('Save');
  await capture('time-signature-question');
  await app.tap('Go back');
  await app.tap('Cancel');

  await app.openDemo();
  await capture('demo');
  await app.tap(/^Bar 1:/);
  await app.tap('Quality sus2');
  await app.tap('Done');
  await capture('demo-copy');
});

defineScene('arrangement-lapsed', async (app) => {
  await app.openSong({ ...createChartSong(), styleId: 'power-ballad' });
});

defineScene('chord-entry', async (app, capture) => {
  await app.openSong(createChartSong());
  await app.tap(/^Bar 7:/);
  await app.page.waitForTimeout(SETTLE_MS);
  await capture('first-slot');
  await app.tap('Beat 3');
  await app.tap('Root D');
  await app.tap('Slash bass');
  await app.tap('Bass F');
  await app.tap('Sharp');
  await capture('slash-bass');
  await app.tap('Beat 4');
  await capture('later-slot');
  await app.tap('More qualities');
  await app.tap('Quality 7♭9');
  await capture('more-qualities');
  await app.tap('Type chords');
  await app.getControl('Chords').fill('C | Am | F G');
  await capture('typed-text');
  await app.getControl('Chords').fill('C | H7 | F G');
  await app.tap('Enter');
  await capture('unknown-chord');
});
