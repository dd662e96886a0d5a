import bolero from './bolero.json';
import bossaNova from './bossa-nova.json';
import chaCha from './cha-cha.json';
import salsa from './salsa.json';
import samba from './samba.json';
import tango from './tango.json';

export const LATIN_STYLE_FILES: readonly unknown[] = [
  bossaNova,
  samba,
  salsa,
  chaCha,
  bolero,
  tango,
];
