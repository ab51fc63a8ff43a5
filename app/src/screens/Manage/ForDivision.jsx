import { useRoute } from '@react-navigation/native';
import { ForOrganizer } from './ForOrganizer';

/** `ForOrganizer` for a screen about the route's division, which `children` gets after the tournament. */
export function ForDivision({ children, ...page }) {
  const { divisionId } = useRoute().params;
  return (
    <ForOrganizer {...page}>
      {(tournament, ...loaded) => {
        const division = tournament.divisions.find(({ id }) => id === divisionId);
        return division && children(tournament, division, ...loaded);
      }}
    </ForOrganizer>
  );
}
