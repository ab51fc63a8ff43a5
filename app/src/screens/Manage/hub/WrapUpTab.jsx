import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Loadable, RowGroup, Section, Skeleton, Text } from '../../../components';
import { useFeedback } from '../../../context/Feedback.context';
import { useOpenManaged } from '../../../hooks/useOpenManaged';
import { useSave } from '../../../hooks/useSave';
import { useTournamentQuery } from '../../../hooks/useTournamentQuery';
import { saveRecord } from '../../../services/manage.api';
import { AwardRows } from '../../../components/tournament/AwardRows';
import { DivisionPills, useChosenDivision } from '../../../components/tournament/DivisionPills';
import { ReportActions } from '../../../components/tournament/ReportActions';

function DivisionResults({ division, dashboard, open }) {
  const { t } = useTranslation();
  const divisionId = division.id;
  const seeded = dashboard.seededDivisionIds.includes(divisionId);
  const isTied = (pool) => dashboard.unsettledPools.some(({ poolId }) => poolId === pool.id);
  return (
    <RowGroup>
      {division.pools.map((pool) => (
        <ListRow
          key={pool.id}
          icon="format-list-numbered"
          title={t('manage.wrapUp.standings', pool)}
          subtitle={t(isTied(pool) ? 'manage.wrapUp.tied' : 'manage.wrapUp.standingsHint')}
          onPress={() => open(SCREEN.SettleRanks, { poolId: pool.id })}
        />
      ))}
      <ListRow
        icon="tournament"
        title={t(seeded ? 'tournament.tabs.bracket' : 'manage.seed.title')}
        subtitle={t(seeded ? 'manage.wrapUp.bracketHint' : 'manage.wrapUp.seedHint')}
        onPress={() => open(seeded ? SCREEN.ManageBracket : SCREEN.SeedBracket, { divisionId })}
      />
      <ListRow
        icon="podium"
        title={t('manage.order.placesTitle')}
        subtitle={t('manage.wrapUp.placingsHint')}
        onPress={() => open(SCREEN.EditPlacings, { divisionId })}
      />
    </RowGroup>
  );
}

function FinishButton({ tournament, counts }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const finishing = useSave(() => saveRecord('tournaments', tournament.id, { status: 'finished' }), {
    done: t('manage.wrapUp.finished'),
  });

  async function finish() {
    const count = counts.scheduled + counts.live;
    const message = [count > 0 && t('manage.wrapUp.unplayed', { count }), t('manage.wrapUp.finishHint')];
    const question = { title: t('manage.wrapUp.finish'), message: message.filter(Boolean).join(' ') };
    if (await confirm({ ...question, confirmLabel: t('common.confirm') })) finishing.mutate();
  }

  return (
    <Button icon="flag-checkered" loading={finishing.isPending} onPress={finish}>
      {t('manage.wrapUp.finish')}
    </Button>
  );
}

export function WrapUpTab({ tournament, dashboard }) {
  const { t } = useTranslation();
  const open = useOpenManaged(tournament);
  const choice = useChosenDivision(tournament);
  const awardsQuery = useTournamentQuery(tournament.id, 'awards');

  return (
    <>
      <DivisionPills {...choice} />
      {choice.division && <DivisionResults division={choice.division} dashboard={dashboard} open={open} />}
      <Section
        title={t('tournament.awards')}
        action={{ label: t('manage.award.new'), onPress: () => open(SCREEN.EditAward) }}
      >
        <Loadable query={awardsQuery} skeleton={<Skeleton rows={1} />}>
          {(awards) =>
            awards.length > 0 ? (
              <AwardRows
                awards={awards}
                linkOf={({ id }) => ({
                  to: SCREEN.EditAward,
                  params: { tournamentId: tournament.id, awardId: id },
                })}
              />
            ) : (
              <Text color="muted">{t('manage.award.none')}</Text>
            )
          }
        </Loadable>
      </Section>
      {tournament.organizationId && (
        <RowGroup>
          <ListRow
            icon="table-edit"
            title={t('import.totals.title')}
            to={SCREEN.ImportedTotals}
            params={{ tournamentId: tournament.id }}
          />
        </RowGroup>
      )}
      <ReportActions tournament={tournament} />
      {tournament.status === 'live' && <FinishButton tournament={tournament} counts={dashboard.counts} />}
    </>
  );
}
