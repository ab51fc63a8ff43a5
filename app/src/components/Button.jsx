import { Button as PaperButton } from 'react-native-paper';
import { useIsWide } from '../hooks/useLayout';
import { kitStyles } from '../styles/kit.styles';
import { useAppTheme } from '../theme';
import { paperIcon } from './Icon';

const KINDS = {
  primary: { mode: 'contained', fill: 'primary', text: 'onPrimary' },
  secondary: { mode: 'contained-tonal', fill: 'accentSoft', text: 'accent' },
  quiet: { mode: 'text', fill: 'transparent', text: 'accent' },
  danger: { mode: 'contained-tonal', fill: 'dangerSoft', text: 'danger' },
};

export function Button({ kind = 'primary', icon, compact, loading, disabled, label, style, ...props }) {
  const { colors } = useAppTheme();
  const { mode, fill, text } = KINDS[kind];
  const isCapped = useIsWide() && kind !== 'quiet';
  return (
    <PaperButton
      mode={mode}
      buttonColor={colors[fill]}
      textColor={colors[text]}
      icon={icon && paperIcon(icon)}
      compact={compact}
      loading={loading}
      disabled={disabled || loading}
      accessibilityLabel={label}
      style={[kitStyles.button, isCapped && kitStyles.cappedButton, style]}
      contentStyle={compact ? kitStyles.compactButtonContent : kitStyles.buttonContent}
      labelStyle={kitStyles.buttonLabel}
      {...props}
    />
  );
}
