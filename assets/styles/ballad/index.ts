import dooWop from './doo-wop.json';
import fingerpickedBallad from './fingerpicked-ballad.json';
import pianoBallad from './piano-ballad.json';
import powerBallad from './power-ballad.json';
import sixEightBallad from './six-eight-ballad.json';
import slowWaltz from './slow-waltz.json';

export const BALLAD_STYLE_FILES: readonly unknown[] = [
  pianoBallad,
  sixEightBallad,
  powerBallad,
  fingerpickedBallad,
  dooWop,
  slowWaltz,
];
