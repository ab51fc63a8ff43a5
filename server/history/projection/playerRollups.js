import { addKnown, compareText, groupBy, PLAYER_STATS, sumOf } from '../figures.js';

const NO_ASSISTS = '{}';

function blankResult({ entry, lines }, playerId) {
  // With no scoresheet in the entry, nobody knows what its players did.
  const start = lines.length > 0 ? 0 : null;
  return {
    entryId: entry.entryId,
    playerId,
    organizationId: entry.organizationId,
    clubId: entry.clubId,
    startDate: entry.startDate,
    goals: start,
    assists: start,
    blocks: start,
    gamesPlayed: start,
    imported: 0,
    points: 0,
    bestGamePoints: 0,
    bestGameGoals: 0,
    bestGameId: null,
    partners: null,
  };
}

/** Two records of one merged player can both be on a sheet, which is still one game. */
function addGames(result, lines) {
  for (const [gameId, ofGame] of groupBy(lines, (line) => line.gameId)) {
    const goals = sumOf(ofGame, 'goals');
    const assists = sumOf(ofGame, 'assists');
    result.goals += goals;
    result.assists += assists;
    result.blocks += sumOf(ofGame, 'blocks');
    result.gamesPlayed += Math.min(1, sumOf(ofGame, 'played'));

    const lead = goals + assists - result.bestGamePoints;
    if (lead > 0 || (lead === 0 && goals + assists > 0 && gameId < result.bestGameId)) {
      Object.assign(result, { bestGamePoints: goals + assists, bestGameGoals: goals, bestGameId: gameId });
    }
  }
}

/** Gives each result its `partners`: JSON rows of `[playerId, assists to them, assists from them]`. */
function addPartners(results, lines, playerIdOf) {
  const links = new Map();
  function link(playerId, partnerId, column, assists) {
    if (!links.has(playerId)) links.set(playerId, new Map());
    const partners = links.get(playerId);
    if (!partners.has(partnerId)) partners.set(partnerId, [partnerId, 0, 0]);
    partners.get(partnerId)[column] += assists;
  }
  for (const line of lines) {
    if (line.assistsTo === NO_ASSISTS) continue;
    const throwerId = playerIdOf.get(line.listedId);
    for (const [listedId, assists] of Object.entries(JSON.parse(line.assistsTo))) {
      const scorerId = playerIdOf.get(listedId);
      if (!throwerId || !scorerId || throwerId === scorerId) continue;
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

function addImported(result, listing) {
  if (PLAYER_STATS.every((stat) => listing[stat] === null)) return;
  for (const stat of PLAYER_STATS)
    result[stat] = addKnown(result.imported ? result[stat] : null, listing[stat]);
  result.imported = 1;
}

/** One entry's results from its scoresheets, and the listings whose imported totals belong to it. */
function resultsOfEntry(source, teamDivisionIds) {
  const { entry, lines, roster } = source;
  const owned = roster.filter(({ disowned }) => !disowned);
  const playerIdOf = new Map(owned.map(({ listedId, playerId }) => [listedId, playerId]));
  const linesByPlayer = groupBy(lines, (line) => playerIdOf.get(line.listedId));

  const results = new Map();
  const listings = [];
  for (const listing of owned) {
    const { playerId, divisionId } = listing;
    const isTied = teamDivisionIds.includes(divisionId);
    const isHome = (isTied ? divisionId : teamDivisionIds[0]) === entry.divisionId;
    if (isHome) listings.push(listing);
    if (results.has(playerId) || (isTied && !isHome && !linesByPlayer.has(playerId))) continue;
    results.set(playerId, blankResult(source, playerId));
    if (linesByPlayer.has(playerId)) addGames(results.get(playerId), linesByPlayer.get(playerId));
  }
  addPartners(results, lines, playerIdOf);
  return { results, listings, scoredIds: [...linesByPlayer.keys()] };
}

/** The rows of `player_results`. Imported totals stand only for someone on no scoresheet of that tournament. */
export function playerResultsOf(sources) {
  const rows = [];
  const rostered = sources.filter(({ roster }) => roster.length > 0);
  for (const ofTournament of groupBy(rostered, ({ entry }) => entry.tournamentId).values()) {
    const entries = [...groupBy(ofTournament, ({ entry }) => entry.listedTeamId).values()].flatMap(
      (ofTeam) => {
        const divisionIds = ofTeam.map(({ entry }) => entry.divisionId);
        return ofTeam.map((source) => resultsOfEntry(source, divisionIds));
      },
    );
    const scored = new Set(entries.flatMap(({ scoredIds }) => scoredIds));
    for (const { results, listings } of entries) {
      for (const listing of listings) {
        if (!scored.has(listing.playerId)) addImported(results.get(listing.playerId), listing);
      }
      for (const result of results.values()) {
        result.points = result.goals + result.assists;
        rows.push(result);
      }
    }
  }
  return rows;
}
