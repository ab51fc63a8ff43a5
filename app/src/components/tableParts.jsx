import { sizes } from '../theme';
import { Card } from './Card';
import { Box } from './primitives';

const LINE = { flexDirection: 'row', alignItems: 'center', px: 'm', gap: 'xxs' };

export const TableFrame = ({ label, headings, children }) => (
  <Card flush role="table" aria-label={label}>
    <Box role="row" {...LINE} minHeight={36}>
      {headings}
    </Box>
    {children}
  </Card>
);

export const TableRow = ({ children }) => (
  <Box role="row" {...LINE} minHeight={sizes.control} py="xs" borderTopWidth={1} borderColor="line">
    {children}
  </Box>
);

export const TableCell = ({ heading, label, grow, width, children }) => (
  <Box
    role={heading ? 'columnheader' : 'cell'}
    aria-label={label}
    {...(grow ? { flex: 1, pl: 'xs' } : { width, alignItems: 'center' })}
  >
    {children}
  </Box>
);
