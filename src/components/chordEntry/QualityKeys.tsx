import { useState, type ReactElement } from 'react';

import { BASIC_QUALITIES, FURTHER_QUALITIES, type ChordQuality } from '../../music/chordQuality';
import { toAccidentalGlyphs } from '../../music/noteName';
import { EntryKey, getKeyWidth, KeyRow } from './EntryKey';

const FURTHER_PAGE_SIZE = 9;

/** Every page has two rows, so that the sheet keeps its height. The last key turns the page. */
const PAGES = [
  BASIC_QUALITIES,
  ...Array.from({ length: Math.ceil(FURTHER_QUALITIES.length / FURTHER_PAGE_SIZE) }, (_, index) =>
    FURTHER_QUALITIES.slice(index * FURTHER_PAGE_SIZE, (index + 1) * FURTHER_PAGE_SIZE),
  ),
];

interface QualityKeysProps {
  rowWidth: number;
  /** A turned page stays for this slot only. Otherwise the page that holds `quality` is shown. */
  slotKey: string;
  quality: ChordQuality | undefined;
  onSelect: (quality: ChordQuality) => void;
}

export function QualityKeys({
  rowWidth,
  slotKey,
  quality,
  onSelect,
}: QualityKeysProps): ReactElement {
  const [turnedPage, setTurnedPage] = useState({ slotKey: '', index: 0 });
  const qualityPageIndex = Math.max(
    0,
    PAGES.findIndex((page) => page.includes(quality ?? '')),
  );
  const pageIndex = turnedPage.slotKey === slotKey ? turnedPage.index : qualityPageIndex;
  const qualities = PAGES[pageIndex] ?? BASIC_QUALITIES;
  const columnCount = Math.ceil((qualities.length + 1) / 2);
  const width = getKeyWidth(rowWidth, columnCount);
  const isLastPage = pageIndex === PAGES.length - 1;

  const renderKey = (keyQuality: ChordQuality): ReactElement => (
    <EntryKey
      key={keyQuality}
      label={toAccidentalGlyphs(keyQuality)}
      accessibilityLabel={`Quality ${toAccidentalGlyphs(keyQuality)}`}
      width={width}
      labelSize={15}
      isSelected={keyQuality === quality}
      onPress={() => onSelect(keyQuality)}
    />
  );

  return (
    <>
      <KeyRow>{qualities.slice(0, columnCount).map(renderKey)}</KeyRow>
      <KeyRow>
        {qualities.slice(columnCount).map(renderKey)}
        <EntryKey
          label={isLastPage ? 'Basic' : 'More'}
          accessibilityLabel={isLastPage ? 'Basic qualities' : 'More qualities'}
          caption={pageIndex > 0 ? `${pageIndex} of ${PAGES.length - 1}` : undefined}
          width={width}
          labelSize={14}
          onPress={() => setTurnedPage({ slotKey, index: (pageIndex + 1) % PAGES.length })}
        />
      </KeyRow>
    </>
  );
}
