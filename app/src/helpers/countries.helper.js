import english from 'i18n-iso-countries/langs/en.json';
import spanish from 'i18n-iso-countries/langs/es.json';

// Hermes has no Intl.DisplayNames, so the names are bundled.
const NAMES = { en: english.countries, es: spanish.countries };

// Two countries go by this name.
const AMBIGUOUS = 'Congo';

/** Of a country's names, the shortest that is not an abbreviation: "Russia", not "Russian Federation". */
function everydayName(names) {
  if (typeof names === 'string') return names;
  const spelledOut = names.filter((name) => name !== name.toUpperCase() && name !== AMBIGUOUS);
  return spelledOut.reduce((best, name) => (name.length < best.length ? name : best));
}

export function countryName(code, language) {
  const names = NAMES[language][code];
  return names ? everydayName(names) : (code ?? '');
}

const sorted = {};

export function countriesIn(language) {
  const { compare } = new Intl.Collator(language);
  sorted[language] ??= Object.keys(NAMES[language])
    .map((code) => ({ code, name: countryName(code, language) }))
    .sort((a, b) => compare(a.name, b.name));
  return sorted[language];
}
