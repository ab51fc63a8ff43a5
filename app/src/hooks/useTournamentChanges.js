import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { revisionWatch } from '../services/http';
import { timers } from '../services/live/connection';
import { createRereader } from '../services/live/rereader';
import { useTournamentChannel } from './useTournamentChannel';

/**
 * Calls `onChange(changedParts)` when any of a tournament's `parts` may have changed, and waits for its promise
 * before the next call. A screen that is covered hears nothing, and catches up when it shows again.
 * `onScore` gets each `game` message at once.
 */
export function useTournamentChanges(tournamentId, parts, onChange, onScore) {
  const followedId = useIsFocused() ? tournamentId : null;
  const [openedAt] = useState(Date.now);
  const latest = useRef();
  const rereader = useRef();
  useEffect(() => {
    latest.current = { parts, onChange };
  });

  useEffect(() => {
    function reread(changed) {
      const wanted = changed.filter((part) => latest.current.parts.includes(part));
      return wanted.length > 0 && Promise.allSettled([latest.current.onChange(wanted)]);
    }
    rereader.current = createRereader({ reread, timers });
    return rereader.current.stop;
  }, [followedId]);

  useTournamentChannel(followedId, (message) => {
    if (message.type === 'game') onScore?.(message);
    if (!revisionWatch.bringsNoNews(message, openedAt)) rereader.current.hear(message);
  });
}
