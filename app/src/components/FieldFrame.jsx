import { HelperText } from 'react-native-paper';
import { kitStyles } from '../styles/kit.styles';
import { Box, Text } from './primitives';

/** A control's label above it, and its error or else its hint below. */
export function FieldFrame({ label, hint, error, children }) {
  return (
    <Box gap="xs">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error || hint ? (
        <HelperText
          type={error ? 'error' : 'info'}
          role={error ? 'alert' : undefined}
          padding="none"
          style={kitStyles.helperText}
        >
          {error || hint}
        </HelperText>
      ) : null}
    </Box>
  );
}
