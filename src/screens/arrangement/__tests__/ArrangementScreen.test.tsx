import { fireEvent, screen, within } from '@testing-library/react-native';

import { createTestSong, formatChart } from '../../../../test/createTestSong';
import { enterText, press, renderApp, runAndSettle } from '../../../../test/renderApp';
import { listSections } from '../../../song/song';

const FORM = [
  { bars: 'C | Am', repeatCount: 2 },
  { type: 'chorus' as const, bars: 'F | G' },
];

async function renderSong(...form: Parameters<typeof createTestSong>) {
  const app = await renderApp({ openSong: createTestSong(...form) });
  const getSong = () => app.stores.song.getState().song!;
  return { ...app, getSong, getChart: () => formatChart(getSong()) };
}

function openBarMenu(label: string) {
  const event = { nativeEvent: { actionName: 'longpress' } };
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'accessibilityAction', event));
}

test('a range is selected, copied, pasted and deleted', async () => {
  const { getChart } = await renderSong(FORM);
  await openBarMenu('Bar 2: Am');
  await press('Select');
  await press('Bar 3: F');
  expect(screen.getByText('Bars 2–3')).toBeTruthy();
  await press('Copy selection');
  await openBarMenu('Bar 4: G');
  await press('Paste 2 bars after');
  expect(getChart()).toBe('C | Am || F | G | Am | F');

  await press('Verse options');
  await press('Select section');
  await press('Delete selection');
  expect(getChart()).toBe('F | G | Am | F');
});

test('menus move a bar and a section without a drag', async () => {
  const { getChart } = await renderSong(FORM);
  await openBarMenu('Bar 1: C');
  await press('Move later');
  await press('Chorus options');
  await press('Move up');
  expect(getChart()).toBe('F | G || Am | C');
});

test('the section form changes type, label, bars and repeats as one undo step', async () => {
  const { getSong } = await renderSong('C | G');
  await press('Edit Verse');
  await press('Chorus');
  await enterText('Label', 'Bridge');
  await press('4 bars');
  await press('Increase repeats');
  await press('Save');
  expect(listSections(getSong())).toMatchObject([
    { type: 'chorus', label: 'Bridge', repeatCount: 2 },
  ]);
  expect(screen.getByLabelText('Bar 4: empty')).toBeTruthy();

  await press('Undo');
  expect(listSections(getSong())).toMatchObject([{ type: 'verse', label: null, repeatCount: 1 }]);
});

test('correcting the key in the details changes no chord', async () => {
  const { getChart } = await renderSong('C | D7');
  await press(/^Song details/);
  await press('G major');
  await press('Save');
  expect(screen.getByLabelText('Song details: G major, 120 bpm, 4/4')).toBeTruthy();
  expect(getChart()).toBe('C | D7');
});

test('the details refuse a tempo out of range', async () => {
  const { getSong } = await renderSong('C');
  await press(/^Song details/);
  await enterText('Tempo in bpm', '500');
  await press('Save');
  expect(screen.getByText('Enter a tempo from 30 to 300.')).toBeTruthy();
  expect(getSong().tempo).toBe(120);
});

test('a time signature that would drop a chord asks first, and going back keeps the form', async () => {
  const { getChart } = await renderSong('C Am F G');
  await press(/^Song details/);
  await press('3/4');
  await press('Save');
  expect(screen.getByText(/^1 chord won’t fit/)).toBeTruthy();
  await press('Go back');
  expect(getChart()).toBe('C Am F G');

  await press('Save');
  await press('Change');
  expect(getChart()).toBe('C Am F');
});

test('the chart marks the playing bar and says which repeat it is', async () => {
  const { services, stores } = await renderSong(FORM);
  await runAndSettle(() => stores.settings.getState().updateSettings({ countInBars: 0 }));
  await openBarMenu('Bar 2: Am');
  await press('Play from here');
  await runAndSettle(() => services.audioEngine.advance(2.5));
  expect(within(screen.getByLabelText('Bar 1: C')).getByTestId('playing-bar')).toBeTruthy();
  expect(screen.getByText('2 of 2')).toBeTruthy();
});

test('a style lane leads to the Mixer, and a recorded lane to its Piano Roll', async () => {
  const { stores, getRouteName } = await renderSong('C');
  await runAndSettle(() => stores.band.getState().addRecordedTrack(false));
  await press('Bass lane');
  expect(getRouteName()).toBe('Mixer');
  await press('Back');
  await press('Melody lane');
  expect(getRouteName()).toBe('PianoRoll');
});

test('a song in a locked style says what plays instead', async () => {
  const { getRouteName } = await renderSong('C', { styleId: 'power-ballad' });
  expect(screen.getByText('Power Ballad needs Pro. Playing as Piano Ballad.')).toBeTruthy();
  await press('Get Pro');
  expect(getRouteName()).toBe('Paywall');
});
