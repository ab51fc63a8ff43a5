const keyOf = (ownerId, division, season) => `${ownerId}/${division ?? ''}/${season ?? ''}`;

/** The key of one filtered view of an organization's totals. A series belongs to one organization. */
export const scopeOf = ({ organizationId, seriesId, division, season }) =>
  keyOf(seriesId ?? organizationId, division, season);

const overallAndIn = (division, ownerId, season) =>
  ownerId ? [keyOf(ownerId, null, season), keyOf(ownerId, division, season)] : [];

/**
 * The views that an entry counts in: all time, its season and its series, each overall and in its division.
 * A series within one season is a tournament or two, whose leaders a read adds up itself.
 */
export const scopesOf = ({ organizationId, seriesId, division, season }) =>
  overallAndIn(division, organizationId).concat(
    overallAndIn(division, organizationId, season),
    overallAndIn(division, organizationId && seriesId),
  );

export const teamScopesOf = (result) =>
  scopesOf(result).concat(overallAndIn(result.division, result.seriesId, result.season));

/** The team and the club that an entry's players count for, which is neither until the team confirms it. */
export const squadScopesOf = ({ confirmed, teamId, clubId }) =>
  confirmed ? [teamId, clubId].filter(Boolean) : [];
