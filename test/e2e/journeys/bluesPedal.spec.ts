import { BLUETOOTH_PEDAL } from '../../../dev/midi/createScriptedMidiPort';
import type { AppPage } from '../support/AppPage';
import { BandRecorder, expectRoots } from '../support/BandRecorder';
import { expect, test } from '../support/fixtures';
import { expectChart, JOURNEY_TIMEOUT_MS, PLAYBACK_TIMEOUT, tapEach } from './steps';

const PLAY_CONTROL_NUMBER = 80;
const FINISH_CONTROL_NUMBER = 81;
const PASS_ROOTS = 'A D A A D D A A E D A E'.split(' ');
const ENDING_ROOTS = ['D', 'A'];

function pressPedal(app: AppPage, number: number) {
  return app.page.evaluate(
    (control) => {
      for (const value of [127, 0]) {
        barline.services.midiPort.send({ ...control, messageType: 'cc', value });
      }
    },
    { deviceId: BLUETOOTH_PEDAL.id, number },
  );
}

async function learnPedal(app: AppPage, action: string, number: number) {
  await app.tap(`Learn ${action}`);
  await pressPedal(app, number);
  await expect(app.getText(`CC ${number} · Air Pedal Duo`)).toBeVisible();
}

test('a 12/8 blues is led from a Bluetooth pedal, through a reconnection, to its ending', async ({
  app,
  page,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const band = await BandRecorder.attach(page);
  const countPlayedBars = async () => (await band.listDownbeatRoots('12/8')).length;

  await test.step('write a blues in A with an ending', async () => {
    await tapEach(app, 'New song', '12-bar blues', 'A major', 'Create', /^Song details/, '12/8');
    await app.getControl('Tempo in bpm').fill('180');
    await tapEach(app, 'Save', 'Add section', 'Ending');
    await tapEach(app, 'Root D', 'Quality 9', 'Next bar', 'Root A', 'Quality 7', 'Done', 'Loop');
    await expect(app.getControl('Song details: A major, 180 bpm, 12/8')).toBeVisible();
    await expectChart(app, ['A7 | D7 | A7 | % | D7 | % | A7 | % | E7 | D7 | A7 | E7', 'D9 | A7']);
  });

  await test.step('connect the pedal and map its two switches', async () => {
    await app.tap('Song options');
    // Until the menu is open, the tablet's Library pane has the only control with this label.
    await expect(app.getControl('Dismiss')).toBeVisible();
    await tapEach(app, 'MIDI devices', 'Scan for Bluetooth devices');
    await tapEach(app, 'Connect Air Pedal Duo', 'MIDI Learn');
    await learnPedal(app, 'Play or stop', PLAY_CONTROL_NUMBER);
    await learnPedal(app, 'Finish after this pass', FINISH_CONTROL_NUMBER);
    await tapEach(app, 'Back', 'Back');
  });

  await test.step('start the band, lose the pedal and reconnect it', async () => {
    await band.clear();
    await pressPedal(app, PLAY_CONTROL_NUMBER);
    await expect.poll(countPlayedBars, PLAYBACK_TIMEOUT).toBeGreaterThan(1);

    await page.evaluate((device) => barline.services.midiPort.disconnect(device), BLUETOOTH_PEDAL);
    await tapEach(app, 'Reconnect', 'Connect Air Pedal Duo');
    await expect(app.getText('Connected')).toBeVisible();
    await app.tap('Back');
    await expect.poll(countPlayedBars, PLAYBACK_TIMEOUT).toBeGreaterThan(PASS_ROOTS.length);
    expect(await band.getStopCount()).toBe(0);
  });

  await test.step('call the last pass', async () => {
    await app.getControl(/^Bar [1-6], beat/).waitFor(PLAYBACK_TIMEOUT);
    await pressPedal(app, FINISH_CONTROL_NUMBER);
    await expect(app.getText('Last pass')).toBeVisible();
    await expect(app.getControl('Play')).toBeVisible(PLAYBACK_TIMEOUT);
    await expect(app.getControl('Bar 1, beat 1')).toBeVisible();

    const roots = await band.listDownbeatRoots('12/8');
    const passCount = Math.round(roots.length / PASS_ROOTS.length);
    expectRoots(roots, [...Array(passCount).fill(PASS_ROOTS).flat(), ...ENDING_ROOTS]);
    // 180 dotted quarter notes a minute.
    expect(new Set((await band.listNotes()).map(({ tempo }) => tempo))).toEqual(new Set([270]));
  });
});
