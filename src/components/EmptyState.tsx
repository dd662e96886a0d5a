import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePane } from '../hooks/usePane';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
  className?: string;
}

/** Stands where content would be when there is none, or when it could not be loaded. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  className,
}: EmptyStateProps): ReactElement {
  const { isShort } = usePane();
  return (
    <View
      className={joinClasses(
        'items-center justify-center gap-2 px-6',
        isShort ? 'py-5' : 'py-8',
        className,
      )}
    >
      {!isShort && (
        <View className="mb-1 h-14 w-14 items-center justify-center rounded-card border border-outline bg-surfaceRaised">
          <Icon name={icon} size={26} color="textSecondary" />
        </View>
      )}
      <Text variant="rowTitle" className="text-center">
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" className="max-w-[340px] text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-2" {...action} />}
    </View>
  );
}
