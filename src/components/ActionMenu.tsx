import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePane } from '../hooks/usePane';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

/** The rows that fit under a sheet's title on a phone in landscape. */
const SHORT_WINDOW_ROW_COUNT = 5;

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
  const hasTwoColumns = usePane().isShort && actions.length > SHORT_WINDOW_ROW_COUNT;
  return (
    <Sheet
      maxWidth={hasTwoColumns ? 640 : 440}
      contentClassName="flex-row flex-wrap pb-3"
      {...sheet}
    >
      {actions.map(({ label, onPress, ...row }) => (
        <View key={label} className={hasTwoColumns ? 'w-1/2 justify-center' : 'w-full'}>
          <ListRow
            title={label}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
            {...row}
          />
        </View>
      ))}
    </Sheet>
  );
}
