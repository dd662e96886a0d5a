import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SHORTCUTS } from '../../hooks/shortcuts';
import { COMMAND_LABELS, type CommandName } from '../../store/commands';

const KEY_LABELS: Record<string, string> = {
  Mod: Platform.OS === 'ios' ? '⌘' : 'Ctrl',
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  PageUp: 'Page Up',
  PageDown: 'Page Down',
};

interface ShortcutRowProps {
  label: string;
  combinations: readonly string[];
}

function ShortcutRow({ label, combinations }: ShortcutRowProps): ReactElement {
  return (
    <View
      accessible
      className="min-h-10 flex-row items-center gap-1.5 border-t border-outline py-1"
    >
      <Text className="flex-1">{label}</Text>
      {combinations.map((combination) => (
        <View
          key={combination}
          className="min-w-7 rounded-md border border-outlineStrong bg-surfaceActive px-2 py-1"
        >
          <Text variant="caption" color="textPrimary" className="text-center">
            {combination
              .split('+')
              .map((name) => KEY_LABELS[name] ?? name)
              .join(' ')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A settings row that opens the list of hardware keyboard shortcuts. */
export function ShortcutReference(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="keyboard-outline"
        title="Keyboard shortcuts"
        description="Also for page-turner pedals."
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Keyboard shortcuts"
        contentClassName="px-4 pb-3"
        onClose={() => setIsOpen(false)}
      >
        <ShortcutRow label="Type chords at the cursor" combinations={['A – G']} />
        {Object.entries(SHORTCUTS).map(([command, combinations]) => (
          <ShortcutRow
            key={command}
            label={COMMAND_LABELS[command as CommandName]}
            combinations={combinations}
          />
        ))}
      </Sheet>
    </>
  );
}
