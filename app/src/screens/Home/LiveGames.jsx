import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box, Card, Section, Tag, TeamLogo, Text } from '../../components';
import { describeField, gameState } from '../../helpers/gameCard.helper';
import { kitStyles } from '../../styles/kit.styles';

function LiveSide({ team, score }) {
  return (
    <Box flexDirection="row" alignItems="center" gap="m">
      <TeamLogo team={team} size={36} />
      <Text variant="subheading" color="onCharcoal" flex={1} numberOfLines={1}>
        {team?.name}
      </Text>
      <Text variant="display" color="onCharcoal" tabular>
        {score}
      </Text>
    </Box>
  );
}

function LiveCard({ game, width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone, label } = gameState(game);
  return (
    <Card
      testID="live-card"
      bg="charcoal"
      width={width}
      gap="m"
      onPress={() => navigation.navigate('Game', { gameId: game.id })}
    >
      <Box flexDirection="row" alignItems="center" gap="s">
        <Tag tone={tone} label={t(label)} />
        <Text variant="caption" color="onCharcoalMuted" flex={1} textAlign="right" numberOfLines={1}>
          {[game.divisionName, describeField(game.field, t)].filter(Boolean).join(' · ')}
        </Text>
      </Box>
      <Box gap="s">
        <LiveSide team={game.teamA} score={game.scoreA} />
        <LiveSide team={game.teamB} score={game.scoreB} />
      </Box>
      <Text variant="caption" weight="semibold" color="sky" numberOfLines={1}>
        {game.tournamentName}
      </Text>
    </Card>
  );
}

/** One row however many games are on, with the next card peeking in. */
export function LiveGames({ games }) {
  const { t } = useTranslation();
  if (games.length === 0) return null;
  return (
    <Section title={t('home.live')}>
      {games.length === 1 ? (
        <LiveCard game={games[0]} />
      ) : (
        <ScrollView horizontal style={kitStyles.cardRail} contentContainerStyle={kitStyles.cardRailContent}>
          {games.map((game) => (
            <LiveCard key={game.id} game={game} width={292} />
          ))}
        </ScrollView>
      )}
    </Section>
  );
}
