import { readFileSync } from 'node:fs';

import { createSampleSong } from '../../dev/createSampleSong';
import { createTestId } from '../../test/createTestSong';
import { chooseFile } from '../../test/e2e/support/chooseFile';
import { defineScene } from './defineScene';

const SONG_JSON = readFileSync('test/fixtures/late-train-home.json', 'utf8');

const CHORD_SHEET = `Morning on the Water, and a Long Way Round to the Harbour
Capo 2
Style: Piano Pop

[Verse]
G          D/F#       Em7     Cadd9
Morning on the water, nothing in my way
G          Hm         C       D
Every sail is folded, waiting for the day

[Chorus]
C     G     D     Em  x2
Row me home
D.C. al Fine

[Chorus]`;

defineScene('import', async (app, capture) => {
  await app.navigate('Import');
  await capture('source');

  await chooseFile(app, 'late-train-home.json', SONG_JSON);
  await app.getControl('Add to my songs').waitFor();
  await capture('preview');
  await app.tap(/^Style: /);
  await capture('styles');
  await app.tap('Close');
  await app.tap('Back');

  const brokenJson = SONG_JSON.replace('84', '500')
    .replace('Bb9', 'H9')
    .replace('"mode"', '"scale"');
  await chooseFile(app, 'broken.json', brokenJson);
  await app.getText('Nothing was saved').waitFor();
  await capture('errors');
  await chooseFile(app, 'recording.json', ' '.repeat(3_000_000));
  await app.getText('This file is too large').waitFor();
  await capture('too-large');
  await app.tap('Back');

  await app.addSampleSongs(3);
  await app.getControl('Chords or song JSON').fill(CHORD_SHEET);
  await app.tap('Preview');
  await app.getControl('Add to my songs').waitFor();
  await capture('warnings');
  await app.tap('Back');
  await app.tap('Back');
  await capture('discard');
});

defineScene('export', async (app, capture) => {
  await app.openDemo();
  await app.navigate('Export');
  await capture('locked');
  await app.tap('Song file');
  await capture('json');

  await app.setPro(true);
  await app.tap('MIDI file');
  await app.getControl('Guitar').last().tap();
  await capture('tracks');

  await app.page.evaluate(() => {
    barline.services.files.shareFile = () => Promise.reject(new Error('the disk is full'));
  });
  await app.tap('Export MIDI');
  await app.getText('The file could not be written').waitFor();
  await capture('failed');

  await app.openSong(
    createSampleSong({ barCount: 32, recordedTrackCount: 27, noteCount: 540 }, createTestId),
  );
  await app.navigate('Export');
  await capture('32-tracks');
  await app.page.evaluate(() => {
    barline.services.files.shareFile = () => new Promise(() => {});
  });
  await app.tap('Export MIDI');
  await capture('writing');
});
