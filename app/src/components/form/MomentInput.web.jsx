import { sizes, typefaces, useAppTheme } from '../../theme';

export function MomentInput({ mode, label, value, onChange, invalid }) {
  const { colors, spacing, borderRadii, dark } = useAppTheme();
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    height: sizes.control,
    padding: `0 ${spacing.m}px 0 ${spacing.l}px`,
    border: invalid ? `2px solid ${colors.danger}` : `1px solid ${colors.outline}`,
    borderRadius: borderRadii.m,
    outlineColor: colors.accent,
    background: colors.surface,
    color: colors.ink,
    colorScheme: dark ? 'dark' : 'light',
    font: `16px ${typefaces.regular}`,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}
