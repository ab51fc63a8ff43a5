import { checkLine } from '@ultimate-tracker/rules/lines';
import { amendmentOf, lineAfter, lineMend, withCredit } from '@ultimate-tracker/rules/mends';
import { gendersOf, teamOf } from './sides.helper.js';

/*
 * A question asks for one of a team's players: `{asks, teamId, answer, among?, likely?, except?, about?}`.
 * `answer(playerId)` takes null for "not sure", and gives the next question or the drafts to record.
 * `among` limits the choice, `likely` marks some of it, and `about` is a player whom the wording names.
 */

/** The answer that a goal had no thrower, which is not the same as not knowing who it was. */
export const NO_ASSIST = Symbol('no assist');

export const assistOf = (answer) =>
  answer === NO_ASSIST ? { assistId: null } : { assistId: answer, ...(!answer && { assistUnknown: true }) };

export const blockBy = (teamId, playerId) => ({
  type: 'block',
  teamId,
  playerIds: playerId ? [playerId] : [],
});

/** `place` is `{beforeEventId}` for something that was missed, and `choice` is `{among}` or `{likely}`. */
export const askGoal = (teamId, choice, place) => ({
  asks: 'scorer',
  teamId,
  ...choice,
  answer: (scorerId) => askThrower(teamId, scorerId, choice, place),
});

export const askThrower = (teamId, scorerId, choice, place) => ({
  asks: 'thrower',
  teamId,
  ...choice,
  except: [scorerId],
  answer: (thrower) => [{ type: 'goal', teamId, scorerId, ...assistOf(thrower), ...place }],
});

export const askBlock = (teamId, choice, place) => ({
  asks: 'blocker',
  teamId,
  ...choice,
  answer: (playerId) => [{ ...blockBy(teamId, playerId), ...place }],
});

export const askCallahan = (teamId, choice) => ({
  asks: 'callahan',
  teamId,
  ...choice,
  answer: (scorerId) => [blockBy(teamId, scorerId), { type: 'goal', teamId, scorerId }],
});

/** Those who could take a player's place without breaking the rules of a line. */
function replacementsFor(game, teamId, line, playerId) {
  const { roster } = teamOf(game, teamId);
  const rest = line.filter((id) => id !== playerId);
  const fits = (id) => !line.includes(id) && !checkLine(gendersOf(roster, [...rest, id]), game).refusal;
  return roster.map((player) => player.playerId).filter(fits);
}

/** Who went off, and then who came on, in a substitution that was missed. `line` is the one before it. */
export const askSubstitution = (game, teamId, line, place) => ({
  asks: 'leaving',
  teamId,
  among: line,
  answer: (leavingId) => ({
    asks: 'joining',
    teamId,
    among: replacementsFor(game, teamId, line ?? [leavingId], leavingId),
    about: leavingId,
    answer: (joiningId) => [{ type: 'sub', teamId, playerIds: [leavingId, joiningId], ...place }],
  }),
});

const credited = (event, role, answer) =>
  answer === NO_ASSIST ? { ...event, assistId: null, assistUnknown: false } : withCredit(event, role, answer);

/** Who really had this role in a goal or a block. */
export const askCredit = (event, role, likely) => ({
  asks: role,
  teamId: event.teamId,
  likely,
  except: role === 'thrower' ? [event.scorerId] : [],
  answer: (answer) => [amendmentOf(credited(event, role, answer))],
});

function askOrphans({ drafts, played, orphans: [orphan, ...rest] }, changed = new Map()) {
  if (!orphan) return [...drafts, ...[...changed.values()].map((event) => amendmentOf(event))];
  const { role, playerId } = orphan;
  const event = changed.get(orphan.event.id) ?? orphan.event;
  return {
    ...askCredit(event, role),
    among: played,
    about: playerId,
    answer: (answer) =>
      askOrphans(
        { drafts, played, orphans: rest },
        new Map(changed).set(event.id, credited(event, role, answer)),
      ),
  };
}

/** Sets a team's line among a point's `events`, first asking whose were the plays of anyone it takes off. */
export const changeLine = (events, teamId, playerIds) => askOrphans(lineMend(events, teamId, playerIds));

/** Who was listed on a line by mistake, and then who played instead. */
export function askSwap(game, events, teamId) {
  const line = lineAfter(events, teamId);
  const askInstead = (absentId) => ({
    asks: 'instead',
    teamId,
    among: replacementsFor(game, teamId, line, absentId),
    about: absentId,
    answer: (playerId) =>
      changeLine(events, teamId, [...line.filter((id) => id !== absentId), playerId].filter(Boolean)),
  });
  return { asks: 'absent', teamId, among: line, answer: askInstead };
}
