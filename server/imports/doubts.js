const MOST_ROWS_NAMED = 12;
const MOST_KEPT_OF_A_KIND = 1000;

export const choicesOf = (...values) => values.map((value) => ({ value }));

/**
 * Each point at which a file could mean more than one thing, with the admin's `decisions` about them.
 * A doubt whose `chosen` is null has no safe default, and nothing is written until it is decided.
 */
export class Doubts {
  #all = new Map();
  #countOfKind = new Map();
  #unlisted = new Set();

  constructor(decisions = {}) {
    this.decisions = new Map(Object.entries(decisions));
  }

  /**
   * Notes a doubt, and gives the choice made for it or for its whole kind, or else the `usual` one.
   * `at` lists what it is about, each as `{sheet, table, row}`.
   */
  decide({ choices, usual, at = [], ...doubt }) {
    const { key, kind } = doubt;
    const chosen =
      [this.decisions.get(key), this.decisions.get(kind)].find((wanted) =>
        choices.some(({ value }) => value === wanted),
      ) ?? usual;
    if (this.#all.has(key) || this.#unlisted.has(key)) return chosen;

    // Open ones are counted apart, so that some of them are always listed.
    const group = `${kind} ${chosen === null}`;
    const count = (this.#countOfKind.get(group) ?? 0) + 1;
    this.#countOfKind.set(group, count);
    if (count > MOST_KEPT_OF_A_KIND) this.#unlisted.add(key);
    else {
      const rows = at.slice(0, MOST_ROWS_NAMED).map(({ sheet, table, row }) => ({ sheet, table, row }));
      this.#all.set(key, { ...doubt, row: rows[0]?.row, rows, choices, chosen, isRequired: usual === null });
    }
    return chosen;
  }

  get count() {
    return this.#all.size + this.#unlisted.size;
  }

  get open() {
    return [...this.#all.values()].filter(({ chosen }) => chosen === null);
  }

  /** Those with no default come first. Once decided they keep their place, unless that would bury an open one. */
  list() {
    const isLong = this.#all.size > MOST_KEPT_OF_A_KIND;
    const urgency = ({ isRequired, chosen }) => Number(isLong ? chosen === null : isRequired);
    return [...this.#all.values()].sort((a, b) => urgency(b) - urgency(a));
  }
}
