import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, GameCard, RowGroup, Text } from '../../../components';
import { DescribedTable, TableOrList } from '../../../components/DescribedTable';
import { NameCell } from '../../../components/recordLinks';
import { dotted, editionName, recordText, runsBy } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { ResultBadge } from '../parts/badges';
import { FinishRow } from '../parts/FinishRow';
import { TEAM_TABLES as TABLES } from '@ultimate-tracker/rules/tables/team';

export function Finishes({ team, rows }) {
  const { t } = useTranslation();
  const { decimal } = useFigures();
  const detailOf = (row) =>
    dotted(
      row.name !== team.name && t('history.team.playingAs', { name: row.name }),
      row.divisionName,
      !row.played && t('history.team.entered'),
      row.spirit != null && t('history.team.spiritOf', { spirit: decimal(row.spirit) }),
    );
  return (
    <TableOrList table={TABLES.tournaments} rows={rows}>
      <RowGroup>
        {rows.map((row) => (
          <FinishRow
            key={row.entryId}
            finish={row}
            subtitle={detailOf(row)}
            value={row.games > 0 ? recordText(row) : null}
          />
        ))}
      </RowGroup>
    </TableOrList>
  );
}

export function OpponentsTable({ rows }) {
  const { t } = useTranslation();
  const detailOf = ({ games }) => t('history.count.meetings', { count: games });
  return <DescribedTable table={TABLES.opponents} rows={rows} detailOf={detailOf} />;
}

export function RosterTable(props) {
  const { t } = useTranslation();
  const detailOf = ({ captain }) => captain && t('history.columns.captain.long');
  return <DescribedTable table={TABLES.roster} detailOf={detailOf} {...props} />;
}

/** Games under the tournament that each belongs to, under the names and logos of that day. */
export function GamesByTournament({ games }) {
  const { pointsPhrase } = useFigures();
  return (
    <TableOrList table={TABLES.games} rows={games}>
      {runsBy(games, ({ tournamentId }) => tournamentId).map(({ key: tournamentId, rows }) => (
        <Box key={rows[0].id} gap="s">
          <NameCell to={SCREEN.Tournament} params={{ tournamentId }} name={editionName(rows[0])} px="xs" />
          {rows.map((game) => (
            <GameCard
              key={game.id}
              game={game}
              showDate
              caption={game.label ?? game.divisionName}
              footer={pointsPhrase(game) && <Text variant="caption">{pointsPhrase(game)}</Text>}
            />
          ))}
        </Box>
      ))}
    </TableOrList>
  );
}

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
