import { describeSource } from '@ultimate-tracker/rules/gameText';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { venueDate } from './calendar.helper';

/** Only what was edited is sent, so that two organizers can change different parts of one record. */
export const editedFields = (before, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value ?? '') !== JSON.stringify(before[name] ?? ''),
    ),
  );

export const enumOptions = (values, labelOf) => values.map((value) => ({ value, label: labelOf(value) }));

export const recordOptions = (records) => records.map(({ id, name }) => ({ value: id, label: name }));

/** "1, 2, Stadium" as a list. */
export const splitList = (text, separator = /[,;\n]/) =>
  text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

export const splitEmails = (text) => splitList(text, /[\s,;]/);

/** The server reads a time with no offset on the venue's clock. Half of one is left for the schema to refuse. */
export const venueClock = (date, time) => (date || time ? `${date}T${time}:00` : undefined);

/** The day that a new game is most likely on: the `usualDay`, or today once the tournament has passed it. */
export function likelyGameDay({ startDate, endDate, timeZone }, usualDay = startDate) {
  const today = venueDate(Date.now(), timeZone);
  if (usualDay <= today && today <= endDate) return today;
  return usualDay.includes('-') ? usualDay : '';
}

export const divisionWith = ({ divisions }, list, id) =>
  divisions.find((division) => division[list].some((member) => member.id === id));

export const matchupName = (game, t) =>
  t('manage.matchup', {
    teamA: game.teamA?.name ?? describeSource(game.sourceA, t),
    teamB: game.teamB?.name ?? describeSource(game.sourceB, t),
  });

const shirtName = ({ number, name }) => (number == null ? name : `#${number} ${name}`);

export const playerOptions = (roster) =>
  roster.map((player) => ({ value: player.playerId, label: shirtName(player) }));

export const linkToRoster = (tournament) => (team) => ({
  to: SCREEN.ManageRoster,
  params: { tournamentId: tournament.id, teamId: team.id },
});

export const stayingTeams = ({ teams }) => teams.filter(({ withdrawn }) => !withdrawn);
