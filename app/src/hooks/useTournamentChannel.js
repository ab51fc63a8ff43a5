import { useEffect, useRef, useState } from 'react';
import { useSession } from '../context/Session.context';
import { liveSocket } from '../services/live/connection';

/** Hands a tournament's `changed` and `game` messages to `onMessage`, and tells whether the socket is up. */
export function useTournamentChannel(tournamentId, onMessage) {
  const { token } = useSession();
  const [isConnected, setConnected] = useState(false);
  const handler = useRef(onMessage);
  useEffect(() => {
    handler.current = onMessage;
  });

  useEffect(() => {
    if (!tournamentId) return undefined;
    function listen(message) {
      if (message.tournamentId) handler.current(message);
      else setConnected(message.type === 'connected');
    }
    return liveSocket.subscribe({ tournamentId }, listen, token);
  }, [tournamentId, token]);

  return isConnected;
}
