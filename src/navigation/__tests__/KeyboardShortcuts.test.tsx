import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestSong } from '../../../test/createTestSong';
import { fakeKeyEventModule } from '../../../test/jest/fakeKeyEventModule';
import { enterText, press, renderApp, runAndSettle, TABLET_WINDOW } from '../../../test/renderApp';

const ARROW_UP_CODE = Platform.select({ ios: '82', android: '19' });

async function pressArrowUp() {
  await runAndSettle(undefined, 500);
  await runAndSettle(() =>
    fakeKeyEventModule.emitKeyPress({ key: ARROW_UP_CODE, eventType: 'press' }),
  );
}

async function openSong() {
  const app = await renderApp({ openSong: createTestSong('C | G'), window: TABLET_WINDOW });
  return { ...app, getTempo: () => app.stores.song.getState().song.tempo };
}

test('a shortcut does not fire in a text field, and works again afterwards', async () => {
  const app = await openSong();
  await press('Search');
  await enterText('Search songs', 'l');

  await pressArrowUp();
  expect(app.getTempo()).toBe(120);

  await runAndSettle(() => fireEvent(screen.getByLabelText('Search songs'), 'blur'));
  await pressArrowUp();
  expect(app.getTempo()).toBe(121);
});

test('a shortcut does not fire under a dialog', async () => {
  const app = await openSong();
  await press('New song');

  await pressArrowUp();

  expect(app.getTempo()).toBe(120);
});

test('a shortcut does not change a song that is not shown', async () => {
  const app = await openSong();
  await app.navigate('Settings');

  await pressArrowUp();

  expect(app.getTempo()).toBe(120);
});
