import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Card, EmptyView, Icon, Loadable, NameLink, Text } from '../../../components';
import { Columns } from '../../../components/Columns';
import { ImportedNote, marked } from '../../../components/Footnote';
import { CsvButton } from '../../../components/Listing';
import { Monogram } from '../../../components/Monogram';
import { NameCell, TeamCell, useDivisionName } from '../../../components/recordLinks';
import { dotted, editionName } from '../../../helpers/figures.helper';
import { useDates } from '../../../hooks/useDates';
import { useFigures } from '../../../hooks/useFigures';
import { useSourceQuery } from '../../../hooks/useSourceQuery';
import { useYears } from '../parts/narrowing';

const ICONS = {
  mostTitles: 'trophy-outline',
  longestRuns: 'fire',
  biggestWins: 'arrow-expand-vertical',
  bestGames: 'lightning-bolt-outline',
  bestTournaments: 'star-outline',
};

function useDetail() {
  const { t } = useTranslation();
  const dates = useDates();
  const { statPhrases } = useFigures();
  const divisionName = useDivisionName();
  return (row) => {
    if (row.playerId) return dotted(...statPhrases(row, ['goals', 'assists']));
    if (row.gameId)
      return t('history.records.scoreAgainst', {
        score: `${row.pointsFor}–${row.pointsAgainst}`,
        opponent: row.opponentName,
      });
    return dotted(divisionName(row.division), row.from && dates.range(row.from, row.to));
  };
}

function Holder({ row, best }) {
  const { whole } = useFigures();
  const detail = useDetail()(row);
  const where = row.gameId
    ? { to: SCREEN.Game, params: { gameId: row.gameId } }
    : { to: SCREEN.Tournament, params: { tournamentId: row.tournamentId } };
  return (
    <Box flexDirection="row" alignItems="center" gap="m" px="l" py="xs" borderTopWidth={1} borderColor="line">
      <Box flex={1}>
        {row.playerId ? (
          <NameCell
            to={SCREEN.Player}
            params={{ playerId: row.playerId }}
            left={<Monogram name={row.name} size={28} />}
            name={row.name}
            detail={detail}
          />
        ) : (
          <TeamCell team={row} detail={detail} />
        )}
        {row.tournamentId && (
          <NameLink {...where} fontSize={12} lineHeight={16} py="xs" pl="xxl" ml="xs" mb="xs">
            {editionName(row)}
          </NameLink>
        )}
      </Box>
      <Text variant={best ? 'display' : 'heading'} color={best ? 'accent' : 'ink'} tabular>
        {marked(whole(row.value), row)}
      </Text>
    </Box>
  );
}

function RecordCard({ kind, rows }) {
  const { t } = useTranslation();
  return (
    <Card flush pb="xs" testID={`record-${kind}`}>
      <Box flexDirection="row" alignItems="center" gap="s" px="l" py="m">
        <Icon name={ICONS[kind]} color="accent" />
        <Text variant="subheading" role="heading" aria-level={2} flex={1}>
          {t(`history.records.${kind}.title`)}
        </Text>
        <Text variant="caption" fontSize={12} maxWidth="40%" textAlign="right">
          {t(`history.records.${kind}.unit`)}
        </Text>
      </Box>
      {rows.map((row, index) => (
        <Holder key={index} row={row} best={row.value === rows[0].value} />
      ))}
    </Card>
  );
}

function Records({ source, csvName }) {
  const { t } = useTranslation();
  const query = useSourceQuery(source);
  return (
    <Loadable query={query}>
      {(records) => {
        const held = Object.keys(ICONS).filter((kind) => records[kind].length > 0);
        if (held.length === 0)
          return (
            <EmptyView
              icon="trophy-outline"
              title={t('history.records.emptyTitle')}
              message={t('history.records.emptyMessage')}
            />
          );
        return (
          <>
            <Columns>
              {held.map((kind) => (
                <RecordCard key={kind} kind={kind} rows={records[kind]} />
              ))}
            </Columns>
            <ImportedNote rows={records.bestTournaments} />
            <CsvButton source={source} name={[...csvName, t('history.tabs.records')]} />
          </>
        );
      }}
    </Loadable>
  );
}

export function RecordsPanel({ record, sources }) {
  const { filters, names, menus } = useYears(record.span);
  return (
    <>
      {menus}
      <Records source={sources.records(filters)} csvName={[record.name, ...names]} />
    </>
  );
}
