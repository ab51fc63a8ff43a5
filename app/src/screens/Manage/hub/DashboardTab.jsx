import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Box, Button, EmptyView, GameCard, StatCards } from '../../../components';
import { matchupName } from '../../../helpers/manageForms.helper';
import { useGameCaption } from '../../../hooks/useGameCaption';
import { DivisionPills, useChosenDivision } from '../../Tournament/DivisionPills';
import { GameTimetable } from '../../Tournament/GameTimetable';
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
        onPress={() => navigation.navigate('EditGame', { tournamentId, gameId })}
        {...button(t(unassigned ? 'manage.dashboard.assign' : 'common.edit'))}
      />
      <Button
        kind="quiet"
        onPress={() => navigation.navigate('GameCorrections', { gameId })}
        {...button(t(status === 'scheduled' ? 'manage.dashboard.enterResult' : 'manage.dashboard.correct'))}
      />
    </Box>
  );
}

export function DashboardTab({ tournament, dashboard, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choice = useChosenDivision(tournament, { allowAll: true });
  const captionOf = useGameCaption(tournament, dashboard.games);
  const { timeZone } = tournament;
  const games = dashboard.games.filter(
    ({ divisionId }) => !choice.division || divisionId === choice.division.id,
  );
  const counts = STATUSES.map((status) => ({
    label: t(`manage.dashboard.counts.${status}`),
    value: dashboard.games.filter((game) => game.status === status && !game.cancelled).length,
  }));

  return (
    <GameTimetable
      games={games}
      timeZone={timeZone}
      onRefresh={onRefresh}
      header={
        <>
          <NextStep tournament={tournament} dashboard={dashboard} />
          {dashboard.games.length > 0 && <StatCards stats={counts} />}
          <NeedsAttention tournament={tournament} dashboard={dashboard} />
          <DivisionPills {...choice} />
        </>
      }
      renderGame={(game) => (
        <GameCard
          game={game}
          timeZone={timeZone}
          caption={captionOf(game)}
          footer={<GameActions game={game} />}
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
