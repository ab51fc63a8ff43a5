import { useRoute } from '@react-navigation/native';
import { useSession } from '../../context/Session.context';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { tournamentRead } from '../../hooks/useTournamentQuery';
import { PageOnceLoaded } from '../../components/tournament/PageOnceLoaded';

const FORBIDDEN = { error: { status: 403, code: 'forbidden' } };

/** Turns the query of a public record into a refusal, unless the user may edit that record. */
export function useEditableOnly(query) {
  // When a token expires, the form stays up and its save asks for a new sign-in.
  const { isSignedIn } = useSession();
  return isSignedIn && query.data?.canEdit === false ? FORBIDDEN : query;
}

/** `PageOnceLoaded` for an admin screen: `children` gets the route's tournament first. */
export function ForOrganizer({ queries = [], ...page }) {
  const { tournamentId } = useRoute().params;
  const tournament = useEditableOnly(useFreshQuery(tournamentRead(tournamentId, 'detail')));
  return <PageOnceLoaded queries={[tournament, ...queries]} {...page} />;
}
