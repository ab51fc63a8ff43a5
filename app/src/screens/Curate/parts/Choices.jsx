import { Children } from 'react';
import { Box } from '../../../components';

/** Buttons side by side, which stack when their labels need the room. */
export const Choices = ({ children }) => (
  <Box flexDirection="row" flexWrap="wrap" gap="s">
    {Children.toArray(children).map((button) => (
      <Box key={button.key} flexGrow={1}>
        {button}
      </Box>
    ))}
  </Box>
);
