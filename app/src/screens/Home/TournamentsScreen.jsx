import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, EmptyView, Page, PagedList, TopTabs } from '../../components';
import { TournamentCard } from '../../components/TournamentCard';
import { useSession } from '../../context/Session.context';
import { useTournamentListQuery } from '../../hooks/useExploreQuery';
import { CountryButton } from './CountryButton';

export default function TournamentsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { country } = useSession();
  const when = route.params?.when === 'past' ? 'past' : 'upcoming';
  const query = useTournamentListQuery(country, when);
  const create = {
    icon: 'plus',
    label: t('home.create'),
    onPress: () => navigation.navigate(SCREEN.NewTournament),
  };
  const periods = [
    { value: 'upcoming', label: t('home.upcoming') },
    { value: 'past', label: t('home.past') },
  ];
  const filters = (
    <Box flexDirection="row" gap="s">
      <Box flex={1}>
        <TopTabs
          options={periods}
          value={when}
          onChange={(chosen) => navigation.setParams({ when: chosen })}
        />
      </Box>
      <CountryButton compact />
    </Box>
  );
  return (
    <Page title={t('home.tournaments')} actions={[create]} top={filters} scroll={false}>
      <PagedList
        key={`${country}-${when}`}
        query={query}
        renderItem={(tournament) => <TournamentCard tournament={tournament} />}
        empty={
          <EmptyView
            icon="calendar-blank-outline"
            title={t(when === 'past' ? 'home.nonePast' : 'home.noneUpcoming')}
            action={create}
          />
        }
      />
    </Page>
  );
}
