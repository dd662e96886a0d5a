import boomBap from './boom-bap.json';
import disco from './disco.json';
import house from './house.json';
import loFi from './lo-fi.json';
import reggaeton from './reggaeton.json';
import trap from './trap.json';

export const DANCE_HIP_HOP_STYLE_FILES: readonly unknown[] = [
  disco,
  house,
  boomBap,
  loFi,
  trap,
  reggaeton,
];
