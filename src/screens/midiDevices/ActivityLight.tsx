import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClasses } from '../../components/joinClasses';

/** A dot that lights up while MIDI messages arrive. */
export function ActivityLight({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      role="img"
      accessible
      aria-label={isOn ? 'Receiving MIDI' : 'No MIDI activity'}
      className={joinClasses('h-2.5 w-2.5 rounded-full', isOn ? 'bg-success' : 'bg-outlineStrong')}
    />
  );
}
