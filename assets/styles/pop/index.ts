import campfirePop from './campfire-pop.json';
import pianoPop from './piano-pop.json';
import shufflePop from './shuffle-pop.json';
import sixteenthPop from './sixteenth-pop.json';
import sixtiesPop from './sixties-pop.json';
import synthPop from './synth-pop.json';
import tropicalPop from './tropical-pop.json';

export const POP_STYLE_FILES: readonly unknown[] = [
  campfirePop,
  pianoPop,
  sixteenthPop,
  synthPop,
  sixtiesPop,
  shufflePop,
  tropicalPop,
];
