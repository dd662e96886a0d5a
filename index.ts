import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceAudioEngine } from './src/services/audio/createDeviceAudioEngine';
import { createDeviceMediaSession } from './src/services/audio/createDeviceMediaSession';
import { createNativeBilling } from './src/services/billing/createNativeBilling';
import { createBaseServices } from './src/services/createBaseServices';
import { createNativeFileService } from './src/services/files/createNativeFileService';
import { createNativeMidiPort } from './src/services/midi/createNativeMidiPort';
import type { Services } from './src/services/Services';

const services: Services = {
  ...createBaseServices(),
  audioEngine: createDeviceAudioEngine(),
  mediaSession: createDeviceMediaSession(),
  billing: createNativeBilling(),
  midiPort: createNativeMidiPort(),
  files: createNativeFileService(),
};

registerRootComponent(() => createElement(App, { services }));
