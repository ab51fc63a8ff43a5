import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, TeamLogo } from '..';

/** `linkOf(team)` gives a row's `to` and `params`. */
export function TeamRows({ division, linkOf, showsConfirmation }) {
  const { t } = useTranslation();
  const detailsOf = ({ id, playerCount, withdrawn, confirmed }) =>
    [
      withdrawn && t('tournament.withdrawn'),
      division.pools.find(({ teamIds }) => teamIds.includes(id))?.name,
      playerCount > 0 && t('tournament.playerCount', { count: playerCount }),
      showsConfirmation && !confirmed && t('tournament.unconfirmed'),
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
          {...linkOf(team)}
        />
      ))}
    </RowGroup>
  );
}
