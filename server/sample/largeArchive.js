import { passOffSeason } from './careers.js';
import { foundFederation } from './federation.js';
import { createWorld, playSeason } from './world.js';

const LAST_SEASON = 2025;
const DIVISION_PAIRS = [
  ['mixed', 'women'],
  ['open', 'mixed'],
  ['women', 'open'],
];
const FEDERATIONS = [
  { country: 'CO', name: 'Federación Cordillera', email: 'organizer@example.org', share: 0.8 },
  { country: 'DE', name: 'Flugscheibenbund', email: 'verband@example.org', share: 0.2 },
];

/** Size 1 is 200 tournaments, 9,600 games and about 240,000 goals by 8,500 people. Size 10 is ten times each. */
export const ARCHIVE_SIZES = {
  1: { seasons: 20, tournamentsPerSeason: 10, clubCount: 41 },
  10: { seasons: 40, tournamentsPerSeason: 50, clubCount: 230 },
};

// Two divisions of eight, with every place played out, make 48 games.
const seriesPlan = (_, index) => ({
  name: `Tour ${index + 1}`,
  week: 5 + index,
  divisions: DIVISION_PAIRS[index % DIVISION_PAIRS.length],
  teamCount: 8,
  luck: 4,
  placement: 'all',
});

/** Fills a store for the benchmarks. The first federation, whose id and admin it gives, holds four fifths. */
export async function fillLargeArchive(store, { seasons, tournamentsPerSeason, clubCount }) {
  const world = await createWorld(store, {
    seed: 1,
    now: `${LAST_SEASON + 1}-01-01T00:00:00.000Z`,
    logoCount: 12,
  });
  const federations = FEDERATIONS.map(({ email, share, ...plan }) =>
    foundFederation(world, {
      ...plan,
      admin: { email, displayName: 'Archive Admin' },
      clubCount: Math.round(clubCount * share),
      series: Array.from({ length: Math.round(tournamentsPerSeason * share) }, seriesPlan),
    }),
  );
  for (let year = LAST_SEASON - seasons + 1; year <= LAST_SEASON; year++) {
    for (const federation of federations) {
      await playSeason(world, federation, year, () => ({ sheet: 'brief' }));
      if (year < LAST_SEASON) passOffSeason(world, federation);
    }
  }
  return { federationId: federations[0].id, adminEmail: federations[0].admin.email };
}
