import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends Pick<
  ListRowProps,
  'description' | 'icon' | 'isSelected' | 'isDisabled' | 'isDestructive'
> {
  label: string;
  onPress: () => void;
}

interface ActionMenuProps {
  isOpen: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A sheet of actions. Choosing one closes the menu and then runs it. */
export function ActionMenu({ actions, ...sheet }: ActionMenuProps): ReactElement {
  return (
    <Sheet maxWidth={440} contentClassName="pb-3" {...sheet}>
      {actions.map(({ label, onPress, ...row }) => (
        <ListRow
          key={label}
          title={label}
          trailing={null}
          onPress={() => {
            sheet.onClose();
            onPress();
          }}
          {...row}
        />
      ))}
    </Sheet>
  );
}
