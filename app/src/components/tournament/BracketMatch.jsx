import { hasStarted } from '@ultimate-tracker/rules/bracket';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Tappable, TeamLogo, Text } from '..';
import { sideName, slotCode } from '../../helpers/bracketText.helper';
import { useDates } from '../../hooks/useDates';

const SCORELESS_OUTCOMES = ['forfeit', 'unscored'];

/** A started game shows who played it, even when a correction has since given the spot to another team. */
function linesOf({ game, sideA, sideB }, t) {
  const started = hasStarted(game) && !game.cancelled;
  const scored = started && !SCORELESS_OUTCOMES.includes(game.outcome);
  return Object.entries({ A: sideA, B: sideB }).map(([letter, side]) => {
    const team = started ? game[`team${letter}`] : side.team;
    return {
      letter,
      team,
      name: team?.name ?? sideName(side, t),
      score: scored ? game[`score${letter}`] : null,
      won: started && game.winnerId === team?.id,
      lost: side.withdrawn || (started && game.outcome !== null && game.winnerId !== team?.id),
    };
  });
}

function statusOf({ game, flagged, sideA, sideB }, t, when) {
  if (sideA.withdrawn || sideB.withdrawn) return { text: t('tournament.withdrawn') };
  if (!game) return { text: '' };
  if (flagged || game.needsReview) return { text: t('enums.gameStatus.needsReview'), color: 'warning' };
  if (game.cancelled) return { text: t('enums.gameStatus.cancelled') };
  if (game.walkover) return { text: t('tournament.walkover') };
  if (game.outcome === 'forfeit') return { text: t('enums.gameStatus.forfeit') };
  if (game.status === 'scheduled') return { text: when(game.startTime) };
  return { text: t(`enums.gameStatus.${game.status}`), color: game.status === 'live' ? 'live' : 'muted' };
}

function MatchLine({ team, name, score, won, lost }) {
  const color = team && !lost ? 'ink' : 'muted';
  return (
    <Box flex={1} flexDirection="row" alignItems="center" gap="s">
      <TeamLogo team={team} size={24} />
      <Box flex={1}>
        <Text variant="label" weight={won ? 'bold' : 'regular'} color={color} numberOfLines={1}>
          {name}
        </Text>
      </Box>
      {score !== null && (
        <Text variant="figure" weight={won ? 'bold' : 'regular'} color={color}>
          {score}
        </Text>
      )}
      {score === null && won && <Icon name="check" size={18} color="success" />}
    </Box>
  );
}

export function BracketMatch({ slot, timeZone, action }) {
  const { t } = useTranslation();
  const dates = useDates();
  const when = (instant) =>
    instant ? `${dates.monthDay(instant, timeZone)}, ${dates.time(instant, timeZone)}` : '';
  const status = statusOf(slot, t, when);
  const Frame = action ? Tappable : Box;

  return (
    <Frame
      {...action}
      flex={1}
      px="s"
      py="s"
      bg={slot.game ? 'surface' : 'ground'}
      borderRadius="m"
      borderWidth={1}
      borderColor={status.color && status.color !== 'muted' ? status.color : 'line'}
    >
      <Box flexDirection="row" justifyContent="space-between" gap="s">
        <Text variant="caption" fontSize={12} flexShrink={0}>
          {slotCode(slot)}
        </Text>
        <Text
          variant="caption"
          fontSize={12}
          color={status.color ?? 'muted'}
          flexShrink={1}
          numberOfLines={1}
        >
          {status.text}
        </Text>
      </Box>
      {linesOf(slot, t).map((line) => (
        <MatchLine key={line.letter} {...line} />
      ))}
    </Frame>
  );
}
