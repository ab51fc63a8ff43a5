import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components';
import { dotted } from '../../../helpers/figures.helper';
import { useCountries } from '../../../hooks/useCountries';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { directory } from '../../../services/history.api';
import { Monogram } from '../parts/badges';
import { LetterPills } from '../parts/filters';
import { LinkRow, TeamRow, useDivisionName } from '../parts/links';
import { Listing } from '../parts/Listing';

/** An A–Z list. `sourceFor({letter})` reads it, and `empty` is what shows when it has nothing at all. */
export function LetterIndex({ sourceFor, empty, renderRow, letterChoice }) {
  const { t } = useTranslation();
  const linkedChoice = useLinkedChoice('letter');
  const [letter, setLetter] = letterChoice ?? linkedChoice;
  const nothingUnderLetter = {
    icon: 'alphabetical-variant',
    title: t('history.browse.noneUnderLetter'),
    action: { label: t('history.browse.showAll'), onPress: () => setLetter(undefined) },
  };
  return (
    <>
      <LetterPills value={letter} onChange={setLetter} />
      <Listing source={sourceFor({ letter })} empty={letter ? nothingUnderLetter : empty}>
        {(rows) => <RowGroup>{rows.map(renderRow)}</RowGroup>}
      </Listing>
    </>
  );
}

export function TeamIndex({ country, organizationId }) {
  const { t } = useTranslation();
  const { nameOf } = useCountries();
  const divisionName = useDivisionName();
  return (
    <LetterIndex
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
    <LetterIndex
      sourceFor={(filters) => directory.players({ ...filters, organizationId })}
      empty={{
        icon: 'account-outline',
        title: t('history.browse.noPlayers'),
        message: t('history.browse.noPlayersMessage'),
      }}
      renderRow={({ playerId, name, teamName, season }) => (
        <LinkRow
          key={playerId}
          to="Player"
          params={{ playerId }}
          left={<Monogram name={name} />}
          title={name}
          subtitle={dotted(teamName, season)}
        />
      )}
    />
  );
}
