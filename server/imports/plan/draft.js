import { createHash } from 'node:crypto';
import { newId } from '../../storage/ids.js';
import { memoized } from '../values/names.js';
import { ensure } from './collections.js';
import { nameKey } from '@ultimate-tracker/rules/names';

export const keyColumnsOf = (table) => (table === 'pool_teams' ? ['poolId', 'teamId'] : ['id']);

const pick = (row, columns) => Object.fromEntries(columns.map((column) => [column, row[column]]));
// A remembered decision holds no name, so erasing a player leaves none behind.
const digest = (text) => createHash('sha256').update(text).digest('base64url');

/** Everything that an import would do, gathered before any of it is written. */
export class Draft {
  inserts = new Map();
  updates = new Map();
  doubts = new Map();
  /** Divisions whose totals change. */
  touched = new Set();
  added = {
    games: 0,
    placings: 0,
    players: 0,
    teams: 0,
    tournaments: 0,
    rosterEntries: 0,
    poolRows: 0,
    spiritScores: 0,
    awards: 0,
  };
  keyOf = memoized(nameKey);
  #newRows = new Set();

  constructor({ organization, options, file, aliases }) {
    Object.assign(this, { organization, options, skipped: file.skipped });
    this.remembered = new Map(aliases.map(({ key, targetId }) => [key, targetId]));
  }

  insert(table, row) {
    ensure(this.inserts, table, () => []).push(row);
    this.#newRows.add(row);
    return row;
  }

  isNew(row) {
    return this.#newRows.has(row);
  }

  /** Changes a row, whether it is stored or only planned. */
  set(table, row, values) {
    if (!this.isNew(row)) {
      const change = ensure(this.updates, row, () => ({
        table,
        key: pick(row, keyColumnsOf(table)),
        from: {},
        to: {},
      }));
      change.from = { ...pick(row, Object.keys(values)), ...change.from };
      Object.assign(change.to, values);
    }
    Object.assign(row, values);
  }

  /** Sets only the columns that are empty, and says whether there were any. */
  fill(table, row, values) {
    const gaps = Object.keys(values).filter((column) => values[column] != null && row[column] == null);
    if (gaps.length > 0) this.set(table, row, pick(values, gaps));
    return gaps.length > 0;
  }

  /** Logs a row that added nothing because `stored` has these values, or others in their place. */
  skipStored(record, stored, values) {
    const differs = Object.entries(values).some(
      ([column, value]) => value != null && !isSame(value, stored[column]),
    );
    this.skipped.add(record, differs ? 'differs' : 'already_there');
  }

  /** Notes a doubt for the preview, and gives the choice that the admin made, or else the `usual` one. */
  decide({ choices, usual, ...doubt }) {
    const wanted = this.options.decisions?.[doubt.key];
    const chosen = wanted === 'new' || choices.some(({ value }) => value === wanted) ? wanted : usual;
    if (!this.doubts.has(doubt.key)) this.doubts.set(doubt.key, { ...doubt, choices, chosen });
    return chosen;
  }

  recall(key) {
    return this.remembered.size > 0 ? this.remembered.get(digest(key)) : undefined;
  }

  /** Keeps a decision, so that later files with the same spelling need not ask again. */
  remember(key, targetId) {
    if (this.recall(key)) return;
    this.remembered.set(digest(key), targetId);
    this.insert('import_aliases', {
      id: newId(),
      organizationId: this.organization.id,
      key: digest(key),
      targetId,
    });
  }
}

const isSame = (a, b) => a === b || Math.abs(a - b) < 0.005;
