/**
 * Feeds a game's socket messages to its mirror, and has it fetch what it missed after each drop.
 * `whole` refetches everything then, which a device that must notice lost events needs.
 */
export function followGame({ gameId, live, token, mirror, whole = false, onConnection }) {
  let dropped = false;

  function listen(message) {
    if (message.type === 'event' || message.type === 'state') mirror.hear(message);
    if (message.type === 'disconnected') {
      dropped = true;
      onConnection(false);
    }
    if (message.type === 'connected') {
      if (dropped) mirror.refresh({ whole });
      onConnection(true);
    }
  }

  return live.subscribe({ gameId }, listen, token);
}
