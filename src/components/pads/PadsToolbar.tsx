import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { usePane } from '../../hooks/usePane';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { formatPitch } from '../../music/noteName';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { IconChip } from '../IconChip';
import { joinClasses } from '../joinClasses';
import { RecordOptionsSheet } from '../recording/RecordOptionsSheet';
import { Text } from '../Text';
import { shiftKeyboard } from './keyZones';

const MODE_LABEL_MIN_WIDTH = 380;

const LAYOUT_OPTIONS = [
  { value: 'keys', label: 'Keys' },
  { value: 'pads', label: 'Pads' },
] as const;

interface PadsToolbarProps {
  whiteKeyCount: number;
  hasLayoutChoice: boolean;
}

function OctaveShift({ whiteKeyCount }: { whiteKeyCount: number }): ReactElement {
  const { setOptions } = useStores().performance.getState();
  const lowestPitch = useAppStore('performance', (state) => state.lowestKeyPitch);
  const renderButton = (direction: 1 | -1): ReactElement => {
    const lowestKeyPitch = shiftKeyboard(lowestPitch, whiteKeyCount, direction);
    return (
      <IconChip
        icon={direction > 0 ? 'plus' : 'minus'}
        accessibilityLabel={direction > 0 ? 'Shift keys up' : 'Shift keys down'}
        isDisabled={lowestKeyPitch === lowestPitch}
        onPress={() => setOptions({ lowestKeyPitch })}
      />
    );
  };
  return (
    <View className="flex-row items-center">
      {renderButton(-1)}
      <Text variant="label" isTabular aria-live="polite" className="min-w-9 text-center">
        {formatPitch(lowestPitch)}
      </Text>
      {renderButton(1)}
    </View>
  );
}

export function PadsToolbar({ whiteKeyCount, hasLayoutChoice }: PadsToolbarProps): ReactElement {
  const { setOptions, armTrackOfKind } = useStores().performance.getState();
  const { isShort, isWide, width } = usePane();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const isInPianoRoll = useRoute().name === 'PianoRoll';
  const layout = useAppStore('performance', ({ padsLayout }) => padsLayout);
  const recordMode = useAppStore('performance', (state) => state.recordMode);
  const armedTrackId = useAppStore('performance', (state) => state.armedTrackId);
  const track = useOpenSong(({ tracks }) => tracks[armedTrackId ?? '']);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  const editableTrack = isInPianoRoll ? undefined : track;
  const hasModeLabel =
    !isShort && (isWide || (!editableTrack && width / fontScale >= MODE_LABEL_MIN_WIDTH));
  const modeName = recordMode === 'live' ? 'Live' : 'Step';
  const optionsProps = {
    icon: 'tune-variant',
    accessibilityLabel: 'Recording options',
    onPress: () => setAreOptionsOpen(true),
  } as const;
  return (
    <View className={isShort ? 'gap-2' : 'flex-row items-center gap-1.5'}>
      {hasLayoutChoice && (
        <View className="flex-row gap-1.5">
          <ChipGroup
            className={isShort ? 'flex-1' : undefined}
            accessibilityLabel="Instrument on screen"
            options={LAYOUT_OPTIONS}
            value={layout}
            isSegmented={isShort}
            onChange={(padsLayout) => setOptions({ padsLayout })}
          />
          {editableTrack && (
            <IconChip
              icon="pencil-outline"
              accessibilityLabel={`Edit the notes of ${editableTrack.part}`}
              onPress={() => navigation.navigate('PianoRoll', { trackId: editableTrack.id })}
            />
          )}
        </View>
      )}
      <View className={joinClasses('flex-row justify-between gap-1.5', !isShort && 'flex-1')}>
        {!hasModeLabel ? (
          <IconChip {...optionsProps} />
        ) : (
          <Chip
            {...optionsProps}
            label={isWide ? `${track?.part ?? 'No track armed'} · ${modeName}` : modeName}
            className="shrink"
          />
        )}
        {layout === 'keys' && <OctaveShift whiteKeyCount={whiteKeyCount} />}
        {layout === 'pads' && !track?.isDrumKit && (
          <Chip
            label="Drum track"
            accessibilityLabel="Arm a drum track"
            onPress={() => armTrackOfKind(true)}
          />
        )}
      </View>
      <RecordOptionsSheet isOpen={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} />
    </View>
  );
}
