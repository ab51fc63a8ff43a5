import { useTranslation } from 'react-i18next';
import { shadows } from '../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Box, Text } from './primitives';
import { Scrim } from './Scrim';

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, destructive, onAnswer }) {
  const { t } = useTranslation();
  const decline = () => onAnswer(false);
  return (
    <Overlay onClose={decline} label={title}>
      <Box flex={1} alignItems="center" justifyContent="center" p="xl">
        <Scrim onPress={decline} />
        <Box
          width="100%"
          maxWidth={380}
          bg="surface"
          borderRadius="xl"
          p="xl"
          pb="l"
          gap="s"
          style={shadows.floating}
        >
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          <Box gap="xs" mt="m">
            <Button kind={destructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)}>
              {confirmLabel ?? t('common.confirm')}
            </Button>
            <Button kind="quiet" onPress={decline}>
              {cancelLabel ?? t('common.cancel')}
            </Button>
          </Box>
        </Box>
      </Box>
    </Overlay>
  );
}
