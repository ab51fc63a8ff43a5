import { groupBy, sumBy } from 'es-toolkit';
import { addPartners } from './partners.js';
import { hasTotals } from './sources.js';
import {
  addKnown,
  GAME_FIGURES,
  PLAYER_FIGURES,
  PLAYER_STATS,
  SCORING_STATS,
  sumKnown,
} from '@ultimate-tracker/rules/figures';

/** What each player of an entry starts from: zero where its scoresheets would have named them, else unknown. */
function blankResultOf({ entry, lines, teamLines }) {
  const recorded = lines.filter(({ imported }) => !imported);
  const blank = {
    entryId: entry.entryId,
    playerId: null,
    organizationId: entry.organizationId,
    clubId: entry.clubId,
    startDate: entry.startDate,
    played: entry.played,
    sideUnknown: 0,
    imported: 0,
    // Without every game's lines, nobody knows how many games their figures came from.
    rated: Number(teamLines.every(({ played }) => played)),
    points: 0,
    bestGamePoints: 0,
    bestGameGoals: 0,
    bestGameId: null,
    partners: null,
  };
  for (const figure of GAME_FIGURES)
    blank[figure] = recorded.some((line) => line[figure] !== null) ? 0 : null;
  blank.gamesPlayed = recorded.some(({ played }) => played) ? 0 : null;
  return blank;
}

/** `counted` holds each player's games so far, since one on both sides of a game has played it once. */
function addGames(result, lines, counted) {
  // Two records of one merged player can both be on a sheet.
  for (const [gameId, ofGame] of Object.entries(groupBy(lines, (line) => line.gameId))) {
    for (const line of ofGame) {
      for (const figure of GAME_FIGURES) result[figure] = addKnown(result[figure], line[figure]);
      result.imported ||= line.imported;
    }
    if (ofGame.some(({ played }) => played)) {
      const key = `${result.playerId} ${gameId}`;
      result.gamesPlayed += Number(!counted.has(key));
      counted.add(key);
    } else result.rated = 0;

    const goals = sumBy(ofGame, (line) => line.goals ?? 0);
    const points = goals + sumBy(ofGame, (line) => line.assists ?? 0);
    const lead = points - result.bestGamePoints;
    if (lead > 0 || (lead === 0 && points > 0 && gameId < result.bestGameId)) {
      Object.assign(result, { bestGamePoints: points, bestGameGoals: goals, bestGameId: gameId });
    }
  }
  const isPartlyKnown = (stat) => result[stat] !== null && lines.some((line) => line[stat] === null);
  if (SCORING_STATS.some(isPartlyKnown)) result.rated = 0;
}

/** A tournament's totals cover games that its box scores may lack, so those only fill the gaps. */
function addTotals(result, listings, hasBoxScores) {
  const totals = sumKnown(listings, PLAYER_STATS);
  if (!hasBoxScores) for (const figure of PLAYER_FIGURES) result[figure] = null;
  result.rated = Number(PLAYER_STATS.every((stat) => totals[stat] !== null || result[stat] === null));
  for (const stat of PLAYER_STATS) result[stat] = totals[stat] ?? result[stat];
  result.imported = 1;
}

/** The results of one team's roster, which serves each of the team's `sources` in a tournament. */
function resultsOfRoster(sources, scoredIds, counted) {
  const sides = sources.map((source) => ({
    source,
    blank: blankResultOf(source),
    linesOf: groupBy(source.lines, (line) => line.playerId),
    results: new Map(),
  }));
  const owned = sources[0].roster.filter(({ disowned }) => !disowned);
  for (const listings of Object.values(groupBy(owned, (listing) => listing.playerId))) {
    const [{ playerId }] = listings;
    const isTied = ({ source }) => listings.some(({ divisionId }) => divisionId === source.entry.divisionId);
    const hers = sides.filter((side) => side.linesOf[playerId] || isTied(side));
    const home = hers.find(isTied) ?? hers[0] ?? sides[0];

    for (const side of hers.length > 0 ? hers : [home]) {
      const result = { ...side.blank, playerId };
      if (side.linesOf[playerId]) addGames(result, side.linesOf[playerId], counted);
      side.results.set(playerId, result);
    }
    const result = home.results.get(playerId);
    result.sideUnknown = Number(hers.length === 0 && sides.length > 1);
    if (!scoredIds.has(playerId) && listings.some(hasTotals)) {
      addTotals(result, listings, Boolean(home.linesOf[playerId]));
    }
  }
  return sides.flatMap(({ source, results }) => {
    addPartners(results, source.lines);
    return [...results.values()];
  });
}

function creditedByEvents({ lines, roster }) {
  if (lines.length === 0) return [];
  const owned = new Set(roster.filter(({ disowned }) => !disowned).map(({ playerId }) => playerId));
  return lines.filter((line) => !line.imported && owned.has(line.playerId)).map(({ playerId }) => playerId);
}

/**
 * The rows of `player_results`. Only someone on the roster has one, so a stranger's credit waits for that.
 * Imported totals stand only for someone whom no event of that tournament names.
 */
export function playerResultsOf(sources) {
  const rostered = sources.filter(({ roster }) => roster.length > 0);
  const rows = Object.values(groupBy(rostered, ({ entry }) => entry.tournamentId)).flatMap((ofTournament) => {
    const scoredIds = new Set(ofTournament.flatMap(creditedByEvents));
    const counted = new Set();
    return Object.values(groupBy(ofTournament, ({ entry }) => entry.listedTeamId)).flatMap((ofTeam) =>
      resultsOfRoster(ofTeam, scoredIds, counted),
    );
  });
  for (const result of rows) result.points = (result.goals ?? 0) + (result.assists ?? 0);
  return rows;
}
