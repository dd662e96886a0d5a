import type { ReactElement } from 'react';

import { Sheet } from '../../components/Sheet';
import { StyleList, type StyleGroup } from '../../components/StyleList';
import { listBuiltInStyles } from '../../formats/style/builtInStyles';
import { useAppStore } from '../../hooks/useStores';
import { GENRES } from '../../song/style';

interface CopyStyleSheetProps {
  isOpen: boolean;
  onSelect(styleId: string): void;
  onClose(): void;
}

export function CopyStyleSheet({ isOpen, onSelect, onClose }: CopyStyleSheetProps): ReactElement {
  const userStyles = useAppStore('styles', (state) => state.userStyles);
  const groups: StyleGroup[] = [
    ...GENRES.map((title) => ({
      title,
      data: listBuiltInStyles().filter(({ genre }) => genre === title),
    })),
    { title: 'My Styles', data: userStyles },
  ];
  return (
    <Sheet isOpen={isOpen} title="Copy a style" heightFraction={0.85} onClose={onClose}>
      <StyleList
        groups={groups}
        getRowProps={({ id, name }) => ({
          accessibilityLabel: `Copy ${name}`,
          onPress: () => {
            onClose();
            onSelect(id);
          },
        })}
      />
    </Sheet>
  );
}
