import { useTranslation } from 'react-i18next';
import { Box, RowGroup, Text } from '../../../components';
import { dotted, PLAYER_STATS } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { StatPills } from './filters';
import { LinkArea } from './links';
import { Footnote, Listing } from './Listing';

/** Puts the mark that `ImportedNote` explains after a figure or a name. */
export const marked = (text, { imported }) => (imported ? `${text}*` : text);

export function ImportedNote({ rows }) {
  const { t } = useTranslation();
  return rows.some((row) => row.imported) ? <Footnote>{t('history.importedNote')}</Footnote> : null;
}

/** A player, a figure, and a bar that shows it as a `share` of the best in the list. */
export function RankedPlayer({ rank, player, figure, share, detail }) {
  return (
    <LinkArea
      to="Player"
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

export function Leaderboard({ rows, stat, lead }) {
  const { whole, statPhrases } = useFigures();
  const others = PLAYER_STATS.filter((other) => other !== stat);
  return (
    <>
      <RowGroup>
        {rows.map((row) => (
          <RankedPlayer
            key={row.playerId}
            rank={row.rank}
            player={row}
            figure={marked(whole(row[stat]), row)}
            share={row[stat] / rows[0][stat]}
            detail={dotted(lead?.(row), ...statPhrases(row, others))}
          />
        ))}
      </RowGroup>
      <ImportedNote rows={rows} />
    </>
  );
}

/** Leaders by the stat that the reader picks. `sourceFor(stat)` says whose; `children` are further filters. */
export function LeadersByStat({ sourceFor, csvName, children }) {
  const { t } = useTranslation();
  const [stat, setStat] = useLinkedChoice('stat', PLAYER_STATS);
  return (
    <>
      <Box>
        <StatPills value={stat} onChange={setStat} />
        {children}
      </Box>
      <Listing
        source={sourceFor(stat)}
        csvName={[...csvName, t(`stats.${stat}`)]}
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
