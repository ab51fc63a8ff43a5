import { useRoute } from '@react-navigation/native';
import { useFreshQuery } from '../../../hooks/useFreshQuery';
import { tournamentRead } from '../../../hooks/useTournamentQuery';
import { ForDivision } from '../ForDivision';

/** `ForDivision` with the division's bracket: `children` gets `{tournament, division, slots}`. */
export function ForBracket({ title, children }) {
  const { tournamentId } = useRoute().params;
  const query = useFreshQuery(tournamentRead(tournamentId, 'bracket'));
  return (
    <ForDivision title={title} queries={[query]}>
      {(tournament, division, brackets) =>
        children({ tournament, division, slots: brackets.find(({ id }) => id === division.id)?.slots ?? [] })
      }
    </ForDivision>
  );
}
