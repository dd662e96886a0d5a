import { useCallback } from 'react';

import { useChordSpeller } from '../../components/chart/useChordSpeller';
import type { BarLabel } from '../../components/pianoRoll/rollTypes';
import { useOpenSong } from '../../hooks/useStores';
import { formatSpelling } from '../../music/chordDisplay';
import { getMeter } from '../../music/timeSignature';
import { REPEAT_SYMBOL } from '../../song/barText';
import { getSectionName } from '../../song/song';
import { findPlayedBar, getTimeline } from '../../song/timeline';
import { useTheme } from '../../theme/ThemeProvider';

/** Labels each played bar with its number in the chart, its section and repeat, and its chords. */
export function useBarLabels(): (barIndex: number) => BarLabel {
  const { sectionColors } = useTheme();
  // The notes are drawn in the song's own key, whatever the key cycle is playing.
  const { spell } = useChordSpeller(0);
  const timeline = useOpenSong(getTimeline);
  const bars = useOpenSong((song) => song.bars);
  const { chordBeatCount } = useOpenSong(({ timeSig }) => getMeter(timeSig));

  return useCallback(
    (barIndex) => {
      const bar = findPlayedBar(timeline, barIndex);
      if (!bar) return { number: barIndex + 1, chords: [] };
      const { section } = bar.span;
      const repeat =
        section.repeatCount > 1 ? ` ${bar.repeatIndex + 1} of ${section.repeatCount}` : '';
      const chords = (bars[bar.barId]?.chords ?? []).map(({ beat, chord }) => ({
        offset: beat / chordBeatCount,
        symbol: formatSpelling(spell(chord)),
      }));
      return {
        number: bar.writtenIndex + 1,
        caption: repeat || bar.indexInSection === 0 ? getSectionName(section) + repeat : undefined,
        color: sectionColors[section.type],
        chords: chords.length > 0 ? chords : [{ offset: 0, symbol: REPEAT_SYMBOL }],
      };
    },
    [timeline, bars, chordBeatCount, spell, sectionColors],
  );
}
