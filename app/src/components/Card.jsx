import { shadows } from '../theme';
import { Box } from './primitives';
import { Tappable } from './Tappable';

/** `flush` leaves out the padding, for rows that run to the card's edges. */
export function Card({ flush, style, ...props }) {
  const Surface = props.onPress || props.to ? Tappable : Box;
  return (
    <Surface
      bg="surface"
      borderRadius="l"
      p={flush ? 'none' : 'l'}
      style={[shadows.card, style]}
      {...props}
    />
  );
}
