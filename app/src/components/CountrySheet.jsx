import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useCountries } from '../hooks/useCountries';
import { Flag } from './Flag';
import { OptionSheet } from './OptionSheet';

/** The chosen country and the phone's own come first. With `allowAll`, null stands for every country. */
export function CountrySheet({ allowAll, value = null, ...sheet }) {
  const { t } = useTranslation();
  const names = useCountries();
  if (!sheet.visible) return null;

  const isLikely = ({ code }) => code === value || code === getLocales()[0]?.regionCode;
  const likely = names.countries.filter(isLikely);
  const options = [
    ...(allowAll ? [{ code: null, name: t('common.allCountries') }] : []),
    ...likely,
    ...names.countries.filter((country) => !likely.includes(country)),
  ].map(({ code, name }) => ({ value: code, label: name, left: <Flag country={code} /> }));

  return <OptionSheet title={t('common.country')} options={options} value={value} {...sheet} />;
}
