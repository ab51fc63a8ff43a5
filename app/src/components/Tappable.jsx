import { createBox } from '@shopify/restyle';
import { Pressable } from 'react-native';
import { usePageLink } from '../hooks/usePageLink';
import { kitStyles } from '../styles/kit.styles';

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

const LinkedArea = ({ to, params, ...props }) => <Area {...props} {...usePageLink(to, params)} />;

/** A Box that can be pressed, and shows it. Given a screen in `to`, and its `params`, it is a real link. */
export const Tappable = (props) => (props.to ? <LinkedArea {...props} /> : <Area {...props} />);
