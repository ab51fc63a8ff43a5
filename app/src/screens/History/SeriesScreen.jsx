import { useTranslation } from 'react-i18next';
import { Pills } from '../../components';
import { useLinkedChoice } from '../../hooks/useLinkedChoice';
import { organizationSources } from '../../services/history.api';
import { LeadersPanel, MedalsPanel } from './organization/panels';
import { Editions } from './parts/EditionCard';
import { OrganizationRows, useDivisionName } from './parts/links';
import { Listing } from './parts/Listing';
import { RecordPage } from './parts/RecordPage';

const seriesName = ({ series }, seriesId) => series.find(({ id }) => id === seriesId)?.name;

/** Every edition's champions; for one division, or where there is only one, its whole podium. */
function RollOfHonour({ record, sources, fixed }) {
  const { t } = useTranslation();
  const divisionName = useDivisionName();
  const [linked, setDivision] = useLinkedChoice('division');

  function renderEditions(editions) {
    const divisions = record.divisions.filter((type) =>
      editions.some(({ podium }) => podium.some((finish) => finish.division === type)),
    );
    const division = divisions.find((type) => type === linked);
    const options = [
      { label: t('history.series.champions') },
      ...divisions.map((value) => ({ value, label: divisionName(value) })),
    ];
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
        <Editions
          editions={editions}
          division={division}
          wholePodium={Boolean(division) || divisions.length === 1}
        />
      </>
    );
  }

  return (
    <>
      <Listing
        source={sources.tournaments(fixed)}
        csvName={[seriesName(record, fixed.seriesId), t('history.tabs.roll')]}
        empty={{ icon: 'trophy-variant-outline', title: t('history.series.empty') }}
      >
        {renderEditions}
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
