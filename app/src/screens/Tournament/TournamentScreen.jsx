import { useTranslation } from 'react-i18next';
import { Page, TopTabs } from '../../components';
import { isOver } from '../../helpers/timetable.helper';
import { useEmbedAction } from '../../hooks/useEmbedAction';
import { useLiveTournament } from '../../hooks/useLiveTournament';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { BracketTab } from './BracketTab';
import { DivisionPills, useChosenDivision } from '../../components/tournament/DivisionPills';
import { PageOnceLoaded } from '../../components/tournament/PageOnceLoaded';
import { PoolsTab } from './PoolsTab';
import { ResultsTab } from './ResultsTab';
import { ScheduleTab } from './ScheduleTab';
import { SpiritTab } from './SpiritTab';
import { StatsTab } from './StatsTab';
import { TeamsTab } from './TeamsTab';
import { TournamentSummary } from './TournamentSummary';

const TOURNAMENT_TABS = {
  schedule: { Content: ScheduleTab, spansDivisions: true, scrollsItself: true },
  pools: { Content: PoolsTab },
  bracket: { Content: BracketTab },
  stats: { Content: StatsTab, spansDivisions: true },
  spirit: { Content: SpiritTab },
  teams: { Content: TeamsTab },
  results: { Content: ResultsTab },
};

/** Once a tournament is over, its podium is what people come for. */
function tabNamesOf(tournament) {
  const names = Object.keys(TOURNAMENT_TABS);
  return isOver(tournament) ? [...new Set(['results', ...names])] : names;
}

function TournamentTabs({ tournament, tab, onTabChange }) {
  const { t } = useTranslation();
  const { reload } = useLiveTournament(tournament.id);
  const embed = useEmbedAction({ tournamentId: tournament.id });
  const names = tabNamesOf(tournament);
  const current = names.includes(tab) ? tab : names[0];
  const { Content, spansDivisions, scrollsItself } = TOURNAMENT_TABS[current];
  const choice = useChosenDivision(tournament, { allowAll: spansDivisions });
  const filter = <DivisionPills {...choice} />;

  return (
    <Page
      title={tournament.name}
      shareable
      actions={[embed]}
      contentKey={current}
      scroll={!scrollsItself}
      onRefresh={scrollsItself ? undefined : reload}
      top={
        <>
          <TournamentSummary tournament={tournament} />
          <TopTabs
            options={names.map((value) => ({ value, label: t(`tournament.tabs.${value}`) }))}
            value={current}
            onChange={onTabChange}
          />
        </>
      }
    >
      {!scrollsItself && filter}
      <Content tournament={tournament} division={choice.division} filter={filter} onRefresh={reload} />
    </Page>
  );
}

export default function TournamentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { tournamentId, tab } = route.params;
  const query = useTournamentQuery(tournamentId, 'detail');
  return (
    <PageOnceLoaded title={t('tournament.title')} queries={[query]}>
      {(tournament) => (
        <TournamentTabs
          tournament={tournament}
          tab={tab}
          onTabChange={(next) => navigation.setParams({ tab: next })}
        />
      )}
    </PageOnceLoaded>
  );
}
