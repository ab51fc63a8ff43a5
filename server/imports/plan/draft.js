import { memoize, pick } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { newId } from '../../storage/ids.js';
import { choicesOf } from '../doubts.js';
import { rowKey } from '../skips.js';
import { ensure } from './collections.js';
import { nameKey } from '@ultimate-tracker/rules/names';

export const keyColumnsOf = (table) => (table === 'pool_teams' ? ['poolId', 'teamId'] : ['id']);

// A remembered decision holds no name, so erasing a player leaves none behind.
const digest = (text) => createHash('sha256').update(text).digest('base64url');

/** Everything that an import would do, gathered before any of it is written. */
export class Draft {
  inserts = new Map();
  updates = new Map();
  /** New games by their rows, each as `{row, verdict, boxScore?}`. */
  games = new Map();
  /** Events for the logs of stored games, as `{gameId, fields}`. */
  appends = [];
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
    gameLines: 0,
    clubs: 0,
    corrections: 0,
  };
  keyOf = memoize(nameKey);
  #newRows = new Set();

  constructor({ organization, options, file, aliases }) {
    Object.assign(this, {
      organization,
      options,
      skipped: file.skipped,
      warnings: file.warnings,
      doubts: file.doubts,
    });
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

  /** Whether the file's version replaces the archive's. By default it does not, and the rows are logged. */
  prefersFile({ key, at, ...doubt }) {
    const choices = choicesOf('keep', 'replace');
    const chosen = this.doubts.decide({
      ...doubt,
      key: `differs:${key}`,
      kind: 'differs',
      at,
      choices,
      usual: 'keep',
    });
    if (chosen === 'replace') this.added.corrections += 1;
    else for (const record of at) this.skipped.add(record, 'differs');
    return chosen === 'replace';
  }

  /**
   * Compares a row of the file with a stored one: it fills the gaps, and asks where the two differ.
   * Gives `filled`, `replaced`, `kept` or `same`. `name` says what is compared.
   */
  reconcile(table, row, values, record, name) {
    const columns = Object.keys(values).filter((column) => values[column] != null && row[column] != null);
    const differs = columns.some((column) => !isSame(values[column], row[column]));
    const isFilled = this.fill(table, row, values);
    if (!differs) return isFilled ? 'filled' : 'same';
    const shown = (source) => columns.map((column) => Number(source[column].toFixed(2))).join(' · ');
    const key = keyColumnsOf(table)
      .map((column) => row[column])
      .join(':');
    const doubt = { name, fields: columns, detail: shown(values), stored: shown(row), at: [record] };
    if (!this.prefersFile({ ...doubt, key: this.isNew(row) ? rowKey(record) : key })) return 'kept';
    this.set(table, row, pick(values, columns));
    return 'replaced';
  }

  recall(key) {
    return this.remembered.size > 0 ? this.remembered.get(digest(key)) : undefined;
  }

  /** Keeps a decision, so that later files with the same spelling need not ask again. */
  remember(key, targetId) {
    if (this.recall(key) === targetId) return;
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
