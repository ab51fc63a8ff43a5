import { publish } from '../storage/store.js';
import { touched } from '../storage/touched.js';
import { accessChannel, gameChannel, tournamentChannel } from './channels.js';
import { changedMessage, eventMessage, scoreMessage, stateMessage } from './messages.js';
import { changedParts } from './parts.js';

/** Queues the live messages for what a write touched. They leave if and when it commits. */
export function announceTouched(tx) {
  const tournaments = touched(tx, 'tournament');
  // First, so that those who have lost the right to listen hear none of the rest.
  for (const id of touched(tx, 'access').keys()) publish(tx, accessChannel(id), null);
  for (const [id, [{ game, events }]] of touched(tx, 'log')) {
    publish(tx, gameChannel(id), ...events.map((event) => eventMessage(event, game)), stateMessage(game));
    // A result can change, as from one forfeit to the other, while the score stays.
    if (touched(tx, 'score').has(id) || tournaments.has(game.tournamentId)) {
      publish(tx, tournamentChannel(game.tournamentId), scoreMessage(game));
    }
  }
  for (const id of tournaments.keys())
    publish(tx, tournamentChannel(id), changedMessage(id, changedParts(tx)));
}
