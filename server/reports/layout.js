import { translatorFor } from '../http/translate.js';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

// A column is a row's key and its share of the page's width.
const text = (key, share) => ({ key, share, numeric: false });
const number = (key, share = 1, decimals = 0) => ({ key, share, numeric: true, decimals });
const numbers = (keys, share, decimals) => keys.map((key) => number(key, share, decimals));

const RECORD = ['played', 'wins', 'draws', 'losses', 'pointsFor', 'pointsAgainst', 'differential'];
const TALLIES = ['goals', 'assists', 'blocks'];
const COLUMNS = {
  placings: [number('place'), text('name', 11)],
  standings: [
    number('rank'),
    text('name', 3),
    ...numbers(RECORD.slice(0, 4), 0.85),
    ...numbers(RECORD.slice(4)),
    text('tiebreak', 2.4),
  ],
  results: [
    text('when', 1.9),
    text('field', 1.1),
    text('stage', 1.8),
    text('teamA', 2.5),
    ...numbers(['scoreA', 'scoreB'], 0.6),
    text('teamB', 2.5),
    text('note', 1.9),
  ],
  teamStats: [text('name', 4), ...numbers(RECORD), ...numbers(['assists', 'blocks'], 1.25)],
  playerStats: [
    text('playerName', 3),
    text('teamName', 3),
    ...numbers([...TALLIES, 'gamesPlayed'], 1.1),
    text('note', 1.8),
  ],
  spiritRanking: [
    number('rank'),
    text('name', 3.5),
    number('sheets'),
    ...numbers([...SPIRIT_CATEGORIES, 'average'], 1.1, 2),
  ],
  awards: [text('award', 3), text('medal', 1), text('playerName', 3), text('teamName', 3)],
};

function stageOf({ poolName, slot, label }, t) {
  if (!slot) return poolName ?? label;
  if (slot.place > 1) return t('forPlace', { place: slot.place });
  return (
    { 2: t('final'), 3: t('semiFinal'), 5: t('quarterFinal') }[slot.loserPlace] ??
    t('round', { number: slot.round })
  );
}

function noteOn(game, t) {
  if (game.cancelled) return t('cancelled');
  if (game.needsReview) return t('needsReview');
  if (game.slot?.flagged) return t('flagged');
  if (game.outcome === null) return t(game.status);
  const [winner, loser] =
    game.winnerId === game.teamAId ? [game.teamA, game.teamB] : [game.teamB, game.teamA];
  if (game.outcome === 'forfeit')
    return game.winnerId ? t('forfeitedBy', { team: loser.name }) : t('doubleForfeit');
  return game.outcome === 'unscored' ? t('wonBy', { team: winner.name }) : null;
}

function resultRow(game, t) {
  const scored = game.outcome === 'played';
  return {
    when: [game.day, game.time].filter(Boolean).join(' '),
    field: game.field,
    stage: stageOf(game, t),
    teamA: game.teamA?.name ?? t('toBeDecided'),
    scoreA: scored ? game.scoreA : null,
    scoreB: scored ? game.scoreB : null,
    teamB: game.teamB?.name ?? t('toBeDecided'),
    note: noteOn(game, t),
  };
}

function divisionTables(division, t) {
  const withTiebreak = (row) => ({
    ...row,
    tiebreak: row.shared ? t('sharedRank') : row.decidedBy && t(`tiebreaks.${row.decidedBy}`),
  });
  return [
    ['placings', division.placings.filter(({ place }) => place !== null)],
    ...division.pools.map((pool) => ['standings', pool.rows.map(withTiebreak), pool.name]),
    ['results', division.games.map((game) => resultRow(game, t))],
    ['spiritRanking', division.spirit.some(({ sheets }) => sheets > 0) ? division.spirit : []],
    ['teamStats', division.teams.filter(({ played }) => played > 0)],
    ['playerStats', division.players.map((row) => ({ ...row, note: row.imported ? t('imported') : null }))],
  ].map(([kind, rows, poolName]) => ({ kind, rows, prefix: [division.name, poolName] }));
}

function cellOf(row, { key, numeric, decimals }) {
  if (row[key] == null) return null;
  return numeric ? Number(row[key].toFixed(decimals)) : row[key];
}

/** Turns a tournament's facts into titled tables in one language. The PDF and the CSV both print these. */
export function layOutReport({ tournament, divisions, awards }, language) {
  const t = (key, values) => translatorFor(language)(`report.${key}`, values);
  const tables = [
    ...divisions.flatMap((division) => divisionTables(division, t)),
    {
      kind: 'awards',
      rows: awards.map((award) => ({ ...award, award: award.title, medal: t(`medals.${award.medal}`) })),
      prefix: [],
    },
  ].filter(({ rows }) => rows.length > 0);
  const undecided = divisions.some(({ provisional }) => provisional);
  const dates = [...new Set([tournament.startDate, tournament.endDate])].join(' – ');
  const country = new Intl.DisplayNames(language, { type: 'region' }).of(tournament.country);

  return {
    language,
    title: tournament.name,
    notes: [
      [t('title'), dates, country, tournament.timeZone].filter(Boolean).join(' · '),
      ...(undecided ? [t('provisional')] : []),
      ...(tables.length === 0 ? [t('empty')] : []),
    ],
    tables: tables.map(({ kind, rows, prefix }) => ({
      title: [...prefix, t(kind)].filter(Boolean).join(' · '),
      columns: COLUMNS[kind].map((column) => ({ ...column, label: t(column.key) })),
      rows: rows.map((row) => COLUMNS[kind].map((column) => cellOf(row, column))),
    })),
  };
}

/** One sheet with the tables under each other. Every row has the same width, as strict readers expect. */
export function reportCsvRows({ title, notes, tables }) {
  const rows = [
    [title],
    ...notes.map((note) => [note]),
    ...tables.flatMap((table) => [[], [table.title], table.columns.map(({ label }) => label), ...table.rows]),
  ];
  const width = tables.reduce((widest, { columns }) => Math.max(widest, columns.length), 1);
  return rows.map((row) => Array.from({ length: width }, (_, index) => row[index] ?? null));
}
