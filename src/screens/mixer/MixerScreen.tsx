import { useCallback, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { InstrumentPicker } from '../../components/mixer/InstrumentPicker';
import { MixerStripList } from '../../components/mixer/MixerStripList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SongScreen } from '../../components/SongScreen';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';
import { getTrackInstrument } from '../../playback/createTrackSync';
import { setTrackInstrument } from '../../song/edits/trackEdits';
import { MAX_TRACK_COUNT } from '../../song/limits';
import { TrackActions } from './TrackActions';

const MIN_TWO_COLUMN_WIDTH = 720;
/** From this height, a pane with two columns has room to open every strip of a usual band. */
const MIN_EXPANDED_HEIGHT = 700;
const MAX_EXPANDED_TRACK_COUNT = 8;

/** `openedAt` tells one opening of a sheet from the next. */
interface OpenOverlay {
  name: 'add' | 'instrument' | 'menu';
  trackId?: string;
  openedAt: number;
}

export function MixerScreen(): ReactElement {
  const { song, band } = useStores();
  const trackCount = useAppStore('band', ({ tracks }) => tracks.length);
  const { width, height } = usePane();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const [isExpandedByDefault] = useState(
    hasTwoColumns && height >= MIN_EXPANDED_HEIGHT && trackCount <= MAX_EXPANDED_TRACK_COUNT,
  );
  const [expandedById, setExpandedById] = useState<Record<string, boolean>>({});
  const [overlay, setOverlay] = useState<OpenOverlay | null>(null);
  const overlayTrack = useAppStore('band', ({ tracks }) =>
    tracks.find(({ id }) => id === overlay?.trackId),
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const shouldScrollToEndRef = useRef(false);

  const toggleExpanded = useCallback(
    (trackId: string) =>
      setExpandedById((previous) => ({
        ...previous,
        [trackId]: !(previous[trackId] ?? isExpandedByDefault),
      })),
    [isExpandedByDefault],
  );
  const openInstruments = useCallback(
    (trackId: string) => setOverlay({ name: 'instrument', trackId, openedAt: Date.now() }),
    [],
  );
  const openMenu = useCallback(
    (trackId: string) => setOverlay({ name: 'menu', trackId, openedAt: Date.now() }),
    [],
  );
  const closeOverlay = (): void => setOverlay(null);

  function addTrack(isDrumKit: boolean): void {
    const trackId = band.getState().addRecordedTrack(isDrumKit);
    if (trackId === null) return;
    shouldScrollToEndRef.current = true;
    setExpandedById((previous) => ({ ...previous, [trackId]: true }));
  }

  function revealAddedTrack(): void {
    if (shouldScrollToEndRef.current) scrollViewRef.current?.scrollToEnd();
    shouldScrollToEndRef.current = false;
  }

  const isFull = trackCount >= MAX_TRACK_COUNT;
  const addButton = (
    <Button
      label="Add track"
      icon="plus"
      size="small"
      isDisabled={isFull}
      onPress={() => setOverlay({ name: 'add', openedAt: Date.now() })}
    />
  );

  return (
    <SongScreen
      isFullWidth
      header={
        <ScreenHeader
          eyebrow={`${trackCount} of ${MAX_TRACK_COUNT} tracks`}
          title="Mixer"
          actions={addButton}
        />
      }
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerClassName="px-3 pb-3"
        onContentSizeChange={revealAddedTrack}
      >
        {isFull && (
          <Banner
            className="m-1"
            message={`A song holds ${MAX_TRACK_COUNT} tracks. Delete one to add another.`}
          />
        )}
        <MixerStripList
          hasTwoColumns={hasTwoColumns}
          isExpanded={(trackId) => expandedById[trackId] ?? isExpandedByDefault}
          onToggleExpanded={toggleExpanded}
          onOpenInstruments={openInstruments}
          onOpenMenu={openMenu}
        />
      </ScrollView>
      <ActionMenu
        isOpen={overlay?.name === 'add'}
        title="Add a track"
        onClose={closeOverlay}
        actions={[
          {
            label: 'Melody track',
            description: 'Play any of 128 instruments on keys',
            icon: 'piano',
            onPress: () => addTrack(false),
          },
          {
            label: 'Drum track',
            description: 'Play a kit on pads',
            icon: 'view-grid-outline',
            onPress: () => addTrack(true),
          },
        ]}
      />
      {overlay?.name === 'instrument' && overlayTrack && (
        <InstrumentPicker
          isOpen
          title={`Sound for ${overlayTrack.part}`}
          instrument={getTrackInstrument(overlayTrack)}
          canChangeKind={overlayTrack.kind === 'recorded'}
          onChange={(instrument) =>
            song.getState().editSong(setTrackInstrument(overlayTrack.id, instrument), {
              mergeKey: `instrument ${overlay.openedAt}`,
              mergeWindowMs: Infinity,
            })
          }
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'menu' && overlayTrack && (
        <TrackActions key={overlay.openedAt} track={overlayTrack} onClose={closeOverlay} />
      )}
    </SongScreen>
  );
}
