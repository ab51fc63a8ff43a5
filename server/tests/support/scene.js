import { drawLogo } from '../../sample/logos.js';
import { recorder, scheduleGame, setUpDivision, setUpTeam } from './fixtures.js';

/** What no outsider may read, and the player whose account the tests delete. */
export const SECRETS = {
  hiddenName: 'Zenobia Quillfeather',
  hiddenAlias: 'Zeno Quillfeather',
  hiddenEmail: 'zenobia@private.example.org',
  registeredEmail: 'unclaimed@private.example.org',
  comment: 'Their sideline was rude',
};
export const CAPTAIN = {
  name: 'Philippa Thornquist',
  email: 'philippa@private.example.org',
  gender: 'woman',
};
export const MARKS = { rules: 2, fouls: 2, fairness: 3, attitude: 2, communication: 2 };

export function fileForm(name, content) {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}
const logoForm = async () => fileForm('logo.webp', await drawLogo(1));
export const placingsForm = () =>
  fileForm('old.csv', 'Tournament,Year,Place,Team\nOld Cup,1999,1,Elders\nOld Cup,1999,2,Sages\n');

/** A final game with a goal undone, a correction and a late event that is kept for the organizer. */
async function playFirstGame(organizer, game, [scorerId, assistId], comment) {
  const record = recorder();
  const teamId = game.teamAId;
  const events = [
    record('pullStart', { teamId, ratio: 'W4' }),
    record('line', { teamId, playerIds: [scorerId, assistId] }),
    record('line', { teamId: game.teamBId, playerIds: [] }),
    record('block', { teamId, playerIds: [scorerId] }),
    record('goal', { teamId, scorerId, assistId }),
    record('goal', { teamId, scorerId: assistId, assistId: scorerId }),
    record('goal', { teamId: game.teamBId }),
  ];
  events.push(record('undo', { targetEventId: events.at(-1).id }), record('end'));
  const path = `/games/${game.id}`;
  await organizer.post(`${path}/events`, { events });
  await organizer.post(`${path}/corrections`, {
    reason: 'On the paper sheet',
    events: [{ type: 'goal', teamId }],
  });
  const late = record('timeout');
  await organizer.send('POST', `${path}/events`, { events: [late] });
  await organizer.post(`${path}/spirit`, { fromTeamId: teamId, ...MARKS, comment });
  return late.id;
}

/**
 * A tournament with one of everything, made through the API. The team `teamId` plays in it with the two
 * `starIds` on its roster, against a new team. Gives the ids, named after their place in a route's path.
 */
export async function stageTournament(
  organizer,
  fields,
  { teamId, starIds, opponent, comment = SECRETS.comment },
) {
  const { tournament, division } = await setUpDivision(organizer, { tournament: fields });
  const tournamentId = tournament.id;
  const divisionId = division.id;
  const entry = await organizer.post('/admin/entries', { divisionId, teamId });
  const rival = await setUpTeam(organizer, division, opponent);
  const players = starIds.map((playerId) => ({ playerId, captain: true }));
  const { entries } = await organizer.post('/admin/rosters', { tournamentId, teamId, players });
  const pool = await organizer.post('/admin/pools', {
    divisionId,
    name: 'Pool A',
    teamIds: [teamId, rival.id],
  });
  const game = await scheduleGame(organizer, division, { id: teamId }, rival, { poolId: pool.id });
  const refusedEventId = await playFirstGame(organizer, game, starIds, comment);

  const bracket = await organizer.post(`/tournaments/${tournamentId}/bracket/seed`, {
    scorekeeperIds: [organizer.user.id],
  });
  const [slot] = bracket.divisions[0].slots;
  const opening = recorder()('goal', { teamId, scorerId: starIds[0] });
  await organizer.post(`/games/${slot.gameId}/events`, { events: [opening] });
  await organizer.put(`/admin/divisions/${divisionId}/placings`, { places: [{ teamId, place: 1 }] });
  const awards = [];
  for (const playerId of starIds)
    awards.push(
      await organizer.post('/admin/awards', { tournamentId, playerId, title: 'MVP', medal: 'gold' }),
    );

  return {
    tournaments: tournamentId,
    series: tournament.seriesId,
    season: tournament.season,
    divisions: divisionId,
    entries: entry.id,
    'roster-entries': entries[1].id,
    pools: pool.id,
    games: game.id,
    'bracket-slots': slot.id,
    awards: awards[0].id,
    liveGameId: slot.gameId,
    opponentId: rival.id,
    opponentPlayerIds: rival.playerIds,
    refusedEventId,
  };
}

async function stagePlayers(owner) {
  const register = async (player) => (await owner.post('/admin/players', { gender: 'woman', ...player })).id;
  const hiddenId = await register({ name: SECRETS.hiddenName, email: SECRETS.hiddenEmail });
  return {
    hiddenId,
    aliasId: await register({ name: SECRETS.hiddenAlias }),
    captainId: await register(CAPTAIN),
    registeredId: await register({ name: 'Una Registrada', email: SECRETS.registeredEmail }),
  };
}

/**
 * A federation with a club and two editions of a series, as `{owner, captain, ids}`.
 * One player's name is hidden only after she has played under two profiles that were then merged.
 */
export async function stageFederation(server) {
  const owner = await server.signIn('owner@private.example.org');
  const { logoUrl } = await owner.post('/media', await logoForm());
  const found = (kind, name) => owner.post('/admin/organizations', { kind, name, country: 'CO', logoUrl });
  const federation = await found('federation', 'Federación Ñandú');
  const club = await found('club', 'Harbour Club');
  await owner.post('/admin/affiliations', { federationId: federation.id, memberId: club.id });
  const team = await owner.post('/admin/teams', {
    name: '=Condors',
    country: 'CO',
    clubId: club.id,
    logoUrl,
  });
  const people = await stagePlayers(owner);

  const filing = { organizationId: federation.id, seriesName: 'Harbour Open' };
  const stage = (fields, starId, opponent) =>
    stageTournament(
      owner,
      { ...filing, ...fields },
      { teamId: team.id, starIds: [starId, people.captainId], opponent },
    );
  const earlier = await stage({ startDate: '2019-05-04', endDate: '2019-05-05' }, people.aliasId, 'Herons');
  const current = await stage({}, people.hiddenId, 'Otters');
  await owner.post('/admin/roster-entries', {
    tournamentId: current.tournaments,
    teamId: team.id,
    playerId: people.registeredId,
  });
  await owner.patch(`/admin/teams/${team.id}`, { name: 'Cóndores' });

  const merge = await owner.post('/admin/merges', {
    kind: 'player',
    keepId: people.hiddenId,
    mergeId: people.aliasId,
  });
  await owner.post('/admin/merges', {
    kind: 'team',
    keepId: current.opponentId,
    mergeId: earlier.opponentId,
  });
  await owner.patch(`/admin/players/${people.hiddenId}`, { hidden: true });
  const imported = await owner.post(`/admin/organizations/${federation.id}/imports`, placingsForm());

  const ids = {
    ...current,
    ...people,
    earlier,
    organizations: federation.id,
    clubId: club.id,
    teams: team.id,
    players: people.hiddenId,
    merges: merge.id,
    imports: imported.id,
    media: logoUrl.split('/').at(-1),
  };
  return { owner, captain: await server.signIn(CAPTAIN.email), ids };
}
