import { foldName } from '@ultimate-tracker/rules/names';
import { parseRosterText } from '@ultimate-tracker/rules/rosterText';

/** Namesakes on one team wear different numbers. */
const isSamePerson = (pasted, listed) =>
  foldName(pasted.name) === foldName(listed.name) && (pasted.number ?? listed.number) === listed.number;

/** Sorts a paste into new `players`, those `listed` on the roster already, and lines with `problems`. */
export function readPastedRoster({ text, defaultGender }, roster) {
  const { players, ...unread } = parseRosterText(text, { defaultGender });
  const isListed = (pasted) => roster.some((listed) => isSamePerson(pasted, listed));
  return {
    players: players.filter((player) => !isListed(player)),
    listed: players.filter(isListed),
    ...unread,
  };
}
