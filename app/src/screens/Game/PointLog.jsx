import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Card, EmptyView, Icon, Tag, Tappable, TeamLogo, Text } from '../../components';
import { isBreak } from '../../helpers/pointLog.helper';
import { playersById, teamOf } from '../../helpers/sides.helper';
import { useEventText } from '../../hooks/useEventText';

const EVENT_ICONS = {
  pullStart: 'play',
  line: 'account-group-outline',
  block: 'hand-back-right-outline',
  turnover: 'swap-horizontal',
  sub: 'account-switch-outline',
  timeout: 'timer-outline',
  cap: 'timer-sand',
};
const SET_UP = new Set(['pullStart', 'line']);

const onField = (events) => events.filter((event) => event.type in EVENT_ICONS);

function Plays({ events, describe }) {
  return [...events].reverse().map((event) => (
    <Box key={event.id} flexDirection="row" gap="s">
      <Icon name={EVENT_ICONS[event.type]} size={16} />
      <Text variant="caption" flex={1}>
        {describe(event)}
      </Text>
    </Box>
  ));
}

function Score({ point, teamAId }) {
  const figure = (value, scored) => (
    <Text variant="heading" weight={scored ? 'bold' : 'regular'} color={scored ? 'ink' : 'muted'} tabular>
      {value}
    </Text>
  );
  return (
    <Text variant="heading" weight="regular" color="muted">
      {figure(point.scoreA, point.teamId === teamAId)}–{figure(point.scoreB, point.teamId !== teamAId)}
    </Text>
  );
}

/** A finished point. Opening it adds the lines that played it. */
function Point({ point, game, state, players, describe }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const team = teamOf(game, point.teamId);
  const nameOf = (playerId) => players.get(playerId)?.name ?? t('game.unknownPlayer');
  const events = onField(point.events);
  const shown = open ? events : events.filter((event) => !SET_UP.has(event.type));
  const opens = events.some((event) => SET_UP.has(event.type));
  const Row = opens ? Tappable : Box;
  const credit = point.assistId
    ? t('game.log.assist', { player: nameOf(point.assistId) })
    : point.callahan && t('game.callahan');

  return (
    <Row
      testID="point"
      {...(opens && { onPress: () => setOpen(!open), 'aria-expanded': open })}
      flexDirection="row"
      gap="m"
      px="l"
      py="m"
      borderTopWidth={point === state.points.at(-1) ? 0 : 1}
      borderColor="line"
    >
      <TeamLogo team={team} size={36} />
      <Box flex={1} gap="xs">
        <Box flexDirection="row" gap="s">
          <Box flex={1}>
            <Text weight="semibold">{point.scorerId ? nameOf(point.scorerId) : t('game.unknownScorer')}</Text>
            <Text variant="caption">{[team?.name, credit].filter(Boolean).join(' · ')}</Text>
          </Box>
          <Box alignItems="flex-end">
            <Score point={point} teamAId={game.teamAId} />
            {isBreak(point) && (
              <Text variant="overline" color="accent">
                {t('game.log.break')}
              </Text>
            )}
          </Box>
          {opens && <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} />}
        </Box>
        <Plays events={shown} describe={describe} />
        {open && point.ratio && <Tag label={t(`game.ratio.${point.ratio}`)} />}
      </Box>
    </Row>
  );
}

function HalfTime() {
  const { t } = useTranslation();
  return (
    <Box bg="sunken" py="xs" alignItems="center">
      <Text variant="overline">{t('game.halfTime')}</Text>
    </Box>
  );
}

/** A game point by point, latest first. */
export function PointLog({ game, state }) {
  const { t } = useTranslation();
  const describe = useEventText(game);
  const players = useMemo(() => playersById(game), [game]);
  const current = onField(state.pointEvents);

  if (state.points.length + current.length === 0) {
    return (
      <EmptyView
        compact
        icon="format-list-numbered"
        title={t('game.log.emptyTitle')}
        message={t('game.log.emptyMessage')}
      />
    );
  }
  return (
    <Box gap="m" testID="point-log">
      {current.length > 0 && (
        <Card gap="xs">
          <Text variant="overline" color="accent">
            {t(state.status === 'final' ? 'game.log.unfinished' : 'game.log.inPlay', {
              number: state.pointNumber,
            })}
          </Text>
          <Plays events={current} describe={describe} />
        </Card>
      )}
      {state.points.length > 0 && (
        <Card flush overflow="hidden">
          {[...state.points].reverse().map((point) => (
            <Fragment key={point.eventId}>
              {point.number === state.halfAfterPoint && <HalfTime />}
              <Point point={point} game={game} state={state} players={players} describe={describe} />
            </Fragment>
          ))}
        </Card>
      )}
    </Box>
  );
}
