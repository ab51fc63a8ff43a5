import { sizes } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function IconAction({ icon, color = 'ink', size = 24, ...props }) {
  return (
    <Tappable
      width={sizes.target}
      height={sizes.target}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      {...props}
    >
      <Icon name={icon} color={color} size={size} />
    </Tappable>
  );
}
