import { useRoute } from '@react-navigation/native';
import { ForDivision } from './ForDivision';

/** `ForDivision` for a screen about the route's pool. `children` gets `{tournament, division, pool}` first. */
export function ForPool({ children, ...page }) {
  const { poolId } = useRoute().params;
  return (
    <ForDivision {...page}>
      {(tournament, division, ...loaded) => {
        const pool = division.pools.find(({ id }) => id === poolId);
        return pool && children({ tournament, division, pool }, ...loaded);
      }}
    </ForDivision>
  );
}
