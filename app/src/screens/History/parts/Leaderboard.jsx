import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, RowGroup, Text } from '../../../components';
import { TableOrList } from '../../../components/DescribedTable';
import { ImportedNote, marked } from '../../../components/Footnote';
import { Excerpt, Listing } from '../../../components/Listing';
import { LinkArea } from '../../../components/recordLinks';
import { dotted, PLAYER_STATS } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { StatPills } from './filters';
import { PLAYER_FIGURES, POINT_STATS } from '@ultimate-tracker/rules/figures';
import { TEAM_TABLES } from '@ultimate-tracker/rules/tables/team';

/** A player, a figure, and a bar that shows it as a `share` of the best in the list. */
export function RankedPlayer({ rank, player, figure, share, detail }) {
  return (
    <LinkArea
      to={SCREEN.Player}
      params={{ playerId: player.playerId }}
      px="l"
      py="m"
      gap="m"
      alignItems="flex-start"
    >
      <Text variant="figure" color={rank === 1 ? 'accent' : 'muted'} minWidth={20} lineHeight={24}>
        {rank}
      </Text>
      <Box flex={1} gap="xs">
        <Box flexDirection="row" alignItems="center" gap="s">
          <Text weight="semibold" flex={1} numberOfLines={2}>
            {player.name}
          </Text>
          <Text variant="heading" weight="bold" tabular>
            {figure}
          </Text>
        </Box>
        <Box height={4} borderRadius="pill" bg="sunken" overflow="hidden">
          <Box height={4} borderRadius="pill" bg="sky" width={`${Math.round(share * 100) || 0}%`} />
        </Box>
        {detail ? (
          <Text variant="caption" fontSize={12}>
            {detail}
          </Text>
        ) : null}
      </Box>
    </LinkArea>
  );
}

function Leaderboard({ rows, stat }) {
  const { whole, statPhrases } = useFigures();
  const others = (POINT_STATS.includes(stat) ? POINT_STATS : PLAYER_STATS).filter((other) => other !== stat);
  return (
    <TableOrList table={TEAM_TABLES.leaders} rows={rows} rankedBy={stat}>
      <RowGroup>
        {rows.map((row) => (
          <RankedPlayer
            key={row.playerId}
            rank={row.rank}
            player={row}
            figure={marked(whole(row[stat]), row)}
            share={row[stat] / rows[0][stat]}
            detail={dotted(...statPhrases(row, others))}
          />
        ))}
      </RowGroup>
      <ImportedNote rows={rows} />
    </TableOrList>
  );
}

export function TopScorers({ sources, onSeeAll }) {
  const { t } = useTranslation();
  return (
    <Excerpt
      source={sources.leaders({ stat: 'goals' })}
      count={3}
      title={t('history.leaders.topScorers')}
      onSeeAll={onSeeAll}
    >
      {(rows) => <Leaderboard rows={rows} stat="goals" />}
    </Excerpt>
  );
}

/** Leaders by the stat that the reader picks. `sourceFor(stat)` says whose; `children` are further filters. */
export function LeadersByStat({ sourceFor, csvName, children }) {
  const { t } = useTranslation();
  const [stat, setStat] = useLinkedChoice('stat', PLAYER_FIGURES);
  return (
    <>
      <Box>
        <StatPills stats={PLAYER_FIGURES} value={stat} onChange={setStat} />
        {children}
      </Box>
      <Listing
        source={sourceFor(stat)}
        csvName={[...csvName, t(`history.columns.${stat}.long`)]}
        empty={{
          icon: 'account-star-outline',
          title: t('history.leaders.emptyTitle'),
          message: t('history.leaders.emptyMessage'),
        }}
      >
        {(rows) => <Leaderboard rows={rows} stat={stat} />}
      </Listing>
    </>
  );
}
