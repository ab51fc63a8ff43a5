import { compose, Readable } from 'node:stream';
import { createGzip } from 'node:zlib';
import { eventsToArchive } from './events.js';
import { FORMAT, VERSION } from './format.js';
import { ownedIds, tournamentIdsOf } from './scope.js';
import { createWriter } from './writer.js';

const EVENTS_PER_STEP = 300;

const line = (value) => `${JSON.stringify(value)}\n`;

/** A reason is what marks a correction, so one that is not ours to read is replaced and not dropped. */
const withReasonWithheld = ({ correctedBy, ...event }) =>
  event.reason ? { ...event, reason: 'Corrected' } : event;

async function* writeGames(db, writer, games, { own }) {
  let step = [];
  let weight = 0;
  for (const game of games) {
    const events = await eventsToArchive(db, game.id);
    step.push({ ...game, events: own ? events : events.map(withReasonWithheld) });
    weight += events.length + 1;
    if (weight < EVENTS_PER_STEP) continue;
    yield* writer.write('game', step);
    [step, weight] = [[], 0];
  }
  yield* writer.write('game', step);
}

async function* writeTournament(db, writer, tournament, { own }) {
  const inTournament = (table) => db.selectFrom(table).where('tournamentId', '=', tournament.id);
  const within = (table, column, parents) => db.selectFrom(table).where(column, 'in', parents.select('id'));
  const rowsOf = (query, ...order) =>
    (order.length > 0 ? order : ['id'])
      .reduce((sorted, column) => sorted.orderBy(column), query.selectAll())
      .execute();
  const pools = within('pools', 'divisionId', inTournament('divisions'));

  yield* writer.write('tournament', [tournament]);
  yield* writer.write('division', await rowsOf(inTournament('divisions')));
  yield* writer.write('pool', await rowsOf(pools));
  // These two name games, so they are read first: every game that they name is then in the list.
  const slots = await rowsOf(within('bracket_slots', 'divisionId', inTournament('divisions')));
  const sheets = await rowsOf(within('spirit_scores', 'gameId', inTournament('games')));
  yield* writeGames(db, writer, await rowsOf(inTournament('games')), { own });
  yield* writer.write('bracketSlot', slots);
  yield* writer.write('spiritSheet', own ? sheets : sheets.map((sheet) => ({ ...sheet, comment: '' })));
  // Likewise these are read after the games, so that every team and player in a game is listed.
  yield* writer.write('entry', await rowsOf(inTournament('entries')));
  yield* writer.write('poolTeam', await rowsOf(within('pool_teams', 'poolId', pools), 'poolId', 'teamId'));
  yield* writer.write('rosterEntry', await rowsOf(inTournament('roster_entries')));
  yield* writer.write('award', await rowsOf(inTournament('awards')));
}

/** An organization's archive as text, a few lines at a time. */
export async function* archiveLines(db, actor, organizationId) {
  const writer = createWriter(db, actor);
  yield line({ format: FORMAT, version: VERSION, organizationId });
  yield* writer.include('organization', [organizationId]);

  const affiliations = db
    .selectFrom('affiliations')
    .selectAll()
    .where((row) => row.or({ federationId: organizationId, memberId: organizationId }));
  yield* writer.write(
    'affiliation',
    await affiliations.orderBy('federationId').orderBy('memberId').execute(),
  );
  const series = db.selectFrom('series').selectAll().where('organizationId', '=', organizationId);
  yield* writer.write('series', await series.orderBy('id').execute());

  const teamIds = [
    ...(await ownedIds(db, 'teams', 'organizationId', organizationId)),
    ...(await ownedIds(db, 'teams', 'clubId', organizationId)),
  ];
  yield* writer.include('team', teamIds);
  for (const id of await tournamentIdsOf(db, organizationId, teamIds)) {
    const tournament = await db.selectFrom('tournaments').selectAll().where('id', '=', id).executeTakeFirst();
    const own = tournament?.organizationId === organizationId;
    if (own || (tournament && tournament.status !== 'draft'))
      yield* writeTournament(db, writer, tournament, { own });
  }
  yield* writer.include('player', await ownedIds(db, 'players', 'organizationId', organizationId));
  yield line({ end: { records: writer.count() } });
}

/** An organization's archive as a gzip stream, holding nothing that `actor`, its admin, may not read. */
export const exportArchive = (db, actor, organizationId) =>
  compose(Readable.from(archiveLines(db, actor, organizationId), { objectMode: false }), createGzip());
