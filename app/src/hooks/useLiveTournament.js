import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { withScore } from '../helpers/liveScore.helper';
import { PARTS } from '../services/live/rereader';
import { readAgain } from '../services/replyCache';
import { partOfRead } from '../services/tournamentReads';
import { useTournamentChanges } from './useTournamentChanges';

/** Keeps what a screen shows of a tournament current. A score is patched in, and only changed parts are read. */
export function useLiveTournament(tournamentId) {
  const client = useQueryClient();
  const [scores] = useState(() => new Map());
  const queryKey = cacheKeys.tournament(tournamentId);

  function patch({ queryKey: key, state: { data } }, gameId) {
    const patched = withScore(data, scores.get(gameId));
    if (patched !== data) client.setQueryData(key, patched);
  }

  function showScore(message) {
    scores.set(message.gameId, message);
    for (const query of client.getQueryCache().findAll({ queryKey })) {
      patch(query, message.gameId);
      // A reply that is on its way may be older than this score.
      if (query.state.fetchStatus === 'fetching') {
        Promise.allSettled([query.promise]).then(() => patch(query, message.gameId));
      }
    }
  }

  const reread = (parts) =>
    readAgain(client, {
      queryKey,
      predicate: ({ queryKey: [, , read] }) => parts.includes(partOfRead(read)),
    });
  useTournamentChanges(tournamentId, PARTS, reread, showScore);
  return { reload: () => client.invalidateQueries({ queryKey }) };
}
