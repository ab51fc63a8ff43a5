import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, TeamLogo } from '../../components';
import { NothingYet } from './NothingYet';

export function TeamRows({ division, onPress }) {
  const { t } = useTranslation();
  const detailsOf = ({ id, playerCount }) =>
    [
      division.pools.find(({ teamIds }) => teamIds.includes(id))?.name,
      playerCount > 0 && t('tournament.playerCount', { count: playerCount }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <RowGroup>
      {division.teams.map((team) => (
        <ListRow
          key={team.id}
          title={team.name}
          subtitle={detailsOf(team)}
          left={<TeamLogo team={team} size={36} />}
          onPress={() => onPress(team)}
        />
      ))}
    </RowGroup>
  );
}

export function TeamsTab({ tournament, division }) {
  const navigation = useNavigation();
  if (!division?.teams.length) {
    return <NothingYet tournament={tournament} part="teams" />;
  }
  return (
    <TeamRows
      division={division}
      onPress={({ id }) => navigation.navigate('TeamTournament', { teamId: id, tournamentId: tournament.id })}
    />
  );
}
