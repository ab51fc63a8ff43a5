import { completeEvent } from '@ultimate-tracker/rules/events';
import { replay } from '@ultimate-tracker/rules/replay';

const team = (id, name) => ({
  id,
  name,
  logoUrl: null,
  roster: [{ playerId: `${id}-1`, name: `Ana ${name}`, number: 1, gender: 'woman' }],
});

export const GAME_TO_THREE = {
  id: 'game',
  tournamentId: 'tournament',
  timeZone: 'UTC',
  divisionType: 'open',
  pointCap: 3,
  halfAt: 2,
  teamAId: 'a',
  teamBId: 'b',
  teamA: team('a', 'Condors'),
  teamB: team('b', 'Otters'),
};

export const goalsBy = (teamIds) => [...teamIds].map((teamId) => ({ type: 'goal', teamId }));

/** `{game, log, state}` after one device recorded these events. */
export function sheetAfter(events) {
  const log = events.map((event, index) =>
    completeEvent({
      ...event,
      id: `event-${index}`,
      seq: index + 1,
      deviceId: 'phone',
      createdAt: '2027-06-05T10:00:00Z',
    }),
  );
  return { game: GAME_TO_THREE, log, state: replay(log, GAME_TO_THREE) };
}
