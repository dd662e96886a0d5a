import { screen } from '@testing-library/react-native';

import { createTestSong } from '../../../../test/createTestSong';
import { enterText, press, renderApp, runAndSettle } from '../../../../test/renderApp';

async function openPicker(bars = 'C | Am | F | G', options = {}) {
  const app = await renderApp({ openSong: createTestSong(bars), ...options });
  await app.navigate('StylePicker');
  return { ...app, getSong: () => app.stores.song.getState().song };
}

test('one tap applies a free style as one undo step, and keeps the tempo', async () => {
  const app = await openPicker();

  await press('Jazz');
  await press('Medium Swing');
  expect(app.getSong()).toMatchObject({ styleId: 'medium-swing', tempo: 120 });
  expect(screen.getByLabelText('Medium Swing')).toBeChecked();

  await runAndSettle(app.stores.commands.undo);
  expect(app.getSong().styleId).toBe('campfire-pop');
});

test('a locked style leads to the Paywall and changes nothing', async () => {
  const app = await openPicker();

  await press('Piano Pop');

  expect(app.getRouteName()).toBe('Paywall');
  expect(app.getSong().styleId).toBe('campfire-pop');
});

test('a locked style can be previewed, until the picker is left', async () => {
  const app = await openPicker();

  await press('Preview Piano Pop');
  await runAndSettle(() => app.services.audioEngine.advance(2));
  expect(app.services.audioEngine.getSoundedNotes().length).toBeGreaterThan(0);
  expect(app.stores.song.getState().canUndo).toBe(false);

  await press('Back');
  expect(app.stores.transport.getState().preview).toBeNull();
});

test('the style’s own time signature and tempo are offered in one tap', async () => {
  const app = await openPicker();
  await press('Search styles');
  await enterText('Style, genre or time signature', 'country waltz');
  await press('Country Waltz');

  await press('Use 3/4 at 108');

  expect(app.getSong()).toMatchObject({ timeSig: '3/4', tempo: 108 });
  expect(screen.queryByLabelText('Use 3/4 at 108')).toBeNull();
});

test('the offer asks before it drops a chord', async () => {
  const app = await openPicker('C Am F G | C');
  await press('Country & Folk');
  await press('Country Waltz');

  await press('Use 3/4 at 108');
  expect(screen.getByText(/^1 chord won’t fit/)).toBeOnTheScreen();
  expect(app.getSong().timeSig).toBe('4/4');

  await press('Change');
  expect(app.getSong().timeSig).toBe('3/4');
});

test('user styles are under My Styles', async () => {
  const app = await openPicker('C | G', { isPro: true });
  const { findStyle, saveUserStyle } = app.stores.styles.getState();
  const userStyle = { ...findStyle('campfire-pop'), id: 'mine', name: 'Porch Strum', isUser: true };
  await runAndSettle(() => saveUserStyle(userStyle));

  await press('My Styles');
  await press('Porch Strum');

  expect(app.getSong().styleId).toBe('mine');
});
