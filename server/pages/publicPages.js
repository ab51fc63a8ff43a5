import { capitalize } from 'es-toolkit';
import { documentOf } from './document.js';
import { linkTo, pathOf } from './links.js';
import { createPreviews } from './preview.js';
import { HTML, sharedLike, statusOf } from './sharedRoute.js';
import { gamePage } from './subjects/game.js';
import { organizationPage, playerPage, teamPage } from './subjects/history.js';
import { tournamentPage } from './subjects/tournament.js';
import { visitOf } from './visit.js';

/**
 * Each reads a record and describes its page: `id` (the survivor's, after a merge), `title`, `description` and
 * `card` for a link to it, and `heading`, `subheading`, `top`, `tabs`, `tab` and `body` for the page itself.
 */
const PAGES = {
  game: gamePage,
  tournament: tournamentPage,
  team: teamPage,
  player: playerPage,
  organization: organizationPage,
};

export default async function publicPageRoutes(app, { currentBuild }) {
  const pictureOf = createPreviews();

  // The app opens all the same: it can show an organizer their draft, and anyone else what went wrong.
  async function errorHandler(error, request, reply) {
    const { shell } = await currentBuild();
    return reply.code(statusOf(error, request)).type(HTML).send(shell);
  }

  for (const [kind, describe] of Object.entries(PAGES)) {
    const path = pathOf(kind, ':id');

    app.get(`/app${path}`, sharedLike(path, { errorHandler }), async (request, reply) => {
      const visit = visitOf(app, request);
      const page = await describe(visit, pathOf(kind, request.params.id));
      const addresses = {
        path: pathOf(kind, page.id),
        link: linkTo(kind, page.id),
        screen: capitalize(kind),
      };
      return reply.type(HTML).send(documentOf({ ...page, ...addresses }, visit, await currentBuild()));
    });

    app.get(`/previews${path}.png`, sharedLike(path), async (request, reply) => {
      const { card } = await describe(visitOf(app, request), pathOf(kind, request.params.id));
      const { look } = await currentBuild();
      return reply.type('image/png').send(await pictureOf(card, look.light));
    });
  }
}
