import { compareText } from '@ultimate-tracker/rules/order';

const NO_ASSISTS = '{}';

/** Gives each of an entry's `results` its `partners`: JSON rows of `[playerId, assists to them, from them]`. */
export function addPartners(results, lines) {
  const links = new Map();
  function link(playerId, partnerId, column, assists) {
    if (!links.has(playerId)) links.set(playerId, new Map());
    const partners = links.get(playerId);
    if (!partners.has(partnerId)) partners.set(partnerId, [partnerId, 0, 0]);
    partners.get(partnerId)[column] += assists;
  }
  const playerIdOf = new Map(lines.map(({ listedId, playerId }) => [listedId, playerId]));
  for (const { playerId: throwerId, assistsTo } of lines) {
    if (assistsTo === NO_ASSISTS || !results.has(throwerId)) continue;
    for (const [listedId, assists] of Object.entries(JSON.parse(assistsTo))) {
      const scorerId = playerIdOf.get(listedId);
      if (!results.has(scorerId) || throwerId === scorerId) continue;
      link(throwerId, scorerId, 1, assists);
      link(scorerId, throwerId, 2, assists);
    }
  }
  for (const [playerId, partners] of links) {
    results.get(playerId).partners = JSON.stringify(
      [...partners.values()].sort(([a], [b]) => compareText(a, b)),
    );
  }
}
