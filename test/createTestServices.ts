import { createFakeMediaSession } from '../dev/audio/createFakeMediaSession';
import { createFakeBilling } from '../dev/billing/createFakeBilling';
import { createScriptedMidiPort } from '../dev/midi/createScriptedMidiPort';
import { createEmitter } from '../src/services/createEmitter';
import { createFakeAudioEngine } from './createFakeAudioEngine';
import { createFakeFileService } from './createFakeFileService';
import { createMemorySongStore } from './createMemorySongStore';
import { createTestId, TEST_TIMESTAMP } from './createTestSong';

function createManualClock() {
  let timeMs = Date.parse(TEST_TIMESTAMP);
  return { now: () => timeMs, advance: (durationMs: number) => void (timeMs += durationMs) };
}

function createMemoryPreferences() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
  };
}

/** Fakes for every service. `appLifecycle.emit(false)` sends the app to the background. */
export function createTestServices({ isPro = false } = {}) {
  const clock = createManualClock();
  return {
    songStore: createMemorySongStore(),
    preferences: createMemoryPreferences(),
    clock,
    createId: createTestId,
    appLifecycle: createEmitter<boolean>(),
    audioEngine: createFakeAudioEngine(),
    mediaSession: createFakeMediaSession(),
    billing: createFakeBilling({ clock, ownedPlan: isPro ? 'lifetime' : undefined }),
    midiPort: createScriptedMidiPort(clock),
    files: createFakeFileService(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
