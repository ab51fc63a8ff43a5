import { SimilarNames } from '../../curation/similarNames.js';
import { newId } from '../../storage/ids.js';
import { playerNames } from '../../tournaments/players.js';
import { addTo, ensure } from './collections.js';
import { nameKey } from '@ultimate-tracker/rules/names';

const MOST_SUGGESTED = 4;
const MOST_NAMESAKES_COMPARED = 200;
/** Stands in for the team of someone whose row names none. */
export const NO_TEAM = { id: 'none', ref: 'none', name: null };

const agree = (a, b) => !a || !b || a === b;
const asChoice = ({ ref, name, teams, isNew }) => ({ value: ref, name, team: teams.at(-1)?.name, isNew });

/** The people whom the organization knows, by email and by name, each with the `teams` that they played for. */
export class Players {
  /** The stored players whom the file matched, and the new ones, for the preview. */
  matches = new Set();
  #byId = new Map();
  #byEmail = new Map();
  #byName = new Map();
  #byTeamAndName = new Map();
  #similarInTeam = new Map();

  constructor(draft) {
    this.draft = draft;
  }

  /** Takes in a stored row that has a player joined to it, and gives that player. */
  know(row, team) {
    const { player_id: id, player_name: name, player_gender: gender, player_email: email } = row;
    const player = ensure(this.#byId, id, () => ({
      id,
      ref: id,
      name,
      gender,
      email,
      teams: [],
      isNew: false,
    }));
    if (row.email) this.#byEmail.set(row.email, player);
    if (team) this.#index(player, team, row.fullName, nameKey(row.fullName));
    return player;
  }

  named(name) {
    return [...new Set(this.#byName.get(nameKey(name))?.slice(-MOST_NAMESAKES_COMPARED))];
  }

  #index(player, team, name, key) {
    const teammates = ensure(this.#byTeamAndName, `${team.id} ${key}`, () => []);
    if (teammates.includes(player)) return;
    teammates.push(player);
    if (team !== NO_TEAM) player.teams.push(team);
    addTo(this.#byName, key, player);
    ensure(this.#similarInTeam, team, () => new SimilarNames()).add(name, player);
  }

  /** A club named in a file is not an organization; it only tells which teams share their players. */
  joinClub(team, club) {
    const key = this.draft.keyOf(club);
    if (team.listedClub === key) return;
    this.draft.remember(`club of ${team.id}`, key);
    team.listedClub = key;
  }

  #clubOf(team) {
    return team.clubId ?? (team.listedClub ??= this.draft.recall(`club of ${team.id}`) ?? '');
  }

  #create(ref, { name, gender, email }) {
    const id = newId();
    const { id: organizationId } = this.draft.organization;
    this.draft.insert('players', {
      id,
      canonicalId: id,
      ...playerNames(name),
      gender,
      email,
      organizationId,
    });
    this.draft.added.players += 1;
    return { id, ref, name, gender, email, teams: [], isNew: true };
  }

  /** The same name in another team, or nearly the same in this one, is for the admin to judge. */
  #askAbout({ ref, key, person, team, row, namesakes, fits, isHere }) {
    const aliasKey = `player ${team.id} ${key}`;
    const remembered = this.#byId.get(this.draft.recall(aliasKey));
    if (remembered) return remembered;
    const similar = this.#similarInTeam.get(team)?.like(person.name) ?? [];
    const candidates = [...new Set([...namesakes, ...similar.filter(fits)])]
      .filter((player) => !isHere(player))
      .slice(0, MOST_SUGGESTED);
    if (candidates.length === 0) return undefined;
    const doubt = { key: ref, kind: 'player', name: person.name, team: team.name, row };
    const chosen = this.draft.decide({ ...doubt, choices: candidates.map(asChoice), usual: 'new' });
    const player = candidates.find((candidate) => candidate.ref === chosen);
    if (player) this.draft.remember(aliasKey, player.id);
    return player;
  }

  /**
   * The player that a row means. `pick(teammates)` chooses among the team's people of that name, and
   * `isHere(player)` says whether someone is already accounted for in this division.
   */
  match({ person, row }, team, { pick, isHere }) {
    const key = nameKey(person.name);
    const fits = (player) => agree(player.email, person.email) && agree(player.gender, person.gender);
    const teammates = this.#byTeamAndName.get(`${team.id} ${key}`) ?? [];
    const ref = `player:${team.ref}:${key}:${teammates.length}`;
    const byName = () => {
      const namesakes = this.#byName.get(key)?.slice(-MOST_NAMESAKES_COMPARED).filter(fits) ?? [];
      const club = team !== NO_TEAM && this.#clubOf(team);
      const isClubmate = (player) =>
        !isHere(player) && player.teams.some((each) => this.#clubOf(each) === club);
      const clubmate = club ? namesakes.find(isClubmate) : undefined;
      return clubmate ?? this.#askAbout({ ref, key, person, team, row, namesakes, fits, isHere });
    };
    const player =
      this.#byEmail.get(person.email) ??
      pick(teammates.slice(-MOST_NAMESAKES_COMPARED).filter(fits)) ??
      byName() ??
      this.#create(ref, person);
    if (person.email) this.#byEmail.set(person.email, player);
    this.#index(player, team, person.name, key);
    this.matches.add(player);
    return player;
  }
}
