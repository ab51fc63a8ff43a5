import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { EmptyView, GameCard, Section, TeamLogo } from '../../../components';
import { Columns } from '../../../components/Columns';
import { Footnote } from '../../../components/Footnote';
import { Excerpt } from '../../../components/Listing';
import { useDivisionName } from '../../../components/recordLinks';
import { editionName, wasPlayed, yearSpan } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { useSourceQuery, useSourceRows } from '../../../hooks/useSourceQuery';
import { PlacingsChart } from '../charts/PlacingsChart';
import { MedalShelf } from '../parts/badges';
import { Banner, BannerCountry, BannerLink, BannerText } from '../parts/Banner';
import { TopScorers } from '../parts/Leaderboard';
import { FigureCards, PointsPlayed } from '../parts/PointsPlayed';
import { Finishes, Form, OpponentsTable, RosterTable } from './tables';
import { SCORING_STATS } from '@ultimate-tracker/rules/figures';
import { teamFigures } from '@ultimate-tracker/rules/tables/headlines';

const ROSTER_EXCERPT = 5;

function TeamBanner({ team }) {
  const { t } = useTranslation();
  const home = team.club ?? team.organization;
  const formerNames = team.formerNames.map((former) => `${former.name} (${yearSpan(former)})`);
  return (
    <Banner
      emblem={<TeamLogo team={team} size={64} />}
      name={team.name}
      figures={teamFigures(team, useFigures())}
    >
      <BannerCountry country={team.country} kind={useDivisionName()(team.division)} />
      {home && (
        <BannerLink to={SCREEN.Organization} params={{ organizationId: home.id }}>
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
  const { tournamentId } = finish;
  const { data } = useSourceQuery(sources.atTournament(tournamentId));
  if (!data?.roster.length) return null;
  return (
    <Section
      title={t('history.team.latestRoster')}
      seeAll={{ to: SCREEN.TeamTournament, params: { teamId, tournamentId } }}
    >
      <RosterTable rows={data.roster.slice(0, ROSTER_EXCERPT)} />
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
  const latest = entries.find(wasPlayed) ?? entries[0];
  return (
    <>
      <TeamBanner team={team} />
      <MedalShelf medals={totals} />
      {totals.tournaments === 0 && !latest && (
        <EmptyView
          icon="calendar-blank-outline"
          title={t('history.noTournaments')}
          message={t('history.team.emptyMessage')}
        />
      )}
      <FigureCards figures={totals} stats={SCORING_STATS} />
      <Columns>
        <>
          {placings.length > 1 && (
            <Section title={t('history.team.placings')}>
              <PlacingsChart teamId={team.id} placings={placings} />
            </Section>
          )}
          <Excerpt
            source={sources.tournaments()}
            only={wasPlayed}
            count={3}
            title={t('history.tabs.results')}
            onSeeAll={openTab('results')}
          >
            {(rows) => <Finishes team={team} rows={rows} />}
          </Excerpt>
          {totals.games > 0 && <RecentGames sources={sources} onSeeAll={openTab('games')} />}
        </>
        <>
          {latest && <LatestSquad teamId={team.id} sources={sources} finish={latest} />}
          {totals.goals != null && <TopScorers sources={sources} onSeeAll={openTab('leaders')} />}
          {totals.games > 0 && (
            <Excerpt
              source={sources.opponents()}
              count={3}
              title={t('history.team.rivals')}
              onSeeAll={openTab('opponents')}
            >
              {(rows) => <OpponentsTable rows={rows} />}
            </Excerpt>
          )}
        </>
      </Columns>
      <PointsPlayed figures={totals} />
    </>
  );
}
