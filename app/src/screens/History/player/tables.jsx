import { useTranslation } from 'react-i18next';
import { Box, Card, RowGroup, Tag, Text } from '../../../components';
import { DescribedTable, TableOrList } from '../../../components/DescribedTable';
import { NameCell } from '../../../components/recordLinks';
import { dotted, editionName, hasFigures, PLAYER_STATS } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { PlaceBadge } from '../parts/badges';
import { RankedPlayer } from '../parts/Leaderboard';
import { ShareAction } from './ShareAction';
import { toEntry } from '@ultimate-tracker/rules/tables/columns';
import { PLAYER_TABLES as TABLES } from '@ultimate-tracker/rules/tables/player';

const shareColumn = (t, render) => ({
  key: 'share',
  width: 36,
  label: t('common.share'),
  title: <Box />,
  render,
});

const ShareTournament = ({ playerId, row }) => (
  <ShareAction
    figures={row}
    about={editionName(row)}
    params={{ playerId, scope: 'tournament', tournamentId: row.tournamentId }}
  />
);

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

function TournamentCard({ playerId, row }) {
  const { t } = useTranslation();
  const points = useFigures().pointsPhrase(row);
  return (
    <Card p="m" gap="s" testID="career-tournament">
      <Box flexDirection="row" alignItems="center">
        <NameCell
          flex={1}
          gap="m"
          {...toEntry(row)}
          left={<PlaceBadge place={row.place} />}
          name={editionName(row)}
          detail={dotted(row.name, row.divisionName)}
        />
        <ShareTournament playerId={playerId} row={row} />
      </Box>
      {hasFigures(row) ? (
        <FigureStrip row={row} />
      ) : (
        <Text variant="caption">{t(row.played ? 'history.player.noStatsKept' : 'history.team.entered')}</Text>
      )}
      {points && <Text variant="caption">{points}</Text>}
      {row.imported ? <Tag icon="file-import-outline" label={t('history.imported')} /> : null}
    </Card>
  );
}

export function Tournaments({ playerId, rows }) {
  const { t } = useTranslation();
  const share = shareColumn(t, (row) => <ShareTournament playerId={playerId} row={row} />);
  return (
    <TableOrList table={TABLES.tournaments} rows={rows} action={share}>
      {rows.map((row) => (
        <TournamentCard key={row.entryId} playerId={playerId} row={row} />
      ))}
    </TableOrList>
  );
}

export function GameLog({ playerId, rows }) {
  const { t } = useTranslation();
  function detailOf({ live, result, pointsFor, pointsAgainst, tournamentName, date }) {
    const outcome = t(live ? 'enums.gameStatus.live' : `history.result.${result}`);
    return dotted(
      pointsFor === null ? outcome : `${outcome} ${pointsFor}–${pointsAgainst}`,
      editionName({ tournamentName, startDate: date }),
    );
  }
  const share = shareColumn(t, (row) => (
    <ShareAction
      figures={row}
      about={row.opponentName}
      params={{ playerId, scope: 'game', gameId: row.gameId, tournamentId: row.tournamentId }}
    />
  ));
  return <DescribedTable table={TABLES.games} rows={rows} detailOf={detailOf} action={share} withKey />;
}

export function Partners({ rows }) {
  const { t } = useTranslation();
  return (
    <TableOrList table={TABLES.partners} rows={rows} withKey={false}>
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
    </TableOrList>
  );
}
