import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loadable, Pills, ShowMore } from '../../components';
import { DescribedTable } from '../../components/DescribedTable';
import { CsvButton } from '../../components/Listing';
import { useTournamentStatsQuery } from '../../hooks/useTournamentQuery';
import { tournamentSources } from '../../services/history.api';
import { NothingYet } from './NothingYet';
import { POINT_STATS, SCORING_STATS } from '@ultimate-tracker/rules/figures';
import { TOURNAMENT_TABLES } from '@ultimate-tracker/rules/tables/tournament';

const TEAMS = 'teams';
const VIEWS = ['points', ...SCORING_STATS, TEAMS, ...POINT_STATS];

function StatsTable({ tournament, division, view, label }) {
  const [name, stat] = view === TEAMS ? ['teamStats'] : ['leaders', view];
  const table = TOURNAMENT_TABLES[name];
  const filters = { divisionId: division?.id, stat };
  const query = useTournamentStatsQuery(tournament.id, table.path.split('/').at(-1), filters);
  return (
    <Loadable query={query}>
      {() =>
        query.items.length === 0 ? (
          <NothingYet tournament={tournament} part="stats" />
        ) : (
          <>
            <DescribedTable
              table={table}
              rows={query.items}
              rankedBy={stat}
              detailOf={(row) => row.teamName}
              withKey
            />
            <ShowMore query={query} />
            <CsvButton
              source={tournamentSources(tournament.id)[name](filters)}
              name={[tournament.name, division?.name, label]}
            />
          </>
        )
      }
    </Loadable>
  );
}

export function StatsTab({ tournament, division }) {
  const { t } = useTranslation();
  const [view, setView] = useState(VIEWS[0]);
  const labelOf = (value) =>
    POINT_STATS.includes(value) ? t(`history.stat.${value}`) : t(`tournament.stats.view.${value}`);
  return (
    <>
      <Pills
        options={VIEWS.map((value) => ({ value, label: labelOf(value) }))}
        value={view}
        onChange={setView}
      />
      <StatsTable tournament={tournament} division={division} view={view} label={labelOf(view)} />
    </>
  );
}
