import afroTwelveEight from './afro-twelve-eight.json';
import afrobeat from './afrobeat.json';
import calypso from './calypso.json';
import oneDropReggae from './one-drop-reggae.json';
import ska from './ska.json';

export const REGGAE_WORLD_STYLE_FILES: readonly unknown[] = [
  oneDropReggae,
  ska,
  calypso,
  afrobeat,
  afroTwelveEight,
];
