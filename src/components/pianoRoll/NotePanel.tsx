import type { ReactElement } from 'react';

import { clamp, MAX_MIDI_VALUE } from '../../music/units';
import { findAdjacentLine } from '../../song/grid';
import { getDragMergeOptions } from '../../store/mergeOptions';
import { IconChip } from '../IconChip';
import { Slider } from '../Slider';
import { NudgeButtons, type Nudge } from './NudgeButtons';
import type { PianoRollProps } from './PianoRollProps';
import { RollPanel } from './RollPanel';
import type { RollNote } from './rollTypes';
import type { NoteEditor } from './useNoteEditor';

interface NotePanelProps {
  roll: PianoRollProps;
  editor: NoteEditor;
  /** The first selected note, which the buttons measure from. */
  note: RollNote;
  title: string;
  onClose(): void;
}

/** Edits the selected notes without dragging. */
export function NotePanel({ roll, editor, note, title, onClose }: NotePanelProps): ReactElement {
  const { grid, notes, onAudition } = roll;
  const endTick = note.tick + note.duration;

  function shiftPitch(semitones: number): void {
    onAudition(clamp(note.pitch + semitones, 0, MAX_MIDI_VALUE), note.velocity);
    editor.shift({ pitch: semitones }, { mergeKey: `pitch ${note.id}` });
  }

  function selectAdjacent(direction: 1 | -1): void {
    const adjacentNote = notes[notes.indexOf(note) + direction] ?? note;
    onAudition(adjacentNote.pitch, adjacentNote.velocity);
    editor.select([adjacentNote]);
  }

  const nudges: Nudge[] = [
    {
      name: 'Time',
      kind: 'horizontal',
      labels: ['Move earlier', 'Move later'],
      onNudge(direction) {
        const tick = findAdjacentLine(grid, note.tick, direction);
        if (tick >= roll.barCount * grid.barTicks) return;
        editor.shift({ tick: tick - note.tick }, { mergeKey: `tick ${note.id}` });
      },
    },
    { name: 'Pitch', kind: 'vertical', labels: ['Move down', 'Move up'], onNudge: shiftPitch },
    {
      name: 'Length',
      kind: 'amount',
      labels: ['Shorten', 'Lengthen'],
      onNudge(direction) {
        const newEndTick = findAdjacentLine(grid, endTick, direction);
        if (newEndTick <= note.tick) return;
        editor.shift({ duration: newEndTick - endTick }, { mergeKey: `duration ${note.id}` });
      },
    },
    {
      name: 'Octave',
      kind: 'vertical',
      labels: ['Octave down', 'Octave up'],
      onNudge: (direction) => shiftPitch(12 * direction),
    },
  ];
  return (
    <RollPanel
      title={title}
      onClose={onClose}
      actions={
        <>
          <IconChip
            icon="skip-previous"
            accessibilityLabel="Previous note"
            onPress={() => selectAdjacent(-1)}
          />
          <IconChip
            icon="skip-next"
            accessibilityLabel="Next note"
            onPress={() => selectAdjacent(1)}
          />
        </>
      }
    >
      {roll.renderNoteFields?.(editor)}
      <NudgeButtons nudges={nudges} />
      <Slider
        label="Velocity"
        accessibilityLabel="Velocity"
        value={note.velocity}
        min={1}
        max={MAX_MIDI_VALUE}
        tint={roll.color}
        onChange={(velocity, dragId) =>
          editor.update({ velocity }, getDragMergeOptions(`velocity ${note.id}`, dragId))
        }
      />
    </RollPanel>
  );
}
