import { z } from 'zod';
import { described } from '../http/route.js';
import { countriesWithTournaments, homeFeed } from './feed.js';
import { noticesFor } from './notices.js';
import { country } from '@ultimate-tracker/rules/fields';

const querystring = z.object({ country: country.optional() });

export default async function exploreRoutes(app) {
  app.get(
    '/explore',
    described('Live games, tournaments and highlights', { querystring }),
    ({ actor, query }) => homeFeed(app.db, actor, query),
  );

  app.get('/explore/countries', described('The countries that have a tournament'), async () => ({
    countries: await countriesWithTournaments(app.db),
  }));

  app.get('/me/notices', described('What is waiting for me'), async ({ actor }) => ({
    notices: await noticesFor(app.db, actor),
  }));
}
