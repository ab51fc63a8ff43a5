import { describeField } from '@ultimate-tracker/rules/gameText';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { playerLines } from '@ultimate-tracker/rules/stats';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, EmptyView, ListRow, Loadable, Page, RowGroup, TopTabs } from '../../components';
import { useSession } from '../../context/Session.context';
import { useDates } from '../../hooks/useDates';
import { useGameAsKnown } from '../../hooks/useGameAsKnown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { BoxScore } from './BoxScore';
import { Corrections } from './Corrections';
import { PointLog } from './PointLog';
import { ScoreHeader } from './ScoreHeader';
import { TeamTotals } from './TeamTotals';

const SpiritCard = lazy(() => import('../../components/SpiritCard'));

function Scoresheet({ game, state }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('points');
  const boxScore = <BoxScore game={game} state={state} />;

  if (state.status === 'scheduled') return boxScore;
  if (state.cancelled || state.outcome === 'forfeit') return null;
  if (state.status === 'final' && state.points.length === 0) {
    return state.boxScore ? (
      boxScore
    ) : (
      <EmptyView
        compact
        icon="text-box-outline"
        title={t('game.resultOnly.title')}
        message={t('game.resultOnly.message')}
      />
    );
  }
  const lastPoint = state.points.at(-1);
  const overruled = lastPoint && (lastPoint.scoreA !== state.scoreA || lastPoint.scoreB !== state.scoreB);
  const tabs = [
    { value: 'points', label: t('game.log.title') },
    { value: 'stats', label: t('game.box.title') },
  ];
  return (
    <>
      {overruled && <Callout tone="info">{t('game.overruled')}</Callout>}
      <TopTabs options={tabs} value={tab} onChange={setTab} />
      {tab === 'points' && <PointLog game={game} state={state} />}
      {tab === 'stats' && state.firstPullTeamId && <TeamTotals game={game} state={state} />}
      {tab === 'stats' && boxScore}
    </>
  );
}

function useWhenAndWhere(game) {
  const { t } = useTranslation();
  const dates = useDates();
  return [game.day && dates.date(game.day), game.time && dates.clock(game.time), describeField(game.field, t)]
    .filter(Boolean)
    .join(' · ');
}

function GameBody({ game, log, state, pending, isConnected, navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const whenAndWhere = useWhenAndWhere(game);
  const playerId = useSession().user?.playerId;
  const played = state.closed && playerLines(state).some((line) => line.playerId === playerId);
  const open = (screen) => () => navigation.navigate(screen, { gameId: game.id });
  return (
    <>
      <ScoreHeader game={game} state={state} />
      {isOnline && isConnected === false && !state.closed && (
        <Callout tone="warning" icon="sync">
          {t('game.reconnecting')}
        </Callout>
      )}
      {pending > 0 && (
        <Callout tone="warning" icon="cloud-upload-outline">
          {t('game.onThisPhone', { count: pending })}
        </Callout>
      )}
      {state.needsReview && <Callout tone="warning">{t('game.reviewHelp')}</Callout>}
      {game.canScore && !state.closed && (
        <Button icon="clipboard-edit-outline" onPress={open(SCREEN.Console)}>
          {t(`scoring.open.${state.status}`)}
        </Button>
      )}
      <RowGroup>
        <ListRow
          icon="trophy-outline"
          title={game.tournamentName}
          subtitle={whenAndWhere}
          to={SCREEN.Tournament}
          params={{ tournamentId: game.tournamentId }}
        />
        {played && (
          <ListRow
            icon="image-outline"
            title={t('game.shareStats')}
            onPress={() => navigation.navigate(SCREEN.Share, { playerId, scope: 'game', gameId: game.id })}
          />
        )}
        {game.canEdit && (
          <ListRow
            icon="pencil-outline"
            title={t('game.corrections.open')}
            onPress={open(SCREEN.GameCorrections)}
          />
        )}
      </RowGroup>
      {state.status === 'final' && !pending && (
        <Suspense>
          <SpiritCard
            game={{ ...game, status: state.status, outcome: state.outcome, cancelled: state.cancelled }}
          />
        </Suspense>
      )}
      <Scoresheet game={game} state={state} />
      <Corrections game={game} log={log} />
    </>
  );
}

/** A game while it is played, and its scoresheet ever after. */
export default function GameScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { query, ...live } = useGameAsKnown(route.params.gameId);
  const { game } = live;
  const title =
    game?.teamA && game.teamB ? `${game.teamA.name} ${t('game.versus')} ${game.teamB.name}` : t('game.title');
  const subtitle = game && [game.divisionName, game.label].filter(Boolean).join(' · ');
  return (
    <Page title={title} subtitle={subtitle} shareable onRefresh={query.refetch}>
      <Loadable query={query}>{() => <GameBody {...live} navigation={navigation} />}</Loadable>
    </Page>
  );
}
