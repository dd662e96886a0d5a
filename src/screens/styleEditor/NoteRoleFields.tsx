import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import type { NoteEditor } from '../../components/pianoRoll/useNoteEditor';
import { Text } from '../../components/Text';
import { usePane } from '../../hooks/usePane';
import type { NoteRole, NoteVariation, StylePart } from '../../song/style';

const ROLES = {
  none: { label: 'Normal', description: 'Follows the chord that is playing.' },
  push: { label: 'Push', description: 'Just before a change, it takes the next chord.' },
  approach: { label: 'Approach', description: 'Leads into the next chord’s root.' },
  walk: { label: 'Walk', description: 'Steps through the scale towards the next chord.' },
  upstroke: { label: 'Upstroke', description: 'Strums from the top string down, more softly.' },
} satisfies Record<NoteRole | 'none', object>;

const CONDITIONS = {
  always: { label: 'Always', description: '' },
  optional: { label: 'Sometimes', description: 'Plays about half of the time.' },
  a: { label: 'A', description: 'Plays in the bars where the band takes variation A.' },
  b: { label: 'B', description: 'Plays in the bars where the band takes variation B.' },
  stay: { label: 'Same chord', description: 'Plays only if the next bar keeps the bass note.' },
  change: { label: 'Change', description: 'Plays only if the next bar has a new bass note.' },
} satisfies Record<NoteVariation | 'always' | 'optional', object>;

function listRoles({ followMode, voicing }: StylePart): (keyof typeof ROLES)[] {
  if (followMode === 'drum') return [];
  if (followMode === 'bass' || voicing === 'line') return ['none', 'push', 'approach', 'walk'];
  return ['none', 'push', 'upstroke'];
}

/** The role of the selected pattern notes, and when they play. */
export function NoteRoleFields({
  part,
  editor,
}: {
  part: StylePart;
  editor: NoteEditor;
}): ReactElement {
  const { hasLibraryPane } = usePane();
  const { fontScale } = useWindowDimensions();
  const [note] = editor.selectedNotes;
  const roles = listRoles(part);
  const role = note?.role ?? 'none';
  const condition = note?.variation ?? (note?.isOptional ? 'optional' : 'always');
  const conditions = Object.keys(CONDITIONS) as (keyof typeof CONDITIONS)[];
  const description = [
    roles.length > 0 && ROLES[role].description,
    CONDITIONS[condition].description,
  ];
  const conditionChips = (
    <ChipGroup
      accessibilityLabel="When it plays"
      options={conditions.map((value) => ({ value, label: CONDITIONS[value].label }))}
      value={condition}
      onChange={(value) =>
        editor.update({
          isOptional: value === 'optional' || undefined,
          variation: value === 'always' || value === 'optional' ? undefined : value,
        })
      }
    />
  );
  return (
    <>
      {roles.length > 0 && (
        <ChipGroup
          isSegmented
          accessibilityLabel="Role"
          options={roles.map((value) => ({ value, label: ROLES[value].label }))}
          value={role}
          onChange={(value) => editor.update({ role: value === 'none' ? undefined : value })}
        />
      )}
      {/* One row saves height on a phone, but with large text nothing would show that it scrolls. */}
      {hasLibraryPane || fontScale > 1 ? (
        conditionChips
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {conditionChips}
        </ScrollView>
      )}
      <Text variant="meta">{description.filter(Boolean).join(' ') || 'Plays in every pass.'}</Text>
    </>
  );
}
