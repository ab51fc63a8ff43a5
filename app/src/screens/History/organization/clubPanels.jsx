import { useTranslation } from 'react-i18next';
import { RowGroup, Table } from '../../../components';
import { dotted, PLAYER_STATS, yearSpan } from '../../../helpers/figures.helper';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { MedalCounts, MedalShelf } from '../parts/badges';
import { useColumns } from '../parts/columns';
import { StatPills } from '../parts/filters';
import { FinishRow } from '../parts/FinishRow';
import { ImportedNote, marked } from '../parts/Leaderboard';
import { NameCell, TeamRow, useDivisionName } from '../parts/links';
import { Listing } from '../parts/Listing';

export function ClubTeams({ teams }) {
  const { t } = useTranslation();
  const divisionName = useDivisionName();
  return (
    <RowGroup>
      {teams.map((team) => (
        <TeamRow
          key={team.teamId}
          team={team}
          subtitle={dotted(
            divisionName(team.division),
            t('history.count.tournaments', { count: team.tournaments }),
          )}
          right={<MedalCounts medals={team} />}
        />
      ))}
    </RowGroup>
  );
}

export const Trophies = ({ rows }) => (
  <RowGroup>
    {rows.map((finish) => (
      <FinishRow key={finish.entryId} finish={finish} />
    ))}
  </RowGroup>
);

export function ClubPlayers({ rows }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const player = columns.name(t('history.player.label'), (row) => (
    <NameCell
      to="Player"
      params={{ playerId: row.playerId }}
      name={marked(row.name, row)}
      detail={yearSpan(row)}
    />
  ));
  return (
    <>
      <Table
        label={t('history.tabs.players')}
        rows={rows}
        keyOf={(row) => row.playerId}
        columns={[player, ...columns.stats]}
      />
      <ImportedNote rows={rows} />
    </>
  );
}

export function ClubTeamsPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.teams()}
      csvName={[record.name, t('history.tabs.teams')]}
      empty={{ icon: 'shield-outline', title: t('history.browse.noTeams') }}
    >
      {(teams) => <ClubTeams teams={teams} />}
    </Listing>
  );
}

export function TrophiesPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.trophies()}
      csvName={[record.name, t('history.tabs.trophies')]}
      empty={{
        icon: 'trophy-outline',
        title: t('history.club.noTrophies'),
        message: t('history.club.noTrophiesMessage'),
      }}
    >
      {(rows, { medals }) => (
        <>
          <MedalShelf medals={medals} />
          <Trophies rows={rows} />
        </>
      )}
    </Listing>
  );
}

const ORDERS = ['tournaments', ...PLAYER_STATS];

export function ClubPlayersPanel({ record, sources }) {
  const { t } = useTranslation();
  const [order, setOrder] = useLinkedChoice('stat', ORDERS);
  return (
    <>
      <StatPills stats={ORDERS} value={order} onChange={setOrder} />
      <Listing
        source={sources.players({ stat: PLAYER_STATS.find((stat) => stat === order) })}
        csvName={[record.name, t('history.tabs.players')]}
        empty={{
          icon: 'account-outline',
          title: t('history.browse.noPlayers'),
          message: t('history.browse.noPlayersMessage'),
        }}
        note={t('history.statsKey')}
      >
        {(rows) => <ClubPlayers rows={rows} />}
      </Listing>
    </>
  );
}
