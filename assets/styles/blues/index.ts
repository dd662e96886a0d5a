import bluesShuffle from './blues-shuffle.json';
import boogieWoogie from './boogie-woogie.json';
import rumbaBlues from './rumba-blues.json';
import slowBlues from './slow-blues.json';
import texasShuffle from './texas-shuffle.json';

export const BLUES_STYLE_FILES: readonly unknown[] = [
  bluesShuffle,
  slowBlues,
  boogieWoogie,
  texasShuffle,
  rumbaBlues,
];
