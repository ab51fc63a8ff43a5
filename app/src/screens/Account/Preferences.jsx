import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountrySheet, ListRow, OptionSheet, RowGroup, Section } from '../../components';
import { LANGUAGES } from '../../config/i18n';
import { useSession } from '../../context/Session.context';
import { useCountries } from '../../hooks/useCountries';
import { useSave } from '../../hooks/useSave';
import { updateMe } from '../../services/session.api';

/** Each choice applies on this device at once, and is kept with the account when there is one. */
export function Preferences() {
  const { t } = useTranslation();
  const session = useSession();
  const { nameOf } = useCountries();
  const [open, setOpen] = useState(null);
  const save = useSave(updateMe, { invalidates: [], onSuccess: session.setUser });
  const close = () => setOpen(null);

  const country = session.isSignedIn ? session.user.country : session.country;
  const languages = [
    { value: null, label: t('account.phoneLanguage') },
    ...LANGUAGES.map((lng) => ({ value: lng, label: t('account.ownLanguageName', { lng }) })),
  ];

  function choose(preferences, accountChanges) {
    session.setPreferences(preferences);
    if (session.isSignedIn) save.mutate(accountChanges);
  }

  return (
    <Section title={t('account.preferences')}>
      <RowGroup>
        <ListRow
          icon="translate"
          title={t('account.language')}
          value={languages.find(({ value }) => value === session.language)?.label}
          onPress={() => setOpen('language')}
        />
        <ListRow
          icon="flag-variant-outline"
          title={t('common.country')}
          value={country ? nameOf(country) : t('form.choose')}
          onPress={() => setOpen('country')}
        />
      </RowGroup>
      <OptionSheet
        visible={open === 'language'}
        title={t('account.language')}
        options={languages}
        value={session.language}
        onChange={(language) => choose({ language }, { locale: language })}
        onClose={close}
      />
      <CountrySheet
        visible={open === 'country'}
        allowAll={!session.isSignedIn}
        value={country}
        onChange={(chosen) => choose({ country: chosen }, { country: chosen })}
        onClose={close}
      />
    </Section>
  );
}
