import { createBox } from '@shopify/restyle';
import { Pressable } from 'react-native';
import { kitStyles } from '../styles/kit.styles';
import { linkable } from './linkable';

const PressableBox = createBox(Pressable);

function Area({ label, role = 'button', disabled, style, ...props }) {
  return (
    <PressableBox
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed, hovered }) => [
        style,
        hovered && kitStyles.hovered,
        pressed && kitStyles.pressed,
        disabled && kitStyles.disabled,
      ]}
      {...props}
    />
  );
}

/** A Box that can be pressed, and shows it. */
export const Tappable = linkable(Area);
