import { poolRanksSchema } from '@ultimate-tracker/rules/placings';
import { useTranslation } from 'react-i18next';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { tournamentRead } from '../../hooks/useTournamentQuery';
import { manageApi } from '../../services/manage.api';
import { ForOrganizer } from './ForOrganizer';
import { OrderForm } from './OrderForm';

export default function SettleRanksScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId, poolId } = route.params;
  const standings = useFreshQuery(tournamentRead(tournamentId, 'standings'));
  const title = t('manage.order.ranksTitle');
  const describe = (row) => ({
    ...row,
    computed: row.published ? null : row.rank,
    note: [`${row.wins}–${row.losses}`, row.shared && t('tournament.tie.shared')].filter(Boolean).join(' · '),
  });

  return (
    <ForOrganizer title={title} queries={[standings]}>
      {(_, divisions) => {
        const pool = divisions.flatMap(({ pools }) => pools).find(({ id }) => id === poolId);
        return (
          pool && (
            <OrderForm
              title={title}
              subtitle={pool.name}
              intro={t('manage.order.ranksIntro')}
              rows={pool.rows.map(describe)}
              position="rank"
              schema={poolRanksSchema}
              save={(input) => manageApi.publishRanks(poolId, input)}
            />
          )
        );
      }}
    </ForOrganizer>
  );
}
