// Who may change and read what, from the product's manual alone. It shares no code with the server.

export const isAdmin = (person, organization) => Boolean(organization?.admins.has(person));

export const runs = (person, tournament) =>
  tournament.organizers.has(person) || isAdmin(person, tournament.organization);

export const survivorOf = (player) => (player.mergedInto ? survivorOf(player.mergedInto) : player);

export const bearersIn = (world, survivor) => world.players.filter((each) => survivorOf(each) === survivor);

export const openProfiles = (world) =>
  world.players.filter(({ mergedInto, erased }) => !mergedInto && !erased);

export function noteMerge(world, id, keep, merged) {
  merged.mergedInto = keep;
  world.merges.push({ id, keep, merged });
}

export const profileOf = (world, person) => world.players.find(({ account }) => account === person);

export function owns(world, person, { organization, creator }) {
  if (!organization) return creator === person;
  const isGuest = world.tournaments.some(
    (each) => each.organization === organization && each.organizers.has(person),
  );
  return isAdmin(person, organization) || (creator === person && isGuest);
}

export function managesPlayer(world, person, player) {
  if (player.erased) return false;
  return player.account ? player.account === person : owns(world, person, player);
}

/** Whatever someone made for a tournament goes to its organization, and an admin keeps no claim of their own. */
export function fileWith(tournament, person, records) {
  const { organization } = tournament;
  for (const record of records) {
    if (!organization || record.organization || record.creator !== person || record.first !== tournament)
      continue;
    Object.assign(record, { organization, creator: isAdmin(person, organization) ? null : person });
  }
}

export const goalsOf = (world, survivor) =>
  world.listings
    .filter(({ player, tournament }) => survivorOf(player) === survivor && !tournament.draft)
    .reduce((sum, { goals }) => sum + goals, 0);

const mayReadRemark = (person, { tournament, author }) => runs(person, tournament) || person === author;

/** A name is open once anyone shows it. Until then it is for those who look after one of its bearers. */
function mayReadName(world, person, name) {
  const shows = (player) => !player.erased && !player.hidden && !survivorOf(player).hidden;
  const bearers = world.players.filter((player) => player.name === name && !player.erased);
  const accounts = world.people.filter(({ displayName }) => displayName === name);
  return (
    bearers.some((player) => shows(player) || managesPlayer(world, person, survivorOf(player))) ||
    accounts.some((account) => account === person || !profileOf(world, account)?.hidden) ||
    world.mentions.some((each) => each.name === name && !each.erased && mayReadRemark(person, each))
  );
}

function mayReadEmail(world, person, email) {
  const knownIn = (group) => group.emails.has(email);
  return (
    person.typed.has(email) ||
    world.organizations.some((each) => knownIn(each) && isAdmin(person, each)) ||
    world.tournaments.some((each) => knownIn(each) && runs(person, each)) ||
    world.players.some((each) => each.email === email && managesPlayer(world, person, each))
  );
}

const MARKED = {
  email: { pattern: /mail\d+@secret\.example/g, mayRead: mayReadEmail },
  name: { pattern: /Player Q[a-z]+x/g, mayRead: mayReadName },
  remark: {
    pattern: /remark\d+x/g,
    mayRead: (world, person, text) => mayReadRemark(person, world.remarks.get(text)),
  },
  draft: {
    pattern: /Cup \d+x/g,
    mayRead(world, person, text) {
      const tournament = world.tournaments.find(({ name }) => name === text);
      const isOffered = tournament?.offeredTo.some((organization) => isAdmin(person, organization));
      return !tournament?.draft || runs(person, tournament) || isOffered;
    },
  },
};

/** What a text holds that this person has no right to read. */
export const leaksIn = (world, person, text) =>
  Object.entries(MARKED).flatMap(([kind, { pattern, mayRead }]) =>
    [...new Set(text.match(pattern))]
      .filter((mark) => !mayRead(world, person, mark))
      .map((mark) => `${kind} ${mark}`),
  );
