import { isValidElement } from 'react';
import { useIsWide } from '../hooks/useLayout';
import { sizes } from '../theme';
import { Text } from './primitives';
import { TableCell, TableFrame, TableRow } from './tableParts';
import { Tappable } from './Tappable';

const USUAL_WIDTH = 40;
// Past this many figures, a laptop too has room only for their short titles.
const MOST_SPELLED_OUT = 8;

/** On a laptop every column shows, with more room, and under its full name if all of those fit. */
function fitted(columns, wide) {
  if (!wide) return columns.filter(({ wideOnly }) => !wideOnly);
  const spelledOut = columns.filter(({ grow }) => !grow).length <= MOST_SPELLED_OUT;
  return columns.map((column) => {
    const { title, label, width = USUAL_WIDTH } = column;
    const isSpelled = spelledOut && label && !isValidElement(title) && title !== '#';
    return { ...column, title: isSpelled ? label : title, width: Math.max(width, isSpelled ? 88 : 48) };
  });
}

function Heading({ column: { title, label, grow, width = USUAL_WIDTH }, wide }) {
  return (
    <TableCell heading label={label} grow={grow} width={width}>
      {isValidElement(title) ? (
        title
      ) : (
        <Text
          variant="overline"
          textAlign={grow ? 'left' : 'center'}
          numberOfLines={wide ? undefined : 1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      )}
    </TableCell>
  );
}

function Cell({ column: { key, render, grow, strong, width = USUAL_WIDTH }, row, index, link }) {
  const value = render ? render(row, index) : row[key];
  const content = isValidElement(value) ? (
    value
  ) : (
    <Text
      fontSize={14}
      lineHeight={19}
      tabular={!grow}
      weight={strong || grow ? 'semibold' : 'regular'}
      numberOfLines={grow ? 2 : 1}
      maxFontSizeMultiplier={1.3}
    >
      {value ?? '–'}
    </Text>
  );
  return (
    <TableCell grow={grow} width={width}>
      {link ? (
        <Tappable {...link} minHeight={sizes.target} justifyContent="center">
          {content}
        </Tappable>
      ) : (
        content
      )}
    </TableCell>
  );
}

const byId = (row, index) => row.id ?? index;

/**
 * A column is `{key, title, label?, width?, grow?, strong?, wideOnly?, render?}`, where `label` is its full name.
 * `linkOf(row)` gives the `{to, params}` that the row's name, in the first column that grows, links to.
 */
export function Table({ columns: all, rows, keyOf = byId, linkOf, label }) {
  const wide = useIsWide();
  const columns = fitted(all, wide);
  const nameColumn = columns.find(({ grow }) => grow);
  const headings = columns.map((column) => <Heading key={column.key} column={column} wide={wide} />);
  return (
    <TableFrame label={label} headings={headings}>
      {rows.map((row, index) => (
        <TableRow key={keyOf(row, index)}>
          {columns.map((column) => (
            <Cell
              key={column.key}
              column={column}
              row={row}
              index={index}
              link={column === nameColumn && linkOf?.(row)}
            />
          ))}
        </TableRow>
      ))}
    </TableFrame>
  );
}
