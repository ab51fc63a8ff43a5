import { isValidElement } from 'react';
import { sizes } from '../theme';
import { Card } from './Card';
import { Box, Text } from './primitives';
import { Tappable } from './Tappable';

const LINE = { flexDirection: 'row', alignItems: 'center', px: 'm', gap: 'xxs' };

const cellLayout = ({ grow, width = 40 }) => (grow ? { flex: 1, pl: 'xs' } : { width, alignItems: 'center' });

function Cell({ column, row, index, role }) {
  const content = column.render ? column.render(row, index) : row[column.key];
  return (
    <Box role={role} {...cellLayout(column)}>
      {isValidElement(content) ? (
        content
      ) : (
        <Text
          fontSize={14}
          lineHeight={19}
          tabular={!column.grow}
          weight={column.strong || column.grow ? 'semibold' : 'regular'}
          numberOfLines={column.grow ? 2 : 1}
          maxFontSizeMultiplier={1.3}
        >
          {content ?? '–'}
        </Text>
      )}
    </Box>
  );
}

const byId = (row, index) => row.id ?? index;

export function Table({ columns, rows, keyOf = byId, onRowPress, label }) {
  const Row = onRowPress ? Tappable : Box;
  // Rows that open something are announced as buttons, which a table cannot hold.
  const roles = onRowPress ? {} : { table: 'table', row: 'row', heading: 'columnheader', cell: 'cell' };
  return (
    <Card flush role={roles.table} aria-label={roles.table && label}>
      <Box role={roles.row} {...LINE} minHeight={36}>
        {columns.map((column) => (
          <Box
            key={column.key}
            role={roles.heading}
            aria-label={roles.heading && column.label}
            {...cellLayout(column)}
          >
            {isValidElement(column.title) ? (
              column.title
            ) : (
              <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {column.title}
              </Text>
            )}
          </Box>
        ))}
      </Box>
      {rows.map((row, index) => (
        <Row
          key={keyOf(row, index)}
          role={roles.row}
          onPress={onRowPress && (() => onRowPress(row))}
          {...LINE}
          minHeight={sizes.control}
          py="xs"
          borderTopWidth={1}
          borderColor="line"
        >
          {columns.map((column) => (
            <Cell key={column.key} column={column} row={row} index={index} role={roles.cell} />
          ))}
        </Row>
      ))}
    </Card>
  );
}
