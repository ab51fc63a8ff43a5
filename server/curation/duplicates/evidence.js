import { nameKey } from '@ultimate-tracker/rules/names';

const WEIGHTS = {
  same_name: 30,
  near_name: 10,
  same_team: 30,
  same_club: 20,
  same_number: 20,
  adjacent_seasons: 10,
  same_tournament: -25,
  other_namesakes: -15,
  other_club: -20,
};

const shared = (a, b, field) =>
  a.past.find((one) => one[field] !== null && b.past.some((other) => other[field] === one[field]));

export const metInATournament = (a, b) => Boolean(shared(a, b, 'tournamentId'));
export const gendersDiffer = (a, b) => Boolean(a.gender && b.gender && a.gender !== b.gender);

const playedYearsApart = (a, b, years) =>
  a.past.some((one) => b.past.some((other) => Math.abs(one.year - other.year) <= years));

function aboutPlayers(a, b, { contested }) {
  const [team, club, shirt] = ['teamId', 'clubId', 'number'].map((field) => shared(a, b, field));
  return [
    team && { kind: 'same_team', value: team.teamName },
    club && !team && { kind: 'same_club', value: club.clubName },
    shirt && { kind: 'same_number', value: shirt.number },
    contested && { kind: 'other_namesakes' },
  ];
}

function aboutTeams(a, b) {
  return [a.clubId && b.clubId && { kind: a.clubId === b.clubId ? 'same_club' : 'other_club' }];
}

// A name and one more thing in common is how two different people look, too.
const IS_SURE = {
  player: (has) =>
    has('other_namesakes')
      ? has('same_team') && has('same_number')
      : ['same_team', 'same_club', 'same_number', 'adjacent_seasons'].filter(has).length >= 2,
  team: (has) =>
    !has('other_club') && !has('other_namesakes') && (has('same_club') || has('adjacent_seasons')),
};

/**
 * What speaks for and against two records of like names being one. Each has its `past` in published tournaments.
 * `contested` says that the name is known to belong to more than one.
 */
export function weigh(kind, a, b, { contested = false } = {}) {
  const evidence = [
    { kind: nameKey(a.name) === nameKey(b.name) ? 'same_name' : 'near_name' },
    ...(kind === 'player' ? aboutPlayers(a, b, { contested }) : aboutTeams(a, b)),
    kind === 'team' && contested && { kind: 'other_namesakes' },
    metInATournament(a, b)
      ? { kind: 'same_tournament' }
      : playedYearsApart(a, b, 1) && { kind: 'adjacent_seasons' },
  ].filter(Boolean);
  const has = (wanted) => evidence.some((item) => item.kind === wanted);
  return {
    evidence,
    score: evidence.reduce((sum, item) => sum + WEIGHTS[item.kind], 0),
    sure: has('same_name') && !has('same_tournament') && IS_SURE[kind](has),
  };
}
