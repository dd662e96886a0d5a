import { requireOptionalNativeModule } from 'expo';

type AudioRouteEvents = {
  /** The output is about to move to the speaker, because headphones were disconnected. */
  onAudioBecomingNoisy: () => void;
};

export interface AudioRouteModule {
  addListener<Name extends keyof AudioRouteEvents>(
    eventName: Name,
    listener: AudioRouteEvents[Name],
  ): { remove(): void };
}

/** `null` on iOS: the module exists only on Android. */
export function requireAudioRoute(): AudioRouteModule | null {
  return requireOptionalNativeModule<AudioRouteModule>('AudioRoute');
}
