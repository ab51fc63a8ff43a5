import { recruitPlayers } from './careers.js';
import { nthName, REGIONS } from './regions.js';
import { foldName } from '@ultimate-tracker/rules/names';

const DIVISION_TYPES = ['mixed', 'women', 'open'];

const named = (name) => ({ name, sortName: foldName(name) });

export const addUser = ({ random, batch, now }, fields) =>
  batch.add('users', { id: random.id(), verifiedAt: now, ...fields });

function addOrganization(world, { country, admin }, fields) {
  const organization = world.batch.add('organizations', {
    id: world.random.id(),
    country,
    logoUrl: world.nextLogo(),
    ...fields,
    ...named(fields.name),
  });
  world.batch.add('organization_admins', { organizationId: organization.id, userId: admin.id });
  return organization;
}

function addTeam(world, federation, club, gender, name) {
  const id = world.random.id();
  const row = world.batch.add('teams', {
    id,
    canonicalId: id,
    ...named(name),
    country: federation.country,
    logoUrl: world.nextLogo(),
    gender,
    organizationId: federation.id,
    clubId: club.id,
  });
  const team = { ...row, strength: world.random.wobble(1), spirit: world.random.wobble(0.25), squad: [] };
  recruitPlayers(world, federation, team, { founding: true });
  return team;
}

/** A federation with its leagues, its clubs, their teams and the series that they play in. */
export function foundFederation(world, plan) {
  const region = REGIONS[plan.country];
  const admin = addUser(world, { ...plan.admin, country: plan.country });
  const home = { country: plan.country, region, admin };
  const { id } = addOrganization(world, home, { kind: 'federation', name: plan.name });
  const federation = { ...home, id, takenNames: new Set() };
  function addMember(kind, name) {
    const member = addOrganization(world, home, { kind, name });
    world.batch.add('affiliations', {
      federationId: id,
      memberId: member.id,
      federationAgreed: 1,
      memberAgreed: 1,
    });
    return member;
  }

  const clubs = Array.from({ length: plan.clubCount }, (_, index) =>
    addMember('club', `${nthName(region.cities, index)} Ultimate`),
  );
  const teams = clubs.flatMap((club, clubIndex) =>
    DIVISION_TYPES.map((gender, index) => {
      const name = nthName(region.teams, clubIndex * DIVISION_TYPES.length + index);
      return addTeam(world, federation, club, gender, name);
    }),
  );
  const series = plan.series.map((entry) => {
    const organizationId = entry.league ? addMember('league', entry.league).id : id;
    const row = world.batch.add('series', { id: world.random.id(), organizationId, ...named(entry.name) });
    return { ...entry, ...row };
  });
  return { ...federation, clubs, teams, series };
}
