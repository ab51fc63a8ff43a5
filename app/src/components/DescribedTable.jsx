import { useRoute } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { useFigures } from '../hooks/useFigures';
import { useIsWide } from '../hooks/useLayout';
import { useLinkedChoice } from '../hooks/useLinkedChoice';
import { Footnote, ImportedNote } from './Footnote';
import { Medal } from './Medal';
import { Pills } from './Pills';
import { NameCell } from './recordLinks';
import { Table } from './Table';
import { TeamLogo } from './TeamLogo';
import { MEDALS, POINT_STATS } from '@ultimate-tracker/rules/figures';
import { cellText, columnsFor, holdsWords, linesFrom } from '@ultimate-tracker/rules/tables/cells';

const WIDTHS = {
  rank: 26,
  number: 26,
  record: 62,
  spirit: 56,
  differential: 42,
  bestPlace: 46,
  points: 36,
  holds: 38,
  breaks: 38,
};
const USUAL_WIDTH = 32;
const DATE_WIDTH = 112;
const LONGEST_ABBREVIATION = 4;
const VIEWS = ['scoring', 'points'];

const isPointStat = ({ key }) => POINT_STATS.includes(key);
const namesItsRow = (column) => holdsWords(column) || ['rank', 'number'].includes(column.key);

/** A phone has room for one set of figures, so points played take the place of the others when asked for. */
function useShownColumns(table, lines, rankedBy) {
  const wide = useIsWide();
  const [view, setView] = useLinkedChoice('figures', VIEWS);
  const all = columnsFor(table, 'wide', lines);
  if (wide) return { columns: all };

  const narrow = columnsFor(table, 'narrow', lines);
  const points = all.filter(isPointStat);
  if (points.length === 0) return { columns: narrow };
  const showsPoints = rankedBy ? POINT_STATS.includes(rankedBy) : view === 'points';
  return {
    columns: showsPoints ? [...narrow.filter(namesItsRow), ...points] : narrow,
    choice: !rankedBy && { value: view, onChange: setView },
  };
}

function Key({ columns }) {
  const abbreviated = columns.filter(
    ({ title, label }) => title.length <= LONGEST_ABBREVIATION && title !== label && title !== '#',
  );
  if (abbreviated.length === 0) return null;
  return <Footnote>{abbreviated.map(({ title, label }) => `${title}: ${label}`).join(' · ')}</Footnote>;
}

const hasLogo = (column, link) => column.key === 'name' && [SCREEN.Team, SCREEN.Meetings].includes(link.to);

/**
 * Draws one of the tables that `rules/tables` describes, with the columns that the screen has room for.
 * On a phone, `detailOf(row)` goes under the row's name. `action` is a last column of the screen's own.
 */
export function DescribedTable({ table, rows, label, rankedBy, detailOf, action, withKey }) {
  const { t } = useTranslation();
  const formats = useFigures();
  const wide = useIsWide();
  const { params } = useRoute();
  const lines = linesFrom(table, rows);
  const { columns, choice } = useShownColumns(table, lines, rankedBy);
  const nameColumn = columns.find(holdsWords);

  function cellOf(column, row) {
    const text = cellText(column, row, formats);
    const link = text && column.link?.(row, params);
    if (!link) return text;
    return (
      <NameCell
        {...link}
        name={text}
        fills={holdsWords(column)}
        left={hasLogo(column, link) && <TeamLogo team={row} size={28} />}
        detail={!wide && column === nameColumn && detailOf?.(row)}
      />
    );
  }
  const drawn = columns.map((column) => ({
    key: column.key,
    title:
      !wide && MEDALS.includes(column.key) ? (
        <Medal medal={column.key} size={20} />
      ) : (
        t(`${column.label}.short`)
      ),
    label: t(`${column.label}.long`),
    grow: holdsWords(column) && column.kind !== 'date',
    width: column.kind === 'date' ? DATE_WIDTH : (WIDTHS[column.key] ?? USUAL_WIDTH),
    strong: column.key === rankedBy,
    render: (row) => cellOf(column, row),
  }));

  return (
    <>
      {choice && (
        <Pills
          label={t('history.filters.figures')}
          options={VIEWS.map((value) => ({ value, label: t(`history.figures.${value}`) }))}
          {...choice}
        />
      )}
      <Table
        label={label ?? t(table.title)}
        rows={lines}
        keyOf={(_, index) => index}
        columns={action ? [...drawn, action] : drawn}
      />
      {withKey && <Key columns={drawn} />}
      <ImportedNote rows={lines} />
    </>
  );
}

/** The table where there is room for it, and on a phone its `children`, which show the same rows as a list. */
export const TableOrList = ({ children, ...table }) =>
  useIsWide() ? <DescribedTable withKey {...table} /> : children;
