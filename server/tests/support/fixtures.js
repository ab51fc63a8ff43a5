import { randomUUID } from 'node:crypto';

const GIVEN_NAMES = {
  woman: ['Ana', 'Bea', 'Cleo', 'Dana', 'Eva', 'Fay', 'Gia'],
  man: ['Hugo', 'Ivan', 'Jon', 'Kai', 'Leo', 'Max', 'Nico'],
};

const dayFromNow = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** A tournament that is on today, with one division. */
export async function setUpDivision(
  organizer,
  { tournament: tournamentFields, division: divisionFields } = {},
) {
  const tournament = await organizer.post('/admin/tournaments', {
    name: 'Harbour Open',
    country: 'CO',
    startDate: dayFromNow(0),
    endDate: dayFromNow(1),
    ...tournamentFields,
  });
  const division = await organizer.post('/admin/divisions', {
    tournamentId: tournament.id,
    name: 'Mixed',
    type: 'mixed',
    ...divisionFields,
  });
  return { tournament, division };
}

/** A team with seven women and seven men; `women`, `men` and `playerIds` are their ids. */
export async function setUpTeam(organizer, division, name) {
  const team = await organizer.post('/admin/teams', { name, country: 'CO', divisionId: division.id });
  const players = Object.entries(GIVEN_NAMES)
    .flatMap(([gender, names]) => names.map((given) => ({ name: `${given} ${name}`, gender })))
    .map((player, index) => ({ ...player, number: index + 1 }));
  const { entries } = await organizer.post('/admin/rosters', {
    tournamentId: division.tournamentId,
    teamId: team.id,
    players,
  });
  const playerIds = entries.map(({ playerId }) => playerId);
  return { ...team, playerIds, women: playerIds.slice(0, 7), men: playerIds.slice(7) };
}

export const scheduleGame = (organizer, division, teamA, teamB, fields) =>
  organizer.post('/admin/games', {
    divisionId: division.id,
    teamAId: teamA.id,
    teamBId: teamB.id,
    field: '1',
    startTime: new Date().toISOString(),
    scorekeeperIds: [organizer.user.id],
    ...fields,
  });

/** Two rostered teams and a game between them, scored by the organizer unless `game` says otherwise. */
export async function setUpGame(organizer, { game: gameFields, ...fields } = {}) {
  const { tournament, division } = await setUpDivision(organizer, fields);
  const teamA = await setUpTeam(organizer, division, 'Condors');
  const teamB = await setUpTeam(organizer, division, 'Otters');
  const game = await scheduleGame(organizer, division, teamA, teamB, gameFields);
  return { tournament, division, teamA, teamB, game };
}

/** A device's event maker: `record('goal', {teamId})` numbers each event after the last. */
export function recorder(deviceId = 'phone', lastSeq = 0) {
  return (type, fields) => ({
    id: randomUUID(),
    seq: ++lastSeq,
    deviceId,
    createdAt: new Date().toISOString(),
    type,
    ...fields,
  });
}

/** Scores an unstarted game to a final result through the upload route, with no players named. */
export function playGame(scorekeeper, game, scoreA, scoreB) {
  const record = recorder();
  const goals = (teamId, count) => Array.from({ length: count }, () => record('goal', { teamId }));
  const events = [
    record('pullStart', { teamId: game.teamAId, ratio: 'W4' }),
    ...goals(game.teamAId, scoreA),
    ...goals(game.teamBId, scoreB),
    record('end'),
  ];
  return scorekeeper.post(`/games/${game.id}/events`, { events });
}
