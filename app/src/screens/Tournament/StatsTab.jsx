import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loadable, Pills, ShowMore, Table } from '../../components';
import { useTournamentStatsQuery } from '../../hooks/useTournamentQuery';
import { NothingYet } from './NothingYet';
import { ColumnKey, figureColumn, NameCell, teamColumn } from './tableColumns';

const TEAMS = 'teams';
const VIEWS = ['points', 'goals', 'assists', 'blocks', TEAMS];

function playerColumns(t, stat) {
  const noteOf = ({ teamName, imported }) =>
    imported ? t('tournament.stats.imported', { teamName }) : teamName;
  const figures = ['goals', 'assists', 'blocks', ...(stat === 'points' ? [stat] : [])];
  return [
    figureColumn(t, 'rank', { width: 24 }),
    {
      key: 'name',
      title: t('tournament.column.player'),
      grow: true,
      render: (row) => <NameCell team={{ ...row, name: row.teamName }} name={row.name} note={noteOf(row)} />,
    },
    ...figures.map((key) =>
      figureColumn(t, key, { width: key === 'points' ? 36 : 28, strong: key === stat }),
    ),
    ...(stat === 'points' ? [] : [figureColumn(t, 'games', { key: 'gamesPlayed', width: 28 })]),
  ];
}

const teamColumns = (t) => [
  teamColumn(t),
  ...['games', 'wins', 'pointsFor', 'assists', 'blocks'].map((key) => figureColumn(t, key)),
];

function StatsTable({ tournament, divisionId, view }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ofTeams = view === TEAMS;
  const query = useTournamentStatsQuery(tournament.id, ofTeams ? 'team-stats' : 'leaders', {
    divisionId,
    stat: ofTeams ? undefined : view,
  });
  const columns = ofTeams ? teamColumns(t) : playerColumns(t, view);
  const open = ({ teamId, playerId }) =>
    ofTeams ? navigation.navigate('Team', { teamId }) : navigation.navigate('Player', { playerId });

  return (
    <Loadable query={query}>
      {() =>
        query.items.length === 0 ? (
          <NothingYet tournament={tournament} part="stats" />
        ) : (
          <>
            <Table columns={columns} rows={query.items} keyOf={(_, index) => index} onRowPress={open} />
            <ShowMore query={query} />
            <ColumnKey columns={columns} />
          </>
        )
      }
    </Loadable>
  );
}

export function StatsTab({ tournament, division }) {
  const { t } = useTranslation();
  const [view, setView] = useState(VIEWS[0]);
  const options = VIEWS.map((value) => ({ value, label: t(`tournament.stats.view.${value}`) }));
  return (
    <>
      <Pills options={options} value={view} onChange={setView} />
      <StatsTable tournament={tournament} divisionId={division?.id} view={view} />
    </>
  );
}
