import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeField, describeSource, gameState, scoreText } from '../helpers/gameCard.helper';
import { useDates } from '../hooks/useDates';
import { Card } from './Card';
import { Box, Text } from './primitives';
import { Tag } from './Tag';
import { Tappable } from './Tappable';
import { TeamLogo } from './TeamLogo';

function TimeBlock({ game, timeZone, showDate }) {
  const { t } = useTranslation();
  const dates = useDates();
  // The venue's own day and clock come with the game; old results may have neither.
  const time = game.time === undefined ? dates.time(game.startTime, timeZone) : dates.clock(game.time);
  const day = game.day === undefined ? dates.monthDay(game.startTime, timeZone) : dates.monthDay(game.day);
  const field = describeField(game.field, t);
  if (!time && !day && !field) return null;
  return (
    <Box width={76} pr="s" justifyContent="center" borderRightWidth={1} borderColor="line">
      <Text variant="label" weight="bold" fontSize={13} color="accent" maxFontSizeMultiplier={1.2}>
        {time || day}
      </Text>
      {[showDate && time && day, field].filter(Boolean).map((line) => (
        <Text
          key={line}
          variant="caption"
          fontSize={12}
          lineHeight={16}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {line}
        </Text>
      ))}
    </Box>
  );
}

function Side({ game, side }) {
  const { t } = useTranslation();
  const team = game[`team${side}`];
  const lost = game.winnerId != null && game.winnerId !== game[`team${side}Id`];
  const color = !team || lost || game.cancelled ? 'muted' : 'ink';
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <TeamLogo team={team} size={28} />
      <Text flex={1} weight={color === 'ink' ? 'semibold' : 'regular'} color={color} numberOfLines={1}>
        {team?.name ?? describeSource(game[`source${side}`], t)}
      </Text>
      <Text variant="heading" weight={lost ? 'regular' : 'bold'} color={color} tabular>
        {scoreText(game, side, t)}
      </Text>
    </Box>
  );
}

export function GameCard({ game, timeZone = game.timeZone, showDate, caption, onPress, footer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = gameState(game);
  return (
    <Card flush>
      <Tappable
        testID="game-card"
        onPress={onPress ?? (() => navigation.navigate('Game', { gameId: game.id }))}
        flexDirection="row"
        gap="m"
        px="l"
        py="m"
        borderRadius="l"
      >
        <TimeBlock game={game} timeZone={timeZone} showDate={showDate} />
        <Box flex={1} gap="s" justifyContent="center">
          {caption || state ? (
            <Box flexDirection="row" alignItems="center" gap="s">
              <Text variant="caption" fontSize={12} flex={1} numberOfLines={1}>
                {caption}
              </Text>
              {state && <Tag tone={state.tone} label={t(state.label)} />}
            </Box>
          ) : null}
          <Side game={game} side="A" />
          <Side game={game} side="B" />
        </Box>
      </Tappable>
      {footer ? (
        <Box px="l" pb="m" gap="s">
          {footer}
        </Box>
      ) : null}
    </Card>
  );
}
