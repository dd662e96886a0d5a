import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionScreen } from '../../components/ActionScreen';
import { Banner } from '../../components/Banner';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { formatQuantity } from '../../song/formatCount';
import type { Style } from '../../song/style';
import { CopyStyleSheet } from './CopyStyleSheet';
import { MyStylesIntro } from './MyStylesIntro';
import { StyleMenu } from './StyleMenu';
import { UserStyleRow } from './UserStyleRow';

export function MyStylesScreen({ navigation }: ScreenProps<'MyStyles'>): ReactElement {
  const { access, myStyles } = useStores();
  const userStyles = useAppStore('styles', (state) => state.userStyles);
  const isAllowed = useAppStore('access', ({ allowed }) => allowed.myStyles);
  const [isChoosing, setIsChoosing] = useState(false);
  const [menuStyle, setMenuStyle] = useState<Style | null>(null);

  const requirePro = (action: () => void): boolean =>
    access.getState().requireFeature('myStyles', action);
  const openEditor = (styleId: string): void =>
    void requirePro(() => navigation.navigate('StyleEditor', { styleId }));
  const styleCount = userStyles.length;
  const lapsedBanner = (
    <Banner
      tone="warning"
      icon="lock-outline"
      title="Your styles are safe"
      message="Until Pro is back, songs that use them play a free style of the same genre."
      className="mb-3"
    />
  );
  return (
    <ActionScreen
      eyebrow={styleCount === 0 ? 'Pro' : formatQuantity(styleCount, 'style')}
      title="My Styles"
      isScrollable={styleCount === 0}
      action={{
        label: isAllowed ? 'Copy a style' : 'Unlock with Pro',
        icon: isAllowed ? 'plus' : 'lock',
        onPress: () => requirePro(() => setIsChoosing(styleCount === 0 || isAllowed)),
      }}
    >
      {styleCount === 0 ? (
        <MyStylesIntro isAllowed={isAllowed} />
      ) : (
        <View className="flex-1 px-4 pt-1">
          <FlashList
            data={userStyles}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={isAllowed ? null : lapsedBanner}
            renderItem={({ item }) => (
              <UserStyleRow
                style={item}
                isLocked={!isAllowed}
                onPress={() => openEditor(item.id)}
                onOpenMenu={() => setMenuStyle(item)}
              />
            )}
          />
        </View>
      )}
      <CopyStyleSheet
        isOpen={isChoosing}
        onSelect={(styleId) => myStyles.getState().copyStyle(styleId, openEditor)}
        onClose={() => setIsChoosing(false)}
      />
      <StyleMenu style={menuStyle} onEdit={openEditor} onClose={() => setMenuStyle(null)} />
    </ActionScreen>
  );
}
