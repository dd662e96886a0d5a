import { parseMidi, type MidiEvent } from 'midi-file';

import { getNoteName } from '../../playbackFixtures';
import { BandRecorder } from '../support/BandRecorder';
import { downloadFile } from '../support/downloadFile';
import { expect, test } from '../support/fixtures';
import { getKeyPoint, listNotes } from '../support/pianoRoll';
import { expectChart, JOURNEY_TIMEOUT_MS, PLAYBACK_TIMEOUT, tapEach } from './steps';

const CHORD_SHEET = `Title: Paper Lanterns
Key: G
Tempo: 96

[Verse]
G                D
We hung them on the wire
Em               C
and watched the evening go

[Chorus]
C               D/F#
Light them all, light them all
G               Em
till the morning comes

[Outro]
C  G
`;
const VERSE = 'G | D | Em | C';
const CHORUS = 'C | D/F# | G | Em';
const ENDING = 'C | G';

/** Each `instrumentName` occurs in none of the styles before it. */
const STYLES = [
  { genre: 'Rock', name: 'Classic Rock', instrumentName: 'Overdrive Guitar' },
  { genre: 'Soul & Funk', name: 'Classic Funk', instrumentName: 'Clavinet' },
  { genre: 'Latin', name: 'Bossa Nova', instrumentName: 'Nylon Guitar' },
];

const BAR_TICKS = 1920;
const EIGHTH_TICKS = 240;
const CHORUS_START_TICK = 4 * BAR_TICKS;

/** The track's events of `type`, each with its absolute tick. */
function listEvents<Type extends MidiEvent['type']>(track: MidiEvent[], type: Type) {
  let tick = 0;
  return track
    .map((event) => ({ ...event, tick: (tick += event.deltaTime) }))
    .filter((event) => event.type === type) as (Extract<MidiEvent, { type: Type }> & {
    tick: number;
  })[];
}

test('a pasted chord sheet gets a style and a melody, is rearranged, and exports as MIDI with Pro', async ({
  app,
  page,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const band = await BandRecorder.attach(page);

  await test.step('paste the chord sheet', async () => {
    await app.tap('Import');
    await app.getControl('Chords or song JSON').fill(CHORD_SHEET);
    await tapEach(app, 'Preview', 'Add to my songs');
    await expect(app.getControl('Song details: G major, 96 bpm, 4/4')).toBeVisible();
    await expectChart(app, [VERSE, CHORUS, ENDING]);
  });

  await test.step('try three styles over the looped chorus', async () => {
    await tapEach(app, 'Chorus options', 'Loop section', 'Play', /^Style: /);
    await expect.poll(() => band.listInstrumentNames()).toContain('Steel Guitar');
    await band.clear();
    for (const { genre, name, instrumentName } of STYLES) {
      await tapEach(app, genre, name);
      await expect
        .poll(() => band.listInstrumentNames(), PLAYBACK_TIMEOUT)
        .toContain(instrumentName);
    }
    expect(await band.getStopCount()).toBe(0);
    await tapEach(app, 'Back', 'Stop');
  });

  await test.step('record a melody that starts on a wrong note', async () => {
    await app.tap('Keyboard and pads');
    const keyPoints = await Promise.all(['F4', 'G4', 'B4'].map((name) => getKeyPoint(app, name)));
    await app.tap('Record');
    await app.getControl(/^Bar 5, beat [2-4]/).waitFor(PLAYBACK_TIMEOUT);
    for (const point of keyPoints) await app.touch.longPress(point);
    await app.tap('Stop');
    await expect(app.getText('3 notes recorded')).toBeVisible();
  });

  const melody = await test.step('quantize it and correct the note', async () => {
    await app.tap('Edit the notes of Melody');
    // The take's toast has a second Quantize button.
    await app.getControl('Quantize').first().tap();
    await expect
      .poll(async () => (await listNotes(app)).map(([tick]) => tick! % EIGHTH_TICKS))
      .toEqual([0, 0, 0]);

    const wrongNote = app.getControl(/^F4, bar/);
    await wrongNote.tap();
    await expect(wrongNote).toHaveAttribute('aria-selected', 'true');
    const { x, y, width, height } = (await wrongNote.boundingBox())!;
    const grabPoint = { x: x + width / 3, y: y + height / 2 };
    await app.touch.drag(grabPoint, { ...grabPoint, y: grabPoint.y + height });
    await expect(app.getControl(/^E4, bar/)).toBeVisible();
    await app.tap('Back');
    return listNotes(app);
  });

  await test.step('drag the chorus to the start', async () => {
    await app.tap('Keyboard and pads');
    await app.getControl('Edit Verse').scrollIntoViewIfNeeded();
    await app.touch.drag(page.getByTestId('drag-handle-1'), page.getByTestId('drag-handle-0'), {
      holdMs: 400,
    });
    await expectChart(app, [CHORUS, VERSE, ENDING]);
  });

  await test.step('buy Pro, which completes the export', async () => {
    await tapEach(app, 'Export', 'Export MIDI', /^Lifetime/);
    const { name, bytes } = await downloadFile(app, /^Buy for/);
    const { header, tracks } = parseMidi(bytes);
    const tracksByName = new Map(
      tracks.map((track) => [listEvents(track, 'trackName')[0]!.text, track]),
    );
    const listNoteOns = (part: string) => listEvents(tracksByName.get(part)!, 'noteOn');

    expect(name).toBe('Paper Lanterns.mid');
    expect(header).toMatchObject({ format: 1, ticksPerBeat: 480 });
    expect([...tracksByName.keys()].join(', ')).toBe(
      'Paper Lanterns, Drums, Bass, Guitar, Piano, Strings, Percussion, Melody',
    );
    expect(listEvents(tracks[0]!, 'setTempo')).toMatchObject([{ microsecondsPerBeat: 60e6 / 96 }]);
    expect(
      listEvents(tracks[0]!, 'marker').map(({ text, tick }) => [text, tick / BAR_TICKS]),
    ).toEqual([
      ['Chorus', 0],
      ['Verse', 4],
      ['Ending', 8],
    ]);

    const bassNotes = listNoteOns('Bass');
    const roots = Array.from({ length: 10 }, (_, barIndex) =>
      getNoteName(
        bassNotes.findLast(({ tick }) => tick < barIndex * BAR_TICKS + EIGHTH_TICKS)!.noteNumber,
      ),
    );
    expect(roots.join(' ')).toBe('C F# G E G D E C C G');

    expect(melody.map(([, pitch]) => pitch)).toEqual([64, 67, 71]);
    expect(listNoteOns('Melody').map(({ tick, noteNumber }) => [tick, noteNumber])).toEqual(
      melody.map(([tick, pitch]) => [tick! - CHORUS_START_TICK, pitch]),
    );
  });
});
