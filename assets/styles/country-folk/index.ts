import countryWaltz from './country-waltz.json';

export const COUNTRY_FOLK_STYLE_FILES: readonly unknown[] = [countryWaltz];
