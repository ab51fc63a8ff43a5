import { gender } from '@ultimate-tracker/rules/fields';
import { accountChange } from '@ultimate-tracker/rules/records';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Text } from './primitives';
import { ChoiceField, CountryField, FormPage, TextField, useSchemaForm } from './form';
import { useSession } from '../context/Session.context';
import { saveDetails } from '../services/account.api';

const details = accountChange.omit({ locale: true }).required();

export function DetailsForm({ intro, onSaved, ...page }) {
  const { t } = useTranslation();
  const session = useSession();
  const { user } = session;
  const form = useSchemaForm({
    schema: details,
    defaultValues: {
      displayName: user.displayName ?? '',
      gender: user.gender,
      country: user.country ?? session.country ?? getLocales()[0]?.regionCode,
    },
    save: (values) => saveDetails(user, values),
    onSaved(saved) {
      onSaved();
      session.setUser(saved);
    },
  });
  const genders = gender.options.map((value) => ({ value, label: t(`enums.gender.${value}`) }));
  return (
    <FormPage form={form} {...page}>
      {intro ? <Text color="muted">{intro}</Text> : null}
      <TextField
        form={form}
        name="displayName"
        label={t('signIn.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField
        form={form}
        name="gender"
        label={t('common.gender')}
        hint={t('signIn.genderHint')}
        options={genders}
      />
      <CountryField form={form} name="country" label={t('common.country')} />
    </FormPage>
  );
}
