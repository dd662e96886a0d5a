import { getMeter } from '../../music/timeSignature';
import type { Ticks } from '../../music/units';
import { createSong } from '../../song/createSong';
import { fitChords } from '../../song/edits/timeSignatureEdits';
import { getRecord, getSongKey, hasChords, type ChordSlot, type Song } from '../../song/song';
import { outlineForm, STARTING_FORMS } from '../../song/startingForms';
import type { StyleSummary } from '../../song/style';
import { findChordAtTick, findPlayedBar, getTimeline } from '../../song/timeline';

const PREVIEW_BAR_COUNT = 4;

/** The chords of every played bar from `firstBarIndex` on, wrapping at the song's end. */
function listBarChords(song: Song, firstBarIndex: number): ChordSlot[][] {
  const timeline = getTimeline(song);
  return Array.from({ length: PREVIEW_BAR_COUNT }, (_, offset) => {
    const bar = findPlayedBar(timeline, (firstBarIndex + offset) % timeline.barCount);
    return bar ? getRecord(song.bars, bar.barId).chords : [];
  });
}

/** Starts at the cursor, or at the first chord if there is none to hear at the cursor. */
function listSongChords(song: Song, cursorTick: Ticks): ChordSlot[][] {
  const { barTicks } = getMeter(song.timeSig);
  const cursorBarIndex = Math.floor(cursorTick / barTicks);
  const soundingChord = findChordAtTick(song, cursorBarIndex * barTicks);
  if (!soundingChord) {
    const timeline = getTimeline(song);
    let barIndex = 0;
    while (song.bars[findPlayedBar(timeline, barIndex)?.barId ?? '']?.chords.length === 0)
      barIndex++;
    return listBarChords(song, barIndex);
  }
  const [firstChords = [], ...otherBars] = listBarChords(song, cursorBarIndex);
  const heldSlots = firstChords[0]?.beat === 0 ? [] : [{ beat: 0, chord: soundingChord }];
  return [[...heldSlots, ...firstChords], ...otherBars];
}

/** For a song without chords: the start of the verse in the verse and chorus form. */
function listDefaultChords(song: Song): ChordSlot[][] {
  const form = STARTING_FORMS.find(({ id }) => id === 'verse-chorus');
  const verse = form && outlineForm(form, song.mode).find(({ type }) => type === 'verse');
  return verse?.bars.slice(0, PREVIEW_BAR_COUNT) ?? [];
}

/** Returns four bars of the song's chords as a verse, in the style's own tempo and time signature. */
export function createPreviewSong(song: Song, style: StyleSummary, cursorTick: Ticks): Song {
  const { id: styleId, tempo, timeSig } = style;
  const bars = hasChords(song)
    ? listSongChords(song, cursorTick).map((chords) => fitChords(chords, song.timeSig, timeSig))
    : listDefaultChords(song).map((chords) => fitChords(chords, '4/4', timeSig));
  let idCount = 0;
  return createSong(
    {
      title: song.title,
      key: getSongKey(song),
      styleId,
      tempo,
      timeSig,
      sections: [{ type: 'verse', bars }],
    },
    () => `preview-${idCount++}`,
    song.updatedAt,
  );
}
