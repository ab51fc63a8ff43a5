import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, Loadable, RowGroup, Section, Table } from '../../components';
import { useDates } from '../../hooks/useDates';
import { useIsLaptop } from '../../hooks/useLayout';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { AwardRows } from '../../components/tournament/AwardRows';
import { NothingYet } from './NothingYet';
import { PODIUM_PLACES, PodiumSteps } from './PodiumSteps';
import { ReportActions } from '../../components/tournament/ReportActions';
import { figureColumn, linkToTeam, teamColumn } from './tableColumns';

const EDITION_ICONS = { previous: 'arrow-left', next: 'arrow-right' };

function Placings({ tournament, rows = [], provisional }) {
  const { t } = useTranslation();
  const wide = useIsLaptop();
  const placed = rows.filter(({ place }) => place !== null);
  if (placed.length === 0) {
    return <NothingYet tournament={tournament} part="results" compact />;
  }
  const belowPodium = placed.filter(({ place }) => place > PODIUM_PLACES);
  // On a laptop the table is copied and printed, so it holds the podium too.
  const listed = wide ? placed : belowPodium;
  return (
    <>
      {provisional && placed.some(({ published }) => !published) && (
        <Callout>{t('tournament.provisional')}</Callout>
      )}
      {belowPodium.length < placed.length && <PodiumSteps rows={placed} />}
      {listed.length > 0 && (
        <Table
          columns={[figureColumn(t, 'place'), teamColumn(t)]}
          rows={listed}
          keyOf={({ teamId }) => teamId}
          linkOf={linkToTeam}
        />
      )}
    </>
  );
}

function Awards({ tournamentId }) {
  const { t } = useTranslation();
  const { data: awards } = useTournamentQuery(tournamentId, 'awards');
  if (!awards?.length) return null;
  return (
    <Section title={t('tournament.awards')}>
      <AwardRows awards={awards} linkOf={({ playerId }) => ({ to: SCREEN.Player, params: { playerId } })} />
    </Section>
  );
}

function Editions({ tournamentId }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { data: editions } = useTournamentQuery(tournamentId, 'editions');
  const directions = Object.keys(EDITION_ICONS).filter((direction) => editions?.[direction]);
  if (directions.length === 0) return null;
  const { id: seriesId, name, organizationId } = editions.series;
  return (
    <Section title={name} seeAll={{ to: SCREEN.Series, params: { organizationId, seriesId } }}>
      <RowGroup>
        {directions.map((direction) => (
          <ListRow
            key={direction}
            icon={EDITION_ICONS[direction]}
            title={editions[direction].name}
            subtitle={t(`tournament.edition.${direction}`, {
              date: dates.date(editions[direction].startDate),
            })}
            to={SCREEN.Tournament}
            params={{ tournamentId: editions[direction].id }}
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
          <Placings tournament={tournament} {...divisions.find(({ id }) => id === division?.id)} />
          <Awards tournamentId={tournament.id} />
          <Editions tournamentId={tournament.id} />
          <ReportActions tournament={tournament} />
        </>
      )}
    </Loadable>
  );
}
