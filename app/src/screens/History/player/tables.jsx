import { useTranslation } from 'react-i18next';
import { Box, Card, RowGroup, Table, Tag, TeamLogo, Text } from '../../../components';
import { dotted, hasFigures, PLAYER_STATS, runsBy } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { PlaceBadge } from '../parts/badges';
import { useColumns } from '../parts/columns';
import { editionName } from '../parts/FinishRow';
import { ImportedNote, marked, RankedPlayer } from '../parts/Leaderboard';
import { NameCell } from '../parts/links';
import { ShareAction } from './ShareAction';

function FigureStrip({ row }) {
  const { t } = useTranslation();
  const { whole } = useFigures();
  return (
    <Box flexDirection="row" bg="ground" borderRadius="m" py="s">
      {PLAYER_STATS.map((stat) => (
        <Box key={stat} accessible flex={1} alignItems="center">
          <Text variant="heading" weight="bold" tabular>
            {whole(row[stat])}
          </Text>
          <Text variant="caption" fontSize={12}>
            {t(`history.stat.${stat}`)}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

export function TournamentCard({ playerId, row }) {
  const { t } = useTranslation();
  const { tournamentId, teamId } = row;
  const name = editionName(row);
  return (
    <Card p="m" gap="s" testID="career-tournament">
      <Box flexDirection="row" alignItems="center">
        <NameCell
          flex={1}
          gap="m"
          to="TeamTournament"
          params={{ teamId, tournamentId }}
          left={<PlaceBadge place={row.place} />}
          name={name}
          detail={dotted(row.name, row.divisionName)}
        />
        <ShareAction figures={row} about={name} params={{ playerId, scope: 'tournament', tournamentId }} />
      </Box>
      {hasFigures(row) ? (
        <FigureStrip row={row} />
      ) : (
        <Text variant="caption">{t('history.player.noStatsKept')}</Text>
      )}
      {row.imported ? <Tag icon="file-import-outline" label={t('history.imported')} /> : null}
    </Card>
  );
}

function useOutcome() {
  const { t } = useTranslation();
  return ({ live, pointsFor, pointsAgainst }) => {
    const result = ['loss', 'draw', 'win'][Math.sign(pointsFor - pointsAgainst) + 1];
    return `${t(live ? 'enums.gameStatus.live' : `history.result.${result}`)} ${pointsFor}–${pointsAgainst}`;
  };
}

export function GameLog({ playerId, rows }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const outcome = useOutcome();
  const opponent = columns.name(t('history.team.opponent'), (row) => (
    <NameCell
      to="Game"
      params={{ gameId: row.gameId }}
      left={<TeamLogo team={{ name: row.opponentName, logoUrl: row.opponentLogoUrl }} size={28} />}
      name={row.opponentName}
      detail={outcome(row)}
    />
  ));
  const share = {
    key: 'share',
    width: 36,
    label: t('common.share'),
    render: (row) => (
      <ShareAction
        figures={row}
        about={row.opponentName}
        params={{ playerId, scope: 'game', gameId: row.gameId, tournamentId: row.tournamentId }}
      />
    ),
  };
  const stats = columns.stats
    .filter(({ key }) => key !== 'gamesPlayed')
    .map((column) => ({ ...column, width: 26 }));
  return runsBy(rows, ({ tournamentId }) => tournamentId).map(({ key: tournamentId, rows: games }) => {
    const name = editionName({ ...games[0], startDate: games[0].date });
    return (
      <Box key={games[0].gameId} gap="xs">
        <NameCell to="Tournament" params={{ tournamentId }} name={name} detail={games[0].name} px="xs" />
        <Table label={name} rows={games} keyOf={(row) => row.gameId} columns={[opponent, ...stats, share]} />
      </Box>
    );
  });
}

export function SeasonsTable({ seasons }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const season = columns.name(t('history.columns.season.short'), (row) => marked(row.season, row));
  const stats = columns.stats.map((column) => ({ ...column, width: 42 }));
  return (
    <>
      <Table
        label={t('history.tabs.seasons')}
        rows={seasons}
        keyOf={(row) => row.season}
        columns={[season, columns.count('tournaments', 42), ...stats]}
      />
      <ImportedNote rows={seasons} />
    </>
  );
}

export function Partners({ rows }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {rows.map((row) => (
        <RankedPlayer
          key={row.playerId}
          rank={rows.findIndex(({ total }) => total === row.total) + 1}
          player={row}
          figure={row.total}
          share={row.total / rows[0].total}
          detail={dotted(
            t('history.player.assistsTo', { count: row.assistsTo }),
            t('history.player.assistsFrom', { count: row.assistsFrom }),
          )}
        />
      ))}
    </RowGroup>
  );
}
