import { useRoute } from '@react-navigation/native';
import { useFreshQuery } from '../../../hooks/useFreshQuery';
import { tournamentRead } from '../../../hooks/useTournamentQuery';
import { ForTeam } from '../ForTeam';

/** `ForTeam`, with the team's `roster` beside its tournament and division. */
export function ForRoster({ queries = [], children, ...page }) {
  const { tournamentId, teamId } = useRoute().params;
  const query = useFreshQuery(tournamentRead(tournamentId, 'roster', teamId));
  return (
    <ForTeam queries={[query, ...queries]} {...page}>
      {(entered, roster, ...loaded) => children({ ...entered, roster }, ...loaded)}
    </ForTeam>
  );
}
