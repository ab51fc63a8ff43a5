import { ScrollView } from 'react-native';
import { Box, Text } from '../../components';
import { keyStyles, MAX_TEXT_SCALE } from '../../styles/console.styles';

/** The frame of one thing that the console asks: a question, its answers, and keys that stay by the thumb. */
export function Step({ title, hint, aside, keys, children }) {
  return (
    <Box flex={1} gap="s">
      {title && (
        <Box flexDirection="row" alignItems="center" gap="s" px="xs">
          <Box flex={1}>
            <Text variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {title}
            </Text>
            {hint && <Text color="muted">{hint}</Text>}
          </Box>
          {aside}
        </Box>
      )}
      <ScrollView contentContainerStyle={keyStyles.scrolled} bounces={false} testID="console-step">
        {children}
      </ScrollView>
      {keys}
    </Box>
  );
}
