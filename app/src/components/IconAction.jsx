import { IconButton } from 'react-native-paper';
import { kitStyles } from '../styles/kit.styles';
import { useAppTheme } from '../theme';
import { paperIcon } from './Icon';
import { linkable } from './linkable';

export const IconAction = linkable(function IconAction({ icon, label, color = 'ink', ...props }) {
  const { colors } = useAppTheme();
  return (
    <IconButton
      icon={paperIcon(icon)}
      iconColor={colors[color]}
      accessibilityLabel={label}
      hitSlop={0}
      style={kitStyles.iconButton}
      {...props}
    />
  );
});
