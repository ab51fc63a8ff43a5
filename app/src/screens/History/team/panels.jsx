import { useTranslation } from 'react-i18next';
import { LeadersByStat } from '../parts/Leaderboard';
import { CsvButton, Footnote, Listing } from '../parts/Listing';
import { Finishes, GamesByTournament, OpponentsTable, SeasonsTable } from './tables';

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
      <SeasonsTable seasons={[...record.seasons].reverse()} />
      <Footnote>{t('history.team.seasonsNote')}</Footnote>
      <CsvButton source={sources.seasons()} name={[record.name, t('history.tabs.seasons')]} />
    </>
  );
}

export function OpponentsPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.opponents()}
      csvName={[record.name, t('history.tabs.opponents')]}
      empty={{ icon: 'sword-cross', title: t('history.team.noGames') }}
    >
      {(rows) => <OpponentsTable teamId={record.id} rows={rows} />}
    </Listing>
  );
}

export function GamesPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.games()}
      csvName={[record.name, t('history.tabs.games')]}
      empty={{ icon: 'scoreboard-outline', title: t('history.team.noGames') }}
    >
      {(games) => <GamesByTournament games={games} />}
    </Listing>
  );
}

export const LeadersPanel = ({ record, sources }) => (
  <LeadersByStat sourceFor={(stat) => sources.leaders({ stat })} csvName={[record.name]} />
);
