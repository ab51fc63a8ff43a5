import { createBox } from '@shopify/restyle';
import { Pressable } from 'react-native';
import { kitStyles } from '../styles/kit.styles';

const PressableBox = createBox(Pressable);

/** A Box that can be pressed, and shows it. */
export function Tappable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <PressableBox
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && kitStyles.pressed, disabled && kitStyles.disabled]}
      {...props}
    />
  );
}
