import { fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from './createTestServices';
import { runAndSettle } from './renderApp';

const PAUSE_MS = 5000;

/** Drags a slider through `offsets` from its minimum, pausing past the merge window at each. */
export async function dragSliderWithPause(
  { clock }: TestServices,
  label: string,
  offsets: number[],
): Promise<void> {
  const fireSliderEvent = (name: string, offset?: number) =>
    runAndSettle(() => fireEvent(screen.getByLabelText(label), name, offset));
  await fireSliderEvent('slidingStart', offsets[0]);
  for (const offset of offsets) {
    await fireSliderEvent('valueChange', offset);
    clock.advance(PAUSE_MS);
  }
  await fireSliderEvent('slidingComplete', offsets.at(-1));
}
