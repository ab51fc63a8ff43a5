import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Button, EmptyView, Loadable, Page, Section } from '../../components';
import { Columns } from '../../components/Columns';
import { TournamentCard } from '../../components/TournamentCard';
import { useSession } from '../../context/Session.context';
import { useHomeFeedQuery } from '../../hooks/useExploreQuery';
import { CountryButton } from './CountryButton';
import { Highlights } from './Highlights';
import { LiveGames } from './LiveGames';
import { NoticesButton } from './NoticesButton';

const TOURNAMENTS_SHOWN = 4;

function Tournaments({ title, tournaments, when }) {
  if (tournaments.length === 0) return null;
  return (
    <Section title={title} seeAll={{ to: SCREEN.Tournaments, params: { when } }}>
      <Columns gap="m">
        {tournaments.slice(0, TOURNAMENTS_SHOWN).map((tournament) => (
          <TournamentCard key={tournament.id} tournament={tournament} />
        ))}
      </Columns>
    </Section>
  );
}

function Feed({ feed: { live, upcoming, highlights, recent }, navigation }) {
  const { t } = useTranslation();
  const { country, setPreferences } = useSession();
  const create = {
    label: t('home.create'),
    icon: 'plus',
    onPress: () => navigation.navigate(SCREEN.NewTournament),
  };

  if (live.length + upcoming.length + recent.length === 0) {
    return (
      <Box>
        <EmptyView
          icon="flag-variant-outline"
          title={t(country ? 'home.emptyCountry' : 'home.empty')}
          message={t('home.emptyMessage')}
          action={create}
        />
        {country && (
          <Button kind="quiet" onPress={() => setPreferences({ country: null })}>
            {t('home.showEverywhere')}
          </Button>
        )}
      </Box>
    );
  }
  return (
    <>
      <LiveGames games={live} />
      <Tournaments title={t('home.upcomingTournaments')} tournaments={upcoming} when="upcoming" />
      <Highlights highlights={highlights} />
      <Tournaments title={t('home.recent')} tournaments={recent} when="past" />
      <Button kind="secondary" icon={create.icon} onPress={create.onPress}>
        {create.label}
      </Button>
    </>
  );
}

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { country, isSignedIn } = useSession();
  const query = useHomeFeedQuery(country);
  const accessory = (
    <>
      {isSignedIn && <NoticesButton />}
      <CountryButton />
    </>
  );
  return (
    <Page tab title={t('home.title')} accessory={accessory} contentKey={country} onRefresh={query.refetch}>
      <Loadable query={query}>{(feed) => <Feed feed={feed} navigation={navigation} />}</Loadable>
    </Page>
  );
}
