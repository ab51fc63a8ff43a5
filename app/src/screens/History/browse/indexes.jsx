import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { Monogram } from '../../../components/Monogram';
import { LinkedNameIndex } from '../../../components/NameIndex';
import { TeamRow, useDivisionName } from '../../../components/recordLinks';
import { dotted } from '../../../helpers/figures.helper';
import { useCountries } from '../../../hooks/useCountries';
import { directory } from '../../../services/history.api';

export function TeamIndex({ country, organizationId }) {
  const { t } = useTranslation();
  const { nameOf } = useCountries();
  const divisionName = useDivisionName();
  return (
    <LinkedNameIndex
      sourceFor={(filters) => directory.teams({ ...filters, country, organizationId })}
      empty={{
        icon: 'shield-outline',
        title: t('history.browse.noTeams'),
        message: t('history.browse.noTeamsMessage'),
      }}
      renderRow={(team) => (
        <TeamRow
          key={team.teamId}
          team={team}
          subtitle={dotted(divisionName(team.division), nameOf(team.country))}
        />
      )}
    />
  );
}

export function PlayerIndex({ organizationId }) {
  const { t } = useTranslation();
  return (
    <LinkedNameIndex
      sourceFor={(filters) => directory.players({ ...filters, organizationId })}
      empty={{
        icon: 'account-outline',
        title: t('history.browse.noPlayers'),
        message: t('history.browse.noPlayersMessage'),
      }}
      renderRow={({ playerId, name, teamName, season }) => (
        <ListRow
          key={playerId}
          to={SCREEN.Player}
          params={{ playerId }}
          left={<Monogram name={name} />}
          title={name}
          subtitle={dotted(teamName, season)}
        />
      )}
    />
  );
}
