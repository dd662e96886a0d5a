import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { formatBarCount } from '../../../components/chart/chartRows';
import { useAppStore, useOpenSong, useStores } from '../../../hooks/useStores';
import { getMeter } from '../../../music/timeSignature';
import { deleteBars } from '../../../song/edits/barEdits';
import { getSectionName } from '../../../song/song';
import { getTimeline, type PlayedBar } from '../../../song/timeline';

export function BarMenu({ bar, onClose }: { bar: PlayedBar; onClose: () => void }): ReactElement {
  const stores = useStores();
  const editor = stores.editor.getState();
  const song = useOpenSong();
  const clipboard = useAppStore('editor', (state) => state.clipboard);
  const { writtenBarCount } = getTimeline(song);
  const { barId, barIndex, writtenIndex } = bar;

  function loopBar(): void {
    editor.selectBar(barId);
    const { selection, setLoop } = stores.transport.getState();
    setLoop(selection);
  }

  const pasteActions: MenuAction[] = clipboard
    ? [
        {
          label: `Paste ${formatBarCount(clipboard.bars.length)} after`,
          icon: 'content-paste',
          onPress: () => editor.pasteAfter(barId),
        },
      ]
    : [];
  return (
    <ActionMenu
      isOpen
      title={`${getSectionName(bar.span.section)} · bar ${writtenIndex + 1}`}
      onClose={onClose}
      actions={[
        {
          label: 'Play from here',
          icon: 'play',
          onPress: () =>
            void stores.transport.getState().playFrom(barIndex * getMeter(song.timeSig).barTicks),
        },
        { label: 'Loop', icon: 'repeat', onPress: loopBar },
        { label: 'Select', icon: 'selection-drag', onPress: () => editor.selectBar(barId) },
        ...pasteActions,
        {
          label: 'Insert a bar after',
          icon: 'table-column-plus-after',
          onPress: () => editor.insertBarAfter(barId),
        },
        {
          label: 'Move earlier',
          icon: 'arrow-left',
          isDisabled: writtenIndex === 0,
          onPress: () => editor.shiftBar(barId, -1),
        },
        {
          label: 'Move later',
          icon: 'arrow-right',
          isDisabled: writtenIndex === writtenBarCount - 1,
          onPress: () => editor.shiftBar(barId, 1),
        },
        {
          label: 'Delete bar',
          icon: 'trash-can-outline',
          isDestructive: true,
          isDisabled: writtenBarCount === 1,
          onPress: () => stores.song.getState().editSong(deleteBars([barId])),
        },
      ]}
    />
  );
}
