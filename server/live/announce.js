import { publish } from '../storage/store.js';
import { touched } from '../storage/touched.js';
import { accessChannel, gameChannel, tournamentChannel } from './channels.js';
import { changedMessage, eventMessage, scoreMessage, stateMessage } from './messages.js';

/** Queues the live messages for what a write touched. They leave if and when it commits. */
export function announceTouched(tx) {
  for (const [id, [{ game, events }]] of touched(tx, 'log')) {
    publish(tx, gameChannel(id), ...events.map((event) => eventMessage(event, game)), stateMessage(game));
  }
  for (const [game] of touched(tx, 'score').values()) {
    publish(tx, tournamentChannel(game.tournamentId), scoreMessage(game));
  }
  for (const id of touched(tx, 'access').keys()) publish(tx, accessChannel(id), null);
  for (const id of touched(tx, 'tournament').keys()) publish(tx, tournamentChannel(id), changedMessage(id));
}
