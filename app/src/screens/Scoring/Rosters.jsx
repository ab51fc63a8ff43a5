import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Text } from '../../components';
import { AddPlayerForm } from '../../components/scoresheet/AddPlayer';
import { teamsOf } from '../../helpers/sides.helper';
import { keyStyles } from '../../styles/console.styles';
import { Key } from '../../components/scoresheet/Key';

export function Rosters({ game, actions }) {
  const { t } = useTranslation();
  const [addingTo, setAddingTo] = useState(null);
  if (addingTo) {
    function add(details) {
      actions.addPlayer(addingTo.id, details);
      setAddingTo(null);
    }
    return <AddPlayerForm game={game} team={addingTo} onAdd={add} />;
  }
  return (
    <Box gap="m">
      <Box flexDirection="row" gap="l">
        {teamsOf(game).map((team) => (
          <Box key={team.id} flex={1} gap="xs">
            <Text variant="subheading">{team.name}</Text>
            <Key
              label={t('scoring.add.open')}
              detail={team.name}
              size="small"
              onPress={() => setAddingTo(team)}
            />
            {team.roster.length === 0 && <Text color="muted">{t('scoring.pregame.noRoster')}</Text>}
            {team.roster.map((player) => (
              <Box key={player.playerId} flexDirection="row" gap="s">
                <Text variant="figure" color="muted" textAlign="right" style={keyStyles.rosterShirt}>
                  {player.number ?? '–'}
                </Text>
                <Box flex={1}>
                  <Text>{player.name}</Text>
                </Box>
              </Box>
            ))}
          </Box>
        ))}
      </Box>
      <Text color="muted">{t('scoring.pregame.missingPlayer')}</Text>
      <Key icon="refresh" label={t('scoring.checkAgain')} onPress={actions.reload} />
    </Box>
  );
}
