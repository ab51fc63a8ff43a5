import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Loadable, RowGroup, Section, Table } from '../../components';
import { useDates } from '../../hooks/useDates';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { AwardRows } from './AwardRows';
import { NothingYet } from './NothingYet';
import { PODIUM_PLACES, PodiumSteps } from './PodiumSteps';
import { ReportActions } from './ReportActions';
import { figureColumn, teamColumn } from './tableColumns';

const EDITION_ICONS = { previous: 'arrow-left', next: 'arrow-right' };

function Placings({ tournament, rows }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placed = rows.filter(({ place }) => place !== null);
  if (placed.length === 0) {
    return <NothingYet tournament={tournament} part="results" compact />;
  }
  const belowPodium = placed.filter(({ place }) => place > PODIUM_PLACES);
  return (
    <>
      {belowPodium.length < placed.length && <PodiumSteps rows={placed} />}
      {belowPodium.length > 0 && (
        <Table
          columns={[figureColumn(t, 'place'), teamColumn(t)]}
          rows={belowPodium}
          keyOf={({ teamId }) => teamId}
          onRowPress={({ teamId }) => navigation.navigate('Team', { teamId })}
        />
      )}
    </>
  );
}

function Awards({ tournamentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: awards } = useTournamentQuery(tournamentId, 'awards');
  if (!awards?.length) return null;
  return (
    <Section title={t('tournament.awards')}>
      <AwardRows awards={awards} onPress={({ playerId }) => navigation.navigate('Player', { playerId })} />
    </Section>
  );
}

function Editions({ tournamentId }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const { data: editions } = useTournamentQuery(tournamentId, 'editions');
  const directions = Object.keys(EDITION_ICONS).filter((direction) => editions?.[direction]);
  if (directions.length === 0) return null;
  const { id: seriesId, name, organizationId } = editions.series;
  return (
    <Section title={name} onSeeAll={() => navigation.navigate('Series', { organizationId, seriesId })}>
      <RowGroup>
        {directions.map((direction) => (
          <ListRow
            key={direction}
            icon={EDITION_ICONS[direction]}
            title={editions[direction].name}
            subtitle={t(`tournament.edition.${direction}`, {
              date: dates.date(editions[direction].startDate),
            })}
            onPress={() => navigation.push('Tournament', { tournamentId: editions[direction].id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ResultsTab({ tournament, division }) {
  const query = useTournamentQuery(tournament.id, 'placings');
  return (
    <Loadable query={query}>
      {(divisions) => (
        <>
          <Placings
            tournament={tournament}
            rows={divisions.find(({ id }) => id === division?.id)?.rows ?? []}
          />
          <Awards tournamentId={tournament.id} />
          <Editions tournamentId={tournament.id} />
          <ReportActions tournament={tournament} />
        </>
      )}
    </Loadable>
  );
}
