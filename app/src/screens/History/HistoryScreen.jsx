import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountrySheet, Flag } from '../../components';
import { useCountries } from '../../hooks/useCountries';
import { useLinkedChoice } from '../../hooks/useLinkedChoice';
import { PlayerIndex, TeamIndex } from './browse/indexes';
import { OrganizationsPanel } from './browse/OrganizationsPanel';
import { SeasonsPanel } from './browse/SeasonsPanel';
import { MenuChip } from './parts/filters';
import { HistoryPage, useTabs } from './parts/RecordPage';

const PANELS = {
  organizations: OrganizationsPanel,
  seasons: SeasonsPanel,
  teams: TeamIndex,
  players: PlayerIndex,
};

function CountryMenu({ value, onChange }) {
  const { t } = useTranslation();
  const { nameOf } = useCountries();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuChip
        label={t('common.country')}
        text={value ? nameOf(value) : t('common.allCountries')}
        left={<Flag country={value} size={20} />}
        onPress={() => setOpen(true)}
      />
      <CountrySheet
        allowAll
        visible={open}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export default function HistoryScreen() {
  const { t } = useTranslation();
  const { tab, bar } = useTabs(Object.keys(PANELS));
  const [country, setCountry] = useLinkedChoice('country');
  const Panel = PANELS[tab];
  // People have no country on record.
  const countryMenu = tab !== 'players' && <CountryMenu value={country} onChange={setCountry} />;
  return (
    <HistoryPage tab title={t('tabs.history')} top={bar} contentKey={tab} accessory={countryMenu}>
      <Panel country={country} />
    </HistoryPage>
  );
}
