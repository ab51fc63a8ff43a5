import { useTranslation } from 'react-i18next';
import { Loadable } from '../../components';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { NothingYet } from './NothingYet';

const PARTS = {
  standings: { list: 'pools', icon: 'table' },
  bracket: { list: 'slots', icon: 'tournament' },
  spirit: { list: 'rows', icon: 'handshake-outline' },
};

/** Loads a read that comes by division, and hands over this division's list unless it is empty. */
export function DivisionPart({ tournament, division, part, children }) {
  const { t } = useTranslation();
  const query = useTournamentQuery(tournament.id, part);
  const { list, icon } = PARTS[part];
  return (
    <Loadable query={query}>
      {(divisions) => {
        const items = divisions.find(({ id }) => id === division?.id)?.[list] ?? [];
        if (items.length > 0) return children(items);
        return (
          <NothingYet
            tournament={tournament}
            icon={icon}
            title={t(`tournament.empty.${part}`)}
            message={t(`tournament.empty.${part}Hint`)}
          />
        );
      }}
    </Loadable>
  );
}
