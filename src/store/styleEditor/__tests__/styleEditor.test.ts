import { parseMidi } from 'midi-file';

import { createTestSong } from '../../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../../test/createTestStores';
import { arrangeSong } from '../../../../test/styles/measureNotes';
import {
  findBuiltInStyle,
  getFallbackStyle,
  listBuiltInStyles,
} from '../../../formats/style/builtInStyles';
import {
  addPart,
  copyPattern,
  removePart,
  setPatternLength,
  setPatternNotes,
  setStyleFeel,
  updatePart,
} from '../../../song/edits/styleEdits';
import { SECTION_TYPES } from '../../../song/song';
import { MAX_STYLE_NOTE_COUNT, MAX_STYLE_PART_COUNT } from '../../../song/styleLimits';

// The MIDI export yields through a timer.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

const LEAD_VERSE = { partName: 'Lead', sectionType: 'verse' } as const;
const DRUMS_VERSE = { partName: 'Drums', sectionType: 'verse' } as const;
const COWBELL = 56;

const createNote = (tick: number, pitch: number) => ({ tick, pitch, duration: 400, velocity: 100 });

async function openCopy() {
  const app = await createTestStores({ isPro: true });
  const { myStyles, styleEditor } = app.stores;
  myStyles.getState().copyStyle('campfire-pop', styleEditor.getState().openStyle);
  await flushPromises();
  return { ...app, ...styleEditor.getState(), getStyle: () => styleEditor.getState().style! };
}

/** A Lead part that plays `pitch` on the first beat of every verse bar. */
async function openCopyWithLead(pitch: number) {
  const app = await openCopy();
  app.editStyle(addPart('Lead'));
  app.editStyle(setPatternNotes(LEAD_VERSE, [createNote(0, pitch), createNote(1920, pitch)]));
  return app;
}

describe('copying a style', () => {
  it('plays the same notes as each built-in style, after a restart', async () => {
    const { stores, services } = await createTestStores({ isPro: true });
    for (const { id } of listBuiltInStyles()) stores.myStyles.getState().copyStyle(id);
    // A load waits for the writes before it.
    await stores.styles.getState().loadUserStyles();
    const { userStyles } = (await createTestStores({ services })).stores.styles.getState();
    expect(userStyles).toHaveLength(listBuiltInStyles().length);
    for (const copy of userStyles) {
      const form = SECTION_TYPES.map((type) => ({ type, bars: 'C | Am7 | F G | C/E' }));
      const song = createTestSong(form, { timeSig: copy.timeSig, tempo: copy.tempo });
      const storedCopy = JSON.parse(JSON.stringify(copy));
      expect(arrangeSong(song, storedCopy)).toEqual(
        arrangeSong(song, findBuiltInStyle(copy.baseStyleId!)!),
      );
    }
  });

  it('numbers a duplicate, and keeps its base style', async () => {
    const { stores, getStyle } = await openCopy();
    stores.myStyles.getState().copyStyle(getStyle().id);
    expect(stores.styles.getState().userStyles).toMatchObject([
      { name: 'My Campfire Pop', baseStyleId: 'campfire-pop' },
      { name: 'My Campfire Pop 2', baseStyleId: 'campfire-pop' },
    ]);
  });

  it('leads a free user to the Paywall', async () => {
    const { stores } = await createTestStores();
    stores.myStyles.getState().copyStyle('campfire-pop');
    expect(stores.navigation.getState().request?.screen).toBe('Paywall');
    expect(stores.styles.getState().userStyles).toEqual([]);
  });
});

