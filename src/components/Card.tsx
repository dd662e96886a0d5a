import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { joinClasses } from './joinClasses';

interface CardProps extends ViewProps {
  /** Drops the padding and draws a rule between the children, which are rows. */
  isList?: boolean;
}

export function Card({ isList = false, className, children, ...props }: CardProps): ReactElement {
  return (
    <View
      className={joinClasses(
        'rounded-card border border-outline bg-surface',
        !isList && 'p-4',
        className,
      )}
      {...props}
    >
      {isList
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={(row as ReactElement).key}>
              {index > 0 && <View className="mx-4 h-px bg-outline" />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}
