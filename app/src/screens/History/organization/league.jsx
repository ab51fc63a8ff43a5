import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { GameCard, Section } from '../../../components';
import { Columns } from '../../../components/Columns';
import { DescribedTable, TableOrList } from '../../../components/DescribedTable';
import { Excerpt, Listing } from '../../../components/Listing';
import { dotted, editionName } from '../../../helpers/figures.helper';
import { useSourceRows } from '../../../hooks/useSourceQuery';
import { FollowTournament } from '../parts/LiveRefresh';
import { ORGANIZATION_TABLES as TABLES } from '@ultimate-tracker/rules/tables/organization';

const GAMES_AT_FIRST = 4;
const POOLS_AT_FIRST = 2;

function PoolTables({ pools }) {
  const { t } = useTranslation();
  const nameOf = (pool) =>
    dotted(editionName(pool), pools.length > 1 && dotted(pool.divisionName, pool.name));
  return pools.map((pool) => (
    <Section
      key={pool.id}
      title={nameOf(pool)}
      action={{
        label: t('history.league.open'),
        to: SCREEN.Tournament,
        params: { tournamentId: pool.tournamentId },
      }}
    >
      <DescribedTable table={TABLES.standings} rows={[pool]} label={nameOf(pool)} />
    </Section>
  ));
}

const GameCards = ({ games }) =>
  games.map((game) => (
    <GameCard key={game.id} game={game} showDate caption={game.label ?? game.divisionName} />
  ));

/** Keeps the league's tables and games up to date while it is being played. */
function FollowLeague({ sources, fixed }) {
  const { items: pools } = useSourceRows(sources.standings(fixed));
  return [...new Set(pools.map(({ tournamentId }) => tournamentId))].map((id) => (
    <FollowTournament key={id} tournamentId={id} path={sources.page.path} />
  ));
}

/** What a league's page opens with: how things stand, who plays next, and the last results. */
export function LeagueNow({ sources, openTab }) {
  const { t } = useTranslation();
  const { items: pools } = useSourceRows(sources.standings());
  return (
    <>
      <FollowLeague sources={sources} />
      <PoolTables pools={pools.slice(0, POOLS_AT_FIRST)} />
      <Columns>
        {['fixtures', 'results'].map((list) => (
          <Excerpt
            key={list}
            source={sources[list]()}
            count={GAMES_AT_FIRST}
            title={t(TABLES[list].title)}
            onSeeAll={openTab(list)}
          >
            {(games) => <GameCards games={games} />}
          </Excerpt>
        ))}
      </Columns>
    </>
  );
}

const panelOf = (list, icon, render) =>
  function LeaguePanel({ record, sources, fixed }) {
    const { t } = useTranslation();
    return (
      <>
        <FollowLeague sources={sources} fixed={fixed} />
        <Listing
          source={sources[list](fixed)}
          csvName={[record.name, fixed?.season, t(TABLES[list].title)]}
          empty={{
            icon,
            title: t(`history.league.empty.${list}`),
            message: t('history.league.emptyMessage'),
          }}
        >
          {render}
        </Listing>
      </>
    );
  };

const gamesPanelOf = (list, icon) =>
  panelOf(list, icon, (games) => (
    <TableOrList table={TABLES[list]} rows={games} withKey={false}>
      <GameCards games={games} />
    </TableOrList>
  ));

export const LEAGUE_PANELS = {
  standings: panelOf('standings', 'table', (pools) => <PoolTables pools={pools} />),
  fixtures: gamesPanelOf('fixtures', 'calendar-blank-outline'),
  results: gamesPanelOf('results', 'scoreboard-outline'),
};
