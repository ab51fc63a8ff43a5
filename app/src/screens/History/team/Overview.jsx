import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyView, GameCard, Section, StatCards, TeamLogo } from '../../../components';
import { today } from '../../../helpers/calendar.helper';
import { hasBegun, recordText, winShare, yearSpan } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { useSourceQuery, useSourceRows } from '../../../hooks/useSourceQuery';
import { PlacingsChart } from '../charts/PlacingsChart';
import { MedalShelf } from '../parts/badges';
import { Banner, BannerCountry, BannerLink, BannerText } from '../parts/Banner';
import { editionName } from '../parts/FinishRow';
import { Leaderboard } from '../parts/Leaderboard';
import { useDivisionName } from '../parts/links';
import { Excerpt, Footnote } from '../parts/Listing';
import { Finishes, Form, OpponentsTable, RosterTable } from './tables';

const ROSTER_EXCERPT = 5;

function useTeamFigures({ totals, placings }) {
  const { t } = useTranslation();
  const { whole, percent, decimal, place } = useFigures();
  const played = totals.games > 0;
  return [
    totals.tournaments > 0 && {
      label: t('history.noun.tournaments', { count: totals.tournaments }),
      value: whole(totals.tournaments),
    },
    played && {
      label: t('history.columns.record.long'),
      value: recordText(totals),
      detail: t('history.team.won', { share: percent(winShare(totals)) }),
    },
    !played &&
      placings.length > 0 && {
        label: t('history.columns.bestPlace.long'),
        value: place(Math.min(...placings.map((placing) => placing.place))),
      },
    totals.spirit != null && {
      label: t('history.columns.spirit.short'),
      value: decimal(totals.spirit),
      detail: t('history.team.outOf20'),
    },
  ].filter(Boolean);
}

function TeamBanner({ team }) {
  const { t } = useTranslation();
  const home = team.club ?? team.organization;
  const formerNames = team.formerNames.map((former) => `${former.name} (${yearSpan(former)})`);
  return (
    <Banner emblem={<TeamLogo team={team} size={64} />} name={team.name} figures={useTeamFigures(team)}>
      <BannerCountry country={team.country} kind={useDivisionName()(team.division)} />
      {home && (
        <BannerLink to="Organization" params={{ organizationId: home.id }}>
          {home.name}
        </BannerLink>
      )}
      {formerNames.length > 0 && (
        <BannerText>{t('history.team.formerly', { names: formerNames.join(', ') })}</BannerText>
      )}
    </Banner>
  );
}

function LatestSquad({ teamId, sources, finish }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tournamentId } = finish;
  const { data } = useSourceQuery(sources.atTournament(tournamentId));
  if (!data?.roster.length) return null;
  return (
    <Section
      title={t('history.team.latestRoster')}
      onSeeAll={() => navigation.push('TeamTournament', { teamId, tournamentId })}
    >
      <RosterTable roster={data.roster.slice(0, ROSTER_EXCERPT)} />
      <Footnote>
        {t('history.team.rosterAt', { count: data.roster.length, tournament: editionName(finish) })}
      </Footnote>
    </Section>
  );
}

function RecentGames({ sources, onSeeAll }) {
  const { t } = useTranslation();
  return (
    <Excerpt source={sources.games()} title={t('history.team.lastGame')} onSeeAll={onSeeAll}>
      {(games) => (
        <GameCard
          game={games[0]}
          showDate
          caption={editionName(games[0])}
          footer={games.length > 1 && <Form games={games} />}
        />
      )}
    </Excerpt>
  );
}

export function Overview({ record: team, sources, openTab }) {
  const { t } = useTranslation();
  const { totals, placings } = team;
  const { items: entries } = useSourceRows(sources.tournaments());
  const latest = entries.find(hasBegun(today())) ?? entries[0];
  return (
    <>
      <TeamBanner team={team} />
      <MedalShelf medals={totals} />
      {totals.tournaments === 0 && (
        <EmptyView
          icon="calendar-blank-outline"
          title={t('history.noTournaments')}
          message={t('history.team.emptyMessage')}
        />
      )}
      {placings.length > 1 && (
        <Section title={t('history.team.placings')}>
          <PlacingsChart teamId={team.id} placings={placings} />
        </Section>
      )}
      {totals.goals != null && (
        <StatCards
          stats={['goals', 'assists', 'blocks'].map((stat) => ({
            label: t(`stats.${stat}`),
            value: totals[stat],
          }))}
        />
      )}
      <Excerpt
        source={sources.tournaments()}
        only={hasBegun(today())}
        count={3}
        title={t('history.tabs.results')}
        onSeeAll={openTab('results')}
      >
        {(rows) => <Finishes team={team} rows={rows} />}
      </Excerpt>
      {totals.games > 0 && <RecentGames sources={sources} onSeeAll={openTab('games')} />}
      {latest && <LatestSquad teamId={team.id} sources={sources} finish={latest} />}
      {totals.goals != null && (
        <Excerpt
          source={sources.leaders({ stat: 'goals' })}
          count={3}
          title={t('history.leaders.topScorers')}
          onSeeAll={openTab('leaders')}
        >
          {(rows) => <Leaderboard rows={rows} stat="goals" />}
        </Excerpt>
      )}
      {totals.games > 0 && (
        <Excerpt
          source={sources.opponents()}
          count={3}
          title={t('history.team.rivals')}
          onSeeAll={openTab('opponents')}
        >
          {(rows) => <OpponentsTable teamId={team.id} rows={rows} />}
        </Excerpt>
      )}
    </>
  );
}
