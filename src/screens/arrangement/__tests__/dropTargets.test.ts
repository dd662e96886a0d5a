import { createTestSong, formatChart } from '../../../../test/createTestSong';
import { applyEdit } from '../../../song/applyEdit';
import { getTimeline, listBarIds } from '../../../song/timeline';
import { listFormRows } from '../chart/chartItems';
import { findDropTarget, type DraggedItem } from '../drag/dropTargets';

// Rows: 0 header, 1 C D E F, 2 G, 3 header, 4 A B.
const song = createTestSong([{ bars: 'C | D | E | F | G' }, { bars: 'A | B' }]);
const rows = listFormRows(getTimeline(song), 4);
const SECOND_BAR: DraggedItem = { kind: 'bar', id: listBarIds(song)[1] };
const FIRST_SECTION: DraggedItem = { kind: 'section', id: song.sectionOrder[0] };

function dropItem(item: DraggedItem, rowIndex: number, columnPosition: number) {
  const target = findDropTarget(item, rows, rowIndex, columnPosition);
  return target && formatChart(applyEdit(song, target.edit).song);
}

test.each([
  ['on an earlier bar', 1, 0.9, 'D | C | E | F | G || A | B'],
  ['on a later bar', 1, 3.1, 'C | E | F | D | G || A | B'],
  ['past the end of its section', 2, 3.5, 'C | E | F | G | D || A | B'],
  ['between bars of another section', 4, 0.8, 'C | E | F | G || A | D | B'],
  ['past the end of another section', 4, 3.5, 'C | E | F | G || A | B | D'],
  ['on the name of another section', 3, 0.2, 'C | E | F | G || D | A | B'],
  ['on itself', 1, 1.5, null],
])('a bar dropped %s', (_, rowIndex, columnPosition, expected) => {
  expect(dropItem(SECOND_BAR, rowIndex, columnPosition)).toBe(expected);
});

test('a section takes the position of the section under it', () => {
  expect(dropItem(FIRST_SECTION, 4, 0)).toBe('A | B || C | D | E | F | G');
  expect(dropItem(FIRST_SECTION, 2, 0)).toBeNull();
});
