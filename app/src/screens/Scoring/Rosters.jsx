import { useTranslation } from 'react-i18next';
import { Box, Text } from '../../components';
import { teamsOf } from '../../helpers/sides.helper';
import { keyStyles } from '../../styles/console.styles';
import { Key } from './Key';

export function Rosters({ game, onReload }) {
  const { t } = useTranslation();
  return (
    <Box gap="m">
      <Box flexDirection="row" gap="l">
        {teamsOf(game).map(({ id, name, roster }) => (
          <Box key={id} flex={1} gap="xs">
            <Text variant="subheading">{name}</Text>
            {roster.length === 0 && <Text color="muted">{t('scoring.pregame.noRoster')}</Text>}
            {roster.map((player) => (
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
      <Key icon="refresh" label={t('scoring.checkAgain')} onPress={onReload} />
    </Box>
  );
}
