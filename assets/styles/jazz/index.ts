import bebop from './bebop.json';
import bigBand from './big-band.json';
import coolFive from './cool-five.json';
import jazzBallad from './jazz-ballad.json';
import jazzWaltz from './jazz-waltz.json';
import manoucheSwing from './manouche-swing.json';
import mediumSwing from './medium-swing.json';
import twoBeatSwing from './two-beat-swing.json';

export const JAZZ_STYLE_FILES: readonly unknown[] = [
  mediumSwing,
  twoBeatSwing,
  bebop,
  jazzBallad,
  jazzWaltz,
  coolFive,
  manoucheSwing,
  bigBand,
];
