import { useTranslation } from 'react-i18next';
import { sizes } from '../theme';
import { Box, Text } from './primitives';
import { Tappable } from './Tappable';

/** `seeAll` is a link's `{to, params}`; `onSeeAll` does anything else. `action` is either, under its own `label`. */
export function Section({ title, seeAll, onSeeAll, action, children }) {
  const { t } = useTranslation();
  const link = seeAll || onSeeAll ? { label: t('common.seeAll'), onPress: onSeeAll, ...seeAll } : action;
  return (
    <Box>
      <Box flexDirection="row" alignItems="center" minHeight={sizes.target} gap="m">
        <Text variant="heading" role="heading" aria-level={2} flex={1}>
          {title}
        </Text>
        {link && (
          <Tappable
            to={link.to}
            params={link.params}
            onPress={link.onPress}
            dataSet={{ screenOnly: '' }}
            minHeight={sizes.target}
            minWidth={sizes.target}
            justifyContent="center"
            alignItems="flex-end"
          >
            <Text variant="label" color="accent">
              {link.label}
            </Text>
          </Tappable>
        )}
      </Box>
      <Box gap="m">{children}</Box>
    </Box>
  );
}
