import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { createFileName } from '../../formats/createFileName';
import { countSharingTracks, PITCHED_CHANNEL_COUNT } from '../../formats/midi/assignChannels';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import type { Track } from '../../song/tracks';
import { FileCard } from './FileCard';
import { TrackChoiceRow } from './TrackChoiceRow';

interface MidiOptionsProps {
  tracks: readonly Track[];
  chosenTracks: readonly Track[];
  onChoose: (tracks: readonly Track[], isChosen: boolean) => void;
}

export function MidiOptions({ tracks, chosenTracks, onChoose }: MidiOptionsProps): ReactElement {
  const title = useOpenSong((song) => song.title);
  const isAllowed = useAppStore('access', (state) => state.allowed.midiExport);
  const isWriting = useAppStore('exporter', (state) => state.writingFormat !== null);
  const areAllChosen = chosenTracks.length === tracks.length;
  return (
    <>
      <FileCard
        icon="midi-port"
        fileName={createFileName(title, 'mid')}
        description="One track a part, for any DAW"
        isLocked={!isAllowed}
      />
      {countSharingTracks(chosenTracks) > 0 && (
        <Banner
          tone="warning"
          title="Some tracks share a channel"
          message={`MIDI has ${PITCHED_CHANNEL_COUNT} channels for pitched parts. Equal instruments share first, and each part keeps its own track.`}
        />
      )}
      <SectionHeading
        title={`${chosenTracks.length} of ${tracks.length} tracks`}
        trailing={
          <Button
            label={areAllChosen ? 'Select none' : 'Select all'}
            size="small"
            isDisabled={isWriting}
            onPress={() => onChoose(tracks, !areAllChosen)}
          />
        }
      />
      <Card isList>
        {tracks.map((track) => (
          <TrackChoiceRow
            key={track.id}
            track={track}
            isChecked={chosenTracks.includes(track)}
            isDisabled={isWriting}
            onToggle={() => onChoose([track], !chosenTracks.includes(track))}
          />
        ))}
      </Card>
      <Text variant="meta" className="px-1">
        Repeats are written out, and tracks without notes are left out. Every part is yours to
        perform and release, royalty-free.
      </Text>
    </>
  );
}
