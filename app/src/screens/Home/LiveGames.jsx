import { describeField, gameState } from '@ultimate-tracker/rules/gameText';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box, Card, Section, Tag, TeamLogo, Text } from '../../components';
import { Columns } from '../../components/Columns';
import { useIsWide } from '../../hooks/useLayout';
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
  const { tone, label } = gameState(game);
  return (
    <Card
      testID="live-card"
      bg="charcoal"
      width={width}
      gap="m"
      to={SCREEN.Game}
      params={{ gameId: game.id }}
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

/** On a phone, one row however many games are on, with the next card peeking in. */
export function LiveGames({ games }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  if (games.length === 0) return null;
  return (
    <Section title={t('home.live')}>
      {wide || games.length === 1 ? (
        <Columns count={3} gap="m">
          {games.map((game) => (
            <LiveCard key={game.id} game={game} />
          ))}
        </Columns>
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
