import { BALLAD_STYLE_FILES } from './ballad';
import { BLUES_STYLE_FILES } from './blues';
import { COUNTRY_FOLK_STYLE_FILES } from './country-folk';
import { DANCE_HIP_HOP_STYLE_FILES } from './dance-hip-hop';
import { JAZZ_STYLE_FILES } from './jazz';
import { LATIN_STYLE_FILES } from './latin';
import { POP_STYLE_FILES } from './pop';
import { REGGAE_WORLD_STYLE_FILES } from './reggae-world';
import { ROCK_STYLE_FILES } from './rock';
import { SOUL_FUNK_STYLE_FILES } from './soul-funk';

/** The built-in style files in catalogue order, in the notation of docs/styles.md. */
export const STYLE_FILES: readonly unknown[] = [
  ...POP_STYLE_FILES,
  ...ROCK_STYLE_FILES,
  ...BALLAD_STYLE_FILES,
  ...JAZZ_STYLE_FILES,
  ...BLUES_STYLE_FILES,
  ...SOUL_FUNK_STYLE_FILES,
  ...COUNTRY_FOLK_STYLE_FILES,
  ...LATIN_STYLE_FILES,
  ...REGGAE_WORLD_STYLE_FILES,
  ...DANCE_HIP_HOP_STYLE_FILES,
];
