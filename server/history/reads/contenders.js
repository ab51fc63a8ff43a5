import { sql } from 'kysely';
import { preparedVariants } from '../../storage/queries.js';
import { aboveZero, listIn } from '../../storage/sql.js';
import { scopeOf } from '../projection/scopes.js';
import { daysOf, editionsInView, shapeOfView, withinYears } from './narrowing.js';

/*
 * A range of years has no stored totals, and adding up all of its results would read much of the archive.
 * The stored totals bound it instead. The best of each season and of all time give a floor that the last wanted place must
 * reach, and nobody reaches it without as much in all time, and a share of it in some season.
 */

// Over more seasons than this, all-time totals are the tighter bound.
const FEW_SEASONS = 4;
const LIKELY_A_PLACE = 3;
const ALL_TIME = [undefined];
const EVERYONE = 1_000_000_000;

const findSeasons = preparedVariants((db, $, shape) =>
  editionsInView(db, $, shape).clearSelect().select('season').distinct(),
);

const findLeading = preparedVariants((db, $, stat) =>
  db
    .selectFrom('leader_totals')
    .select('playerId')
    .where('scope', '=', $.scope)
    // SQLite ends its walk at the first lower bound that it is given.
    .where(stat, '>=', $.least)
    .where(aboveZero(stat))
    .orderBy(stat, 'desc')
    .limit($.most),
);

/** The results in a view of the players in `$.playerIds`, with their `team_results`. */
export const resultsOfPlayers = (db, $, shape) =>
  db
    .selectFrom('player_results as result')
    .crossJoin('team_results')
    .whereRef('team_results.entryId', '=', 'result.entryId')
    .where('result.playerId', 'in', listIn(db, $.playerIds))
    .$call(withinYears($, shape, 'result'))
    .where('team_results.organizationId', '=', $.organizationId)
    .$if(shape.byDivision, (query) => query.where('team_results.division', '=', $.division));

const findValues = preparedVariants((db, $, shape) =>
  resultsOfPlayers(db, $, shape)
    .select(['result.playerId', sql`coalesce(sum(${sql.ref(`result.${shape.stat}`)}), 0)`.as('value')])
    .groupBy('result.playerId')
    .orderBy('value', 'desc'),
);

/** The ids of everyone who is in the first `places` of an organization's leaders in a range of years. */
export async function contendersIn(db, view, stat, places) {
  const shape = { stat, ...shapeOfView(view) };
  const values = { ...view, ...daysOf(view) };
  const lastWanted = (ranked) => ranked[places - 1]?.value || 1;
  async function leadingIn(seasons, least, most) {
    const ids = [];
    for (const season of seasons) {
      const leading = await findLeading(stat)(db, { scope: scopeOf({ ...view, season }), least, most });
      for (const { playerId } of leading) ids.push(playerId);
    }
    return ids;
  }
  const valuesOf = (ids) => findValues(shape)(db, { ...values, playerIds: JSON.stringify(ids) });

  const seasons = (await findSeasons(shapeOfView(view))(db, values)).map(({ season }) => season);
  if (seasons.length === 0) return [];
  const isFew = seasons.length <= FEW_SEASONS;
  const likely = [
    ...(await leadingIn(seasons, 1, Math.ceil((LIKELY_A_PLACE * places) / seasons.length))),
    ...(isFew ? [] : await leadingIn(ALL_TIME, 1, LIKELY_A_PLACE * places)),
  ];
  const floor = lastWanted(await valuesOf(likely));
  const [bounds, least] = isFew ? [seasons, Math.ceil(floor / seasons.length)] : [ALL_TIME, floor];
  const able = await valuesOf(await leadingIn(bounds, least, EVERYONE));
  return able.filter(({ value }) => value >= lastWanted(able)).map(({ playerId }) => playerId);
}
