import { useNavigation } from '@react-navigation/native';
import { UNDATED } from '@ultimate-tracker/rules/scheduleDays';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import {
  Box,
  Button,
  EmptyView,
  GameCard,
  IconAction,
  ListRow,
  RowGroup,
  StatCards,
  Text,
} from '../../../components';
import { matchupName } from '../../../helpers/manageForms.helper';
import { useGameCaption } from '../../../hooks/useGameCaption';
import { useShownDay } from '../../../hooks/useShownDay';
import { DivisionPills, useChosenDivision } from '../../../components/tournament/DivisionPills';
import { GameTimetable } from '../../../components/tournament/GameTimetable';
import { NeedsAttention } from './NeedsAttention';
import { NextStep } from './NextStep';

const STATUSES = ['live', 'scheduled', 'final'];

function GameActions({ game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: gameId, tournamentId, status } = game;
  const unassigned = status !== 'final' && game.scorekeeperIds.length === 0;
  const button = (text) => ({ compact: true, label: `${text}: ${matchupName(game, t)}`, children: text });

  return (
    <Box flexDirection="row" flexWrap="wrap" justifyContent="flex-end" columnGap="s">
      <Button
        kind={unassigned ? 'secondary' : 'quiet'}
        onPress={() => navigation.navigate(SCREEN.EditGame, { tournamentId, gameId })}
        {...button(t(unassigned ? 'manage.dashboard.assign' : 'common.edit'))}
      />
      <Button
        kind="quiet"
        onPress={() => navigation.navigate(SCREEN.GameCorrections, { gameId })}
        {...button(t(status === 'scheduled' ? 'manage.dashboard.enterResult' : 'manage.dashboard.correct'))}
      />
    </Box>
  );
}

/** A long league comes a few hundred games at a time. */
function WindowButtons({ offset, size, total, onOffset }) {
  const { t } = useTranslation();
  if (total <= size) return null;
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <IconAction
        icon="chevron-left"
        label={t('manage.dashboard.earlier')}
        disabled={offset === 0}
        onPress={() => onOffset(Math.max(0, offset - size))}
      />
      <Text variant="caption" flex={1} textAlign="center">
        {t('manage.dashboard.window', { from: offset + 1, to: Math.min(total, offset + size), total })}
      </Text>
      <IconAction
        icon="chevron-right"
        label={t('manage.dashboard.later')}
        disabled={offset + size >= total}
        onPress={() => onOffset(offset + size)}
      />
    </Box>
  );
}

export function DashboardTab({ tournament, dashboard, onRefresh, onOffset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choice = useChosenDivision(tournament, { allowAll: true });
  const captionOf = useGameCaption(tournament, dashboard.games);
  const { timeZone } = tournament;
  const games = dashboard.games.filter(
    ({ divisionId }) => !choice.division || divisionId === choice.division.id,
  );
  const shown = useShownDay(games, timeZone);
  // A goal patches its game alone, so a whole schedule is counted here.
  const isWhole = dashboard.games.length === dashboard.window.total;
  const isIn = (status) => (game) => game.status === status && !game.cancelled && !game.walkover;
  const counts = STATUSES.map((status) => ({
    label: t(`manage.dashboard.counts.${status}`),
    value: isWhole ? dashboard.games.filter(isIn(status)).length : dashboard.counts[status],
  }));

  return (
    <GameTimetable
      {...shown}
      onRefresh={onRefresh}
      header={
        <>
          <NextStep tournament={tournament} dashboard={dashboard} />
          {dashboard.games.length > 0 && <StatCards stats={counts} />}
          <NeedsAttention tournament={tournament} dashboard={dashboard} />
          {dashboard.counts.scheduled > 0 && (
            <RowGroup>
              <ListRow
                icon="weather-pouring"
                title={t('manage.delay.title')}
                subtitle={t('manage.delay.hint')}
                to={SCREEN.Delay}
                params={{ tournamentId: tournament.id, ...(shown.day !== UNDATED && { day: shown.day }) }}
              />
            </RowGroup>
          )}
          <DivisionPills {...choice} />
          <WindowButtons {...dashboard.window} onOffset={onOffset} />
        </>
      }
      renderGame={(game) => (
        <GameCard
          game={game}
          timeZone={timeZone}
          caption={captionOf(game)}
          footer={!game.walkover && <GameActions game={game} />}
        />
      )}
      empty={
        <EmptyView
          compact
          icon="calendar-blank-outline"
          title={t('tournament.empty.schedule')}
          message={t('manage.dashboard.empty')}
          action={{
            label: t('manage.dashboard.toSetup'),
            onPress: () => navigation.setParams({ tab: 'setup' }),
          }}
        />
      }
    />
  );
}
