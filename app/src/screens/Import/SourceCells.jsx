import { useTranslation } from 'react-i18next';
import { Box, Icon, Tappable, Text } from '../../components';
import { sizes } from '../../theme';
import { useReview } from './review';

const MOST_CELLS = 8;

export function useRowName() {
  const { t } = useTranslation();
  const { sheets } = useReview().report;
  return ({ sheet, row }) =>
    [sheets.at(-1).index > 0 && sheets.find(({ index }) => index === sheet).name, t('import.row', { row })]
      .filter(Boolean)
      .join(' · ');
}

/** The cells of the row that something came from. Pressing them fixes or skips the row. */
export function SourceCells({ source }) {
  const { t } = useTranslation();
  const { report, fixRow } = useReview();
  const rowName = useRowName()(source);
  const cells = report.cells?.[`${source.sheet}:${source.row}`];
  if (!cells) return <Text variant="caption">{rowName}</Text>;

  const { span, columns } = report.sheets.find(({ key }) => key === source.table);
  const filled = span.filter((column) => cells[column]);
  const isRead = (column) => Object.values(columns).includes(column);
  const shown = (filled.length > MOST_CELLS ? filled.filter(isRead) : filled).slice(0, MOST_CELLS);
  return (
    <Tappable
      aria-label={t('import.fix.open', { row: rowName, cells: shown.map((at) => cells[at]).join(', ') })}
      onPress={() => fixRow(source)}
      flexDirection="row"
      alignItems="center"
      gap="s"
      minHeight={sizes.target}
      borderRadius="s"
    >
      <Text variant="caption" tabular minWidth={24} textAlign="right">
        {source.row}
      </Text>
      <Box flex={1} flexDirection="row" flexWrap="wrap" gap="xxs" py="xs">
        {shown.map((column) => (
          <Box key={column} bg="sunken" px="s" py="xxs" maxWidth="100%">
            <Text variant="caption" color={isRead(column) ? 'ink' : 'muted'} numberOfLines={1}>
              {cells[column]}
            </Text>
          </Box>
        ))}
      </Box>
      <Icon name="pencil-outline" size={18} color="muted" />
    </Tappable>
  );
}
