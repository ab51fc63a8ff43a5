import { startDemo } from '../../server/sample/demo.js';

export const WIDTHS = { 360: { small: true }, 1366: { laptop: true } };

/** Fills the server with the demo's history, and gives a record of each public kind as `{link, name}`. */
export async function stagePublicLinks({ store, fan }) {
  const demo = await startDemo(store);
  await demo.stop();
  const { todayId, renamedTeamId, playerId, federationId } = demo.ids;
  const [game] = (await fan.get('/explore')).live;
  const [past] = (await fan.get('/tournaments?when=past')).tournaments;
  const named = async (path) => ({ link: `/app${path}`, name: (await fan.get(path)).name });
  return {
    game: { link: `/app/games/${game.id}`, name: `${game.teamA.name} vs ${game.teamB.name}` },
    tournament: await named(`/tournaments/${todayId}`),
    past: await named(`/tournaments/${past.id}`),
    team: await named(`/teams/${renamedTeamId}`),
    player: await named(`/players/${playerId}`),
    organization: await named(`/organizations/${federationId}`),
  };
}

/** Keeps whatever matches `pattern` from arriving until the returned function is called. */
export async function holdBack({ page }, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}
