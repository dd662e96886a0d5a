import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { ActionScreen } from '../../components/ActionScreen';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { usePane } from '../../hooks/usePane';
import { useStores } from '../../hooks/useStores';

export interface SourceValues {
  text: string;
}

const PLACEHOLDER = 'Song title\nKey: G\nTempo: 96\n\n[Verse]\n| G | Em | C D | G | x2';

const EXAMPLES = [
  { name: 'Bar lines', text: '|: C | Am | F G | C :|' },
  { name: 'Above lyrics', text: 'C                 G\nMorning on the water' },
  { name: 'ChordPro', text: '[C]Morning on the [G]water' },
];

const TEXT_RULES = {
  validate: (text: string) => text.trim() !== '' || 'Paste or type some chords first.',
};

export function SourceForm({ form }: { form: UseFormReturn<SourceValues> }): ReactElement {
  const { importer } = useStores();
  const { isShort } = usePane();
  const previewText = form.handleSubmit(({ text }) => void importer.getState().previewText(text));

  return (
    <ActionScreen
      eyebrow="Songs"
      title="Import"
      action={{ label: 'Preview', onPress: () => void previewText() }}
    >
      <Card isList>
        <ListRow
          icon="folder-open-outline"
          title="Choose a file"
          description="Song JSON, ChordPro or plain text"
          onPress={() => void importer.getState().pickFile()}
        />
      </Card>
      <SectionHeading title="Or paste chords" className="mt-2" />
      <FormTextField
        control={form.control}
        name="text"
        rules={TEXT_RULES}
        label="Chords or song JSON"
        isLabelHidden
        placeholder={PLACEHOLDER}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        style={{ height: isShort ? 96 : 200, lineHeight: 23 }}
      />
      <SectionHeading title="Barline reads" className="mt-2" />
      <Card isList>
        {EXAMPLES.map(({ name, text }) => (
          <View key={name} className="min-h-11 flex-row items-center gap-3 px-4 py-2.5">
            <Text variant="meta" className="w-[30%]">
              {name}
            </Text>
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
      </Card>
      <Text variant="meta" className="px-1">
        You can also share a song to Barline from another app. Lyrics are not stored.
      </Text>
    </ActionScreen>
  );
}
