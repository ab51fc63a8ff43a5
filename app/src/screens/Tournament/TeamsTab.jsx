import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { TeamRows } from '../../components/tournament/TeamRows';
import { NothingYet } from './NothingYet';

export function TeamsTab({ tournament, division }) {
  if (!division?.teams.length) return <NothingYet tournament={tournament} part="teams" />;
  // An entry that its team has not confirmed has no page in that team's history.
  const linkOf = ({ id: teamId, confirmed }) =>
    confirmed
      ? { to: SCREEN.TeamTournament, params: { teamId, tournamentId: tournament.id } }
      : { to: SCREEN.Team, params: { teamId } };
  return <TeamRows division={division} linkOf={linkOf} />;
}
