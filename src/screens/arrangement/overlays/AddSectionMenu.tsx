import type { ReactElement } from 'react';

import { ActionMenu } from '../../../components/ActionMenu';
import { formatBarCount } from '../../../components/chart/chartRows';
import type { IconName } from '../../../components/Icon';
import { useStores } from '../../../hooks/useStores';
import { SECTION_TYPE_NAMES, SECTION_TYPES, type SectionType } from '../../../song/song';
import { NEW_SECTION_BAR_COUNTS } from '../../../store/editor/createSectionActions';

const SECTION_HINTS: Record<SectionType, { icon: IconName; hint: string }> = {
  intro: { icon: 'ray-start-arrow', hint: 'opens the song' },
  verse: { icon: 'music-note', hint: 'the main groove' },
  chorus: { icon: 'music', hint: 'the band plays fuller' },
  fill: { icon: 'flash-outline', hint: 'leads into the next section' },
  ending: { icon: 'ray-end', hint: 'closes the song' },
};

export function AddSectionMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { editor } = useStores();
  return (
    <ActionMenu
      isOpen
      title="Add section"
      onClose={onClose}
      actions={SECTION_TYPES.map((type) => ({
        label: SECTION_TYPE_NAMES[type],
        description: `${formatBarCount(NEW_SECTION_BAR_COUNTS[type])} · ${SECTION_HINTS[type].hint}`,
        icon: SECTION_HINTS[type].icon,
        onPress: () => editor.getState().addSection(type),
      }))}
    />
  );
}
