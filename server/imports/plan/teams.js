import { isMisspelling, SimilarNames } from '../../curation/similarNames.js';
import { newId } from '../../storage/ids.js';
import { addTo, ensure } from './collections.js';
import { divisionType } from '@ultimate-tracker/rules/fields';
import { foldName } from '@ultimate-tracker/rules/names';

export const asChoice = ({ ref, name, isNew }) => ({ value: ref, name, isNew });
const typeOf = (scope) => scope.split('/')[0];

/**
 * The organization's lasting teams, by scope and any name that they have had. A name in the file is a `spelling`:
 * `{key, name, scope, record, divisions}`. A team's `ref` names it in a decision: its id, or for a new one the key
 * of its spelling.
 */
export class Teams {
  /** The file's spellings by key, each with its `match` once that is known. */
  spellings = new Map();
  /** What a name was taken for in one tournament, and so means in the others too. */
  assumed = new Map();
  #byId = new Map();
  #byName = new Map();
  #similar = new Map();
  #scopes = new Set();
  #otherNames = new Map();
  #laterName = new Map();

  constructor(draft) {
    this.draft = draft;
  }

  /** Takes in a stored row that has a team joined to it, and gives that team. No name leads to it yet. */
  admit({ team_id: id, team_name: name, team_clubId: clubId, team_organizationId: ownerId }) {
    const isOurs = [ownerId, clubId].includes(this.draft.organization.id);
    return ensure(this.#byId, id, () => ({
      id,
      ref: id,
      name,
      clubId,
      isOurs,
      divisions: new Set(),
      isNew: false,
    }));
  }

  /** Like `admit`, for a team that the file's names can mean. `division` is one that it has played in. */
  know(row, division) {
    const team = this.admit(row);
    if (division) team.divisions.add(division);
    const played = division ? [division.scope] : [...team.divisions].map(({ scope }) => scope);
    const unplayed = row.team_gender ? [row.team_gender] : divisionType.options;
    for (const scope of new Set(played.length > 0 ? played : unplayed)) {
      for (const name of [team.name, row.name]) this.#index(team, scope, name);
    }
    return team;
  }

  clubIds() {
    return [...this.#byId.values()].flatMap(({ isOurs, clubId }) => (isOurs && clubId ? [clubId] : []));
  }

  keyFor(scope, name) {
    return `team:${scope}:${this.draft.keyOf(name)}`;
  }

  /** The teams that go by this name, or the one that an admin once said it means. */
  named(scope, name) {
    const key = this.keyFor(scope, name);
    const remembered = this.#byId.get(this.draft.recall(key));
    return remembered ? [remembered] : (this.#byName.get(key) ?? []);
  }

  /** Notes that the file calls one team by two names. */
  noteRename(scope, former, later) {
    if (this.draft.keyOf(former) === this.draft.keyOf(later)) return;
    addTo(this.#otherNames, this.keyFor(scope, former), later);
    addTo(this.#otherNames, this.keyFor(scope, later), former);
    this.#laterName.set(this.keyFor(scope, former), later);
  }

  #index(team, scope, name) {
    const namesakes = ensure(this.#byName, this.keyFor(scope, name), () => []);
    if (namesakes.includes(team)) return;
    namesakes.push(team);
    this.#scopes.add(scope);
    ensure(this.#similar, scope, () => new SimilarNames()).add(name, team);
  }

  /** The names that renamings link to this one, however many steps away. */
  #namesLinkedTo(scope, name) {
    if (!this.#otherNames.has(this.keyFor(scope, name))) return [];
    const names = new Set([name]);
    for (const each of names)
      for (const other of this.#otherNames.get(this.keyFor(scope, each))) names.add(other);
    return [...names].slice(1);
  }

  #create({ key, scope, name: written, record }) {
    const { organization, added } = this.draft;
    const isLast = (each) => !this.#laterName.has(this.keyFor(scope, each));
    const name = [written, ...this.#namesLinkedTo(scope, written)].find(isLast) ?? written;
    const id = newId();
    const row = this.draft.insert('teams', {
      id,
      canonicalId: id,
      name,
      sortName: foldName(name),
      country: record.country ?? organization.country,
      gender: typeOf(scope),
      organizationId: organization.id,
      clubId: null,
    });
    added.teams += 1;
    const team = { id, ref: key, name, row, clubId: null, isOurs: true, divisions: new Set(), isNew: true };
    this.#index(team, scope, written);
    return team;
  }

  /** Stored teams of this name in another age group or level, where the file does not state its own. */
  #namesakesElsewhere({ scope, name, statesClass }) {
    const others = statesClass ? [] : [...this.#scopes].filter((each) => typeOf(each) === typeOf(scope));
    return others.flatMap((other) => this.named(other, name)).filter(({ isNew }) => !isNew);
  }

  /** `{sure}`, or else `{candidates, usual}` for the admin to judge. */
  #search(spelling) {
    const { scope, name, divisions, onlyIn } = spelling;
    const all = this.named(scope, name);
    const here = all.filter(
      (team) => onlyIn && [...team.divisions].some(({ lineage }) => lineage === onlyIn),
    );
    const namesakes = here.length > 0 || spelling.isApart ? here : all;
    // "Texas" and "Texas State" in one division are two teams, but "Texsa" there is still a slip.
    const isRival = (team) => [...divisions].some((division) => team.divisions.has(division));
    const renamed = this.#namesLinkedTo(scope, name)
      .flatMap((other) => this.named(scope, other))
      .filter((team) => !namesakes.includes(team));

    if (namesakes.length === 1 && renamed.length === 0) return { sure: namesakes[0] };
    if (namesakes.length > 0) return { candidates: [...namesakes, ...renamed], usual: namesakes[0].ref };
    if (renamed.length > 0)
      return renamed.every(isRival)
        ? { candidates: renamed }
        : { sure: renamed.find((team) => !isRival(team)) };
    if (spelling.isApart) return {};
    const similar = this.#similar.get(scope)?.like(name) ?? [];
    const couldBe = (team) => isMisspelling(name, team.name) || !isRival(team);
    return { candidates: [...this.#namesakesElsewhere(spelling), ...similar.filter(couldBe)] };
  }

  /** The team that the admin pointed a name at: a stored one, or another of the file's names. */
  #pointedAt({ key }) {
    const wanted = this.draft.doubts.decisions.get(key) ?? this.assumed.get(key);
    const other = wanted !== key && this.spellings.get(wanted);
    return this.#byId.get(wanted) ?? (other && !other.isBeingMatched ? this.match(other).team : undefined);
  }

  #choose(spelling) {
    const { key, name, scope, record, entered } = spelling;
    const { doubts } = this.draft;
    const { sure, candidates = [], usual = 'new' } = entered ? { sure: entered } : this.#search(spelling);
    const pointed = this.#pointedAt(spelling);
    if (pointed && doubts.decisions.has(key) && pointed !== sure && pointed.ref !== usual)
      this.draft.remember(key, pointed.id);
    const offered = [...new Set(candidates)];
    const choices = [...offered.map(asChoice), { value: 'new' }];
    const doubt = { key, kind: 'team', name, type: typeOf(scope), at: [record], choices };
    const chosen = offered.length > 0 && doubts.decide({ ...doubt, usual: pointed?.ref ?? usual });
    if (pointed) return pointed;
    const isApart = !entered && doubts.decisions.get(key) === 'new';
    return isApart ? undefined : (sure ?? offered.find(({ ref }) => ref === chosen));
  }

  /** `{team, name}`: the team that a spelling means, and what to call it in that tournament. */
  match(spelling) {
    if (spelling.match) return spelling.match;
    const { scope, name, divisions } = spelling;
    spelling.isBeingMatched = true;
    const team = this.#choose(spelling) ?? this.#create(spelling);
    spelling.isBeingMatched = false;
    for (const division of divisions) team.divisions.add(division);
    const linked = this.#namesLinkedTo(scope, name);
    // A later file may know the team only by a name that none of these tournaments used.
    for (const other of linked.map((each) => this.keyFor(scope, each))) {
      if (!this.spellings.has(other) && !this.#byName.has(other)) this.draft.remember(other, team.id);
    }
    const isSameName = this.draft.keyOf(name) === this.draft.keyOf(team.name);
    const isSlip = !isSameName && linked.length === 0 && isMisspelling(name, team.name);
    return (spelling.match = { team, name: isSameName || isSlip ? team.name : name });
  }
}
