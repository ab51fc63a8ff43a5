import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countriesIn, countryName } from '../helpers/countries.helper';

export function useCountries() {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      nameOf: (code) => countryName(code, language),
      get countries() {
        return countriesIn(language);
      },
    }),
    [language],
  );
}
