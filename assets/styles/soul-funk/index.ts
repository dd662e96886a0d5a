import classicFunk from './classic-funk.json';
import detroitSoul from './detroit-soul.json';
import gospel from './gospel.json';
import neoSoul from './neo-soul.json';
import slapFunk from './slap-funk.json';
import slowJam from './slow-jam.json';
import southernSoul from './southern-soul.json';

export const SOUL_FUNK_STYLE_FILES: readonly unknown[] = [
  classicFunk,
  detroitSoul,
  southernSoul,
  neoSoul,
  slowJam,
  gospel,
  slapFunk,
];
