import type { ReactElement } from 'react';

import { SectionHeading } from '../../../components/SectionHeading';

export function BandHeading(): ReactElement {
  return <SectionHeading title="Band" className="px-4 pb-1.5 pt-2" />;
}
