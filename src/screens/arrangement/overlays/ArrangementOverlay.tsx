import type { ReactElement } from 'react';

import { ChordDisplaySheet } from '../../../components/chart/ChordDisplaySheet';
import { useOpenSong } from '../../../hooks/useStores';
import { getTimeline, locateBar } from '../../../song/timeline';
import { AddSectionMenu } from './AddSectionMenu';
import { BarMenu } from './BarMenu';
import type { Overlay } from './Overlay';
import { SectionDialog } from './SectionDialog';
import { SectionMenu } from './SectionMenu';
import { SongDetailsDialog } from './SongDetailsDialog';
import { SongMenu } from './SongMenu';

interface ArrangementOverlayProps {
  overlay: Overlay;
  onChange: (overlay: Overlay | null) => void;
}

/** Shows nothing once the overlay's bar or section is gone, as after an undo from a pedal. */
export function ArrangementOverlay({
  overlay,
  onChange,
}: ArrangementOverlayProps): ReactElement | null {
  const timeline = useOpenSong(getTimeline);
  const onClose = (): void => onChange(null);
  switch (overlay.kind) {
    case 'songMenu':
      return <SongMenu openOverlay={onChange} onClose={onClose} />;
    case 'details':
      return <SongDetailsDialog onClose={onClose} />;
    case 'chordDisplay':
      return <ChordDisplaySheet isOpen onClose={onClose} />;
    case 'addSection':
      return <AddSectionMenu onClose={onClose} />;
    case 'barMenu': {
      const bar = locateBar(timeline, overlay.barId);
      return bar && <BarMenu bar={bar} onClose={onClose} />;
    }
    case 'sectionMenu':
    case 'sectionForm': {
      const span = timeline.spans.find(({ section }) => section.id === overlay.sectionId);
      if (!span) return null;
      if (overlay.kind === 'sectionForm')
        return <SectionDialog section={span.section} onClose={onClose} />;
      return <SectionMenu span={span} openOverlay={onChange} onClose={onClose} />;
    }
  }
}
