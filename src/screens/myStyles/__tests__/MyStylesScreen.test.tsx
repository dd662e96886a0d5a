import { screen } from '@testing-library/react-native';

import { createTestSong } from '../../../../test/createTestSong';
import { dragSliderWithPause } from '../../../../test/dragSliderWithPause';
import { activate, getRollPoint, layOutRoll, tapRoll } from '../../../../test/pianoRollGestures';
import { enterText, press, renderApp, runAndSettle } from '../../../../test/renderApp';

async function copyCampfirePop() {
  const app = await renderApp({
    isPro: true,
    openSong: createTestSong('C | F', { title: 'Porch' }),
  });
  await runAndSettle(() => app.stores.myStyles.getState().copyStyle('campfire-pop'));
  await app.navigate('MyStyles');
  return { ...app, listStyles: () => app.stores.styles.getState().userStyles };
}

async function chooseAction(label: string) {
  await press('Actions for My Campfire Pop');
  await press(label);
}

describe('My Styles', () => {
  it('shows a free user what it offers, and the Paywall', async () => {
    const { navigate, getRouteName } = await renderApp();
    await navigate('MyStyles');
    expect(screen.getByText('Copy any style')).toBeTruthy();
    await press('Unlock with Pro');
    expect(getRouteName()).toBe('Paywall');
  });

  it('copies a style found by search, and opens it', async () => {
    const { getRouteName, listStyles } = await copyCampfirePop();
    await press('Copy a style');
    await enterText('Search styles', 'medium sw');
    await press('Copy Medium Swing');
    expect(listStyles()[1].name).toBe('My Medium Swing');
    expect(getRouteName()).toBe('StyleEditor');
  });

  it('renames a style, and refuses an empty name', async () => {
    const { listStyles } = await copyCampfirePop();
    await chooseAction('Rename');
    await enterText('Name', ' ');
    await press('Save');
    expect(screen.getByText('Enter a name.')).toBeTruthy();
    await enterText('Name', ' Sunday ');
    await press('Save');
    expect(listStyles()[0].name).toBe('Sunday');
  });

  it('asks before deleting a style that a song uses, and moves the song to the base style', async () => {
    const { stores, listStyles } = await copyCampfirePop();
    await chooseAction('Use in “Porch”');
    await chooseAction('Delete');
    expect(screen.getByText(/“Porch” uses it, and will play Campfire Pop instead/)).toBeTruthy();
    await press('Delete');
    expect(listStyles()).toEqual([]);
    expect(stores.song.getState().song!.styleId).toBe('campfire-pop');
  });

  it('lists a lapsed user’s styles, and leads to the Paywall to edit one', async () => {
    const { services, getRouteName } = await copyCampfirePop();
    await runAndSettle(() => services.billing.setOwnedPlan(null));
    expect(screen.getByText('Your styles are safe')).toBeTruthy();
    await press('Edit My Campfire Pop');
    expect(getRouteName()).toBe('Paywall');
  });
});

describe('the Style Editor', () => {
  it('adds a part, writes a note with a role, and undoes that', async () => {
    const { listStyles } = await copyCampfirePop();
    const listNotes = () => listStyles()[0].parts.at(-1)!.patterns.chorus.notes;
    await press('Edit My Campfire Pop');
    await press('Add a part');
    await press('Add Lead');
    await press('Chorus');
    await layOutRoll();
    await tapRoll(getRollPoint(10, 1));
    await activate('G4, bar 1 beat 1');
    await press('Push');
    expect(listNotes()).toEqual([
      { tick: 0, duration: 120, pitch: 67, velocity: 96, role: 'push' },
    ]);
    await press('Undo');
    expect(listNotes()[0].role).toBeUndefined();
  });

  it('makes one undo step of each slider drag, also of one that pauses', async () => {
    const { services, stores } = await copyCampfirePop();
    await press('Edit My Campfire Pop');
    await press('Tempo and swing');
    await dragSliderWithPause(services, 'Loose timing', [1, 2]);
    await dragSliderWithPause(services, 'Loose timing', [3, 4]);
    await runAndSettle(stores.commands.undo);
    expect(stores.styleEditor.getState().style?.timingJitterMs).toBe(2);
  });

  it('stops its loop when it is left', async () => {
    const { stores } = await copyCampfirePop();
    await press('Edit My Campfire Pop');
    await press('Play');
    expect(stores.transport.getState().preview?.status).toBe('playing');
    await press('Back');
    expect(stores.transport.getState().preview).toBeNull();
  });
});
