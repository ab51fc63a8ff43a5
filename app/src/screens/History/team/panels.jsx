import { useTranslation } from 'react-i18next';
import { DescribedTable } from '../../../components/DescribedTable';
import { Footnote } from '../../../components/Footnote';
import { CsvButton, Listing } from '../../../components/Listing';
import { LeadersByStat } from '../parts/Leaderboard';
import { useGameFilters, useYears } from '../parts/narrowing';
import { Finishes, GamesByTournament, OpponentsTable } from './tables';
import { TEAM_TABLES } from '@ultimate-tracker/rules/tables/team';

export function ResultsPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.tournaments()}
      csvName={[record.name, t('history.tabs.results')]}
      empty={{ icon: 'calendar-blank-outline', title: t('history.noTournaments') }}
    >
      {(rows) => <Finishes team={record} rows={rows} />}
    </Listing>
  );
}

export function SeasonsPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <>
      <DescribedTable table={TEAM_TABLES.seasons} rows={record.seasons} withKey />
      <Footnote>{t('history.team.seasonsNote')}</Footnote>
      <CsvButton source={sources.seasons()} name={[record.name, t('history.tabs.seasons')]} />
    </>
  );
}

const overGames = (list, icon, render) =>
  function GamesPanel({ record, sources }) {
    const { t } = useTranslation();
    const { filters, names, menus } = useGameFilters(record.span);
    return (
      <>
        {menus}
        <Listing
          source={sources[list](filters)}
          csvName={[record.name, t(`history.tabs.${list}`), ...names]}
          empty={{ icon, title: t('history.team.noGames') }}
        >
          {render}
        </Listing>
      </>
    );
  };

export const OpponentsPanel = overGames('opponents', 'sword-cross', (rows) => <OpponentsTable rows={rows} />);
export const GamesPanel = overGames('games', 'scoreboard-outline', (games) => (
  <GamesByTournament games={games} />
));

export function LeadersPanel({ record, sources }) {
  const { filters, names, menus } = useYears(record.span);
  return (
    <LeadersByStat
      sourceFor={(stat) => sources.leaders({ ...filters, stat })}
      csvName={[record.name, ...names]}
    >
      {menus}
    </LeadersByStat>
  );
}
