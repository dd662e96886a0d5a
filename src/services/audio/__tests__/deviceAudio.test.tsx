import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { AudioContext, AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';
import { createDeviceAudioEngine } from '../createDeviceAudioEngine';
import { createDeviceMediaSession } from '../createDeviceMediaSession';
import { subscribeToAudioClock } from '../subscribeToAudioClock';

const mockListeners = new Set<{ name: string; listener: (event: object) => void }>();

function mockAddListener(name: string, listener: (event: object) => void) {
  const entry = { name, listener };
  mockListeners.add(entry);
  return { remove: () => mockListeners.delete(entry) };
}

function emit(name: string, event = {}) {
  mockListeners.forEach((entry) => entry.name === name && entry.listener(event));
}

jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({ addListener: mockAddListener }),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-audio-api', () => {
  const { createFakePlatform } = jest.requireActual('../../../audio/__tests__/createFakePlatform');
  return {
    AudioContext: jest.fn(() => {
      const { context, platform } = createFakePlatform();
      return Object.assign(context, {
        resume: platform.resumeOutput,
        suspend: platform.suspendOutput,
      });
    }),
    GainNode: jest.fn((context) => context.createGain()),
    AudioManager: { addSystemEventListener: mockAddListener, observeAudioInterruptions: jest.fn() },
    PlaybackNotificationManager: {
      show: jest.fn(),
      hide: jest.fn(),
      enableControl: jest.fn(),
      addEventListener: mockAddListener,
    },
  };
});

const IOS_DEFAULT_CONTROLS = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

const flushPromises = () => new Promise(setImmediate);

beforeEach(() => {
  jest.clearAllMocks();
  mockListeners.clear();
});

describe('the audio engine', () => {
  test('opens no output and takes no audio focus at start-up', () => {
    createDeviceAudioEngine();
    expect(AudioContext).not.toHaveBeenCalled();
    expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
  });

  test('holds audio focus while running, and requests it again after a call', async () => {
    const engine = createDeviceAudioEngine();
    await engine.resume();
    await engine.resume();
    emit('interruption', { type: 'began' });
    await engine.resume();
    await engine.suspend();
    expect(jest.mocked(AudioManager.observeAudioInterruptions).mock.calls).toEqual([
      [true],
      [true],
      [false],
    ]);
  });

  test.each([
    ['interruption', { type: 'began' }, ['began']],
    ['interruption', { type: 'ended' }, ['ended']],
    ['routeChange', { reason: 'OldDeviceUnavailable' }, ['outputLost']],
    ['routeChange', { reason: 'NewDeviceAvailable' }, []],
    ['onAudioBecomingNoisy', {}, ['outputLost']],
  ])('reports %s %j as %j', (name, event, expectedTypes) => {
    const types: string[] = [];
    createDeviceAudioEngine().subscribeToInterruptions(({ type }) => types.push(type));
    emit(name, event);
    expect(types).toEqual(expectedTypes);
  });

  test("reports a clock listener's exception, which the library would discard", () => {
    const context = new AudioContext();
    const createSource = jest.spyOn(context, 'createBufferSource');
    const error = new Error('scheduler failure');
    subscribeToAudioClock(context, () => {
      throw error;
    });
    const reportError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    createSource.mock.results[0]!.value.onPositionChanged();
    expect(reportError).toHaveBeenCalledWith(expect.any(String), error);
  });
});

describe('the media session', () => {
  const nowPlaying = { title: 'Late Train Home', styleName: 'Medium Swing', isPlaying: true };

  test('shows only play and pause controls, and keeps the screen awake while playing', async () => {
    createDeviceMediaSession().setNowPlaying(nowPlaying);
    await flushPromises();
    expect(PlaybackNotificationManager.show).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Late Train Home',
        artist: 'Medium Swing',
        state: 'playing',
      }),
    );
    expect(jest.mocked(PlaybackNotificationManager.enableControl).mock.calls).toEqual([
      ['play', true],
      ['pause', true],
      ...(Platform.OS === 'ios' ? IOS_DEFAULT_CONTROLS.map((control) => [control, false]) : []),
    ]);
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  test('keeps the controls but lets the screen sleep when paused', async () => {
    const session = createDeviceMediaSession();
    session.setNowPlaying(nowPlaying);
    session.setNowPlaying({ ...nowPlaying, isPlaying: false });
    await flushPromises();
    expect(PlaybackNotificationManager.show).toHaveBeenLastCalledWith(
      expect.objectContaining({ state: 'paused' }),
    );
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('removes the controls when nothing is open', async () => {
    const session = createDeviceMediaSession();
    [null, nowPlaying, null].forEach(session.setNowPlaying);
    await flushPromises();
    expect(PlaybackNotificationManager.hide).toHaveBeenCalledTimes(1);
  });

  test('forwards lock-screen presses until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createDeviceMediaSession().subscribeToControls(listener);
    emit('playbackNotificationPause');
    emit('playbackNotificationPlay');
    unsubscribe();
    emit('playbackNotificationPause');
    expect(listener.mock.calls).toEqual([['pause'], ['play']]);
  });
});
