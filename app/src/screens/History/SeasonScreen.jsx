import { useTranslation } from 'react-i18next';
import { Listing } from '../../components/Listing';
import { OrganizationRows } from '../../components/recordLinks';
import { organizationSources } from '../../services/history.api';
import { LEAGUE_PANELS } from './organization/league';
import { LeadersPanel, MedalsPanel } from './organization/panels';
import { SeasonTable } from './organization/tables';
import { CHAMPIONS, Editions } from './parts/EditionCard';
import { SeasonPills } from './parts/filters';
import { useScope } from './parts/narrowing';
import { RecordPage } from './parts/RecordPage';

function TournamentsPanel({ record, sources, fixed }) {
  const { t } = useTranslation();
  return (
    <>
      <Listing
        source={sources.tournaments(fixed)}
        csvName={[record.name, fixed.season]}
        csvFilters={CHAMPIONS}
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
        csvName={[record.name, ...names, t('history.season.table')]}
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
      describe={({ name, kind, seasons }) => ({
        title: t('history.season.title', { season }),
        subtitle: name,
        panels:
          kind === 'league'
            ? { ...PANELS, standings: LEAGUE_PANELS.standings, results: LEAGUE_PANELS.results }
            : PANELS,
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
