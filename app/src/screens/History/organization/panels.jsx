import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components';
import { Listing } from '../../../components/Listing';
import { OrganizationRows } from '../../../components/recordLinks';
import { runsBy } from '../../../helpers/figures.helper';
import { CHAMPIONS, Editions } from '../parts/EditionCard';
import { LeadersByStat } from '../parts/Leaderboard';
import { useScope } from '../parts/narrowing';
import { MedalTable } from './tables';

export function SeasonsPanel({ record, sources }) {
  const { t } = useTranslation();
  const openTable = (season) => ({
    label: t('history.season.table'),
    to: SCREEN.Season,
    params: { organizationId: record.id, season, tab: 'table' },
  });
  return (
    <Listing
      source={sources.tournaments()}
      csvFilters={CHAMPIONS}
      csvName={[record.name, t('history.tabs.tournaments')]}
      empty={{ icon: 'calendar-blank-outline', title: t('history.noTournaments') }}
    >
      {(editions) =>
        runsBy(editions, ({ season }) => season).map(({ key: season, rows }) => (
          <Section key={rows[0].id} title={season} action={openTable(season)}>
            <Editions editions={rows} />
          </Section>
        ))
      }
    </Listing>
  );
}

export function MedalsPanel({ record, sources, fixed }) {
  const { t } = useTranslation();
  const { filters, names, menus } = useScope(record, fixed);
  return (
    <>
      {menus}
      <Listing
        source={sources.medals(filters)}
        csvName={[record.name, ...names, t('history.medals.title')]}
        empty={{
          icon: 'podium',
          title: t('history.medals.emptyTitle'),
          message: t('history.medals.emptyMessage'),
        }}
        note={t('history.medals.note')}
      >
        {(rows) => <MedalTable rows={rows} />}
      </Listing>
    </>
  );
}

export function LeadersPanel({ record, sources, fixed }) {
  const { filters, names, menus } = useScope(record, fixed);
  return (
    <LeadersByStat
      sourceFor={(stat) => sources.leaders({ ...filters, stat })}
      csvName={[record.name, ...names]}
    >
      {menus}
    </LeadersByStat>
  );
}

export function MembersPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.members()}
      csvName={[record.name, t('history.tabs.members')]}
      empty={{ icon: 'account-group-outline', title: t('history.organization.noMembers') }}
    >
      {(members) => <OrganizationRows organizations={members} />}
    </Listing>
  );
}
