import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Section, Text } from '../../../components';
import { Columns } from '../../../components/Columns';
import { linkToRoster } from '../../../helpers/manageForms.helper';
import { gamesLacking } from '../../../helpers/setupSteps.helper';
import { useDates } from '../../../hooks/useDates';
import { useOpenManaged } from '../../../hooks/useOpenManaged';
import { DivisionPills, useChosenDivision } from '../../../components/tournament/DivisionPills';
import { TeamRows } from '../../../components/tournament/TeamRows';
import { NextStep } from './NextStep';

function PoolRows({ division, dashboard, open }) {
  const { t } = useTranslation();
  if (division.pools.length === 0) return <Text color="muted">{t('manage.pool.none')}</Text>;
  const namesOf = ({ teamIds }) =>
    division.teams
      .filter(({ id }) => teamIds.includes(id))
      .map(({ name }) => name)
      .join(', ');

  return division.pools.map((pool) => {
    const params = { divisionId: division.id, poolId: pool.id };
    const count = gamesLacking(pool, dashboard).missing;
    return (
      <RowGroup key={pool.id}>
        <ListRow title={pool.name} subtitle={namesOf(pool)} onPress={() => open(SCREEN.EditPool, params)} />
        {count > 0 && (
          <ListRow
            icon="calendar-sync-outline"
            title={t('manage.roundRobin.open')}
            subtitle={t('manage.roundRobin.missing', { count, name: pool.name })}
            onPress={() => open(SCREEN.RoundRobin, params)}
          />
        )}
        {count === 0 && pool.teamIds.length > 1 && (
          <ListRow
            icon="account-multiple-plus-outline"
            title={t('manage.late.title')}
            label={`${t('manage.late.title')}: ${pool.name}`}
            onPress={() => open(SCREEN.LateTeam, params)}
          />
        )}
      </RowGroup>
    );
  });
}

function DivisionSetup({ tournament, division, dashboard, open }) {
  const { t } = useTranslation();
  const params = { divisionId: division.id };
  const rules = { ...division, type: t(`enums.divisionType.${division.type}`) };
  return (
    <>
      <RowGroup>
        <ListRow
          icon="shape-outline"
          title={division.name}
          subtitle={t('manage.division.rules', rules)}
          onPress={() => open(SCREEN.EditDivision, params)}
        />
      </RowGroup>
      <Columns>
        <Section
          title={t('tournament.tabs.teams')}
          action={{ label: t('manage.team.add'), onPress: () => open(SCREEN.AddTeam, params) }}
        >
          {division.teams.length > 0 ? (
            <TeamRows division={division} linkOf={linkToRoster(tournament)} showsConfirmation />
          ) : (
            <Text color="muted">{t('manage.team.none')}</Text>
          )}
        </Section>
        <Section
          title={t('tournament.tabs.pools')}
          action={{ label: t('manage.pool.add'), onPress: () => open(SCREEN.EditPool, params) }}
        >
          <PoolRows division={division} dashboard={dashboard} open={open} />
        </Section>
      </Columns>
      <Button kind="secondary" icon="calendar-plus" onPress={() => open(SCREEN.EditGame, params)}>
        {t('manage.game.add')}
      </Button>
    </>
  );
}

export function SetupTab({ tournament, dashboard }) {
  const { t } = useTranslation();
  const dates = useDates();
  const open = useOpenManaged(tournament);
  const choice = useChosenDivision(tournament);
  const summary = [
    dates.range(tournament.startDate, tournament.endDate),
    t(`enums.tournamentStatus.${tournament.status}`),
  ];

  return (
    <>
      <NextStep tournament={tournament} dashboard={dashboard} />
      <DivisionPills {...choice} />
      {choice.division && (
        <DivisionSetup tournament={tournament} division={choice.division} dashboard={dashboard} open={open} />
      )}
      <Section title={t('tournament.title')}>
        <RowGroup>
          <ListRow
            icon="pencil-outline"
            title={t('manage.tournament.details')}
            subtitle={summary.join(' · ')}
            onPress={() => open(SCREEN.EditTournament)}
          />
          <ListRow
            icon="shape-plus-outline"
            title={t('manage.division.new')}
            onPress={() => open(SCREEN.EditDivision)}
          />
          <ListRow
            icon="account-multiple-outline"
            title={t('manage.organizers.title')}
            onPress={() => open(SCREEN.Organizers)}
          />
          {!tournament.organizationId && (
            <ListRow
              icon="domain"
              title={t('manage.handOver')}
              to={SCREEN.HandOver}
              params={{ kind: 'tournament', id: tournament.id }}
            />
          )}
          <ListRow
            icon="history"
            title={t('manage.auditTrail')}
            onPress={() => open(SCREEN.TournamentAudit)}
          />
        </RowGroup>
      </Section>
    </>
  );
}
