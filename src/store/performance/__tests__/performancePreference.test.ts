import { createTestServices } from '../../../../test/createTestServices';
import { createTestStores, flushPromises } from '../../../../test/createTestStores';
import { PERFORMANCE_PREFERENCE } from '../performancePreference';

const OPTIONS = { division: '1/16T', shouldQuantizeTakes: true, lowestKeyPitch: 36 } as const;

beforeEach(() => jest.useFakeTimers());

async function launchPerformanceStore(services) {
  return (await createTestStores({ services })).stores.performance;
}

it('keeps the note value, quantizing and the octave after a restart, but not the open pads', async () => {
  const services = createTestServices();
  (await launchPerformanceStore(services)).getState().setOptions({ ...OPTIONS, arePadsOpen: true });
  await flushPromises();
  expect((await launchPerformanceStore(services)).getState()).toMatchObject({
    ...OPTIONS,
    arePadsOpen: false,
  });
});

it('takes the defaults when the stored first key is a black one', async () => {
  const services = createTestServices();
  const { key, defaultValue } = PERFORMANCE_PREFERENCE;
  await services.preferences.setItem(key, JSON.stringify({ ...OPTIONS, lowestKeyPitch: 61 }));
  expect((await launchPerformanceStore(services)).getState()).toMatchObject(defaultValue);
});
