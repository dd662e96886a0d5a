import { useEffect, useState, type ReactElement } from 'react';

import { ActionScreen } from '../../components/ActionScreen';
import type { BannerProps } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { listExportableTracks } from '../../formats/midi/encodeMidiFile';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import type { Track } from '../../song/tracks';
import type { ExportFormat } from '../../store/exportStore';
import { JsonContents } from './JsonContents';
import { MidiOptions } from './MidiOptions';

const FORMAT_OPTIONS: { value: ExportFormat; label: string }[] = [
  { value: 'midi', label: 'MIDI file' },
  { value: 'json', label: 'Song file' },
];

const WRITE_FAILURE: BannerProps = {
  tone: 'error',
  title: 'The file could not be written',
  message: 'Your song is safe. Free up some storage and try again.',
};

export function ExportScreen(): ReactElement {
  const { exporter } = useStores();
  const song = useOpenSong();
  const style = useAppStore('band', (band) => band.style);
  const isMidiAllowed = useAppStore('access', (state) => state.allowed.midiExport);
  const isWriting = useAppStore('exporter', (state) => state.writingFormat !== null);
  const hasMidiFailed = useAppStore('exporter', (state) => state.hasMidiFailed);
  const [format, setFormat] = useState<ExportFormat>('midi');
  // A track that the user has not touched is chosen unless it is muted.
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const tracks = style ? listExportableTracks(song, style) : [];
  const chosenTracks = tracks.filter((track) => choices[track.id] ?? !track.mute);
  const isMidi = format === 'midi';

  useEffect(() => exporter.getState().dismissFailure, [exporter]);

  function chooseTracks(changedTracks: readonly Track[], isChosen: boolean): void {
    setChoices({
      ...choices,
      ...Object.fromEntries(changedTracks.map(({ id }) => [id, isChosen])),
    });
  }

  function shareFile(): void {
    if (isMidi) exporter.getState().shareMidiFile(chosenTracks.map(({ id }) => id));
    else void exporter.getState().shareSongJson(song.id);
  }

  const actionLabel = isMidi ? 'Export MIDI' : 'Share as JSON';
  return (
    <ActionScreen
      eyebrow={song.title}
      title="Export"
      banner={isMidi && hasMidiFailed ? WRITE_FAILURE : undefined}
      action={{
        label: isWriting ? 'Writing the file…' : actionLabel,
        icon: isMidi && !isMidiAllowed ? 'lock' : 'export-variant',
        isBusy: isWriting,
        isDisabled: isMidi && chosenTracks.length === 0,
        onPress: shareFile,
      }}
    >
      <ChipGroup
        accessibilityLabel="File format"
        isSegmented
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      {isMidi ? (
        <MidiOptions tracks={tracks} chosenTracks={chosenTracks} onChoose={chooseTracks} />
      ) : (
        <JsonContents />
      )}
    </ActionScreen>
  );
}
