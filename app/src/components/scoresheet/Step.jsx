import { ScrollView } from 'react-native';
import { keyStyles, MAX_TEXT_SCALE } from '../../styles/console.styles';
import { Box, Text } from '../primitives';
import { TeamLogo } from '../TeamLogo';

/** The frame of one thing that the console asks: a question, its answers, and keys that stay by the thumb. */
export function Step({ team, title, aside, keys, children }) {
  return (
    <Box flex={1} style={keyStyles.spaced}>
      {title && (
        <Box flexDirection="row" alignItems="center" gap="s" px="xs">
          {team && <TeamLogo team={team} size={24} />}
          <Text
            flex={1}
            variant="subheading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </Text>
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
