import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { PianoRoll } from '../../components/pianoRoll/PianoRoll';
import { usePane } from '../../hooks/usePane';
import { usePlayheadTick } from '../../hooks/usePlayheadTick';
import { useAppStore, useStores } from '../../hooks/useStores';
import { setPatternNotes } from '../../song/edits/styleEdits';
import { createGrid } from '../../song/grid';
import { SECTION_TYPE_NAMES } from '../../song/song';
import type { Style, StylePart } from '../../song/style';
import { getPreviewForm } from '../../store/styleEditor/patternPreview';
import { STYLE_EDITOR_PREVIEW_ID } from '../../store/styleEditor/styleEditorState';
import { getTrackColor } from '../../theme/accents';
import { useTheme } from '../../theme/ThemeProvider';
import { EditorUndoButtons } from './EditorUndoButtons';
import { NoteRoleFields } from './NoteRoleFields';
import { PatternChip } from './PatternChip';
import { PatternMenus } from './PatternChoice';
import { applyRollChanges, createPatternNoteId, toRollNotes } from './patternNoteIds';

const WRITTEN_CHORDS = [{ offset: 0, symbol: 'C' }];

/** The piano roll of one part's pattern for the chosen section type. */
export function PatternRoll({ style, part }: { style: Style; part: StylePart }): ReactElement {
  const { styleEditor, transport } = useStores();
  const { editStyle, setView } = styleEditor.getState();
  const navigation = useNavigation();
  const theme = useTheme();
  const { isShort } = usePane();
  const sectionType = useAppStore('styleEditor', (state) => state.sectionType);
  const division = useAppStore('styleEditor', (state) => state.division);
  const isPlaying = useAppStore(
    'transport',
    ({ preview }) => preview?.id === STYLE_EDITOR_PREVIEW_ID,
  );
  const [tappedTick, setTappedTick] = useState(0);

  const address = { partName: part.part, sectionType };
  const { barCount, notes } = part.patterns[sectionType];
  const isDrumKit = part.followMode === 'drum';
  const rollNotes = useMemo(() => toRollNotes(notes), [notes]);
  // Patterns are written straight. The arranger swings them.
  const grid = useMemo(() => createGrid(style.timeSig, division), [style.timeSig, division]);
  const patternTicks = barCount * grid.barTicks;

  const previewTick = usePlayheadTick('preview');
  const startTick = getPreviewForm(sectionType, barCount).patternStartBar * grid.barTicks;
  // Negative, and so out of view, in the bars that lead up to a fill or an ending.
  const playheadTick = useDerivedValue(() => {
    const tick = previewTick.get() - startTick;
    return tick < 0 ? tick : tick % patternTicks;
  });

  const sectionColor = theme.sectionColors[sectionType];
  const getBarLabel = useCallback(
    (barIndex: number) => ({
      number: barIndex + 1,
      caption: SECTION_TYPE_NAMES[sectionType],
      color: sectionColor,
      chords: isDrumKit ? [] : WRITTEN_CHORDS,
    }),
    [sectionType, sectionColor, isDrumKit],
  );

  const emptyPatternEffect =
    sectionType === 'fill' ? 'The part keeps its groove in fills' : 'The part rests here';
  return (
    <PianoRoll
      contentKey={`${part.part} ${sectionType} ${isDrumKit}`}
      notes={rollNotes}
      barCount={barCount}
      timeSig={style.timeSig}
      isDrumKit={isDrumKit}
      color={getTrackColor(theme, { kind: 'style', part: part.part })}
      getBarLabel={getBarLabel}
      emptyMessage={`${emptyPatternEffect}. Tap the grid to write${isDrumKit ? ' a beat' : ' over a C chord'}.`}
      grid={grid}
      division={division}
      onChangeDivision={(value) => setView({ division: value })}
      cursorTick={tappedTick < patternTicks ? tappedTick : 0}
      cursorTicks={grid.stepTicks}
      playheadTick={isPlaying ? playheadTick : null}
      followsPlayhead={false}
      onSeek={setTappedTick}
      createId={createPatternNoteId}
      onChange={(changes, mergeOptions) =>
        editStyle(setPatternNotes(address, applyRollChanges(notes, changes)), mergeOptions)
      }
      onAudition={(pitch) =>
        transport.getState().auditionInstrument({ program: part.instrument, isDrumKit }, [pitch])
      }
      toolbarStart={
        <>
          {isShort && (
            <IconButton
              icon="chevron-left"
              iconSize={28}
              accessibilityLabel="Back"
              onPress={navigation.goBack}
            />
          )}
          {isShort && <PatternMenus style={style} shownPart={part} />}
          <PatternChip address={address} barCount={barCount} />
        </>
      }
      toolbarEnd={isShort && <EditorUndoButtons />}
      renderNoteFields={(editor) => <NoteRoleFields part={part} editor={editor} />}
    />
  );
}
