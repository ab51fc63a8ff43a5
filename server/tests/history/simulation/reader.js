import { parse } from 'csv-parse/sync';
import { get } from 'es-toolkit/compat';
import assert from 'node:assert/strict';

// The heading under which a file must have each figure, if its table shows that figure at all.
const HEADINGS = {
  rank: 'Rank',
  place: 'Place',
  season: 'Season',
  value: 'Value',
  tournaments: 'Tournaments',
  goals: 'Goals',
  assists: 'Assists',
  blocks: 'Blocks',
  gamesPlayed: 'Games played',
  offencePoints: 'Offence points',
  defencePoints: 'Defence points',
  holds: 'Holds',
  breaks: 'Breaks',
  gold: 'Gold',
  silver: 'Silver',
  bronze: 'Bronze',
  points: 'Points',
  games: 'Games',
  wins: 'Wins',
  losses: 'Losses',
  pointsFor: 'Points for',
  pointsAgainst: 'Points against',
  scoreA: 'Score A',
  scoreB: 'Score B',
  total: 'Total',
  firstYear: 'First year',
  lastYear: 'Last year',
};

const inAnyOrder = (rows, keys, cellOf) =>
  rows.map((row) => keys.map((key) => `${key}=${cellOf(row, key) ?? ''}`).join(' ')).sort();
const field = (row, key) => row[key];
// A team with no games on file has an unknown record, and not one of zeros.
const RECORD = ['games', 'wins', 'losses', 'pointsFor', 'pointsAgainst'];
const asFiled = (row, key) => (row.games === 0 && RECORD.includes(key) ? null : row[key]);

/** Compares what a fan reads with the truth. Only the fields that the truth names are looked at. */
export function readerOf(fan) {
  const address = (path, filters) =>
    `${path}?${new URLSearchParams(Object.entries(filters).filter(([, value]) => value !== undefined))}`;
  const same = (actual, expected, where) => assert.deepEqual({ [where]: actual }, { [where]: expected });

  return {
    /** `truth` is keyed by paths into the reply, such as `totals.goals`. */
    async page(path, truth) {
      const reply = await fan.get(path);
      same(Object.fromEntries(Object.keys(truth).map((key) => [key, get(reply, key)])), truth, path);
      return reply;
    },

    /** A short page from the middle of a ranked table, whose ranks must be those of the whole. */
    async ranks(path, filters, truth) {
      const url = address(path, { ...filters, offset: 1, limit: 2 });
      const best = truth.toSorted((a, b) => a.rank - b.rank).slice(1, 3);
      const keys = ['rank', filters.stat];
      same(inAnyOrder((await fan.get(url)).rows, keys, field), inAnyOrder(best, keys, field), url);
    },

    /** A table as JSON, whose rows `rowsIn` finds, and as CSV. */
    async table(path, filters, truth, rowsIn = (reply) => reply.rows) {
      const url = address(path, { limit: 200, ...filters });
      const keys = Object.keys(truth[0] ?? {});
      same(inAnyOrder(rowsIn(await fan.get(url)), keys, field), inAnyOrder(truth, keys, field), url);

      const [headings, ...lines] = parse(await fan.get(`${url}&format=csv`), { bom: true });
      const filed = keys.filter((key) => headings.includes(HEADINGS[key]));
      const cellOf = (line, key) => line[headings.indexOf(HEADINGS[key])];
      same(inAnyOrder(lines, filed, cellOf), inAnyOrder(truth, filed, asFiled), `${url}&format=csv`);
    },
  };
}
