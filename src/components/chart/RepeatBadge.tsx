import type { ReactElement } from 'react';

import { useFocusedTransport } from '../../hooks/useFocusedTransport';
import type { Ticks } from '../../music/units';
import type { SectionSpan } from '../../song/timeline';
import { Badge } from '../Badge';
import { getBarIndex } from './position';

/** `×2`, or `1 of 2` while the section plays. */
export function RepeatBadge({
  span,
  barTicks,
}: {
  span: SectionSpan;
  barTicks: Ticks;
}): ReactElement {
  const { barIds, repeatCount } = span.section;
  const repeatNumber = useFocusedTransport(({ status, positionTick }) => {
    const barIndex = getBarIndex(positionTick, barTicks);
    if (barIndex < span.startBar || barIndex >= span.endBar) return null;
    const repeatIndex = Math.floor((barIndex - span.startBar) / barIds.length);
    return status === 'playing' || repeatIndex > 0 ? repeatIndex + 1 : null;
  });
  if (repeatNumber === null) return <Badge label={`×${repeatCount}`} />;
  return <Badge label={`${repeatNumber} of ${repeatCount}`} color="textPrimary" />;
}
