import { Loadable } from '../../components';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { NothingYet } from './NothingYet';

const LISTS = {
  standings: ({ pools }) => pools,
  bracket: ({ slots }) => slots,
  spirit: ({ rows }) => (rows.some(({ rank }) => rank !== null) ? rows : []),
};

/** Loads a read that comes by division, and hands over this division's list unless it is empty. */
export function DivisionPart({ tournament, division, part, children }) {
  const query = useTournamentQuery(tournament.id, part);
  return (
    <Loadable query={query}>
      {(divisions) => {
        const items = divisions.filter(({ id }) => id === division?.id).flatMap(LISTS[part]);
        return items.length > 0 ? children(items) : <NothingYet tournament={tournament} part={part} />;
      }}
    </Loadable>
  );
}
