import { Platform } from 'react-native';

import { createBaseServices } from '../src/services/createBaseServices';
import type { Services } from '../src/services/Services';
import {
  createBrowserAudioEngine,
  type BrowserAudioEngine,
} from './audio/createBrowserAudioEngine';
import { createFakeMediaSession } from './audio/createFakeMediaSession';
import { createFakeBilling, type FakeBilling } from './billing/createFakeBilling';
import { createBrowserFileService } from './files/createBrowserFileService';
import { createScriptedMidiPort, type ScriptedMidiPort } from './midi/createScriptedMidiPort';
import { createFaultySongStore, type FaultySongStore } from './storage/createFaultySongStore';

export interface DevServices extends Services {
  songStore: FaultySongStore;
  billing: FakeBilling;
  midiPort: ScriptedMidiPort;
  /** Only the browser's engine has `interrupt`. */
  audioEngine: Services['audioEngine'] & Partial<BrowserAudioEngine>;
}

type PlatformServices = Pick<DevServices, 'audioEngine' | 'mediaSession' | 'files'>;

function createBrowserServices(): PlatformServices {
  return {
    audioEngine: createBrowserAudioEngine(),
    mediaSession: createFakeMediaSession(),
    files: createBrowserFileService(),
  };
}

/** These modules load native code on import, so only a phone requires them. */
function createPhoneServices(): PlatformServices {
  return {
    audioEngine: require('../src/services/audio/createDeviceAudioEngine').createDeviceAudioEngine(),
    mediaSession:
      require('../src/services/audio/createDeviceMediaSession').createDeviceMediaSession(),
    files: require('../src/services/files/createNativeFileService').createNativeFileService(),
  };
}

/** Real storage and sound, with a simulated store and MIDI devices. */
export function createDevServices(): DevServices {
  const baseServices = createBaseServices();
  return {
    ...baseServices,
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
    songStore: createFaultySongStore(baseServices.songStore),
    billing: createFakeBilling(),
    midiPort: createScriptedMidiPort(),
  };
}
