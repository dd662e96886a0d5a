import { useRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';

import { Chip } from '../../components/Chip';
import { usePane } from '../../hooks/usePane';
import { GENRES } from '../../song/style';
import { MY_STYLES_TAB, type PickerTab } from './listPickerStyles';

const TABS: readonly PickerTab[] = [...GENRES, MY_STYLES_TAB];

interface GenreRailProps {
  value: PickerTab;
  onChange: (tab: PickerTab) => void;
}

/** A row of pills that keeps the selected one in view. */
export function GenreRail({ value, onChange }: GenreRailProps): ReactElement {
  const { width } = usePane();
  const scrollRef = useRef<ScrollView>(null);
  const centersRef = useRef(new Map<PickerTab, number>());

  function scrollToTab(tab: PickerTab, animated: boolean): void {
    const center = centersRef.current.get(tab) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, center - width / 2), animated });
  }

  function handleTabLayout(tab: PickerTab, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    centersRef.current.set(tab, layout.x + layout.width / 2);
    if (tab === value) scrollToTab(tab, false);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="min-h-[52px] items-center gap-2 px-4"
      onContentSizeChange={() => scrollToTab(value, false)}
    >
      {TABS.map((tab) => (
        <Chip
          key={tab}
          role="tab"
          isPill
          label={tab}
          isSelected={tab === value}
          onLayout={(event) => handleTabLayout(tab, event)}
          onPress={() => {
            onChange(tab);
            scrollToTab(tab, true);
          }}
        />
      ))}
    </ScrollView>
  );
}
