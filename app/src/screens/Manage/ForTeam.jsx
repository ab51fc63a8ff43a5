import { useRoute } from '@react-navigation/native';
import { divisionWith } from '../../helpers/manageForms.helper';
import { ForOrganizer } from './ForOrganizer';

/** `ForOrganizer` for a screen about the route's team. `children` gets `{tournament, division, team}` first. */
export function ForTeam({ children, ...page }) {
  const { teamId } = useRoute().params;
  return (
    <ForOrganizer {...page}>
      {(tournament, ...loaded) => {
        const division = divisionWith(tournament, 'teams', teamId);
        const team = division?.teams.find(({ id }) => id === teamId);
        return team && children({ tournament, division, team }, ...loaded);
      }}
    </ForOrganizer>
  );
}
