import { useTranslation } from 'react-i18next';
import { Box, Icon, ListRow, Text } from '../../../components';

export function PlayerRow({ player: { name, number, gender, captain, email }, ...row }) {
  const { t } = useTranslation();
  const details = [gender && t(`enums.gender.${gender}`), captain && t('manage.player.captain'), email];
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      left={
        <Box
          minWidth={36}
          minHeight={36}
          borderRadius="pill"
          bg="sunken"
          alignItems="center"
          justifyContent="center"
        >
          {number == null ? (
            <Icon name="account-outline" size={20} />
          ) : (
            <Text variant="figure">{number}</Text>
          )}
        </Box>
      }
      {...row}
    />
  );
}
