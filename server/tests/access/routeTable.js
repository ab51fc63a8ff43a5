import { drawLogo } from '../../sample/logos.js';
import { recorder } from '../support/fixtures.js';
import { fileForm, MARKS, placingsForm } from '../support/scene.js';

const under = (prefix, endings) =>
  endings.split(' ').map((ending) => `GET ${prefix}${ending === '.' ? '' : `/${ending}`}`);
const withoutBodies = (routes) => routes.map((route) => [route]);
const named = { name: 'Another name' };
const inColombia = { ...named, country: 'CO' };
const tournament = { ...inColombia, startDate: '2030', endDate: '2030' };
const firstRound = { startTime: '2030-01-01T09:00:00Z', fields: ['1'] };
const guest = { email: 'guest@example.org' };
const logo = await drawLogo(2);

/** Anyone may read these. */
const PUBLIC = withoutBodies([
  ...under('', 'health tournaments explore explore/countries organizations teams players media/{id}'),
  ...under('/history', 'tournaments seasons'),
  ...under('/tournaments/{id}', '. games teams/{teamId}/roster standings bracket placings awards spirit'),
  ...under('/tournaments/{id}', 'calendar pool-tables report.pdf report.csv editions leaders team-stats'),
  ...under('/games/{id}', '. events spirit'),
  'GET /pools/{id}/standings',
  ...under(
    '/organizations/{id}',
    '. tournaments medals season-table leaders records members teams trophies players',
  ),
  ...under('/organizations/{id}', 'standings fixtures results'),
  ...under('/teams/{id}', '. seasons tournaments tournaments/{tournamentId} leaders opponents games'),
  ...under('/players/{id}', '. seasons teams awards tournaments games partners'),
]);

/** The way in. */
const SIGN_IN = [
  ['POST /auth/code', { email: 'owner@private.example.org' }],
  ['POST /auth/verify', { email: 'nobody@example.org', code: '000000' }],
];

/** These need an account, and concern it alone or make something new. The last two end the session. */
const ACCOUNT = (ids) => [
  ...withoutBodies(
    under('/me', '. tournaments games notices organizations merge-requests inbox entries export'),
  ),
  ...withoutBodies(under('/admin', 'teams players')),
  ['PATCH /me', { displayName: 'Someone' }],
  ['POST /media', fileForm('logo.webp', logo)],
  ['POST /admin/tournaments', tournament],
  ['POST /admin/teams', inColombia],
  ['POST /admin/players', { ...named, gender: 'woman', email: 'zenobia@private.example.org' }],
  ['POST /admin/organizations', { ...inColombia, kind: 'club' }],
  ['POST /admin/merges/preview', { kind: 'player', keepId: ids.hiddenId, mergeId: ids.registeredId }],
  ['POST /me/claims', { playerId: ids.registeredId }],
  ['POST /me/email/codes', guest],
  ['DELETE /me'],
  ['POST /auth/sign-out'],
];

/** These are for whoever runs the tournament that they name. */
export function tournamentRoutes(ids) {
  const {
    tournaments: tournamentId,
    divisions: divisionId,
    teams: teamId,
    opponentId,
    registeredId: playerId,
  } = ids;
  const team = (id) => ({ kind: 'team', teamId: id });
  const eventIds = [ids.refusedEventId];
  return [
    ...withoutBodies(under('/admin/tournaments/{id}', 'organizers dashboard audit imported-totals')),
    ...withoutBodies(
      under('/admin', 'rosters/suggestions games/{id}/scorekeepers games/{id}/refused-events'),
    ),
    ['PATCH /admin/tournaments/{id}', named],
    ['POST /admin/tournaments/{id}/organizers', guest],
    ['POST /admin/divisions', { tournamentId, ...named, type: 'open' }],
    ['PATCH /admin/divisions/{id}', named],
    ['POST /admin/teams', { ...inColombia, divisionId }],
    ['POST /admin/entries', { divisionId, teamId }],
    ['PATCH /admin/entries/{id}', named],
    ['POST /admin/roster-entries', { tournamentId, teamId, playerId }],
    ['PATCH /admin/roster-entries/{id}', { number: 9 }],
    ['POST /admin/rosters', { tournamentId, teamId, players: [{ playerId }] }],
    ['POST /admin/pools', { divisionId, ...named, teamIds: [] }],
    ['PATCH /admin/pools/{id}', named],
    ['PUT /admin/pools/{id}/ranks', { ranks: [{ teamId, rank: 1 }] }],
    ['POST /admin/pools/{id}/round-robin', firstRound],
    ['POST /admin/pools/{id}/late-team', { ...firstRound, ...inColombia, preview: true }],
    ['POST /admin/entries/{id}/withdrawal', { preview: true }],
    ['DELETE /admin/entries/{id}/withdrawal'],
    ['POST /admin/tournaments/{id}/delay', { day: '2030-01-01', minutes: 30, preview: true }],
    ['PUT /admin/roster-entries/{id}/totals', { goals: 1, assists: null, blocks: null, games: 1 }],
    ['POST /admin/games', { divisionId }],
    ['PATCH /admin/games/{id}', { field: '2' }],
    ['POST /games/{id}/events', { events: [recorder('another phone')('timeout')] }],
    ['POST /games/{id}/corrections', { reason: 'Seen on video', events: [{ type: 'goal', teamId }] }],
    ['POST /games/{id}/spirit', { fromTeamId: opponentId, ...MARKS }],
    ['POST /admin/games/{id}/refused-events/adopt', { eventIds, reason: 'It was called' }],
    ['POST /admin/games/{id}/refused-events/dismiss', { eventIds }],
    ['POST /tournaments/{id}/bracket/seed', { divisionId }],
    ['POST /admin/bracket-slots', { divisionId, sourceA: team(teamId), sourceB: team(opponentId), place: 1 }],
    ['PATCH /admin/bracket-slots/{id}', { sourceA: team(teamId) }],
    ['POST /admin/bracket-slots/{id}/resolve', { action: 'keep' }],
    ['PUT /admin/divisions/{id}/placings', { places: [{ teamId, place: 2 }] }],
    ['POST /admin/awards', { tournamentId, playerId, title: 'Rookie', medal: 'special' }],
    ['PATCH /admin/awards/{id}', { title: 'Best player' }],
    ['DELETE /admin/tournaments/{id}/organizers/{userId}'],
    ...[
      'awards',
      'bracket-slots',
      'games',
      'pools',
      'roster-entries',
      'entries',
      'divisions',
      'tournaments',
    ].map((records) => [`DELETE /admin/${records}/{id}`]),
  ];
}

