import { useTranslation } from 'react-i18next';
import { organizationSources } from '../../services/history.api';
import { LeadersPanel, MedalsPanel } from './organization/panels';
import { useScope } from './organization/scope';
import { SeasonTable } from './organization/tables';
import { Editions } from './parts/EditionCard';
import { SeasonPills } from './parts/filters';
import { OrganizationRows } from './parts/links';
import { Listing } from './parts/Listing';
import { RecordPage } from './parts/RecordPage';

function TournamentsPanel({ record, sources, fixed }) {
  const { t } = useTranslation();
  return (
    <>
      <Listing
        source={sources.tournaments(fixed)}
        csvName={[record.name, fixed.season]}
        empty={{ icon: 'calendar-blank-outline', title: t('history.season.empty') }}
      >
        {(editions) => <Editions editions={editions} />}
      </Listing>
      <OrganizationRows organizations={[record]} />
    </>
  );
}

function TablePanel({ record, sources, fixed }) {
  const { t } = useTranslation();
  const { filters, names, menus } = useScope(record, fixed);
  return (
    <>
      {menus}
      <Listing
        source={sources.seasonTable(filters)}
        csvName={[...names, t('history.season.table')]}
        empty={{
          icon: 'format-list-numbered',
          title: t('history.season.noTable'),
          message: t('history.medals.emptyMessage'),
        }}
        note={t('history.season.note')}
      >
        {(rows) => <SeasonTable rows={rows} />}
      </Listing>
    </>
  );
}

const PANELS = {
  tournaments: TournamentsPanel,
  table: TablePanel,
  medals: MedalsPanel,
  leaders: LeadersPanel,
};

export default function SeasonScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { organizationId, season } = route.params;
  const sources = organizationSources(organizationId);
  return (
    <RecordPage
      source={sources.page}
      panelProps={{ sources, fixed: { season } }}
      describe={({ name, seasons }) => ({
        title: t('history.season.title', { season }),
        subtitle: name,
        panels: PANELS,
        above: seasons.length > 1 && (
          <SeasonPills
            seasons={seasons.map((other) => other.season)}
            value={season}
            onChange={(chosen) => navigation.setParams({ season: chosen })}
          />
        ),
      })}
    />
  );
}
