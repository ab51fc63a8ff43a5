import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Card, Loadable, TeamLogo, Text } from '../../components';
import { Listing } from '../../components/Listing';
import { LinkArea } from '../../components/recordLinks';
import { useFigures } from '../../hooks/useFigures';
import { useSourceQuery, useSourceRows } from '../../hooks/useSourceQuery';
import { teamSources } from '../../services/history.api';
import { BannerFigures, BannerText } from './parts/Banner';
import { useGameFilters } from './parts/narrowing';
import { HistoryPage } from './parts/RecordPage';
import { GamesByTournament } from './team/tables';

const Side = ({ teamId, team }) => (
  <LinkArea to={SCREEN.Team} params={{ teamId }} flex={1} flexDirection="column">
    <TeamLogo team={team} size={56} />
    <Text variant="label" color="onCharcoal" textAlign="center">
      {team.name}
    </Text>
  </LinkArea>
);

function HeadToHead({ team, rivalry }) {
  const { t } = useTranslation();
  const { whole } = useFigures();
  const { games, wins, draws, losses, pointsFor, pointsAgainst } = rivalry;
  const shares = Object.entries({ sky: wins, outline: draws, onCharcoal: losses }).filter(
    ([, count]) => count > 0,
  );
  const figures = [
    { label: t('history.noun.meetings', { count: games }), value: whole(games) },
    draws > 0 && { label: t('history.noun.draws', { count: draws }), value: whole(draws) },
    { label: t('history.meetings.points'), value: `${whole(pointsFor)}–${whole(pointsAgainst)}` },
  ];
  return (
    <Card bg="charcoal" gap="l" testID="banner">
      <Box flexDirection="row" gap="s">
        <Side teamId={team.id} team={team} />
        <Box accessible alignItems="center">
          <Text variant="score" fontSize={36} color="onCharcoal">
            <Text variant="score" fontSize={36} color="sky">
              {wins}
            </Text>
            {`–${losses}`}
          </Text>
          <BannerText>{t('history.meetings.wins')}</BannerText>
        </Box>
        <Side teamId={rivalry.teamId} team={rivalry} />
      </Box>
      <Box aria-hidden flexDirection="row" gap="xxs">
        {shares.map(([color, count]) => (
          <Box key={color} flex={count} height={6} borderRadius="pill" bg={color} />
        ))}
      </Box>
      <BannerFigures figures={figures.filter(Boolean)} />
    </Card>
  );
}

export default function MeetingsScreen({ route }) {
  const { t } = useTranslation();
  const { teamId, opponentId } = route.params;
  const sources = teamSources(teamId);
  const query = useSourceQuery(sources.page);
  const { filters, names, menus } = useGameFilters(query.data?.span);
  const [rivalry] = useSourceRows(sources.opponents({ ...filters, opponentId })).items;
  return (
    <HistoryPage title={t('history.meetings.title')}>
      <Loadable query={query}>
        {(team) => (
          <>
            {menus}
            {rivalry && <HeadToHead team={team} rivalry={rivalry} />}
            <Listing
              source={sources.games({ ...filters, opponentId })}
              csvName={[team.name, rivalry?.name, ...names]}
              empty={{
                icon: 'sword-cross',
                title: t(names.some(Boolean) ? 'history.team.noGames' : 'history.meetings.empty'),
              }}
            >
              {(games) => <GamesByTournament games={games} />}
            </Listing>
          </>
        )}
      </Loadable>
    </HistoryPage>
  );
}
