import { useTranslation } from 'react-i18next';
import { Box, GameCard, RowGroup, Table, Text } from '../../../components';
import { dotted, recordText, runsBy } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { PlaceBadge, ResultBadge } from '../parts/badges';
import { useColumns } from '../parts/columns';
import { editionName, FinishRow } from '../parts/FinishRow';
import { ImportedNote, marked } from '../parts/Leaderboard';
import { NameCell, TeamCell } from '../parts/links';

export function Finishes({ team, rows }) {
  const { t } = useTranslation();
  const { decimal } = useFigures();
  const detailOf = (row) =>
    dotted(
      row.name !== team.name && t('history.team.playingAs', { name: row.name }),
      row.divisionName,
      row.spirit != null && t('history.team.spiritOf', { spirit: decimal(row.spirit) }),
    );
  return (
    <RowGroup>
      {rows.map((row) => (
        <FinishRow
          key={row.entryId}
          finish={row}
          teamId={team.id}
          subtitle={detailOf(row)}
          value={row.games > 0 ? recordText(row) : null}
        />
      ))}
    </RowGroup>
  );
}

export function SeasonsTable({ seasons }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const season = columns.name(t('history.columns.season.short'), (row) => row.season);
  const best = columns.bestPlace((row) => row.bestPlace && <PlaceBadge place={row.bestPlace} size={36} />);
  return (
    <Table
      label={t('history.tabs.seasons')}
      rows={seasons}
      keyOf={(row) => row.season}
      columns={[season, best, columns.record, columns.differential, columns.spirit]}
    />
  );
}

export function OpponentsTable({ teamId, rows }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const opponent = columns.name(t('history.team.opponent'), (row) => (
    <TeamCell
      team={row}
      to="Meetings"
      params={{ teamId, opponentId: row.teamId }}
      detail={t('history.count.meetings', { count: row.games })}
    />
  ));
  return (
    <Table
      label={t('history.tabs.opponents')}
      rows={rows}
      keyOf={(row) => row.teamId}
      columns={[opponent, { ...columns.record, strong: true }, columns.differential]}
    />
  );
}

export function RosterTable({ roster }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const player = columns.name(t('history.player.label'), (row) => (
    <NameCell
      to="Player"
      params={{ playerId: row.playerId }}
      name={marked(row.name, row)}
      detail={row.captain ? t('history.team.captain') : null}
    />
  ));
  const numbered = roster.some(({ number }) => number != null);
  return (
    <>
      <Table
        label={t('history.team.roster')}
        rows={roster}
        keyOf={(row) => row.playerId}
        columns={[...(numbered ? [columns.count('number', 26)] : []), player, ...columns.stats]}
      />
      <ImportedNote rows={roster} />
    </>
  );
}

/** Games under the tournament that each belongs to, under the names and logos of that day. */
export const GamesByTournament = ({ games }) =>
  runsBy(games, ({ tournamentId }) => tournamentId).map(({ key: tournamentId, rows }) => (
    <Box key={rows[0].id} gap="s">
      <NameCell to="Tournament" params={{ tournamentId }} name={editionName(rows[0])} px="xs" />
      {rows.map((game) => (
        <GameCard key={game.id} game={game} showDate caption={game.label ?? game.divisionName} />
      ))}
    </Box>
  ));

/** The latest results, oldest first, as a league table shows a team's form. */
export function Form({ games }) {
  const { t } = useTranslation();
  return (
    <Box flexDirection="row" alignItems="center" gap="xs">
      <Text variant="caption" flex={1}>
        {t('history.team.form')}
      </Text>
      {[...games].reverse().map(({ id, result }) => (
        <ResultBadge key={id} result={result} />
      ))}
    </Box>
  );
}
