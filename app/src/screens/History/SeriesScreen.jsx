import { useTranslation } from 'react-i18next';
import { Pills } from '../../components';
import { TableOrList } from '../../components/DescribedTable';
import { Listing } from '../../components/Listing';
import { OrganizationRows, useDivisionName } from '../../components/recordLinks';
import { useLinkedChoice } from '../../hooks/useLinkedChoice';
import { useSourceRows } from '../../hooks/useSourceQuery';
import { organizationSources } from '../../services/history.api';
import { LeadersPanel, MedalsPanel } from './organization/panels';
import { CHAMPIONS, Editions } from './parts/EditionCard';
import { RecordPage } from './parts/RecordPage';
import { ORGANIZATION_TABLES } from '@ultimate-tracker/rules/tables/organization';

const seriesName = ({ series }, seriesId) => series.find(({ id }) => id === seriesId)?.name;

/** Every edition's champions; for one division, or where there is only one, its whole podium. */
function RollOfHonour({ record, sources, fixed }) {
  const { t } = useTranslation();
  const divisionName = useDivisionName();
  const [division, setDivision] = useLinkedChoice('division', [undefined, ...record.divisions]);
  const { items: editions } = useSourceRows(sources.tournaments(fixed));
  const divisions = record.divisions.filter((type) =>
    editions.some(({ podium }) => podium.some((finish) => finish.division === type)),
  );
  const wholePodium = Boolean(division) || divisions.length === 1;
  const options = [
    { label: t('history.series.champions') },
    ...divisions.map((value) => ({ value, label: divisionName(value) })),
  ];
  const filters = { ...fixed, division, ...(divisions.length > 1 && !division && CHAMPIONS) };
  return (
    <>
      {divisions.length > 1 && (
        <Pills
          label={t('history.filters.division')}
          options={options}
          value={division}
          onChange={setDivision}
        />
      )}
      <Listing
        source={sources.tournaments(filters)}
        csvName={[seriesName(record, fixed.seriesId), divisionName(division), t('history.tabs.roll')]}
        empty={{ icon: 'trophy-variant-outline', title: t('history.series.empty') }}
      >
        {(rows) => (
          <TableOrList table={ORGANIZATION_TABLES.tournaments} rows={rows}>
            <Editions editions={rows} wholePodium={wholePodium} />
          </TableOrList>
        )}
      </Listing>
      <OrganizationRows organizations={[record]} />
    </>
  );
}

const PANELS = { roll: RollOfHonour, medals: MedalsPanel, leaders: LeadersPanel };

export default function SeriesScreen({ route }) {
  const { organizationId, seriesId } = route.params;
  const sources = organizationSources(organizationId);
  return (
    <RecordPage
      source={sources.page}
      panelProps={{ sources, fixed: { seriesId } }}
      describe={(organization) => ({
        title: seriesName(organization, seriesId),
        subtitle: organization.name,
        panels: PANELS,
      })}
    />
  );
}
