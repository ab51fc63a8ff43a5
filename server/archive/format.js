import { z } from 'zod';
import { archivedEvents } from './events.js';
import { count, day, flag, instant, name, ordinal, text } from './values.js';
import * as field from '@ultimate-tracker/rules/fields';
import { limitFields } from '@ultimate-tracker/rules/formatInput';
import { DOUBLE_ZERO, fromStoredShirt, toStoredShirt } from '@ultimate-tracker/rules/shirts';
import { MAX_SPIRIT_MARK, SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

export const FORMAT = 'ultimate-tracker-archive';
export const VERSION = 2;

const { id } = field;
const logoUrl = field.logoUrl.nullable();
const source = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pool'), poolId: id, rank: ordinal }),
  z.object({ kind: z.enum(['winner', 'loser']), round: ordinal, position: ordinal }),
  z.object({ kind: z.literal('team'), teamId: id }),
  z.object({ kind: z.literal('bye') }),
]);
const carried = z.object({ clubId: id.nullish(), teamId: id.nullish(), entryIds: z.array(id) }).nullable();
const settledTie = z.object({ rank: ordinal, teamIds: z.array(id) }).nullable();
const shirtNumber = z.union([count, z.literal(DOUBLE_ZERO)]).nullable();

const each = (names, schema) => Object.fromEntries(names.map((column) => [column, schema]));
const unknownOr = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([key, schema]) => [key, schema.nullable()]));

// A record's fields are columns of its table. Any column that is not named here stays on the server.
const RECORDS = {
  logo: { table: 'media', fields: { id: z.string().max(100), bytes: z.base64().max(4_000_000) } },
  organization: {
    table: 'organizations',
    fields: { id, kind: z.enum(['federation', 'league', 'club']), name, country: field.country, logoUrl },
  },
  affiliation: {
    table: 'affiliations',
    fields: { federationId: id, memberId: id, federationAgreed: flag, memberAgreed: flag },
  },
  series: { table: 'series', fields: { id, organizationId: id, name } },
  team: {
    table: 'teams',
    fields: {
      id,
      canonicalId: id,
      name,
      country: field.country,
      logoUrl,
      ...unknownOr({ gender: field.divisionType, organizationId: id, clubId: id }),
    },
  },
  player: {
    table: 'players',
    fields: {
      id,
      canonicalId: id,
      name,
      sortName: text,
      hidden: flag,
      ...unknownOr({ gender: field.gender, email: field.email, organizationId: id }),
    },
  },
  merge: {
    table: 'merges',
    fields: {
      id,
      kind: z.enum(['team', 'player']),
      keptId: id,
      mergedId: id,
      organizationId: id.nullable(),
      at: instant,
      ...unknownOr({ batchId: id }),
      carried,
    },
  },
  tournament: {
    table: 'tournaments',
    fields: {
      id,
      name,
      country: field.country,
      startDate: day,
      endDate: day,
      status: z.enum(['draft', 'live', 'finished']),
      timeZone: field.timeZone,
      season: name,
      pastLastDay: flag,
      ...unknownOr({ organizationId: id, seriesId: id }),
    },
  },
  division: {
    table: 'divisions',
    fields: {
      id,
      tournamentId: id,
      name,
      type: field.divisionType,
      ...limitFields(),
      tiebreak: z.enum(['default', 'wfdf']),
    },
  },
  entry: {
    table: 'entries',
    fields: {
      ...each(['id', 'tournamentId', 'divisionId', 'teamId'], id),
      name,
      logoUrl,
      ...each(['confirmed', 'declined', 'withdrawn'], flag),
      ...unknownOr({ clubId: id, place: ordinal, publishedSpirit: z.number() }),
    },
  },
  pool: { table: 'pools', fields: { id, divisionId: id, name } },
  poolTeam: {
    table: 'pool_teams',
    fields: {
      poolId: id,
      teamId: id,
      position: count,
      withdrawn: flag,
      settledTie,
      ...each(['publishedRank', 'publishedGames', 'publishedWins', 'publishedLosses'], count.nullable()),
      ...each(['publishedPointsFor', 'publishedPointsAgainst'], count.nullable()),
    },
  },
  game: {
    table: 'games',
    fields: {
      ...each(['id', 'tournamentId', 'divisionId'], id),
      ...each(['poolId', 'teamAId', 'teamBId'], id.nullable()),
      ...each(['stage', 'label', 'sourceA', 'sourceB', 'field'], text.nullable()),
      ...unknownOr({ startTime: instant, day: day, time: z.iso.time(), finalAt: instant, minutes: count }),
      ...limitFields(),
      events: archivedEvents,
    },
  },
  spiritSheet: {
    table: 'spirit_scores',
    fields: {
      ...each(['id', 'gameId', 'fromTeamId', 'toTeamId'], id),
      ...each(SPIRIT_CATEGORIES, count.max(MAX_SPIRIT_MARK).nullable()),
      total: count,
      comment: text,
      byCaptain: flag,
      submittedAt: instant,
    },
  },
  bracketSlot: {
    table: 'bracket_slots',
    fields: {
      id,
      divisionId: id,
      ...each(['round', 'position', 'place', 'loserPlace'], count),
      gameId: id.nullable(),
      sourceA: source,
      sourceB: source,
    },
  },
  rosterEntry: {
    table: 'roster_entries',
    fields: {
      ...each(['id', 'tournamentId', 'teamId', 'playerId'], id),
      captain: flag,
      disowned: flag,
      number: shirtNumber,
      divisionId: id.nullable(),
      ...each(['importedGoals', 'importedAssists', 'importedBlocks', 'importedGames'], count.nullable()),
    },
  },
  award: {
    table: 'awards',
    fields: {
      ...each(['id', 'tournamentId', 'playerId'], id),
      title: name,
      medal: z.enum(['gold', 'silver', 'bronze', 'special']),
    },
  },
};

/** What a record of version 1 means by the fields that it lacks. */
export const UNSAID_IN_VERSION_1 = {
  merge: { batchId: null, carried: null },
  tournament: { pastLastDay: false },
  entry: { confirmed: true, declined: false, withdrawn: false },
  poolTeam: { withdrawn: false, settledTie: null },
  game: { minutes: null },
};

/** How a field differs from its column. */
function codecOf(column, schema) {
  if (schema === flag) return { read: Boolean, write: Number };
  if ([source, carried, settledTie].includes(schema))
    return { read: JSON.parse, write: (value) => value && JSON.stringify(value) };
  if (schema === shirtNumber) return { read: fromStoredShirt, write: toStoredShirt };
  if (column === 'bytes')
    return { read: (bytes) => bytes.toString('base64'), write: (data) => Buffer.from(data, 'base64') };
  return { read: (value) => value, write: (value) => value };
}

function recordKind([kind, { table, fields }]) {
  const codecs = Object.entries(fields).map(([column, schema]) => [column, codecOf(column, schema)]);
  const convert = (direction) => (values) =>
    Object.fromEntries(codecs.map(([column, codec]) => [column, codec[direction](values[column])]));
  return [kind, { table, schema: z.object(fields), recordOf: convert('read'), rowOf: convert('write') }];
}

/** For each kind of record: its `table`, its `schema`, `recordOf(row)` and `rowOf(record)`. Parents come first. */
export const KINDS = new Map(Object.entries(RECORDS).map(recordKind));
