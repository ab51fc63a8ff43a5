const PODIUM = [1, 2, 3];

export const blankPlacing = (place) => ({ place, name: '' });

export const blankDivision = (type) => ({ type, name: '', placings: PODIUM.map(blankPlacing) });

/** The place after those already listed: two thirds are followed by a fifth. */
export const nextPlace = (placings) =>
  Math.max(placings.length, ...placings.map(({ place }) => Number(place) || 0)) + 1;

/** Rows left blank at the end are not results. One in the middle is a slip, and stays to be pointed out. */
function withoutTrailingBlanks(placings) {
  const last = placings.findLastIndex(({ name }) => name.trim() !== '');
  return placings.slice(0, Math.max(last, 0) + 1);
}

// A team picked from the list counts only while its name has not been typed over.
const toPlacing = ({ place, name, picked }) =>
  picked?.name === name ? { place, teamId: picked.teamId } : { place, name };

/** What the form holds, as the server takes it. `nameOf(type)` names a division that was given no name. */
export const toPastTournament = ({ divisions, startDate, ...details }, nameOf) => ({
  ...details,
  startDate: startDate.trim(),
  divisions: divisions.map(({ type, name, placings }) => ({
    type,
    name: name.trim() || nameOf(type),
    placings: withoutTrailingBlanks(placings).map(toPlacing),
  })),
});
