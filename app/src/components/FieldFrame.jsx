import { Box, Text } from './primitives';

/** A control's label above it, and its error or else its hint below. */
export function FieldFrame({ label, hint, error, children }) {
  return (
    <Box gap="xs">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Box>
  );
}
