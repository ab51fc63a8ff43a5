import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components';
import { runsBy } from '../../../helpers/figures.helper';
import { Editions } from '../parts/EditionCard';
import { LeadersByStat } from '../parts/Leaderboard';
import { OrganizationRows } from '../parts/links';
import { Listing } from '../parts/Listing';
import { useScope } from './scope';
import { MedalTable } from './tables';

export function SeasonsPanel({ record, sources }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTable = (season) => ({
    label: t('history.season.table'),
    onPress: () => navigation.push('Season', { organizationId: record.id, season, tab: 'table' }),
  });
  return (
    <Listing
      source={sources.tournaments()}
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
        csvName={[...names, t('history.medals.title')]}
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
    <LeadersByStat sourceFor={(stat) => sources.leaders({ ...filters, stat })} csvName={names}>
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
