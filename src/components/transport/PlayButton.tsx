import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import { isActiveStatus } from '../../store/transport/transportState';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Touchable } from '../Touchable';

export function PlayButton({ className }: { className?: string }): ReactElement {
  const { commands } = useStores();
  const { colors } = useTheme();
  const isLoading = useAppStore('transport', ({ status }) => status === 'loading');
  const isActive = useAppStore(
    'transport',
    ({ status, preview }) => isActiveStatus(status) || preview !== null,
  );
  return (
    <Touchable
      accessibilityLabel={isActive ? 'Stop' : 'Play'}
      aria-busy={isLoading}
      onPress={commands.play}
      className={joinClasses(
        'h-[50px] items-center justify-center rounded-control bg-primary',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <Icon name={isActive ? 'stop' : 'play'} size={32} color="onPrimary" />
      )}
    </Touchable>
  );
}
