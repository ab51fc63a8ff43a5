import { Children } from 'react';
import { WideContext } from '../context/Wide.context';
import { useIsWide } from '../hooks/useLayout';
import { kitStyles } from '../styles/kit.styles';
import { Box } from './primitives';

/** Its children one under another on a phone, and `count` to a row on a laptop. */
export function Columns({ count = 2, gap = 'l', children }) {
  const cells = Children.toArray(children);
  const across = useIsWide() && cells.length > 1;
  if (!across) return <Box gap={gap}>{cells}</Box>;
  return (
    <WideContext value={false}>
      <Box flexDirection="row" flexWrap="wrap" rowGap={gap} style={kitStyles.columns}>
        {cells.map((cell) => (
          <Box key={cell.key} dataSet={{ column: '' }} width={`${100 / count}%`} px="s" gap={gap}>
            {cell}
          </Box>
        ))}
      </Box>
    </WideContext>
  );
}
