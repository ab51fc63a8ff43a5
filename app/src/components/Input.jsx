import { useContext } from 'react';
import { TextInput } from 'react-native-paper';
import { TextEntryContext } from '../context/TextEntry.context';
import { kitStyles } from '../styles/kit.styles';
import { useAppTheme } from '../theme';
import { FieldFrame } from './FieldFrame';

export function Input({ label, hint, error, contentStyle, ...props }) {
  const { colors } = useAppTheme();
  const NativeInput = useContext(TextEntryContext);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        placeholderTextColor={colors.muted}
        style={{ backgroundColor: colors.surface }}
        outlineStyle={kitStyles.inputOutline}
        contentStyle={[props.multiline ? kitStyles.multilineInput : kitStyles.input, contentStyle]}
        render={(inputProps) => <NativeInput {...inputProps} />}
        {...props}
      />
    </FieldFrame>
  );
}
