import { createTestSong, formatChart } from '../../../../test/createTestSong';
import { createTestStores } from '../../../../test/createTestStores';
import { parseChord } from '../../../music/chord';
import { C_MAJOR, createKey } from '../../../music/key';
import { updateDetails } from '../../../song/edits/detailEdits';
import { changeNotes } from '../../../song/edits/noteEdits';
import { setTimeSignature } from '../../../song/edits/timeSignatureEdits';
import { countSongNotes } from '../../../song/noteSummary';
import { listSections } from '../../../song/song';
import { listBarIds } from '../../../song/timeline';
import { parseTypedBars } from '../parseTypedBars';

beforeEach(() => jest.useFakeTimers());

async function openEditor(...form: Parameters<typeof createTestSong>) {
  const { stores } = await createTestStores({ openSong: createTestSong(...form) });
  const getSong = () => stores.song.getState().song!;
  const editor = stores.editor.getState();
  editor.setChartVisible(true);
  return {
    stores,
    editor,
    getSong,
    undo: stores.song.getState().undo,
    getChart: () => formatChart(getSong()),
    getBarId: (barNumber: number) => listBarIds(getSong())[barNumber - 1],
    getEntryBarNumber: () =>
      listBarIds(getSong()).indexOf(stores.editor.getState().entry!.barId) + 1,
    getSelection: () => stores.transport.getState().selection,
    enterChord: (symbol: string) => editor.enterChord(parseChord(symbol, C_MAJOR)),
    enterText(text: string) {
      const result = parseTypedBars(text, C_MAJOR, '4/4', 1);
      return 'bars' in result && editor.enterBars(result.bars);
    },
  };
}

describe('chord entry', () => {
  test('undo does not remove a new bar before the notes recorded in it', async () => {
    const { stores, editor, enterChord, getBarId, getChart, getSong, undo } = await openEditor('C');
    const trackId = stores.band.getState().addRecordedTrack(false)!;
    editor.openEntry(getBarId(1));
    editor.moveToNextBar();
    const note = { id: 'note', tick: 1920, duration: 240, pitch: 60, velocity: 90 };
    stores.song.getState().editSong(changeNotes(trackId, { addedNotes: [note] }));
    enterChord('G');
    undo();
    expect([getChart(), countSongNotes(getSong())]).toEqual(['C | %', 1]);
  });

  test('the changes to one slot are one undo step, and the next slot is another', async () => {
    const { editor, enterChord, getBarId, getChart, undo } = await openEditor('C | %');
    editor.openEntry(getBarId(1));
    enterChord('A');
    enterChord('Am7');
    editor.moveToNextBar();
    enterChord('D');
    enterChord('D7');

    undo();
    expect(getChart()).toBe('Am7 | %');
    undo();
    expect(getChart()).toBe('C | %');
  });

  test('Next bar at a section end appends a bar, which one undo removes with its chord', async () => {
    const { editor, enterChord, getBarId, getChart, getEntryBarNumber, undo } = await openEditor([
      { bars: 'C' },
      { bars: 'F' },
    ]);
    editor.openEntry(getBarId(1));
    editor.moveToNextBar();
    enterChord('G');
    expect(getChart()).toBe('C | G || F');

    undo();
    expect(getChart()).toBe('C || F');
    expect(getEntryBarNumber()).toBe(1);
  });

  test('Next bar in a section of 64 bars names the limit and stays', async () => {
    const { editor, stores, getBarId, getEntryBarNumber } = await openEditor(
      Array(64).fill('C').join('|'),
    );
    editor.openEntry(getBarId(64));
    editor.moveToNextBar();
    expect(stores.notices.getState().notice?.message).toContain('64 bars');
    expect(getEntryBarNumber()).toBe(64);
  });

  test('Previous bar crosses into the section before', async () => {
    const { editor, getBarId, getEntryBarNumber } = await openEditor([
      { bars: 'C | G' },
      { bars: 'F' },
    ]);
    editor.openEntry(getBarId(3));
    editor.moveToPreviousBar();
    expect(getEntryBarNumber()).toBe(2);
  });

  test('undo brings back a chord that was entered and then cleared', async () => {
    const { editor, enterChord, getBarId, getChart, undo } = await openEditor('%');
    editor.openEntry(getBarId(1));
    enterChord('Am');
    editor.clearChord();
    undo();
    expect(getChart()).toBe('Am');
  });

  test('a chord changes nothing once the chart is covered', async () => {
    const { editor, enterChord, getBarId, getChart } = await openEditor('C');
    editor.openEntry(getBarId(1));
    editor.setChartVisible(false);
    editor.startTyping('G');
    enterChord('G');
    expect(getChart()).toBe('C');
  });
});

