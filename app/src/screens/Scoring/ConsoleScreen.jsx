import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate, Loadable, Page, Skeleton } from '../../components';
import { useScoreSync } from '../../context/ScoreSync.context';
import { useSession } from '../../context/Session.context';
import { askToKeepStorage } from '../../helpers/lifecycle.helper';
import { useSheetValue } from '../../hooks/useScoresheet';
import { useStayAwake } from '../../hooks/useStayAwake';
import { useTournamentChanges } from '../../hooks/useTournamentChanges';
import { Console } from './Console';

function Waiting({ children }) {
  const { t } = useTranslation();
  return <Page title={t('scoring.title')}>{children}</Page>;
}

function OpenConsole({ sync, gameId }) {
  const { token } = useSession();
  const sheet = sync.sheet(gameId);
  useEffect(() => sheet.open(token), [sheet, token]);
  const tournamentId = useSheetValue(sync, sheet, (view) => view.game?.tournamentId);
  const loadFailure = useSheetValue(sync, sheet, (view) => view.loadFailure);
  const isFinal = useSheetValue(sync, sheet, (view) => view.state?.status === 'final');
  const isFocused = useIsFocused();
  useTournamentChanges(tournamentId, ['rosters', 'schedule'], sheet.reload);
  useEffect(askToKeepStorage, []);
  useStayAwake(isFocused && !isFinal);

  if (!tournamentId) {
    return (
      <Waiting>
        <Loadable query={{ error: loadFailure, refetch: sheet.reload }} />
      </Waiting>
    );
  }
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <Console sync={sync} sheet={sheet} />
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
