import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CountrySheet, Flag, Icon, Text } from '../../components';
import { useSession } from '../../context/Session.context';
import { useCountries } from '../../hooks/useCountries';
import { useActiveCountriesQuery } from '../../hooks/useExploreQuery';
import { sizes } from '../../theme';

/** The flag that filters what is listed. Countries that have tournaments are offered first. */
export function CountryButton({ compact }) {
  const { t } = useTranslation();
  const { country, setPreferences } = useSession();
  const { nameOf } = useCountries();
  const active = useActiveCountriesQuery();
  const [open, setOpen] = useState(false);
  const name = country ? `${nameOf(country)} (${country})` : t('home.world');

  function choose() {
    active.refetch();
    setOpen(true);
  }

  return (
    <>
      <Card
        flush
        label={`${t('common.country')}: ${name}`}
        onPress={choose}
        flexDirection="row"
        alignItems="center"
        gap="xs"
        height={sizes.target}
        pl="m"
        pr="s"
        mx="xs"
        borderRadius="pill"
      >
        <Flag country={country} />
        {!compact && (
          <Text variant="label" ml="xxs">
            {country ?? t('home.world')}
          </Text>
        )}
        <Icon name="chevron-down" size={18} />
      </Card>
      <CountrySheet
        allowAll
        featured={active.data}
        visible={open}
        value={country}
        onChange={(chosen) => setPreferences({ country: chosen })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
