import { Box, Icon, Text } from '../../components';

export function StepIntro({ icon, title, message }) {
  return (
    <Box gap="s" pt="l" pb="s">
      <Box
        width={56}
        height={56}
        mb="s"
        borderRadius="l"
        bg="charcoal"
        alignItems="center"
        justifyContent="center"
      >
        <Icon name={icon} size={28} color="sky" />
      </Box>
      <Text variant="display">{title}</Text>
      <Text color="muted">{message}</Text>
    </Box>
  );
}