/** These are for whoever looks after the organization, team or player that they name. */
function ownerRoutes(ids) {
  const { organizations: organizationId, clubId } = ids;
  const [keepId, mergeId] = ids.opponentPlayerIds;
  const split = { playerId: ids.hiddenId, tournamentIds: [ids.earlier.tournaments] };
  const placings = [{ place: 1, ...named }];
  return [
    ...withoutBodies(
      under('/admin/organizations/{id}', 'admins affiliations duplicates teams players audit imports export'),
    ),
    ...withoutBodies(
      under(
        '/admin',
        'players/{id} players/{id}/splits merges imports/{id} organizations/{id}/merge-batches',
      ),
    ),
    ['POST /admin/tournaments', { ...tournament, organizationId }],
    ['POST /admin/teams', { ...inColombia, clubId }],
    ['PATCH /admin/teams/{id}', named],
    ['PATCH /admin/players/{id}', { hidden: false, email: 'mine@example.org' }],
    ['PATCH /admin/organizations/{id}', named],
    ['POST /admin/organizations/{id}/admins', guest],
    ['POST /admin/affiliations', { federationId: organizationId, memberId: clubId }],
    ['PATCH /admin/series/{id}', named],
    ['POST /admin/merges', { kind: 'player', keepId, mergeId }],
    ['POST /admin/organizations/{id}/merge-batches', { kind: 'player', expected: 1 }],
    ['DELETE /admin/merge-batches/{id}'],
    ['POST /admin/splits/preview', split],
    ['POST /admin/splits', split],
    ['DELETE /admin/splits/{id}'],
    ['POST /admin/handovers', { kind: 'team', id: ids.opponentId, organizationId: clubId }],
    ['POST /admin/merge-requests', { kind: 'player', keepId: ids.registeredId, mergeId }],
    ['POST /admin/merge-requests/{id}/accept'],
    ['POST /admin/organizations/{id}/duplicates/dismiss', { kind: 'player', ids: [keepId, mergeId] }],
    [
      'POST /admin/organizations/{id}/past-tournaments',
      { ...named, startDate: '1990', divisions: [{ ...named, type: 'open', placings }] },
    ],
    ['POST /admin/organizations/{id}/imports', placingsForm()],
    ['POST /admin/imports/{id}/undo'],
    ['DELETE /admin/merge-requests/{requestId}'],
    ['DELETE /admin/merges/{id}'],
    ['DELETE /admin/affiliations/{federationId}/{memberId}'],
    ['DELETE /admin/players/{id}'],
    ['DELETE /admin/teams/{id}'],
    ['DELETE /admin/organizations/{id}'],
    ['DELETE /admin/organizations/{id}/admins/{userId}'],
  ];
}

/** Every route as `[method and path, body]`, by who may call it. */
export const routeTable = (ids) => ({
  public: PUBLIC,
  signIn: SIGN_IN,
  account: ACCOUNT(ids),
  player: [['PUT /me/entries/{rosterEntryId}', { disowned: true }]],
  asked: [['POST /me/inbox/answers', { kind: 'merge', id: ids.inboxId, accept: false }]],
  codeHolder: [['POST /me/email', { email: 'owner@private.example.org', code: '000000', ownCode: '000000' }]],
  owner: [...tournamentRoutes(ids), ...ownerRoutes(ids)],
});
