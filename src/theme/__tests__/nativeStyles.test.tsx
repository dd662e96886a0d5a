import { execFileSync } from 'node:child_process';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { createTestSong } from '../../../test/createTestSong';
import { press, renderApp, runAndSettle } from '../../../test/renderApp';

// A browser interprets the class names itself. These tests run the phone's translation of them.
let css;

beforeAll(() => {
  css = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test('class names resolve to the theme’s colours and fonts, and follow a theme change', async () => {
  const { stores } = await renderApp();
  expect(screen.getByText('Songs')).toHaveStyle({
    fontFamily: 'BarlineSans-ExtraBold',
    fontSize: 26,
    color: 'rgb(245, 245, 245)',
  });
  expect(screen.getByText('New song')).toHaveStyle({ fontSize: 15, color: '#0a0a0a' });
  expect(screen.getByLabelText('New song')).toHaveStyle({
    backgroundColor: 'rgba(255, 255, 255, 1)',
    borderRadius: 10,
    minHeight: 48,
  });

  await runAndSettle(() => stores.theme.getState().setValue('daylight'));

  expect(screen.getByText('Songs')).toHaveStyle({ color: 'rgb(20, 20, 20)' });
});

test('the main screens use no style that a phone cannot apply', async () => {
  const app = await renderApp({ openSong: createTestSong('C | Am'), isPro: true });
  await press('Bar 1: C');
  await press('Done');
  for (const name of ['StylePicker', 'Mixer', 'ReadingView', 'Export', 'Settings', 'Paywall']) {
    await app.navigate(name);
  }
  await press('Close');

  expect([...getWarnings()]).toEqual([]);
});
