import { useTranslation } from 'react-i18next';
import { sizes } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../primitives';
import { Tappable } from '../Tappable';

/** Looks like a text field, and opens a picker. */
export function PickerButton({ label, text, placeholder, left, icon = 'chevron-down', invalid, onPress }) {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('form.choose'));
  return (
    <Tappable
      label={`${label}: ${shown}`}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="s"
      minHeight={sizes.control}
      pl="l"
      pr="m"
      bg="surface"
      borderRadius="m"
      borderWidth={invalid ? 2 : 1}
      borderColor={invalid ? 'danger' : 'outline'}
    >
      {left}
      <Text flex={1} fontSize={16} color={text ? 'ink' : 'muted'} numberOfLines={1}>
        {shown}
      </Text>
      <Icon name={icon} />
    </Tappable>
  );
}
