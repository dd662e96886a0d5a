import { useRef, type ReactElement } from 'react';

import { useStores } from '../../hooks/useStores';
import { MAX_MIDI_VALUE } from '../../music/units';
import { setTrackLevel } from '../../song/edits/trackEdits';
import { MAX_PAN, MIN_PAN } from '../../song/limits';
import type { MixLevels } from '../../song/song';
import type { Track } from '../../song/tracks';
import { Slider } from '../Slider';

const LEVEL_LABELS: Record<keyof MixLevels, string> = {
  volume: 'Volume',
  pan: 'Pan',
  reverb: 'Reverb',
  chorus: 'Chorus',
};

function formatPan(pan: number): string {
  return pan === 0 ? 'C' : `${pan < 0 ? 'L' : 'R'}${Math.abs(pan)}`;
}

const SEND_RANGE = { min: 0, max: MAX_MIDI_VALUE };
const PAN_RANGE = { min: MIN_PAN, max: MAX_PAN, isCentered: true, formatValue: formatPan };

interface LevelSliderProps {
  track: Track;
  level: keyof MixLevels;
  tint: string;
}

/** One level of a track. It is heard while dragging, and a drag of any length is one undo step. */
export function LevelSlider({ track, level, tint }: LevelSliderProps): ReactElement {
  const { song } = useStores();
  const dragStartTimeRef = useRef<number | null>(null);

  function handleChange(value: number): void {
    const dragStartTime = dragStartTimeRef.current;
    song.getState().editSong(setTrackLevel(track.id, level, value), {
      mergeKey: `${track.id} ${level} ${dragStartTime}`,
      mergeWindowMs: dragStartTime === null ? undefined : Infinity,
    });
  }

  return (
    <Slider
      label={LEVEL_LABELS[level]}
      accessibilityLabel={`${track.part} ${level}`}
      value={track[level]}
      tint={tint}
      {...(level === 'pan' ? PAN_RANGE : SEND_RANGE)}
      onChange={handleChange}
      onSlidingStart={() => (dragStartTimeRef.current = Date.now())}
      onSlidingComplete={() => (dragStartTimeRef.current = null)}
    />
  );
}
