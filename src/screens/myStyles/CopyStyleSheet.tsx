import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { matchesSearch } from '../../components/matchesSearch';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { listBuiltInStyles } from '../../formats/style/builtInStyles';
import { useAppStore } from '../../hooks/useStores';
import { GENRES, type StyleSummary } from '../../song/style';

interface CopyStyleSheetProps {
  isOpen: boolean;
  onSelect(styleId: string): void;
  onClose(): void;
}

function StyleList({ onSelect }: Pick<CopyStyleSheetProps, 'onSelect'>): ReactElement {
  const userStyles = useAppStore('styles', (state) => state.userStyles);
  const [query, setQuery] = useState('');
  const groups: { title: string; data: StyleSummary[] }[] = [
    ...GENRES.map((title) => ({
      title,
      data: listBuiltInStyles().filter(({ genre }) => genre === title),
    })),
    { title: 'My Styles', data: userStyles },
  ];
  const sections = groups
    .map(({ title, data }) => ({
      title,
      data: data.filter(({ name }) => matchesSearch(`${name} ${title}`, query)),
    }))
    .filter(({ data }) => data.length > 0);
  return (
    <>
      <View className="px-4">
        <SearchField label="Search styles" value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetSectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        keyExtractor={({ id }: StyleSummary) => id}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No style has that name"
            message="Try a genre, such as Jazz."
          />
        }
        renderSectionHeader={({ section }: { section: { title: string } }) => (
          <SectionHeading title={section.title} className="mx-4 mt-3" />
        )}
        renderItem={({ item: { id, name, timeSig, tempo } }: { item: StyleSummary }) => (
          <ListRow
            title={name}
            accessibilityLabel={`Copy ${name}`}
            description={`${timeSig} · ${tempo} bpm`}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </>
  );
}

export function CopyStyleSheet({ isOpen, onSelect, onClose }: CopyStyleSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Copy a style" heightFraction={0.85} onClose={onClose}>
      <StyleList
        onSelect={(styleId) => {
          onClose();
          onSelect(styleId);
        }}
      />
    </Sheet>
  );
}
