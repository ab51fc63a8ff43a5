import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useAppTheme } from '../theme';

/** Decorative: whatever holds an icon carries the label. */
export function Icon({ name, size = 22, color = 'muted' }) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Paper's `icon` prop as a function, since its own icons are announced as unnamed images. */
export function paperIcon(name) {
  return function PaperIcon({ size, color }) {
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
  };
}
