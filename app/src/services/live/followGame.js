/** Feeds a game's socket messages to its mirror, and has it fetch what it missed after each drop. */
export function followGame({ gameId, live, token, mirror, onConnection }) {
  let dropped = false;

  function listen(message) {
    if (message.type === 'event' || message.type === 'state') mirror.hear(message);
    if (message.type === 'disconnected') {
      dropped = true;
      onConnection(false);
    }
    if (message.type === 'connected') {
      if (dropped) mirror.refresh();
      onConnection(true);
    }
  }

  return live.subscribe({ gameId }, listen, token);
}
