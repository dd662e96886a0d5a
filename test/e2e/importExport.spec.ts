import { readFileSync } from 'node:fs';
import { parseMidi } from 'midi-file';

import { formatChart } from '../createTestSong';
import type { AppPage } from './support/AppPage';
import { chooseFile } from './support/chooseFile';
import { downloadFile } from './support/downloadFile';
import { expect, test } from './support/fixtures';

async function confirmImport(app: AppPage) {
  await app.tap('Add to my songs');
  await expect(app.getControl('Add to my songs')).toHaveCount(0);
  await expect(app.getControl('Play')).toBeVisible();
}

test('a song is imported, shared as JSON, and restored from that file', async ({ app }) => {
  await app.tap('Import');
  await chooseFile(app, 'late-train-home.json', readFileSync('test/fixtures/late-train-home.json'));
  await confirmImport(app);
  const song = await app.getOpenSong();

  await app.navigate('Export');
  await app.tap('Song file');
  const backup = await downloadFile(app, 'Share as JSON');
  expect(backup.name).toBe('Late Train Home.json');

  await app.launch();
  await app.tap('Import');
  await chooseFile(app, backup.name, backup.bytes);
  await confirmImport(app);
  const restoredSong = await app.getOpenSong();
  expect(restoredSong.id).not.toBe(song.id);
  expect([formatChart(restoredSong), restoredSong.notes]).toEqual([formatChart(song), song.notes]);
});

test('pasted chords become a song that exports as MIDI', async ({ app }) => {
  await app.setPro(true);
  await app.tap('Import');
  await app
    .getControl('Chords or song JSON')
    .fill(readFileSync('test/fixtures/slow-blues.txt', 'utf8'));
  await app.tap('Preview');
  await expect(app.getText('26 bars')).toBeVisible();
  await confirmImport(app);

  await app.navigate('Export');
  const { name, bytes } = await downloadFile(app, 'Export MIDI');
  const trackNames = parseMidi(bytes).tracks.map(([event]) => event.text);
  expect(name).toBe('Blue Hour.mid');
  expect(trackNames).toEqual(['Blue Hour', 'Drums', 'Bass', 'Guitar', 'Piano', 'Organ']);
});
