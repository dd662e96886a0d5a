import { createMidiController } from '../../../../test/createMidiController';
import { createTestSong } from '../../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../../test/createTestStores';
import { DETECTION_DURATION_MS } from '../midiBindingStore';

/** Launches the stores with an open song and a connected controller. Needs fake timers. */
export async function launchWithController(options = {}) {
  const openSong = createTestSong('C | Am | F | G');
  const { stores, services } = await createTestStores({ openSong, ...options });
  const controller = createMidiController(services.midiPort);
  controller.connect();

  /** Advances the timers, the wall clock and the audio clock together. */
  async function advanceTime(durationMs) {
    services.clock.advance(durationMs);
    services.audioEngine.advance(durationMs / 1000);
    await jest.advanceTimersByTimeAsync(durationMs);
    await flushPromises();
  }

  async function learn(action, moveControl, stripIndex = null) {
    stores.midiBindings.getState().startLearning({ action, stripIndex });
    moveControl();
    await advanceTime(DETECTION_DURATION_MS);
  }

  return { stores, services, controller, advanceTime, learn };
}
