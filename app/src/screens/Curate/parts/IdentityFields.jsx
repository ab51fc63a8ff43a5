import { useTranslation } from 'react-i18next';
import { CountryField, LogoField, TextField } from '../../../components/form';

/** What an organization and a team both have. */
export function IdentityFields({ form, nameHint }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField form={form} name="name" label={t('common.name')} hint={nameHint} autoCapitalize="words" />
      <CountryField form={form} name="country" label={t('common.country')} />
      <LogoField form={form} name="logoUrl" label={t('curate.logo')} />
    </>
  );
}
