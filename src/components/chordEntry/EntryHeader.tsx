import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import { ChordSymbol } from '../chart/ChordSymbol';
import { REPEAT_SPELLING } from '../chart/symbolLayout';
import type { ChordSpeller } from '../chart/useChordSpeller';
import { IconButton } from '../IconButton';
import { QueuedMount } from '../QueuedMount';
import { Text } from '../Text';
import type { EntryTarget } from './entryTarget';

const HeaderButtons = memo(function HeaderButtons(): ReactElement {
  const { editor, song } = useStores();
  const canUndo = useAppStore('song', (state) => state.canUndo);
  return (
    <>
      <IconButton
        icon="undo"
        accessibilityLabel="Undo"
        isDisabled={!canUndo}
        onPress={() => song.getState().undo()}
      />
      <IconButton
        icon="keyboard-outline"
        accessibilityLabel="Type chords"
        onPress={() => editor.getState().startTyping()}
      />
    </>
  );
});

interface EntryHeaderProps {
  target: EntryTarget;
  speller: ChordSpeller;
  /** Drawn between the chord and the buttons. */
  children?: ReactNode;
  hasCaption: boolean;
}

/** The chord in the slot, where that slot is, Undo, and the switch to typing. */
export function EntryHeader({
  target,
  speller,
  children,
  hasCaption,
}: EntryHeaderProps): ReactElement {
  const { slot, sectionName, barNumber } = target;
  return (
    <View className="h-11 flex-row items-center gap-3 pl-1">
      <View aria-live="polite" className={hasCaption ? undefined : 'w-[84px]'}>
        <ChordSymbol
          spelling={slot ? speller.spell(slot.chord) : REPEAT_SPELLING}
          size={32}
          maxWidth={hasCaption ? 130 : 84}
          color={slot ? 'textPrimary' : 'textSecondary'}
        />
      </View>
      {hasCaption && (
        <Text variant="meta" numberOfLines={2} maxFontSizeMultiplier={1.2} className="flex-1">
          {`${sectionName} · bar ${barNumber}`}
        </Text>
      )}
      {children}
      <View className="w-[88px] flex-row">
        <QueuedMount>
          <HeaderButtons />
        </QueuedMount>
      </View>
    </View>
  );
}
