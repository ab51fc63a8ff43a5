import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopTabs } from '../../../components';
import { enumOptions } from '../../../helpers/manageForms.helper';
import { useLiveTournament } from '../../../hooks/useLiveTournament';
import { tournamentRead } from '../../../hooks/useTournamentQuery';
import { ForOrganizer } from '../ForOrganizer';
import { DashboardTab } from './DashboardTab';
import { SetupTab } from './SetupTab';
import { WrapUpTab } from './WrapUpTab';

const ADMIN_TABS = { setup: SetupTab, games: DashboardTab, results: WrapUpTab };

function AdminTabs({ tournament, dashboard, tab, onOffset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reload } = useLiveTournament(tournament.id);
  const [openingTab] = useState(dashboard.games.length > 0 ? 'games' : 'setup');
  const current = Object.hasOwn(ADMIN_TABS, tab) ? tab : openingTab;
  const Content = ADMIN_TABS[current];
  const isDashboard = current === 'games';
  const publicPage = {
    icon: 'eye-outline',
    label: t('manage.viewPublic'),
    onPress: () => navigation.navigate(SCREEN.Tournament, { tournamentId: tournament.id }, { pop: true }),
  };

  return (
    <Page
      title={t('tournament.admin')}
      subtitle={tournament.name}
      actions={[publicPage]}
      scroll={!isDashboard}
      contentKey={current}
      onRefresh={reload}
      top={
        <TopTabs
          options={enumOptions(Object.keys(ADMIN_TABS), (value) => t(`manage.tabs.${value}`))}
          value={current}
          onChange={(next) => navigation.setParams({ tab: next })}
        />
      }
    >
      <Content tournament={tournament} dashboard={dashboard} onRefresh={reload} onOffset={onOffset} />
    </Page>
  );
}

export default function ManageTournamentScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId, tab } = route.params;
  const [offset, setOffset] = useState(null);
  const query = useQuery({
    ...tournamentRead(tournamentId, 'dashboard', ...(offset === null ? [] : [offset])),
    placeholderData: keepPreviousData,
  });
  return (
    <ForOrganizer title={t('tournament.admin')} queries={[query]}>
      {(tournament, dashboard) => (
        <AdminTabs tournament={tournament} dashboard={dashboard} tab={tab} onOffset={setOffset} />
      )}
    </ForOrganizer>
  );
}
