import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionMenu } from '../../components/ActionMenu';
import { InstrumentPicker } from '../../components/mixer/InstrumentPicker';
import { Sheet } from '../../components/Sheet';
import { PlayButton } from '../../components/transport/PlayButton';
import { TransportTile } from '../../components/transport/TransportTile';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';
import { updatePart } from '../../song/edits/styleEdits';
import type { Style, StylePart } from '../../song/style';
import { PROGRESSIONS, type ProgressionName } from '../../store/styleEditor/patternPreview';
import { FeelSettings } from './FeelSettings';
import { PartSettings } from './PartSettings';

const PROGRESSION_NAMES = Object.keys(PROGRESSIONS) as ProgressionName[];
const GUTTER = 12;

/** Plays the loop, and opens the settings of the part and of the style. */
export function EditorBar({ style, part }: { style: Style; part: StylePart }): ReactElement {
  const { setView, editStyle } = useStores().styleEditor.getState();
  const insets = useSafeAreaInsets();
  const { isShort } = usePane();
  const progression = useAppStore('styleEditor', (state) => state.progression);
  const isSoloed = useAppStore('styleEditor', (state) => state.isSoloed);
  const [sheetName, setSheetName] = useState<'part' | 'instrument' | 'chords' | 'feel' | null>(
    null,
  );
  const closeSheet = (): void => setSheetName(null);

  return (
    <View
      className="rounded-t-transport border border-b-0 border-outline bg-surface"
      style={{
        paddingTop: isShort ? 6 : GUTTER,
        paddingLeft: insets.left + GUTTER,
        paddingRight: insets.right + GUTTER,
        paddingBottom: Math.max(insets.bottom, isShort ? 6 : GUTTER),
      }}
    >
      <View
        role="toolbar"
        aria-label="Loop"
        className="w-full max-w-[720px] flex-row gap-1.5 self-center"
      >
        <TransportTile
          className="flex-1"
          icon="tune-variant"
          label={part.part}
          accessibilityLabel={`${part.part} settings`}
          onPress={() => setSheetName('part')}
        />
        <TransportTile
          className="flex-1"
          icon="headphones"
          label="Solo"
          accessibilityLabel={`Solo ${part.part}`}
          isOn={isSoloed}
          onPress={() => setView({ isSoloed: !isSoloed })}
        />
        <PlayButton className="flex-[1.3]" />
        <TransportTile
          className="flex-1"
          icon="music-clef-treble"
          label="Chords"
          accessibilityLabel={`Chords: ${progression}`}
          onPress={() => setSheetName('chords')}
        />
        <TransportTile
          className="flex-1"
          value={String(style.tempo)}
          label="Feel"
          accessibilityLabel="Tempo and swing"
          onPress={() => setSheetName('feel')}
        />
      </View>
      <Sheet isOpen={sheetName === 'part'} title={part.part} maxWidth={480} onClose={closeSheet}>
        <PartSettings
          part={part}
          canRemove={style.parts.length > 1}
          onChooseInstrument={() => setSheetName('instrument')}
          onRemoved={closeSheet}
        />
      </Sheet>
      <InstrumentPicker
        isOpen={sheetName === 'instrument'}
        title={part.part}
        instrument={{ program: part.instrument, isDrumKit: part.followMode === 'drum' }}
        onChange={({ program }) => editStyle(updatePart(part.part, { instrument: program }))}
        onClose={closeSheet}
      />
      <ActionMenu
        isOpen={sheetName === 'chords'}
        title="Loop over"
        onClose={closeSheet}
        actions={PROGRESSION_NAMES.map((name) => ({
          label: name === 'C' ? 'One chord, as written' : name,
          description: PROGRESSIONS[name].join(' | '),
          isSelected: name === progression,
          onPress: () => setView({ progression: name }),
        }))}
      />
      <Sheet
        isOpen={sheetName === 'feel'}
        title="Tempo and swing"
        maxWidth={480}
        onClose={closeSheet}
      >
        <FeelSettings style={style} />
      </Sheet>
    </View>
  );
}
