import { useFocusEffect } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { uniq } from 'es-toolkit/array/uniq';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccountGate,
  Box,
  Button,
  Callout,
  EmptyView,
  GameCard,
  Page,
  PagedList,
  Skeleton,
  Tag,
} from '../../components';
import { useScoreSync } from '../../context/ScoreSync.context';
import { useSession } from '../../context/Session.context';
import { useMyGamesQuery } from '../../hooks/useMyGamesQuery';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useTournamentChanges } from '../../hooks/useTournamentChanges';

// Unfinished games are listed first, so these are the tournaments that can still change.
const MAX_WATCHED = 5;

function AssignedGame({ game, navigation }) {
  const { t } = useTranslation();
  const { status, pending, rejected, needsReview } = game;
  const needsConsole = status !== 'final' || pending > 0 || rejected > 0 || needsReview;
  const open = () => navigation.navigate(needsConsole ? SCREEN.Console : SCREEN.Game, { gameId: game.id });

  const footer = needsConsole && (
    <>
      {(pending > 0 || rejected > 0) && (
        <Box flexDirection="row" flexWrap="wrap" gap="s">
          {pending > 0 && (
            <Tag
              tone="warning"
              icon="cloud-upload-outline"
              label={t('scoring.sync.pending', { count: pending })}
            />
          )}
          {rejected > 0 && (
            <Tag tone="danger" icon="alert" label={t('scoring.sync.rejected', { count: rejected })} />
          )}
        </Box>
      )}
      <Button kind={status === 'live' ? 'primary' : 'secondary'} onPress={open}>
        {t(`scoring.open.${status}`)}
      </Button>
    </>
  );
  return <GameCard game={game} showDate caption={game.tournamentName} onPress={open} footer={footer} />;
}

function TournamentWatch({ tournamentId, games, onChange }) {
  // A cancellation or a result from paper comes as a score, and not as a change to the schedule.
  const hearScore = ({ gameId, status }) =>
    games.some((game) => game.id === gameId && game.status !== status) && onChange();
  useTournamentChanges(tournamentId, ['schedule', 'rosters'], onChange, hearScore);
  return null;
}

function AssignedGames({ navigation }) {
  const { t } = useTranslation();
  const { user, isSignedIn } = useSession();
  const { damaged } = useSyncSummary();
  const query = useMyGamesQuery();
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const signIn = { label: t('common.signIn'), onPress: () => navigation.navigate(SCREEN.SignIn) };
  const header = (damaged || !isSignedIn) && (
    <>
      {damaged && <Callout tone="danger">{t('scoring.myGames.damaged')}</Callout>}
      {!isSignedIn && (
        <Callout tone="warning" action={signIn}>
          {t('scoring.myGames.expired')}
        </Callout>
      )}
    </>
  );
  const empty = (
    <EmptyView
      icon="clipboard-text-outline"
      title={t('scoring.myGames.emptyTitle')}
      message={t('scoring.myGames.emptyMessage', { email: user.email })}
      action={{ label: t('scoring.checkAgain'), onPress: () => refetch() }}
    />
  );
  const tournamentIds = uniq(query.items.map((game) => game.tournamentId)).slice(0, MAX_WATCHED);
  return (
    <>
      {tournamentIds.map((id) => (
        <TournamentWatch key={id} tournamentId={id} games={query.items} onChange={() => refetch()} />
      ))}
      <PagedList
        query={query}
        header={header}
        empty={empty}
        renderItem={(game) => <AssignedGame game={game} navigation={navigation} />}
      />
    </>
  );
}

// Like the console, it stays open to a user whose sign-in has expired.
export default function MyGamesScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const ready = Boolean(useScoreSync());
  return (
    <Page title={t('tabs.myGames')} tab scroll={!ready}>
      {ready && <AssignedGames navigation={navigation} />}
      {!ready && (user ? <Skeleton /> : <AccountGate message={t('scoring.myGames.signIn')} />)}
    </Page>
  );
}
