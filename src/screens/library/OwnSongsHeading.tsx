import { memo, useState, type ReactElement } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppStore } from '../../hooks/useStores';
import { FREE_SONG_LIMIT } from '../../store/accessStore';
import { SORT_ORDERS, type SortOrder } from '../../store/librarySortOrder';

const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  updated: 'Last edited',
  created: 'Date added',
  title: 'Title',
  style: 'Style',
  tempo: 'Tempo',
};

function SortButton(): ReactElement {
  const { value: sortOrder, setValue } = useAppStore('librarySortOrder', (state) => state);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel="Sort songs"
        accessibilityHint={SORT_ORDER_LABELS[sortOrder]}
        className="min-h-11 flex-row items-center gap-1"
        onPress={() => setIsMenuOpen(true)}
      >
        <Icon name="swap-vertical" size={16} color="textSecondary" />
        <Text variant="caption">{SORT_ORDER_LABELS[sortOrder]}</Text>
      </Touchable>
      <ActionMenu
        isOpen={isMenuOpen}
        title="Sort by"
        onClose={() => setIsMenuOpen(false)}
        actions={SORT_ORDERS.map((order) => ({
          label: SORT_ORDER_LABELS[order],
          isSelected: order === sortOrder,
          onPress: () => setValue(order),
        }))}
      />
    </>
  );
}

function SongCountBadge({ songCount }: { songCount: number }): ReactElement {
  const { isPro, allowed, openPaywall } = useAppStore('access', (state) => state);
  if (isPro) return <Badge label={String(songCount)} accessibilityLabel={`Songs: ${songCount}`} />;
  return (
    <Touchable
      accessibilityLabel={`${songCount} of ${FREE_SONG_LIMIT} free songs used`}
      accessibilityHint="Shows Barline Pro"
      className="min-h-11 min-w-11 items-end justify-center"
      onPress={openPaywall}
    >
      <Badge
        label={`${songCount}/${FREE_SONG_LIMIT}`}
        icon={allowed.newSong ? undefined : 'lock'}
        color={allowed.newSong ? 'textSecondary' : 'warning'}
      />
    </Touchable>
  );
}

export const OwnSongsHeading = memo(function OwnSongsHeading(): ReactElement {
  const songCount = useAppStore('songIndex', (state) => state.songs.length);
  const isReady = useAppStore('songIndex', (state) => state.status === 'ready');
  return (
    <SectionHeading
      title="My songs"
      className="h-11"
      trailing={
        isReady && (
          <>
            {songCount > 1 && <SortButton />}
            <SongCountBadge songCount={songCount} />
          </>
        )
      }
    />
  );
});
