import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useCountries } from '../hooks/useCountries';
import { Flag } from './Flag';
import { OptionSheet } from './OptionSheet';

/** The chosen country, the phone's own and any `featured` come first. With `allowAll`, null stands for every country. */
export function CountrySheet({ allowAll, featured = [], value = null, ...sheet }) {
  const { t } = useTranslation();
  const names = useCountries();
  if (!sheet.visible) return null;

  const likelyCodes = [value, getLocales()[0]?.regionCode, ...featured];
  const likely = names.countries.filter(({ code }) => likelyCodes.includes(code));
  const options = [
    ...(allowAll ? [{ code: null, name: t('common.allCountries') }] : []),
    ...likely,
    ...names.countries.filter((country) => !likely.includes(country)),
  ].map(({ code, name }) => ({ value: code, label: name, left: <Flag country={code} /> }));

  return <OptionSheet title={t('common.country')} options={options} value={value} {...sheet} />;
}
