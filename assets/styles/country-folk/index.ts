import bluegrass from './bluegrass.json';
import celticJig from './celtic-jig.json';
import countryTwoStep from './country-two-step.json';
import countryWaltz from './country-waltz.json';
import folkPicking from './folk-picking.json';
import modernCountry from './modern-country.json';
import trainBeat from './train-beat.json';

export const COUNTRY_FOLK_STYLE_FILES: readonly unknown[] = [
  countryTwoStep,
  countryWaltz,
  trainBeat,
  bluegrass,
  modernCountry,
  folkPicking,
  celticJig,
];
