import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, GameCard, Loadable, Section, TeamLogo } from '../../components';
import { CsvButton } from '../../components/Listing';
import { dotted, editionName, recordText } from '../../helpers/figures.helper';
import { useDates } from '../../hooks/useDates';
import { useFigures } from '../../hooks/useFigures';
import { useSourceQuery } from '../../hooks/useSourceQuery';
import { teamSources } from '../../services/history.api';
import { Banner, BannerLink, BannerText } from './parts/Banner';
import { FollowTournament } from './parts/LiveRefresh';
import { PointsPlayed } from './parts/PointsPlayed';
import { HistoryPage } from './parts/RecordPage';
import { RosterTable } from './team/tables';

function EntryBanner({ entry }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { place, decimal } = useFigures();
  const figures = [
    { label: t('history.team.finalPlace'), value: place(entry.place) },
    { label: t('history.columns.record.long'), value: recordText(entry) },
    { label: t('history.columns.spirit.short'), value: decimal(entry.spirit) },
  ];
  return (
    <Banner emblem={<TeamLogo team={entry} size={64} />} name={entry.name} figures={figures}>
      <BannerText>{dotted(entry.divisionName, dates.date(entry.startDate))}</BannerText>
      <BannerLink to={SCREEN.Tournament} params={{ tournamentId: entry.tournamentId }} py="xxs">
        {editionName(entry)}
      </BannerLink>
      <BannerLink to={SCREEN.Team} params={{ teamId: entry.teamId }} py="xxs">
        {t('history.team.wholeHistory')}
      </BannerLink>
    </Banner>
  );
}

export default function TeamTournamentScreen({ route }) {
  const { t } = useTranslation();
  const { teamId, tournamentId } = route.params;
  const source = teamSources(teamId).atTournament(tournamentId);
  const query = useSourceQuery(source);
  const [first] = query.data?.entries ?? [];
  return (
    <HistoryPage title={first?.name} subtitle={first && editionName(first)}>
      <FollowTournament tournamentId={tournamentId} path={source.path} />
      <Loadable query={query}>
        {({ entries, roster, games }) => (
          <>
            {entries.map((entry) => (
              <Fragment key={entry.entryId}>
                <EntryBanner entry={entry} />
                <PointsPlayed figures={entry} />
              </Fragment>
            ))}
            {roster.length > 0 && (
              <Section title={t('history.team.roster')}>
                <RosterTable rows={roster} withKey />
                <CsvButton source={source} name={[first.name, editionName(first)]} />
              </Section>
            )}
            {games.length > 0 && (
              <Section title={t('history.tabs.games')}>
                {games.map((game) => (
                  <GameCard key={game.id} game={game} showDate caption={game.label ?? game.divisionName} />
                ))}
              </Section>
            )}
            {roster.length + games.length === 0 && (
              <EmptyView
                icon="clipboard-text-off-outline"
                title={t('history.team.noDetail')}
                message={t('history.team.noDetailMessage')}
              />
            )}
          </>
        )}
      </Loadable>
    </HistoryPage>
  );
}
