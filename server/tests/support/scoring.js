import { recorder, setUpGame } from './fixtures.js';

/** A game that its organizer scores, with shorthands for the calls that scoring tests make on it. */
export async function gameInHand(organizer, fields) {
  const made = await setUpGame(organizer, fields);
  const path = `/games/${made.game.id}`;
  const record = recorder();
  return {
    ...made,
    path,
    record,
    goals: (team, count) => Array.from({ length: count }, () => record('goal', { teamId: team.id })),
    upload: (events, scorekeeper = organizer) => scorekeeper.send('POST', `${path}/events`, { events }),
    correct: (...events) => organizer.post(`${path}/corrections`, { reason: 'Checked on paper', events }),
    async standing() {
      const { status, scoreA, scoreB } = await organizer.get(path);
      return `${status} ${scoreA}–${scoreB}`;
    },
  };
}

export const idsOf = (events) => events.map(({ id }) => id);
export const codesOf = (reply) => reply.body.rejected.map(({ code }) => code);
