/** The key of one filtered view of an organization's totals. A series belongs to one organization. */
export const scopeOf = ({ organizationId, seriesId, division, season }) =>
  `${seriesId ?? organizationId}/${division ?? ''}/${season ?? ''}`;

/**
 * The views that an entry counts in: all time, its season and its series, each overall and in its division.
 * A series within one season is a tournament or two, which a read adds up itself.
 */
export function scopesOf({ organizationId, seriesId, division, season }) {
  if (!organizationId) return [];
  const views = [{ organizationId }, { organizationId, season }, ...(seriesId ? [{ seriesId }] : [])];
  return views.flatMap((view) => [scopeOf(view), scopeOf({ ...view, division })]);
}

export const teamScopesOf = (result) => [
  ...scopesOf(result),
  ...(result.seriesId ? [scopeOf(result), scopeOf({ ...result, division: null })] : []),
];

/** The team and the club that an entry's players count for, which is neither until the team confirms it. */
export const squadScopesOf = ({ confirmed, teamId, clubId }) =>
  confirmed ? [teamId, clubId].filter(Boolean) : [];
