import { Children } from 'react';
import { Box } from '../../components';

/** Two short fields side by side, or stacked where they would not fit. */
export const FieldPair = ({ children }) => (
  <Box flexDirection="row" flexWrap="wrap" gap="m">
    {Children.map(children, (field) => (
      <Box flexGrow={1} flexBasis={150} flexShrink={1}>
        {field}
      </Box>
    ))}
  </Box>
);
