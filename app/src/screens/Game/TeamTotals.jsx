import { useTranslation } from 'react-i18next';
import { Box, Card, TeamLogo, Text } from '../../components';
import { teamTotals } from '../../helpers/pointLog.helper';

function Bar({ value, other, ...row }) {
  return (
    <Box flex={1} height={6} borderRadius="pill" bg="sunken" overflow="hidden" {...row}>
      <Box
        width={`${(100 * value) / (value + other || 1)}%`}
        borderRadius="pill"
        bg={value > other ? 'accent' : 'outline'}
      />
    </Box>
  );
}

/** The two teams side by side, as they are in the score above. */
export function TeamTotals({ game, state }) {
  const { t } = useTranslation();
  const [a, b] = [game.teamAId, game.teamBId].map((teamId) => teamTotals(state, teamId));
  const spread = { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' };
  return (
    <Card gap="m">
      <Box {...spread}>
        <TeamLogo team={game.teamA} size={24} />
        <Text variant="overline">{t('game.totals.title')}</Text>
        <TeamLogo team={game.teamB} size={24} />
      </Box>
      {Object.keys(a).map((stat) => (
        <Box key={stat} gap="xs">
          <Box {...spread}>
            <Text variant="figure">{a[stat]}</Text>
            <Text variant="caption">{t(`game.totals.${stat}`)}</Text>
            <Text variant="figure">{b[stat]}</Text>
          </Box>
          <Box flexDirection="row" gap="xs">
            <Bar value={a[stat]} other={b[stat]} flexDirection="row-reverse" />
            <Bar value={b[stat]} other={a[stat]} flexDirection="row" />
          </Box>
        </Box>
      ))}
    </Card>
  );
}
