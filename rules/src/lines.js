export const LINE_SIZE = 7;
const MAX_OF_ONE_GENDER = 4;

/**
 * Checks a line, given its players' genders. A `refusal` keeps it off the field; a `warning` does not.
 * A player whose gender is unknown counts towards the size alone.
 */
export function checkLine(genders, { divisionType, ratio }) {
  const women = genders.filter((gender) => gender === 'woman').length;
  const men = genders.filter((gender) => gender === 'man').length;
  const mixed = divisionType === 'mixed';
  const verdict = (refusal, warning) => ({ women, men, refusal, warning });

  if (genders.length > LINE_SIZE) return verdict('too_many_players', null);
  if (mixed && women > MAX_OF_ONE_GENDER) return verdict('too_many_women', null);
  if (mixed && men > MAX_OF_ONE_GENDER) return verdict('too_many_men', null);
  if (mixed && ratio && (ratio === 'W4' ? men : women) === MAX_OF_ONE_GENDER) {
    return verdict(null, 'wrong_ratio');
  }
  return verdict(null, genders.length < LINE_SIZE ? 'too_few_players' : null);
}

/** The line once a substitution is made. The player coming on joins it even if the other was never listed. */
export const lineAfterSub = (line, [outId, inId]) =>
  line.includes(outId) && !line.includes(inId)
    ? line.map((playerId) => (playerId === outId ? inId : playerId))
    : [...line.filter((playerId) => playerId !== outId && playerId !== inId), inId];
