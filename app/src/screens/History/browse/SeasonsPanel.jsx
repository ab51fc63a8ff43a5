import { useTranslation } from 'react-i18next';
import { EmptyView, Loadable } from '../../../components';
import { Listing } from '../../../components/Listing';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { useSourceQuery } from '../../../hooks/useSourceQuery';
import { directory } from '../../../services/history.api';
import { CHAMPIONS, Editions } from '../parts/EditionCard';
import { SeasonPills } from '../parts/filters';

export function SeasonsPanel({ country }) {
  const { t } = useTranslation();
  const query = useSourceQuery(directory.seasons({ country }));
  const [season, setSeason] = useLinkedChoice('season', query.data?.seasons ?? []);
  const empty = {
    icon: 'calendar-blank-outline',
    title: t(country ? 'history.browse.noSeasonsHere' : 'history.noTournaments'),
    message: t('history.browse.noSeasonsMessage'),
  };
  return (
    <Loadable query={query}>
      {({ seasons }) =>
        seasons.length === 0 ? (
          <EmptyView {...empty} />
        ) : (
          <>
            <SeasonPills seasons={seasons} value={season} onChange={setSeason} />
            <Listing
              source={directory.tournaments({ country, season })}
              empty={empty}
              csvFilters={CHAMPIONS}
              csvName={[t('history.tabs.tournaments'), country, season]}
            >
              {(editions) => <Editions editions={editions} />}
            </Listing>
          </>
        )
      }
    </Loadable>
  );
}
