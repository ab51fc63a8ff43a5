export const played = (teamAId, scoreA, scoreB, teamBId) => ({
  teamAId,
  teamBId,
  scoreA,
  scoreB,
  status: 'final',
  outcome: 'played',
  winnerId: scoreA === scoreB ? null : scoreA > scoreB ? teamAId : teamBId,
});

/** With no `winnerId`, both teams gave the game up. */
export const forfeited = (teamAId, teamBId, winnerId = null) => ({
  ...played(teamAId, 0, 0, teamBId),
  outcome: 'forfeit',
  winnerId,
});

export const unplayed = (teamAId = null, teamBId = null) => ({
  ...played(teamAId, 0, 0, teamBId),
  status: 'scheduled',
  outcome: null,
});

export const numberedTeams = (count) => Array.from({ length: count }, (_, index) => `T${index + 1}`);
