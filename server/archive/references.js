const KIND_BY_FIELD = {
  organizationId: 'organization',
  clubId: 'organization',
  federationId: 'organization',
  memberId: 'organization',
  seriesId: 'series',
  teamId: 'team',
  teamAId: 'team',
  teamBId: 'team',
  fromTeamId: 'team',
  toTeamId: 'team',
  playerId: 'player',
  tournamentId: 'tournament',
  divisionId: 'division',
  poolId: 'pool',
  gameId: 'game',
};

export const REFERENCED_KINDS = new Set(['logo', ...Object.values(KIND_BY_FIELD)]);

export const logoIdOf = (logoUrl) => logoUrl.split('/').at(-1);

/** The other records that a record names, as `[kind, id]`. In an archive they all come before it. */
export function* referencesOf(kind, record) {
  for (const [field, value] of Object.entries(record)) {
    if (!value) continue;
    if (KIND_BY_FIELD[field]) yield [KIND_BY_FIELD[field], value];
    if (field === 'logoUrl') yield ['logo', logoIdOf(value)];
    if (field === 'canonicalId' && value !== record.id) yield [kind, value];
    if (field === 'keptId' || field === 'mergedId') yield [record.kind, value];
    if (kind === 'bracketSlot' && field.startsWith('source')) yield* referencesOf('source', value);
  }
}
