import { dotted } from '../../../helpers/figures.helper';
import { PlaceBadge } from './badges';
import { LinkRow } from './links';

/** A tournament's name with its season, unless the name already says it. */
export const editionName = ({ tournamentName, season, startDate }) => {
  const when = season ?? startDate.slice(0, 4);
  return tournamentName.includes(when) ? tournamentName : `${tournamentName} ${when}`;
};

/** Where a team finished, under its name of that day. It opens that team's roster and games there. */
export const FinishRow = ({ finish, teamId = finish.teamId, ...row }) => (
  <LinkRow
    to="TeamTournament"
    params={{ teamId, tournamentId: finish.tournamentId }}
    left={<PlaceBadge place={finish.place} />}
    title={editionName(finish)}
    subtitle={dotted(finish.name, finish.divisionName)}
    {...row}
  />
);
