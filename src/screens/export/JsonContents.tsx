import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { createFileName } from '../../formats/createFileName';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { describeKey } from '../../music/key';
import { getSongKey } from '../../song/song';
import { FileCard } from './FileCard';

export function JsonContents(): ReactElement {
  const song = useOpenSong();
  const style = useAppStore('band', (band) => band.lockedStyle ?? band.style);
  const trackNames = song.trackOrder.map((trackId) => song.tracks[trackId]?.part);
  return (
    <>
      <FileCard
        icon="file-music-outline"
        fileName={createFileName(song.title, 'json')}
        description="For a backup, or to send to another player"
      />
      <SectionHeading title="In the file" className="mt-2" />
      <Card isList>
        <ListRow
          icon="view-grid-outline"
          title="Chords and sections"
          description={`${describeKey(getSongKey(song))} · ${song.tempo} bpm · ${song.timeSig}`}
        />
        <ListRow
          icon="music-note-eighth"
          title={style?.isUser ? 'Your style, with its patterns' : 'Style'}
          description={style?.name}
        />
        <ListRow
          icon="tune-vertical"
          title="Mixer"
          description="Instruments, levels, mute and solo"
        />
        {trackNames.length > 0 && (
          <ListRow icon="piano" title="Recordings" description={trackNames.join(', ')} />
        )}
      </Card>
      <Text variant="meta" className="px-1">
        This device holds the only copy of your songs. Import the file in Barline to get the song
        back.
      </Text>
    </>
  );
}
