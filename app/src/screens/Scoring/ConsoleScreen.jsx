import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate, Loadable, Page, Skeleton } from '../../components';
import { useScoreSync } from '../../context/ScoreSync.context';
import { useSession } from '../../context/Session.context';
import { askToKeepStorage } from '../../helpers/lifecycle.helper';
import { useScoresheet } from '../../hooks/useScoresheet';
import { useStayAwake } from '../../hooks/useStayAwake';
import { useTournamentChanges } from '../../hooks/useTournamentChanges';
import { Console } from './Console';

function Waiting({ children }) {
  const { t } = useTranslation();
  return <Page title={t('scoring.title')}>{children}</Page>;
}

function OpenConsole({ sync, gameId }) {
  const { sheet, view } = useScoresheet(sync, gameId);
  const isFocused = useIsFocused();
  useTournamentChanges(view.game?.tournamentId, ['rosters', 'schedule'], sheet.reload);
  useEffect(askToKeepStorage, []);
  useStayAwake(isFocused && view.state?.status !== 'final');

  if (!view.game) {
    return (
      <Waiting>
        <Loadable query={{ error: view.loadFailure, refetch: sheet.reload }} />
      </Waiting>
    );
  }
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <Console sheet={sheet} view={view} />
    </>
  );
}

// It asks for a user and not for a valid token, so that an expired sign-in never stops a game being scored.
export default function ConsoleScreen({ route }) {
  const { user } = useSession();
  const sync = useScoreSync();
  const { gameId } = route.params;
  if (!sync) return <Waiting>{user ? <Skeleton /> : <AccountGate />}</Waiting>;
  return <OpenConsole key={gameId} sync={sync} gameId={gameId} />;
}
