import type { ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import { setTrackLevel } from '../../song/edits/trackEdits';
import type { MixLevels } from '../../song/song';
import type { Track } from '../../song/tracks';
import { getDragMergeOptions } from '../../store/mergeOptions';
import { Slider } from '../Slider';
import { LEVEL_SLIDER_PROPS } from './levelSliderProps';

interface LevelSliderProps {
  track: Track;
  level: keyof MixLevels;
  tint: string;
}

/** One level of a track. It is heard while dragging, and a drag of any length is one undo step. */
export function LevelSlider({ track, level, tint }: LevelSliderProps): ReactElement {
  const { song } = useStores();

  function handleChange(value: number, dragId: number | null): void {
    const options = getDragMergeOptions(`${track.id} ${level}`, dragId);
    song.getState().editSong(setTrackLevel(track.id, level, value), options);
  }

  return (
    <Slider
      {...LEVEL_SLIDER_PROPS[level]}
      accessibilityLabel={`${track.part} ${level}`}
      value={track[level]}
      tint={tint}
      onChange={handleChange}
    />
  );
}
