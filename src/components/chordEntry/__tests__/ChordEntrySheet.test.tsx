import { fireEvent, screen } from '@testing-library/react-native';

import { createTestSong, formatChart } from '../../../../test/createTestSong';
import { enterText, press, renderApp, runAndSettle } from '../../../../test/renderApp';

async function renderEntry(...form: Parameters<typeof createTestSong>) {
  const app = await renderApp({ openSong: createTestSong(...form) });
  await press(/^Bar 1:/);
  return { ...app, getChart: () => formatChart(app.stores.song.getState().song!) };
}

async function pressKeys(...labels: string[]) {
  for (const label of labels) await press(label);
}

test('root, accidental, quality and bass build one chord in one undo step', async () => {
  const { getChart } = await renderEntry('%');
  await pressKeys(
    'Root E',
    'Flat',
    'More qualities',
    'Quality add9',
    'Slash bass',
    'Bass B',
    'Flat',
  );
  expect(getChart()).toBe('Ebadd9/Bb');
  await press('Undo');
  expect(getChart()).toBe('%');
});

/** Presses the keys without a render between them. */
function pressKeysAtOnce(...labels: string[]) {
  const keys = labels.map((label) => screen.getByLabelText(label));
  return runAndSettle(() => keys.forEach((key) => fireEvent.press(key)));
}

test('keys that are tapped before the pad renders again build on each other', async () => {
  const { getChart } = await renderEntry('%');
  await pressKeysAtOnce('Root E', 'Quality m7');
  expect(getChart()).toBe('Em7');
});

test('a letter that is tapped at once after Next bar is a root, not a bass note', async () => {
  const { getChart } = await renderEntry('C | %');
  await pressKeys('Slash bass', 'Bass E');
  await pressKeysAtOnce('Next bar', 'Bass G');
  expect(getChart()).toBe('C/E | G');
});

test('a letter that is tapped after a visit to typing mode is a root, not a bass note', async () => {
  const { getChart } = await renderEntry('C');
  await pressKeys('Slash bass', 'Type chords', 'Chord keys', 'Root G');
  expect(getChart()).toBe('G');
});

test('a chord sounds as it is entered', async () => {
  const { services } = await renderEntry('%');
  await press('Chord Am');
  await runAndSettle(() => services.audioEngine.advance(0.3));
  const pitchClasses = services.audioEngine.getSoundedNotes().map(({ pitch }) => pitch % 12);
  expect(new Set(pitchClasses)).toEqual(new Set([9, 0, 4]));
});

test('Clear removes the bass note while it is being chosen, and then the chord', async () => {
  const { getChart } = await renderEntry('C/E');
  await pressKeys('Slash bass', 'Clear bass note');
  expect(getChart()).toBe('C');
  await press('Clear chord');
  expect(getChart()).toBe('%');
});

test('the letter keys return to the root in the next bar', async () => {
  const { getChart } = await renderEntry('C | %');
  await pressKeys('Slash bass', 'Bass G', 'Next bar', 'Root F');
  expect(getChart()).toBe('C/G | F');
});

test('a bar of 5/4 takes four chords on chosen beats, and no fifth', async () => {
  const { getChart } = await renderEntry('C', { timeSig: '5/4' });
  await pressKeys('Beat 2', 'Chord F', 'Beat 3', 'No chord', 'Beat 5', 'Chord G');
  expect(getChart()).toBe('C F N.C. . G');
  expect(screen.getByLabelText('Beat 4')).toBeDisabled();
});

test('an unknown chord is named, fills no bar and stays in the field', async () => {
  const { getChart } = await renderEntry('% | %');
  await press('Type chords');
  await enterText('Chords', 'C | H7');
  await press('Enter');
  expect(screen.getByText('Bar 2: "H7" is not a chord that Barline knows.')).toBeTruthy();
  expect(getChart()).toBe('% | %');

  await pressKeys('Chord keys', 'Done', 'Bar 1: empty', 'Type chords');
  expect(screen.getByLabelText('Chords')).toHaveDisplayValue('C | H7');
});

test('keys and typed text are read in the chord display’s key', async () => {
  const { stores, getChart } = await renderEntry('% | % | %', { key: 'Bb' });
  const { value, setValue } = stores.chordDisplay.getState();
  await runAndSettle(() => setValue({ ...value, notation: 'bFlat' }));
  await pressKeys('Root C', 'Next bar', 'Type chords');
  await enterText('Chords', 'Am | F G');
  await press('Enter');
  expect(getChart()).toBe('Bb | Gm | Eb F');
  expect(screen.getByLabelText('Bar 3: F, G on beat 3')).toBeTruthy();
  expect(screen.getByText('B♭ instrument')).toBeTruthy();
});

test('typing says which bars it fills, and when it lengthens the section', async () => {
  await renderEntry([{ label: 'A', bars: '% | %' }, { bars: 'G' }]);
  await press('Type chords');
  await enterText('Chords', 'C | Am | F');
  expect(screen.getByText('Fills bars 1–2, adds 1 to A · C major')).toBeTruthy();
  await press('Enter');
  expect(screen.getByText('Adds bars to A · C major')).toBeTruthy();
});
