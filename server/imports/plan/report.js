import { namesAFinal } from '../values/words.js';
import { groupBy } from './collections.js';

const MOST_NAMES = 500;
const MOST_DOUBTS = 2000;
const MOST_TOURNAMENTS_KEPT = 30;
const MOST_BRIEF_ROWS = 300;

const byName = new Intl.Collator('en', { numeric: true }).compare;

function newAndMatched(items, isNew, describe) {
  const listed = (group) =>
    group
      .slice(0, MOST_NAMES)
      .map(describe)
      .sort((a, b) => byName(a.name, b.name));
  const groups = groupBy(items, isNew);
  const [created, matched] = [groups.get(true) ?? [], groups.get(false) ?? []];
  return {
    newCount: created.length,
    matchedCount: matched.length,
    new: listed(created),
    matched: listed(matched),
  };
}

/** A phone is sent the first rows for each reason; `counts` always covers them all. */
function listRows(log, isBrief) {
  const rows = log.sorted();
  const byCode = [...groupBy(rows, ({ code }) => code)];
  return {
    rows: isBrief ? byCode.flatMap(([, group]) => group.slice(0, MOST_BRIEF_ROWS)) : rows,
    counts: Object.fromEntries(byCode.map(([code, group]) => [code, group.length])),
  };
}

/** What an import does, or would do, as the admin is shown it. */
export function reportOf({ draft, teams, players, notes }, file) {
  const skipped = listRows(file.skipped, draft.options.brief);
  const tournaments = new Set(file.records.map(({ tournament }) => tournament));
  const pools = new Set(file.records.filter(({ type }) => type === 'tableRow').map(({ pool }) => pool));
  const isUnwritten = (row) => draft.options.dryRun && draft.isNew(row);
  return {
    added: draft.added,
    skipped: skipped.rows,
    skippedCounts: skipped.counts,
    warnings: listRows(file.warnings, draft.options.brief).rows,
    sheets: file.sheets,
    tournaments: newAndMatched(
      tournaments,
      (row) => draft.isNew(row),
      (row) => ({ id: isUnwritten(row) ? null : row.id, name: row.name, season: row.season }),
    ),
    teams: newAndMatched(
      teams.matches.values(),
      ({ team, written }) => team.isNew && team.name === written,
      ({ team, written, type }) => ({ name: team.name, written, type }),
    ),
    players: newAndMatched(
      players.matches,
      ({ isNew }) => isNew,
      ({ name, teams: played }) => ({ name, team: played.at(-1)?.name }),
    ),
    doubts: [...draft.doubts.values()].slice(0, MOST_DOUBTS),
    doubtCount: draft.doubts.size,
    finalPoolChoices: [...pools].filter(namesAFinal).slice(0, MOST_NAMES),
    spiritWithoutGame: notes.spiritWithoutGame,
  };
}

/** The part of a report that is kept with the import. It names no person. */
export const summaryOf = ({ added, skippedCounts, tournaments }) => ({
  added,
  skippedCount: Object.values(skippedCounts).reduce((sum, count) => sum + count, 0),
  tournaments: [...tournaments.new, ...tournaments.matched].slice(0, MOST_TOURNAMENTS_KEPT),
  tournamentCount: tournaments.newCount + tournaments.matchedCount,
});
