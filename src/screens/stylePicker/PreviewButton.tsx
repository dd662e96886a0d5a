import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { Style } from '../../song/style';
import { createPreviewSong } from './createPreviewSong';

const STATUS_ICONS = { stopped: 'play', loading: 'dots-horizontal', playing: 'stop' } as const;

/** Plays four bars of `style`, locked or not, without changing the song. */
export function PreviewButton({ style }: { style: Style }): ReactElement {
  const stores = useStores();
  const status = useAppStore('transport', ({ preview }) =>
    preview?.id === style.id ? preview.status : 'stopped',
  );

  function startPreview(): void {
    const { song } = stores.song.getState();
    const transport = stores.transport.getState();
    if (!song) return;
    const previewSong = createPreviewSong(song, style, transport.positionTick);
    void transport.startPreview({ id: style.id, song: previewSong, style });
  }

  const isStopped = status === 'stopped';
  return (
    <IconButton
      isRound
      variant={isStopped ? 'secondary' : 'primary'}
      icon={STATUS_ICONS[status]}
      accessibilityLabel={`${isStopped ? 'Preview' : 'Stop previewing'} ${style.name}`}
      aria-busy={status === 'loading'}
      onPress={isStopped ? startPreview : stores.transport.getState().stopPreview}
    />
  );
}
