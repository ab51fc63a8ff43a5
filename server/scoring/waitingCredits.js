/** The games, as `games.id`, whose scoresheets name someone who is not on their team's roster. Narrow it. */
export const selectWaitingCredits = (db) =>
  db
    .selectFrom('games')
    .select('games.id')
    .where((game) =>
      game.exists(
        db
          .selectFrom('game_lines as line')
          .select('line.playerId')
          .whereRef('line.gameId', '=', 'games.id')
          .where('line.playerId', '!=', '')
          .where((line) =>
            line.not(
              line.exists(
                db
                  .selectFrom('roster_entries as listing')
                  .select('listing.id')
                  .whereRef('listing.tournamentId', '=', 'games.tournamentId')
                  .whereRef('listing.teamId', '=', 'line.teamId')
                  .whereRef('listing.playerId', '=', 'line.playerId'),
              ),
            ),
          ),
      ),
    );
