import { StyleSheet } from 'react-native';
import { Box } from './primitives';

/** Dims what lies under a dialog. Keyboards and screen readers use the dialog's own buttons instead. */
export function Scrim({ onPress }) {
  return (
    <Box
      aria-hidden
      bg="scrim"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}
