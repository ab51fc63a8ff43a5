import { useEffect, useRef } from 'react';
import { useSession } from '../context/Session.context';
import { liveSocket } from '../services/live/connection';

/** Hands a tournament's `changed` and `game` messages to `onMessage`. */
export function useTournamentChannel(tournamentId, onMessage) {
  const { token } = useSession();
  const handler = useRef(onMessage);
  useEffect(() => {
    handler.current = onMessage;
  });

  useEffect(() => {
    if (!tournamentId) return undefined;
    const listen = (message) => message.tournamentId && handler.current(message);
    return liveSocket.subscribe({ tournamentId }, listen, token);
  }, [tournamentId, token]);
}
