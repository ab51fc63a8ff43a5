import countries from 'i18n-iso-countries';
import { LANGUAGES } from './names.js';

/** The two-letter code of a country given by name or by its ISO code. */
export function countryCodeOf(text) {
  if (/^[a-z]{2,3}$/i.test(text) && countries.isValid(text)) return countries.toAlpha2(text.toUpperCase());
  return LANGUAGES.map((language) => countries.getSimpleAlpha2Code(text, language)).find(Boolean);
}
