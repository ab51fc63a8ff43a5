import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components';
import { DescribedTable, TableOrList } from '../../../components/DescribedTable';
import { Listing } from '../../../components/Listing';
import { TeamRow, useDivisionName } from '../../../components/recordLinks';
import { dotted, yearSpan } from '../../../helpers/figures.helper';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { MedalCounts, MedalShelf } from '../parts/badges';
import { StatPills } from '../parts/filters';
import { FinishRow } from '../parts/FinishRow';
import { PLAYER_FIGURES } from '@ultimate-tracker/rules/figures';
import { ORGANIZATION_TABLES as TABLES } from '@ultimate-tracker/rules/tables/organization';

export function ClubTeams({ teams }) {
  const { t } = useTranslation();
  const divisionName = useDivisionName();
  return (
    <TableOrList table={TABLES.teams} rows={teams}>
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
    </TableOrList>
  );
}

export const Trophies = ({ rows }) => (
  <TableOrList table={TABLES.trophies} rows={rows}>
    <RowGroup>
      {rows.map((finish) => (
        <FinishRow key={finish.entryId} finish={finish} />
      ))}
    </RowGroup>
  </TableOrList>
);

export const ClubPlayers = (props) => (
  <DescribedTable table={TABLES.players} detailOf={yearSpan} {...props} />
);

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

const ORDERS = ['tournaments', ...PLAYER_FIGURES];

export function ClubPlayersPanel({ record, sources }) {
  const { t } = useTranslation();
  const [order, setOrder] = useLinkedChoice('stat', ORDERS);
  return (
    <>
      <StatPills stats={ORDERS} value={order} onChange={setOrder} />
      <Listing
        source={sources.players({ stat: PLAYER_FIGURES.find((stat) => stat === order) })}
        csvName={[record.name, t('history.tabs.players')]}
        empty={{
          icon: 'account-outline',
          title: t('history.browse.noPlayers'),
          message: t('history.browse.noPlayersMessage'),
        }}
      >
        {(rows) => <ClubPlayers rows={rows} rankedBy={order} withKey />}
      </Listing>
    </>
  );
}
