import { describeField, describeSource, gameState, scoreText } from '@ultimate-tracker/rules/gameText';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { useDates } from '../hooks/useDates';
import { useIsWide } from '../hooks/useLayout';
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

function Side({ game, side, mirrored, ...box }) {
  const { t } = useTranslation();
  const team = game[`team${side}`];
  const lost = game.winnerId != null && game.winnerId !== game[`team${side}Id`];
  const color = !team || lost || game.cancelled ? 'muted' : 'ink';
  return (
    <Box flexDirection={mirrored ? 'row-reverse' : 'row'} alignItems="center" gap="s" {...box}>
      <TeamLogo team={team} size={28} />
      <Text
        flex={1}
        weight={color === 'ink' ? 'semibold' : 'regular'}
        color={color}
        textAlign={mirrored ? 'right' : 'left'}
        numberOfLines={1}
      >
        {team?.name ?? describeSource(game[`source${side}`], t)}
      </Text>
      <Text variant="heading" weight={lost ? 'regular' : 'bold'} color={color} tabular>
        {scoreText(game, side, t)}
      </Text>
    </Box>
  );
}

function Caption({ game, caption, ...box }) {
  const { t } = useTranslation();
  const state = gameState(game);
  return (
    <Box flexDirection="row" alignItems="center" gap="s" {...box}>
      <Text variant="caption" fontSize={12} flex={1} numberOfLines={1}>
        {caption}
      </Text>
      {state && <Tag tone={state.tone} label={t(state.label)} />}
    </Box>
  );
}

const Stacked = ({ game, caption }) => (
  <Box flex={1} gap="s" justifyContent="center">
    {caption || gameState(game) ? <Caption game={game} caption={caption} /> : null}
    <Side game={game} side="A" />
    <Side game={game} side="B" />
  </Box>
);

/** A line of a results page, with the scores meeting in the middle. */
const Facing = ({ game, caption }) => (
  <Box flex={1} flexDirection="row" alignItems="center" gap="s">
    <Side game={game} side="A" flex={1} />
    <Text aria-hidden color="muted">
      –
    </Text>
    <Side game={game} side="B" flex={1} mirrored />
    <Caption game={game} caption={caption} flex={1} pl="xl" />
  </Box>
);

/** A link to the game, unless `onPress` does something else. */
export function GameCard({ game, timeZone = game.timeZone, showDate, caption, onPress, footer }) {
  const wide = useIsWide();
  const Teams = wide ? Facing : Stacked;
  const action = onPress ? { onPress } : { to: SCREEN.Game, params: { gameId: game.id } };
  return (
    <Card flush flexDirection={wide ? 'row' : 'column'}>
      <Tappable
        testID="game-card"
        {...action}
        flex={wide ? 1 : undefined}
        flexDirection="row"
        gap="m"
        px="l"
        py="m"
        borderRadius="l"
      >
        <TimeBlock game={game} timeZone={timeZone} showDate={showDate} />
        <Teams game={game} caption={caption} />
      </Tappable>
      {footer ? (
        <Box px="l" gap="s" {...(wide ? { width: '32%', py: 'xs', justifyContent: 'center' } : { pb: 'm' })}>
          {footer}
        </Box>
      ) : null}
    </Card>
  );
}