describe('an edited pattern', () => {
  it.each([
    ['chord', 64, [4, 0, 9, 11]],
    ['bass', 36, [0, 9, 5, 7]],
    ['drum', 60, [0, 0, 0, 0]],
  ] as const)(
    'follows C Am F G in the %s mode',
    async (followMode, pitch, expectedPitchClasses) => {
      const { editStyle, getStyle } = await openCopyWithLead(pitch);
      editStyle(updatePart('Lead', { followMode }));
      const notes = arrangeSong(createTestSong('C | Am | F | G'), getStyle());
      const leadNotes = notes.filter(({ trackId }) => trackId === 'part:Lead');
      expect(leadNotes.map((note) => note.pitch % 12)).toEqual(expectedPitchClasses);
    },
  );

  it('survives a restart and reaches the exported MIDI file', async () => {
    const { services, editStyle, getStyle } = await openCopy();
    editStyle(setPatternNotes(DRUMS_VERSE, [createNote(0, COWBELL)]));
    await flushPromises();
    const openSong = createTestSong('C | F', { styleId: getStyle().id });
    const { stores } = await createTestStores({ services, openSong });
    stores.exporter.getState().shareMidiFile(['part:Drums']);
    while (services.files.sharedFiles.length === 0) await new Promise(setImmediate);
    const events = parseMidi(services.files.sharedFiles[0].bytes).tracks.flat();
    expect(events).toContainEqual(expect.objectContaining({ type: 'noteOn', noteNumber: COWBELL }));
  });

  it('is heard from the next beat, while the loop goes on', async () => {
    const { stores, services, editStyle, togglePlayback } = await openCopy();
    togglePlayback();
    await flushPromises();
    services.audioEngine.advance(0.2);
    editStyle(setPatternNotes(DRUMS_VERSE, [createNote(480, COWBELL)]));
    services.audioEngine.advance(1);
    expect(services.audioEngine.getSoundedNotes('part:Drums').at(-1)).toMatchObject({
      pitch: COWBELL,
    });
    services.audioEngine.advance(30);
    expect(stores.transport.getState().preview?.status).toBe('playing');
  });

  it('plays alone when its part is soloed', async () => {
    const { services, setView, togglePlayback } = await openCopy();
    setView({ partName: 'Bass', isSoloed: true });
    togglePlayback();
    await flushPromises();
    services.audioEngine.advance(3);
    const trackIds = services.audioEngine.getSoundedNotes().map(({ trackId }) => trackId);
    expect(new Set(trackIds)).toEqual(new Set(['part:Bass']));
  });

  it('repeats its bars when lengthened, and drops them when shortened', async () => {
    const { editStyle, getStyle } = await openCopyWithLead(60);
    const listTicks = () =>
      getStyle()
        .parts.at(-1)!
        .patterns.verse.notes.map(({ tick }) => tick);
    editStyle(setPatternLength(LEAD_VERSE, 4));
    expect(listTicks()).toEqual([0, 1920, 3840, 5760]);
    editStyle(setPatternLength(LEAD_VERSE, 1));
    expect(listTicks()).toEqual([0]);
  });

  it('can be copied to another section type', async () => {
    const { editStyle, getStyle } = await openCopyWithLead(60);
    editStyle(copyPattern(LEAD_VERSE, 'chorus'));
    const { verse, chorus } = getStyle().parts.at(-1)!.patterns;
    expect(chorus).toEqual(verse);
  });
});

describe('the Style Editor', () => {
  it('undoes and redoes, and shows the pattern that changes', async () => {
    const { stores, editStyle, setView, undo, redo, getStyle } = await openCopy();
    const originalStyle = getStyle();
    editStyle(setPatternNotes(DRUMS_VERSE, []));
    const editedStyle = getStyle();
    setView({ partName: 'Bass', sectionType: 'fill' });
    undo();
    expect(stores.styleEditor.getState()).toMatchObject({ ...DRUMS_VERSE, style: originalStyle });
    redo();
    expect(stores.styles.getState().userStyles).toEqual([editedStyle]);
  });

  it('makes one step of a slider’s values, and saves the last on closing', async () => {
    const { stores, services, editStyle, closeStyle } = await openCopy();
    for (const tempo of [90, 91, 92]) editStyle(setStyleFeel({ tempo }), { mergeKey: 'tempo' });
    expect(stores.styleEditor.getState().undoRevisions).toHaveLength(1);
    closeStyle();
    await flushPromises();
    expect(await services.songStore.listStyles()).toMatchObject([{ tempo: 92 }]);
  });

  it('shows the saved style again when a write fails', async () => {
    const { stores, services, editStyle, getStyle } = await openCopy();
    const savedStyle = getStyle();
    services.songStore.isFull = true;
    editStyle(removePart('Bass'));
    await flushPromises();
    expect(getStyle()).toEqual(savedStyle);
    expect(stores.notices.getState().notice!.kind).toBe('error');
  });

  it('refuses a part past the limit', async () => {
    const { stores, editStyle, getStyle } = await openCopy();
    for (let count = 0; count < MAX_STYLE_PART_COUNT; count++) editStyle(addPart('Guitar'));
    expect(new Set(getStyle().parts.map(({ part }) => part)).size).toBe(MAX_STYLE_PART_COUNT);
    expect(stores.notices.getState().notice!.message).toContain('16 parts');
  });

  it('refuses notes past the limit', async () => {
    const { editStyle } = await openCopy();
    const notes = Array.from({ length: MAX_STYLE_NOTE_COUNT }, () => createNote(0, COWBELL));
    expect(editStyle(setPatternNotes(DRUMS_VERSE, notes))).toBe(false);
  });

  it('keeps the last part', async () => {
    const { editStyle, getStyle } = await openCopy();
    for (const { part } of getStyle().parts) editStyle(removePart(part));
    expect(getStyle().parts).toHaveLength(1);
  });
});

it('keeps a lapsed user’s three styles, plays the fallback, and returns to them on restore', async () => {
  const { stores: proStores, services, closeStyle } = await openCopy();
  closeStyle();
  for (const id of ['medium-swing', 'country-waltz']) proStores.myStyles.getState().copyStyle(id);
  const { userStyles } = proStores.styles.getState();
  services.billing.setOwnedPlan(null);
  await flushPromises();

  const openSong = createTestSong('C | F', { styleId: userStyles[1].id });
  const { stores } = await createTestStores({ services, openSong });
  expect(stores.styles.getState().userStyles).toEqual(userStyles);
  expect(stores.band.getState()).toMatchObject({
    style: getFallbackStyle('Jazz'),
    lockedStyle: userStyles[1],
  });

  services.billing.setOwnedPlan('lifetime');
  await flushPromises();
  expect(stores.band.getState()).toMatchObject({ style: userStyles[1], lockedStyle: null });
});
