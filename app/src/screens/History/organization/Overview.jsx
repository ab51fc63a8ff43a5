import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, EmptyView, ListRow, RowGroup, Section, TeamLogo, Text } from '../../../components';
import { Columns } from '../../../components/Columns';
import { Excerpt } from '../../../components/Listing';
import { LinkArea, OrganizationRows } from '../../../components/recordLinks';
import { useFigures } from '../../../hooks/useFigures';
import { useSourceRows } from '../../../hooks/useSourceQuery';
import { shadows } from '../../../theme';
import { MedalShelf } from '../parts/badges';
import { Banner, BannerCountry, BannerLink, BannerText } from '../parts/Banner';
import { EditionCard } from '../parts/EditionCard';
import { TopScorers } from '../parts/Leaderboard';
import { ClubPlayers, ClubTeams, Trophies } from './clubPanels';
import { LeagueNow } from './league';
import { MedalTable } from './tables';
import { organizationFigures } from '@ultimate-tracker/rules/tables/headlines';

function OrganizationBanner({ organization }) {
  const { t } = useTranslation();
  const { kind, country, federation } = organization;
  const figures = organizationFigures(organization, useFigures());
  return (
    <Banner
      emblem={<TeamLogo team={organization} size={64} />}
      name={organization.name}
      figures={figures.length > 1 ? figures : []}
    >
      <BannerCountry country={country} kind={t(`enums.organizationKind.${kind}`)} />
      {figures.length === 1 && (
        <BannerText>{`${figures[0].value} ${figures[0].label.toLowerCase()}`}</BannerText>
      )}
      {federation && (
        <BannerText>
          {t('history.organization.memberOf')}{' '}
          <BannerLink to={SCREEN.Organization} params={{ organizationId: federation.id }}>
            {federation.name}
          </BannerLink>
        </BannerText>
      )}
    </Banner>
  );
}

function SeasonTiles({ organization }) {
  return (
    <Box flexDirection="row" flexWrap="wrap" rowGap="s">
      {organization.seasons.map(({ season }) => (
        <LinkArea
          key={season}
          to={SCREEN.Season}
          params={{ organizationId: organization.id, season }}
          minWidth="18%"
          px="s"
          justifyContent="center"
          bg="surface"
          borderRadius="m"
          style={[shadows.card, { marginHorizontal: '1%' }]}
        >
          <Text variant="figure">{season}</Text>
        </LinkArea>
      ))}
    </Box>
  );
}

function LatestChampions({ sources, onSeeAll }) {
  const { t } = useTranslation();
  const decided = useSourceRows(sources.tournaments()).items.find(({ podium }) => podium.length > 0);
  if (!decided) return null;
  return (
    <Section title={t('history.organization.latestChampions')} onSeeAll={onSeeAll}>
      <EditionCard edition={decided} />
    </Section>
  );
}

function AsHost({ record, sources, openTab }) {
  const { t } = useTranslation();
  return (
    <Columns>
      <>
        <LatestChampions sources={sources} onSeeAll={openTab('seasons')} />
        <Section title={t('history.tabs.seasons')}>
          <SeasonTiles organization={record} />
        </Section>
      </>
      <>
        <Excerpt source={sources.medals()} title={t('history.medals.title')} onSeeAll={openTab('medals')}>
          {(rows) => <MedalTable rows={rows} />}
        </Excerpt>
        <TopScorers sources={sources} onSeeAll={openTab('leaders')} />
        {record.series.length > 0 && (
          <Section title={t('history.series.rolls')}>
            <RowGroup>
              {record.series.map(({ id, name, editions }) => (
                <ListRow
                  key={id}
                  to={SCREEN.Series}
                  params={{ organizationId: record.id, seriesId: id }}
                  icon="trophy-variant-outline"
                  title={name}
                  subtitle={t('history.count.editions', { count: editions })}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </>
    </Columns>
  );
}

function AsClub({ sources, openTab }) {
  const { t } = useTranslation();
  const { firstPage: cabinet } = useSourceRows(sources.trophies());
  return (
    <>
      {cabinet && <MedalShelf medals={cabinet.medals} />}
      <Columns>
        <Excerpt source={sources.teams()} title={t('history.tabs.teams')} onSeeAll={openTab('teams')}>
          {(teams) => <ClubTeams teams={teams} />}
        </Excerpt>
        <Excerpt
          source={sources.trophies()}
          count={3}
          title={t('history.club.cabinet')}
          onSeeAll={openTab('trophies')}
        >
          {(rows) => <Trophies rows={rows} />}
        </Excerpt>
      </Columns>
      <Excerpt
        source={sources.players()}
        title={t('history.club.longestServing')}
        onSeeAll={openTab('players')}
      >
        {(rows) => <ClubPlayers rows={rows} />}
      </Excerpt>
    </>
  );
}

function NothingYet({ organization: { id, kind, canEdit } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const start = canEdit && {
    label: t(kind === 'club' ? 'curate.team.add' : 'history.organization.start'),
    onPress: () =>
      navigation.navigate(kind === 'club' ? SCREEN.CurateTeams : SCREEN.CurateOrganization, {
        organizationId: id,
      }),
  };
  return (
    <EmptyView
      icon="book-open-blank-variant-outline"
      title={t('history.organization.emptyTitle')}
      message={t(kind === 'club' ? 'history.club.emptyMessage' : 'history.organization.emptyMessage')}
      action={start}
    />
  );
}

export function Overview(props) {
  const { t } = useTranslation();
  const { record, sources, openTab } = props;
  const { tournaments, teams, members } = record.counts;
  const isClub = record.kind === 'club';
  return (
    <>
      <OrganizationBanner organization={record} />
      {isClub && <AsClub {...props} />}
      {record.kind === 'league' && tournaments > 0 && <LeagueNow {...props} />}
      {tournaments > 0 && <AsHost {...props} />}
      {tournaments === 0 && !(isClub && teams > 0) && <NothingYet organization={record} />}
      {members > 0 && (
        <Excerpt source={sources.members()} title={t('history.tabs.members')} onSeeAll={openTab('members')}>
          {(rows) => <OrganizationRows organizations={rows} />}
        </Excerpt>
      )}
    </>
  );
}
