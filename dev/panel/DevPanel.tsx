import { useState, type ReactElement } from 'react';

import { Icon } from '../../src/components/Icon';
import { Sheet } from '../../src/components/Sheet';
import { Touchable } from '../../src/components/Touchable';
import type { DevServices } from '../createDevServices';
import { AudioSection } from './AudioSection';
import { BillingSection } from './BillingSection';
import { MidiSection } from './MidiSection';
import { StorageSection } from './StorageSection';

export interface SectionProps {
  services: DevServices;
}

/** A tab on the window's left edge that opens the controls of the stand-ins. */
export function DevPanel({ services }: SectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel="Developer panel"
        testID="dev-panel-tab"
        hitSlop={8}
        className="absolute left-0 top-1/3 h-10 w-3.5 items-center justify-center rounded-r-md bg-outlineStrong/60"
        onPress={() => setIsOpen(true)}
      >
        <Icon name="wrench" size={10} color="textSecondary" />
      </Touchable>
      <Sheet isOpen={isOpen} title="Developer panel" onClose={() => setIsOpen(false)}>
        <BillingSection services={services} />
        <MidiSection services={services} />
        <StorageSection services={services} />
        <AudioSection services={services} />
      </Sheet>
    </>
  );
}
