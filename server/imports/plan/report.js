import { describeDoubts } from '../questions.js';
import { namesAFinal } from '../values/rounds.js';
import { groupBy } from './collections.js';
import { cellsFor, previewOf } from './preview.js';

const MOST_NAMES = 2000;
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
export function reportOf(plan, file) {
  const { draft, teams, players, notes } = plan;
  const skipped = listRows(file.skipped, draft.options.brief);
  const warnings = listRows(file.warnings, draft.options.brief);
  const tournaments = new Set(file.records.map(({ tournament }) => tournament));
  const pools = new Set(file.records.filter(({ type }) => type === 'tableRow').map(({ pool }) => pool));
  const isUnwritten = (row) => draft.options.dryRun && draft.isNew(row);
  const report = {
    added: draft.added,
    skipped: skipped.rows,
    skippedCounts: skipped.counts,
    warnings: warnings.rows,
    warningCounts: warnings.counts,
    sheets: file.sheets,
    tournaments: newAndMatched(
      tournaments,
      (row) => draft.isNew(row),
      (row) => ({ id: isUnwritten(row) ? null : row.id, name: row.name, season: row.season }),
    ),
    teams: newAndMatched(
      teams.spellings.values(),
      ({ key, match }) => match.team.ref === key,
      ({ key, name, scope, match }) => ({
        key,
        name: match.team.name,
        written: name,
        type: scope.split('/')[0],
      }),
    ),
    players: newAndMatched(
      players.matches,
      ([player]) => player.isNew,
      ([{ name }, { team, written }]) => ({
        key: players.keyFor(team, { name: written }),
        name,
        written,
        team: team.name,
      }),
    ),
    doubts: describeDoubts(draft.doubts.list().slice(0, MOST_DOUBTS)),
    doubtCount: draft.doubts.count,
    openCount: draft.doubts.open.length,
    finalPoolChoices: [...pools].filter(namesAFinal).slice(0, MOST_NAMES),
    spiritWithoutGame: notes.spiritWithoutGame,
  };
  if (!draft.options.dryRun) return report;
  report.preview = previewOf(plan, file.records);
  return { ...report, cells: cellsFor(report, file.rows) };
}

/** The part of a report that is kept with the import. It names no person. */
export const summaryOf = ({ added, skippedCounts, tournaments }) => ({
  added,
  skippedCount: Object.values(skippedCounts).reduce((sum, count) => sum + count, 0),
  tournaments: [...tournaments.new, ...tournaments.matched].slice(0, MOST_TOURNAMENTS_KEPT),
  tournamentCount: tournaments.newCount + tournaments.matchedCount,
});
