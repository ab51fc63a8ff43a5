import { placingsSchema } from '@ultimate-tracker/rules/placings';
import { useTranslation } from 'react-i18next';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { tournamentRead } from '../../hooks/useTournamentQuery';
import { manageApi } from '../../services/manage.api';
import { ForOrganizer } from './ForOrganizer';
import { OrderForm } from './OrderForm';

export default function EditPlacingsScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId, divisionId } = route.params;
  const placings = useFreshQuery(tournamentRead(tournamentId, 'placings'));
  const title = t('manage.order.placesTitle');

  return (
    <ForOrganizer title={title} queries={[placings]}>
      {(_, divisions) => {
        const division = divisions.find(({ id }) => id === divisionId);
        return (
          division && (
            <OrderForm
              title={title}
              subtitle={division.name}
              intro={t('manage.order.placesIntro')}
              rows={division.rows.map((row) => ({ ...row, computed: row.proposedPlace }))}
              position="place"
              schema={placingsSchema}
              save={(input) => manageApi.publishPlaces(divisionId, input)}
            />
          )
        );
      }}
    </ForOrganizer>
  );
}
