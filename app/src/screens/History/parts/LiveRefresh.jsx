import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { HISTORY_KEY, useSourceRows } from '../../../hooks/useSourceQuery';
import { useTournamentChannel } from '../../../hooks/useTournamentChannel';

// A league can run for most of a year, and the latest entries may be for tournaments yet to start.
const RUNS_AT_MOST_MS = 366 * 24 * 60 * 60 * 1000;
const MOST_FOLLOWED = 5;

/** Refreshes the tables under `path` whenever a score or a result of the tournament changes. */
export function FollowTournament({ tournamentId, path }) {
  const queryClient = useQueryClient();
  const greeted = useRef(false);
  useTournamentChannel(useIsFocused() ? tournamentId : null, () => {
    // The channel's first message only confirms the subscription.
    if (greeted.current) {
      queryClient.invalidateQueries({
        queryKey: HISTORY_KEY,
        predicate: ({ meta }) => meta.path.startsWith(path),
      });
    }
    greeted.current = true;
  });
  return null;
}

/** Follows the latest tournaments of a team or a player, if they can still be under way. */
export function LiveRefresh({ sources }) {
  const { items, dataUpdatedAt } = useSourceRows(sources.tournaments());
  const recent = items.filter(({ startDate }) => dataUpdatedAt - Date.parse(startDate) < RUNS_AT_MOST_MS);
  const followed = [...new Set(recent.map(({ tournamentId }) => tournamentId))].slice(0, MOST_FOLLOWED);
  return followed.map((id) => <FollowTournament key={id} tournamentId={id} path={sources.page.path} />);
}
