import { isMisspelling, SimilarNames } from '../../curation/similarNames.js';
import { newId } from '../../storage/ids.js';
import { ensure } from './collections.js';
import { divisionType } from '@ultimate-tracker/rules/fields';
import { foldName } from '@ultimate-tracker/rules/names';

const asChoice = ({ ref, name, isNew }) => ({ value: ref, name, isNew });

/**
 * The organization's lasting teams, by gender division and any name that they have had.
 * A team's `ref` names it in a decision: its id, or for a new one something that is the same in each preview.
 */
export class Teams {
  /** How each name in the file was matched, for the preview. */
  matches = new Map();
  #byId = new Map();
  #byName = new Map();
  #similar = new Map(divisionType.options.map((type) => [type, new SimilarNames()]));

  constructor(draft) {
    this.draft = draft;
  }

  /** Takes in a stored row that has a team joined to it, and gives that team. */
  know(row, type = row.team_gender) {
    const { team_id: id, team_name: name, team_clubId: clubId } = row;
    const team = ensure(this.#byId, id, () => ({
      id,
      ref: id,
      name,
      clubId,
      divisions: new Set(),
      isNew: false,
    }));
    for (const each of type ? [type] : divisionType.options) {
      for (const spelling of [name, row.name]) this.#index(team, each, spelling);
    }
    return team;
  }

  withId(id) {
    return this.#byId.get(id);
  }

  keyFor(type, name) {
    return `team:${type}:${this.draft.keyOf(name)}`;
  }

  isKnown(type, name) {
    return this.#byName.has(this.keyFor(type, name));
  }

  #index(team, type, name) {
    const namesakes = ensure(this.#byName, this.keyFor(type, name), () => []);
    if (namesakes.includes(team)) return;
    namesakes.push(team);
    this.#similar.get(type).add(name, team);
  }

  #create(key, type, name, country) {
    const { organization, added } = this.draft;
    const id = newId();
    this.draft.insert('teams', {
      id,
      canonicalId: id,
      name,
      sortName: foldName(name),
      country: country ?? organization.country,
      gender: type,
      organizationId: organization.id,
    });
    added.teams += 1;
    const team = { id, ref: key, name, clubId: null, divisions: new Set(), isNew: true };
    this.#index(team, type, name);
    return team;
  }

  #choose(key, type, name, { row, divisions }) {
    const namesakes = this.#byName.get(key) ?? [];
    const remembered = this.#byId.get(this.draft.recall(key));
    if (remembered || namesakes.length === 1) return remembered ?? namesakes[0];

    // "Texas" and "Texas State" in one division are two teams, but "Texsa" there is still a slip.
    const isRival = (team) =>
      [...divisions].some((division) => team.divisions.has(division) || division.entries.has(team.id));
    const couldBe = (team) => isMisspelling(name, team.name) || !isRival(team);
    const candidates = namesakes.length > 0 ? namesakes : this.#similar.get(type).like(name).filter(couldBe);
    if (candidates.length === 0) return undefined;
    const usual = namesakes[0]?.ref ?? 'new';
    const chosen = this.draft.decide({
      key,
      kind: 'team',
      name,
      type,
      row,
      choices: candidates.map(asChoice),
      usual,
    });
    const team = candidates.find(({ ref }) => ref === chosen);
    if (team && chosen !== usual) this.draft.remember(key, team.id);
    return team;
  }

  /** `{team, name}`: the team that a name in the file means, and what to call it in that tournament. */
  match(type, name, { row, country, entered, divisions }) {
    const key = this.keyFor(type, name);
    return ensure(this.matches, key, () => {
      const team =
        entered ??
        this.#choose(key, type, name, { row, divisions }) ??
        this.#create(key, type, name, country);
      for (const division of divisions) team.divisions.add(division);
      const isSameName = key === this.keyFor(type, team.name) || isMisspelling(name, team.name);
      return { team, type, written: name, name: isSameName ? team.name : name };
    });
  }
}
