import { groupBy, partition, uniq, uniqBy } from 'es-toolkit';
import { choicesOf } from '../doubts.js';
import { soundsLikeAnEvent } from '../layout/headings.js';
import { positionOf, rowIndexesOf } from '../layout/identify.js';
import { withoutYear } from '../values/dates.js';
import { divisionTypeOf } from '../values/divisions.js';
import { readPlace } from '../values/numbers.js';
import { nameKey } from '@ultimate-tracker/rules/names';

const NAMES_SHOWN = 6;
const MOST_DIVISIONS = 8;
const ANSWER_FOR = { season: 'date', date: 'date', division: 'division' };

export const lacksTeam = ({ kind, columns }) => kind === 'rosters' && !('team' in columns);
const sameEvent = (a, b = '') => nameKey(withoutYear(a)) === nameKey(withoutYear(b));

/** A title's year or division counts only where the admin gives none, unless other titles give others. */
function dropOverruledTitles(blocks, answers) {
  for (const [role, answer] of Object.entries(ANSWER_FOR)) {
    if (uniq(blocks.map(({ context }) => context[role]).filter(Boolean)).length > 1) continue;
    for (const { context, table } of blocks) {
      const isDated =
        answer === 'date' && ['season', 'date', 'tournament'].some((field) => field in table.columns);
      if (context.loose[role] && (answers[answer] || isDated)) context[role] = undefined;
    }
  }
}

const hasChampion = ({ table: { kind, columns, sheet }, rows, context }) =>
  kind === 'podiums' ||
  (kind === 'placings' &&
    !context.pool &&
    rows.some((index) => readPlace(sheet.rows[index][columns.place] ?? '') === 1));

function usualRole(groups, headings, answers) {
  const names = headings.map((heading) => heading?.name).filter(Boolean);
  const hasColumn = (field) => groups.flat().every(({ table }) => field in table.columns);
  const types = headings.map((heading) => heading?.division);
  if (types.every(Boolean) && uniq(types).length > 1 && !hasColumn('division')) return 'division';
  const areEvents =
    names.every(soundsLikeAnEvent) || names.some((name) => sameEvent(name, answers.tournament));
  if (areEvents && names.length === headings.length && !hasColumn('tournament')) return 'tournament';
  if (groups.filter((group) => group.some(hasChampion)).length > 1 && !hasColumn('season')) return null;
  return answers.tournament || hasColumn('tournament') || names.length < headings.length
    ? 'note'
    : 'tournament';
}

/** What the unknown words in tabs or headings are. They matter only where they differ between like tables. */
function roleOfNames(blocks, slot, answers, doubts) {
  const identity = ({ context }) => nameKey(context[slot]?.rest ?? '');
  const groups = Object.values(groupBy(blocks, (block) => `=${identity(block)}`));
  const headings = groups.map(([{ context }]) => context[slot]);
  const names = headings.map((heading) => heading?.name).filter(Boolean);
  if (names.length === 0) return { role: 'note' };
  if (groups.length === 1) {
    const isUnnamed = !answers.tournament && soundsLikeAnEvent(names[0]);
    return { role: isUnnamed ? 'title' : 'note' };
  }
  if (lacksTeam(blocks[0].table)) return { role: 'team' };

  // One name among blocks that a year or division already tells apart is a title.
  const contestOf = ({ context: { season, division, tab } }) =>
    names.length > 1 ? '' : [season, division, slot === 'label' && tab.rest];
  const ofKinds = Object.values(groupBy(blocks, (block) => `${block.table.kind} ${contestOf(block)}`));
  const differ = ofKinds.some((same) => uniqBy(same, identity).length > 1);
  const usual = usualRole(groups, headings, answers);
  const isFootnote = usual === 'note' && blocks.every(({ table }) => table.kind === 'placings');
  if (isFootnote || (!differ && (names.length < 2 || !names.every(soundsLikeAnEvent))))
    return { role: 'note' };
  const role = doubts.decide({
    key: `heading:${slot}`,
    kind: 'heading',
    name: names.slice(0, NAMES_SHOWN).join(', '),
    at: groups.flatMap(([{ table, rows, context }]) =>
      context[slot]?.name ? [positionOf(table, context[slot].index ?? rows[0])] : [],
    ),
    choices: choicesOf('tournament', 'division', 'pool', 'note', 'first'),
    usual,
  });
  return { role, first: groups[0] };
}

function applyNames(blocks, slot, answers, doubts) {
  const { role, first } = roleOfNames(blocks, slot, answers, doubts);
  for (const block of blocks) {
    const { context, defaults } = block;
    const heading = context[slot];
    if (role === 'first' && !first.includes(block)) defaults.isLeftOut = true;
    if (!heading?.name || !role || ['note', 'first'].includes(role)) continue;
    heading.isUsed = true;
    defaults.typeHint ??= heading.division && divisionTypeOf(heading.division);
    if (role === 'title') defaults.tournament = heading.rest.includes(' ') ? heading.rest : heading.name;
    else if (role === 'division') defaults.heading = heading.name;
    else defaults[role] = heading.name;
    const keepsItsWords = role === 'team' || (role === 'tournament' && !soundsLikeAnEvent(heading.rest));
    if (role === 'tournament' && !keepsItsWords) defaults.tournament = heading.rest;
    if (keepsItsWords && heading.division === defaults.heading && answers.division)
      defaults.heading = undefined;
  }
}

/** The admin named the tournament, and a column seems to name others. It may hold that one's divisions. */
function settleTypedName(table, { tournament }, doubts) {
  const { columns, sheet, headers, key } = table;
  if (!tournament || !('tournament' in columns) || 'division' in columns) return;
  const names = uniq(rowIndexesOf(table).map((index) => sheet.rows[index][columns.tournament])).filter(
    Boolean,
  );
  if (names.length > MOST_DIVISIONS || names.every((name) => sameEvent(name, tournament))) return;
  const types = names.map(divisionTypeOf);
  const areDivisions = types.every(Boolean) && uniq(types).length > 1;
  if (!areDivisions && names.some((name) => soundsLikeAnEvent(name) || sameEvent(name, tournament))) return;
  const chosen = doubts.decide({
    key: `typedName:${key}`,
    kind: 'typedName',
    name: tournament,
    detail: `${headers[columns.tournament]}: ${names.join(', ')}`,
    choices: choicesOf('tournaments', 'divisions'),
    usual: areDivisions ? 'divisions' : 'tournaments',
  });
  if (chosen !== 'divisions') return;
  columns.division = columns.tournament;
  delete columns.tournament;
}

/** Gives each block of rows its `defaults`: what its headings, its tab and the admin say, for cells that don't. */
export function settleDefaults(tables, answers, doubts) {
  for (const table of tables) settleTypedName(table, answers, doubts);
  const blocks = tables.flatMap((table) =>
    table.blocks.map((block) => Object.assign(block, { table, context: { ...block.context } })),
  );
  dropOverruledTitles(blocks, answers);
  const hasEditions = uniq(blocks.map(({ context }) => context.edition)).length > 1;
  const { tournament = '', division = '', team = '', date } = answers;
  for (const block of blocks) {
    const { season, date: day, division: heading, pool, round } = block.context;
    const edition = hasEditions ? block.context.edition : undefined;
    block.defaults = { tournament, division, team, date, season, edition, day, heading, pool, round };
  }
  for (const group of partition(blocks, ({ table }) => lacksTeam(table))) {
    for (const slot of group.length > 0 ? ['tab', 'label'] : []) applyNames(group, slot, answers, doubts);
  }
}
