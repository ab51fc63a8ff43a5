import { copyAsCells } from '../helpers/tableCopy.helper.web';
import { Card } from './Card';
import { Box } from './primitives';

/** The browser's own table, which prints with its headings on every sheet. styles/site.styles.js dresses it. */
export const TableFrame = ({ label, headings, children }) => (
  <Card flush dataSet={{ table: '' }}>
    <table aria-label={label} onCopy={copyAsCells}>
      <thead>
        <tr>{headings}</tr>
      </thead>
      <tbody>{children}</tbody>
    </table>
  </Card>
);

export const TableRow = 'tr';

export function TableCell({ heading, label, grow, width, children }) {
  const Cell = heading ? 'th' : 'td';
  return (
    <Cell
      scope={heading && 'col'}
      aria-label={label}
      title={label}
      style={{ width: grow ? undefined : width }}
    >
      <Box {...(grow ? { pl: 'xs' } : { minWidth: width, alignItems: 'center' })}>{children}</Box>
    </Cell>
  );
}
