import { recorder, scheduleGame, setUpDivision } from './fixtures.js';

export const foundOrganization = (admin, kind = 'federation', name = 'Andes Federation') =>
  admin.post('/admin/organizations', { kind, name, country: 'CO' });

/** A past tournament of one open division, filed under an organization. */
export const holdEdition = (admin, organization, year, fields) =>
  setUpDivision(admin, {
    tournament: {
      name: `Nationals ${year}`,
      startDate: `${year}-06-01`,
      endDate: `${year}-06-02`,
      organizationId: organization.id,
      seriesName: 'Nationals',
      ...fields,
    },
    division: { name: 'Open', type: 'open', pointCap: 99 },
  });

export const foundTeam = (admin, name, fields) =>
  admin.post('/admin/teams', { name, country: 'CO', ...fields });

export const registerPlayer = (admin, name, fields) =>
  admin.post('/admin/players', { name, gender: 'woman', ...fields });

export const listOnRoster = (admin, division, team, ...players) =>
  admin.post('/admin/rosters', {
    tournamentId: division.tournamentId,
    teamId: team.id,
    players: players.map(({ id }) => ({ playerId: id })),
  });

/** `team` beats `opponent` by `goals` to nothing. `scorer` catches them all, from `thrower` if there is one. */
export async function winThrough(admin, division, [team, opponent], { scorer, thrower, goals, end = true }) {
  const players = [scorer, thrower].filter(Boolean);
  await listOnRoster(admin, division, team, ...players);
  const game = await scheduleGame(admin, division, team, opponent);
  const record = recorder();
  const events = [
    record('line', { teamId: team.id, playerIds: players.map(({ id }) => id) }),
    ...Array.from({ length: goals }, () =>
      record('goal', { teamId: team.id, scorerId: scorer.id, assistId: thrower?.id }),
    ),
    ...(end ? [record('end')] : []),
  ];
  await admin.post(`/games/${game.id}/events`, { events });
  return { ...game, events };
}

export const correctGame = (admin, game, ...events) =>
  admin.post(`/games/${game.id}/corrections`, { reason: 'Checked on paper', events });

/** An old tournament from `{team name: place}`. */
export const enterPodium = (admin, organization, year, places, type = 'open') =>
  admin.post(`/admin/organizations/${organization.id}/past-tournaments`, {
    name: `Nationals ${year} ${type}`,
    startDate: String(year),
    seriesName: 'Nationals',
    divisions: [
      { name: type, type, placings: Object.entries(places).map(([name, place]) => ({ name, place })) },
    ],
  });
