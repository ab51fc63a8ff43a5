import { meanBy, sumBy } from 'es-toolkit';
import { GAME_FIGURES, SCORING_STATS, sumKnown } from '@ultimate-tracker/rules/figures';
import { compareText } from '@ultimate-tracker/rules/order';

// A game with no day or time follows those that have one, and the bracket follows the pools.
const playingOrder = ({ day, time, stage, gameId }) =>
  `${day ?? '~'} ${time ?? '~'} ${Number(stage === 'bracket')} ${gameId}`;

function resultOf({ outcome, winnerId }, teamId) {
  if (winnerId) return winnerId === teamId ? 'win' : 'loss';
  return outcome === 'forfeit' ? 'loss' : 'draw';
}

/** An entry's rows of `team_games`, in the order played. A forfeit or a bare win has no points. */
export const teamGamesOf = ({ entry, games }) =>
  games
    .toSorted((a, b) => compareText(playingOrder(a), playingOrder(b)))
    .map((game, turn) => {
      const hasScore = game.outcome === 'played';
      return {
        entryId: entry.entryId,
        gameId: game.gameId,
        turn,
        opponentId: game.opponentId,
        result: resultOf(game, entry.listedTeamId),
        pointsFor: hasScore ? game.pointsFor : null,
        pointsAgainst: hasScore ? game.pointsAgainst : null,
        margin: hasScore ? game.pointsFor - game.pointsAgainst : 0,
        organizationId: entry.organizationId,
      };
    });

function runsOf(teamGames) {
  const runs = [0];
  for (const { result } of teamGames) {
    if (result === 'win') runs[runs.length - 1] += 1;
    else runs.push(0);
  }
  return { openingRun: runs[0], longestRun: runs.reduce((a, b) => Math.max(a, b)), closingRun: runs.at(-1) };
}

/** A published average wins over the sheets, and weighs as much as the games that it stands for. */
function spiritOf({ entry, games }) {
  if (entry.publishedSpirit !== null)
    return { spirit: entry.publishedSpirit, spiritSheets: games.length || 1 };
  const sheets = games.filter(({ spirit, outcome }) => spirit !== null && outcome !== 'forfeit');
  const spirit = sheets.length > 0 ? meanBy(sheets, (sheet) => sheet.spirit) : null;
  return { spirit, spiritSheets: sheets.length };
}

/** A team's figures are its scoresheets', whoever they credit. With no play-by-play, its imported totals lead. */
function figuresOf({ entry, teamLines, roster }, divisionIds) {
  const figures = sumKnown(teamLines, GAME_FIGURES);
  if (teamLines.some(({ imported }) => !imported)) return figures;

  const homeOf = ({ divisionId }) => (divisionIds.includes(divisionId) ? divisionId : divisionIds[0]);
  const listings = roster.filter((listing) => homeOf(listing) === entry.divisionId);
  for (const [stat, total] of Object.entries(sumKnown(listings, SCORING_STATS)))
    figures[stat] = total ?? figures[stat];
  return figures;
}

/** An entry's row of `team_results`. `divisionIds` are all that its team entered in that tournament. */
export function teamResultOf(source, teamGames, divisionIds) {
  const countOf = (wanted) => teamGames.filter(({ result }) => result === wanted).length;
  const record = {
    games: teamGames.length,
    wins: countOf('win'),
    draws: countOf('draw'),
    losses: countOf('loss'),
    pointsFor: sumBy(teamGames, (game) => game.pointsFor ?? 0),
    pointsAgainst: sumBy(teamGames, (game) => game.pointsAgainst ?? 0),
  };
  return Object.assign(
    record,
    source.entry,
    figuresOf(source, divisionIds),
    spiritOf(source),
    runsOf(teamGames),
  );
}