describe('typing', () => {
  test('appends at a section end, and continues after the last typed bar', async () => {
    const { editor, enterText, getBarId, getChart } = await openEditor([
      { bars: '% | %' },
      { bars: 'E' },
    ]);
    editor.openEntry(getBarId(1));
    enterText('| C | Am || F G |');
    enterText('Dm . . G7');
    expect(getChart()).toBe('C | Am | F G | Dm . . G7 || E');
  });

  test('a hardware key starts typing at the cursor', async () => {
    const { editor, stores, getEntryBarNumber } = await openEditor('C | F | G');
    stores.transport.getState().moveCursorByBars(2);
    editor.startTyping('A');
    expect(getEntryBarNumber()).toBe(3);
    expect(stores.editor.getState()).toMatchObject({ isTyping: true, typedText: 'A' });
  });

  test('an error names the bar and the chord', () => {
    expect(parseTypedBars('C | H7', C_MAJOR, '4/4', 5)).toEqual({
      error: expect.stringMatching(/^Bar 6: "H7"/),
    });
  });
});

describe('selection', () => {
  const FORM = [
    { bars: 'C | D | E', repeatCount: 2 },
    { bars: 'F | G', repeatCount: 2 },
  ];

  test.each([
    ['part of a repeated section plays in its first repeat', 2, 3, { startBar: 1, endBar: 3 }],
    ['a whole section plays all its repeats', 1, 3, { startBar: 0, endBar: 6 }],
    [
      'a range that leaves a repeated section starts in its last repeat',
      3,
      4,
      { startBar: 5, endBar: 7 },
    ],
    ['a range can be extended backwards', 5, 3, { startBar: 5, endBar: 10 }],
  ])('%s', async (_, firstBarNumber, secondBarNumber, expected) => {
    const { editor, getBarId, getSelection } = await openEditor(FORM);
    editor.selectBar(getBarId(firstBarNumber));
    editor.extendSelection(getBarId(secondBarNumber));
    expect(getSelection()).toEqual(expected);
  });

  test('bars copied across sections are pasted once each', async () => {
    const { editor, getBarId, getChart } = await openEditor(FORM);
    editor.selectBar(getBarId(3));
    editor.extendSelection(getBarId(5));
    editor.copySelection();
    editor.pasteAfter(getBarId(1));
    expect(getChart()).toBe('C | E | F | G | D | E || F | G');
  });

  test.each([
    ['C Dm Em F', 'Pasted without 1 chord'],
    ['C G', 'Bar copied'],
  ])('after pasting "%s" from 4/4 into 3/4, the last notice is "%s"', async (chart, title) => {
    const { stores, editor, getBarId } = await openEditor(chart);
    editor.selectBar(getBarId(1));
    editor.copySelection();
    stores.song.getState().editSong(setTimeSignature('3/4'));
    editor.pasteAfter(getBarId(1));
    expect(stores.notices.getState().notice?.title).toBe(title);
  });

  test('correcting the key changes no copied chord', async () => {
    const { stores, editor, getBarId, getChart } = await openEditor('D | G');
    editor.selectBar(getBarId(1));
    editor.copySelection();
    stores.song.getState().editSong(updateDetails({ key: createKey(7, 'major') }));
    editor.pasteAfter(getBarId(2));
    expect(getChart()).toBe('D | G | D');
  });

  test('deleting every bar is refused and keeps the selection', async () => {
    const { editor, getBarId, getChart, getSelection } = await openEditor('C | G');
    editor.selectBar(getBarId(1));
    editor.extendSelection(getBarId(2));
    editor.deleteSelection();
    expect(getChart()).toBe('C | G');
    expect(getSelection()).not.toBeNull();
  });

  test('a bar shifts into the next section and back', async () => {
    const { editor, getBarId, getChart } = await openEditor(FORM);
    const barId = getBarId(3);
    editor.shiftBar(barId, 1);
    expect(getChart()).toBe('C | D || E | F | G');
    editor.shiftBar(barId, -1);
    expect(getChart()).toBe('C | D | E || F | G');
  });
});

test('a new intro goes first, and a new chorus before the ending', async () => {
  const { editor, getSong } = await openEditor([{ bars: 'C' }, { type: 'ending', bars: 'C' }]);
  editor.addSection('chorus');
  editor.addSection('intro');
  expect(listSections(getSong()).map(({ type }) => type)).toEqual([
    'intro',
    'verse',
    'chorus',
    'ending',
  ]);
});
