import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';

import type { MenuAction } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { PianoRoll } from '../../components/pianoRoll/PianoRoll';
import type { RollHandle } from '../../components/pianoRoll/rollTypes';
import type { NoteEditor } from '../../components/pianoRoll/useNoteEditor';
import { RecordModeChips } from '../../components/recording/RecordModeChips';
import { Text } from '../../components/Text';
import { usePane } from '../../hooks/usePane';
import { usePlayheadTick } from '../../hooks/usePlayheadTick';
import { useAppStore, useStores } from '../../hooks/useStores';
import { createSongGrid } from '../../playback/recording/songGrid';
import { changeNotes, copyNotesToRepeats } from '../../song/edits/noteEdits';
import { createGrid } from '../../song/grid';
import { listSongNotes } from '../../song/recordedNotes';
import { getSectionName, type RecordedTrack } from '../../song/song';
import { findPlayedBar, getTimeline } from '../../song/timeline';
import { useTheme } from '../../theme/ThemeProvider';
import { HeaderActions } from './HeaderActions';
import { HeldNotes } from './HeldNotes';
import { useBarLabels } from './useBarLabels';
import { useFollowPerformance } from './useFollowPerformance';
import { useSongState } from './useSongState';

/** The piano roll of one recorded track of the open song. */
export function TrackRoll({ track }: { track: RecordedTrack }): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const { isShort, isWide } = usePane();
  const { editSong } = stores.song.getState();
  const { setOptions, createNoteId } = stores.performance.getState();
  const { seek, auditionInstrument } = stores.transport.getState();
  const song = useSongState();
  const style = useAppStore('band', (state) => state.style);
  const cursorTick = useAppStore('transport', (state) => state.cursorTick);
  const division = useAppStore('performance', (state) => state.division);
  const isRecording = useAppStore('performance', (state) => state.isRecording);
  const isStepMode = useAppStore('performance', ({ recordMode }) => recordMode === 'step');
  const rollRef = useRef<RollHandle>(null);
  const playheadTick = usePlayheadTick();
  useFollowPerformance(rollRef);

  const { tempo, timeSig } = song;
  const notes = useMemo(() => listSongNotes(song, track.id), [song, track.id]);
  const grid = useMemo(
    () =>
      style ? createSongGrid({ tempo, timeSig }, style, division) : createGrid(timeSig, division),
    [tempo, timeSig, style, division],
  );

  function listMenuActions({ selectedNotes }: NoteEditor): MenuAction[] {
    const tick = selectedNotes[0]?.tick ?? cursorTick;
    const bar = findPlayedBar(getTimeline(song), Math.floor(tick / grid.barTicks));
    if (!bar || bar.span.section.repeatCount === 1) return [];
    const { section } = bar.span;
    const edit = copyNotesToRepeats(track.id, section.id, bar.repeatIndex, createNoteId);
    return [
      {
        label: 'Copy to every repeat',
        description: `${getSectionName(section)} ${bar.repeatIndex + 1} of ${section.repeatCount} replaces the others`,
        icon: 'repeat',
        onPress: () => editSong(edit),
      },
    ];
  }

  const title = (
    <>
      <IconButton
        icon="chevron-left"
        iconSize={28}
        accessibilityLabel="Back"
        onPress={navigation.goBack}
      />
      <Text variant="rowTitle" role="heading" numberOfLines={1} className="shrink pr-2">
        {track.part}
      </Text>
    </>
  );
  return (
    <PianoRoll
      ref={rollRef}
      contentKey={`${track.id} ${track.isDrumKit}`}
      notes={notes}
      barCount={getTimeline(song).barCount}
      timeSig={timeSig}
      isDrumKit={track.isDrumKit}
      color={useTheme().partColors.recorded}
      getBarLabel={useBarLabels()}
      emptyMessage="Tap the grid to add one, or press Record and play."
      grid={grid}
      division={division}
      onChangeDivision={(value) => setOptions({ division: value })}
      cursorTick={cursorTick}
      cursorTicks={isStepMode ? grid.stepTicks : undefined}
      isRecording={isRecording}
      playheadTick={playheadTick}
      followsPlayhead
      renderOverlay={(viewport) =>
        isRecording && !isStepMode && <HeldNotes viewport={viewport} playheadTick={playheadTick} />
      }
      onSeek={seek}
      createId={createNoteId}
      onChange={(changes, mergeOptions) =>
        editSong(changeNotes(track.id, changes), { ...mergeOptions, isNoteEdit: true })
      }
      onAudition={(pitch) =>
        auditionInstrument({ program: track.instrument, isDrumKit: track.isDrumKit }, [pitch])
      }
      toolbarStart={
        <>
          {isShort && title}
          {(!isShort || isWide) && <RecordModeChips />}
        </>
      }
      toolbarEnd={isShort && <HeaderActions />}
      listMenuActions={listMenuActions}
    />
  );
}
