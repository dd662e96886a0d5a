import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore } from '../hooks/useStores';
import type { Style, StyleSummary } from '../song/style';
import { DrumPatternArtwork } from './DrumPatternArtwork';
import { EmptyState } from './EmptyState';
import { ListRow, type ListRowProps } from './ListRow';
import { matchesSearch } from './matchesSearch';
import { SearchField } from './SearchField';
import { SectionHeading } from './SectionHeading';

const TILE_SIZE = 44;

export interface StyleGroup {
  title: string;
  data: (Style | StyleSummary)[];
}

interface StyleListProps {
  groups: StyleGroup[];
  getRowProps: (style: StyleSummary) => Partial<ListRowProps>;
}

/** Compiles a built-in style only when its row is drawn. */
function StyleTile({ style }: { style: Style | StyleSummary }): ReactElement | null {
  const compiledStyle = useAppStore('styles', ({ findStyle }) =>
    'parts' in style ? style : findStyle(style.id),
  );
  if (!compiledStyle) return null;
  return <DrumPatternArtwork style={compiledStyle} width={TILE_SIZE} height={TILE_SIZE} />;
}

/** A searchable list of styles under headings, for a `Sheet` with `heightFraction`. */
export function StyleList({ groups, getRowProps }: StyleListProps): ReactElement {
  const [query, setQuery] = useState('');
  const sections = groups
    .map(({ title, data }) => ({
      title,
      data: data.filter(({ name }) => matchesSearch(`${name} ${title}`, query)),
    }))
    .filter(({ data }) => data.length > 0);
  return (
    <>
      <View className="px-4 pb-1">
        <SearchField label="Search styles" value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetSectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        keyExtractor={({ id }: StyleSummary) => id}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No style has that name"
            message="Try a genre, such as Jazz."
          />
        }
        renderSectionHeader={({ section }: { section: StyleGroup }) => (
          <SectionHeading title={section.title} className="mx-4 mt-2" />
        )}
        renderItem={({ item: style }: { item: StyleSummary }) => (
          <ListRow
            title={style.name}
            description={`${style.timeSig} · ${style.tempo} bpm`}
            leading={<StyleTile style={style} />}
            {...getRowProps(style)}
          />
        )}
      />
    </>
  );
}
