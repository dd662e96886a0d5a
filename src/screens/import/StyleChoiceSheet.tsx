import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Sheet } from '../../components/Sheet';
import { StyleList, type StyleGroup } from '../../components/StyleList';
import { listBuiltInStyles } from '../../formats/style/builtInStyles';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { TimeSignature } from '../../music/timeSignature';
import { GENRES, type Style, type StyleSummary } from '../../song/style';
import { isStyleLocked } from '../../store/accessStore';

interface StyleChoiceSheetProps {
  isOpen: boolean;
  /** The style that the file names or carries. It can be chosen again even when it is locked. */
  fileStyle: Style;
  selectedStyleId: string;
  timeSig: TimeSignature;
  onSelect: (styleId: string) => void;
  onClose: () => void;
}

export function StyleChoiceSheet({
  isOpen,
  fileStyle,
  selectedStyleId,
  timeSig,
  onSelect,
  onClose,
}: StyleChoiceSheetProps): ReactElement {
  const { access } = useStores();
  const allowed = useAppStore('access', (state) => state.allowed);
  const userStyles = useAppStore('styles', (state) => state.userStyles);
  const groups: StyleGroup[] = [
    { title: 'In this file', data: fileStyle.isUser ? [fileStyle] : [] },
    { title: 'My Styles', data: userStyles },
    ...GENRES.map((genre) => {
      const styles = listBuiltInStyles().filter((style) => style.genre === genre);
      const data = styles.sort(
        (first, second) => Number(second.timeSig === timeSig) - Number(first.timeSig === timeSig),
      );
      return { title: genre, data };
    }),
  ];

  function selectStyle(style: StyleSummary): void {
    onClose();
    if (style.id === fileStyle.id || !isStyleLocked(style, { allowed })) onSelect(style.id);
    else
      access
        .getState()
        .requireFeature(style.isUser ? 'myStyles' : 'proStyle', () => onSelect(style.id));
  }

  return (
    <Sheet isOpen={isOpen} title="Style" heightFraction={0.85} onClose={onClose}>
      <StyleList
        groups={groups}
        getRowProps={(style) => ({
          trailing: isStyleLocked(style, { allowed }) ? <Badge label="Pro" icon="lock" /> : null,
          isSelected: style.id === selectedStyleId,
          onPress: () => selectStyle(style),
        })}
      />
    </Sheet>
  );
}
