import { Badge } from 'react-native-paper';
import { kitStyles } from '../styles/kit.styles';

/** A count over an icon's corner. The button beneath says it aloud. */
export const CountBadge = ({ count, ...position }) =>
  count > 0 && (
    <Badge aria-hidden size={18} style={[kitStyles.badge, position]}>
      {count > 99 ? '99+' : count}
    </Badge>
  );
